import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const ANIMATION_SETTLE_MS = 400;

/** Writes build/screenshots/<width>/<name>.png, and fails the test on a serious or critical axe finding. */
export async function captureState(page, name) {
  await page.waitForTimeout(ANIMATION_SETTLE_MS);
  await page.screenshot({ path: `build/screenshots/${page.viewportSize().width}/${name}.png` });
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().options({ iframes: false }).analyze();
  const seriousFindings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${name}: ${id}: ${nodes[0].html.slice(0, 120)} ${nodes[0].failureSummary}`);
  expect.soft(seriousFindings).toEqual([]);
}
