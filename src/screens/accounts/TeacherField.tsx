import type { UninvitedTeacher } from '@chalkweek/contract/api/team';
import { useTranslation } from 'react-i18next';
import { useUninvitedTeachers } from '../../api/team';
import { PickerField } from '../../components/fields/PickerField';
import { Loaded } from '../../components/states/Loaded';
import { Skeleton } from '../../components/states/Skeleton';

interface Props {
  value: string | undefined;
  error: string | undefined;
  onChange: (teacher: UninvitedTeacher | undefined) => void;
}

/** Picks a teacher whom nobody signs in as yet. */
export function TeacherField({ onChange, ...field }: Props) {
  const { t } = useTranslation();
  return (
    <Loaded query={useUninvitedTeachers()} skeleton={<Skeleton rows={1} />}>
      {teachers => (
        <PickerField
          {...field}
          label={t('accounts.team.teacher')}
          hint={t(
            teachers.length > 0
              ? 'accounts.team.teacherHint'
              : 'accounts.team.noTeachersLeft',
          )}
          options={teachers.map(({ id, name, email }) => ({
            value: id,
            label: name,
            detail: email ?? undefined,
          }))}
          onChange={picked =>
            onChange(teachers.find(({ id }) => id === picked))
          }
        />
      )}
    </Loaded>
  );
}
