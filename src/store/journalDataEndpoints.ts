import { countRecords, countTripsCreatedAfter } from '../db/journalRepository';
import { checkBackupReminderDue, type BackupReminderSettings } from '../services/backupService';
import type { IsoInstant } from '../types/entities';
import type { RecordCounts } from '../types/journalTransfer';
import { JOURNAL_TAGS, journalApi } from './journalApi';

export const { useCountRecordsQuery, useCountTripsCreatedAfterQuery, useCheckBackupReminderDueQuery } =
  journalApi.injectEndpoints({
    endpoints: build => ({
      countRecords: build.query<RecordCounts, void>({
        query: () => context => countRecords(context.database),
        providesTags: JOURNAL_TAGS,
      }),
      countTripsCreatedAfter: build.query<number, IsoInstant | null>({
        query: createdAfter => context => countTripsCreatedAfter(context.database, createdAfter),
        providesTags: ['Trip'],
      }),
      checkBackupReminderDue: build.query<boolean, BackupReminderSettings>({
        query: settings => context => checkBackupReminderDue(context, settings),
        providesTags: ['Trip'],
      }),
    }),
  });
