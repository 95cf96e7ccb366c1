import { act, screen } from '@testing-library/react-native';
import { createTestContext } from '../../../test/createTestContext';
import { createSpotFixture, createTripFixture, TEST_NOW } from '../../../test/fixtures';
import { pickMapLocation } from '../../../test/mapActions';
import { launchApp, restartApp } from '../../../test/renderApp';
import {
  fillField,
  openFirstTrip,
  pickDateTime,
  pressButton,
  pressCheckbox,
  pressRadio,
  saveTripEditor,
  waitForRows,
} from '../../../test/screenActions';
import { listRows } from '../../../test/storedState';

const creekSpot = createSpotFixture();
const ridgeSpot = createSpotFixture({ name: 'Oak Ridge', lat: 44.39 });
const lastTrip = createTripFixture({ spotId: creekSpot.id, standType: 'saddle' });
const HOME = { lat: 44.81, lon: -91.5 };

/** Starts the app with a position provider whose requests stay pending until the test settles them. */
async function launchWithPendingPosition(records = { spot: [creekSpot, ridgeSpot], trip: [lastTrip] }) {
  const context = await createTestContext({ records });
  const resolvers = [];
  context.positionProvider.getPosition = jest.fn(() => new Promise(resolve => resolvers.push(resolve)));
  const settleRequests = result => act(async () => resolvers.splice(0).forEach(resolve => resolve(result)));
  const deliverFix = ({ lat, lon }, ageMs = 0) =>
    settleRequests({
      status: 'fixed',
      fix: { lat, lon, accuracyMeters: 5, timestampMs: Date.parse(TEST_NOW) - ageMs },
    });
  await launchApp(context);
  return { context, settleRequests, deliverFix };
}

async function openNewTrip() {
  const controls = await launchWithPendingPosition();
  await pressButton('New trip');
  await screen.findByText('Where');
  return controls;
}

const getLocationCard = () => screen.getByLabelText(/^Location:/);

it('preselects the spot at the fix', async () => {
  const { deliverFix } = await openNewTrip();

  await deliverFix(ridgeSpot);

  expect(getLocationCard()).toHaveTextContent(/Oak Ridge/);
});

it('does not prompt for permission before a tap on Here', async () => {
  const { context } = await openNewTrip();

  expect(context.positionProvider.getPosition.mock.calls).toMatchObject([[{ canPrompt: false }]]);
});

it('does not use a fix that is 20 minutes old', async () => {
  const { deliverFix } = await openNewTrip();

  await deliverFix(ridgeSpot, 20 * 60_000);

  expect(getLocationCard()).toHaveTextContent(/Creek Crossing.*Same as your last trip/);
});

it('does not preselect the house for "This morning"', async () => {
  const { deliverFix } = await openNewTrip();
  await deliverFix(HOME);

  await pressRadio('This morning');

  expect(getLocationCard()).toHaveTextContent(/Creek Crossing.*Same as your last trip/);
});

it('keeps a chosen spot when a late fix arrives', async () => {
  const { deliverFix } = await openNewTrip();
  await pressButton('Here');
  await pressButton('Oak Ridge');

  await deliverFix(HOME);

  expect(getLocationCard()).toHaveTextContent(/Oak Ridge/);
});

it('completes a save tapped while Here is locating', async () => {
  const { deliverFix } = await openNewTrip();
  await pressButton('Here');
  await pressButton('Save trip');

  await deliverFix(HOME);

  expect(await screen.findByRole('heading', { name: '44.8100° N, 91.5000° W' })).toBeVisible();
});

it('offers the map and saves nothing when Here times out', async () => {
  const { context, settleRequests } = await openNewTrip();
  await pressButton('Here');
  await pressButton('Save trip');

  await settleRequests({ status: 'unavailable' });

  expect(screen.getByRole('button', { name: 'Pick on the map' })).toBeVisible();
  expect(await listRows(context, 'trip')).toHaveLength(1);
});

it('saves a named location as a spot', async () => {
  const { context, deliverFix } = await openNewTrip();
  await deliverFix(HOME);
  await fillField('Location name', 'Back Forty');
  await pressCheckbox('Save as spot');

  await saveTripEditor();

  expect(await listRows(context, 'spot')).toContainEqual(
    expect.objectContaining({ ...HOME, name: 'Back Forty', tripCount: 1 }),
  );
});

it('keeps a picked clock time when the location moves to another time zone', async () => {
  await openNewTrip();
  await pressButton('Pick a date and time');
  await pickDateTime(/^Start time/, '06:00');
  await pressButton('Map');

  await pickMapLocation({ lat: 39.5, lon: -106.5 });

  expect(await screen.findByText(/Thu, Nov 5 · 6:00 AM · Sunrise 6:3\d AM/)).toBeVisible();
});

it('keeps the coordinates when notes are edited at home', async () => {
  const { context, deliverFix } = await launchWithPendingPosition();
  await openFirstTrip();
  await pressButton('Edit trip');
  await fillField('Notes', 'Added later');
  await deliverFix(HOME);

  await saveTripEditor();

  expect(await listRows(context, 'trip')).toMatchObject([
    { lat: lastTrip.lat, lon: lastTrip.lon, notes: 'Added later' },
  ]);
});

it('keeps the location and stand of Hunt here again despite a fix', async () => {
  const { context, deliverFix } = await launchWithPendingPosition();
  await openFirstTrip();
  await pressButton('Hunt here again');
  await screen.findByText('Where');
  await deliverFix(ridgeSpot);

  await saveTripEditor();

  const expectedFields = { spotId: creekSpot.id, standType: 'saddle' };
  expect(await listRows(context, 'trip')).toMatchObject([expectedFields, expectedFields]);
});

it('keeps the preselected fix in a draft restored hours later', async () => {
  const { context, deliverFix } = await openNewTrip();
  await deliverFix(ridgeSpot);
  await pressButton('Pick a date and time');
  await pickDateTime(/^Start time/, '13:55');
  await waitForRows(context, 'draft', [{ routeName: 'TripEditor' }]);
  context.scenario.now = '2026-11-05T23:00:00.000Z';

  await restartApp(context);

  expect(await screen.findByLabelText(/^Location:/)).toHaveTextContent(/Oak Ridge/);
});

it('keeps a typed name when a late fix arrives', async () => {
  const { deliverFix } = await launchWithPendingPosition({
    trip: [createTripFixture({ locationName: 'Farm' })],
  });
  await pressButton('New trip');
  await fillField('Location name', 'Farm ladder');

  await deliverFix(creekSpot);

  expect(screen.getByLabelText('Location name')).toHaveDisplayValue('Farm ladder');
});
