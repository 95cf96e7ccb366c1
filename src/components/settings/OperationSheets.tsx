import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { JournalOperation } from '../../hooks/useJournalOperation';
import { palette, radii } from '../../theme';
import { ActionButton, type ButtonAction } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { ModalSheet } from '../common/ModalSheet';
import { NoticeBanner } from '../common/NoticeBanner';
import { HorizontalStack } from '../common/Stacks';
import { describeOperationError } from './describeOperationError';

interface OperationSheetProps {
  operation: JournalOperation<unknown>;
  progressTitle: string;
  failureTitle: string;
  /** Says what a failure left behind. */
  failureNote?: string;
  retryAction: ButtonAction;
}

interface SuccessSheetProps {
  title: string;
  message: string;
  note?: string;
  onDone(): void;
}

function ProgressSheet({ title, progressPct }: { title: string; progressPct: number }): ReactElement {
  return (
    <ModalSheet title={title}>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={progressPct}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${progressPct}%` }]} />
      </View>
      <HorizontalStack gap={12} style={styles.status}>
        <ActivityIndicator aria-hidden color={palette.primary} />
        <AppText color="onSurfaceVariant" style={styles.hint}>
          Keep Tinemark open.
        </AppText>
        <AppText variant="figure">{progressPct}%</AppText>
      </HorizontalStack>
    </ModalSheet>
  );
}

/** Shows `operation` while it runs and after it fails. */
export function OperationSheet({
  operation: { state, progressPct, reset },
  progressTitle,
  failureTitle,
  failureNote = 'Nothing in your journal has changed.',
  retryAction,
}: OperationSheetProps): ReactNode {
  if (state.status === 'running') return <ProgressSheet title={progressTitle} progressPct={progressPct} />;
  if (state.status !== 'failed') return null;
  return (
    <ModalSheet title={failureTitle} onDismiss={reset}>
      <NoticeBanner tone="error" message={describeOperationError(state.error)} />
      <AppText color="onSurfaceVariant">{failureNote}</AppText>
      <ActionButton {...retryAction} />
    </ModalSheet>
  );
}

export function SuccessSheet({ title, message, note, onDone }: SuccessSheetProps): ReactElement {
  return (
    <ModalSheet title={title} onDismiss={onDone}>
      <NoticeBanner tone="success" message={message} />
      {note !== undefined && <AppText color="onSurfaceVariant">{note}</AppText>}
      <ActionButton label="Done" onPress={onDone} />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 10,
    borderRadius: radii.round,
    backgroundColor: palette.outlineVariant,
    overflow: 'hidden',
  },
  bar: { height: '100%', borderRadius: radii.round, backgroundColor: palette.primary },
  status: { paddingBottom: 16 },
  hint: { flex: 1 },
});
