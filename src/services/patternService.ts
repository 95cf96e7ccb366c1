import { createGroupCondition, createScopeCondition, type ResolvedScope } from '../db/patternConditions';
import {
  countSightingsByHour,
  countOutcomes,
  countOutcomesByGroup,
  countTripsWithoutPressure,
  listLatestTripPressures,
} from '../db/patternQueries';
import { listSpots } from '../db/spotRepository';
import type { JournalDatabase } from '../db/tables';
import { listTripPageWhere } from '../db/tripListQueries';
import { findTripInProgress } from '../db/tripRepository';
import { describeTactic, FIXED_GROUPS, type GroupIdentity } from '../domain/patterns/groupLabels';
import type {
  GroupSelector,
  HourlySightings,
  PatternBreakdown,
  PatternDimension,
  PatternScope,
  PatternTotals,
  PredictorHistory,
  TripPressureSeries,
} from '../types/patterns';
import type { PageCursor, ResultPage, TripListItem } from '../types/readModels';
import type { ServiceContext } from './serviceContext';

const PRESSURE_POINT_LIMIT = 30;

async function resolveScope(database: JournalDatabase, scope: PatternScope): Promise<ResolvedScope> {
  const tripInProgress = await findTripInProgress(database, scope.now);
  return { ...scope, tripInProgressId: tripInProgress?.id ?? null };
}

async function listGroupIdentities(
  database: JournalDatabase,
  dimension: PatternDimension,
  usedKeys: string[],
): Promise<GroupIdentity[]> {
  if (dimension === 'tactic') return usedKeys.map(describeTactic);
  if (dimension === 'spot')
    return (await listSpots(database)).map(spot => ({ key: spot.id, label: spot.name }));
  return FIXED_GROUPS[dimension];
}

export async function loadPatternTotals(
  { database }: ServiceContext,
  scope: PatternScope,
): Promise<PatternTotals> {
  return countOutcomes(database, await resolveScope(database, scope));
}

export async function loadBreakdown(
  { database }: ServiceContext,
  scope: PatternScope,
  dimension: PatternDimension,
): Promise<PatternBreakdown> {
  const rows = await countOutcomesByGroup(database, await resolveScope(database, scope), dimension);
  const countsByKey = new Map(rows.map(({ groupKey, ...counts }) => [groupKey, counts]));
  const usedKeys = [...countsByKey.keys()].filter(key => key !== null);
  const identities = await listGroupIdentities(database, dimension, usedKeys);
  return {
    groups: identities.map(group => ({
      ...group,
      tripCount: 0,
      successCount: 0,
      ...countsByKey.get(group.key),
    })),
    unsetTripCount: countsByKey.get(null)?.tripCount ?? 0,
  };
}

export async function loadHourlySightings(
  { database }: ServiceContext,
  scope: PatternScope,
): Promise<HourlySightings[]> {
  return countSightingsByHour(database, await resolveScope(database, scope));
}

export async function loadTripPressures(
  { database }: ServiceContext,
  scope: PatternScope,
): Promise<TripPressureSeries> {
  const resolvedScope = await resolveScope(database, scope);
  return {
    points: await listLatestTripPressures(database, resolvedScope, PRESSURE_POINT_LIMIT),
    unsetTripCount: await countTripsWithoutPressure(database, resolvedScope),
  };
}

export async function listGroupTripPage(
  { database }: ServiceContext,
  scope: PatternScope,
  selector: GroupSelector,
  cursor: PageCursor | null,
): Promise<ResultPage<TripListItem>> {
  const scopeCondition = createScopeCondition(await resolveScope(database, scope));
  return listTripPageWhere(database, [scopeCondition, createGroupCondition(selector, scope)], cursor);
}

export async function loadPredictorHistory(
  context: ServiceContext,
  scope: PatternScope,
): Promise<PredictorHistory> {
  return {
    totals: await loadPatternTotals(context, scope),
    groupsByFactor: {
      wind: (await loadBreakdown(context, scope, 'wind')).groups,
      moon: (await loadBreakdown(context, scope, 'moon')).groups,
      pressureTrend: (await loadBreakdown(context, scope, 'pressureTrend')).groups,
      spot: (await loadBreakdown(context, scope, 'spot')).groups,
    },
  };
}
