import { captureState } from '../support/captureState';
import { locateText, openPreview, tapButton, tapRadio, tapTab, test } from '../support/previewTest';

async function captureSection(page, text, name) {
  await locateText(page, text).evaluate(element => element.scrollIntoView());
  await captureState(page, name);
}

test('pattern charts', async ({ page }) => {
  await openPreview(page, { tripCount: 60, plan: 'annual' });
  await tapTab(page, 'Patterns');
  await locateText(page, 'Success by wind').waitFor();
  await captureState(page, 'patterns');
  await captureSection(page, 'Sightings by hour', 'patterns-hour-and-moon');
  await captureSection(page, 'Pressure across trips', 'patterns-pressure');
  await captureSection(page, 'Success by tactic', 'patterns-tactics');
  await tapButton(page, 'List sightings by hour');
  await captureState(page, 'patterns-hour-sheet');
});

test('pattern filter and group trips', async ({ page }) => {
  await openPreview(page, { tripCount: 60, plan: 'annual' });
  await tapTab(page, 'Patterns');
  await tapButton(page, /^Northwest,/);
  await captureState(page, 'pattern-trips');
  await tapButton(page, 'Back');
  await tapButton(page, 'Species: All species');
  await captureState(page, 'patterns-species-sheet');
  await tapRadio(page, 'Turkey');
  await tapButton(page, 'Season: All seasons');
  await tapRadio(page, '2026–27');
  await captureState(page, 'patterns-no-match');
});

for (const [name, parameters] of Object.entries({
  empty: {},
  'few-trips': { tripCount: 3, plan: 'annual' },
  free: { tripCount: 9 },
})) {
  test(`patterns: ${name}`, async ({ page }) => {
    await openPreview(page, parameters);
    await tapTab(page, 'Patterns');
    await captureState(page, `patterns-${name}`);
  });
}

test('predictor', async ({ page }) => {
  await openPreview(page, { tripCount: 60, plan: 'annual' });
  await tapTab(page, 'Today');
  await tapButton(page, /^Moon: /);
  await captureState(page, 'predictor-factor-sheet');
  await tapRadio(page, /^Waxing Gibbous/);
  await captureState(page, 'predictor-overridden');
  await captureSection(page, 'Where to sit', 'predictor-spots');
});

test('predictor with insufficient history', async ({ page }) => {
  await openPreview(page, { tripCount: 3, plan: 'annual' });
  await tapTab(page, 'Today');
  await locateText(page, 'Not enough history').waitFor();
  await captureState(page, 'predictor-not-enough-history');
});
