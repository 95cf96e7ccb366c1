// Operations on the whole journal. They take long and wait on the hunter, so they are not journalApi endpoints.
import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import { countRecords } from '../db/journalRepository';
import type { BackupManifest } from '../domain/backup/backupFormat';
import { sumRecordCounts } from '../domain/recordCounts';
import { saveBackup } from '../services/backupService';
import { exportCsv } from '../services/csvExportService';
import { deleteAllData } from '../services/deleteAllService';
import { previewRestore, restoreBackup, type RestorePreview } from '../services/restoreService';
import type { ServiceContext } from '../services/serviceContext';
import type { ProgressListener, RecordCounts } from '../types/journalTransfer';
import type { RootState } from './createAppStore';
import { JOURNAL_TAGS, journalApi } from './journalApi';
import { updateUserSettings } from './settingsSlice';

/** Resolves with null when the hunter cancels. */
export type OperationThunk<Result> = ThunkAction<
  Promise<Result | null>,
  RootState,
  ServiceContext,
  UnknownAction
>;

export function exportJournal(onProgress: ProgressListener): OperationThunk<void> {
  return async (dispatch, _, context) => {
    await exportCsv(context, onProgress);
    await dispatch(updateUserSettings({ lastExportAt: context.clock.getNow().toISOString() }));
  };
}

export function backUpJournal(onProgress: ProgressListener): OperationThunk<BackupManifest> {
  return async (dispatch, _, context) => {
    const manifest = await saveBackup(context, onProgress);
    if (manifest) await dispatch(updateUserSettings({ lastBackupAt: manifest.createdAt }));
    return manifest;
  };
}

export function openBackup(onProgress: ProgressListener): OperationThunk<RestorePreview> {
  return (_dispatch, _getState, context) => previewRestore(context, onProgress);
}

/** Resolves with the counts of the added records. */
export function restoreJournal(
  preview: RestorePreview,
  onProgress: ProgressListener,
): OperationThunk<RecordCounts> {
  return async (dispatch, _, context) => {
    const wasEmpty = sumRecordCounts(await countRecords(context.database)) === 0;
    await restoreBackup(context, preview, onProgress);
    // The backup then holds the whole journal.
    if (wasEmpty) await dispatch(updateUserSettings({ lastBackupAt: preview.backup.manifest.createdAt }));
    dispatch(journalApi.util.invalidateTags([...JOURNAL_TAGS]));
    return preview.newCounts;
  };
}

export function deleteJournal(onProgress: ProgressListener): OperationThunk<void> {
  return async (dispatch, _, context) => {
    try {
      await deleteAllData(context, onProgress);
    } finally {
      // A failure may occur after the rows are deleted.
      dispatch(journalApi.util.invalidateTags([...JOURNAL_TAGS]));
    }
    await dispatch(
      updateUserSettings({ lastExportAt: null, lastBackupAt: null, backupReminderDismissedAt: null }),
    );
  };
}
