import type { Feature } from 'geojson';
import { computeDestinationPoint } from 'geolib';
import type { Coordinates } from '../../src/types/entities';
import { formatStepMultiple, type DistanceStep } from '../distanceSteps';
import { createPointFeature, toPosition } from '../geoJson';

const RING_MULTIPLES = [1, 2, 3, 4, 6];
const RING_SEGMENT_COUNT = 90;

function getDestination(origin: Coordinates, distanceMeters: number, bearingDeg: number): Coordinates {
  const { latitude, longitude } = computeDestinationPoint(origin, distanceMeters, bearingDeg);
  // geolib wraps at the antimeridian, which would stretch a ring across the world.
  return { lat: latitude, lon: longitude + 360 * Math.round((origin.lon - longitude) / 360) };
}

export function createCircleFeature(center: Coordinates, radiusMeters: number, role: string): Feature {
  const ring = Array.from({ length: RING_SEGMENT_COUNT + 1 }, (_, index) =>
    toPosition(getDestination(center, radiusMeters, (360 * index) / RING_SEGMENT_COUNT)),
  );
  return { type: 'Feature', geometry: { type: 'Polygon', coordinates: [ring] }, properties: { role } };
}

/** Returns the range rings, each with a label at its northern point. */
export function createRingFeatures(center: Coordinates, step: DistanceStep): Feature[] {
  return RING_MULTIPLES.flatMap(multiple => [
    createCircleFeature(center, step.meters * multiple, multiple === 1 ? 'innerRing' : 'outerRing'),
    createPointFeature(getDestination(center, step.meters * multiple, 0), {
      role: 'ringLabel',
      label: formatStepMultiple(step, multiple),
    }),
  ]);
}
