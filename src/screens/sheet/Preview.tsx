import type { SheetEntry, SheetPreview } from '@chalkweek/contract/api/sheet';
import { listOf } from '@chalkweek/contract/phrases';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Section } from '../../components/Card';
import { Column, Row, Tiles } from '../../components/layout';
import { FirstFew } from '../../components/lists/FirstFew';
import { ListRow } from '../../components/lists/ListRow';
import { Text } from '../../components/Text';
import { KpiTile } from '../../components/tiles';
import { sortNaturally } from '../../utils/names';
import { entryFor } from './entries';

const LISTS = ['classes', 'subjects', 'teachers', 'rooms'] as const;

function Entry({ row, name, details }: SheetEntry) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={name}
      subtitle={details.join('\n')}
      trailing={<Badge label={t('sheet.preview.row', { row })} />}
    />
  );
}

/** In order of name, so that a misspelling stands beside what was meant. */
const NewNames = ({ title, names }: { title: string; names: string[] }) =>
  names.length === 0 ? null : (
    <Column gap="xs">
      <Text variant="label">{title}</Text>
      <Row wrap gap="xs">
        <FirstFew items={sortNaturally(names, name => name)} few={30}>
          {name => <Badge label={name} />}
        </FirstFew>
      </Row>
    </Column>
  );

export function Preview({
  newNames,
  added,
  changed,
  unchangedCount,
  ignoredColumns,
  repeatedRows,
}: SheetPreview) {
  const { t } = useTranslation();
  return (
    <>
      <Tiles columns={3}>
        <KpiTile
          tone="success"
          label={t('sheet.preview.added')}
          value={added.length}
        />
        <KpiTile
          tone="warning"
          label={t('sheet.preview.changed')}
          value={changed.length}
        />
        <KpiTile
          tone="neutral"
          label={t('sheet.preview.unchanged')}
          value={unchangedCount}
        />
      </Tiles>
      {added.length + changed.length === 0 && (
        <Banner tone="success" message={t('sheet.preview.nothingNew')} />
      )}
      {repeatedRows.length > 0 && (
        <Banner
          tone="warning"
          message={t('sheet.preview.repeated', {
            count: repeatedRows.length,
            rows: listOf(repeatedRows.map(String), 'and', 20),
          })}
        />
      )}
      {ignoredColumns.length > 0 && (
        <Banner
          message={t('sheet.preview.ignored', {
            count: ignoredColumns.length,
            columns: listOf(ignoredColumns),
          })}
        />
      )}
      {changed.length > 0 && (
        <Section title={t('sheet.preview.changedTitle')}>
          <FirstFew items={changed} few={10}>
            {entry => <Entry {...entry} />}
          </FirstFew>
        </Section>
      )}
      {LISTS.map(list => (
        <NewNames
          key={list}
          title={t(`sheet.preview.newNames.${list}`, {
            count: newNames[list].length,
          })}
          names={newNames[list]}
        />
      ))}
      {added.length > 0 && (
        <Section title={t('sheet.preview.addedTitle')}>
          <FirstFew items={added} few={10}>
            {own => <Entry {...entryFor(own)} />}
          </FirstFew>
        </Section>
      )}
    </>
  );
}
