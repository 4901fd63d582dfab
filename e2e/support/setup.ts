import { expect, type Page } from '@playwright/test';

/** What an admin does on the set-up screens. Sheets stack, so each step works in the topmost. */
export function setupSteps(page: Page) {
  const sheet = () => page.getByRole('dialog').last();
  const box = (name: string) => sheet().getByLabel(name, { exact: true });
  const press = (name: string) =>
    page.getByRole('button', { name, exact: true }).last().click();
  const openPicker = (label: string) =>
    page
      .getByRole('button', { name: new RegExp(`^${label}:`) })
      .last()
      .click();

  async function pick(label: string, option: string) {
    await openPicker(label);
    await sheet().getByRole('radio', { name: option }).click();
  }

  async function pickMany(label: string, ...options: string[]) {
    await openPicker(label);
    for (const name of options)
      await sheet().getByRole('checkbox', { name }).click();
    await press('Done');
  }

  async function save(label = 'Save') {
    await press(label);
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }

  /** Adds each item, going straight on from one to the next. */
  async function addEach<Item>(
    action: string,
    items: Item[],
    fill: (item: Item) => Promise<string>,
  ) {
    await press(action);
    for (const item of items) {
      const name = await fill(item);
      await (item === items.at(-1) ? save() : press('Save & add next'));
      await expect(page.getByText(`${name} saved`).last()).toBeVisible();
    }
  }

  async function addTemplate(
    name: string,
    day: { periods: number; minutes: number },
    ...weekdays: string[]
  ) {
    await press('Add template');
    await box('Name').fill(name);
    for (const weekday of weekdays) await box(weekday).click();
    await box('Periods').fill(String(day.periods));
    await box('Minutes each').fill(String(day.minutes));
    await press('Fill in the day');
    await save();
  }

  return { sheet, box, press, pick, pickMany, save, addEach, addTemplate };
}
