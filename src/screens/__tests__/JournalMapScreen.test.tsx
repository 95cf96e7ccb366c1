import { screen } from '@testing-library/react-native';
import {
  createHarvestFixture,
  createSightingFixture,
  createSignFixture,
  createSpotFixture,
  createTripFixture,
} from '../../../test/fixtures';
import {
  crashMapPage,
  expectMapValue,
  getLatestMapValue,
  openMapTab,
  panMapTo,
  pressMapPins,
  sendPageMessage,
  sendPageText,
} from '../../../test/mapActions';
import { renderApp } from '../../../test/renderApp';
import {
  fillField,
  openFirstTrip,
  pressButton,
  pressCheckbox,
  pressRadio,
} from '../../../test/screenActions';

const spot = createSpotFixture({ name: 'Oak Flat', notes: 'Spot notes' });
const trip = createTripFixture({ windDir: 'NW' });
const sighting = createSightingFixture(trip, { count: 4, notes: 'Sighting notes' });
const harvest = createHarvestFixture(trip, { points: 8, notes: 'Harvest notes' });
const sign = createSignFixture({ lat: 44.5, lon: -91.5, notes: 'Sign notes' });
const records = { spot: [spot], trip: [trip], sighting: [sighting], harvest: [harvest], sign: [sign] };
const PRESSED_POINT = { lat: 45.1234, lon: -92.5678 };

async function renderMapTab(options = {}) {
  const { context } = await renderApp(options);
  const getPosition = jest.spyOn(context.positionProvider, 'getPosition');
  await openMapTab();
  return { context, getPosition };
}

describe('opening view', () => {
  it('frames the pins', async () => {
    await renderMapTab({ records });

    await expectMapValue('target', {
      southWest: { lat: 44.38, lon: -91.75 },
      northEast: { lat: 44.5, lon: -91.5 },
    });
  });

  it('centres on the latest trip when there is no pin', async () => {
    await renderMapTab({ records: { trip: [createTripFixture({ lat: 39, lon: -104 })] } });

    await expectMapValue('target', { center: { lat: 39, lon: -104 } });
  });

  it('centres on the position when there is no record and permission was granted', async () => {
    const { context } = await renderApp({ position: '47.5,-110.2' });
    await context.positionProvider.getPosition({ canPrompt: true });

    await openMapTab();

    await expectMapValue('target', { center: { lat: 47.5, lon: -110.2 } });
  });

  it('shows North America and the empty state on a fresh install', async () => {
    await renderMapTab();

    await expectMapValue('target', { center: { lat: 42, lon: -96 } });
    expect(screen.getByText('No pins yet')).toBeOnTheScreen();
  });
});

describe('position', () => {
  it('does not prompt for permission on opening', async () => {
    const { getPosition } = await renderMapTab();

    expect(getPosition.mock.calls).toMatchObject([[{ canPrompt: false }]]);
  });

  it('moves to the fix after My position', async () => {
    await renderMapTab({ records, position: '47.5,-110.2' });

    await pressButton('My position');

    await expectMapValue('target', { center: { lat: 47.5, lon: -110.2 }, zoom: 16 });
  });

  it('explains a denied permission after My position', async () => {
    await renderMapTab({ position: 'denied' });

    await pressButton('My position');

    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });
});

describe('pins', () => {
  it.each([
    [/^Oak Flat, Spot/, 'Spot notes'],
    [/^4 does, Whitetail sighting/, 'Sighting notes'],
    [/^8-point buck, Whitetail harvest/, 'Harvest notes'],
    [/^Rub, Sign/, 'Sign notes'],
  ])('opens the record %s from a card of several pins', async (rowName, expectedNotes) => {
    await renderMapTab({ records });
    await pressMapPins(spot, sighting, harvest, sign);

    await pressButton(rowName);

    expect(await screen.findByText(expectedNotes)).toBeOnTheScreen();
  });

  it('closes the card on a press beside the pins', async () => {
    await renderMapTab({ records });
    await pressMapPins(spot);

    await sendPageMessage({ type: 'mapPressed', point: PRESSED_POINT, zoom: 16 });

    expect(screen.queryByText('Oak Flat')).not.toBeOnTheScreen();
  });

  it('hides a kind without reloading the page or resending the pins', async () => {
    await renderMapTab({ records });
    const sentPins = await getLatestMapValue('pins');

    await pressCheckbox('Sightings, 1');

    await expectMapValue('options', { hiddenKinds: ['sighting'] });
    expect(await getLatestMapValue('pins')).toBe(sentPins);
  });

  it.each([
    '',
    '{',
    'null',
    '{"type":"unknown"}',
    '{"type":"mapPressed"}',
    '{"type":"mapLongPressed","point":{"lat":91,"lon":0}}',
  ])('ignores the malformed message %j', async messageText => {
    await renderMapTab({ records });
    await pressMapPins(spot);

    await sendPageText(messageText);

    expect(screen.getByText('Oak Flat')).toBeOnTheScreen();
  });
});

