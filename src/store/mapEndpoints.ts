import { findTripMapRecord } from '../db/mapQueries';
import { loadMapContent, type MapContent } from '../services/mapService';
import type { TripMapRecord } from '../types/mapRecords';
import { JOURNAL_TAGS, journalApi } from './journalApi';

const CONTENT_RETENTION_SECONDS = 600;

export const { useLoadMapContentQuery, useFindTripMapRecordQuery } = journalApi.injectEndpoints({
  endpoints: build => ({
    loadMapContent: build.query<MapContent, void>({
      query: () => loadMapContent,
      providesTags: JOURNAL_TAGS,
      // The Map tab unsubscribes while hidden. A return to it reads the pins again only after a write.
      keepUnusedDataFor: CONTENT_RETENTION_SECONDS,
    }),
    findTripMapRecord: build.query<TripMapRecord | null, string>({
      query: tripId => context => findTripMapRecord(context.database, tripId),
      providesTags: ['Trip'],
    }),
  }),
});
