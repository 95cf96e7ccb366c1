import { captureState } from '../support/captureState';
import {
  fillTextbox,
  locateControl,
  openPreview,
  tapButton,
  tapCheckbox,
  tapFirstTrip,
  tapRadio,
  test,
} from '../support/previewTest';

const LONG_SPOT_NAME = 'The far corner of the north forty past the old windmill oaks';

test('first trip', async ({ page }) => {
  await openPreview(page);
  await captureState(page, 'trips-empty');
  await tapButton(page, 'Log your first trip');
  await tapButton(page, 'Save trip');
  await captureState(page, 'trip-editor-errors');
  await tapButton(page, 'Here');
  await fillTextbox(page, 'Location name', LONG_SPOT_NAME);
  await tapCheckbox(page, 'Save as spot');
  await tapButton(page, 'All species');
  await captureState(page, 'trip-editor-species');
  await tapRadio(page, 'Mule deer');
  await tapButton(page, 'Close');
  await captureState(page, 'trip-editor-discard');
  await tapButton(page, 'Keep editing');
  await tapButton(page, 'Save trip');
  await captureState(page, 'trip-detail-in-progress');
  await tapButton(page, 'Enter weather');
  await fillTextbox(page, 'Pressure', '30.12');
  await captureState(page, 'trip-editor-manual-weather');
  await tapButton(page, 'Save trip');
  await tapButton(page, 'Back');
  await captureState(page, 'trips-in-progress');
  await tapButton(page, 'End trip');
  await captureState(page, 'trips-ended');
});

test('trip list and editor', async ({ page }) => {
  await openPreview(page, { tripCount: 60, plan: 'annual' });
  await tapButton(page, /^Dismiss/);
  await captureState(page, 'trips');
  await tapButton(page, /change season$/);
  await captureState(page, 'trips-seasons');
  await tapButton(page, 'Close Season');
  await page.getByRole('searchbox').fill('moose');
  await captureState(page, 'trips-no-match');
  await tapButton(page, 'New trip');
  await captureState(page, 'trip-editor');
  await tapButton(page, 'Add end time');
  await captureState(page, 'trip-editor-times');
  await tapButton(page, 'All spots');
  await captureState(page, 'trip-editor-spots');
  await tapButton(page, 'Close Spots');
  for (const section of ['Setup', 'Wind', 'Tactics']) {
    await tapButton(page, new RegExp(`^${section}`));
    await captureState(page, `trip-editor-${section.toLowerCase()}`);
  }
  await tapButton(page, 'Add your own call');
  await captureState(page, 'trip-editor-own-call');
});

test('trip detail', async ({ page }) => {
  await openPreview(page, { tripCount: 60, plan: 'annual' });
  await tapFirstTrip(page);
  await captureState(page, 'trip-detail');
  await locateControl(page, 'heading', 'Pressure and wind').evaluate(element =>
    element.scrollIntoView({ block: 'center' }),
  );
  await captureState(page, 'trip-detail-conditions');
  await tapButton(page, 'Delete trip');
  await captureState(page, 'trip-detail-delete');
});

for (const position of ['denied', 'timeout']) {
  test(`position ${position}`, async ({ page }) => {
    await openPreview(page, { position });
    await tapButton(page, 'Log your first trip');
    await tapButton(page, 'Here');
    await captureState(page, `trip-editor-position-${position}`);
  });
}

for (const [name, value] of [
  ['weather', 'slow'],
  ['network', 'offline'],
  ['storage', 'full'],
]) {
  test(`saving with ${name} ${value}`, async ({ page }) => {
    await openPreview(page, { tripCount: 5, plan: 'annual', [name]: value });
    await tapButton(page, 'New trip');
    await tapRadio(page, 'This morning');
    await tapButton(page, 'Save trip');
    await captureState(page, `trip-saved-${name}-${value}`);
  });
}

test('recovery', async ({ page }) => {
  await openPreview(page, { storage: 'unreadable' });
  await captureState(page, 'recovery');
});
