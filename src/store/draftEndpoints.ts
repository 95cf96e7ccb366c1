import { deleteDraft, replaceDraft } from '../db/draftRepository';
import type { EditorDraft } from '../types/editorDraft';
import { journalApi } from './journalApi';

export const draftEndpoints = journalApi.injectEndpoints({
  endpoints: build => ({
    replaceDraft: build.mutation<null, EditorDraft>({
      query: draft => context => replaceDraft(context.database, draft),
    }),
    deleteDraft: build.mutation<null, void>({ query: () => context => deleteDraft(context.database) }),
  }),
}).endpoints;
