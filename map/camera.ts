import { LngLatBounds, MercatorCoordinate, type CameraOptions, type Map as MapLibreMap } from 'maplibre-gl';
import type { CameraTarget, MapDisplayOptions } from '../src/domain/map/mapMessages';
import type { Coordinates } from '../src/types/entities';
import { postPageMessage } from './appBridge';
import { toCoordinates, toPosition } from './geoJson';

type Insets = MapDisplayOptions['insets'];

export const MAX_ZOOM = 19;
const MAX_FIT_ZOOM = 16;
const VERTICAL_PADDING = 64;
/** Keeps a pin clear of the column of buttons. */
const SIDE_PADDING = 88;
const EASE_DURATION_MS = 300;
const MAX_EASED_ZOOM_DELTA = 4;
const GESTURE_REPORT_INTERVAL_MS = 80;

export function getMetersPerPixel(map: MapLibreMap): number {
  const worldSizePixels = 512 * 2 ** map.getZoom();
  return (
    1 / (MercatorCoordinate.fromLngLat(map.getCenter()).meterInMercatorCoordinateUnits() * worldSizePixels)
  );
}

export function isInView(map: MapLibreMap, point: Coordinates): boolean {
  return map.getBounds().contains(toPosition(point));
}

function toCameraOptions(map: MapLibreMap, target: CameraTarget, insets: Insets): CameraOptions {
  if ('center' in target) return { center: toPosition(target.center), zoom: target.zoom ?? map.getZoom() };
  // Symmetric padding keeps a single pin at the centre of the view.
  const padding = {
    top: insets.top + VERTICAL_PADDING,
    bottom: insets.top + VERTICAL_PADDING,
    left: SIDE_PADDING,
    right: SIDE_PADDING,
  };
  const bounds = new LngLatBounds(toPosition(target.southWest), toPosition(target.northEast));
  // cameraForBounds returns undefined when the view is smaller than the padding.
  return (
    map.cameraForBounds(bounds, { padding, maxZoom: MAX_FIT_ZOOM }) ?? {
      center: toPosition(target.southWest),
    }
  );
}

export function jumpToTarget(map: MapLibreMap, target: CameraTarget, insets: Insets): void {
  map.jumpTo(toCameraOptions(map, target, insets));
}

/** With `originalEvent`, the move is reported as a gesture. A long move is not animated: it would load every tile on the way. */
export function easeToTarget(
  map: MapLibreMap,
  target: CameraTarget,
  insets: Insets,
  originalEvent?: Event,
): void {
  const { center = map.getCenter(), zoom = map.getZoom() } = toCameraOptions(map, target, insets);
  const animate = map.getBounds().contains(center) && Math.abs(zoom - map.getZoom()) <= MAX_EASED_ZOOM_DELTA;
  map.easeTo({ center, zoom, animate, duration: EASE_DURATION_MS }, { originalEvent });
  if (!map.isEasing()) return;

  // An ease aims at the pixel that was central when it started, so after a resize it would end off centre.
  const resizeSubscription = map.on('resize', () => map.jumpTo({ center, zoom }, { originalEvent }));
  map.once('moveend', () => resizeSubscription.unsubscribe());
}

/** Pans up as far as needed for `point` to clear the native view that covers the bottom of the page. */
export async function revealPoint(map: MapLibreMap, point: Coordinates, insets: Insets): Promise<void> {
  if (map.isMoving()) await map.once('moveend');
  const lowestY = map.getContainer().clientHeight - insets.bottom - VERTICAL_PADDING;
  const overlap = map.project(toPosition(point)).y - lowestY;
  const hasRoom = lowestY > insets.top;
  if (overlap > 0 && hasRoom && isInView(map, point)) map.panBy([0, overlap], { duration: EASE_DURATION_MS });
}

/** Reports the end of every move. A gesture is also reported while in progress, so that the picker's readout follows it. */
export function reportCameraMoves(map: MapLibreMap): void {
  let lastReportMs = 0;
  function reportCamera(isGesture: boolean): void {
    lastReportMs = performance.now();
    postPageMessage({
      type: 'cameraMoved',
      center: toCoordinates(map.getCenter()),
      zoom: map.getZoom(),
      isGesture,
    });
  }
  map.on('move', ({ originalEvent }) => {
    if (originalEvent && performance.now() - lastReportMs >= GESTURE_REPORT_INTERVAL_MS) reportCamera(true);
  });
  map.on('moveend', ({ originalEvent }) => reportCamera(Boolean(originalEvent)));
}
