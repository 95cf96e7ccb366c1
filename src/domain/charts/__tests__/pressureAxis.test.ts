import fc from 'fast-check';
import { UNIT_SYSTEMS } from '../../../types/enums';
import { computePressureTicks } from '../pressureAxis';

it.each([
  ['imperial', '30.1', '30.3'],
  ['metric', '1020', '1026'],
])('labels round %s ticks', (units, lowerLabel, upperLabel) => {
  expect(computePressureTicks([1020.4, 1025.1], units)).toMatchObject({
    lower: { label: lowerLabel },
    upper: { label: upperLabel },
  });
});

it('returns distinct ticks for a constant pressure', () => {
  const { lower, upper } = computePressureTicks([1020, 1020], 'metric');
  expect([lower.pressureHpa, upper.pressureHpa]).toEqual([1020, 1022]);
});

it('encloses every pressure', () => {
  const pressuresArbitrary = fc.array(fc.double({ min: 870, max: 1085, noNaN: true }), { minLength: 1 });
  fc.assert(
    fc.property(pressuresArbitrary, fc.constantFrom(...UNIT_SYSTEMS), (pressuresHpa, units) => {
      const { lower, upper } = computePressureTicks(pressuresHpa, units);
      expect(lower.pressureHpa).toBeLessThan(Math.min(...pressuresHpa) + 1e-9);
      expect(upper.pressureHpa).toBeGreaterThan(Math.max(...pressuresHpa) - 1e-9);
    }),
  );
});
