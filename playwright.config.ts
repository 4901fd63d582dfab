import { defineConfig } from '@playwright/test';
import { join } from 'node:path';
import { findChromium } from './e2e/support/chromium';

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
      executablePath: findChromium(),
    },
  },
});
