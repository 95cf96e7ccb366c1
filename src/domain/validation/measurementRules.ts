import type { UnitSystem } from '../../types/enums';
import type { MeasurementRule } from './measurementSchema';

/** Limits in stored units, by entity field. The upper limits other than shotDistanceYd only catch typing errors. */
export const MEASUREMENT_RULES = {
  tempC: { label: 'Temperature', quantity: 'temperature', minimum: -70, maximum: 60 },
  pressureHpa: { label: 'Pressure', quantity: 'pressure', minimum: 850, maximum: 1100 },
  windSpeedKph: { label: 'Wind speed', quantity: 'speed', minimum: 0, maximum: 400 },
  humidityPct: { label: 'Humidity', quantity: 'percentage', minimum: 0, maximum: 100 },
  count: { label: 'Count', quantity: 'count', minimum: 1, maximum: 99_999 },
  distanceYd: { label: 'Distance', quantity: 'distance', minimum: 0, maximum: 10_000 },
  shotDistanceYd: { label: 'Shot distance', quantity: 'distance', minimum: 0, maximum: 1000 },
  weightLb: { label: 'Weight', quantity: 'weight', minimum: 0, maximum: 15_000 },
  points: { label: 'Points', quantity: 'count', minimum: 0, maximum: 99 },
  antlerScore: { label: 'Antler score', quantity: 'score', minimum: 0, maximum: 1000 },
  insideSpreadIn: { label: 'Inside spread', quantity: 'length', minimum: 0, maximum: 200 },
  outsideSpreadIn: { label: 'Outside spread', quantity: 'length', minimum: 0, maximum: 200 },
  beamHeightIn: { label: 'Beam height', quantity: 'length', minimum: 0, maximum: 200 },
  totalInches: {
    label: 'Total inches',
    metricLabel: 'Total length',
    quantity: 'length',
    minimum: 0,
    maximum: 1000,
  },
  beardLengthIn: { label: 'Beard length', quantity: 'length', minimum: 0, maximum: 100 },
} as const satisfies Record<string, MeasurementRule>;

export type MeasurementName = keyof typeof MEASUREMENT_RULES;

export function getMeasurementLabel(
  { label, metricLabel = label }: MeasurementRule,
  units: UnitSystem,
): string {
  return units === 'metric' ? metricLabel : label;
}
