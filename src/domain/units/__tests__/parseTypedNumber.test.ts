import fc from 'fast-check';
import { formatMagnitude, formatRangeMeters } from '../measurementLabels';
import { parseTypedNumber, replaceFraction, toggleMinusSign } from '../parseTypedNumber';
import { DISPLAY_UNITS, toDisplayValue, toStoredValue } from '../unitDefinitions';

it.each([
  ['10.5', 10.5],
  ['10,5', 10.5],
  ['3,5', 3.5],
  ['0,125', 0.125],
  ['.5', 0.5],
  ['12.', 12],
  ['142 3/8', 142.375],
  ['142-3/8', 142.375],
  ['142⅜', 142.375],
  ['3/8', 0.375],
  ['1,050', 1050],
  ['1,013.2', 1013.2],
  ['1.013,2', 1013.2],
  ['1\u202F050', 1050],
  [' 180\u00A0', 180],
  ['１８０', 180],
  ['-5', -5],
  ['−5', -5],
  ['-0', 0],
])('parses %j as %d', (text, expectedValue) => {
  expect(parseTypedNumber(text)).toBe(expectedValue);
});

it.each(['', '-', 'abc', '1.2.3', '1,2,3', '10 5', '1e3', '0x10', 'Infinity', '3/0', '0/0', '1423/8'])(
  'rejects %j',
  text => {
    expect(parseTypedNumber(text)).toBeNull();
  },
);

it('returns a finite number or null for any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'0123456789.,-/ ⅜e') }), text =>
      Number.isFinite(parseTypedNumber(text) ?? 0),
    ),
  );
});

it('parses every formatted number of eighths back to its value', () => {
  fc.assert(
    fc.property(
      fc.nat(8000),
      eighthCount =>
        parseTypedNumber(formatMagnitude(eighthCount / 8, 'length', 'imperial')) === eighthCount / 8,
    ),
  );
});

it('converts every quantity to its display unit and back', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...Object.keys(DISPLAY_UNITS)),
      fc.constantFrom('imperial', 'metric'),
      fc.integer({ min: -100, max: 2000 }),
      (quantity, units, value) => {
        expect(toStoredValue(toDisplayValue(value, quantity, units), quantity, units)).toBeCloseTo(value, 9);
      },
    ),
  );
});

it.each([
  ['142', '⅜', '142 ⅜'],
  ['142.5', '⅛', '142 ⅛'],
  ['142 ⅜', '', '142'],
  ['', '½', '½'],
])('replaces the fraction of %j with %j', (text, glyph, expectedText) => {
  expect(replaceFraction(text, glyph)).toBe(expectedText);
});

it.each([
  ['5', '-5'],
  ['−5', '5'],
  ['', '-'],
])('toggles the sign of %j', (text, expectedText) => {
  expect(toggleMinusSign(text)).toBe(expectedText);
});

it.each([
  [18, 'imperial', '20 yd'],
  [18, 'metric', '18 m'],
  [5150, 'imperial', '3.2 mi'],
  [1_250_000, 'metric', '1,250 km'],
])('formats %d m in %s units as %s', (distanceMeters, units, expectedText) => {
  expect(formatRangeMeters(distanceMeters, units)).toBe(expectedText);
});
