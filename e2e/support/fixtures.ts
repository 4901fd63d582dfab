import {
  test as base,
  type BrowserContext,
  expect,
  type Page,
} from '@playwright/test';
import type { TestSchool, TestUser } from '../../server/test/builders';
import { type Stack, startStack } from '../../server/test/stack';

export { expect };

export const PHONE = { width: 390, height: 844 };
export const DESKTOP = { width: 1280, height: 800 };

type Login = Pick<TestUser, 'email' | 'password'>;

interface Fixtures {
  /** A small school of the test's own, with a user in each role. */
  school: TestSchool;
  /** Opens a page as a user, in a browser that shares nothing with the others. */
  openAs: (user: Login, path?: string) => Promise<Page>;
}

function collectCrashes(context: BrowserContext, crashes: Error[]) {
  context.on('weberror', crash => crashes.push(crash.error()));
}

export const test = base.extend<Fixtures, { stack: Stack }>({
  stack: [
    // Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const stack = await startStack({ webRoot: process.env.E2E_WEB_ROOT });
      await provide(stack);
      await stack.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ stack }, provide) => provide(stack.url),
  school: async ({ stack }, provide) => provide(await stack.make.school()),

  async context({ context }, provide) {
    const crashes: Error[] = [];
    collectCrashes(context, crashes);
    await provide(context);
    expect(crashes).toEqual([]);
  },

  async openAs({ browser }, provide) {
    const contexts: BrowserContext[] = [];
    const crashes: Error[] = [];
    await provide(async ({ email, password }, path = '/') => {
      const context = await browser.newContext();
      contexts.push(context);
      collectCrashes(context, crashes);
      await context.request.post('/api/auth/login', {
        data: { email, password, client: 'web' },
        failOnStatusCode: true,
      });
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(crashes).toEqual([]);
  },
});

/** Signs in through the form that is on show. */
export async function signIn(page: Page, { email, password }: Login) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}
