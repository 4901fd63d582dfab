import { t } from '@chalkweek/contract/words';
import { UserError } from '../../../api/errors';
import type { PickedFile } from '../../../files/types';

const UNREADABLE_LETTER = '\uFFFD';

/** The file's JSON. Whether that is a school is for the server to say. */
export async function readSchoolFile(
  file: Pick<PickedFile, 'text'>,
): Promise<unknown> {
  const text = await file.text();
  if (text.includes(UNREADABLE_LETTER)) {
    throw new UserError(t('generate.file.notUtf8'));
  }
  try {
    // A phone leaves the byte-order mark in, and `trim` takes it off.
    return JSON.parse(text.trim());
  } catch (error) {
    const detail = error instanceof Error ? error.message : '';
    throw new UserError(t('generate.file.notJson', { detail }));
  }
}
