import { sql, type RawBuilder } from 'kysely';
import type {
  HourlySightings,
  OutcomeCounts,
  PatternDimension,
  PatternTotals,
  TripPressurePoint,
} from '../types/patterns';
import {
  createFilterCondition,
  createScopeCondition,
  createSightingCondition,
  GROUP_EXPRESSIONS,
  SUCCESS_CONDITIONS,
  TACTIC_KEYS_QUERY,
  type ResolvedScope,
} from './patternConditions';
import type { JournalDatabase } from './tables';

interface GroupRow extends OutcomeCounts {
  /** Null for the trips in which the grouped value is unset. */
  groupKey: string | null;
}

const CURRENT_PRESSURE = sql<number>`(select pressureHpa from weather where tripId = trip.id and isOutdated = 0)`;

function selectOutcomeCounts({ successRule }: ResolvedScope): RawBuilder<unknown> {
  return sql`count(*) as tripCount, count(*) filter (where ${SUCCESS_CONDITIONS[successRule]}) as successCount`;
}

export async function countOutcomes(database: JournalDatabase, scope: ResolvedScope): Promise<PatternTotals> {
  const { rows } = await sql<PatternTotals>`
    select ${selectOutcomeCounts(scope)}, (
      select count(*) from trip
      where id = ${scope.tripInProgressId}
        and not ${SUCCESS_CONDITIONS[scope.successRule]}
        and ${createFilterCondition(scope)}
    ) as pendingTripCount
    from trip where ${createScopeCondition(scope)}`.execute(database);
  return rows[0] as PatternTotals;
}

function createTacticQuery(scope: ResolvedScope): RawBuilder<GroupRow> {
  // Trips with identical tactics are counted first, so that the JSON is parsed once for each combination.
  return sql`
    select tactic.value as groupKey, sum(tripCount) as tripCount, sum(successCount) as successCount
    from (
      select scents, calls, decoys, rattling, ${selectOutcomeCounts(scope)}
      from trip where ${createScopeCondition(scope)}
      group by scents, calls, decoys, rattling
    )
    left join json_each((select json_group_array(tacticKey) from (${TACTIC_KEYS_QUERY}))) as tactic
    group by tactic.value collate nocase`;
}

function createGroupQuery(scope: ResolvedScope, groupExpression: RawBuilder<unknown>): RawBuilder<GroupRow> {
  return sql`
    select cast(${groupExpression} as text) as groupKey, ${selectOutcomeCounts(scope)}
    from trip where ${createScopeCondition(scope)}
    group by ${groupExpression}`;
}

export async function countOutcomesByGroup(
  database: JournalDatabase,
  scope: ResolvedScope,
  dimension: PatternDimension,
): Promise<GroupRow[]> {
  const query =
    dimension === 'tactic' ? createTacticQuery(scope) : createGroupQuery(scope, GROUP_EXPRESSIONS[dimension]);
  return (await query.execute(database)).rows;
}

/** Lists the hours that have sightings, earliest first. */
export function countSightingsByHour(
  database: JournalDatabase,
  scope: ResolvedScope,
): Promise<HourlySightings[]> {
  return database
    .selectFrom('sighting')
    .innerJoin('trip', 'trip.id', 'sighting.tripId')
    .select([
      'localHour as hour',
      sql<number>`sum(count)`.as('animalCount'),
      sql<number>`count(distinct trip.rowid)`.as('tripCount'),
    ])
    .where(createScopeCondition(scope))
    .where(createSightingCondition(scope))
    .groupBy('localHour')
    .orderBy('localHour')
    .execute();
}

/** Lists the latest `pointLimit` trips that have a pressure reading, oldest first. */
export async function listLatestTripPressures(
  database: JournalDatabase,
  scope: ResolvedScope,
  pointLimit: number,
): Promise<TripPressurePoint[]> {
  const rows = await database
    .selectFrom('trip')
    .select(['startAt', 'timeZone', CURRENT_PRESSURE.as('pressureHpa')])
    .select(SUCCESS_CONDITIONS[scope.successRule].as('isSuccess'))
    .where(createScopeCondition(scope))
    .where(CURRENT_PRESSURE, 'is not', null)
    .orderBy('startAt', 'desc')
    .orderBy('id', 'desc')
    .limit(pointLimit)
    .execute();
  return rows.map(row => ({ ...row, isSuccess: Boolean(row.isSuccess) })).reverse();
}

export async function countTripsWithoutPressure(
  database: JournalDatabase,
  scope: ResolvedScope,
): Promise<number> {
  const { tripCount } = await database
    .selectFrom('trip')
    .select(sql<number>`count(*)`.as('tripCount'))
    .where(createScopeCondition(scope))
    .where(CURRENT_PRESSURE, 'is', null)
    .executeTakeFirstOrThrow();
  return tripCount;
}
