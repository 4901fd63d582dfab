import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { IconName } from '../../components/Icon';
import { Column } from '../../components/layout';
import { ListRow } from '../../components/lists/ListRow';
import { Sheet } from '../../components/overlays/Sheet';
import { toastError } from '../../components/overlays/toast';
import { useMembership } from '../../session/useSession';
import { colours } from '../../theme/tokens';
import { PrintForm } from './PrintForm';
import { PublishSheet } from './PublishSheet';
import type { VersionSheetProps } from './types';
import { useVersionTasks } from './useVersionTasks';

const ICONS = {
  republish: 'send-outline',
  duplicate: 'content-copy',
  repair: 'wrench-outline',
  improve: 'trending-up',
  print: 'printer-outline',
  csv: 'file-delimited-outline',
  delete: 'trash-can-outline',
} satisfies Record<string, IconName>;
type Action = keyof typeof ICONS;

const READING = ['print', 'csv'] as const;
const EDITING = {
  draft: ['duplicate', 'repair', 'improve', ...READING, 'delete'],
  published: ['duplicate', 'repair', ...READING],
  archived: ['republish', 'duplicate', 'repair', ...READING],
} as const;

export function VersionMenu(props: VersionSheetProps) {
  const { version, onClose } = props;
  const { t } = useTranslation();
  const tasks = useVersionTasks();
  const [chosen, setChosen] = useState<Action>();
  const mayEdit = useMembership().role === 'school_admin';

  function choose(action: Action) {
    if (chosen) {
      return;
    }
    setChosen(action);
    if (action !== 'print' && action !== 'republish') {
      tasks[action](version)
        .then(onClose, toastError)
        .finally(() => setChosen(undefined));
    }
  }

  if (chosen === 'print') {
    return (
      <Sheet
        title={t('versions.print.title', { number: version.number })}
        onClose={onClose}
      >
        <PrintForm {...props} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t('versions.name', { number: version.number })}
      subtitle={t(`versions.statuses.${version.status}`)}
      onClose={onClose}
    >
      <Column gap="xs">
        {(mayEdit ? EDITING[version.status] : READING).map(action => (
          <ListRow
            key={action}
            flat
            icon={ICONS[action]}
            tone={action === 'delete' ? 'danger' : 'primary'}
            title={t(`versions.actions.${action}`)}
            subtitle={t(`versions.actions.${action}Hint`)}
            trailing={
              action === chosen && (
                <ActivityIndicator aria-hidden color={colours.primary} />
              )
            }
            onPress={() => choose(action)}
          />
        ))}
      </Column>
      {/* Inside the menu, since iOS cannot open one sheet while another is closing. */}
      {chosen === 'republish' && <PublishSheet {...props} />}
    </Sheet>
  );
}
