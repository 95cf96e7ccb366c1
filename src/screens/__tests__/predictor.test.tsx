import { screen } from '@testing-library/react-native';
import { createSpotFixture, TEST_NOW } from '../../../test/fixtures';
import { createOutcomeRecords } from '../../../test/patternFixtures';
import { renderApp } from '../../../test/renderApp';
import { pressButton, pressRadio, saveTripEditor } from '../../../test/screenActions';
import { findTripInProgress } from '../../db/tripRepository';

// Today opens on `creek`, the spot at the default position.
const creek = createSpotFixture({ name: 'Creek' });
const ridge = createSpotFixture({ name: 'Ridge', lat: 44.4 });
// On the date of TEST_NOW, so that every trip matches the moon factor.
const MORNING = { startAt: '2026-11-05T12:00:00.000Z', endAt: '2026-11-05T15:00:00.000Z' };
const NORTH_SUCCESSES = { ...MORNING, successCount: 4, tripCount: 4, windDir: 'N', spotId: creek.id };
const SOUTH_FAILURES = { ...MORNING, successCount: 0, tripCount: 2, windDir: 'S', spotId: creek.id };

/** The app is offline, so wind and pressure are unset until they are selected. */
async function openToday(batches, plan = 'annual') {
  const records = { spot: [creek, ridge], ...createOutcomeRecords(...batches) };
  const { context } = await renderApp({ plan, network: 'offline', records });
  await pressButton('Today');
  return context;
}

async function selectNorthWind() {
  await pressButton(/^Wind: /);
  await pressRadio(/^North,/);
}

const findScore = score => screen.findByRole('img', { name: `Score ${score} out of 100` });

it('scores a north wind from 6 trips, 4 of them north-wind successes (acceptance 12)', async () => {
  await openToday([NORTH_SUCCESSES, SOUTH_FAILURES]);

  await selectNorthWind();

  // Wind is (4 + 1) / (4 + 2); moon and spot are each (4 + 1) / (6 + 2). (5/6 + 5/8 + 5/8) / 3 = 0.694.
  expect(await findScore(69)).toBeVisible();
});

it('shows Not enough history with 4 trips (acceptance 12)', async () => {
  await openToday([NORTH_SUCCESSES]);

  expect(await screen.findByText('Not enough history')).toBeVisible();
  expect(screen.getByText(/^Log 1 more trip,/)).toBeVisible();
});

it('counts the trip in progress toward the minimum but not in the rates', async () => {
  await openToday([NORTH_SUCCESSES, { successCount: 0, tripCount: 1, startAt: TEST_NOW, spotId: creek.id }]);

  // Moon and spot are each (4 + 1) / (4 + 2).
  expect(await findScore(83)).toBeVisible();
});

it('restores the observed conditions after an override', async () => {
  await openToday([NORTH_SUCCESSES, SOUTH_FAILURES]);
  await selectNorthWind();

  await pressButton('Use current conditions');

  // Moon and spot are each 5/8.
  expect(await findScore(63)).toBeVisible();
});

it("lists the trips behind a factor's rate", async () => {
  await openToday([NORTH_SUCCESSES, SOUTH_FAILURES]);
  await selectNorthWind();

  await pressButton(/^Wind: North/);
  await pressButton('See the 4 trips, North wind');

  expect(await screen.findAllByTestId('trip-card')).toHaveLength(4);
});

it('ranks the spots by score', async () => {
  await openToday([
    NORTH_SUCCESSES,
    SOUTH_FAILURES,
    { ...MORNING, successCount: 3, tripCount: 3, spotId: ridge.id },
  ]);

  const [firstRow, secondRow] = await screen.findAllByRole('button', { name: /^\w+, scores/ });

  // The moon's rate is 8/11; the spots' are 4/5 and 5/8.
  expect(firstRow).toHaveAccessibleName('Ridge, scores 76, 3 of 3 paid off');
  expect(secondRow).toHaveAccessibleName('Creek, scores 68, 4 of 6 paid off');
});

it('starts a trip at a ranked spot', async () => {
  const context = await openToday([NORTH_SUCCESSES, SOUTH_FAILURES]);

  await pressButton('Hunt here: Ridge');
  await saveTripEditor();

  expect(await findTripInProgress(context.database, TEST_NOW)).toMatchObject({ spotId: ridge.id });
});

it('shows a locked card instead of the score on the free plan', async () => {
  await openToday([NORTH_SUCCESSES, SOUTH_FAILURES], 'free');

  expect(await screen.findByRole('button', { name: 'Success predictor, unlock with Pro' })).toBeVisible();
  expect(screen.queryByRole('img', { name: /^Score/ })).not.toBeOnTheScreen();
});
