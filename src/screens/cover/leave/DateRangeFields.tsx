import { useTranslation } from 'react-i18next';
import { DateField } from '../../../components/fields/DateField';
import { Row } from '../../../components/layout';

interface BoundDate {
  value: string;
  error?: string;
  onChange: (date: string) => void;
}

/** The last day follows the first, until it is set to a later one. */
export function DateRangeFields({
  start,
  end,
}: {
  start: BoundDate;
  end: BoundDate;
}) {
  const { t } = useTranslation();

  function moveStart(date: string) {
    if (end.value === start.value || end.value < date) {
      end.onChange(date);
    }
    start.onChange(date);
  }

  return (
    <Row align="flex-start">
      <DateField
        grow
        label={t('cover.leave.firstDay')}
        {...start}
        onChange={moveStart}
      />
      <DateField
        grow
        label={t('cover.leave.lastDay')}
        {...end}
        min={start.value}
      />
    </Row>
  );
}
