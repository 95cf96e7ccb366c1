import { createWeatherTimeline, describeWeatherTimeline, formatCompactHour } from '../weatherTimeline';

const MARKER_AT = '2026-11-05T12:15:00.000Z';
const TIME_ZONE = 'America/Chicago';

function createPoint(utcHour, overrides = {}) {
  const time = new Date(Date.UTC(2026, 10, 5, utcHour)).toISOString();
  return { time, tempC: 1, pressureHpa: null, windSpeedKph: null, windDirDeg: null, ...overrides };
}

function describePoints(points) {
  return describeWeatherTimeline(createWeatherTimeline(points, MARKER_AT), TIME_ZONE, 'metric');
}

it('has a column every 3 hours, the second of them at the point nearest markerAt', () => {
  const { columns } = createWeatherTimeline([createPoint(12), createPoint(13)], '2026-11-05T12:45:00.000Z');
  expect(columns.map(column => formatCompactHour(column.time, TIME_ZONE)).join(' ')).toBe(
    '4a 7a 10a 1p 4p 7p 10p 1a',
  );
});

it('leaves an hour without a point null', () => {
  const points = [createPoint(12, { pressureHpa: 1020 }), createPoint(14, { pressureHpa: 1022 })];
  const hours = createWeatherTimeline(points, MARKER_AT).hours.filter(hour =>
    [0, 1, 2].includes(hour.hourOffset),
  );
  expect(hours.map(hour => hour.pressureHpa)).toEqual([1020, null, 1022]);
});

it('describes the pressure range and the wind', () => {
  const points = [
    createPoint(12, { pressureHpa: 1022, windSpeedKph: 14, windDirDeg: 315 }),
    createPoint(15, { pressureHpa: 1019, windSpeedKph: 1 }),
  ];
  expect(describePoints(points)).toBe(
    'Pressure: low of 1019 hPa at 9:00 AM, high of 1022 hPa at 6:00 AM. Wind in km/h: NW 14 at 6:00 AM, Calm at 9:00 AM.',
  );
});

it('has no description without pressure or wind', () => {
  expect(describePoints([createPoint(12)])).toBe('');
});
