import type { Locator } from '@playwright/test';
import { text } from 'node:stream/consumers';

/** Presses a button that asks for a file, and gives it one. */
export async function upload(
  button: Locator,
  name: string,
  content: string | Buffer,
) {
  const chooser = button.page().waitForEvent('filechooser');
  await button.click();
  const buffer = Buffer.from(content);
  await (await chooser).setFiles({ name, mimeType: '', buffer });
}

/** Presses a button that saves a file, and gives the file's text. */
export async function download(button: Locator) {
  const saved = button.page().waitForEvent('download');
  await button.click();
  return text(await (await saved).createReadStream());
}
