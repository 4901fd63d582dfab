import { weekdayName } from '@chalkweek/contract/phrases';
import type { Slot } from '@chalkweek/contract/school';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colours, radii, sizes, space } from '../../theme/tokens';
import { Text } from '../Text';
import { rowsOf } from './days';
import { TableCell } from './TableCell';
import type { CellAt, WeekDay } from './types';
import { shortDayName, spanOf } from './wording';

const ROOMY_COLUMN = 160;

interface Props {
  days: readonly WeekDay[];
  cellAt: CellAt;
  /** Codes in place of names, so that a week fits a phone. */
  compact?: boolean;
}

export const WeekHead = memo(({ days, compact }: Omit<Props, 'cellAt'>) => (
  <View style={styles.row}>
    {days.map(({ weekday, note, isToday }) => (
      <View
        key={weekday}
        style={[styles.column, styles.day, isToday && styles.today]}
      >
        <Text variant="label" centred tone={isToday ? 'primary' : undefined}>
          {compact ? shortDayName(weekday) : weekdayName(weekday)}
        </Text>
        {note ? (
          <Text variant="fine" centred muted>
            {note}
          </Text>
        ) : null}
      </View>
    ))}
  </View>
));

const Break = memo(({ text }: { text: string }) => (
  <Text variant="fine" muted centred numberOfLines={1}>
    {text}
  </Text>
));

/** A column for each day, to stand under a `WeekHead`. */
export function WeekTable({ days, cellAt, compact = false }: Props) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const narrow =
    compact || (width - sizes.sidebar) / days.length < ROOMY_COLUMN;
  const dayNames = days.map(day => weekdayName(day.weekday));
  const rows = rowsOf(days);

  const renderSlot = (slot: Slot, column: number) =>
    slot.kind === 'break' ? (
      <Break text={narrow ? slot.label : `${slot.label} · ${spanOf(slot)}`} />
    ) : (
      <TableCell
        dayName={dayNames[column]}
        slot={slot}
        cell={cellAt(
          { weekday: days[column].weekday, slotIndex: slot.index },
          slot,
        )}
        compact={compact}
        narrow={narrow}
      />
    );

  return (
    <View style={styles.table}>
      {(rows.length > 0 ? rows : [[]]).map((slots, row) => (
        <View key={row} style={styles.row}>
          {days.map((day, column) => (
            <View key={day.weekday} style={styles.column}>
              {slots[column] && renderSlot(slots[column], column)}
              {row === 0 && day.slots.length === 0 && (
                <Text variant="fine" muted centred>
                  {day.emptyText ?? t('grid.week.noTimings')}
                </Text>
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const GUTTER = 4;

const styles = StyleSheet.create({
  table: { gap: GUTTER },
  row: { flexDirection: 'row', gap: GUTTER },
  column: { flex: 1, justifyContent: 'center' },
  day: { paddingVertical: space.xs, borderRadius: radii.sm },
  today: { backgroundColor: colours.tint },
});
