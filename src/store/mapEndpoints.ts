import { findTripMapRecord } from '../db/mapQueries';
import { loadMapContent, type MapContent } from '../services/mapService';
import type { TripMapRecord } from '../types/mapRecords';
import { JOURNAL_TAGS, journalApi } from './journalApi';

export const { useLoadMapContentQuery, useFindTripMapRecordQuery } = journalApi.injectEndpoints({
  endpoints: build => ({
    loadMapContent: build.query<MapContent, void>({
      query: () => loadMapContent,
      providesTags: JOURNAL_TAGS,
      // The Map tab unsubscribes while hidden. Keeping the result makes a return to it immediate.
      keepUnusedDataFor: Infinity,
    }),
    findTripMapRecord: build.query<TripMapRecord | null, string>({
      query: tripId => context => findTripMapRecord(context.database, tripId),
      providesTags: ['Trip'],
    }),
  }),
});
