import type { Overview } from '@chalkweek/contract/api/overview';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSchools } from '../../api/organisation';
import { Button } from '../../components/Button';
import { Tiles } from '../../components/layout';
import { Screen } from '../../components/screen/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { Loaded } from '../../components/states/Loaded';
import { useIsWide } from '../../hooks/useIsWide';
import { useMembership } from '../../session/useSession';
import { sortNaturally } from '../../utils/names';
import { NewSchoolSheet } from './NewSchoolSheet';
import { SchoolCard } from './SchoolCard';

const SchoolCards = ({ schools }: { schools: Overview[] }) => (
  <Tiles columns={useIsWide() ? 2 : 1}>
    {sortNaturally(schools, ({ name }) => name).map(school => (
      <SchoolCard key={school.id} school={school} />
    ))}
  </Tiles>
);

export default function OrganisationScreen() {
  const { t } = useTranslation();
  const [isAdding, setAdding] = useState(false);
  const add = {
    icon: 'plus',
    label: t('organisation.newSchool.title'),
    onPress: () => setAdding(true),
  } as const;
  return (
    <Screen
      subtitle={useMembership().orgName}
      actions={[{ ...add, primary: true }]}
    >
      <Loaded query={useSchools()}>
        {schools =>
          schools.length > 0 ? (
            <SchoolCards schools={schools} />
          ) : (
            <EmptyState
              icon="domain"
              title={t('organisation.emptyTitle')}
              message={t('organisation.emptyMessage')}
            >
              <Button {...add} />
            </EmptyState>
          )
        }
      </Loaded>
      {isAdding && <NewSchoolSheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}
