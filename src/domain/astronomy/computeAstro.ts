import type { Astro, Coordinates, IsoInstant, LocalDate, TimeWindow } from '../../types/entities';
import { HOUR_MS, MINUTE_MS } from '../time/durations';
import { offsetDate, toInstant } from '../time/zonedTime';
import { computeMoonPosition, computeSunPosition } from './ephemeris';
import { findHorizonCrossings, findNearestTransit, interpolateTrajectory } from './horizonEvents';
import { computeMoonPhase, getIlluminationPct, getMoonBand, getMoonBandName } from './moonPhase';

export interface AstroRequest extends Coordinates {
  date: LocalDate;
  timeZone: string;
}

const MAJOR_HALF_WIDTH_MS = HOUR_MS;
const MINOR_HALF_WIDTH_MS = 30 * MINUTE_MS;
const TRANSIT_HOUR_ANGLES = [0, 180];

function toWholeSecondInstant(timeMs: number): IsoInstant {
  return new Date(Math.round(timeMs / 1000) * 1000).toISOString();
}

function createWindows(centerTimesMs: (number | null)[], halfWidthMs: number): TimeWindow[] {
  return centerTimesMs
    .filter(centerMs => centerMs !== null)
    .sort((first, second) => first - second)
    .map(centerMs => ({
      start: toWholeSecondInstant(centerMs - halfWidthMs),
      end: toWholeSecondInstant(centerMs + halfWidthMs),
    }));
}

/** Computes the sun, moon and solunar windows of the local day `date`. An event that does not occur is null. */
export function computeAstro({ date, lat, lon, timeZone }: AstroRequest): Astro {
  if (!(Math.abs(lat) <= 90)) throw new RangeError(`lat must be in [-90, 90], received ${lat}`);
  if (!(Math.abs(lon) <= 180)) throw new RangeError(`lon must be in [-180, 180], received ${lon}`);

  const startMs = Date.parse(toInstant(date, '00:00', timeZone));
  const noonMs = Date.parse(toInstant(date, '12:00', timeZone));
  const endMs = Date.parse(toInstant(offsetDate(date, 1), '00:00', timeZone));
  const moonTrajectory = interpolateTrajectory(computeMoonPosition, noonMs);
  const sun = findHorizonCrossings(
    interpolateTrajectory(computeSunPosition, noonMs),
    { lat, lon },
    startMs,
    endMs,
  );
  const moon = findHorizonCrossings(moonTrajectory, { lat, lon }, startMs, endMs);
  const transitTimesMs = TRANSIT_HOUR_ANGLES.map(hourAngle =>
    findNearestTransit(moonTrajectory, lon, noonMs, hourAngle),
  );
  const moonPhase = computeMoonPhase(date, timeZone);
  const initialSunState = sun.isUpAtStart ? 'day' : 'night';

  return {
    date,
    lat,
    lon,
    moonPhase,
    illuminationPct: getIlluminationPct(moonPhase),
    phaseName: getMoonBandName(getMoonBand(moonPhase)),
    sunrise: sun.riseMs === null ? null : toWholeSecondInstant(sun.riseMs),
    sunset: sun.setMs === null ? null : toWholeSecondInstant(sun.setMs),
    majorWindows: createWindows(transitTimesMs, MAJOR_HALF_WIDTH_MS),
    minorWindows: createWindows([moon.riseMs, moon.setMs], MINOR_HALF_WIDTH_MS),
    polarState: sun.riseMs === null && sun.setMs === null ? initialSunState : null,
  };
}
