import type { VersionSummary } from '@chalkweek/contract/api/versions';
import { useTranslation } from 'react-i18next';
import { useVersion, useVersions } from '../../api/versions';
import { Screen } from '../../components/screen/Screen';
import { Loaded } from '../../components/states/Loaded';
import { useScreenParams } from '../../navigation/useScreenParams';
import { useMembership } from '../../session/useSession';
import { useVersionBar } from '../versions/useVersionBar';
import { DraftGrid } from './editing/DraftGrid';
import { NoTimetable } from './NoTimetable';
import { ReadOnlyGrid } from './ReadOnlyGrid';

/** An admin works on the newest version. Anyone else wants the one in use. */
const usualVersion = (versions: VersionSummary[], isAdmin: boolean) =>
  versions.find(({ status }) =>
    isAdmin ? status !== 'archived' : status === 'published',
  ) ?? versions.at(0);

export default function GridScreen() {
  const { t } = useTranslation();
  const [params] = useScreenParams<'Grid'>();
  const isAdmin = useMembership().role === 'school_admin';
  const versions = useVersions();
  const versionId =
    params.versionId ?? usualVersion(versions.data ?? [], isAdmin)?.id;
  const query = useVersion(versionId);
  const version = query.data;
  const { actions, sheet } = useVersionBar(version, params);

  return (
    <Screen
      scroll={false}
      title={isAdmin ? undefined : version?.school.name}
      subtitle={
        version &&
        t(`grid.subtitle.${version.status}`, { number: version.number })
      }
      actions={actions}
    >
      {versionId ? (
        <Loaded query={query}>
          {shown =>
            isAdmin && shown.status === 'draft' ? (
              <DraftGrid key={shown.id} version={shown} />
            ) : (
              <ReadOnlyGrid key={shown.id} version={shown} />
            )
          }
        </Loaded>
      ) : (
        <Loaded query={versions}>
          {() => <NoTimetable isAdmin={isAdmin} />}
        </Loaded>
      )}
      {sheet}
    </Screen>
  );
}
