import type { getVersion } from '@chalkweek/contract/api/versions';
import type { ReplyOf } from '@chalkweek/contract/endpoint';
import type { Time } from '@chalkweek/contract/school';
import { indexSchool, sameTime } from '@chalkweek/engine/schoolIndex';
import { useTranslation } from 'react-i18next';
import { useVersion, useVersions } from '../../../api/versions';
import { Banner } from '../../../components/Banner';
import { Section } from '../../../components/Card';
import { Loaded } from '../../../components/states/Loaded';
import { daysOf } from '../../../components/week/days';
import { describerFor } from '../../../components/week/views';
import { Week } from '../../../components/week/Week';

function cellsOf(
  { school, lessons }: ReplyOf<typeof getVersion>,
  teacherId: string,
) {
  const describe = describerFor(indexSchool(school), 'teacher');
  const own = lessons.filter(lesson => lesson.teacherId === teacherId);
  return (time: Time) => ({
    lessons: own.filter(lesson => sameTime(lesson, time)).map(describe),
  });
}

/** A teacher's lessons in the published version. */
export function TeacherWeek({ teacherId }: { teacherId: string }) {
  const { t } = useTranslation();
  const versions = useVersions();
  const published = versions.data?.find(({ status }) => status === 'published');
  const version = useVersion(published?.id);
  return (
    <Section title={t('setup.teachers.week')}>
      {published ? (
        <Loaded query={version}>
          {loaded => (
            <Week
              days={daysOf(loaded.school)}
              cellAt={cellsOf(loaded, teacherId)}
            />
          )}
        </Loaded>
      ) : (
        <Loaded query={versions}>
          {() => (
            <Banner tone="neutral" message={t('setup.teachers.notPublished')} />
          )}
        </Loaded>
      )}
    </Section>
  );
}
