import fc from 'fast-check';
import type { Coordinate } from '../mapFeature';
import { classifyRoad, formatShield } from '../roadFeatures';
import { assertSourcesExist } from '../sourceFiles';
import { assignMinZooms, parseTowns, type Town } from '../townFeatures';
import { getWaterMinZoom, hasUsableOutline } from '../waterFeatures';
import { createRectangle, parseRing } from './ringFixtures';

function formatGeoNamesRow({ id = '5263301', featureCode = 'PPL' } = {}): string {
  return `${id}\tMondovi\tMondovi\t\t44.56774\t-91.67099\tP\t${featureCode}\tUS\t\tWI\t011\t53600\t\t2654\n`;
}

function createTown(population: number, coordinate: Coordinate = [-91.5, 44.8]): Town {
  return { name: `Town of ${population}`, coordinate, population };
}

describe('assertSourcesExist', () => {
  it('names the missing files', () => {
    expect(() => assertSourcesExist(__dirname)).toThrow(/lacks these files:.*UScounties\.shp/s);
  });
});

describe('classifyRoad', () => {
  it.each([
    ['Freeway', 'Interstate', 'highway'],
    ['Other Paved', 'Federal', 'primary'],
    ['Other Paved', 'State', 'secondary'],
    ['Winter', 'Other', 'unpaved'],
    ['Ferry', 'State', undefined],
    ['Freeway', 'U/C', undefined],
  ])('classifies type %s of class %s as %s', (type, roadClass, expectedKind) => {
    expect(classifyRoad({ type, class: roadClass })).toBe(expectedKind);
  });
});

describe('formatShield', () => {
  it.each([
    ['I', '94', 'I-94'],
    ['US', '8', 'US 8'],
    [null, '37', '37'],
    ['US', null, undefined],
  ])('formats prefix %s and number %s as %s', (prefix, number, expectedText) => {
    expect(formatShield({ prefix, number })).toBe(expectedText);
  });
});

describe('parseTowns', () => {
  it('reads the name, coordinate and population', () => {
    expect(parseTowns(formatGeoNamesRow())).toEqual([
      { name: 'Mondovi', coordinate: [-91.67099, 44.56774], population: 2654 },
    ]);
  });

  it('omits a section of a city', () => {
    expect(parseTowns(formatGeoNamesRow({ featureCode: 'PPLX' }))).toEqual([]);
  });

  it('discards the invalid population of Ironville, Kentucky', () => {
    expect(parseTowns(formatGeoNamesRow({ id: '4295940' }))).toMatchObject([{ population: 0 }]);
  });
});

describe('assignMinZooms', () => {
  it.each([
    [3_000_000, 2],
    [25_000, 4],
    [24_999, 5],
    [0, 7],
  ])('shows an isolated town of %d from zoom %d', (population, expectedZoom) => {
    expect(assignMinZooms([createTown(population)])).toMatchObject([{ minZoom: expectedZoom }]);
  });

  it('defers the smaller of two towns at one coordinate to the last zoom', () => {
    fc.assert(
      fc.property(fc.nat(10_000_000), population => {
        const towns = assignMinZooms([createTown(population), createTown(population + 1)]);

        expect(towns.filter(town => town.minZoom === 8)).toMatchObject([{ population }]);
      }),
    );
  });
});

describe('getWaterMinZoom', () => {
  it.each([
    ['a square of 5 km²', 6, createRectangle(0, 0, 0.02, 0.02)],
    ['a square of 1.2 km²', 7, createRectangle(0, 0, 0.01, 0.01)],
    ['a square of 0.3 km²', 8, createRectangle(0, 0, 0.005, 0.005)],
    ['a triangle of 2.5 km²', 8, parseRing('0,0 0.02,0 0,0.02')],
  ])('shows %s from zoom %d', (_description, expectedZoom, ring) => {
    expect(getWaterMinZoom([ring])).toBe(expectedZoom);
  });
});

describe('hasUsableOutline', () => {
  it.each([
    ['a square of 0.3 km²', true, createRectangle(0, 0, 0.005, 0.005)],
    ['a square of 0.05 km²', false, createRectangle(0, 0, 0.002, 0.002)],
    ['a triangle of 0.3 km²', false, parseRing('0,0 0.01,0 0,0.005')],
  ])('for %s returns %s', (_description, expectedResult, ring) => {
    expect(hasUsableOutline([ring])).toBe(expectedResult);
  });
});
