import type { ReactElement } from 'react';
import { useAppSelector } from '../../hooks/storeHooks';
import { useDeviceDayLabel } from '../../hooks/useDeviceDayLabel';
import { useJournalOperation } from '../../hooks/useJournalOperation';
import { exportJournal } from '../../store/journalDataThunks';
import { IconDisc } from '../common/IconDisc';
import { ListRow } from '../common/ListRow';
import { OperationSheet } from './OperationSheets';

export function ExportRow(): ReactElement {
  const csvExport = useJournalOperation<void>();
  const lastExportDay = useDeviceDayLabel(useAppSelector(state => state.settings.lastExportAt));
  const startExport = (): void => csvExport.start(exportJournal);
  return (
    <>
      <ListRow
        title="Export CSV"
        subtitle={lastExportDay ? `Last exported ${lastExportDay}` : 'Your records, ready for a spreadsheet'}
        leading={<IconDisc icon="table-arrow-right" color="sign" />}
        onPress={startExport}
      />
      <OperationSheet
        operation={csvExport}
        progressTitle="Exporting"
        failureTitle="The export didn't finish"
        retryAction={{ label: 'Try again', onPress: startExport }}
      />
    </>
  );
}
