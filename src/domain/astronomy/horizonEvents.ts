import type { Coordinates } from '../../types/entities';
import { DAY_LENGTH_MS, MINUTE_MS } from '../time/durations';
import { computeCosine, computeSine, type BodyPosition } from './ephemeris';

export type BodyTrajectory = (timeMs: number) => BodyPosition;

interface HorizonCrossings {
  riseMs: number | null;
  setMs: number | null;
  isUpAtStart: boolean;
}

const SAMPLE_SPACING_MS = DAY_LENGTH_MS / 2;
const MIN_SCAN_STEP_MS = 4 * MINUTE_MS;
// Upper bounds on the rates of the hour angle and the declination, in radians per millisecond.
const MAX_HOUR_ANGLE_RATE = 6.31 / DAY_LENGTH_MS;
const MAX_DECLINATION_RATE = 0.14 / DAY_LENGTH_MS;

/** Evaluates `computePosition` three times and returns its quadratic interpolation for the day around `centerMs`. */
export function interpolateTrajectory(computePosition: BodyTrajectory, centerMs: number): BodyTrajectory {
  const before = computePosition(centerMs - SAMPLE_SPACING_MS);
  const center = computePosition(centerMs);
  const after = computePosition(centerMs + SAMPLE_SPACING_MS);
  return timeMs => {
    const x = (timeMs - centerMs) / SAMPLE_SPACING_MS;
    return {
      hourAngle: interpolateQuadratic(before.hourAngle, center.hourAngle, after.hourAngle, x),
      declination: interpolateQuadratic(before.declination, center.declination, after.declination, x),
      horizonAltitude: interpolateQuadratic(
        before.horizonAltitude,
        center.horizonAltitude,
        after.horizonAltitude,
        x,
      ),
    };
  };
}

/** The samples are at x = -1, 0 and 1. */
function interpolateQuadratic(before: number, center: number, after: number, x: number): number {
  return center + (x * (after - before + x * (after + before - 2 * center))) / 2;
}

/** Returns the first rise and the first set in [startMs, endMs). */
export function findHorizonCrossings(
  getPosition: BodyTrajectory,
  { lat, lon }: Coordinates,
  startMs: number,
  endMs: number,
): HorizonCrossings {
  const latitudeSine = computeSine(lat);
  const latitudeCosine = computeCosine(lat);
  const maxHeightRate = latitudeCosine * MAX_HOUR_ANGLE_RATE + MAX_DECLINATION_RATE;

  /** Returns sin(altitude) − sin(horizonAltitude), which is positive while the body is up. */
  function computeHeight(timeMs: number): number {
    const { hourAngle, declination, horizonAltitude } = getPosition(timeMs);
    return (
      latitudeSine * computeSine(declination) +
      latitudeCosine * computeCosine(declination) * computeCosine(hourAngle + lon) -
      computeSine(horizonAltitude)
    );
  }

  let timeMs = startMs;
  let height = computeHeight(timeMs);
  const crossings: HorizonCrossings = { riseMs: null, setMs: null, isUpAtStart: height > 0 };
  while (timeMs < endMs && (crossings.riseMs === null || crossings.setMs === null)) {
    // height cannot reach 0 sooner than |height| / maxHeightRate, so only a minimum step contains a crossing.
    const nextTimeMs = Math.min(endMs, timeMs + Math.max(MIN_SCAN_STEP_MS, Math.abs(height) / maxHeightRate));
    const nextHeight = computeHeight(nextTimeMs);
    const crossingMs = timeMs + ((nextTimeMs - timeMs) * height) / (height - nextHeight);
    if (height <= 0 && nextHeight > 0) crossings.riseMs ??= crossingMs;
    if (height > 0 && nextHeight <= 0) crossings.setMs ??= crossingMs;
    timeMs = nextTimeMs;
    height = nextHeight;
  }
  return crossings;
}

/** Returns the time nearest `centerMs` at which the local hour angle is `targetHourAngle`: 0 for the upper transit, 180 for the lower. */
export function findNearestTransit(
  getPosition: BodyTrajectory,
  lon: number,
  centerMs: number,
  targetHourAngle: number,
): number {
  const getAngleError = (timeMs: number): number => getPosition(timeMs).hourAngle + lon - targetHourAngle;
  const revolutionOffset = 360 * Math.round(getAngleError(centerMs) / 360);
  const degreesPerMs = (getAngleError(centerMs + MINUTE_MS) - getAngleError(centerMs)) / MINUTE_MS;
  const refineEstimate = (timeMs: number): number =>
    timeMs - (getAngleError(timeMs) - revolutionOffset) / degreesPerMs;
  return refineEstimate(refineEstimate(centerMs));
}
