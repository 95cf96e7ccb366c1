import type { ReactElement } from 'react';
import { useServiceContext } from '../../context/ServicesContext';
import { formatRecordCounts } from '../../domain/recordCounts';
import { useJournalOperation } from '../../hooks/useJournalOperation';
import { discardRestorePreview, type RestorePreview } from '../../services/restoreService';
import { openBackup, restoreJournal } from '../../store/journalDataThunks';
import type { RecordCounts } from '../../types/journalTransfer';
import { IconDisc } from '../common/IconDisc';
import { ListRow } from '../common/ListRow';
import { OperationSheet, SuccessSheet } from './OperationSheets';
import { RestorePreviewSheet } from './RestorePreviewSheet';

export function RestoreRow(): ReactElement {
  const context = useServiceContext();
  const previewOperation = useJournalOperation<RestorePreview>();
  const restoreOperation = useJournalOperation<RecordCounts>();
  const preview = previewOperation.state.status === 'succeeded' ? previewOperation.state.result : null;

  function pickFile(): void {
    restoreOperation.reset();
    previewOperation.start(openBackup);
  }

  function cancelRestore(): void {
    previewOperation.reset();
    discardRestorePreview(context);
  }

  function confirmRestore(confirmedPreview: RestorePreview): void {
    previewOperation.reset();
    restoreOperation.start(onProgress => restoreJournal(confirmedPreview, onProgress));
  }

  return (
    <>
      <ListRow
        title="Restore backup"
        subtitle="Adds what this phone is missing"
        leading={<IconDisc icon="backup-restore" color="sign" />}
        onPress={pickFile}
      />
      <OperationSheet
        operation={previewOperation}
        progressTitle="Opening the backup"
        failureTitle="Couldn't open that file"
        retryAction={{ label: 'Choose another file', onPress: pickFile }}
      />
      {preview && (
        <RestorePreviewSheet
          preview={preview}
          onConfirm={() => confirmRestore(preview)}
          onCancel={cancelRestore}
        />
      )}
      <OperationSheet
        operation={restoreOperation}
        progressTitle="Restoring"
        failureTitle="Nothing was restored"
        retryAction={{ label: 'Try again', onPress: pickFile }}
      />
      {restoreOperation.state.status === 'succeeded' && (
        <SuccessSheet
          title="Backup restored"
          message={`Added ${formatRecordCounts(restoreOperation.state.result)}.`}
          onDone={restoreOperation.reset}
        />
      )}
    </>
  );
}
