import type { EditorDraft } from '../types/editorDraft';
import type { JournalDatabase } from './tables';

export async function findDraft(database: JournalDatabase): Promise<EditorDraft | null> {
  const row = await database.selectFrom('draft').selectAll().executeTakeFirst();
  if (!row) return null;
  return {
    routeName: row.routeName,
    routeParams: JSON.parse(row.routeParams),
    formValues: JSON.parse(row.formValues),
  };
}

export async function replaceDraft(database: JournalDatabase, draft: EditorDraft): Promise<void> {
  await database
    .replaceInto('draft')
    .values({
      id: 1,
      routeName: draft.routeName,
      routeParams: JSON.stringify(draft.routeParams),
      formValues: JSON.stringify(draft.formValues),
    })
    .execute();
}

export async function deleteDraft(database: JournalDatabase): Promise<void> {
  await database.deleteFrom('draft').execute();
}
