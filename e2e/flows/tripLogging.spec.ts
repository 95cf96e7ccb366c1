import {
  expect,
  fillTextbox,
  locateControl,
  locateText,
  openPreview,
  tapButton,
  tapFirstTrip,
  test,
} from '../support/previewTest';

// A wide window shows the 390×844 frame with its safe-area insets.
test.use({ viewport: { width: 900, height: 900 } });

/** Counts the page's own input events, from any source. */
async function startCountingInput(page) {
  await page.evaluate(() => {
    window.inputCounts = { pointerdown: 0, keydown: 0, scroll: 0 };
    Object.keys(window.inputCounts).forEach(type =>
      window.addEventListener(type, () => (window.inputCounts[type] += 1), true),
    );
  });
  return () => page.evaluate(() => window.inputCounts);
}

async function tapWithoutScrolling(page, role, name) {
  const control = locateControl(page, role, name);
  await expect(control).toBeInViewport({ ratio: 1 });
  await control.click();
}

test('logs a first trip in 5 taps, and lists it after a reload', async ({ page }) => {
  await openPreview(page);
  const readInputCounts = await startCountingInput(page);

  await tapWithoutScrolling(page, 'button', 'Log your first trip');
  await tapWithoutScrolling(page, 'button', 'Here');
  await tapWithoutScrolling(page, 'radio', 'Whitetail');
  await tapWithoutScrolling(page, 'radio', 'Muzzleloader');
  await tapWithoutScrolling(page, 'button', 'Save trip');

  await expect(locateControl(page, 'button', 'Edit trip')).toBeVisible();
  expect(await readInputCounts()).toEqual({ pointerdown: 5, keydown: 0, scroll: 0 });
  await openPreview(page);
  await expect(page.getByTestId('trip-card')).toContainText('Whitetail · Muzzleloader');
});

for (const scenario of [{ plan: 'free' }, { plan: 'annual', weather: 'slow' }]) {
  test(`logs a trip at a known spot in 2 taps with ${new URLSearchParams(scenario)}`, async ({ page }) => {
    await openPreview(page, { tripCount: 5, ...scenario });
    const readInputCounts = await startCountingInput(page);

    await tapWithoutScrolling(page, 'button', 'New trip');
    await tapWithoutScrolling(page, 'button', 'Save trip');

    await expect(locateControl(page, 'heading', 'Creek Crossing')).toBeVisible();
    expect(await readInputCounts()).toEqual({ pointerdown: 2, keydown: 0, scroll: 0 });
  });
}

test('scrolls to an error inside a collapsed section', async ({ page }) => {
  await openPreview(page, { tripCount: 5 });
  await tapButton(page, 'New trip');
  await tapButton(page, /^Wind and weather/);
  await fillTextbox(page, 'Pressure', '1013');
  await tapButton(page, /^Wind and weather/);
  await tapButton(page, 'Add end time');

  await tapButton(page, 'Save trip');

  await expect(locateText(page, "Pressure can't be over 32.48 inHg.")).toBeInViewport();
});

test('loads older trips while scrolling', async ({ page }) => {
  await openPreview(page, { tripCount: 60, plan: 'annual' });
  await page.getByTestId('trip-card').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(page.getByRole('heading', { name: /2025$/ }).first()).toBeAttached({ timeout: 300 });
  }).toPass({ intervals: [0] });
});

test('swipes between photos in the viewer', async ({ page }) => {
  await openPreview(page, { tripCount: 5 });
  await tapFirstTrip(page);
  await tapButton(page, 'Photo 1 of 2');
  await expect(locateText(page, '1 of 2')).toBeVisible();
  const { x, y } = await page.getByTestId('phone').boundingBox();

  await expect(async () => {
    await page.mouse.move(x + 360, y + 420);
    await page.mouse.down();
    await page.mouse.move(x + 20, y + 420, { steps: 10 });
    await page.mouse.up();
    await expect(locateText(page, '2 of 2')).toBeVisible({ timeout: 2000 });
  }).toPass({ timeout: 30_000 });
});

test('removes a deleted trip from the list', async ({ page }) => {
  await openPreview(page, { tripCount: 3 });
  await tapFirstTrip(page);

  await tapButton(page, 'Delete trip');
  await tapButton(page, 'Delete');

  await expect(page.getByTestId('trip-card')).toHaveCount(2);
});
