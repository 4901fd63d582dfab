import { t } from '@chalkweek/contract/words';
import { expect, test as base } from '@playwright/test';
import { DEMO_PASSWORD, LOGINS } from '../dev/server/demo/logins';
import { createTestDatabase } from '../server/test/database';
import { freePort } from '../server/test/freePort';
import { startNode } from '../server/test/process';
import { signIn } from './support/fixtures';
import { period } from './support/grid';

const test = base.extend({
  /** What `npm run dev` runs, before its database exists. */
  async baseURL({}, provide) {
    const database = await createTestDatabase({ migrated: false });
    await database.drop();
    const port = await freePort();
    const dev = startNode(['--import', 'tsx', 'dev/server/main.ts'], {
      DATABASE_URL: database.url,
      PORT: `${port}`,
    });
    try {
      await dev.printed('Test logins');
      await provide(`http://localhost:${port}`);
      expect.soft(await dev.stop('SIGINT')).toBe(0);
    } finally {
      await database.drop();
    }
  },
});

// Vite serves modules in another way than it builds them, so a screen can fail here alone.
test("every one of an admin's sections opens under the dev server", async ({
  page,
}) => {
  test.slow();
  const crashes: string[] = [];
  page.on('pageerror', error => crashes.push(error.message));
  await page.goto('/timetable');
  await page.getByRole('textbox', { name: 'E-mail' }).waitFor({ timeout: 0 });
  await signIn(page, { email: LOGINS[0].email, password: DEMO_PASSWORD });
  await expect(period(page, 'Monday, .*').first()).toBeVisible();

  const links = await page.getByRole('navigation').getByRole('link').all();
  expect(links.length).toBeGreaterThan(10);
  for (const link of links) {
    await link.click();
    await expect(link).toHaveAttribute('aria-current', 'page');
    await expect(
      page.getByRole('progressbar', { name: 'Loading' }),
    ).toHaveCount(0);
    await expect(
      page.getByText(t('common.errors.title')),
      page.url(),
    ).toHaveCount(0);
  }
  expect(crashes).toEqual([]);
});
