import type { PickedFile } from './types';

type Reading = 'readAsArrayBuffer' | 'readAsText' | 'readAsDataURL';

// React Native's Blob can be read only through FileReader.
const read = <T>(blob: Blob, reading: Reading) =>
  new Promise<T>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as T);
    reader.onerror = () => reject(reader.error);
    reader[reading](blob);
  });

export const fromBlob = (name: string, blob: Blob): PickedFile => ({
  name,
  bytes: async () =>
    new Uint8Array(await read<ArrayBuffer>(blob, 'readAsArrayBuffer')),
  text: () => read<string>(blob, 'readAsText'),
  base64: async () =>
    (await read<string>(blob, 'readAsDataURL')).split(',')[1] ?? '',
});
