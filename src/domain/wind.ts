import type { WeatherMeasurements } from '../types/entities';
import { COMPASS_POINTS, type CompassPoint, type WindDirection } from '../types/enums';
import { getModulo } from './arithmetic';

const CALM_LIMIT_KPH = 2;
const DEGREES_PER_POINT = 45;

type WindMeasurements = Pick<WeatherMeasurements, 'windSpeedKph' | 'windDirDeg'>;

export function toCompassPoint(bearingDeg: number): CompassPoint {
  return COMPASS_POINTS[
    getModulo(Math.round(bearingDeg / DEGREES_PER_POINT), COMPASS_POINTS.length)
  ] as CompassPoint;
}

export function toBearingDeg(point: CompassPoint): number {
  return COMPASS_POINTS.indexOf(point) * DEGREES_PER_POINT;
}

export function getDownwindPoint(windFrom: CompassPoint): CompassPoint {
  return toCompassPoint(toBearingDeg(windFrom) + 180);
}

export function classifyWind({ windSpeedKph, windDirDeg }: WindMeasurements): WindDirection | null {
  if (windSpeedKph !== null && windSpeedKph < CALM_LIMIT_KPH) return 'calm';
  return windDirDeg === null ? null : toCompassPoint(windDirDeg);
}

/** The hunter's own `windDir` takes precedence over the measured wind. */
export function resolveTripWind(
  windDir: WindDirection | null,
  weather: WindMeasurements | null,
): WindDirection | null {
  return windDir ?? (weather && classifyWind(weather));
}
