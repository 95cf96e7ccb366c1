import type { MapPin } from '../../src/domain/map/mapMessages';

export interface SpotGroup {
  spot: MapPin;
  /** The other pins with the same coordinates, which the spot's pin would cover. */
  coveredPins: MapPin[];
}

function getPointKey({ lat, lon }: MapPin): string {
  return `${lat},${lon}`;
}

/** Every pin is in the result exactly once. */
export function groupPinsAtSpots(pins: MapPin[]): { spotGroups: SpotGroup[]; separatePins: MapPin[] } {
  const groupsByPoint = new Map<string, SpotGroup>();
  for (const spot of pins.filter(pin => pin.kind === 'spot')) {
    if (!groupsByPoint.has(getPointKey(spot)))
      groupsByPoint.set(getPointKey(spot), { spot, coveredPins: [] });
  }
  const separatePins: MapPin[] = [];
  for (const pin of pins) {
    const group = groupsByPoint.get(getPointKey(pin));
    if (pin !== group?.spot) (group?.coveredPins ?? separatePins).push(pin);
  }
  return { spotGroups: [...groupsByPoint.values()], separatePins };
}
