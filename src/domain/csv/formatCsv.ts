import { tzOffset } from '@date-fns/tz';
import Papa from 'papaparse';
import type { EntityTable, IsoInstant, Trip } from '../../types/entities';
import { computeMoonPhase, getIlluminationPct, getMoonBand, getMoonBandName } from '../astronomy/moonPhase';
import { MINUTE_MS } from '../time/durations';
import { offsetInstant, toZonedDate } from '../time/zonedTime';
import { CSV_LAYOUTS, INSTANT_COLUMNS, type CsvTrip } from './csvLayouts';

// Without it, Excel reads the file in the system's legacy code page.
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_BREAK = '\r\n';
// Papa Parse's default pattern misses a formula that contains a line break.
const FORMULA_PATTERN = /^\s*[=+\-@]/;

/** Returns "2026-11-03T06:00:00-06:00". */
function formatInstantWithOffset(instant: IsoInstant, timeZone: string): string {
  const offsetMs = Math.round(tzOffset(timeZone, new Date(instant))) * MINUTE_MS;
  const offsetText = new Date(Math.abs(offsetMs)).toISOString().slice(11, 16);
  return `${offsetInstant(instant, offsetMs).slice(0, 19)}${offsetMs < 0 ? '-' : '+'}${offsetText}`;
}

export function toCsvTrip(trip: Trip, weatherId: string | null): CsvTrip {
  const moonPhase = computeMoonPhase(toZonedDate(trip.startAt, trip.timeZone), trip.timeZone);
  return {
    ...trip,
    weatherId,
    moonPhase,
    illuminationPct: getIlluminationPct(moonPhase),
    phaseName: getMoonBandName(getMoonBand(moonPhase)),
  };
}

/** Returns the values of `record` in column order, with its instants at the offset of `timeZone`. */
export function toCsvRow(table: EntityTable, record: object, timeZone: string): unknown[] {
  return CSV_LAYOUTS[table].columns.map(column => {
    const value = (record as Record<string, unknown>)[column];
    if (Array.isArray(value)) return value.join('|');
    const isInstant = typeof value === 'string' && INSTANT_COLUMNS.has(column);
    return isInstant ? formatInstantWithOffset(value, timeZone) : value;
  });
}

/** `rows` must not be empty. Text that a spreadsheet would evaluate gets a leading apostrophe. */
export function formatCsvRows(rows: unknown[][]): string {
  return Papa.unparse(rows, { newline: LINE_BREAK, escapeFormulae: FORMULA_PATTERN }) + LINE_BREAK;
}

export function formatCsvHeader(table: EntityTable): string {
  return BYTE_ORDER_MARK + formatCsvRows([CSV_LAYOUTS[table].columns]);
}
