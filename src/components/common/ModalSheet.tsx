import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, palette, radii } from '../../theme';
import { AppText } from './AppText';
import { IconAction } from './IconAction';
import { HorizontalStack, VerticalStack } from './Stacks';

interface Props {
  title: string;
  /** Without it the sheet cannot be dismissed, as during an operation. */
  onDismiss?(): void;
  /** Stays above the scrolling content, and gives the sheet its full height. */
  searchField?: ReactNode;
  /** Removes the side padding, for ListRows. */
  isFlush?: boolean;
  children: ReactNode;
}

/**
 * A bottom sheet, shown while mounted. Its children render in a portal, outside the form and route contexts.
 * Portal updates are asynchronous, so a text input must keep its state in a component inside the sheet.
 */
export function ModalSheet({ title, onDismiss, searchField, isFlush, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(state => state.height);
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <Modal
        visible
        dismissable={onDismiss !== undefined}
        onDismiss={onDismiss}
        overlayAccessibilityLabel="Dismiss"
        style={styles.wrapper}
        contentContainerStyle={[styles.sheet, searchField !== undefined && styles.fullHeight]}
      >
        <VerticalStack
          role="dialog"
          aria-label={title}
          style={[styles.body, { paddingBottom: keyboardHeight }]}
        >
          <HorizontalStack style={styles.header}>
            <AppText role="heading" variant="title" style={styles.title}>
              {title}
            </AppText>
            {onDismiss && (
              <IconAction
                icon="close"
                label={`Close ${title}`}
                color="onSurfaceVariant"
                onPress={onDismiss}
              />
            )}
          </HorizontalStack>
          {searchField}
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              !isFlush && styles.padded,
              { paddingBottom: Math.max(insets.bottom, GUTTER) },
            ]}
          >
            {children}
          </ScrollView>
        </VerticalStack>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  wrapper: { justifyContent: 'flex-end', marginBottom: 0, paddingTop: GUTTER },
  sheet: {
    flexShrink: 1,
    justifyContent: 'flex-start',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: palette.surface,
  },
  fullHeight: { flex: 1 },
  body: { flexShrink: 1 },
  header: { minHeight: 64, paddingLeft: GUTTER, paddingRight: 4, paddingVertical: 8 },
  title: { flex: 1 },
  padded: { paddingHorizontal: GUTTER, gap: 12 },
});
