import {
  listGroupTripPage,
  loadBreakdown,
  loadHourlySightings,
  loadPatternTotals,
  loadPredictorHistory,
  loadTripPressures,
} from '../services/patternService';
import type {
  HourlySightings,
  PatternBreakdown,
  PatternDimension,
  PatternScope,
  PatternTotals,
  PatternTripsParams,
  PredictorHistory,
  TripPressureSeries,
} from '../types/patterns';
import type { PageCursor, ResultPage, TripListItem } from '../types/readModels';
import { CURSOR_PAGINATION, journalApi } from './journalApi';

// A screen unsubscribes while it is not focused. `scope.now` changes each minute, so no result is reused later.
const AGGREGATE_CACHING = { providesTags: ['Trip', 'Spot'], keepUnusedDataFor: 60 } as const;

export const {
  useLoadPatternTotalsQuery,
  useLoadBreakdownQuery,
  useLoadHourlySightingsQuery,
  useLoadTripPressuresQuery,
  useLoadPredictorHistoryQuery,
  useListGroupTripsInfiniteQuery,
} = journalApi.injectEndpoints({
  endpoints: build => ({
    loadPatternTotals: build.query<PatternTotals, PatternScope>({
      query: scope => context => loadPatternTotals(context, scope),
      ...AGGREGATE_CACHING,
    }),
    loadBreakdown: build.query<PatternBreakdown, { scope: PatternScope; dimension: PatternDimension }>({
      query: request => context => loadBreakdown(context, request.scope, request.dimension),
      ...AGGREGATE_CACHING,
    }),
    loadHourlySightings: build.query<HourlySightings[], PatternScope>({
      query: scope => context => loadHourlySightings(context, scope),
      ...AGGREGATE_CACHING,
    }),
    loadTripPressures: build.query<TripPressureSeries, PatternScope>({
      query: scope => context => loadTripPressures(context, scope),
      ...AGGREGATE_CACHING,
    }),
    loadPredictorHistory: build.query<PredictorHistory, PatternScope>({
      query: scope => context => loadPredictorHistory(context, scope),
      ...AGGREGATE_CACHING,
    }),
    listGroupTrips: build.infiniteQuery<ResultPage<TripListItem>, PatternTripsParams, PageCursor | null>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query:
        ({ queryArg: { scope, dimension, key }, pageParam }) =>
        context =>
          listGroupTripPage(context, scope, { dimension, key }, pageParam),
      providesTags: ['Trip'],
    }),
  }),
});
