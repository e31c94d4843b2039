import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { expect } from '@playwright/test';

const AXE = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');

/** Runs in the page. */
async function seriousViolations() {
  // Contrast is misjudged in the middle of a fade.
  await Promise.allSettled(
    document
      .getAnimations()
      .filter((motion) => motion.effect.getTiming().iterations !== Infinity)
      .map((motion) => motion.finished),
  );
  const { violations } = await window.axe.run(
    { exclude: '[data-sonner-toaster]' },
    // `region` is among the slowest rules, and never finds anything serious.
    { resultTypes: ['violations'], selectors: false, rules: { region: { enabled: false } } },
  );
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => [id, nodes.map(({ html }) => html.slice(0, 200))]);
}

export async function expectAccessible(page) {
  // Loading axe costs more than running it, so a page loads it once.
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(AXE);
  // react-native-web gives a sheet its role only once it has faded in.
  await expect(page.locator('[aria-modal]:not([role])')).toHaveCount(0);
  expect(await page.evaluate(seriousViolations), page.url()).toEqual([]);
}
