import {
  getVersion,
  type VersionSummary,
} from '@chalkweek/contract/api/versions';
import { useTranslation } from 'react-i18next';
import { useStartGeneration } from '../../api/generation';
import { useDeleteDraft, useDuplicateVersion } from '../../api/publishing';
import { useServices } from '../../api/services';
import { confirm } from '../../components/overlays/confirm';
import { toast } from '../../components/overlays/toast';
import { saveFile } from '../../files/files';
import { openScreen } from '../../navigation/navigationRef';
import { csvOf } from './paper/csv';
import { documentName } from './paper/documentName';

/** The actions that need no form. Each settles when it is over. */
export function useVersionTasks() {
  const { t } = useTranslation();
  const { api } = useServices();
  const generation = useStartGeneration();
  const { mutateAsync: duplicate, isPending } = useDuplicateVersion();
  const { mutateAsync: remove } = useDeleteDraft();

  return {
    isDuplicating: isPending,
    repair: ({ id }: VersionSummary) => generation.repair(id),
    improve: ({ id }: VersionSummary) => generation.improve(id),

    async duplicate({ id }: VersionSummary) {
      const copy = await duplicate({ params: { versionId: id } });
      openScreen('Grid', { versionId: copy.id });
      toast(t('versions.duplicated', { number: copy.number }));
    },

    async csv({ id, number }: VersionSummary) {
      const version = await api.call(getVersion, { params: { versionId: id } });
      const name = documentName(version);
      if (await saveFile({ name, kind: 'csv', text: csvOf(version) })) {
        toast(t('versions.exported', { number }));
      }
    },

    async delete({ id, number }: VersionSummary) {
      const agreed = await confirm({
        title: t('versions.deleteTitle', { number }),
        message: t('versions.deleteMessage'),
        action: t('common.delete'),
        destructive: true,
      });
      if (agreed) {
        await remove({ params: { versionId: id } });
        openScreen('Versions');
        toast(t('versions.deleted', { number }));
      }
    },
  };
}