describe('adding a record', () => {
  it('creates a spot at a long press', async () => {
    await renderMapTab();

    await sendPageMessage({ type: 'mapLongPressed', point: PRESSED_POINT });
    await pressButton('Add spot');
    await fillField('Spot name', 'North Saddle');
    await pressButton('Save spot');

    await expectMapValue('pins', [{ kind: 'spot', label: 'North Saddle', ...PRESSED_POINT }]);
  });

  it('lists three sign types on one pin (acceptance 9)', async () => {
    await renderMapTab();

    await sendPageMessage({ type: 'mapLongPressed', point: PRESSED_POINT });
    await pressButton('Add sign');
    for (const typeLabel of ['Rub', 'Scrape', 'Bed']) await pressCheckbox(typeLabel);
    await pressButton('Save sign');

    await expectMapValue('pins', [{ kind: 'sign', label: 'Rub, scrape, bed', ...PRESSED_POINT }]);
  });

  it('passes typed coordinates to the editor', async () => {
    await renderMapTab();

    await pressButton('Add to the map');
    await fillField('Coordinates', '45.5N 92.25W');
    await pressButton('Add spot');

    expect(await screen.findByText('45.5000° N, 92.2500° W')).toBeOnTheScreen();
  });
});

describe('wind', () => {
  const showRings = () => sendPageMessage({ type: 'ringCenterChanged', ringCenter: spot });

  async function openMapFromTrip() {
    await renderApp({ records, network: 'offline' });
    await openFirstTrip();
    await pressButton('Show on the map');
  }

  it('centres on the trip from which the map was opened', async () => {
    await openMapFromTrip();

    await expectMapValue('target', { center: { lat: trip.lat, lon: trip.lon }, zoom: 16 });
  });

  it("points the scent cone down that trip's wind", async () => {
    await openMapFromTrip();

    await showRings();

    await expectMapValue('options', { downwindBearingDeg: 135 });
  });

  it("drops that trip's wind when the map is opened from the tab bar", async () => {
    await openMapFromTrip();
    await showRings();
    await screen.findByRole('button', { name: /^Wind NW/ });

    await openMapTab();

    await expectMapValue('options', { downwindBearingDeg: null });
  });

  it('shows the current wind when online', async () => {
    await renderMapTab({ records });

    await showRings();

    expect(await screen.findByRole('button', { name: /^Wind \w+ \d+ mph, Now$/ })).toBeOnTheScreen();
  });

  it('accepts a wind set by hand when offline', async () => {
    await renderMapTab({ records, network: 'offline' });
    await showRings();

    await pressButton('Set wind');
    await pressRadio('East');

    await expectMapValue('options', { downwindBearingDeg: 270 });
  });
});

describe('page failures', () => {
  it('reloads with the same view and pins after a crash', async () => {
    await renderMapTab({ records });
    await panMapTo(PRESSED_POINT);

    await crashMapPage();

    await expectMapValue('target', { center: PRESSED_POINT });
    expect(await getLatestMapValue('pins')).toHaveLength(4);
  });

  it('waits for Reload map after a second crash', async () => {
    await renderMapTab({ records });
    await crashMapPage();
    await crashMapPage();
    expect(screen.queryByTestId('map-host')).not.toBeOnTheScreen();

    await pressButton('Reload map');

    expect(await getLatestMapValue('pins')).toHaveLength(4);
  });

  it('opens a record from the list shown without WebGL', async () => {
    await renderMapTab({ records });
    await sendPageMessage({ type: 'webGlUnavailable' });

    await pressButton(/^Oak Flat/);

    expect(await screen.findByText('Spot notes')).toBeOnTheScreen();
  });

  it('drops a pin at typed coordinates without WebGL', async () => {
    await renderMapTab();
    await sendPageMessage({ type: 'webGlUnavailable' });

    await fillField('Coordinates', '45.5, -92.25');
    await pressButton('Go to coordinates');

    expect(await screen.findByText('45.5000° N, 92.2500° W')).toBeOnTheScreen();
  });
});
