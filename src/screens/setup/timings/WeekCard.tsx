import type { Setup } from '@chalkweek/contract/api/setup';
import { weekdayName } from '@chalkweek/contract/phrases';
import { useTranslation } from 'react-i18next';
import { useAssignDay } from '../../../api/setup';
import { Card } from '../../../components/Card';
import { PickerField } from '../../../components/fields/PickerField';
import { Tiles } from '../../../components/layout';
import { toast, toastError } from '../../../components/overlays/toast';
import { useIsWide } from '../../../hooks/useIsWide';
import { optionsOf } from '../wording';
import { useLossQuestion } from './useLossQuestion';
import { WEEKDAYS } from './weekdays';

const NO_SCHOOL = '';

/** Which template each weekday follows. */
export function WeekCard({ school }: { school: Setup }) {
  const { t } = useTranslation();
  const assignDay = useAssignDay();
  const { saveAsking, question } = useLossQuestion();
  const options = [
    ...optionsOf(school.templates),
    { value: NO_SCHOOL, label: t('setup.timings.noSchool') },
  ];

  function renderDay(weekday: number) {
    const name = weekdayName(weekday);
    const day = school.dayAssignments.find(own => own.weekday === weekday);
    const assign = (chosen?: string) =>
      saveAsking(async dropLost => {
        await assignDay({
          weekday,
          templateId: chosen || undefined,
          updatedAt: day?.updatedAt,
          dropLost,
        });
        toast(t('setup.saved', { name }));
      }).catch(toastError);
    return (
      <PickerField
        key={weekday}
        presorted
        label={name}
        placeholder={t('setup.timings.noTemplate')}
        options={options}
        value={school.weekDays.includes(weekday) ? day?.templateId : NO_SCHOOL}
        onChange={assign}
      />
    );
  }

  return (
    <Card title={t('setup.timings.week')}>
      <Tiles columns={useIsWide() ? 4 : 2}>{WEEKDAYS.map(renderDay)}</Tiles>
      {question}
    </Card>
  );
}
