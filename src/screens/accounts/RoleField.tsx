import { type Member, SCHOOL_ROLES } from '@chalkweek/contract/api/team';
import { useTranslation } from 'react-i18next';
import { Segmented } from '../../components/choices';
import { Field } from '../../components/fields/Field';

interface Props {
  value: Member['role'];
  onChange: (role: Member['role']) => void;
}

export function RoleField({ value, onChange }: Props) {
  const { t } = useTranslation();
  const label = t('accounts.team.role');
  return (
    <Field label={label} hint={t(`accounts.team.roleHints.${value}`)}>
      <Segmented
        label={label}
        options={SCHOOL_ROLES.map(role => ({
          value: role,
          label: t(`common.roles.${role}`),
        }))}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
