// Geocentric positions of the sun and moon from truncated series. Angles are in degrees unless named otherwise.
import { RADIANS_PER_DEGREE } from '../arithmetic';
import { DAY_LENGTH_MS } from '../time/durations';
import {
  LUNAR_DISTANCE_TERMS,
  LUNAR_LATITUDE_TERMS,
  LUNAR_LONGITUDE_TERMS,
  type LunarTerm,
} from './lunarTerms';

export interface BodyPosition {
  /** Greenwich hour angle. It is not reduced modulo 360, so it increases monotonically with time. */
  hourAngle: number;
  declination: number;
  /** Geocentric altitude of the centre when the upper limb touches the refracted horizon. */
  horizonAltitude: number;
}

const J2000_MS = Date.UTC(2000, 0, 1, 12);
const DAYS_PER_CENTURY = 36_525;
const EARTH_RADIUS_KM = 6378.14;
const MEAN_LUNAR_DISTANCE_KM = 385_000.56;
const MOON_TO_EARTH_RADIUS_RATIO = 0.2725;
const HORIZON_REFRACTION = 34 / 60;
const SOLAR_SEMIDIAMETER = 16 / 60;
// Terrestrial time minus universal time. An error of 70 s here moves a lunar event by under 3 s.
const DELTA_T_MS = 69_000;

export const computeSine = (degrees: number): number => Math.sin(degrees * RADIANS_PER_DEGREE);
export const computeCosine = (degrees: number): number => Math.cos(degrees * RADIANS_PER_DEGREE);

function toJulianCenturies(timeMs: number): number {
  return (timeMs + DELTA_T_MS - J2000_MS) / DAY_LENGTH_MS / DAYS_PER_CENTURY;
}

function convertFromEcliptic(
  timeMs: number,
  longitude: number,
  latitude: number,
  horizonAltitude: number,
): BodyPosition {
  const obliquity = 23.439291 - 0.0130042 * toJulianCenturies(timeMs);
  const x = computeCosine(latitude) * computeCosine(longitude);
  const eclipticY = computeCosine(latitude) * computeSine(longitude);
  const y = eclipticY * computeCosine(obliquity) - computeSine(latitude) * computeSine(obliquity);
  const z = eclipticY * computeSine(obliquity) + computeSine(latitude) * computeCosine(obliquity);
  const reducedAscension = Math.atan2(y, x) / RADIANS_PER_DEGREE;
  // Keep the right ascension in the same revolution as the unreduced longitude.
  const rightAscension = reducedAscension + 360 * Math.round((longitude - reducedAscension) / 360);
  const siderealAngle = 280.46061837 + (360.98564736629 * (timeMs - J2000_MS)) / DAY_LENGTH_MS;
  return {
    hourAngle: siderealAngle - rightAscension,
    declination: Math.asin(z) / RADIANS_PER_DEGREE,
    horizonAltitude,
  };
}

export function computeSunPosition(timeMs: number): BodyPosition {
  const centuries = toJulianCenturies(timeMs);
  const meanLongitude = 280.46646 + 36000.76983 * centuries;
  const meanAnomaly = 357.52911 + 35999.05029 * centuries;
  const equationOfCenter =
    (1.914602 - 0.004817 * centuries) * computeSine(meanAnomaly) + 0.019993 * computeSine(2 * meanAnomaly);
  const aberration = 0.00569;
  return convertFromEcliptic(
    timeMs,
    meanLongitude + equationOfCenter - aberration,
    0,
    -HORIZON_REFRACTION - SOLAR_SEMIDIAMETER,
  );
}

export function computeMoonPosition(timeMs: number): BodyPosition {
  const centuries = toJulianCenturies(timeMs);
  const meanLongitude = 218.3164477 + 481267.88123421 * centuries;
  const elongation = (297.8501921 + 445267.1114034 * centuries) % 360;
  const solarAnomaly = (357.5291092 + 35999.0502909 * centuries) % 360;
  const lunarAnomaly = (134.9633964 + 477198.8675055 * centuries) % 360;
  const latitudeArgument = (93.272095 + 483202.0175233 * centuries) % 360;

  function sumTerms(terms: readonly LunarTerm[], computeWave: (degrees: number) => number): number {
    return terms.reduce(
      (sum, { d, m, mPrime, f, amplitude }) =>
        sum +
        amplitude *
          computeWave(d * elongation + m * solarAnomaly + mPrime * lunarAnomaly + f * latitudeArgument),
      0,
    );
  }

  const distanceKm = MEAN_LUNAR_DISTANCE_KM + sumTerms(LUNAR_DISTANCE_TERMS, computeCosine);
  const parallax = Math.asin(EARTH_RADIUS_KM / distanceKm) / RADIANS_PER_DEGREE;
  return convertFromEcliptic(
    timeMs,
    meanLongitude + sumTerms(LUNAR_LONGITUDE_TERMS, computeSine),
    sumTerms(LUNAR_LATITUDE_TERMS, computeSine),
    parallax * (1 - MOON_TO_EARTH_RADIUS_RATIO) - HORIZON_REFRACTION,
  );
}
