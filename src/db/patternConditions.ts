// SQL expressions on the trip table, shared by the aggregates and by the trip lists behind them.
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { SuccessRule } from '../types/enums';
import type { GroupSelector, PatternDimension, PatternFilter, PatternScope } from '../types/patterns';

export interface ResolvedScope extends PatternScope {
  tripInProgressId: string | null;
}

type SqlCondition = RawBuilder<SqlBool>;

/** The only definition of a successful trip. */
export const SUCCESS_CONDITIONS: Record<SuccessRule, SqlCondition> = {
  harvestOrSighting: sql`(harvestCount > 0 or targetSeenCount > 0)`,
  harvestOnly: sql`(harvestCount > 0)`,
};

export const GROUP_EXPRESSIONS: Record<Exclude<PatternDimension, 'tactic'>, RawBuilder<unknown>> = {
  wind: sql`coalesce(windDir, measuredWindDir)`,
  moon: sql`moonBand`,
  pressureTrend: sql`pressureTrend`,
  spot: sql`spotId`,
  standType: sql`standType`,
  method: sql`method`,
};

/** A correlated subquery with one `tacticKey` row for each distinct tactic of the outer row. */
export const TACTIC_KEYS_QUERY = sql`
  select ('scents:' || value) collate nocase as tacticKey from json_each(scents)
  union select 'calls:' || value from json_each(calls)
  union select 'decoys:' || value from json_each(decoys)
  union select 'rattling:' || rattling where rattling is not null`;

function createOptionalEquality(
  expression: RawBuilder<unknown>,
  value: string | number | null,
): SqlCondition {
  return value === null ? sql`true` : sql`${expression} = ${value}`;
}

export function createFilterCondition({ species, seasonStartYear }: PatternFilter): SqlCondition {
  // The unary plus makes SQLite scan a covering index instead of tripBySpecies, which rarely excludes many rows.
  return sql`${createOptionalEquality(sql`+targetSpecies`, species)}
    and ${createOptionalEquality(sql`seasonStartYear`, seasonStartYear)}`;
}

/** Matches the filtered trips, except future trips and a trip in progress that is not yet a success. */
export function createScopeCondition(scope: ResolvedScope): SqlCondition {
  // Every index contains rowid, so excluding by it keeps startAt and id out of the covering indexes.
  return sql`${createFilterCondition(scope)} and trip.rowid not in (
    select rowid from trip where startAt > ${scope.now}
    union all
    select rowid from trip where id = ${scope.tripInProgressId} and not ${SUCCESS_CONDITIONS[scope.successRule]}
  )`;
}

export function createSightingCondition({ species }: PatternFilter): SqlCondition {
  return createOptionalEquality(sql`sighting.species`, species);
}

export function createGroupCondition({ dimension, key }: GroupSelector, filter: PatternFilter): SqlCondition {
  switch (dimension) {
    case 'tactic':
      return sql`${key} collate nocase in (${TACTIC_KEYS_QUERY})`;
    case 'hour':
      return sql`id in (select tripId from sighting where localHour = ${key} and ${createSightingCondition(filter)})`;
    default:
      return sql`${GROUP_EXPRESSIONS[dimension]} = ${key}`;
  }
}
