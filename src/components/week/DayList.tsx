import { weekdayName } from '@chalkweek/contract/phrases';
import type { Slot } from '@chalkweek/contract/school';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, space, tones } from '../../theme/tokens';
import { Chip } from '../choices';
import { Column, Row } from '../layout';
import { EmptyState } from '../states/EmptyState';
import { Text } from '../Text';
import { Accent, CellFrame, Flags } from './parts';
import type { CellAt, WeekCell, WeekDay } from './types';
import { detailLine, shortDayName, spanOf } from './wording';

const LESSONS_SHOWN = 3;

interface ChipsProps {
  days: readonly WeekDay[];
  weekday: number;
  onChange: (weekday: number) => void;
}

export function DayChips({ days, weekday, onChange }: ChipsProps) {
  const { t } = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t('grid.week.day')}
      style={styles.chips}
    >
      {days.map(day => (
        <Chip
          key={day.weekday}
          role="radio"
          aria-label={weekdayName(day.weekday)}
          label={shortDayName(day.weekday)}
          selected={day.weekday === weekday}
          onPress={() => onChange(day.weekday)}
          style={styles.chip}
        />
      ))}
    </View>
  );
}

function PeriodRow(frame: { dayName: string; slot: Slot; cell: WeekCell }) {
  const { t } = useTranslation();
  const { slot, cell } = frame;
  const { lessons, mark, dimmed } = cell;
  const hidden = lessons.length - LESSONS_SHOWN;
  const unused = slot.kind === 'activity' ? 'activity' : 'free';
  const isQuiet = dimmed || lessons.length === 0;
  const tone = mark?.tone ?? (isQuiet ? 'neutral' : 'primary');
  const backgroundColor = mark ? tones[tone].tint : tones[tone].wash;
  return (
    <CellFrame {...frame} style={styles.period}>
      <View style={[styles.clock, { backgroundColor }]}>
        <Text variant="label" tone={tone}>
          {slot.start}
        </Text>
        <Text variant="fine" tone={tone}>
          {slot.end}
        </Text>
      </View>
      <Column grow gap="xs">
        {lessons.slice(0, LESSONS_SHOWN).map((lesson, nth) => (
          <Row key={nth}>
            <Accent lessons={[lesson]} dimmed={dimmed} />
            <Column grow gap="none">
              <Text
                variant="strong"
                muted={dimmed}
                style={lesson.struck && styles.struck}
              >
                {lesson.title}
              </Text>
              <Text variant="caption" muted>
                {detailLine(lesson)}
              </Text>
            </Column>
          </Row>
        ))}
        {hidden > 0 && (
          <Text variant="small" muted>
            {t('grid.week.more', { count: hidden })}
          </Text>
        )}
        {lessons.length === 0 && (
          <Text variant="caption" muted>
            {t(`grid.week.${cell.unavailable ? 'unavailable' : unused}`)}
          </Text>
        )}
        {cell.note ? (
          <Text variant="label" muted tone={mark?.tone}>
            {cell.note}
          </Text>
        ) : null}
      </Column>
      <Column gap="none" align="flex-end" style={styles.end}>
        <Text variant="fine" muted numberOfLines={1}>
          {slot.label}
        </Text>
        <Flags {...mark} locked={cell.locked} />
      </Column>
    </CellFrame>
  );
}

/** One day, with a row for each period. */
export function DayList({ day, cellAt }: { day: WeekDay; cellAt: CellAt }) {
  const { t } = useTranslation();
  const { weekday, slots, emptyText = t('grid.week.noTimings') } = day;
  if (slots.length === 0) {
    return <EmptyState icon="clock-outline" tone="neutral" title={emptyText} />;
  }
  const dayName = weekdayName(weekday);
  return (
    <Column gap="xs">
      {slots.map(slot =>
        slot.kind === 'break' ? (
          <Text key={slot.index} variant="fine" muted centred>
            {`${slot.label} · ${spanOf(slot)}`}
          </Text>
        ) : (
          <PeriodRow
            key={slot.index}
            dayName={dayName}
            slot={slot}
            cell={cellAt({ weekday, slotIndex: slot.index }, slot)}
          />
        ),
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: 4 },
  chip: { flex: 1, minWidth: 0, paddingHorizontal: 0 },
  period: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.xs,
    paddingRight: space.sm,
  },
  clock: {
    alignItems: 'center',
    minWidth: 56,
    padding: space.xs,
    borderRadius: radii.sm,
  },
  end: { minWidth: 44, maxWidth: '30%' },
  struck: { textDecorationLine: 'line-through' },
});
