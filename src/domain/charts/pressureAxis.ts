import type { UnitSystem } from '../../types/enums';
import { toDisplayValue, toStoredValue } from '../units/unitDefinitions';

interface PressureTick {
  pressureHpa: number;
  label: string;
}

const TICK_FORMATS: Record<UnitSystem, { step: number; decimalCount: number }> = {
  imperial: { step: 0.1, decimalCount: 1 },
  metric: { step: 2, decimalCount: 0 },
};

/** Returns two distinct ticks, round in `units`, that enclose the non-empty `pressuresHpa`. */
export function computePressureTicks(
  pressuresHpa: readonly number[],
  units: UnitSystem,
): { lower: PressureTick; upper: PressureTick } {
  const { step, decimalCount } = TICK_FORMATS[units];
  const stepCounts = pressuresHpa.map(pressureHpa => toDisplayValue(pressureHpa, 'pressure', units) / step);
  const lowerStepCount = Math.floor(Math.min(...stepCounts));
  const upperStepCount = Math.max(Math.ceil(Math.max(...stepCounts)), lowerStepCount + 1);
  const createTick = (displayValue: number): PressureTick => ({
    pressureHpa: toStoredValue(displayValue, 'pressure', units),
    label: displayValue.toFixed(decimalCount),
  });
  return { lower: createTick(lowerStepCount * step), upper: createTick(upperStepCount * step) };
}
