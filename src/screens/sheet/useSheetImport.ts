import { SHEET_LIMITS, type SheetPreview } from '@chalkweek/contract/api/sheet';
import { t } from '@chalkweek/contract/words';
import { useState } from 'react';
import { hasStatus, messageOf, UserError } from '../../api/errors';
import { useImportSheet, usePreviewSheet } from '../../api/sheet';
import { toastError } from '../../components/overlays/toast';
import { pickFile } from '../../files/files';
import { useSchoolId } from '../../session/useSession';

const BYTES_PER_BASE64_LETTER = 3 / 4;

interface Chosen {
  name: string;
  file: string;
  preview: SheetPreview;
}

/** The steps of an import: choose a file, see what it would do, save. */
export function useSheetImport() {
  const params = { schoolId: useSchoolId() };
  const previewing = usePreviewSheet();
  const saving = useImportSheet();
  const [chosen, setChosen] = useState<Chosen>();
  const [refusal, setRefusal] = useState<string>();

  async function show(name: string, file: string) {
    const megabytes = SHEET_LIMITS.fileMegabytes;
    if (file.length * BYTES_PER_BASE64_LETTER > megabytes * 2 ** 20) {
      throw new UserError(t('common.errors.fileTooLarge', { megabytes }));
    }
    const preview = await previewing.mutateAsync({ params, body: { file } });
    setChosen({ name, file, preview });
    setRefusal(undefined);
  }

  async function choose() {
    try {
      const picked = await pickFile(['csv', 'xlsx', 'tsv', 'txt']);
      if (picked) {
        await show(picked.name, await picked.base64());
      }
    } catch (error) {
      setChosen(undefined);
      setRefusal(messageOf(error));
    }
  }

  async function save({ name, file, preview: { setupRevision } }: Chosen) {
    try {
      await saving.mutateAsync({ params, body: { file, setupRevision } });
    } catch (error) {
      toastError(error);
      if (hasStatus(error, 409)) {
        await show(name, file).catch(toastError);
      }
    }
  }

  return {
    chosen,
    refusal,
    saved: saving.data,
    isReading: previewing.isPending,
    isSaving: saving.isPending,
    choose,
    save,
  };
}
