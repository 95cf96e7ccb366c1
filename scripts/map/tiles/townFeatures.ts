import {
  DETAIL_MAX_ZOOM,
  DETAIL_MIN_ZOOM,
  getTileKey,
  WORLD_MAX_ZOOM,
} from '../../../map/baseMap/packFormat';
import { convertNaturalEarthZoom, type Coordinate, type MapFeature } from './mapFeature';
import { readShapefile, readTextSource } from './sourceFiles';
import { findTileAt, isInDetailCoverage } from './tileCoverage';

export interface Town {
  name: string;
  coordinate: Coordinate;
  population: number;
}

const GEONAMES_COLUMNS = { id: 0, name: 1, lat: 4, lon: 5, featureCode: 7, population: 14 } as const;
// A section of a city, and a historical, abandoned or destroyed settlement.
const EXCLUDED_FEATURE_CODES = new Set(['PPLX', 'PPLH', 'PPLQ', 'PPLW']);
// Ironville, Kentucky, is an unincorporated community that GeoNames lists with a population of 288,649.
const IDS_WITH_INVALID_POPULATION = new Set(['4295940']);

const POPULATION_THRESHOLDS = [
  { zoom: 2, minPopulation: 2_500_000 },
  { zoom: 3, minPopulation: 250_000 },
  { zoom: 4, minPopulation: 25_000 },
  { zoom: 5, minPopulation: 3_000 },
  { zoom: 6, minPopulation: 500 },
  { zoom: 7, minPopulation: 0 },
];
// A tile 3 zooms deeper is a 64 px cell on screen, about the width of a label.
const CELL_ZOOM_OFFSET = 3;

/** Parses the tab-separated rows of a GeoNames dump. */
export function parseTowns(text: string): Town[] {
  return text.split('\n').flatMap(row => {
    const fields = row.split('\t');
    const getField = (column: keyof typeof GEONAMES_COLUMNS): string =>
      fields[GEONAMES_COLUMNS[column]] ?? '';
    if (getField('name') === '' || EXCLUDED_FEATURE_CODES.has(getField('featureCode'))) return [];
    return {
      name: getField('name'),
      coordinate: [Number(getField('lon')), Number(getField('lat'))],
      population: IDS_WITH_INVALID_POPULATION.has(getField('id')) ? 0 : Number(getField('population')),
    };
  });
}

/**
 * Gives each town the first zoom at which it meets the population threshold and is the largest in its grid cell.
 * The grid labels remote villages early and suburbs late.
 */
export function assignMinZooms(towns: Town[]): (Town & { minZoom: number })[] {
  const occupiedCellKeys = new Set<string>();
  const townsByPopulation = [...towns].sort((first, second) => second.population - first.population);

  return townsByPopulation.map(town => {
    const cells = POPULATION_THRESHOLDS.filter(({ minPopulation }) => town.population >= minPopulation).map(
      ({ zoom }) => ({
        zoom,
        key: getTileKey(findTileAt(town.coordinate, zoom + CELL_ZOOM_OFFSET)),
      }),
    );
    const firstFreeCell = cells.find(cell => !occupiedCellKeys.has(cell.key));
    for (const cell of cells) occupiedCellKeys.add(cell.key);
    return { ...town, minZoom: firstFreeCell?.zoom ?? DETAIL_MAX_ZOOM };
  });
}

export function readTownFeatures(inputDirectory: string): MapFeature[] {
  const towns = assignMinZooms(parseTowns(readTextSource(inputDirectory, 'towns')));
  return towns.map(({ name, coordinate, population, minZoom }) => {
    // Outside the detail coverage, the last tile also holds the towns of the next zoom; the style filters on minZoom.
    const isHeldByLastTile = minZoom === DETAIL_MIN_ZOOM && !isInDetailCoverage(coordinate);
    return {
      layer: 'town',
      geometry: { type: 'Point', coordinates: coordinate },
      properties: { name, population, minZoom },
      minZoom: isHeldByLastTile ? WORLD_MAX_ZOOM : minZoom,
    };
  });
}

export async function readUrbanFeatures(inputDirectory: string): Promise<MapFeature[]> {
  const urbanAreas = await readShapefile<{ min_zoom: number }>(inputDirectory, 'urbanAreas');
  return urbanAreas.map(({ geometry, min_zoom }) => ({
    layer: 'urban',
    geometry,
    minZoom: Math.max(convertNaturalEarthZoom(min_zoom), WORLD_MAX_ZOOM),
  }));
}
