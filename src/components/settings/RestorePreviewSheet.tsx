import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { listCountedNouns, sumRecordCounts } from '../../domain/recordCounts';
import { capitalizeFirst, formatCountedNoun, formatInteger } from '../../domain/text';
import { useDeviceDayLabel } from '../../hooks/useDeviceDayLabel';
import type { RestorePreview } from '../../services/restoreService';
import { palette } from '../../theme';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { ModalSheet } from '../common/ModalSheet';
import { NoticeBanner } from '../common/NoticeBanner';
import { HorizontalStack } from '../common/Stacks';

interface Props {
  preview: RestorePreview;
  onConfirm(): void;
  onCancel(): void;
}

function RecordCountTable({ preview: { backup, newCounts } }: Pick<Props, 'preview'>): ReactElement {
  const { recordCounts } = backup.manifest;
  return (
    <View>
      <HorizontalStack aria-hidden style={styles.row}>
        <View style={styles.nameCell} />
        {['Backup', 'New'].map(heading => (
          <AppText key={heading} variant="label" color="sign" align="right" style={styles.countCell}>
            {heading}
          </AppText>
        ))}
      </HorizontalStack>
      {listCountedNouns(recordCounts).map(({ table, plural }) => (
        <HorizontalStack
          key={table}
          accessible
          role="group"
          aria-label={`${capitalizeFirst(plural)}: ${recordCounts[table]} in the backup, ${newCounts[table]} new`}
          style={styles.row}
        >
          <AppText variant="bodyStrong" style={styles.nameCell}>
            {capitalizeFirst(plural)}
          </AppText>
          <AppText color="onSurfaceVariant" align="right" style={styles.countCell}>
            {formatInteger(recordCounts[table])}
          </AppText>
          <AppText
            variant="bodyStrong"
            color={newCounts[table] > 0 ? 'secondary' : 'caption'}
            align="right"
            style={styles.countCell}
          >
            {newCounts[table] > 0 ? `+${formatInteger(newCounts[table])}` : '0'}
          </AppText>
        </HorizontalStack>
      ))}
    </View>
  );
}

export function RestorePreviewSheet({ preview, onConfirm, onCancel }: Props): ReactElement {
  const backupDay = useDeviceDayLabel(preview.backup.manifest.createdAt);
  const hasNewRecords = sumRecordCounts(preview.newCounts) > 0;
  return (
    <ModalSheet title={`Backup from ${backupDay}`} onDismiss={onCancel}>
      <AppText color="onSurfaceVariant">
        {hasNewRecords
          ? 'Restoring adds what this phone is missing. Nothing already here is changed or removed.'
          : 'This phone already has everything in this backup.'}
      </AppText>
      <RecordCountTable preview={preview} />
      {preview.missingPhotoFileCount > 0 && (
        <NoticeBanner
          icon="image-off-outline"
          message={`This backup is missing ${formatCountedNoun(preview.missingPhotoFileCount, 'photo')}. Everything else can be restored.`}
        />
      )}
      {hasNewRecords ? (
        <ActionButton label="Restore" onPress={onConfirm} />
      ) : (
        <ActionButton label="Done" onPress={onCancel} />
      )}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 6, borderBottomWidth: 1, borderBottomColor: palette.surfaceVariant },
  nameCell: { flex: 2 },
  countCell: { flex: 1 },
});
