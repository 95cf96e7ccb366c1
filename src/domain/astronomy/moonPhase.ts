import type { LocalDate } from '../../types/entities';
import { getModulo } from '../arithmetic';
import { DAY_LENGTH_MS } from '../time/durations';
import { toInstant } from '../time/zonedTime';

const UNIX_EPOCH_JULIAN_DAY = 2440587.5;
const NEW_MOON_JULIAN_DAY = 2451550.1;
const SYNODIC_MONTH_DAYS = 29.530588;

/** Indexed by moon band. */
export const MOON_BAND_NAMES = [
  'New Moon',
  'Waxing Crescent',
  'First Quarter',
  'Waxing Gibbous',
  'Full Moon',
  'Waning Gibbous',
  'Last Quarter',
  'Waning Crescent',
] as const;

/** Returns the phase in [0, 1) at local noon of `date`; 0 is new and 0.5 is full. */
export function computeMoonPhase(date: LocalDate, timeZone: string): number {
  const julianDay = Date.parse(toInstant(date, '12:00', timeZone)) / DAY_LENGTH_MS + UNIX_EPOCH_JULIAN_DAY;
  return getModulo((julianDay - NEW_MOON_JULIAN_DAY) / SYNODIC_MONTH_DAYS, 1);
}

export function getIlluminationPct(moonPhase: number): number {
  return ((1 - Math.cos(2 * Math.PI * moonPhase)) / 2) * 100;
}

export function getMoonBand(moonPhase: number): number {
  return Math.round(moonPhase * MOON_BAND_NAMES.length) % MOON_BAND_NAMES.length;
}

export function getMoonBandName(moonBand: number): string {
  return MOON_BAND_NAMES[moonBand] as string;
}
