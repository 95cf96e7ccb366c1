import { captureState } from '../support/captureState';
import { locateText, openPreview, tapButton, test } from '../support/previewTest';

async function openPaywall(page, billing) {
  await openPreview(page, { tripCount: 10, billing });
  await tapButton(page, /see Pro$/);
}

test('purchase', async ({ page }) => {
  await openPaywall(page, 'slow');
  await captureState(page, 'paywall-loading');
  await locateText(page, 'Restore purchases').waitFor();
  await captureState(page, 'paywall');
  await tapButton(page, 'Restore purchases');
  await locateText(page, 'Nothing to restore').waitFor();
  await captureState(page, 'paywall-nothing-to-restore');
  await tapButton(page, /^Get Pro/);
  await captureState(page, 'paywall-purchasing');
  await locateText(page, 'Welcome to Pro').waitFor();
  await captureState(page, 'paywall-success');
  await tapButton(page, 'Continue');
  await tapButton(page, 'Settings');
  await tapButton(page, /^Tinemark Pro/);
  await captureState(page, 'paywall-already-pro');
});

for (const billing of ['cancel', 'failure']) {
  test(`purchase ${billing}`, async ({ page }) => {
    await openPaywall(page, billing);
    await tapButton(page, /^Get Pro/);
    await captureState(page, `paywall-${billing}`);
  });
}

for (const billing of ['unreachable', 'notConfigured']) {
  test(`store ${billing}`, async ({ page }) => {
    await openPaywall(page, billing);
    await captureState(page, `paywall-${billing}`);
  });
}
