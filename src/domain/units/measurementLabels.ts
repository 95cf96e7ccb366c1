import type { UnitSystem } from '../../types/enums';
import { METERS_PER_YARD } from '../geography';
import { formatInteger } from '../text';
import { DISPLAY_UNITS, isMeasuredInInches, toDisplayValue, type Quantity } from './unitDefinitions';

export const EIGHTH_GLYPHS = ['⅛', '¼', '⅜', '½', '⅝', '¾', '⅞'] as const;

const LONG_RANGE_UNITS: Record<UnitSystem, { symbol: string; meters: number }> = {
  imperial: { symbol: 'mi', meters: 1609.344 },
  metric: { symbol: 'km', meters: 1000 },
};

/** Returns the number without its unit. A whole number of eighths of an inch shows as a fraction. */
export function formatMagnitude(
  storedValue: number,
  quantity: Quantity,
  units: UnitSystem,
  decimalCount = DISPLAY_UNITS[quantity][units].decimalCount,
): string {
  const value = toDisplayValue(storedValue, quantity, units);
  const fractionGlyph = EIGHTH_GLYPHS[(value % 1) * 8 - 1];
  if (fractionGlyph && isMeasuredInInches(quantity, units))
    return `${Math.floor(value) || ''} ${fractionGlyph}`.trim();
  const text = value.toFixed(decimalCount);
  // Inches of mercury conventionally keep their trailing zeros.
  return quantity === 'pressure' && units === 'imperial' ? text : String(Number(text));
}

/** Returns "178 lb" or "131 ⅜ in". */
export function formatMeasurement(
  storedValue: number,
  quantity: Quantity,
  units: UnitSystem,
  decimalCount?: number,
): string {
  return `${formatMagnitude(storedValue, quantity, units, decimalCount)} ${DISPLAY_UNITS[quantity][units].symbol}`.trim();
}

/** Returns "20 yd" below 1 km, else "3.2 mi". */
export function formatRangeMeters(distanceMeters: number, units: UnitSystem): string {
  if (distanceMeters < 1000) return formatMeasurement(distanceMeters / METERS_PER_YARD, 'distance', units, 0);
  const { symbol, meters } = LONG_RANGE_UNITS[units];
  const value = distanceMeters / meters;
  return `${value < 10 ? value.toFixed(1) : formatInteger(value)} ${symbol}`;
}
