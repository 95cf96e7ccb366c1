import { act, screen } from '@testing-library/react-native';
import { createSyntheticReport } from '../../../dev/standIns/fakeWeatherSource';
import { createSpotFixture, createTripFixture, TEST_NOW } from '../../../test/fixtures';
import { renderApp, restartApp } from '../../../test/renderApp';
import {
  fillField,
  openFirstTrip,
  pressButton,
  pressRadio,
  saveTripEditor,
} from '../../../test/screenActions';

const trip = createTripFixture();
const records = {
  trip: [trip],
  spot: [createSpotFixture(), createSpotFixture({ name: 'Elk Camp', lat: 39.5, lon: -106.5 })],
};

async function renderProApp(options = {}) {
  return (await renderApp({ plan: 'annual', records, ...options })).context;
}

describe('Trip detail', () => {
  it('fills the weather of a Pro trip and marks it Auto (acceptance 4)', async () => {
    await renderProApp();
    await pressButton('New trip');

    await saveTripEditor();

    expect(await screen.findByText('Auto')).toBeVisible();
    for (const reading of ['49° Partly cloudy', 'N 14 mph', '30.04 inHg · steady'])
      expect(screen.getByLabelText(reading)).toBeVisible();
  });

  it('takes manual weather offline and fills it on a later retry (acceptance 5)', async () => {
    const context = await renderProApp({ network: 'offline' });
    await pressButton('New trip');
    await saveTripEditor();
    expect(await screen.findByText('Weather unavailable — enter manually')).toBeVisible();

    await pressButton('Enter weather');
    await fillField('Temperature', '41');
    await saveTripEditor();
    expect(await screen.findByText('41°')).toBeVisible();

    context.scenario.network = 'online';
    await pressButton('Retry auto weather');
    await pressButton('Replace');
    expect(await screen.findByText('Auto')).toBeVisible();
  });

  it('attaches a pull that finishes after the save, from one request', async () => {
    const context = await renderProApp();
    const resolvers = [];
    context.weatherSource.getCurrentWeather = () => new Promise(resolve => resolvers.push(resolve));
    await pressButton('New trip');
    await saveTripEditor();

    await act(async () => resolvers[0](createSyntheticReport(Date.parse(TEST_NOW))));

    expect(await screen.findByText('Auto')).toBeVisible();
    expect(resolvers).toHaveLength(1);
  });

  it("retries for the trip's hour, not the current one", async () => {
    const context = await renderProApp();
    const getHourlyWeather = jest.spyOn(context.weatherSource, 'getHourlyWeather');
    await openFirstTrip();

    await pressButton('Retry');

    await screen.findByText('Auto');
    expect(getHourlyWeather).toHaveBeenCalledWith(trip.lat, trip.lon, trip.startAt);
  });

  it('offers no Retry in a build without a weather server', async () => {
    await renderProApp({ weather: 'notConfigured' });

    await openFirstTrip();

    expect(await screen.findByRole('button', { name: 'Enter weather' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
  });

  it('shows Pro two majors of two hours and up to two minors (acceptance 7)', async () => {
    await renderProApp();

    await openFirstTrip();

    expect(await screen.findByText(/^Major 6:(\d\d)–8:\1 AM$/)).toBeVisible();
    expect(screen.getByText(/^Major (6:(\d\d)–8:\2|7:(\d\d)–9:\3) PM$/)).toBeVisible();
    expect(screen.getAllByText(/^Minor /)).toHaveLength(2);
  });

  it('shows the free tier a locked card in place of solunar periods', async () => {
    await renderProApp({ plan: 'free' });

    await openFirstTrip();

    expect(await screen.findByRole('button', { name: 'Solunar periods, unlock with Pro' })).toBeVisible();
    expect(screen.queryByText(/^Major /)).not.toBeOnTheScreen();
  });
});

describe('Today', () => {
  it('shows the free tier the weather, moon and sunset', async () => {
    await renderProApp({ plan: 'free' });

    await pressButton('Today');

    for (const text of ['49°', 'Waning Crescent', 'Sunset 4:50 PM'])
      expect(await screen.findByText(text)).toBeVisible();
  });

  it('calls out the next solunar period while offline', async () => {
    await renderProApp({ network: 'offline' });

    await pressButton('Today');

    expect(await screen.findByText(/^Minor period in \d+ min$/)).toBeVisible();
  });

  it('shows the age of the last weather while offline', async () => {
    const context = await renderProApp();
    await pressButton('Today');
    await screen.findByText('49°');
    Object.assign(context.scenario, { network: 'offline', now: '2026-11-05T23:20:00.000Z' });

    await restartApp(context);
    await pressButton('Today');

    expect(await screen.findByText("You're offline. This reading is 3 h 5 min old.")).toBeVisible();
  });

  it("shows a chosen spot's sunset in its own time zone", async () => {
    await renderProApp();
    await pressButton('Today');

    await pressButton(/change location$/);
    await pressRadio(/^Elk Camp/);

    expect(await screen.findByText('Sunset 4:59 PM')).toBeVisible();
  });

  it('asks for a location when there is no position and no spot', async () => {
    await renderApp({ position: 'denied' });
    await pressButton('Today');

    await pressButton('Use my location');

    expect(await screen.findByText("Tinemark isn't allowed to use your location.")).toBeVisible();
  });
});
