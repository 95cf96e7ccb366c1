import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useServiceContext } from '../../context/ServicesContext';
import type { BackupManifest } from '../../domain/backup/backupFormat';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useJournalOperation } from '../../hooks/useJournalOperation';
import { useCheckBackupReminderDueQuery } from '../../store/journalDataEndpoints';
import { backUpJournal } from '../../store/journalDataThunks';
import { updateUserSettings } from '../../store/settingsSlice';
import { ActionButton } from '../common/ActionButton';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { IconAction } from '../common/IconAction';
import { HorizontalStack } from '../common/Stacks';
import { CARD_STYLE } from '../common/SurfaceCard';
import { BackupSheet } from './BackupSheet';

/** Renders nothing while no reminder is due. */
export function BackupReminderCard(): ReactElement {
  const dispatch = useAppDispatch();
  const { clock } = useServiceContext();
  const { lastBackupAt, backupReminderDismissedAt } = useAppSelector(state => state.settings);
  const { currentData: isDue } = useCheckBackupReminderDueQuery({ lastBackupAt, backupReminderDismissedAt });
  const backup = useJournalOperation<BackupManifest>();

  function dismissReminder(): void {
    dispatch(updateUserSettings({ backupReminderDismissedAt: clock.getNow().toISOString() }));
  }

  return (
    <>
      {isDue && (
        <HorizontalStack gap={0} style={styles.card}>
          <AppIcon icon="shield-alert-outline" size={22} color="sign" />
          <AppText variant="caption" color="onSurfaceVariant" style={styles.message}>
            This phone holds the only copy of your latest trips.
          </AppText>
          <ActionButton
            variant="text"
            label="Back up"
            onPress={() => backup.start(backUpJournal)}
            style={styles.backupButton}
          />
          <IconAction
            icon="close"
            label="Dismiss backup reminder"
            color="caption"
            onPress={dismissReminder}
          />
        </HorizontalStack>
      )}
      <BackupSheet backup={backup} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { ...CARD_STYLE, paddingLeft: 12, paddingVertical: 4 },
  message: { flex: 1, marginLeft: 8, paddingVertical: 4 },
  backupButton: { paddingRight: 0 },
});
