import {
  SUBSTITUTION_FILTERS,
  type SubstitutionFilter,
} from '@chalkweek/contract/api/cover';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubstitutions } from '../../api/cover';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chips } from '../../components/choices';
import { Column, Row } from '../../components/layout';
import { EmptyState } from '../../components/states/EmptyState';
import { Loaded } from '../../components/states/Loaded';
import { Text } from '../../components/Text';
import { CancelSubstitution } from './CancelSubstitution';
import { LessonLine } from './LessonLine';
import { SubstitutionBadge } from './SubstitutionBadge';

function Pages({ filter }: { filter: SubstitutionFilter }) {
  const { t } = useTranslation();
  const [page, setPage] = useState(0);
  return (
    <Loaded query={useSubstitutions(filter, page)}>
      {({ substitutions, today, hasMore }) => (
        <Column>
          {substitutions.length === 0 && (
            <EmptyState
              icon="swap-horizontal"
              title={t(`cover.substitution.none.${filter}`)}
              message={t('cover.substitution.noneHint')}
            />
          )}
          {substitutions.map(substitution => (
            <Card key={substitution.id}>
              <LessonLine
                lesson={substitution.lesson}
                date={substitution.date}
                action={<CancelSubstitution substitution={substitution} />}
              >
                <Text variant="label">
                  {t('cover.substitution.pair', {
                    substitute: substitution.substituteTeacherName,
                    absent: substitution.absentTeacherName,
                  })}
                </Text>
                <SubstitutionBadge substitution={substitution} today={today} />
              </LessonLine>
            </Card>
          ))}
          {(page > 0 || hasMore) && (
            <Row justify="space-between">
              <Button
                variant="secondary"
                label={t('cover.substitution.previousPage')}
                disabled={page === 0}
                onPress={() => setPage(page - 1)}
              />
              <Button
                variant="secondary"
                label={t('cover.substitution.nextPage')}
                disabled={!hasMore}
                onPress={() => setPage(page + 1)}
              />
            </Row>
          )}
        </Column>
      )}
    </Loaded>
  );
}

interface Props {
  filter: SubstitutionFilter;
  onFilter: (filter: SubstitutionFilter) => void;
}

export function SubstitutionsView({ filter, onFilter }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <Chips
        label={t('cover.substitution.filter')}
        options={SUBSTITUTION_FILTERS.map(value => ({
          value,
          label: t(`cover.substitution.status.${value}`),
        }))}
        value={filter}
        onChange={onFilter}
      />
      <Pages key={filter} filter={filter} />
    </>
  );
}
