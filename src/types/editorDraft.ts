import type { PhotoFile } from './entities';

/** The unsaved input of the open editor. Editors do not stack, so there is at most one. */
export interface EditorDraft {
  routeName: string;
  routeParams: { tripId?: string };
  formValues: { photos?: PhotoFile[] };
}
