import { z } from 'zod';
import type { UnitSystem } from '../../types/enums';
import { formatMagnitude, formatMeasurement } from '../units/measurementLabels';
import { parseTypedNumber } from '../units/parseTypedNumber';
import { DISPLAY_UNITS, isMeasuredInInches, toStoredValue, type Quantity } from '../units/unitDefinitions';
import { getMeasurementLabel } from './measurementRules';

interface TypedMeasurement {
  text: string;
  units: UnitSystem;
}

/** An untouched field holds its stored value, so that saving does not round it; an edited field holds its text. */
export type MeasurementInput = number | null | TypedMeasurement;

export interface MeasurementRule {
  label: string;
  metricLabel?: string;
  quantity: Quantity;
  /** The limits are in stored units. */
  minimum: number;
  maximum: number;
}

// Absorbs floating-point error when a limit is typed in the other unit system, such as 914.4 m for 1000 yd.
export const CONVERSION_TOLERANCE = 1e-9;

export function formatMeasurementInput(
  input: MeasurementInput,
  quantity: Quantity,
  units: UnitSystem,
): string {
  if (input === null) return '';
  return typeof input === 'number' ? formatMagnitude(input, quantity, units) : input.text;
}

/** Returns the value in stored units, or null when the text is empty or not a number. Limits are not checked. */
export function parseMeasurement(input: MeasurementInput, quantity: Quantity): number | null {
  if (input === null || typeof input === 'number') return input;
  const displayValue = parseTypedNumber(
    input.text.trim().replace(DISPLAY_UNITS[quantity][input.units].suffixPattern, ''),
  );
  return displayValue === null ? null : toStoredValue(displayValue, quantity, input.units);
}

function describeExpectedFormat(quantity: Quantity, units: UnitSystem): string {
  if (quantity === 'count') return 'Enter a whole number.';
  if (isMeasuredInInches(quantity, units)) return 'Enter inches, like 10.5 or 10 3/8.';
  return `Enter a number in ${DISPLAY_UNITS[quantity][units].symbol}.`;
}

function findMeasurementError(input: MeasurementInput, rule: MeasurementRule): string | null {
  if (input === null || typeof input === 'number' || input.text.trim() === '') return null;
  const { quantity, minimum, maximum } = rule;
  const label = getMeasurementLabel(rule, input.units);
  const value = parseMeasurement(input, quantity);
  if (value === null || (quantity === 'count' && !Number.isInteger(value)))
    return describeExpectedFormat(quantity, input.units);
  if (minimum === 0 && value < 0) return `${label} can't be negative.`;
  if (value < minimum - CONVERSION_TOLERANCE)
    return `${label} must be at least ${formatMeasurement(minimum, quantity, input.units)}.`;
  if (value > maximum + CONVERSION_TOLERANCE)
    return `${label} can't be over ${formatMeasurement(maximum, quantity, input.units)}.`;
  return null;
}

export function createMeasurementSchema(rule: MeasurementRule): z.ZodType<number | null, MeasurementInput> {
  return z.custom<MeasurementInput>().transform((input, context) => {
    const message = findMeasurementError(input, rule);
    if (message !== null) {
      // `continue` lets the cross-field rules of the parent schema report in the same pass.
      context.addIssue({ code: 'custom', message, continue: true });
      return null;
    }
    const value = parseMeasurement(input, rule.quantity);
    return value === null ? null : Math.min(value, rule.maximum);
  });
}
