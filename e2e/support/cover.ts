import type { Locator, Page } from '@playwright/test';
import { coverSchool } from '../../server/cover/test/coverSchool';
import { test as base } from './fixtures';

export const test = base.extend<{
  /** A school with a published timetable, whose server's clock stands at 07:30 on a Monday. */
  hill: Awaited<ReturnType<typeof coverSchool>>;
}>({
  async hill({ stack }, provide) {
    await provide(await coverSchool(stack));
    stack.clock.release();
  },
});

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });

export const bell = (page: Page, unread: number) =>
  button(page, `Notifications, ${unread} unread`);
