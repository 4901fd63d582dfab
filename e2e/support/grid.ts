import type { Locator, Page } from '@playwright/test';

/** A cell of the grid, by its day and period: "Monday, P1". */
export const period = (page: Page, name: string) =>
  page.getByLabel(new RegExp(`^${name},`));

export async function centreOf(target: Locator) {
  const { x, y, width, height } = (await target.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Presses the mouse on one thing and moves it to another, without letting go. */
export async function carry(from: Locator, to: Locator) {
  const { mouse } = from.page();
  await from.hover();
  await mouse.down();
  const { x, y } = await centreOf(to);
  await mouse.move(x, y, { steps: 6 });
}

export async function drag(from: Locator, to: Locator) {
  await carry(from, to);
  await from.page().mouse.up();
}
