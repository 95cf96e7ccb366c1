import type { InitialState } from '@react-navigation/native';
import type { EditorDraft } from '../types/editorDraft';

/** Reopens the editor of `draft`, above its trip when it has one. */
export function createInitialState(draft: EditorDraft | null): InitialState | undefined {
  if (!draft) return undefined;
  const { tripId } = draft.routeParams;
  return {
    routes: [
      { name: 'Tabs' },
      ...(tripId ? [{ name: 'TripDetail', params: { tripId } }] : []),
      { name: draft.routeName, params: { ...draft.routeParams, draftValues: draft.formValues } },
    ],
  };
}
