import { weekdayName } from '@chalkweek/contract/phrases';
import type { Slot, Time } from '@chalkweek/contract/school';
import { type Day, timeKey } from '@chalkweek/engine/schoolIndex';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { type ControlProps, Field } from '../../../components/fields/Field';
import { Icon } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { rowsOf } from '../../../components/week/days';
import { shortDayName } from '../../../components/week/wording';
import { colours, radii, sizes, tones } from '../../../theme/tokens';

const MARKS = {
  unavailable: { icon: 'close', ...tones.danger },
  fixed: { icon: 'pin', ...tones.primary },
} as const;

interface Props extends Omit<ControlProps<Time[]>, 'label'> {
  week: Day[];
  marks?: keyof typeof MARKS;
}

/** The week's slots, to mark one at a time, or by the day or the period. */
export function TimesField({
  week,
  marks = 'unavailable',
  value,
  onChange,
  ...field
}: Props) {
  const { t } = useTranslation();
  const label = t(`setup.times.${marks}`);
  const { icon, ink, tint } = MARKS[marks];
  const marked = new Set(value?.map(timeKey));
  const days = week.map(day => ({
    ...day,
    slots: day.slots.filter(({ kind }) => kind !== 'break'),
  }));
  const rows = rowsOf(days);
  const timeOf = (slot: Slot, column: number) => ({
    weekday: days[column].weekday,
    slotIndex: slot.index,
  });

  function toggleOf(times: Time[], spoken: string) {
    const keys = times.map(timeKey);
    const isOn = keys.every(key => marked.has(key));
    return {
      role: 'checkbox' as const,
      'aria-label': spoken,
      'aria-checked': isOn,
      onPress() {
        const others = (value ?? []).filter(
          time => !keys.includes(timeKey(time)),
        );
        onChange(isOn ? others : [...others, ...times]);
      },
    };
  }

  const renderHeading = (text: string, spoken: string, times: Time[]) => (
    <Tappable
      key={text}
      {...toggleOf(times, spoken)}
      style={[styles.cell, styles.heading]}
    >
      <Text variant="small" numberOfLines={1}>
        {text}
      </Text>
    </Tappable>
  );

  function renderSlot(
    slot: Slot | undefined,
    column: number,
    rowLabel: string,
  ) {
    if (!slot) {
      return <View key={column} style={styles.cell} />;
    }
    const time = timeOf(slot, column);
    const isOn = marked.has(timeKey(time));
    return (
      <Tappable
        key={column}
        {...toggleOf(
          [time],
          t('setup.times.cell', {
            day: weekdayName(time.weekday),
            label: slot.label,
          }),
        )}
        style={[
          styles.cell,
          styles.slot,
          slot.kind === 'activity' && styles.activity,
          isOn && { backgroundColor: tint, borderColor: ink },
        ]}
      >
        {isOn ? (
          <Icon name={icon} colour={ink} />
        ) : (
          <Text variant="fine" muted numberOfLines={1}>
            {slot.label === rowLabel ? slot.start : slot.label}
          </Text>
        )}
      </Tappable>
    );
  }

  function renderRow(slots: (Slot | undefined)[], position: number) {
    const rowLabel = slots.find(Boolean)?.label ?? '';
    const times = slots.flatMap((slot, column) =>
      slot ? timeOf(slot, column) : [],
    );
    return (
      <View key={position} style={styles.row}>
        {renderHeading(
          rowLabel,
          t('setup.times.wholePeriod', { label: rowLabel }),
          times,
        )}
        {slots.map((slot, column) => renderSlot(slot, column, rowLabel))}
      </View>
    );
  }

  return rows.length === 0 ? (
    <Field label={label} hideLabel={field.hideLabel}>
      <Text muted>{t('setup.times.noTimings')}</Text>
    </Field>
  ) : (
    <Field label={label} hint={t('setup.times.hint')} {...field}>
      <ScrollView
        horizontal
        role="group"
        aria-label={label}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.table}
      >
        <View style={styles.row}>
          <View style={styles.cell} />
          {days.map(({ weekday, slots }, column) =>
            renderHeading(
              shortDayName(weekday),
              t('setup.times.wholeDay', { day: weekdayName(weekday) }),
              slots.map(slot => timeOf(slot, column)),
            ),
          )}
        </View>
        {rows.map(renderRow)}
      </ScrollView>
    </Field>
  );
}

const GAP = 4;

const styles = StyleSheet.create({
  table: { flexGrow: 1, flexDirection: 'column', gap: GAP, padding: GAP },
  row: { flexDirection: 'row', gap: GAP },
  cell: {
    flexGrow: 1,
    width: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radii.sm,
  },
  heading: { backgroundColor: colours.sunken },
  slot: { borderColor: colours.border, backgroundColor: colours.card },
  activity: { backgroundColor: tones.info.wash },
});
