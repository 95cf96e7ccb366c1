import { area } from 'clipper2-ts';
import fc from 'fast-check';
import type { Polygon } from 'geojson';
import type { Coordinate } from '../mapFeature';
import { createContainmentTest, findLabelCoordinate } from '../polygons';
import { findSharedBorders } from '../sharedBorders';
import { findTileAt, getLatitudeAt, isInDetailCoverage } from '../tileCoverage';
import { inflateRings, smoothRing, unionRings, type TileRing } from '../waterPolygons';
import { createRectangle, parseRing } from './ringFixtures';

function createRegion(ring: Coordinate[]): { geometry: Polygon } {
  return { geometry: { type: 'Polygon', coordinates: [ring] } };
}

function getSignedArea(ring: TileRing): number {
  return area(ring.map(([x, y]) => ({ x, y })));
}

describe('findSharedBorders', () => {
  const western = createRegion(createRectangle(0, 0, 1, 1));

  it('returns the common edge of two regions once', () => {
    const eastern = createRegion(createRectangle(1, 0, 2, 1));

    const borders = findSharedBorders([western, eastern]);

    expect(borders.map(border => border.regions)).toEqual([[western, eastern]]);
  });

  it('joins a border whose two sides have different vertices', () => {
    const borders = findSharedBorders([western, createRegion(parseRing('1,0 2,0 2,1 1,1 1,0.4'))]);

    expect(borders.map(border => border.coordinates.join(' '))).toEqual(['1,1 1,0.4 1,0']);
  });

  it('returns no border for regions that touch at a corner', () => {
    expect(findSharedBorders([western, createRegion(createRectangle(1, 1, 2, 2))])).toEqual([]);
  });
});

describe('findLabelCoordinate', () => {
  it('returns the centre of a square', () => {
    expect(findLabelCoordinate(createRegion(createRectangle(-1, -1, 1, 1)).geometry)).toEqual([0, 0]);
  });

  it('stays inside a U-shaped polygon', () => {
    const ring = parseRing('0,0 5,0 5,5 4,5 4,1 1,1 1,5 0,5');

    const coordinate = findLabelCoordinate(createRegion(ring).geometry);

    expect(coordinate && createContainmentTest([ring])(coordinate)).toBe(true);
  });
});

describe('unionRings', () => {
  it('merges overlapping rings into one', () => {
    const rings = unionRings([createRectangle(0, 0, 10, 10), createRectangle(5, 0, 20, 10)]);

    expect(rings.map(getSignedArea)).toEqual([200]);
  });

  it('subtracts a hole that crosses its outer ring', () => {
    const rings = unionRings([createRectangle(0, 0, 10, 10), createRectangle(8, 4, 12, 6).reverse()]);

    expect(rings.map(getSignedArea)).toEqual([96]);
  });

  it('orders a lake, its island and a pond on the island from the outside in', () => {
    const rings = unionRings([
      createRectangle(4, 4, 6, 6),
      createRectangle(2, 2, 8, 8).reverse(),
      createRectangle(0, 0, 10, 10),
    ]);

    expect(rings.map(getSignedArea)).toEqual([100, -36, 4]);
  });
});

describe('inflateRings', () => {
  it('joins rings that touch at a single vertex', () => {
    const rings = inflateRings([createRectangle(0, 0, 10, 10), createRectangle(10, 10, 20, 20)]);

    expect(rings.map(getSignedArea)).toEqual([2 * 12 ** 2 - 2 ** 2]);
  });
});

describe('smoothRing', () => {
  it('cuts a sharp corner at a quarter of each edge', () => {
    expect(smoothRing(createRectangle(10, 10, 50, 50))).toEqual(
      parseRing('10,20 20,10 40,10 50,20 50,40 40,50 20,50 10,40'),
    );
  });

  it('limits the cut of a long edge to 16 units', () => {
    expect(smoothRing(createRectangle(10, 10, 1000, 1000))[0]).toEqual([10, 26]);
  });
});

describe('findTileAt', () => {
  it('inverts getLatitudeAt for every row of zoom 8', () => {
    fc.assert(
      fc.property(fc.nat(255), y => {
        expect(findTileAt([0, getLatitudeAt((y + 0.5) / 256)], 8)).toEqual({ zoom: 8, x: 128, y });
      }),
    );
  });
});

describe('isInDetailCoverage', () => {
  it.each<[string, boolean, Coordinate]>([
    ['Key West', true, [-81.78, 24.56]],
    ['Utqiagvik', true, [-156.79, 71.29]],
    ["St. John's", true, [-52.71, 47.56]],
    ['Hilo', true, [-155.09, 19.72]],
    ['Mexico City', false, [-99.13, 19.43]],
    ['Innsbruck', false, [11.4, 47.27]],
  ])('for %s returns %s', (_name, expectedResult, coordinate) => {
    expect(isInDetailCoverage(coordinate)).toBe(expectedResult);
  });
});
