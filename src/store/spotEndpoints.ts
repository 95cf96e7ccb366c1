import { listSpots } from '../db/spotRepository';
import type { SpotWithTripCount } from '../types/readModels';
import { journalApi } from './journalApi';

export const { useListSpotsQuery } = journalApi.injectEndpoints({
  endpoints: build => ({
    listSpots: build.query<SpotWithTripCount[], void>({
      query: () => context => listSpots(context.database),
      providesTags: ['Spot', 'Trip'],
    }),
  }),
});
