import { screen } from '@testing-library/react-native';
import {
  createHarvestFixture,
  createSightingFixture,
  createSignFixture,
  createSpotFixture,
  createTripFixture,
} from '../../../test/fixtures';
import { renderApp } from '../../../test/renderApp';
import {
  fillField,
  openFirstTrip,
  pickDateTime,
  pressButton,
  pressCheckbox,
  pressRadio,
  waitForRows,
} from '../../../test/screenActions';

const trip = createTripFixture();

async function openTrip(records = {}) {
  const { context } = await renderApp({ records: { trip: [trip], ...records } });
  await openFirstTrip();
  return context;
}

async function changeSpecies(name) {
  await pressButton(/^Species:/);
  await fillField('Search or add a species', name);
  await pressRadio(name);
}

it('logs a sighting in 3 taps', async () => {
  const context = await openTrip();

  await pressButton('Sighting');
  await pressRadio('Doe');
  await pressButton('Save sighting');

  await waitForRows(context, 'sighting', [
    { species: 'Whitetail', animalClass: 'doe', count: 1, seenAt: trip.startAt, lat: null },
  ]);
});

it('logs a harvest in 3 taps', async () => {
  const context = await openTrip();

  await pressButton('Harvest');
  await pressRadio('Buck');
  await pressButton('Save harvest');

  await waitForRows(context, 'harvest', [
    { species: 'Whitetail', animalClass: 'buck', weapon: 'Bow', weightLb: null },
  ]);
});

it('dates a sighting at 01:30 on the second day of an overnight trip', async () => {
  await openTrip({
    trip: [{ ...trip, startAt: '2026-11-04T03:00:00.000Z', endAt: '2026-11-04T09:00:00.000Z' }],
  });
  await pressButton('Sighting');

  await pickDateTime(/^Sighting time/, '01:30');

  expect(screen.getByRole('button', { name: 'Sighting date, Wed, Nov 4' })).toBeVisible();
});

it('saves a beard of 10.5 for a tom, without spread fields (acceptance 8)', async () => {
  const context = await openTrip();
  await pressButton('Harvest');
  await changeSpecies('Turkey');
  await pressRadio('Tom');
  expect(screen.queryByLabelText(/spread/)).not.toBeOnTheScreen();

  await fillField('Beard length', '10.5');
  await pressButton('Save harvest');

  expect(await screen.findByLabelText('10 ½ in Beard length')).toBeVisible();
  await waitForRows(context, 'harvest', [{ beardLengthIn: 10.5 }]);
});

it('does not save points typed before the species changed to turkey', async () => {
  const context = await openTrip();
  await pressButton('Harvest');
  await pressRadio('Buck');
  await fillField('Points', '8');

  await changeSpecies('Turkey');
  await pressButton('Save harvest');

  await waitForRows(context, 'harvest', [{ species: 'Turkey', animalClass: 'unknown', points: null }]);
});

it('adds eighths to an antler score', async () => {
  const context = await openTrip({ harvest: [createHarvestFixture(trip, { antlerScore: 142 })] });
  await pressButton(/^Buck, harvest/);
  await pressButton('Edit harvest');

  await pressButton('Eighths for Antler score');
  await pressButton('142 ⅜');
  await pressButton('Save harvest');

  await waitForRows(context, 'harvest', [{ antlerScore: 142.375 }]);
});

it('saves six ducks as one harvest', async () => {
  const context = await openTrip({ trip: [{ ...trip, targetSpecies: 'Duck' }] });
  await pressButton('Harvest');

  await fillField('Count', '5');
  await pressButton('One more');
  await pressButton('Save harvest');

  await waitForRows(context, 'harvest', [{ count: 6 }]);
});

it('shows the shot distance limit beside its field and keeps the text', async () => {
  await openTrip();
  await pressButton('Harvest');
  await fillField('Shot distance', '1200');

  await pressButton('Save harvest');

  expect(await screen.findByText("Shot distance can't be over 1000 yd.")).toBeVisible();
  expect(screen.getByLabelText('Shot distance')).toHaveDisplayValue('1200');
});

it("does not link sign to the trip's spot", async () => {
  const spot = createSpotFixture();
  const context = await openTrip({ spot: [spot], trip: [{ ...trip, spotId: spot.id }] });

  await pressButton('Sign');
  await pressCheckbox('Rub');
  await pressButton('Save sign');

  await waitForRows(context, 'sign', [{ tripId: trip.id, spotId: null, lat: trip.lat }]);
});

it('lists the records of a trip in time order', async () => {
  await openTrip({
    sighting: [createSightingFixture(trip, { count: 4, seenAt: '2026-11-03T15:00:00.000Z' })],
    harvest: [createHarvestFixture(trip, { points: 8, harvestedAt: '2026-11-03T14:00:00.000Z' })],
    sign: [createSignFixture({ tripId: trip.id })],
  });

  const titles = await screen.findAllByText(/^(4 does|8-point buck|Rub)$/);

  expect(titles.map(title => title.props.children)).toEqual(['Rub', '8-point buck', '4 does']);
});

it('removes a deleted sighting from its trip', async () => {
  await openTrip({ sighting: [createSightingFixture(trip)] });
  await pressButton(/^Doe, sighting/);

  await pressButton('Delete sighting');
  await pressButton('Delete');

  expect(await screen.findByText('Nothing logged yet')).toBeVisible();
});
