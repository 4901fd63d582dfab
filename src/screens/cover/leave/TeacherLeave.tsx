import { useTranslation } from 'react-i18next';
import { useLeaveList } from '../../../api/leave';
import { Button } from '../../../components/Button';
import { Section } from '../../../components/Card';
import { Loaded } from '../../../components/states/Loaded';
import { Text } from '../../../components/Text';
import { openScreen } from '../../../navigation/navigationRef';
import { LeaveCard } from './LeaveCard';

/** One teacher's leave, for Teacher Detail. */
export function TeacherLeave({ teacherId }: { teacherId: string }) {
  const { t } = useTranslation();
  const query = useLeaveList(teacherId);
  return (
    <Section
      title={t('cover.views.leave')}
      action={
        <Button
          variant="text"
          icon="plus"
          label={t('cover.leave.record')}
          onPress={() => openScreen('Cover', { action: 'record', teacherId })}
        />
      }
    >
      <Loaded query={query}>
        {leave =>
          leave.length === 0 ? (
            <Text muted>{t('cover.leave.noneRecorded')}</Text>
          ) : (
            leave.map(each => <LeaveCard key={each.id} leave={each} />)
          )
        }
      </Loaded>
    </Section>
  );
}
