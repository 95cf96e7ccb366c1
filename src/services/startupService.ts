import { DATABASE_FILE_NAME, JOURNAL_DIRECTORY } from '../data/storageLayout';
import { deleteDraft, findDraft } from '../db/draftRepository';
import { openJournalDatabase } from '../db/openJournalDatabase';
import type { UserSettings } from '../domain/userSettings';
import type { AppDependencies } from '../types/dependencies';
import type { EditorDraft } from '../types/editorDraft';
import { loadProAccess, type ProAccess } from './entitlementService';
import { getPhotoDirectory } from './photoFileService';
import type { ServiceContext } from './serviceContext';
import { loadUserSettings } from './userSettingsService';

export interface StartupSnapshot {
  context: ServiceContext;
  settings: UserSettings;
  proAccess: ProAccess;
  draft: EditorDraft | null;
}

export async function createServiceContext(dependencies: AppDependencies): Promise<ServiceContext> {
  const { fileStore, sqlDriver } = dependencies;
  await fileStore.createDirectory(`${fileStore.documentsDirectory}/${JOURNAL_DIRECTORY}`);
  await fileStore.createDirectory(getPhotoDirectory(fileStore));
  return { ...dependencies, database: await openJournalDatabase(sqlDriver) };
}

/** Reads local storage only. It rejects on any failed read, and never substitutes an empty journal. */
export async function loadStartupSnapshot(
  dependencies: AppDependencies,
  discardsDraft: boolean,
): Promise<StartupSnapshot> {
  const context = await createServiceContext(dependencies);
  if (discardsDraft) await deleteDraft(context.database);
  const [settings, proAccess, draft] = await Promise.all([
    loadUserSettings(context),
    loadProAccess(context),
    findDraft(context.database),
  ]);
  return { context, settings, proAccess, draft };
}

/** Shares a copy of the database file, for a journal that does not open. */
export async function shareDatabaseFile({ fileStore, fileSharer }: AppDependencies): Promise<void> {
  const copyPath = `${fileStore.cacheDirectory}/${DATABASE_FILE_NAME}`;
  await fileStore.deletePath(copyPath);
  await fileStore.copyFile(
    `${fileStore.documentsDirectory}/${JOURNAL_DIRECTORY}/${DATABASE_FILE_NAME}`,
    copyPath,
  );
  await fileSharer.shareFiles([copyPath]);
}
