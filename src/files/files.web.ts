import { fromBlob } from './fromBlob';
import {
  fileNameOf,
  MIME_TYPES,
  type PickFile,
  refuseIfTooLarge,
  type SaveFile,
} from './types';

const DOWNLOAD_START_MS = 60_000;

export const pickFile: PickFile = async kinds => {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = kinds.map(kind => `.${kind}`).join();
  input.hidden = true;
  // Safari tells only an input that is in the page about the choice.
  document.body.append(input);
  await new Promise(resolve => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  input.remove();
  const file = input.files?.[0];
  if (!file) {
    return null;
  }
  refuseIfTooLarge(file.size);
  return fromBlob(file.name, file);
};

export const saveFile: SaveFile = async file => {
  const link = document.createElement('a');
  link.download = fileNameOf(file);
  link.href = URL.createObjectURL(
    new Blob([file.text], { type: MIME_TYPES[file.kind] }),
  );
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
  return true;
};
