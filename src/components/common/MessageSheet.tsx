import type { ReactElement } from 'react';
import { ActionButton, type ButtonAction } from './ActionButton';
import { AppText } from './AppText';
import { ModalSheet } from './ModalSheet';

interface Props {
  title: string;
  message: string;
  action?: ButtonAction;
  dismissLabel: string;
  onDismiss(): void;
}

export function MessageSheet({ title, message, action, dismissLabel, onDismiss }: Props): ReactElement {
  return (
    <ModalSheet title={title} onDismiss={onDismiss}>
      <AppText role="alert" color="onSurfaceVariant">
        {message}
      </AppText>
      {action && <ActionButton {...action} />}
      <ActionButton variant="secondary" label={dismissLabel} onPress={onDismiss} />
    </ModalSheet>
  );
}
