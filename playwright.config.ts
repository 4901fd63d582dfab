import { defineConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

function findChromium() {
  const found = (process.env.PATH ?? '')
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

// Each run has a folder of its own, so that several can go at once. Workers inherit the name.
process.env.E2E_RUN ??= `run-${process.pid}`;

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/buildWebApp.ts',
  outputDir: join('test-results', process.env.E2E_RUN),
  workers: 1,
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    viewport: { width: 1280, height: 800 },
    // One would hide requests from `route`. The offline tests allow it.
    serviceWorkers: 'block',
    locale: 'en-GB',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    },
  },
});
