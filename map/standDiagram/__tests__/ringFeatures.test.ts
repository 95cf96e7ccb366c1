import { createCircleFeature, createRingFeatures } from '../ringFeatures';

const METERS_PER_DEGREE = 111_195;

describe('range rings', () => {
  it('labels each ring at its distance north of the centre', () => {
    const features = createRingFeatures(
      { lat: 44, lon: -91 },
      { value: 50, unitSymbol: 'yd', meters: 45.72 },
    );

    const labels = features
      .filter(({ properties }) => properties.role === 'ringLabel')
      .map(({ properties, geometry }) => [
        properties.label,
        Math.round((geometry.coordinates[1] - 44) * METERS_PER_DEGREE),
      ]);

    expect(labels).toEqual([
      ['50 yd', 46],
      ['100 yd', 91],
      ['150 yd', 137],
      ['200 yd', 183],
      ['300 yd', 274],
    ]);
  });

  it('keeps a ring contiguous across the antimeridian', () => {
    const [ring] = createCircleFeature({ lat: 52, lon: 179.999 }, 500, 'outerRing').geometry.coordinates;

    expect(Math.min(...ring.map(([lon]) => lon))).toBeGreaterThan(179.99);
  });
});
