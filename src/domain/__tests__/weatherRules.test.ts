import fc from 'fast-check';
import { classifyPressureTrend } from '../weather/weatherReports';
import { classifyWind, resolveTripWind, toBearingDeg, toCompassPoint } from '../wind';

it.each([
  [1024.4, 'steady'],
  [1024.5, 'rising'],
  [1022.4, 'steady'],
  [1022.3, 'falling'],
])('classifies a change from 1023.4 to %d hPa as %s', (currentHpa, expectedTrend) => {
  expect(classifyPressureTrend(currentHpa, 1023.4)).toBe(expectedTrend);
});

it('classifies a change of exactly 1 hPa as steady at any pressure', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 9000, max: 10_800 }),
      fc.constantFrom(-10, 10),
      (tenths, change) => classifyPressureTrend((tenths + change) / 10, tenths / 10) === 'steady',
    ),
  );
});

it.each([
  [350, 10, 'N'],
  [360, 10, 'N'],
  [315, 2, 'NW'],
  [315, 1.9, 'calm'],
  [null, 10, null],
])('classifies wind from %s° at %d km/h as %s', (windDirDeg, windSpeedKph, expectedDirection) => {
  expect(classifyWind({ windDirDeg, windSpeedKph })).toBe(expectedDirection);
});

it('maps every bearing to a compass point within 22.5°', () => {
  fc.assert(
    fc.property(fc.nat(360), bearingDeg => {
      const differenceDeg = Math.abs(toBearingDeg(toCompassPoint(bearingDeg)) - bearingDeg);
      return Math.min(differenceDeg, 360 - differenceDeg) <= 22.5;
    }),
  );
});

it("prefers the hunter's wind direction to the measured one", () => {
  expect(resolveTripWind('S', { windDirDeg: 0, windSpeedKph: 10 })).toBe('S');
});
