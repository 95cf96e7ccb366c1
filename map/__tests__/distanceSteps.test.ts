import fc from 'fast-check';
import { chooseDistanceStep, formatStepMultiple } from '../distanceSteps';

describe('chooseDistanceStep', () => {
  it.each([
    [0.85, 'imperial', '50 yd'],
    [0.85, 'metric', '50 m'],
    [6.8, 'imperial', '0.25 mi'],
    [6.8, 'metric', '0.5 km'],
    [3500, 'imperial', '100 mi'],
  ])('at metersPerPixel %d in %s units returns %s', (metersPerPixel, units, expectedLabel) => {
    expect(formatStepMultiple(chooseDistanceStep(metersPerPixel, units), 1)).toBe(expectedLabel);
  });

  it('spans 40 to 104 px at every zoom', () => {
    const zoom = fc.integer({ min: 10, max: 190 }).map(tenths => tenths / 10);
    fc.assert(
      fc.property(zoom, fc.constantFrom('imperial', 'metric'), (zoomLevel, units) => {
        const metersPerPixel = 56_000 / 2 ** zoomLevel;
        const widthPixels = chooseDistanceStep(metersPerPixel, units).meters / metersPerPixel;
        return widthPixels >= 40 && widthPixels <= 104;
      }),
    );
  });
});
