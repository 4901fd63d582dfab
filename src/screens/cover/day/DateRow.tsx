import { plausibleDateSchema } from '@chalkweek/contract/api/leave';
import { addDays } from '@chalkweek/contract/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { DateField } from '../../../components/fields/DateField';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/layout';

interface Props {
  date: string;
  today: string;
  onChange: (date: string) => void;
}

export function DateRow({ date, today, onChange }: Props) {
  const { t } = useTranslation();
  const [halfTyped, setHalfTyped] = useState<string>();

  function pick(text: string) {
    const isDate = plausibleDateSchema.safeParse(text).success;
    setHalfTyped(isDate ? undefined : text);
    if (isDate) {
      onChange(text);
    }
  }

  return (
    <Row gap="xs" style={styles.row}>
      <IconButton
        icon="chevron-left"
        label={t('cover.day.previous')}
        onPress={() => pick(addDays(date, -1))}
      />
      <DateField
        grow
        hideLabel
        label={t('cover.day.date')}
        value={halfTyped ?? date}
        onChange={pick}
      />
      <IconButton
        icon="chevron-right"
        label={t('cover.day.next')}
        onPress={() => pick(addDays(date, 1))}
      />
      <Button
        variant="text"
        label={t('cover.day.today')}
        disabled={date === today}
        onPress={() => pick(today)}
        style={styles.today}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: 420 },
  today: { paddingHorizontal: 2 },
});
