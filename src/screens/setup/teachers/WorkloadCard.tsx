import { sumBy } from '@chalkweek/contract/collections';
import type { School, Teacher } from '@chalkweek/contract/school';
import { useTranslation } from 'react-i18next';
import { useWorkloads } from '../../../api/overview';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { linkTo } from '../../../navigation/linkTo';
import { EXTRA_LIMITS } from './TeacherSheet';
import { Utilisation } from './Utilisation';

export function WorkloadCard({
  school,
  teacher,
}: {
  school: School;
  teacher: Teacher;
}) {
  const { t } = useTranslation();
  const workloads = useWorkloads().data;
  const load = workloads?.isPublished && workloads.byTeacher.get(teacher.id);
  const periods = sumBy(school.requirements, row =>
    row.teacherId === teacher.id ? row.periodsPerWeek : 0,
  );
  return (
    <Card
      title={t('setup.teachers.workload')}
      action={
        <Button
          variant="text"
          label={t('setup.teachers.requirements')}
          {...linkTo('Constraints', { teacherId: teacher.id })}
        />
      }
    >
      {load && <Utilisation load={load} isPublished />}
      <Text muted>
        {t('setup.teachers.planned', {
          periods,
          maximum: teacher.maxPeriodsPerWeek,
        })}
      </Text>
      {EXTRA_LIMITS.filter(limit => teacher[limit]).map(limit => (
        <Row key={limit}>
          <Text muted>{t(`setup.teachers.${limit}`)}</Text>
          <Text variant="strong">{teacher[limit]}</Text>
        </Row>
      ))}
    </Card>
  );
}
