import { deleteDraft, replaceDraft } from '../db/draftRepository';
import { deleteUnsavedPhotoFiles } from '../services/photoFileService';
import type { EditorDraft } from '../types/editorDraft';
import type { PhotoFile } from '../types/entities';
import { journalApi } from './journalApi';

export const draftEndpoints = journalApi.injectEndpoints({
  endpoints: build => ({
    replaceDraft: build.mutation<null, EditorDraft>({
      query: draft => context => replaceDraft(context.database, draft),
    }),
    deleteDraft: build.mutation<null, void>({ query: () => context => deleteDraft(context.database) }),
    deleteUnsavedPhotos: build.mutation<null, PhotoFile[]>({
      query: photos => context => deleteUnsavedPhotoFiles(context, photos),
    }),
  }),
}).endpoints;
