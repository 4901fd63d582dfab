import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

export function findChromium() {
  const found =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(delimiter)
      .flatMap(folder =>
        ['chromium', 'chromium-browser', 'google-chrome'].map(name =>
          join(folder, name),
        ),
      )
      .find(existsSync);
  if (!found) {
    throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH to it.');
  }
  return found;
}
