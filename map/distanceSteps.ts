import type { UnitSystem } from '../src/types/enums';

/** A round distance: the length of the scale bar, the side of a grid cell and the interval of the range rings. */
export interface DistanceStep {
  value: number;
  unitSymbol: string;
  meters: number;
}

const MAX_STEP_PIXELS = 104;

function createSteps(unitSymbol: string, metersPerUnit: number, values: number[]): DistanceStep[] {
  return values.map(value => ({ value, unitSymbol, meters: value * metersPerUnit }));
}

const LONG_RANGE_VALUES = [1, 2, 5, 10, 25, 50, 100, 250, 500, 1000, 2500];

/** In ascending order. */
const STEPS_BY_UNITS: Record<UnitSystem, DistanceStep[]> = {
  imperial: [
    ...createSteps('yd', 0.9144, [1, 2, 5, 10, 20, 50, 100, 200]),
    ...createSteps('mi', 1609.344, [0.25, 0.5, ...LONG_RANGE_VALUES]),
  ],
  metric: [
    ...createSteps('m', 1, [1, 2, 5, 10, 20, 50, 100, 200]),
    ...createSteps('km', 1000, [0.5, ...LONG_RANGE_VALUES]),
  ],
};

/** Returns the longest step that spans at most MAX_STEP_PIXELS, or the shortest step when none does. */
export function chooseDistanceStep(metersPerPixel: number, units: UnitSystem): DistanceStep {
  return STEPS_BY_UNITS[units].reduce((chosenStep, step) =>
    step.meters / metersPerPixel <= MAX_STEP_PIXELS ? step : chosenStep,
  );
}

export function formatStepMultiple({ value, unitSymbol }: DistanceStep, multiple: number): string {
  return `${value * multiple} ${unitSymbol}`;
}
