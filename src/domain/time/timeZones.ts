import { tzOffset } from '@date-fns/tz';
import lookUpTimeZone from '@photostructure/tz-lookup';
import type { Coordinates } from '../../types/entities';

/** Hermes's Intl rejects some IANA names, for which tzOffset returns NaN. */
export function isSupportedTimeZone(timeZone: string): boolean {
  return !Number.isNaN(tzOffset(timeZone, new Date(0)));
}

export function findTimeZone({ lat, lon }: Coordinates, deviceTimeZone: string): string {
  const timeZone = lookUpTimeZone(lat, lon);
  return isSupportedTimeZone(timeZone) ? timeZone : deviceTimeZone;
}
