import { LIMITS } from '@chalkweek/contract/limits';
import { t } from '@chalkweek/contract/words';
import { UserError } from '../api/errors';

export const MIME_TYPES = {
  json: 'application/json',
  csv: 'text/csv',
  tsv: 'text/tab-separated-values',
  txt: 'text/plain',
  html: 'text/html',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
} as const;
export type FileKind = keyof typeof MIME_TYPES;

export interface PickedFile {
  name: string;
  bytes(): Promise<Uint8Array>;
  /** Read as UTF-8. */
  text(): Promise<string>;
  /** The bytes, ready for a JSON body. */
  base64(): Promise<string>;
}

/** Gives null if the user backs out. */
export type PickFile = (kinds: FileKind[]) => Promise<PickedFile | null>;

export interface TextFile {
  /** Without its extension. */
  name: string;
  kind: Exclude<FileKind, 'xlsx'>;
  text: string;
}

/** Gives false if the user backs out. */
export type SaveFile = (file: TextFile) => Promise<boolean>;

export const fileNameOf = ({ name, kind }: TextFile) =>
  `${[...name.replace(/[\\/:*?"<>|#%]/g, '-')].slice(0, 60).join('')}.${kind}`;

export function refuseIfTooLarge(bytes: number) {
  if (bytes > LIMITS.fileBytes) {
    const megabytes = LIMITS.fileBytes / 2 ** 20;
    throw new UserError(t('common.errors.fileTooLarge', { megabytes }));
  }
}
