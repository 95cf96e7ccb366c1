import { DETAIL_MAX_ZOOM, DETAIL_MIN_ZOOM, type BoundaryKind } from '../../../map/baseMap/packFormat';
import { convertNaturalEarthZoom, createLabelFeature, type Coordinate, type MapFeature } from './mapFeature';
import { findLabelCoordinate } from './polygons';
import { findSharedBorders } from './sharedBorders';
import { readShapefile } from './sourceFiles';

interface CountryAttributes {
  name: string;
  label_x: number;
  label_y: number;
  min_label: number;
  adm0_a3: string;
}

interface StateAttributes {
  name: string | null;
  longitude: number;
  latitude: number;
  adm0_a3: string;
}

interface CountyAttributes {
  name: string;
  state: string;
  /** The Census Bureau's legal/statistical area description, abbreviated. */
  lsad: string;
}

const COUNTRIES_WITH_STATES = new Set(['USA', 'CAN', 'MEX', 'AUS', 'BRA']);
const BORDER_MIN_ZOOMS: Record<BoundaryKind, number> = { country: 0, state: 2, county: DETAIL_MIN_ZOOM };
const STATE_LABEL_ZOOMS = { minZoom: 3, maxZoom: 5 };
const COUNTY_SUFFIXES: Record<string, string> = {
  County: 'County',
  Parish: 'Parish',
  Borough: 'Borough',
  CA: 'Census Area',
};

function createBorderFeature(kind: BoundaryKind, coordinates: Coordinate[]): MapFeature {
  return {
    layer: 'boundary',
    geometry: { type: 'LineString', coordinates },
    properties: { kind },
    minZoom: BORDER_MIN_ZOOMS[kind],
  };
}

export async function readCountryFeatures(inputDirectory: string): Promise<MapFeature[]> {
  const borderLines = await readShapefile(inputDirectory, 'countryBorders');
  const countries = await readShapefile<CountryAttributes>(inputDirectory, 'countries');

  const borders = borderLines.map(({ geometry }): MapFeature => ({
    layer: 'boundary',
    geometry,
    properties: { kind: 'country' },
    minZoom: BORDER_MIN_ZOOMS.country,
  }));
  const labels = countries.map(country =>
    createLabelFeature({
      kind: 'country',
      name: country.name,
      coordinate: [country.label_x, country.label_y],
      minZoom: convertNaturalEarthZoom(country.min_label),
      maxZoom: COUNTRIES_WITH_STATES.has(country.adm0_a3)
        ? STATE_LABEL_ZOOMS.minZoom - 1
        : STATE_LABEL_ZOOMS.maxZoom,
    }),
  );
  return [...borders, ...labels];
}

export async function readStateFeatures(inputDirectory: string): Promise<MapFeature[]> {
  const records = await readShapefile<StateAttributes>(inputDirectory, 'states');
  const states = records.filter(state => COUNTRIES_WITH_STATES.has(state.adm0_a3));

  // US state borders come from the county file, so that county borders end exactly on them.
  const borders = findSharedBorders(states.filter(state => state.adm0_a3 !== 'USA'))
    .filter(({ regions: [first, second] }) => first.adm0_a3 === second.adm0_a3)
    .map(({ coordinates }) => createBorderFeature('state', coordinates));
  const labels = states.flatMap(({ name, longitude, latitude }) =>
    name
      ? createLabelFeature({ kind: 'state', name, coordinate: [longitude, latitude], ...STATE_LABEL_ZOOMS })
      : [],
  );
  return [...borders, ...labels];
}

export async function readCountyFeatures(inputDirectory: string): Promise<MapFeature[]> {
  const counties = await readShapefile<CountyAttributes>(inputDirectory, 'counties', 'latin1');

  const borders = findSharedBorders(counties).map(({ regions: [first, second], coordinates }) =>
    createBorderFeature(first.state === second.state ? 'county' : 'state', coordinates),
  );
  const labels = counties.flatMap(({ name, lsad, geometry }) => {
    // An area without a suffix is a city, which the town layer labels.
    const suffix = COUNTY_SUFFIXES[lsad];
    const coordinate = findLabelCoordinate(geometry);
    if (!suffix || !coordinate) return [];
    return createLabelFeature({
      kind: 'county',
      name: `${name} ${suffix}`,
      coordinate,
      minZoom: DETAIL_MAX_ZOOM,
    });
  });
  return [...borders, ...labels];
}
