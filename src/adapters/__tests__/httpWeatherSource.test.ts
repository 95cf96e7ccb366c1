import fc from 'fast-check';
import { createServer } from 'node:http';
import { forecastReplySchema } from '../forecastReply';
import { createHttpWeatherSource } from '../httpWeatherSource';

const NOON = '2026-11-05T12:00:00.000Z';
const NOON_SECONDS = Date.parse(NOON) / 1000;
const VALUES = {
  temperature_2m: 3.5,
  relative_humidity_2m: 70,
  pressure_msl: 1024.4,
  wind_speed_10m: 12,
  wind_direction_10m: 350,
  weather_code: 2,
};
const HOURLY = {
  ...Object.fromEntries(Object.entries(VALUES).map(([name, value]) => [name, Array(5).fill(value)])),
  time: [-3, -2, -1, 0, 1].map(hour => NOON_SECONDS + hour * 3600),
  pressure_msl: [1021, 1022, 1023, 1024.4, 1025],
};

let server, baseUrl, requests, reply;

beforeAll(async () => {
  server = createServer((request, response) => {
    requests.push(new URL(request.url, baseUrl));
    if (reply)
      response
        .writeHead(reply.status ?? 200)
        .end(typeof reply.body === 'string' ? reply.body : JSON.stringify(reply.body));
  });
  await new Promise(resolve => server.listen(0, '127.0.0.1', resolve));
  baseUrl = `http://127.0.0.1:${server.address().port}`;
});
beforeEach(() => {
  requests = [];
  reply = { body: { current: { ...VALUES, time: NOON_SECONDS }, hourly: HOURLY } };
});
afterAll(() => {
  server.closeAllConnections();
  server.close();
});

const getCurrentWeather = (options = {}) =>
  createHttpWeatherSource({ baseUrl, ...options }).getCurrentWeather(44.38123, -91.76789);
const getHourlyWeather = (time = NOON) =>
  createHttpWeatherSource({ baseUrl }).getHourlyWeather(44.38123, -91.76789, time);

it('returns current conditions with the pressure three hours earlier', async () => {
  expect(await getCurrentWeather()).toMatchObject({
    observedAt: NOON,
    tempC: 3.5,
    humidityPct: 70,
    pressureHpa: 1024.4,
    earlierPressureHpa: 1021,
    windSpeedKph: 12,
    windDirDeg: 350,
    sky: 'partly',
    points: { length: 5 },
  });
});

it('returns the hour nearest the requested time', async () => {
  expect(await getHourlyWeather('2026-11-05T12:40:00.000Z')).toMatchObject({
    pressureHpa: 1025,
    earlierPressureHpa: 1022,
  });
});

it('sends only rounded coordinates, whole hours and variable names', async () => {
  await getHourlyWeather('2026-11-05T12:40:00.000Z');

  expect(requests.map(url => [url.pathname, Object.fromEntries(url.searchParams)])).toEqual([
    [
      '/v1/forecast',
      {
        latitude: '44.4',
        longitude: '-91.75',
        hourly: Object.keys(VALUES).join(','),
        start_hour: '2026-11-05T08:00',
        end_hour: '2026-11-06T08:00',
        timeformat: 'unixtime',
      },
    ],
  ]);
});

it('accepts a baseUrl with a trailing slash', async () => {
  await getCurrentWeather({ baseUrl: `${baseUrl}/` });

  expect(requests[0].pathname).toBe('/v1/forecast');
});

it('rejects when the server does not answer within timeoutMs', async () => {
  reply = null;

  await expect(getCurrentWeather({ timeoutMs: 50 })).rejects.toThrow('timeout');
});

it.each([
  ['status 403', { status: 403, body: {} }],
  ['status 503', { status: 503, body: '' }],
  ['an HTML page', { body: '<html>Sign in to Wi-Fi</html>' }],
  ['a null body', { body: null }],
  ['an empty object', { body: {} }],
  ['only null values', { body: { current: { time: NOON_SECONDS, temperature_2m: null } } }],
])('rejects %s', async (_, badReply) => {
  reply = badReply;

  await expect(getCurrentWeather()).rejects.toThrow();
});

it.each([
  ['a time outside the range', { status: 400, body: { error: true, reason: 'out of range' } }],
  ['a null hourly block', { body: { hourly: null } }],
  ['empty arrays', { body: { hourly: { time: [], temperature_2m: [] } } }],
  ['null arrays', { body: { hourly: { time: HOURLY.time, temperature_2m: null } } }],
  ['hours far from the requested one', { body: { hourly: { time: [0], temperature_2m: [1] } } }],
])('returns null for %s', async (_, badReply) => {
  reply = badReply;

  expect(await getHourlyWeather()).toBeNull();
});

it('returns null for the values that a short array lacks', async () => {
  reply = { body: { hourly: { ...HOURLY, pressure_msl: [1021] } } };

  expect(await getHourlyWeather()).toMatchObject({ tempC: 3.5, pressureHpa: null });
});

it.each([
  [0, 'clear'],
  [1, 'clear'],
  [3, 'overcast'],
  [48, 'fog'],
  [61, 'rain'],
  [95, 'rain'],
  [75, 'snow'],
  [86, 'snow'],
  [20, null],
])('maps weather_code %d to %s', (code, expectedSky) => {
  expect(forecastReplySchema.parse({ current: { time: 0, weather_code: code } }).current.sky).toBe(
    expectedSky,
  );
});

it('parses any JSON value as itself or null, never as another number', () => {
  fc.assert(
    fc.property(fc.oneof(fc.jsonValue(), fc.integer({ min: -100, max: 100 })), value => {
      expect([value, null]).toContain(
        forecastReplySchema.parse({ current: { time: 0, temperature_2m: value } }).current.tempC,
      );
    }),
  );
});
