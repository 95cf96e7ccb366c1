import { disableWebGl, dragMap, locateMapCanvas, longPressMap, waitForMap } from '../support/mapPage';
import {
  expect,
  fillTextbox,
  locateText,
  openPreview,
  tapButton,
  tapCheckbox,
  tapRadio,
  tapTab,
  test,
} from '../support/previewTest';

const NORTH_AMERICA_CENTER_LABEL = '42.0000° N, 96.0000° W';

async function openMapTab(page, parameters = {}) {
  await openPreview(page, { position: 'denied', ...parameters });
  await tapTab(page, 'Map');
  await waitForMap(page);
}

test('a trip located on the map with location denied is listed first (acceptance 2)', async ({ page }) => {
  await openPreview(page, { position: 'denied', network: 'offline' });
  await tapButton(page, 'Log your first trip');
  const tileResponse = page.waitForResponse('**/map/tiles/*.js');
  await tapButton(page, 'Map');
  expect((await tileResponse).ok()).toBe(true);
  await waitForMap(page);

  const readout = page.getByRole('dialog').getByText(/° N, .*° W/);
  await dragMap(page, -24, 18);
  await expect(readout).not.toHaveText(NORTH_AMERICA_CENTER_LABEL);
  await tapButton(page, 'Use this location');
  await expect(page.getByRole('dialog')).toBeHidden();
  const expectedLocation = await locateText(page, /° N, .*° W/).textContent();
  await tapRadio(page, 'Whitetail');
  await tapButton(page, 'Save trip');
  await tapButton(page, 'Back');

  expect(expectedLocation).not.toBe(NORTH_AMERICA_CENTER_LABEL);
  await expect(page.getByTestId('trip-card').first()).toContainText(expectedLocation);
});

test('the card of a sign pin lists its three types (acceptance 9)', async ({ page }) => {
  await openMapTab(page);
  await longPressMap(page);
  await tapButton(page, 'Add sign');
  for (const typeLabel of ['Rub', 'Scrape', 'Bed']) await tapCheckbox(page, typeLabel);
  await tapButton(page, 'Save sign');
  await waitForMap(page, 'Map showing Rub, scrape, bed');

  await locateMapCanvas(page).click();

  await expect(page.getByRole('button', { name: /^Rub, scrape, bed, Sign/ })).toBeVisible();
});

test('a spot name that is HTML shows as text', async ({ page }) => {
  const spotName = '<img src=x onerror=alert(1)>';
  await openMapTab(page);
  await longPressMap(page);
  await tapButton(page, 'Add spot');
  await fillTextbox(page, 'Spot name', spotName);
  await tapButton(page, 'Save spot');
  await waitForMap(page, `Map showing ${spotName}`);

  await locateMapCanvas(page).click();

  await expect(locateText(page, spotName)).toBeVisible();
  for (const frame of page.frames()) await expect(frame.locator('img[src=x]')).toHaveCount(0);
});

test('the filter removes hidden kinds from the clusters', async ({ page }) => {
  await openMapTab(page, { tripCount: 20 });

  for (const name of [/^Sign,/, /^Sightings,/, /^Harvests,/])
    await page.getByRole('checkbox', { name }).click();

  await waitForMap(page, 'Map showing 4 pins; Cattail Slough');
});

test('the picker accepts coordinates without WebGL', async ({ page }) => {
  await disableWebGl(page);
  await openPreview(page, { position: 'denied' });
  await tapButton(page, 'Log your first trip');
  await tapButton(page, 'Map');
  await expect(locateText(page, "This phone can't draw the map")).toBeVisible();

  await fillTextbox(page, 'Coordinates', "44°22'48\"N 91°45'W");
  await tapButton(page, 'Use this location');

  await expect(locateText(page, '44.3800° N, 91.7500° W')).toBeVisible();
});
