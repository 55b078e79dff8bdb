import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { assembleCast, type Cast } from '../../dev/demo/cast';
import { test as base, expect } from './test';

export * from './test';

/** `cast` is the demo. All pictures share it, so make your own band for whatever changes things. */
export const test = base.extend<{ cast: Cast }>({
  cast: async ({ world }, provide) => provide(await assembleCast(world)),
});

const VIEWS = [
  { colorScheme: 'light', width: 320, height: 640 },
  { colorScheme: 'dark', width: 320, height: 640 },
  { colorScheme: 'dark', width: 390, height: 844 },
  { colorScheme: 'light', width: 390, height: 844 },
] as const;

/** Saves what the page shows to screenshots/, light and dark, narrow and usual, and checks it with axe. */
export async function shoot(page: Page, name: string, { fullPage = false } = {}) {
  await expect(page.getByRole('progressbar', { name: 'Loading', exact: true })).toHaveCount(0);
  for (const { colorScheme, ...viewport } of VIEWS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await page.waitForTimeout(450);
    await page.screenshot({ path: `screenshots/${name}.${colorScheme}-${viewport.width}.png`, fullPage });
    if (viewport.width === 320) continue;
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .analyze();
    const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
    const findings = serious.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 200)}`),
    );
    expect.soft(findings, `${name}, ${colorScheme}`).toEqual([]);
  }
}
