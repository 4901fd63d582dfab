import { groupBy } from '@chalkweek/contract/collections';
import type { Change, Fix } from '@chalkweek/contract/report';
import { applyChanges } from '@chalkweek/engine/changes';
import { describeChange } from '@chalkweek/engine/describeChange';
import { namesOf } from '@chalkweek/engine/names';
import type { SchoolIndex } from '@chalkweek/engine/schoolIndex';
import { useTranslation } from 'react-i18next';
import { useSetup } from '../../../api/setup';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/layout';
import { FirstFew } from '../../../components/lists/FirstFew';
import { ListRow } from '../../../components/lists/ListRow';
import { Sheet } from '../../../components/overlays/Sheet';
import { Loaded } from '../../../components/states/Loaded';
import { Skeleton } from '../../../components/states/Skeleton';
import { Text } from '../../../components/Text';

function ChangedRows({
  index,
  changes,
}: {
  index: SchoolIndex;
  changes: Change[];
}) {
  const names = namesOf(index);
  const changed = applyChanges(index.school, changes);
  const byRow = groupBy(changes, ({ table, id }) => `${table} ${id}`);
  return (
    <FirstFew items={[...byRow.values()]} few={6}>
      {([{ table, id }]) => {
        const before = index.school[table].find(row => row.id === id);
        const after = changed[table].find(row => row.id === id);
        return (
          before &&
          after && (
            <ListRow
              icon="pencil-outline"
              title={'name' in before ? before.name : names.requirement(id)}
              subtitle={describeChange(names, before, after).join('\n')}
            />
          )
        );
      }}
    </FirstFew>
  );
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
  const setup = useSetup();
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
        {index => <ChangedRows index={index} changes={fix.changes} />}
      </Loaded>
    </Sheet>
  );
}
