import type { Coordinates } from '../../types/entities';
import type { UnitSystem } from '../../types/enums';
import { clampToRange } from '../arithmetic';
import { measureBearingDeg, measureDistanceMeters, METERS_PER_YARD } from '../geography';
import { toDisplayValue } from '../units/unitDefinitions';

interface StandDiagramLayout<Item> {
  /** The distance between rings, in yards or metres. */
  ringSpacing: number;
  placements: { item: Item; bearingDeg: number; ringCount: number }[];
}

const RING_SPACINGS = [50, 100, 200];
const MAX_RING_SPACING = 400;
// A nearer pin would cover the stand; a farther one would leave the header.
const MIN_RING_COUNT = 0.8;
const MAX_RING_COUNT = 2;

/** Chooses the smallest ring spacing that shows every pin, and places each pin in ring units. */
export function layOutStandDiagram<Item extends { pin: Coordinates | null }>(
  stand: Coordinates,
  items: Item[],
  units: UnitSystem,
): StandDiagramLayout<Item> {
  const offsets = items.flatMap(item => {
    if (!item.pin) return [];
    const distance = toDisplayValue(
      measureDistanceMeters(stand, item.pin) / METERS_PER_YARD,
      'distance',
      units,
    );
    return distance === 0 ? [] : [{ item, distance, bearingDeg: measureBearingDeg(stand, item.pin) }];
  });
  const ringSpacing =
    RING_SPACINGS.find(spacing => offsets.every(({ distance }) => distance <= spacing * MAX_RING_COUNT)) ??
    MAX_RING_SPACING;
  return {
    ringSpacing,
    placements: offsets.map(({ distance, ...offset }) => ({
      ...offset,
      ringCount: clampToRange(distance / ringSpacing, MIN_RING_COUNT, MAX_RING_COUNT),
    })),
  };
}
