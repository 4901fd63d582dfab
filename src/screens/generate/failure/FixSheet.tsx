import { groupBy } from '@chalkweek/contract/collections';
import type { Change, Fix } from '@chalkweek/contract/report';
import type { School } from '@chalkweek/contract/school';
import { applyChanges } from '@chalkweek/engine/changes';
import { describeChange } from '@chalkweek/engine/describeChange';
import { namesOf } from '@chalkweek/engine/names';
import { indexSchool } from '@chalkweek/engine/schoolIndex';
import { useTranslation } from 'react-i18next';
import { useSchoolFile } from '../../../api/schoolFile';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/layout';
import { ListRow } from '../../../components/lists/ListRow';
import { Sheet } from '../../../components/overlays/Sheet';
import { Loaded } from '../../../components/states/Loaded';
import { Skeleton } from '../../../components/states/Skeleton';
import { Text } from '../../../components/Text';

function changedRows(school: School, changes: Change[]) {
  const names = namesOf(indexSchool(school));
  const changed = applyChanges(school, changes);
  const byRow = groupBy(changes, ({ table, id }) => `${table} ${id}`);
  return [...byRow].flatMap(([key, [{ table, id }]]) => {
    const before = school[table].find(row => row.id === id);
    const after = changed[table].find(row => row.id === id);
    if (!before || !after) {
      return [];
    }
    const name = 'name' in before ? before.name : names.requirement(id);
    return { key, name, lines: describeChange(names, before, after) };
  });
}

interface Props {
  fix: Fix;
  busy: boolean;
  onApply: () => void;
  onClose: () => void;
}

/** Shows, field by field, what a fix would do to the set-up. */
export function FixSheet({ fix, busy, onApply, onClose }: Props) {
  const { t } = useTranslation();
  const setup = useSchoolFile();
  return (
    <Sheet
      title={t('generate.failure.reviewTitle')}
      onClose={onClose}
      footer={
        <Row wrap justify="flex-end">
          <Button
            variant="secondary"
            tone="neutral"
            label={t('common.cancel')}
            onPress={onClose}
          />
          <Button
            label={t('generate.failure.apply')}
            busy={busy}
            onPress={onApply}
          />
        </Row>
      }
    >
      <Text>{fix.message}</Text>
      <Loaded query={setup} skeleton={<Skeleton rows={1} />}>
        {school =>
          changedRows(school, fix.changes).map(({ key, name, lines }) => (
            <ListRow
              key={key}
              icon="pencil-outline"
              title={name}
              subtitle={lines.join('\n')}
            />
          ))
        }
      </Loaded>
    </Sheet>
  );
}
