import { captureState } from '../support/captureState';
import {
  fillTextbox,
  openPreview,
  tapButton,
  tapCheckbox,
  tapFirstTrip,
  tapRadio,
  tapTab,
  test,
} from '../support/previewTest';

test('sightings, harvests and sign', async ({ page }) => {
  await openPreview(page, { tripCount: 60, plan: 'annual' });
  await tapFirstTrip(page);
  for (const type of ['sighting', 'sign', 'harvest']) {
    await tapButton(page, new RegExp(`, ${type},`));
    await captureState(page, `${type}-detail`);
    await tapButton(page, `Edit ${type}`);
    await captureState(page, `${type}-editor`);
    await tapButton(page, 'Close');
    await tapButton(page, 'Back');
  }
  await tapButton(page, 'Harvest');
  await tapRadio(page, 'Buck');
  await fillTextbox(page, 'Shot distance', '1200');
  await fillTextbox(page, 'Antler score', '142');
  await tapButton(page, 'Eighths for Antler score');
  await captureState(page, 'harvest-editor-eighths');
  await tapButton(page, '142 ⅜');
  await tapButton(page, 'Save harvest');
  await captureState(page, 'harvest-editor-error');
});

test('photos', async ({ page }) => {
  await openPreview(page, { tripCount: 5, permissions: 'denied' });
  await tapFirstTrip(page);
  await tapButton(page, 'Photo');
  await captureState(page, 'photo-origin');
  await tapButton(page, 'Take a photo');
  await captureState(page, 'photo-denied');
  await tapButton(page, 'Not now');
  await tapButton(page, 'Photo 2 of 2');
  await captureState(page, 'photo-viewer');
});

const VOICE_SCENARIOS = {
  listening: {},
  denied: { permissions: 'denied' },
  silent: { speech: 'silent' },
  consent: { speech: 'online' },
  unavailable: { speech: 'unavailable' },
};
for (const [name, scenario] of Object.entries(VOICE_SCENARIOS)) {
  test(`voice ${name}`, async ({ page }) => {
    await openPreview(page, { plan: 'annual', ...scenario });
    await tapButton(page, 'Log your first trip');
    await tapButton(page, 'Dictate notes');
    await captureState(page, `voice-${name}`);
  });
}

test('spots and scouting', async ({ page }) => {
  await openPreview(page, { tripCount: 60, plan: 'annual' });
  await tapTab(page, 'Spots');
  await captureState(page, 'spots');
  await tapButton(page, /^Oak Ridge Ladder, \d/);
  await captureState(page, 'spot-detail');
  await tapTab(page, 'Sign here');
  await captureState(page, 'spot-detail-sign');
  await tapButton(page, 'Back');
  await tapTab(page, 'Scouting');
  await captureState(page, 'scouting');
});

test('no spots or sign', async ({ page }) => {
  await openPreview(page);
  await tapTab(page, 'Spots');
  await captureState(page, 'spots-empty');
  await tapButton(page, 'Add your first spot');
  await captureState(page, 'spot-editor');
  await tapButton(page, 'Close');
  await tapTab(page, 'Scouting');
  await captureState(page, 'scouting-empty');
  await tapButton(page, 'Add your first sign');
  await tapCheckbox(page, 'Rub');
  await tapButton(page, 'Save sign');
  await captureState(page, 'sign-editor-error');
});
