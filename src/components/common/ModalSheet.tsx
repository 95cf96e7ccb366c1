import { type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, palette, radii } from '../../theme';
import { AppText } from './AppText';
import { IconAction } from './IconAction';
import { PortalModal } from './PortalModal';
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
  const maxHeight = useSafeAreaFrame().height - insets.top - GUTTER;
  return (
    <PortalModal onDismiss={onDismiss} style={styles.wrapper} contentContainerStyle={styles.sheet}>
      <VerticalStack
        role="dialog"
        aria-label={title}
        style={[
          { maxHeight, paddingBottom: keyboardHeight },
          searchField !== undefined && { height: maxHeight },
        ]}
      >
        <HorizontalStack style={styles.header}>
          <AppText role="heading" variant="title" style={styles.title}>
            {title}
          </AppText>
          {onDismiss && (
            <IconAction icon="close" label={`Close ${title}`} color="onSurfaceVariant" onPress={onDismiss} />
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
    </PortalModal>
  );
}

const styles = StyleSheet.create({
  wrapper: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: palette.surface,
  },
  header: { minHeight: 64, paddingLeft: GUTTER, paddingRight: 4, paddingVertical: 8 },
  title: { flex: 1 },
  padded: { paddingHorizontal: GUTTER, gap: 12 },
});
