import { createContext, use, useEffect, useReducer, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Modal, Portal, type ModalProps } from 'react-native-paper';
import { VerticalStack } from './Stacks';

const AdjustModalCountContext = createContext<((change: number) => void) | null>(null);

/** Hides `children` from TalkBack while a PortalModal is mounted. Paper does this only for VoiceOver. */
export function ModalBackground({ children }: { children: ReactNode }): ReactElement {
  const [modalCount, adjustModalCount] = useReducer((count: number, change: number) => count + change, 0);
  return (
    <AdjustModalCountContext value={adjustModalCount}>
      <VerticalStack
        fills
        collapsable={false}
        importantForAccessibility={modalCount > 0 ? 'no-hide-descendants' : 'auto'}
      >
        {children}
      </VerticalStack>
    </AdjustModalCountContext>
  );
}

/**
 * Covers the whole app while mounted. On iOS the content container is two nested views, and the inner one
 * neither shrinks nor, without a `height` in `contentContainerStyle`, grows.
 */
export function PortalModal(
  modalProps: Pick<ModalProps, 'onDismiss' | 'style' | 'contentContainerStyle' | 'children'>,
): ReactElement {
  const adjustModalCount = use(AdjustModalCountContext);
  useEffect(() => {
    Keyboard.dismiss();
    adjustModalCount?.(1);
    return () => adjustModalCount?.(-1);
  }, [adjustModalCount]);
  return (
    <Portal>
      <Modal
        visible
        dismissable={modalProps.onDismiss !== undefined}
        overlayAccessibilityLabel="Dismiss"
        {...modalProps}
      />
    </Portal>
  );
}
