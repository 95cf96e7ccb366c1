import { findSeasonTotals, listSeasonStartYears, listTripPage, type TripFilter } from '../db/tripListQueries';
import type { PageCursor, ResultPage, SeasonTotals, TripListItem } from '../types/readModels';
import { CURSOR_PAGINATION, journalApi } from './journalApi';

export const { useListTripsInfiniteQuery, useFindSeasonTotalsQuery, useListSeasonStartYearsQuery } =
  journalApi.injectEndpoints({
    endpoints: build => ({
      listTrips: build.infiniteQuery<ResultPage<TripListItem>, TripFilter, PageCursor | null>({
        infiniteQueryOptions: CURSOR_PAGINATION,
        query: request => context => listTripPage(context.database, request.queryArg, request.pageParam),
        providesTags: ['Trip'],
      }),
      findSeasonTotals: build.query<SeasonTotals | null, number | null>({
        query: seasonStartYear => context => findSeasonTotals(context.database, seasonStartYear),
        providesTags: ['Trip'],
      }),
      listSeasonStartYears: build.query<number[], void>({
        query: () => context => listSeasonStartYears(context.database),
        providesTags: ['Trip'],
      }),
    }),
  });
