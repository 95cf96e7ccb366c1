import type { Geometry } from 'geojson';
import { getAreaOfPolygon, getBounds, isPointInPolygon } from 'geolib';
import { RADIANS_PER_DEGREE } from '../../../src/domain/arithmetic';
import type { Coordinate } from './mapFeature';

export type PolygonRings = [outerRing: Coordinate[], ...holes: Coordinate[][]];

const SAMPLE_GRID_SIZE = 11;
const SQUARE_METERS_PER_KM2 = 1e6;

export function listPolygons(geometry: Geometry): PolygonRings[] {
  if (geometry.type === 'Polygon') return [geometry.coordinates as PolygonRings];
  if (geometry.type === 'MultiPolygon') return geometry.coordinates as PolygonRings[];
  throw new Error(`geometry.type must be Polygon or MultiPolygon, received ${geometry.type}`);
}

export function getOuterAreaKm2([outerRing]: PolygonRings): number {
  return getAreaOfPolygon(outerRing) / SQUARE_METERS_PER_KM2;
}

/** Returns a point-in-polygon test that rejects by bounding box first. */
export function createContainmentTest([outerRing, ...holes]: PolygonRings): (
  coordinate: Coordinate,
) => boolean {
  const { minLng, maxLng, minLat, maxLat } = getBounds(outerRing);
  return coordinate => {
    const [lon, lat] = coordinate;
    if (lon < minLng || lon > maxLng || lat < minLat || lat > maxLat) return false;
    return isPointInPolygon(coordinate, outerRing) && !holes.some(hole => isPointInPolygon(coordinate, hole));
  };
}

function findMaximum<Item>(items: Item[], getScore: (item: Item) => number): Item | undefined {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}

/** Returns the points of a regular grid over `polygon` that lie inside it. */
export function sampleInterior(polygon: PolygonRings): Coordinate[] {
  const { minLng, maxLng, minLat, maxLat } = getBounds(polygon[0]);
  const fractions = Array.from({ length: SAMPLE_GRID_SIZE }, (_, index) => (index + 0.5) / SAMPLE_GRID_SIZE);
  return fractions
    .flatMap(x =>
      fractions.map((y): Coordinate => [minLng + x * (maxLng - minLng), minLat + y * (maxLat - minLat)]),
    )
    .filter(createContainmentTest(polygon));
}

/** Returns the planar distance to the nearest vertex, in degrees of latitude. */
function getNearestVertexDistance(vertices: Coordinate[], [lon, lat]: Coordinate): number {
  const lonScale = Math.cos(lat * RADIANS_PER_DEGREE);
  return vertices.reduce(
    (minimum, [vertexLon, vertexLat]) =>
      Math.min(minimum, Math.hypot((vertexLon - lon) * lonScale, vertexLat - lat)),
    Infinity,
  );
}

/**
 * Returns the grid point inside the largest polygon that is farthest from its vertices, or undefined for a sliver
 * that contains no grid point. A centroid would fall outside a curved lake.
 */
export function findLabelCoordinate(geometry: Geometry): Coordinate | undefined {
  const polygon = findMaximum(listPolygons(geometry), getOuterAreaKm2);
  if (!polygon) return undefined;
  const vertices = polygon.flat();
  return findMaximum(sampleInterior(polygon), coordinate => getNearestVertexDistance(vertices, coordinate));
}
