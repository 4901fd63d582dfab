import type { VersionSummary } from '@chalkweek/contract/api/versions';
import { useTranslation } from 'react-i18next';
import { toastError } from '../../components/overlays/toast';
import type { TopBarProps } from '../../components/screen/TopBar';
import { useMembership } from '../../session/useSession';
import type { WeekOnShow } from './types';
import { useVersionSheets } from './useVersionSheets';
import { useVersionTasks } from './useVersionTasks';

/** The grid's top bar: the next step for its version, and the menu of the rest. Render `sheet`. */
export function useVersionBar(
  version: VersionSummary | undefined,
  week: WeekOnShow,
) {
  const { t } = useTranslation();
  const { sheet, openMenu, openPublish } = useVersionSheets(week);
  const { duplicate, isDuplicating } = useVersionTasks();
  const mayEdit = useMembership().role === 'school_admin';
  const actions: TopBarProps['actions'] = version && [
    {
      icon: 'dots-horizontal',
      label: t('versions.actions.more'),
      onPress: () => openMenu(version),
    },
    mayEdit &&
      version.status === 'draft' && {
        primary: true,
        icon: 'send-outline',
        label: t('versions.actions.publish'),
        onPress: () => openPublish(version),
      },
    mayEdit &&
      version.status !== 'draft' && {
        icon: 'pencil-outline',
        label: t('versions.actions.editCopy'),
        disabled: isDuplicating,
        onPress: () => duplicate(version).catch(toastError),
      },
  ];
  return { actions, sheet };
}
