import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { Dirs, FileSystem } from 'react-native-file-access';
import { fromBlob } from './fromBlob';
import {
  fileNameOf,
  MIME_TYPES,
  type PickFile,
  refuseIfTooLarge,
  type SaveFile,
} from './types';

function noneIfCancelled(error: unknown): [] {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return [];
  }
  throw error;
}

// Android's providers disagree on the types of CSV and JSON, so a filter would hide good files.
export const pickFile: PickFile = async () => {
  const [picked] = await pick().catch(noneIfCancelled);
  if (!picked) {
    return null;
  }
  refuseIfTooLarge(picked.size ?? 0);
  const [copy] = await keepLocalCopy({
    files: [{ uri: picked.uri, fileName: 'import' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(copy.copyError);
  }
  const blob = await (await fetch(copy.localUri)).blob();
  await FileSystem.unlink(decodeURI(copy.localUri.replace('file://', '')));
  return fromBlob(picked.name ?? '', blob);
};

export const saveFile: SaveFile = async file => {
  const fileName = fileNameOf(file);
  const path = `${Dirs.CacheDir}/${fileName}`;
  await FileSystem.writeFile(path, file.text);
  const [saved] = await saveDocuments({
    sourceUris: [encodeURI(`file://${path}`)],
    mimeType: MIME_TYPES[file.kind],
    fileName,
    copy: true,
  })
    .catch(noneIfCancelled)
    .finally(() => FileSystem.unlink(path));
  if (saved?.error) {
    throw new Error(saved.error);
  }
  return saved !== undefined;
};
