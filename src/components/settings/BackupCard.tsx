import type { ReactElement } from 'react';
import type { BackupManifest } from '../../domain/backup/backupFormat';
import { sumRecordCounts } from '../../domain/recordCounts';
import { formatCountedNoun } from '../../domain/text';
import { useAppSelector } from '../../hooks/storeHooks';
import { useDeviceDayLabel } from '../../hooks/useDeviceDayLabel';
import { useJournalOperation } from '../../hooks/useJournalOperation';
import { useCountTripsCreatedAfterQuery } from '../../store/journalDataEndpoints';
import { backUpJournal } from '../../store/journalDataThunks';
import type { PaletteColor } from '../../theme';
import type { RecordCounts } from '../../types/journalTransfer';
import { ActionButton } from '../common/ActionButton';
import type { IconSource } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { CountFigure } from '../common/CaptionedFigure';
import { IconDisc } from '../common/IconDisc';
import { HorizontalStack, VerticalStack } from '../common/Stacks';
import { SurfaceCard } from '../common/SurfaceCard';
import { BackupSheet } from './BackupSheet';

interface BackupStatus {
  icon: IconSource;
  color: PaletteColor;
  title: string;
  detail: string;
}

const FIGURE_TABLES = ['trip', 'spot', 'sighting', 'photo'] as const;

const EMPTY_JOURNAL_STATUS: BackupStatus = {
  icon: 'shield-outline',
  color: 'secondary',
  title: 'Nothing to back up',
  detail: 'Coming from another phone? Restore your backup below.',
};

function describeBackupStatus(lastBackupDay: string | null, newTripCount: number): BackupStatus {
  const warning = { icon: 'shield-alert-outline', color: 'primary' } as const;
  if (!lastBackupDay)
    return { ...warning, title: 'Not backed up yet', detail: 'This phone holds the only copy.' };
  const title = `Backed up ${lastBackupDay}`;
  return newTripCount > 0
    ? { ...warning, title, detail: `${formatCountedNoun(newTripCount, 'trip')} logged since then.` }
    : { icon: 'shield-check-outline', color: 'secondary', title, detail: 'No trips logged since then.' };
}

export function BackupCard({ recordCounts }: { recordCounts: RecordCounts }): ReactElement {
  const backup = useJournalOperation<BackupManifest>();
  const lastBackupAt = useAppSelector(state => state.settings.lastBackupAt);
  const lastBackupDay = useDeviceDayLabel(lastBackupAt);
  const { currentData: newTripCount = 0 } = useCountTripsCreatedAfterQuery(lastBackupAt);
  const hasRecords = sumRecordCounts(recordCounts) > 0;
  const status = hasRecords ? describeBackupStatus(lastBackupDay, newTripCount) : EMPTY_JOURNAL_STATUS;

  return (
    <SurfaceCard isFeatured>
      <HorizontalStack gap={12}>
        <IconDisc icon={status.icon} color={status.color} size={48} />
        <VerticalStack fills>
          <AppText variant="title">{status.title}</AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {status.detail}
          </AppText>
        </VerticalStack>
      </HorizontalStack>
      {hasRecords && (
        <>
          <HorizontalStack wraps>
            {FIGURE_TABLES.map(table => (
              <CountFigure key={table} count={recordCounts[table]} noun={table} />
            ))}
          </HorizontalStack>
          <ActionButton label="Back up" icon="tray-arrow-down" onPress={() => backup.start(backUpJournal)} />
        </>
      )}
      <BackupSheet backup={backup} />
    </SurfaceCard>
  );
}
