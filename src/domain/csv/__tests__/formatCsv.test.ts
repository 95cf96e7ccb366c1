import fc from 'fast-check';
import Papa from 'papaparse';
import { formatCsvRows } from '../formatCsv';

const textArbitrary = fc.string({ unit: fc.constantFrom(...'=+-@ \t\r\n",;|a1ñ🦌') });

function formatAndParse(row) {
  return Papa.parse(formatCsvRows([row]), { delimiter: ',', newline: '\r\n', skipEmptyLines: true }).data;
}

it.each(['=1+1', '+1', '-5 at dawn', '@stand', '=SUM(1,\n2)', '\t=1+1', ' =1+1', '\r\n=1+1'])(
  'prefixes %j with an apostrophe',
  text => {
    expect(formatAndParse([text])).toEqual([[`'${text}`]]);
  },
);

it('keeps any text in its own field, changed by at most a leading apostrophe', () => {
  fc.assert(
    fc.property(textArbitrary, text => {
      const rows = formatAndParse(['before', text, 'after']);

      expect(rows.map(row => row.map(field => field.replace(/^'/, '')))).toEqual([['before', text, 'after']]);
    }),
  );
});

it('writes any number without losing precision', () => {
  fc.assert(
    fc.property(fc.double({ noNaN: true, noDefaultInfinity: true }), value => {
      expect(formatCsvRows([[value]])).toBe(`${value}\r\n`);
    }),
  );
});
