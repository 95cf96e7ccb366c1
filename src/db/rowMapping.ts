// Conversions between entities and rows, for the tables in which they differ.
import type { Insertable, Selectable } from 'kysely';
import { computeMoonPhase, getMoonBand } from '../domain/astronomy/moonPhase';
import { formatLocationName } from '../domain/geography';
import { getSpeciesProfile, listSpeciesSearchKeys } from '../domain/species';
import { toSearchKey } from '../domain/text';
import { getSeasonStartYear } from '../domain/time/seasons';
import { getElapsedMs, toWallClock, toZonedDate } from '../domain/time/zonedTime';
import { classifyWind } from '../domain/wind';
import type { Sighting, Sign, Spot, Trip, Weather } from '../types/entities';
import type { SightingTable, SignTable, SpotTable, TripTable, WeatherTable } from './tables';

export function fromSpotRow({ tripCount, ...spot }: Selectable<SpotTable>): Spot {
  return spot;
}

export function createTripSearchKey(targetSpecies: string, locationLabel: string): string {
  return [...listSpeciesSearchKeys(getSpeciesProfile(targetSpecies)), toSearchKey(locationLabel)].join(' ');
}

export function toTripRow(trip: Trip): Insertable<TripTable> {
  const startDate = toZonedDate(trip.startAt, trip.timeZone);
  return {
    ...trip,
    scents: JSON.stringify(trip.scents),
    calls: JSON.stringify(trip.calls),
    decoys: JSON.stringify(trip.decoys),
    rattling: trip.rattling === null ? null : Number(trip.rattling),
    seasonStartYear: getSeasonStartYear(startDate),
    moonBand: getMoonBand(computeMoonPhase(startDate, trip.timeZone)),
    durationMs: trip.endAt === null ? null : getElapsedMs(trip.startAt, trip.endAt),
    searchKey: createTripSearchKey(trip.targetSpecies, formatLocationName(trip)),
  };
}

export function fromTripRow(row: Selectable<TripTable>): Trip {
  const { seasonStartYear, moonBand, durationMs, searchKey, ...rowWithoutDerived } = row;
  const { seenCount, targetSeenCount, harvestCount, measuredWindDir, pressureTrend, ...fields } =
    rowWithoutDerived;
  return {
    ...fields,
    scents: JSON.parse(row.scents),
    calls: JSON.parse(row.calls),
    decoys: JSON.parse(row.decoys),
    rattling: row.rattling === null ? null : row.rattling === 1,
  };
}

export function toWeatherRow(weather: Weather): WeatherTable {
  return { ...weather, isOutdated: Number(weather.isOutdated), measuredWindDir: classifyWind(weather) };
}

export function fromWeatherRow({ measuredWindDir, ...fields }: WeatherTable): Weather {
  return { ...fields, isOutdated: fields.isOutdated === 1 };
}

export function toSightingRow(sighting: Sighting, tripTimeZone: string): SightingTable {
  return { ...sighting, localHour: toWallClock(sighting.seenAt, tripTimeZone).getUTCHours() };
}

export function fromSightingRow({ localHour, ...sighting }: SightingTable): Sighting {
  return sighting;
}

export function toSignRow(sign: Sign): SignTable {
  return { ...sign, types: JSON.stringify(sign.types) };
}

export function fromSignRow(row: SignTable): Sign {
  return { ...row, types: JSON.parse(row.types) };
}
