import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { BackupManifest } from '../../domain/backup/backupFormat';
import { formatRecordCounts, sumRecordCounts } from '../../domain/recordCounts';
import { useJournalOperation } from '../../hooks/useJournalOperation';
import { backUpJournal, deleteJournal } from '../../store/journalDataThunks';
import type { RecordCounts } from '../../types/journalTransfer';
import { ActionButton } from '../common/ActionButton';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { BackupSheet } from './BackupSheet';
import { OperationSheet, SuccessSheet } from './OperationSheets';

export function DeleteAllButton({ recordCounts }: { recordCounts: RecordCounts }): ReactElement {
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const backup = useJournalOperation<BackupManifest>();
  const deletion = useJournalOperation<void>();
  const hasRecords = sumRecordCounts(recordCounts) > 0;
  const deletedItems = hasRecords
    ? formatRecordCounts(recordCounts)
    : 'any drafts, exports and saved weather';

  function startDeletion(): void {
    setIsConfirming(false);
    deletion.start(deleteJournal);
  }

  return (
    <>
      <ActionButton
        variant="destructive"
        icon="trash-can-outline"
        label="Delete all data"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && backup.state.status === 'idle' && (
        <ConfirmationSheet
          title="Delete all data?"
          message={`This erases ${deletedItems} from this phone, and can't be undone. A Pro purchase isn't affected.`}
          confirmLabel="Delete everything"
          onConfirm={startDeletion}
          onCancel={() => setIsConfirming(false)}
        >
          {hasRecords && (
            <ActionButton
              label="Back up first"
              icon="tray-arrow-down"
              onPress={() => backup.start(backUpJournal)}
            />
          )}
        </ConfirmationSheet>
      )}
      <BackupSheet backup={backup} />
      <OperationSheet
        operation={deletion}
        progressTitle="Deleting"
        failureTitle="Deleting didn't finish"
        failureNote="Some or all of your data is still on this phone."
        retryAction={{ label: 'Try again', onPress: startDeletion }}
      />
      {deletion.state.status === 'succeeded' && (
        <SuccessSheet
          title="All data deleted"
          message="Your journal has been erased from this phone."
          note="Backups and exports that you saved outside Tinemark are still where you put them."
          // Resetting remounts the tabs, which discards their searches, filters and map position.
          onDone={() => navigation.reset({ routes: [{ name: 'Tabs' }] })}
        />
      )}
    </>
  );
}
