import { listSignPage, type SignFilter } from '../db/signRepository';
import {
  deleteFieldRecord,
  findHarvestDetail,
  findSightingDetail,
  findSignDetail,
  saveHarvest,
  saveSighting,
  loadSignEditorData,
  saveSign,
  type SignEditorRequest,
  type WithPhotos,
} from '../services/fieldRecordService';
import type { Harvest, Sighting, Sign } from '../types/entities';
import type { FieldRecordType } from '../types/enums';
import type {
  AnimalRecordDetail,
  PageCursor,
  ResultPage,
  SignDetail,
  SignEditorData,
  SignListItem,
} from '../types/readModels';
import { CURSOR_PAGINATION, JOURNAL_TAGS, journalApi } from './journalApi';

export const {
  useFindSightingDetailQuery,
  useFindHarvestDetailQuery,
  useFindSignDetailQuery,
  useListSignsInfiniteQuery,
  useLoadSignEditorDataQuery,
  useSaveSightingMutation,
  useSaveHarvestMutation,
  useSaveSignMutation,
  useDeleteFieldRecordMutation,
} = journalApi.injectEndpoints({
  endpoints: build => ({
    findSightingDetail: build.query<AnimalRecordDetail<Sighting> | null, string>({
      query: sightingId => context => findSightingDetail(context, sightingId),
      providesTags: ['Trip'],
    }),
    findHarvestDetail: build.query<AnimalRecordDetail<Harvest> | null, string>({
      query: harvestId => context => findHarvestDetail(context, harvestId),
      providesTags: ['Trip'],
    }),
    findSignDetail: build.query<SignDetail | null, string>({
      query: signId => context => findSignDetail(context, signId),
      providesTags: JOURNAL_TAGS,
    }),
    loadSignEditorData: build.query<SignEditorData, SignEditorRequest>({
      query: request => context => loadSignEditorData(context, request),
    }),
    listSigns: build.infiniteQuery<ResultPage<SignListItem>, SignFilter, PageCursor | null>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: request => context => listSignPage(context.database, request.queryArg, request.pageParam),
      providesTags: JOURNAL_TAGS,
    }),
    saveSighting: build.mutation<null, WithPhotos<Sighting>>({
      query: sighting => context => saveSighting(context, sighting),
      invalidatesTags: ['Trip'],
    }),
    saveHarvest: build.mutation<null, WithPhotos<Harvest>>({
      query: harvest => context => saveHarvest(context, harvest),
      invalidatesTags: ['Trip'],
    }),
    saveSign: build.mutation<null, WithPhotos<Omit<Sign, 'timeZone'>>>({
      query: sign => context => saveSign(context, sign),
      invalidatesTags: ['Sign'],
    }),
    deleteFieldRecord: build.mutation<null, { type: FieldRecordType; recordId: string }>({
      query: request => context => deleteFieldRecord(context, request.type, request.recordId),
      invalidatesTags: ['Trip', 'Sign'],
    }),
  }),
});
