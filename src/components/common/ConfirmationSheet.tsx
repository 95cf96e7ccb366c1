import type { ReactElement, ReactNode } from 'react';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { ModalSheet } from './ModalSheet';
import { NoticeBanner } from './NoticeBanner';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isBusy?: boolean;
  errorMessage?: string | null;
  onConfirm(): void;
  onCancel(): void;
  children?: ReactNode;
}

/** Confirms a destructive action. */
export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isBusy,
  errorMessage,
  onConfirm,
  onCancel,
  children,
}: Props): ReactElement {
  return (
    <ModalSheet title={title} onDismiss={onCancel}>
      <AppText color="onSurfaceVariant">{message}</AppText>
      {errorMessage && <NoticeBanner tone="error" message={errorMessage} />}
      {children}
      <ActionButton variant="destructive" label={confirmLabel} isBusy={isBusy} onPress={onConfirm} />
      <ActionButton variant="secondary" label={cancelLabel} onPress={onCancel} />
    </ModalSheet>
  );
}
