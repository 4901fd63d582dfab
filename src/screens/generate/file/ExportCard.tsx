import { useTranslation } from 'react-i18next';
import { useExportSchoolFile } from '../../../api/schoolFile';
import { Button } from '../../../components/Button';
import { toast, toastError } from '../../../components/overlays/toast';
import { saveFile } from '../../../files/files';
import { useSchoolId } from '../../../session/useSession';
import { StatusCard } from '../StatusCard';

export function ExportCard({ isEmpty }: { isEmpty: boolean }) {
  const { t } = useTranslation();
  const params = { schoolId: useSchoolId() };
  const { mutateAsync, isPending } = useExportSchoolFile();

  async function exportFile() {
    const school = await mutateAsync({ params });
    const text = JSON.stringify(school, null, 1);
    if (await saveFile({ name: school.name, kind: 'json', text })) {
      toast(t('generate.file.exported'));
    }
  }

  return (
    <StatusCard
      icon="file-export-outline"
      tone={isEmpty ? 'neutral' : 'primary'}
      title={t('generate.file.exportTitle')}
      subtitle={t(
        isEmpty ? 'generate.file.nothingToExport' : 'generate.file.exportHint',
      )}
      actions={
        !isEmpty && (
          <Button
            label={t('generate.file.export')}
            busy={isPending}
            onPress={() => exportFile().catch(toastError)}
          />
        )
      }
    />
  );
}
