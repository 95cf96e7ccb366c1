import { sql } from 'kysely';
import { getEarliestOpenStart } from '../domain/trip/tripTimes';
import type { IsoInstant, Spot, Trip } from '../types/entities';
import type { SpotLatestTrip } from '../types/readModels';
import { createTripSearchKey, fromTripRow, toTripRow } from './rowMapping';
import type { JournalDatabase } from './tables';

export async function findTrip(database: JournalDatabase, tripId: string): Promise<Trip | null> {
  const row = await database.selectFrom('trip').selectAll().where('id', '=', tripId).executeTakeFirst();
  return row ? fromTripRow(row) : null;
}

/** Returns the latest trip that has started, has no end, and started in the last 16 hours. */
export async function findTripInProgress(database: JournalDatabase, now: IsoInstant): Promise<Trip | null> {
  const row = await database
    .selectFrom('trip')
    .selectAll()
    .where('startAt', '>=', getEarliestOpenStart(now))
    .where('startAt', '<=', now)
    .where('endAt', 'is', null)
    .orderBy('startAt', 'desc')
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row ? fromTripRow(row) : null;
}

export async function listLatestTrips(database: JournalDatabase, limit: number): Promise<Trip[]> {
  const rows = await database
    .selectFrom('trip')
    .selectAll()
    .orderBy('startAt', 'desc')
    .orderBy('createdAt', 'desc')
    .limit(limit)
    .execute();
  return rows.map(fromTripRow);
}

/** Stops counting at `limit`, so that the cost does not grow with the journal. */
export async function countTripsUpTo(database: JournalDatabase, limit: number): Promise<number> {
  return (await database.selectFrom('trip').select('id').limit(limit).execute()).length;
}

/** Lists each target species once, most recently hunted first. */
export async function listTargetSpecies(database: JournalDatabase): Promise<string[]> {
  // The recursion does one index seek for each species; GROUP BY would read every trip.
  const { rows } = await sql<{ name: string }>`
    with recursive species (name) as (
      select min(targetSpecies) from trip
      union all
      select (select min(targetSpecies) from trip where targetSpecies > name) from species where name is not null
    )
    select name from species where name is not null
    order by (select max(startAt) from trip where targetSpecies = name) desc`.execute(database);
  return rows.map(row => row.name);
}

/** Lists the latest trip at each spot. */
export function listSpotLatestTrips(database: JournalDatabase): Promise<SpotLatestTrip[]> {
  const latestTripIds = sql<string>`(select (select id from trip where spotId = spot.id order by startAt desc limit 1) from spot)`;
  return database
    .selectFrom('trip')
    .select(['spotId', 'startAt', 'timeZone', 'targetSpecies', 'terrain', 'standType'])
    .where('id', 'in', latestTripIds)
    .execute();
}

export async function upsertTrip(database: JournalDatabase, trip: Trip): Promise<void> {
  const { id, ...changes } = toTripRow(trip);
  await database
    .insertInto('trip')
    .values({ id, ...changes })
    .onConflict(conflict => conflict.column('id').doUpdateSet(changes))
    .execute();
}

export async function renameTripsAtSpot(database: JournalDatabase, { id, name }: Spot): Promise<void> {
  const speciesRows = await database
    .selectFrom('trip')
    .select('targetSpecies')
    .distinct()
    .where('spotId', '=', id)
    .execute();
  for (const { targetSpecies } of speciesRows) {
    await database
      .updateTable('trip')
      .set({ locationName: name, searchKey: createTripSearchKey(targetSpecies, name) })
      .where('spotId', '=', id)
      .where('targetSpecies', '=', targetSpecies)
      .execute();
  }
}

/** Foreign keys delete the trip's weather, sightings and harvests, and unlink its sign. */
export async function deleteTripRow(database: JournalDatabase, tripId: string): Promise<void> {
  await database.deleteFrom('trip').where('id', '=', tripId).execute();
}

/** Lists the trips without a spot within 0.01° of latitude (1.1 km) of `spot`. */
export function listUnlinkedTripsNear(
  database: JournalDatabase,
  spot: Spot,
): Promise<Pick<Trip, 'id' | 'lat' | 'lon' | 'locationName'>[]> {
  return database
    .selectFrom('trip')
    .select(['id', 'lat', 'lon', 'locationName'])
    .where('spotId', 'is', null)
    .where(builder => builder.between('lat', spot.lat - 0.01, spot.lat + 0.01))
    .execute();
}

export async function linkTripsToSpot(
  database: JournalDatabase,
  tripIds: string[],
  spotId: string,
): Promise<void> {
  await database.updateTable('trip').set({ spotId }).where('id', 'in', tripIds).execute();
}
