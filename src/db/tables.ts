import type { Generated, Kysely } from 'kysely';
import type { Harvest, Photo, Sighting, Sign, Spot, Trip, Weather, WeatherPoint } from '../types/entities';
import type { PressureTrend, WindDirection } from '../types/enums';

type JsonText = string;
type SqlBoolean = number;

// A `Generated` column is maintained by triggers. The other added columns are derived by the repositories.

export interface SpotTable extends Spot {
  tripCount: Generated<number>;
}

export interface TripTable extends Omit<Trip, 'scents' | 'calls' | 'decoys' | 'rattling'> {
  scents: JsonText;
  calls: JsonText;
  decoys: JsonText;
  rattling: SqlBoolean | null;
  seasonStartYear: number;
  moonBand: number;
  durationMs: number | null;
  searchKey: string;
  /** Sum of `count` over the trip's sightings. */
  seenCount: Generated<number>;
  /** As `seenCount`, for sightings of `targetSpecies` only. */
  targetSeenCount: Generated<number>;
  /** Sum of `count` over the trip's harvests. */
  harvestCount: Generated<number>;
  /** Copied from the trip's weather row. */
  measuredWindDir: Generated<WindDirection | null>;
  /** Copied from the trip's weather row. */
  pressureTrend: Generated<PressureTrend | null>;
}

export interface WeatherTable extends Omit<Weather, 'isOutdated'> {
  isOutdated: SqlBoolean;
  measuredWindDir: WindDirection | null;
}

export interface SightingTable extends Sighting {
  /** Hour of `seenAt` in the trip's time zone, in [0, 23]. */
  localHour: number;
}

export interface SignTable extends Omit<Sign, 'types'> {
  types: JsonText;
}

export interface JournalTables {
  spot: SpotTable;
  trip: TripTable;
  weather: WeatherTable;
  weatherPoint: WeatherPoint;
  sighting: SightingTable;
  harvest: Harvest;
  sign: SignTable;
  photo: Photo;
  astro: { date: string; lat: number; lon: number; timeZone: string; record: JsonText };
  draft: { id: 1; routeName: string; routeParams: JsonText; formValues: JsonText };
}

/** A connection or an open transaction. */
export type JournalDatabase = Kysely<JournalTables>;
