import type { Workload } from '@chalkweek/contract/api/overview';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSchoolAdmins } from '../../api/organisation';
import { useOverview, useWorkloads } from '../../api/overview';
import { ListRow } from '../../components/lists/ListRow';
import { SearchList } from '../../components/lists/SearchList';
import { Screen } from '../../components/screen/Screen';
import { allOf, Loaded } from '../../components/states/Loaded';
import { Text } from '../../components/Text';
import { linkTo } from '../../navigation/linkTo';
import { KeyFigures } from '../dashboard/KeyFigures';
import { Utilisation } from '../setup/teachers/Utilisation';
import { InviteAdminSheet, SchoolAdmins } from './SchoolAdmins';

const nameOf = ({ name }: Workload) => name;

export default function SchoolDetailScreen() {
  const { t } = useTranslation();
  const [isInviting, setInviting] = useState(false);
  const query = allOf(useOverview(), useWorkloads(), useSchoolAdmins());
  const school = query.data?.[0];
  return (
    <Screen
      scroll={false}
      title={school?.name}
      subtitle={
        school &&
        t('organisation.detail.readOnly', { timezone: school.timezone })
      }
      actions={[
        school && {
          icon: 'account-plus-outline',
          label: t('organisation.admins.invite'),
          onPress: () => setInviting(true),
        },
      ]}
    >
      <Loaded query={query}>
        {([overview, { teachers, isPublished }, admins]) => {
          const version = overview.published ?? overview.draft;
          return (
            <SearchList
              items={teachers.map(load => ({ ...load, id: load.teacherId }))}
              nameOf={nameOf}
              searchLabel={t('organisation.detail.search')}
              renderItem={load => (
                <ListRow
                  title={load.name}
                  aside={<Utilisation load={load} isPublished={isPublished} />}
                />
              )}
              empty={<Text muted>{t('organisation.detail.noTeachers')}</Text>}
              header={
                <>
                  <KeyFigures readOnly overview={overview} />
                  {version && (
                    <ListRow
                      icon="calendar-month-outline"
                      title={t('organisation.detail.timetable')}
                      subtitle={t('organisation.detail.timetableHint')}
                      {...linkTo('SchoolGrid', {
                        schoolId: overview.id,
                        versionId: version.id,
                      })}
                    />
                  )}
                  <SchoolAdmins admins={admins} />
                  <Text variant="heading" level={2}>
                    {t('organisation.detail.teachers')}
                  </Text>
                </>
              }
            />
          );
        }}
      </Loaded>
      {isInviting && <InviteAdminSheet onClose={() => setInviting(false)} />}
    </Screen>
  );
}
