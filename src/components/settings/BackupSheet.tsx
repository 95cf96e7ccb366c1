import type { ReactElement } from 'react';
import type { BackupManifest } from '../../domain/backup/backupFormat';
import { formatRecordCounts } from '../../domain/recordCounts';
import type { JournalOperation } from '../../hooks/useJournalOperation';
import { backUpJournal } from '../../store/journalDataThunks';
import { OperationSheet, SuccessSheet } from './OperationSheets';

/** Shows the progress and the outcome of `backup`, and nothing while it is idle. */
export function BackupSheet({ backup }: { backup: JournalOperation<BackupManifest> }): ReactElement {
  if (backup.state.status === 'succeeded') {
    return (
      <SuccessSheet
        title="Backup saved"
        message={`It holds ${formatRecordCounts(backup.state.result.recordCounts)}.`}
        note="Keep a copy somewhere other than this phone. Anyone who has the file can see your spots."
        onDone={backup.reset}
      />
    );
  }
  return (
    <OperationSheet
      operation={backup}
      progressTitle="Backing up"
      failureTitle="The backup wasn't saved"
      retryAction={{ label: 'Try again', onPress: () => backup.start(backUpJournal) }}
    />
  );
}
