import { formatDate } from '@chalkweek/contract/calendar';
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { colours } from '../../theme/tokens';
import { WIRE_FORMATS } from '../../utils/dates';
import { Button } from '../Button';
import { Column } from '../layout';
import { Sheet } from '../overlays/Sheet';
import type { DateTimeInputProps } from './DateField';
import { Opener } from './Input';

/** Android's own dialog, or iOS's picker in a sheet. */
export function DateTimeInput({
  mode,
  value,
  onChange,
  min,
  max,
  ...field
}: DateTimeInputProps) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<Date>();
  const toDate = (text?: string | null) =>
    text ? moment(text, WIRE_FORMATS[mode]).toDate() : undefined;
  const limits = { mode, minimumDate: toDate(min), maximumDate: toDate(max) };

  function accept(date: Date) {
    setDraft(undefined);
    onChange(moment(date).format(WIRE_FORMATS[mode]));
  }

  function open() {
    const start = toDate(value) ?? new Date();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        ...limits,
        value: start,
        is24Hour: true,
        onValueChange: (_, date) => accept(date),
      });
    } else {
      setDraft(start);
    }
  }

  const isDate = mode === 'date';
  return (
    <>
      <Opener
        {...field}
        text={value && isDate ? formatDate(value) : (value ?? undefined)}
        icon={isDate ? 'calendar-outline' : 'clock-outline'}
        onPress={open}
      />
      {draft && (
        <Sheet
          title={field.label}
          onClose={() => setDraft(undefined)}
          footer={
            <Button label={t('common.done')} onPress={() => accept(draft)} />
          }
        >
          <Column align="center">
            <DateTimePicker
              {...limits}
              value={draft}
              display={isDate ? 'inline' : 'spinner'}
              accentColor={colours.primary}
              onValueChange={(_, date) => setDraft(date)}
            />
          </Column>
        </Sheet>
      )}
    </>
  );
}
