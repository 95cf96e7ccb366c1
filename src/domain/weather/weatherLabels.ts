import type { UnitSystem } from '../../types/enums';
import { formatMagnitude } from '../units/measurementLabels';

export const WEATHER_UNAVAILABLE_TEXT = 'Weather unavailable — enter manually';

/** Returns "31°" or "−5°". */
export function formatDegrees(tempC: number, units: UnitSystem): string {
  return `${formatMagnitude(tempC, 'temperature', units, 0).replace('-', '−')}°`;
}

/** `failureCode` is the ServiceFailure code of a weather request. */
export function describeWeatherFailure(failureCode: string): string {
  if (failureCode === 'offline') return "You're offline.";
  if (failureCode === 'noData') return 'There is no weather on record for that hour.';
  if (failureCode === 'notConfigured') return "Live weather isn't set up in this build.";
  return "The weather service didn't answer.";
}
