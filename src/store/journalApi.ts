import { createApi } from '@reduxjs/toolkit/query/react';
import type { PageCursor, ResultPage } from '../types/readModels';
import { runServiceCall } from './runServiceCall';

/** `Trip` also covers a trip's weather, sightings and harvests, which change its summary columns. */
export const JOURNAL_TAGS = ['Trip', 'Spot', 'Sign'] as const;

export const CURSOR_PAGINATION = {
  initialPageParam: null as PageCursor | null,
  getNextPageParam: (page: ResultPage<unknown>): PageCursor | null => page.nextCursor,
};

/**
 * Local reads and writes; each feature injects its endpoints. A pending request delays invalidation across
 * its API, so a call that waits on the network, a sensor or the hunter belongs elsewhere.
 */
export const journalApi = createApi({
  reducerPath: 'journalApi',
  baseQuery: runServiceCall,
  tagTypes: JOURNAL_TAGS,
  // SQLite is the only source of truth: by default the store drops a result that no screen shows.
  keepUnusedDataFor: 0,
  endpoints: () => ({}),
});

/** Options for a mutation hook whose caller awaits the result, so that the component need not render for it. */
export const WITHOUT_RESULT_STATE = { selectFromResult: (): object => ({}) };
