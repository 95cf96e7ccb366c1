import { deleteSpot, findSpot, listSpots } from '../db/spotRepository';
import { listSpotLatestTrips } from '../db/tripRepository';
import { saveSpot } from '../services/spotService';
import type { Spot } from '../types/entities';
import type { SpotLatestTrip, SpotWithTripCount } from '../types/readModels';
import { JOURNAL_TAGS, journalApi } from './journalApi';

export const {
  useListSpotsQuery,
  useListSpotLatestTripsQuery,
  useFindSpotQuery,
  useSaveSpotMutation,
  useDeleteSpotMutation,
} = journalApi.injectEndpoints({
  endpoints: build => ({
    listSpots: build.query<SpotWithTripCount[], void>({
      query: () => context => listSpots(context.database),
      providesTags: ['Spot', 'Trip'],
    }),
    listSpotLatestTrips: build.query<SpotLatestTrip[], void>({
      query: () => context => listSpotLatestTrips(context.database),
      providesTags: ['Trip'],
    }),
    findSpot: build.query<SpotWithTripCount | null, string>({
      query: spotId => context => findSpot(context.database, spotId),
      providesTags: ['Spot', 'Trip'],
    }),
    saveSpot: build.mutation<null, Spot>({
      query: spot => context => saveSpot(context, spot),
      invalidatesTags: JOURNAL_TAGS,
    }),
    deleteSpot: build.mutation<null, string>({
      query: spotId => context => deleteSpot(context.database, spotId),
      invalidatesTags: JOURNAL_TAGS,
    }),
  }),
});
