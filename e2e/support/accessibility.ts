import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** What axe rates serious or critical on the page, each with the markup at fault. */
export async function seriousFaults(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    // The app has no frames, so axe needs no second page to join their results in.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}
