// Loads the committed page from file://, as a WebView does, with this test in the place of the app.
import { pathToFileURL } from 'node:url';
import sharp from 'sharp';
import { DEFAULT_DISPLAY_OPTIONS } from '../../src/domain/map/mapMessages';
import { expect, test } from '../support/previewTest';

const MAP_DIRECTORY_URL = pathToFileURL('assets/map').href;
const CENTER = { lat: 44.38, lon: -91.75 };

test.use({ hasTouch: true });

function createPin(id, kind = 'sighting') {
  return { id, kind, ...CENTER, label: id, icon: 'deer', opacity: 1 };
}

/** `targetName` is `window` on iOS and `document` on Android. */
function sendAppMessage(page, message, targetName = 'window') {
  return page.evaluate(
    ([name, data]) => globalThis[name].dispatchEvent(new MessageEvent('message', { data })),
    [targetName, JSON.stringify(message)],
  );
}

function listPageMessages(page, type) {
  return page.evaluate(
    expectedType => window.pageMessages.filter(message => message.type === expectedType),
    type,
  );
}

async function openMapPage(page, { mode = 'journal', zoom = 16, pins = [] } = {}) {
  await page.addInitScript(() => {
    window.pageMessages = [];
    window.ReactNativeWebView = { postMessage: text => window.pageMessages.push(JSON.parse(text)) };
  });
  await page.goto(`${MAP_DIRECTORY_URL}/index.html`);
  await expect.poll(() => listPageMessages(page, 'ready')).toHaveLength(1);
  await sendAppMessage(page, {
    type: 'createMap',
    mode,
    options: DEFAULT_DISPLAY_OPTIONS,
    target: { center: CENTER, zoom },
  });
  await sendAppMessage(page, { type: 'setPins', pins, icons: {} });
  await page.getByLabel(pins.length > 0 ? 'Map showing' : 'Map with no pins').waitFor({ timeout: 90_000 });
}

test('renders the bundled tiles from file://', async ({ page }) => {
  await openMapPage(page, { zoom: 7 });

  const screenshot = await page.screenshot({ clip: { x: 0, y: 100, width: 390, height: 500 } });

  // A map without tiles is one colour, whose entropy is 0.
  expect((await sharp(screenshot).stats()).entropy).toBeGreaterThan(3);
});

test('requests nothing outside its own directory', async ({ page, context }) => {
  const requestUrls = [];
  context.on('request', request => requestUrls.push(request.url()));

  await openMapPage(page, { zoom: 8, pins: [createPin('Oak Flat', 'spot')] });

  expect(requestUrls).toContainEqual(expect.stringContaining('/tiles/'));
  expect(
    requestUrls.filter(url => !url.startsWith(`${MAP_DIRECTORY_URL}/`) && !url.startsWith('blob:')),
  ).toEqual([]);
});

test('has a policy that blocks a request to the preview server', async ({ context, baseURL }) => {
  // The `page` fixture would fail the test on the violation that the browser logs.
  const page = await context.newPage();
  await openMapPage(page);

  const request = page.evaluate(url => fetch(url, { mode: 'no-cors' }), baseURL);

  await expect(request).rejects.toThrow('Failed to fetch');
});

test('receives messages on document, as Android sends them', async ({ page }) => {
  await openMapPage(page);

  await sendAppMessage(
    page,
    { type: 'setOptions', options: { ...DEFAULT_DISPLAY_OPTIONS, units: 'metric' } },
    'document',
  );

  await expect(page.getByText('50 m')).toBeVisible();
});

test('keeps its pins after malformed messages', async ({ page }) => {
  await openMapPage(page, { pins: [createPin('Buck')] });

  for (const message of [
    null,
    'setPins',
    { type: 'setPins' },
    { type: 'setPins', pins: [{ ...createPin('Doe'), lat: 91 }], icons: {} },
  ])
    await sendAppMessage(page, message);
  await page.locator('canvas').tap();

  await expect.poll(() => listPageMessages(page, 'pinsPressed')).toMatchObject([{ pinIds: ['Buck'] }]);
});

for (const firstKind of ['spot', 'harvest']) {
  test(`reports a ${firstKind} and the records at the same point in one press`, async ({ page }) => {
    await openMapPage(page, {
      pins: [createPin('first', firstKind), createPin('second'), createPin('third')],
    });

    await page.locator('canvas').tap();

    await expect
      .poll(() => listPageMessages(page, 'pinsPressed'))
      .toMatchObject([{ pinIds: expect.arrayContaining(['first', 'second', 'third']) }]);
  });
}

test('reports a record that lies under the pin of a spot 3 m away', async ({ page }) => {
  await openMapPage(page, { pins: [createPin('spot', 'spot'), { ...createPin('covered'), lat: 44.38003 }] });

  await page.locator('canvas').tap();

  await expect
    .poll(() => listPageMessages(page, 'pinsPressed'))
    .toMatchObject([{ pinIds: ['spot', 'covered'] }]);
});

test('zooms to stand level on a press of a distant cluster', async ({ page }) => {
  await openMapPage(page, { zoom: 11, pins: [createPin('first'), createPin('second')] });

  await page.locator('canvas').tap();

  await expect
    .poll(() => listPageMessages(page, 'cameraMoved'))
    .toContainEqual({ type: 'cameraMoved', center: CENTER, zoom: 16, isGesture: true });
});

test('ends a move on its target when the view is resized during it', async ({ page }) => {
  const center = { lat: 44.381, lon: -91.751 };
  await openMapPage(page);
  await page.evaluate(() => {
    window.addEventListener('message', () =>
      setTimeout(() => document.getElementById('map').style.setProperty('bottom', '200px')),
    );
  });

  await sendAppMessage(page, { type: 'moveCamera', target: { center } });

  await expect
    .poll(() => listPageMessages(page, 'cameraMoved'))
    .toContainEqual(expect.objectContaining({ center }));
});

test('reports a held touch as a long press at its coordinates', async ({ page, context }) => {
  await openMapPage(page);
  const session = await context.newCDPSession(page);

  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: 195, y: 422 }] });

  await expect.poll(() => listPageMessages(page, 'mapLongPressed')).toMatchObject([{ point: CENTER }]);
});

test('pans the picker when a drag starts after a pause', async ({ page }) => {
  await openMapPage(page, { mode: 'picker' });
  await page.mouse.move(195, 422);
  await page.mouse.down();
  await page.waitForTimeout(900);

  await page.mouse.move(120, 422, { steps: 4 });
  await page.mouse.up();

  await expect
    .poll(() => listPageMessages(page, 'cameraMoved'))
    .toContainEqual(expect.objectContaining({ isGesture: true }));
  expect(await listPageMessages(page, 'mapLongPressed')).toEqual([]);
});
