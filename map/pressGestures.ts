import type { Map as MapLibreMap, MapMouseEvent } from 'maplibre-gl';
import type { Coordinates } from '../src/types/entities';
import { toCoordinates } from './geoJson';

interface PressOptions {
  /** Reports a long press when the pointer lifts, so that a pause before a drag is not one. */
  waitsForRelease: boolean;
  onPress(event: MapMouseEvent): void;
  onLongPress(point: Coordinates): void;
}

const LONG_PRESS_DELAY_MS = 500;
/** A gloved finger drifts further than a bare one. */
const LONG_PRESS_TOLERANCE_PIXELS = 12;

/** MapLibre has no long-press event, and iOS sends no `contextmenu`, so this times the pointer. */
export function subscribeToPresses(
  map: MapLibreMap,
  { waitsForRelease, onPress, onLongPress }: PressOptions,
): void {
  const canvas = map.getCanvas();
  let timeoutId: number | undefined;
  let startPoint = { x: 0, y: 0 };
  let wasLongPress = false;
  let heldPoint: Coordinates | null = null;

  function cancelLongPress(): void {
    window.clearTimeout(timeoutId);
    heldPoint = null;
  }

  canvas.addEventListener('pointerdown', ({ isPrimary, x, y }) => {
    cancelLongPress();
    if (!isPrimary) return;
    wasLongPress = false;
    startPoint = { x, y };
    const point = toCoordinates(map.unproject([x, y]));
    timeoutId = window.setTimeout(() => {
      wasLongPress = true;
      if (waitsForRelease) heldPoint = point;
      else onLongPress(point);
    }, LONG_PRESS_DELAY_MS);
  });
  canvas.addEventListener('pointermove', ({ x, y }) => {
    if (Math.hypot(x - startPoint.x, y - startPoint.y) > LONG_PRESS_TOLERANCE_PIXELS) cancelLongPress();
  });
  canvas.addEventListener('pointerup', () => {
    if (heldPoint) onLongPress(heldPoint);
    cancelLongPress();
  });
  canvas.addEventListener('pointercancel', cancelLongPress);
  canvas.addEventListener('contextmenu', event => event.preventDefault());
  map.on('click', event => {
    if (!wasLongPress) onPress(event);
  });
}
