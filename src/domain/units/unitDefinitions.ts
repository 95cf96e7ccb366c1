import type { UnitSystem } from '../../types/enums';
import { METERS_PER_YARD } from '../geography';

/** The stored units are °C, hPa, km/h, yd, lb and in. An antler score is in inches in both systems. */
export type Quantity =
  'temperature' | 'pressure' | 'speed' | 'distance' | 'weight' | 'length' | 'score' | 'percentage' | 'count';

export interface DisplayUnit {
  symbol: string;
  /** displayValue = storedValue × factor + offset */
  factor: number;
  offset: number;
  decimalCount: number;
  /** Matches the unit when it is typed after the number. */
  suffixPattern: RegExp;
}

function defineUnit(
  symbol: string,
  factor: number,
  decimalCount: number,
  suffixes: string,
  offset = 0,
): DisplayUnit {
  return { symbol, factor, offset, decimalCount, suffixPattern: new RegExp(`(${suffixes})\\.?$`, 'i') };
}

const INCH = defineUnit('in', 1, 2, 'in|inch|inches|["”″]');
const PERCENT = defineUnit('%', 1, 0, '%');
const UNITLESS = defineUnit('', 1, 0, 'pts?|points?');

export const DISPLAY_UNITS: Record<Quantity, Record<UnitSystem, DisplayUnit>> = {
  temperature: {
    imperial: defineUnit('°F', 1.8, 1, '°? ?f|°', 32),
    metric: defineUnit('°C', 1, 1, '°? ?c|°'),
  },
  pressure: {
    imperial: defineUnit('inHg', 1 / 33.8638866667, 2, 'inhg|in'),
    metric: defineUnit('hPa', 1, 1, 'hpa|mb|mbar'),
  },
  speed: {
    imperial: defineUnit('mph', 1 / 1.609344, 1, 'mph'),
    metric: defineUnit('km/h', 1, 1, 'km/?h|kph'),
  },
  distance: {
    imperial: defineUnit('yd', 1, 1, 'yds?|yards?'),
    metric: defineUnit('m', METERS_PER_YARD, 1, 'm|meters?|metres?'),
  },
  weight: {
    imperial: defineUnit('lb', 1, 1, 'lbs?|pounds?'),
    metric: defineUnit('kg', 0.45359237, 1, 'kgs?|kilos?'),
  },
  length: { imperial: INCH, metric: defineUnit('cm', 2.54, 1, 'cm') },
  score: { imperial: INCH, metric: INCH },
  percentage: { imperial: PERCENT, metric: PERCENT },
  count: { imperial: UNITLESS, metric: UNITLESS },
};

export function toDisplayValue(storedValue: number, quantity: Quantity, units: UnitSystem): number {
  const { factor, offset } = DISPLAY_UNITS[quantity][units];
  return storedValue * factor + offset;
}

export function toStoredValue(displayValue: number, quantity: Quantity, units: UnitSystem): number {
  const { factor, offset } = DISPLAY_UNITS[quantity][units];
  return (displayValue - offset) / factor;
}

export function isMeasuredInInches(quantity: Quantity, units: UnitSystem): boolean {
  return DISPLAY_UNITS[quantity][units] === INCH;
}
