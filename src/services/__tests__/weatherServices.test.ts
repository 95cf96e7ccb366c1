import { createSyntheticReport } from '../../../dev/standIns/fakeWeatherSource';
import { createTestContext } from '../../../test/createTestContext';
import { createTripFixture, createWeatherFixture, TEST_NOW } from '../../../test/fixtures';
import { createTripFormOutput } from '../../../test/formValues';
import { listRows } from '../../../test/storedState';
import { offsetInstant } from '../../domain/time/zonedTime';
import { getLatestWeather } from '../currentWeatherService';
import { saveTripForm } from '../tripService';
import { attachWeatherReport, fetchTripWeather } from '../tripWeatherService';

const trip = createTripFixture({ startAt: TEST_NOW });
const report = createSyntheticReport(Date.parse(TEST_NOW));
const pull = { tripId: trip.id, target: trip, replacesManual: false };
const YESTERDAY = offsetInstant(TEST_NOW, -86_400_000);

const createProContext = (weather = []) =>
  createTestContext({ plan: 'annual', records: { trip: [trip], weather } });

describe('fetchTripWeather', () => {
  it.each([
    [-120, 'getCurrentWeather'],
    [120, 'getCurrentWeather'],
    [-121, 'getHourlyWeather'],
    [121, 'getHourlyWeather'],
  ])('for a start %d minutes from now calls %s', async (minutes, methodName) => {
    const context = await createTestContext({ plan: 'annual' });
    context.weatherSource = { [methodName]: async () => report };

    expect(
      await fetchTripWeather(context, { ...trip, startAt: offsetInstant(TEST_NOW, minutes * 60_000) }),
    ).toBe(report);
  });

  it.each([
    [{ plan: 'free' }, 'proRequired'],
    [{ network: 'offline' }, 'offline'],
    [{ weather: 'notConfigured' }, 'notConfigured'],
  ])('rejects for %j', async (scenario, code) => {
    await expect(
      fetchTripWeather(await createTestContext({ plan: 'annual', ...scenario }), trip),
    ).rejects.toMatchObject({ code });
  });
});

describe('attachWeatherReport', () => {
  it('stores the timeline with the trip', async () => {
    const context = await createProContext();

    await attachWeatherReport(context, pull, report);

    expect(await listRows(context, 'weatherPoint')).toMatchObject(report.points);
  });

  it('discards the reply when the start moved to yesterday during the request', async () => {
    const context = await createProContext();
    await saveTripForm(context, await createTripFormOutput(context, { tripId: trip.id, startAt: YESTERDAY }));

    await attachWeatherReport(context, pull, report);

    expect(await listRows(context, 'weather')).toEqual([]);
  });

  it('does not replace manual weather without confirmation', async () => {
    const context = await createProContext([createWeatherFixture(trip)]);

    await attachWeatherReport(context, pull, report);

    expect(await listRows(context, 'weather')).toMatchObject([{ source: 'manual' }]);
  });

  it('survives the save of an editor that opened before it', async () => {
    const context = await createProContext();
    const form = await createTripFormOutput(context, { tripId: trip.id, notes: 'Edited' });
    await attachWeatherReport(context, pull, report);

    await saveTripForm(context, form);

    expect(await listRows(context, 'weather')).toMatchObject([{ source: 'auto', isOutdated: 0 }]);
  });
});

it('keeps an automatic reading, marked out of date, when the start changes', async () => {
  const context = await createProContext([createWeatherFixture(trip, { source: 'auto' })]);

  await saveTripForm(context, await createTripFormOutput(context, { tripId: trip.id, startAt: YESTERDAY }));

  expect(await listRows(context, 'weather')).toMatchObject([{ isOutdated: 1, observedAt: TEST_NOW }]);
});

describe('getLatestWeather while offline', () => {
  async function createOfflineContextWithCache() {
    const context = await createTestContext();
    const { report: fetchedReport } = await getLatestWeather(context, trip);
    context.scenario.network = 'offline';
    return { context, fetchedReport };
  }

  it('returns the last report for the same location', async () => {
    const { context, fetchedReport } = await createOfflineContextWithCache();

    expect(await getLatestWeather(context, trip)).toEqual({ report: fetchedReport, failureCode: 'offline' });
  });

  it('does not return the report of a distant location', async () => {
    const { context } = await createOfflineContextWithCache();

    expect((await getLatestWeather(context, { lat: 39, lon: -106 })).report).toBeNull();
  });
});

it('does not carry the wind of an outdated reading into manual weather', async () => {
  const context = await createProContext([
    createWeatherFixture(trip, { source: 'auto', windDirDeg: 315, isOutdated: true }),
  ]);
  const form = await createTripFormOutput(context, { tripId: trip.id });

  await saveTripForm(context, { ...form, weather: { ...form.weather, tempC: 5 } });

  expect(await listRows(context, 'weather')).toMatchObject([{ source: 'manual', windDirDeg: null }]);
});
