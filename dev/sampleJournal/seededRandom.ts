import uuid from 'react-native-uuid';
import seedrandom from 'seedrandom';

export interface SeededRandom {
  /** Both limits are inclusive. */
  drawInteger(minimum: number, maximum: number): number;
  drawBoolean(probability: number): boolean;
  drawItem<Item>(items: readonly Item[]): Item;
  drawUuid(): string;
}

export function createSeededRandom(seed: string): SeededRandom {
  const drawFraction = seedrandom.alea(seed);
  const drawInteger = (minimum: number, maximum: number): number =>
    minimum + Math.floor(drawFraction() * (maximum - minimum + 1));
  return {
    drawInteger,
    drawBoolean: probability => drawFraction() < probability,
    drawItem: items => items[drawInteger(0, items.length - 1)] as (typeof items)[number],
    drawUuid: () => uuid.v4({ random: Array.from({ length: 16 }, () => drawInteger(0, 255)) }),
  };
}
