import type { VersionSummary } from '@chalkweek/contract/api/versions';
import { holdingOn } from '@chalkweek/contract/calendar';
import { useTranslation } from 'react-i18next';
import { useVersions } from '../../api/versions';
import { Button } from '../../components/Button';
import { SearchList } from '../../components/lists/SearchList';
import { Screen } from '../../components/screen/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { Loaded } from '../../components/states/Loaded';
import { linkTo } from '../../navigation/linkTo';
import { useToday } from '../cover/useToday';
import { useVersionSheets } from './useVersionSheets';
import { VersionRow } from './VersionRow';

const noteOf = ({ note }: VersionSummary) => note;

const inOrderOfPublishing = (versions: VersionSummary[]) =>
  versions
    .flatMap(({ id, publishedAt, startDate }) =>
      publishedAt && startDate ? { id, publishedAt, startDate } : [],
    )
    .sort((a, b) => a.publishedAt.localeCompare(b.publishedAt));

function VersionList({ versions }: { versions: VersionSummary[] }) {
  const { t } = useTranslation();
  const { sheet, openMenu, openPublish } = useVersionSheets();
  const today = useToday();
  const inUse = holdingOn(inOrderOfPublishing(versions), today);
  return (
    <>
      <SearchList
        presorted
        items={versions}
        nameOf={noteOf}
        renderItem={version => (
          <VersionRow
            version={version}
            isInUse={version.id === inUse?.id}
            onPublish={() => openPublish(version)}
            onMore={() => openMenu(version)}
          />
        )}
        empty={
          <EmptyState
            icon="history"
            title={t('versions.emptyTitle')}
            message={t('versions.emptyMessage')}
          >
            <Button
              icon="auto-fix"
              label={t('versions.generate')}
              {...linkTo('Generate')}
            />
          </EmptyState>
        }
      />
      {sheet}
    </>
  );
}

export default function VersionsScreen() {
  return (
    <Screen scroll={false}>
      <Loaded query={useVersions()}>
        {versions => <VersionList versions={versions} />}
      </Loaded>
    </Screen>
  );
}
