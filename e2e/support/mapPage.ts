import { expect } from '@playwright/test';

/** Locates the canvas of the topmost map: the picker's while one is open. */
export function locateMapCanvas(page) {
  return page.getByTitle('Map', { exact: true }).last().contentFrame().locator('canvas');
}

/** Waits until the map has drawn everything, and its text alternative matches `expectedDescription`. */
export async function waitForMap(page, expectedDescription = /^Map /) {
  const canvas = locateMapCanvas(page);
  await expect(canvas).toHaveAttribute('aria-label', expectedDescription, { timeout: 90_000 });
  await expect(canvas.locator('xpath=ancestor::main')).toHaveAttribute('aria-busy', 'false');
}

/** Presses the centre of the map until the dropped pin's card shows. */
export async function longPressMap(page) {
  await locateMapCanvas(page).hover();
  await page.mouse.down();
  await page.getByText('Dropped pin').waitFor();
  await page.mouse.up();
}

export async function dragMap(page, deltaX, deltaY) {
  const { x, y, width, height } = await locateMapCanvas(page).boundingBox();
  await locateMapCanvas(page).hover();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, { steps: 4 });
  await page.mouse.up();
}

/** Simulates iOS Lockdown Mode in every document that `page` loads afterwards. */
export function disableWebGl(page) {
  return page.addInitScript(() => {
    const { getContext } = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.getContext = function (contextType, options) {
      return contextType.startsWith('webgl') ? null : getContext.call(this, contextType, options);
    };
  });
}

/** Ends the WebGL context, which the app handles as a crash, and waits until the app has removed that page. */
export async function loseWebGlContext(page) {
  const detachment = page.waitForEvent('framedetached');
  await locateMapCanvas(page).evaluate(canvas => {
    setTimeout(() => canvas.getContext('webgl2').getExtension('WEBGL_lose_context').loseContext());
  });
  await detachment;
}
