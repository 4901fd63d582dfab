import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetup } from '../../../api/setup';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Screen } from '../../../components/screen/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import { Loaded } from '../../../components/states/Loaded';
import { Text } from '../../../components/Text';
import { openScreen } from '../../../navigation/navigationRef';
import { useScreenParams } from '../../../navigation/useScreenParams';
import { TeacherLeave } from '../../cover/leave/TeacherLeave';
import { TeacherAvailability } from '../times/TeacherAvailability';
import { subjectsLine } from '../wording';
import { TeacherSheet } from './TeacherSheet';
import { TeacherWeek } from './TeacherWeek';
import { WorkloadCard } from './WorkloadCard';

export default function TeacherDetailScreen() {
  const { t } = useTranslation();
  const [{ teacherId }] = useScreenParams<'TeacherDetail'>();
  const [isEditing, setEditing] = useState(false);
  const query = useSetup();
  const teacher = query.data?.school.teachers.find(
    ({ id }) => id === teacherId,
  );
  const edit = () => setEditing(true);
  return (
    <Screen
      title={teacher?.name}
      subtitle={teacher?.email}
      actions={[
        teacher && {
          icon: 'pencil-outline',
          label: t('setup.teachers.edit'),
          onPress: edit,
        },
      ]}
    >
      <Loaded query={query}>
        {setup =>
          teacher ? (
            <>
              <WorkloadCard school={setup.school} teacher={teacher} />
              <Card
                title={t('setup.teachers.subjects')}
                action={
                  <Button
                    variant="text"
                    label={t('common.edit')}
                    onPress={edit}
                  />
                }
              >
                <Text>{subjectsLine(teacher, setup)}</Text>
              </Card>
              <TeacherWeek teacherId={teacherId} />
              <TeacherAvailability
                key={teacherId}
                teacher={teacher}
                week={setup.week}
              />
              <TeacherLeave teacherId={teacherId} />
              {isEditing && (
                <TeacherSheet
                  setup={setup}
                  row={teacher}
                  onClose={() => setEditing(false)}
                  onDeleted={() => openScreen('Teachers')}
                />
              )}
            </>
          ) : (
            <EmptyState
              icon="account-off-outline"
              tone="neutral"
              title={t('setup.teachers.goneTitle')}
              message={t('setup.teachers.goneMessage')}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
