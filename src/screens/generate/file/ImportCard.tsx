import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError, messageOf } from '../../../api/errors';
import { useImportSchoolFile } from '../../../api/schoolFile';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { FirstFew } from '../../../components/lists/FirstFew';
import { Text } from '../../../components/Text';
import { pickFile } from '../../../files/files';
import { linkTo } from '../../../navigation/linkTo';
import { useSchoolId } from '../../../session/useSession';
import { StatusCard } from '../StatusCard';
import { describeCounts } from '../wording';
import { readSchoolFile } from './readSchoolFile';

function reasonsFor(error: unknown) {
  const byField = error instanceof ApiError ? Object.values(error.fields) : [];
  return byField.length > 1 ? byField : [messageOf(error)];
}

export function ImportCard({ isEmpty }: { isEmpty: boolean }) {
  const { t } = useTranslation();
  const params = { schoolId: useSchoolId() };
  const { mutateAsync, isPending, data: imported } = useImportSchoolFile();
  const [reasons, setReasons] = useState<string[]>([]);

  async function importFile() {
    try {
      const file = await pickFile(['json']);
      if (file) {
        setReasons([]);
        await mutateAsync({ params, body: await readSchoolFile(file) });
      }
    } catch (error) {
      setReasons(reasonsFor(error));
    }
  }

  if (imported) {
    return (
      <StatusCard
        icon="check"
        tone="success"
        title={t('generate.file.imported')}
        subtitle={describeCounts(imported)}
        actions={
          <Button
            icon="auto-fix"
            label={t('generate.file.generate')}
            {...linkTo('Generate')}
          />
        }
      />
    );
  }
  const isOpen = isEmpty || isPending;
  return (
    <StatusCard
      icon="file-import-outline"
      tone={isOpen ? 'primary' : 'neutral'}
      title={t('generate.file.importTitle')}
      subtitle={t(
        isOpen ? 'generate.file.importHint' : 'server.schoolNotEmpty',
      )}
      actions={
        isOpen && (
          <Button
            label={t('generate.file.choose')}
            busy={isPending}
            onPress={importFile}
          />
        )
      }
    >
      {reasons.length > 0 && (
        <Banner tone="danger" title={t('generate.file.refused')}>
          <FirstFew items={reasons} few={8}>
            {reason => <Text>{reason}</Text>}
          </FirstFew>
        </Banner>
      )}
    </StatusCard>
  );
}
