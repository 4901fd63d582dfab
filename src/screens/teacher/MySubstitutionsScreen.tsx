import type { Schedule } from '@chalkweek/contract/api/schedule';
import { groupBy } from '@chalkweek/contract/collections';
import { useTranslation } from 'react-i18next';
import { useSchedule } from '../../api/schedule';
import { Section } from '../../components/Card';
import { Screen } from '../../components/screen/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { Loaded } from '../../components/states/Loaded';
import { useScreenParams } from '../../navigation/useScreenParams';
import { useToday } from '../cover/useToday';
import { DutyCard } from './DutyCard';
import { DUTY_GROUPS, groupOfDuty } from './dutyGroups';

function Duties({ schedule }: { schedule: Schedule }) {
  const { t } = useTranslation();
  const [{ substitutionId }] = useScreenParams<'MySubstitutions'>();
  const today = useToday(schedule);
  const { duties } = schedule;
  if (duties.length === 0) {
    return (
      <EmptyState
        icon="swap-horizontal"
        title={t('cover.mine.noDuties')}
        message={t('cover.mine.noDutiesHint')}
      />
    );
  }
  const linked = duties.find(({ id }) => id === substitutionId);
  const groups = groupBy(
    duties.filter(duty => duty !== linked),
    duty => groupOfDuty(duty, today),
  );
  groups.get('over')?.reverse();
  return (
    <>
      {linked && <DutyCard isLinked duty={linked} today={today} />}
      {DUTY_GROUPS.filter(group => groups.has(group)).map(group => (
        <Section key={group} title={t(`cover.mine.groups.${group}`)}>
          {groups.get(group)?.map(duty => (
            <DutyCard key={duty.id} duty={duty} today={today} />
          ))}
        </Section>
      ))}
    </>
  );
}

export default function MySubstitutionsScreen() {
  const query = useSchedule();
  return (
    <Screen>
      <Loaded query={query}>
        {schedule => <Duties schedule={schedule} />}
      </Loaded>
    </Screen>
  );
}
