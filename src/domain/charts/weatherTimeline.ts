import type { HourlyWeatherPoint, IsoInstant } from '../../types/entities';
import type { UnitSystem } from '../../types/enums';
import { formatWindReading } from '../recordLabels';
import { HOUR_MS } from '../time/durations';
import { formatZonedTime } from '../time/timeLabels';
import { getElapsedMs, offsetInstant } from '../time/zonedTime';
import { formatMeasurement } from '../units/measurementLabels';
import { DISPLAY_UNITS } from '../units/unitDefinitions';
import { findNearestSample } from '../weather/weatherReports';
import { classifyWind } from '../wind';

const COLUMN_HOUR_OFFSETS = [-3, 0, 3, 6, 9, 12, 15, 18];
/** In hours from the marker. It extends half a column beyond the first and last of COLUMN_HOUR_OFFSETS. */
export const TIMELINE_DOMAIN: [number, number] = [-4.5, 19.5];

export interface TimelineHour extends HourlyWeatherPoint {
  hourOffset: number;
}

interface WeatherTimeline {
  /** One for each whole hour of TIMELINE_DOMAIN; an hour without a point has null values. */
  hours: TimelineHour[];
  /** The hours that have a wind reading and a label below the plot. */
  columns: TimelineHour[];
}

const NULL_MEASUREMENTS = { tempC: null, pressureHpa: null, windSpeedKph: null, windDirDeg: null };

/** `hourOffset` 0 is the point nearest `markerAt`. */
export function createWeatherTimeline(
  points: readonly HourlyWeatherPoint[],
  markerAt: IsoInstant,
): WeatherTimeline {
  const originAt = findNearestSample(points, markerAt)?.time ?? markerAt;
  const pointByOffset = new Map(
    points.map(point => [Math.round(getElapsedMs(originAt, point.time) / HOUR_MS), point]),
  );
  const [domainStart, domainEnd] = TIMELINE_DOMAIN;
  const hours = Array.from({ length: domainEnd - domainStart }, (_, index) => {
    const hourOffset = Math.ceil(domainStart) + index;
    const time = offsetInstant(originAt, hourOffset * HOUR_MS);
    return { hourOffset, time, ...NULL_MEASUREMENTS, ...pointByOffset.get(hourOffset) };
  });
  return { hours, columns: hours.filter(hour => COLUMN_HOUR_OFFSETS.includes(hour.hourOffset)) };
}

/** Returns "9a" or "12p". */
export function formatCompactHour(time: IsoInstant, timeZone: string): string {
  return formatZonedTime(time, timeZone)
    .replace(/:\d\d ([AP])M/, '$1')
    .toLowerCase();
}

/** Returns the text alternative of the chart, which is empty when there is no pressure or wind to draw. */
export function describeWeatherTimeline(
  { hours, columns }: WeatherTimeline,
  timeZone: string,
  units: UnitSystem,
): string {
  const pressureReadings = hours
    .flatMap(({ time, pressureHpa }) => (pressureHpa === null ? [] : [{ time, pressureHpa }]))
    .sort((first, second) => first.pressureHpa - second.pressureHpa)
    .map(
      hour =>
        `${formatMeasurement(hour.pressureHpa, 'pressure', units)} at ${formatZonedTime(hour.time, timeZone)}`,
    );
  const windReadings = columns.flatMap(column => {
    const reading = formatWindReading(classifyWind(column), column.windSpeedKph, units);
    return reading ? [`${reading} at ${formatZonedTime(column.time, timeZone)}`] : [];
  });
  return [
    pressureReadings.length > 0 &&
      `Pressure: low of ${pressureReadings[0]}, high of ${pressureReadings.at(-1)}.`,
    windReadings.length > 0 && `Wind in ${DISPLAY_UNITS.speed[units].symbol}: ${windReadings.join(', ')}.`,
  ]
    .filter(Boolean)
    .join(' ');
}
