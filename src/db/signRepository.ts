import { sql, type SqlBool } from 'kysely';
import type { Sign } from '../types/entities';
import type { SignType } from '../types/enums';
import type { PageCursor, ResultPage, SignListItem } from '../types/readModels';
import { createResultPage, ROWS_PER_PAGE } from './pagination';
import { fromSignRow, toSignRow } from './rowMapping';
import type { JournalDatabase } from './tables';

export interface SignFilter {
  type?: SignType | null;
  /** Selects sign linked to the spot, and sign without a spot from trips there. */
  spotId?: string;
}

export async function findSign(database: JournalDatabase, signId: string): Promise<Sign | null> {
  const row = await database.selectFrom('sign').selectAll().where('id', '=', signId).executeTakeFirst();
  return row ? fromSignRow(row) : null;
}

export async function listSignPage(
  database: JournalDatabase,
  { type, spotId }: SignFilter,
  cursor: PageCursor | null,
): Promise<ResultPage<SignListItem>> {
  let query = database
    .selectFrom('sign')
    .leftJoin('spot', 'spot.id', 'sign.spotId')
    .leftJoin('trip', 'trip.id', 'sign.tripId')
    .selectAll('sign')
    .select(builder => builder.fn.coalesce('spot.name', 'trip.locationName').as('locationName'))
    .orderBy('sign.foundAt', 'desc')
    .orderBy('sign.id', 'desc')
    .limit(ROWS_PER_PAGE);
  // The JSON quotes keep "trail" from matching "trail camera".
  if (type) query = query.where(sql<SqlBool>`instr(sign.types, ${JSON.stringify(type)}) > 0`);
  if (spotId) query = query.where(sql<SqlBool>`coalesce(sign.spotId, trip.spotId) = ${spotId}`);
  if (cursor) query = query.where(sql<SqlBool>`(sign.foundAt, sign.id) < (${cursor.time}, ${cursor.id})`);
  const items = (await query.execute()).map(({ locationName, ...row }) => ({
    sign: fromSignRow(row),
    locationName,
  }));
  return createResultPage(items, ({ sign }) => ({ time: sign.foundAt, id: sign.id }));
}

export async function listTripSigns(database: JournalDatabase, tripId: string): Promise<Sign[]> {
  return (await database.selectFrom('sign').selectAll().where('tripId', '=', tripId).execute()).map(
    fromSignRow,
  );
}

export async function upsertSign(database: JournalDatabase, sign: Sign): Promise<void> {
  await database.replaceInto('sign').values(toSignRow(sign)).execute();
}
