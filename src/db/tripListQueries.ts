import { sql, type Expression, type SqlBool } from 'kysely';
import { toSearchKey } from '../domain/text';
import type { PageCursor, ResultPage, SeasonTotals, TripListItem } from '../types/readModels';
import { createResultPage, ROWS_PER_PAGE } from './pagination';
import { fromTripRow } from './rowMapping';
import type { JournalDatabase } from './tables';

export interface TripFilter {
  searchText?: string;
  spotId?: string;
}

/** Lists the trips that satisfy every condition on the trip table, newest first. */
export async function listTripPageWhere(
  database: JournalDatabase,
  conditions: Expression<SqlBool>[],
  cursor: PageCursor | null,
): Promise<ResultPage<TripListItem>> {
  const cursorConditions = cursor ? [sql<SqlBool>`(startAt, id) < (${cursor.time}, ${cursor.id})`] : [];
  const rows = await database
    .selectFrom('trip')
    .selectAll()
    .select(
      sql<number | null>`(select windSpeedKph from weather where tripId = trip.id and isOutdated = 0)`.as(
        'windSpeedKph',
      ),
    )
    .where(builder => builder.and([...conditions, ...cursorConditions]))
    .orderBy('startAt', 'desc')
    .orderBy('id', 'desc')
    .limit(ROWS_PER_PAGE)
    .execute();
  const tripIds = rows.filter(row => row.harvestCount > 0).map(row => row.id);
  const harvests = await database.selectFrom('harvest').selectAll().where('tripId', 'in', tripIds).execute();
  const items = rows.map(({ windSpeedKph, ...row }) => ({
    trip: fromTripRow(row),
    seenCount: row.seenCount,
    harvests: harvests.filter(harvest => harvest.tripId === row.id),
    windDir: row.windDir ?? row.measuredWindDir,
    windSpeedKph,
  }));
  return createResultPage(items, ({ trip }) => ({ time: trip.startAt, id: trip.id }));
}

export function listTripPage(
  database: JournalDatabase,
  { searchText = '', spotId }: TripFilter,
  cursor: PageCursor | null,
): Promise<ResultPage<TripListItem>> {
  const searchTerms = toSearchKey(searchText).split(' ').filter(Boolean);
  // instr, unlike LIKE, has no wildcard characters.
  const conditions = searchTerms.map(term => sql<SqlBool>`instr(searchKey, ${term}) > 0`);
  if (spotId) conditions.push(sql<SqlBool>`spotId = ${spotId}`);
  return listTripPageWhere(database, conditions, cursor);
}

/** A null `seasonStartYear` selects the latest season with trips. Returns null when the season has none. */
export async function findSeasonTotals(
  database: JournalDatabase,
  seasonStartYear: number | null,
): Promise<SeasonTotals | null> {
  const totals = await database
    .selectFrom('trip')
    .select([
      'seasonStartYear',
      sql<number>`count(*)`.as('tripCount'),
      sql<number>`total(durationMs)`.as('durationMs'),
      sql<number>`sum(seenCount)`.as('seenCount'),
      sql<number>`sum(harvestCount)`.as('harvestCount'),
    ])
    .where('seasonStartYear', '=', seasonStartYear ?? sql<number>`(select max(seasonStartYear) from trip)`)
    .groupBy('seasonStartYear')
    .executeTakeFirst();
  return totals ?? null;
}

/** Lists the seasons that have trips, latest first. */
export async function listSeasonStartYears(database: JournalDatabase): Promise<number[]> {
  const rows = await database
    .selectFrom('trip')
    .select('seasonStartYear')
    .distinct()
    .orderBy('seasonStartYear', 'desc')
    .execute();
  return rows.map(row => row.seasonStartYear);
}
