import { captureState } from '../support/captureState';
import {
  disableWebGl,
  locateMapCanvas,
  longPressMap,
  loseWebGlContext,
  waitForMap,
} from '../support/mapPage';
import {
  fillTextbox,
  locateText,
  openPreview,
  tapButton,
  tapFirstTrip,
  tapTab,
  test,
} from '../support/previewTest';

const SAMPLE_JOURNAL = { tripCount: 60, plan: 'annual' };
const LONGEST_SPOT_NAME = 'The old farm’s big white oak above the second creek crossing';

async function captureMap(page, name) {
  await waitForMap(page);
  await captureState(page, name);
}

test('map with records', async ({ page }) => {
  await openPreview(page, SAMPLE_JOURNAL);
  await tapTab(page, 'Map');
  await captureMap(page, 'map-overview');
  await page.getByRole('checkbox', { name: /^Sightings/ }).click();
  await captureMap(page, 'map-filtered');
});

test('map at stand zoom', async ({ page }) => {
  await openPreview(page, SAMPLE_JOURNAL);
  await tapFirstTrip(page);
  await tapButton(page, 'Show on the map');
  await captureMap(page, 'map-stand');
  await locateMapCanvas(page).click();
  await locateText(page, 'pins here').waitFor();
  await captureMap(page, 'map-pin-list');
  await page.getByRole('button', { name: /^Wind / }).click();
  await captureState(page, 'map-wind-sheet');
});

test('map of a fresh install', async ({ page }) => {
  await openPreview(page, { position: 'denied' });
  await tapTab(page, 'Map');
  await captureMap(page, 'map-empty');
  await tapButton(page, 'My position');
  await captureState(page, 'map-location-denied');
  await tapButton(page, 'Pan by hand');
  await tapButton(page, 'Add to the map');
  await captureState(page, 'map-add-sheet');
  await tapButton(page, 'Close Add to the map');
  await longPressMap(page);
  await captureMap(page, 'map-dropped-pin');
  await tapButton(page, 'Add spot');
  await fillTextbox(page, 'Spot name', LONGEST_SPOT_NAME);
  await tapButton(page, 'Save spot');
  await waitForMap(page, `Map showing ${LONGEST_SPOT_NAME}`);
  await locateMapCanvas(page).click();
  await captureMap(page, 'map-long-spot-name');
});

test('map while loading', async ({ page }) => {
  await page.route('**/map/page.js', route => route.fulfill({ contentType: 'text/javascript', body: '' }));
  await openPreview(page);
  await tapTab(page, 'Map');
  await captureState(page, 'map-loading');
});

test('map after repeated crashes', async ({ page }) => {
  await openPreview(page, SAMPLE_JOURNAL);
  await tapTab(page, 'Map');
  for (let crashCount = 0; crashCount < 2; crashCount++) {
    await waitForMap(page);
    await loseWebGlContext(page);
  }
  await locateText(page, 'The map stopped working').waitFor();
  await captureState(page, 'map-crashed');
});

test('map and picker without WebGL', async ({ page }) => {
  await disableWebGl(page);
  await openPreview(page, SAMPLE_JOURNAL);
  await tapTab(page, 'Map');
  await locateText(page, 'Your pins').waitFor();
  await captureState(page, 'map-no-webgl');
  await tapTab(page, 'Trips');
  await tapButton(page, 'New trip');
  await tapButton(page, 'Map');
  await page.getByRole('dialog').getByText('Saved spots').waitFor();
  await captureState(page, 'picker-no-webgl');
});

test('picker', async ({ page }) => {
  await openPreview(page, SAMPLE_JOURNAL);
  await tapButton(page, 'New trip');
  await tapButton(page, 'Map');
  await captureMap(page, 'picker-spot');
  await fillTextbox(page, 'Coordinates', '-91.67, 44.57');
  await tapButton(page, 'Go to coordinates');
  await captureMap(page, 'picker-invalid-coordinates');
  await fillTextbox(page, 'Coordinates', '44.57, -91.67');
  await tapButton(page, 'Go to coordinates');
  await waitForMap(page, 'Map with no pins in view');
  await captureState(page, 'picker-coordinates');
});

test('picker of a fresh install', async ({ page }) => {
  await openPreview(page, { position: 'denied' });
  await tapButton(page, 'Log your first trip');
  await tapButton(page, 'Map');
  await captureMap(page, 'picker-continent');
  await tapButton(page, 'My position');
  await captureState(page, 'picker-location-denied');
});
