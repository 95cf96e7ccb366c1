import { countRecords } from '../db/journalRepository';
import { checkBackupReminderDue, type BackupReminderSettings } from '../services/backupService';
import type { RecordCounts } from '../types/journalTransfer';
import { JOURNAL_TAGS, journalApi } from './journalApi';

export const { useCountRecordsQuery, useCheckBackupReminderDueQuery } = journalApi.injectEndpoints({
  endpoints: build => ({
    countRecords: build.query<RecordCounts, void>({
      query: () => context => countRecords(context.database),
      providesTags: JOURNAL_TAGS,
    }),
    checkBackupReminderDue: build.query<boolean, BackupReminderSettings>({
      query: settings => context => checkBackupReminderDue(context, settings),
      providesTags: ['Trip'],
    }),
  }),
});
