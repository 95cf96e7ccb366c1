import { captureState } from '../support/captureState';
import { openPreview, tapTab, test } from '../support/previewTest';

const PRO_SCENARIO = { tripCount: 60, plan: 'annual' };
const SCENARIOS = {
  'no-location': { position: 'denied' },
  free: { tripCount: 8 },
  loading: { ...PRO_SCENARIO, weather: 'slow' },
  failure: { ...PRO_SCENARIO, weather: 'failure' },
  'no-server': { tripCount: 8, weather: 'notConfigured' },
};

async function captureToday(page, name, scenario) {
  await openPreview(page, scenario);
  await tapTab(page, 'Today');
  await captureState(page, name);
}

for (const [name, scenario] of Object.entries(SCENARIOS)) {
  test(`today ${name}`, ({ page }) => captureToday(page, `today-${name}`, scenario));
}

test('today online, then offline', async ({ page }) => {
  await captureToday(page, 'today', PRO_SCENARIO);
  await captureToday(page, 'today-offline', {
    ...PRO_SCENARIO,
    network: 'offline',
    now: '2026-11-05T21:40:00Z',
  });
});
