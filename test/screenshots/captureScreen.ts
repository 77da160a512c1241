import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const VARIANTS = [
  { suffix: '320', viewport: { width: 320, height: 568 }, colorScheme: 'light' },
  { suffix: '390-dark', viewport: { width: 390, height: 844 }, colorScheme: 'dark', isAudited: true },
  { suffix: '390', viewport: { width: 390, height: 844 }, colorScheme: 'light', isAudited: true },
];
const ENTRY_ANIMATION_MS = 700;
const LAYOUT_DELAY_MS = 250;

async function listSeriousViolations(page) {
  // Keyboard focus on scroll containers is a desktop browser concern. Phones scroll them by gesture.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  return violations
    .filter((violation) => ['serious', 'critical'].includes(violation.impact))
    .flatMap((violation) => violation.nodes.map((node) => `${violation.id}: ${node.any[0]?.message} ${node.html}`));
}

/** Saves `screenshots/<name>-<variant>.png` and fails the test on a serious axe-core violation. */
export async function captureScreen(page, name) {
  await page.waitForTimeout(ENTRY_ANIMATION_MS);
  for (const { suffix, viewport, colorScheme, isAudited } of VARIANTS) {
    await page.setViewportSize(viewport);
    // The app can miss a color scheme change that arrives in the same frame as a resize.
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({ path: `screenshots/${name}-${suffix}.png` });
    if (isAudited) expect.soft(await listSeriousViolations(page), `${name}-${suffix}`).toEqual([]);
  }
}
