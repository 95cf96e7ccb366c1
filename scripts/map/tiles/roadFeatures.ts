import { DETAIL_MIN_ZOOM, WORLD_MAX_ZOOM, type RoadKind } from '../../../map/baseMap/packFormat';
import type { MapFeature } from './mapFeature';
import { readShapefile } from './sourceFiles';

interface RoadAttributes {
  type: string;
  class: string;
  prefix: string | null;
  number: string | null;
}

interface WorldRoadAttributes {
  featurecla: string;
  continent: string;
  expressway: number;
}

const ROAD_KINDS_BY_TYPE: Record<string, RoadKind> = {
  Freeway: 'highway',
  Tollway: 'highway',
  Primary: 'primary',
  Secondary: 'secondary',
  'Other Paved': 'secondary',
  Paved: 'secondary',
  Unpaved: 'unpaved',
  Winter: 'unpaved',
  Trail: 'unpaved',
};
// U/C is "under construction".
const IMPASSABLE_CLASSES = new Set(['Closed', 'U/C']);
const ROAD_MIN_ZOOMS: Record<RoadKind, number> = {
  highway: 4,
  primary: WORLD_MAX_ZOOM,
  secondary: DETAIL_MIN_ZOOM,
  unpaved: DETAIL_MIN_ZOOM,
};

/** Returns undefined for a ferry route or an impassable road. */
export function classifyRoad(road: Pick<RoadAttributes, 'type' | 'class'>): RoadKind | undefined {
  if (IMPASSABLE_CLASSES.has(road.class)) return undefined;
  const kind = ROAD_KINDS_BY_TYPE[road.type];
  return kind === 'secondary' && road.class === 'Federal' ? 'primary' : kind;
}

export function formatShield({
  prefix,
  number,
}: Pick<RoadAttributes, 'prefix' | 'number'>): string | undefined {
  if (!number) return undefined;
  if (prefix === 'I') return `I-${number}`;
  return prefix ? `${prefix} ${number}` : number;
}

export async function readNorthAmericanRoadFeatures(inputDirectory: string): Promise<MapFeature[]> {
  const roads = await readShapefile<RoadAttributes>(inputDirectory, 'northAmericanRoads');
  return roads.flatMap(road => {
    const kind = classifyRoad(road);
    if (!kind) return [];
    const shield = formatShield(road);
    return {
      layer: 'road',
      geometry: road.geometry,
      properties: shield ? { kind, shield } : { kind },
      minZoom: ROAD_MIN_ZOOMS[kind],
    };
  });
}

/** Returns the main roads outside Canada, the United States and Mexico. */
export async function readWorldRoadFeatures(inputDirectory: string): Promise<MapFeature[]> {
  const roads = await readShapefile<WorldRoadAttributes>(inputDirectory, 'worldRoads');
  return roads
    .filter(road => road.featurecla === 'Road' && road.continent !== 'North America')
    .map(({ geometry, expressway }) => {
      const kind = expressway === 1 ? 'highway' : 'primary';
      return { layer: 'road', geometry, properties: { kind }, minZoom: ROAD_MIN_ZOOMS[kind] };
    });
}
