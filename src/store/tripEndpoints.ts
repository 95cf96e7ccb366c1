import { countTripsUpTo, findTripInProgress, listTargetSpecies } from '../db/tripRepository';
import type { AstroRequest } from '../domain/astronomy';
import { FREE_TRIP_LIMIT } from '../domain/tierLimits';
import type { TripFormOutput } from '../domain/validation/tripFormSchema';
import { getAstro } from '../services/astroService';
import { attachPhotos } from '../services/photoAttachmentService';
import { findTripDetail, loadTripEditorData, type TripEditorRequest } from '../services/tripQueryService';
import { deleteTripWithRecords, saveTripForm, setTripEnd } from '../services/tripService';
import type { Astro, IsoInstant, PhotoFile, Trip } from '../types/entities';
import type { TripDetail, TripEditorData } from '../types/readModels';
import { JOURNAL_TAGS, journalApi } from './journalApi';

export const {
  useFindTripDetailQuery,
  useFindTripInProgressQuery,
  useLoadTripEditorDataQuery,
  useListTargetSpeciesQuery,
  useCountFreeTripsUsedQuery,
  useGetAstroQuery,
  useSaveTripMutation,
  useSetTripEndMutation,
  useDeleteTripMutation,
  useAttachTripPhotosMutation,
} = journalApi.injectEndpoints({
  endpoints: build => ({
    findTripDetail: build.query<TripDetail | null, string>({
      query: tripId => context => findTripDetail(context, tripId),
      providesTags: ['Trip', 'Sign'],
    }),
    findTripInProgress: build.query<Trip | null, void>({
      query: () => context => findTripInProgress(context.database, context.clock.getNow().toISOString()),
      providesTags: ['Trip'],
    }),
    loadTripEditorData: build.query<TripEditorData, TripEditorRequest>({
      query: request => context => loadTripEditorData(context, request),
    }),
    listTargetSpecies: build.query<string[], void>({
      query: () => context => listTargetSpecies(context.database),
      providesTags: ['Trip'],
    }),
    countFreeTripsUsed: build.query<number, void>({
      query: () => context => countTripsUpTo(context.database, FREE_TRIP_LIMIT),
      providesTags: ['Trip'],
    }),
    getAstro: build.query<Astro, AstroRequest>({ query: request => context => getAstro(context, request) }),
    saveTrip: build.mutation<null, TripFormOutput>({
      query: form => context => saveTripForm(context, form),
      invalidatesTags: JOURNAL_TAGS,
    }),
    setTripEnd: build.mutation<null, { tripId: string; endAt: IsoInstant | null }>({
      query: request => context => setTripEnd(context, request.tripId, request.endAt),
      invalidatesTags: ['Trip'],
    }),
    deleteTrip: build.mutation<null, string>({
      query: tripId => context => deleteTripWithRecords(context, tripId),
      invalidatesTags: ['Trip', 'Sign'],
    }),
    attachTripPhotos: build.mutation<null, { tripId: string; photos: PhotoFile[] }>({
      query: request => context =>
        attachPhotos(context, { ownerType: 'trip', ownerId: request.tripId }, request.photos),
      invalidatesTags: ['Trip'],
    }),
  }),
});
