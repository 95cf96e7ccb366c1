import type { ReactElement } from 'react';
import type { BackupManifest } from '../../domain/backup/backupFormat';
import { formatRecordCounts, sumRecordCounts } from '../../domain/recordCounts';
import { useAppSelector } from '../../hooks/storeHooks';
import { useDeviceDayLabel } from '../../hooks/useDeviceDayLabel';
import { useJournalOperation } from '../../hooks/useJournalOperation';
import { backUpJournal } from '../../store/journalDataThunks';
import type { RecordCounts } from '../../types/journalTransfer';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { IconDisc } from '../common/IconDisc';
import { HorizontalStack, VerticalStack } from '../common/Stacks';
import { SurfaceCard } from '../common/SurfaceCard';
import { BackupSheet } from './BackupSheet';

export function BackupCard({ recordCounts }: { recordCounts: RecordCounts }): ReactElement {
  const backup = useJournalOperation<BackupManifest>();
  const lastBackupDay = useDeviceDayLabel(useAppSelector(state => state.settings.lastBackupAt));

  if (sumRecordCounts(recordCounts) === 0) {
    return (
      <SurfaceCard isFeatured>
        <HorizontalStack gap={12}>
          <IconDisc icon="shield-outline" color="secondary" size={48} />
          <VerticalStack fills>
            <AppText variant="title">Nothing to back up yet</AppText>
            <AppText variant="caption" color="onSurfaceVariant">
              Coming from another phone? Restore your backup below.
            </AppText>
          </VerticalStack>
        </HorizontalStack>
      </SurfaceCard>
    );
  }
  return (
    <SurfaceCard isFeatured>
      <HorizontalStack gap={12}>
        <IconDisc
          icon={lastBackupDay ? 'shield-check-outline' : 'shield-alert-outline'}
          color={lastBackupDay ? 'secondary' : 'primary'}
          size={48}
        />
        <VerticalStack fills>
          <AppText variant="title">
            {lastBackupDay ? `Backed up ${lastBackupDay}` : 'Not backed up yet'}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            This phone holds {formatRecordCounts(recordCounts)}.
          </AppText>
        </VerticalStack>
      </HorizontalStack>
      <ActionButton label="Back up" icon="tray-arrow-down" onPress={() => backup.start(backUpJournal)} />
      <BackupSheet backup={backup} />
    </SurfaceCard>
  );
}
