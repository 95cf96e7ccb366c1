import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { createSpotFixture, createTripFixture } from '../../../../test/fixtures';
import {
  expectMapValue,
  panMapTo,
  pickMapLocation,
  pressMapPins,
  sendPageMessage,
} from '../../../../test/mapActions';
import { renderApp } from '../../../../test/renderApp';
import { fillField, pressButton } from '../../../../test/screenActions';

const spot = createSpotFixture({ name: 'Oak Flat', lat: 44.51234567, lon: -91.51234567 });
const earlierTrip = createTripFixture();
const MAP_POINT = { lat: 45.1234, lon: -92.5678 };

/** Opens the picker of a new trip, whose other required fields are prefilled from earlierTrip. */
async function openPicker(options = {}) {
  const { context } = await renderApp({
    position: 'denied',
    records: { spot: [spot], trip: [earlierTrip] },
    ...options,
  });
  await pressButton('New trip');
  await pressButton('Map');
  await screen.findByRole('button', { name: 'Use this location' });
  return context;
}

async function saveTrip({ database }) {
  await pressButton('Save trip');
  return waitFor(() =>
    database
      .selectFrom('trip')
      .select(['lat', 'lon', 'spotId'])
      .where('id', '!=', earlierTrip.id)
      .executeTakeFirstOrThrow(),
  );
}

async function confirmAndSaveTrip(context) {
  await pressButton('Use this location');
  return saveTrip(context);
}

describe('LocationPicker', () => {
  it("opens on the editor's location and shows the saved spots", async () => {
    await openPicker();

    await expectMapValue('target', { center: { lat: earlierTrip.lat, lon: earlierTrip.lon } });
    await expectMapValue('pins', [{ label: 'Oak Flat' }]);
  });

  it('returns the centre of the view after a pan', async () => {
    const context = await openPicker();

    await pickMapLocation(MAP_POINT);

    expect(await saveTrip(context)).toEqual({ ...MAP_POINT, spotId: null });
  });

  it('returns a tapped point, even before the camera reaches it', async () => {
    const context = await openPicker();

    await sendPageMessage({ type: 'mapPressed', point: MAP_POINT, zoom: 15 });
    await sendPageMessage({ type: 'cameraMoved', center: { lat: 45, lon: -92 }, zoom: 15, isGesture: false });

    expect(await confirmAndSaveTrip(context)).toMatchObject(MAP_POINT);
  });

  it.each([
    [4, 6],
    [15, 15],
  ])('goes from zoom %d to zoom %d on a tap', async (zoom, expectedZoom) => {
    await openPicker();

    await sendPageMessage({ type: 'mapPressed', point: MAP_POINT, zoom });

    await expectMapValue('target', { center: MAP_POINT, zoom: expectedZoom });
  });

  it('returns a tapped spot', async () => {
    const context = await openPicker();

    await pressMapPins(spot);

    expect(await confirmAndSaveTrip(context)).toEqual({ lat: spot.lat, lon: spot.lon, spotId: spot.id });
  });

  it('keeps the spot through a gesture that only zooms', async () => {
    const context = await openPicker();
    await pressMapPins(spot);

    await panMapTo({ lat: 44.512346, lon: -91.512346 });

    expect(await confirmAndSaveTrip(context)).toMatchObject({ spotId: spot.id });
  });

  it('drops the spot after a pan away from it', async () => {
    const context = await openPicker();
    await pressMapPins(spot);

    await panMapTo(MAP_POINT);

    expect(await confirmAndSaveTrip(context)).toMatchObject({ spotId: null });
  });

  it('returns the fix after My position', async () => {
    const context = await openPicker({ position: '47.5,-110.2' });

    await pressButton('My position');

    expect(await confirmAndSaveTrip(context)).toMatchObject({ lat: 47.5, lon: -110.2 });
  });

  it('returns typed coordinates that were not submitted', async () => {
    const context = await openPicker();

    await fillField('Coordinates', "45°30'N 92°15'W");

    expect(await confirmAndSaveTrip(context)).toMatchObject({ lat: 45.5, lon: -92.25 });
  });

  it('prefers a pan to coordinates typed before it', async () => {
    const context = await openPicker();
    await fillField('Coordinates', '45.5, -92.25');

    await panMapTo(MAP_POINT);

    expect(await confirmAndSaveTrip(context)).toMatchObject(MAP_POINT);
  });

  it('stays open and names the cause when the typed latitude is out of range', async () => {
    await openPicker();
    await fillField('Coordinates', '91, -92');

    await pressButton('Use this location');

    expect(screen.getByText('Latitude must be between −90 and 90.')).toBeOnTheScreen();
  });

  it('returns a spot from the list shown without WebGL', async () => {
    const context = await openPicker();
    await sendPageMessage({ type: 'webGlUnavailable' });

    await pressButton(/^Oak Flat, Spot/);

    expect(await confirmAndSaveTrip(context)).toMatchObject({ spotId: spot.id });
  });

  it("leaves the location unchanged on Android's back button", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const context = await openPicker();
    await panMapTo(MAP_POINT);

    const [, latestBackListener] = addListener.mock.lastCall;
    await act(async () => latestBackListener());

    expect(await saveTrip(context)).toMatchObject({ lat: earlierTrip.lat, lon: earlierTrip.lon });
  });
});
