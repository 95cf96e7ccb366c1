import { getBounds } from 'geolib';
import type { Coordinates } from '../../types/entities';
import type { CameraTarget } from './mapMessages';

/** About 350 yd across a phone at mid-latitudes. */
const STAND_ZOOM = 16;
/** About 700 yd across. */
const PROPERTY_ZOOM = 15;
/** About 13 mi across, which is wide enough to include a town or a road. */
const AREA_ZOOM = 10;
const TAP_ZOOM_DELTA = 2;

export const NORTH_AMERICA_TARGET = { center: { lat: 42, lon: -96 }, zoom: 2.1 };

export function createStandTarget({ lat, lon }: Coordinates): CameraTarget {
  return { center: { lat, lon }, zoom: STAND_ZOOM };
}

export function createPropertyTarget({ lat, lon }: Coordinates): CameraTarget {
  return { center: { lat, lon }, zoom: PROPERTY_ZOOM };
}

export function createAreaTarget({ lat, lon }: Coordinates): CameraTarget {
  return { center: { lat, lon }, zoom: AREA_ZOOM };
}

/** Centres a tapped point. Below AREA_ZOOM a tap is miles wide, so it also zooms in. */
export function createTapTarget(center: Coordinates, currentZoom: number): CameraTarget {
  return { center, zoom: currentZoom < AREA_ZOOM ? currentZoom + TAP_ZOOM_DELTA : currentZoom };
}

export function createBoundsTarget(points: Coordinates[]): CameraTarget {
  const { minLat, minLng, maxLat, maxLng } = getBounds(points);
  return { southWest: { lat: minLat, lon: minLng }, northEast: { lat: maxLat, lon: maxLng } };
}

/** Frames `pins`; without any, the area around `fallbackCenter`; without that, North America. */
export function chooseOpeningTarget(pins: Coordinates[], fallbackCenter: Coordinates | null): CameraTarget {
  if (pins.length > 0) return createBoundsTarget(pins);
  return fallbackCenter ? createAreaTarget(fallbackCenter) : NORTH_AMERICA_TARGET;
}
