import { useRef, type ReactElement, type ReactNode } from 'react';
import { FormProvider, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EditorContext } from '../../context/EditorContext';
import { FREE_PHOTO_LIMIT, FREE_TRIP_LIMIT } from '../../domain/tierLimits';
import type { RecordEditor } from '../../hooks/useRecordEditor';
import { useUpgradePrompt } from '../../hooks/useUpgradePrompt';
import { GUTTER } from '../../theme';
import type { ProFeature } from '../../types/enums';
import { ActionButton } from '../common/ActionButton';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { FOOTER_PADDING, FooterBar } from '../common/FooterBar';
import { NoticeBanner } from '../common/NoticeBanner';
import { StackScreenLayout } from '../common/StackScreenLayout';

interface Props<Input extends FieldValues, Output> {
  editor: RecordEditor<Input, Output>;
  title: string;
  saveLabel: string;
  /** Shows the Save button as busy while the editor waits for something other than the save. */
  isWaiting?: boolean;
  children: ReactNode;
}

// Room between the keyboard and the focused field for the footer and the field's error.
const KEYBOARD_CLEARANCE = 128;

const SAVE_FAILURES: Record<string, { message: string; feature?: ProFeature }> = {
  storageFull: { message: 'Not saved: this phone is out of storage. Free up some space and save again.' },
  tripLimit: { message: `Not saved: the free journal holds ${FREE_TRIP_LIMIT} trips.`, feature: 'trips' },
  photoLimit: {
    message: `Not saved: the free journal holds ${FREE_PHOTO_LIMIT} photos per record.`,
    feature: 'photos',
  },
};
const UNKNOWN_FAILURE_MESSAGE = "That didn't save. Everything you entered is still here, so try again.";

function SaveFailureNotice({ code, onUpgraded }: { code: string; onUpgraded(): void }): ReactElement {
  const promptUpgrade = useUpgradePrompt();
  const { message, feature } = SAVE_FAILURES[code] ?? { message: UNKNOWN_FAILURE_MESSAGE };
  return (
    <NoticeBanner
      tone="error"
      message={message}
      actions={feature && [{ label: 'See Pro', onPress: () => promptUpgrade(feature, onUpgraded) }]}
    />
  );
}

export function EditorLayout<Input extends FieldValues, Output>({
  editor,
  title,
  saveLabel,
  isWaiting,
  children,
}: Props<Input, Output>): ReactElement {
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const revealedSubmitCount = useRef(0);
  const { submitCount } = editor.form.formState;

  function revealError(errorView: View): void {
    if (revealedSubmitCount.current === submitCount || !contentRef.current) return;
    revealedSubmitCount.current = submitCount;
    errorView.measureLayout(contentRef.current, (_, y) =>
      scrollRef.current?.scrollTo({ y: y - 200, animated: false }),
    );
  }

  return (
    <FormProvider {...editor.form}>
      <EditorContext value={{ revealError, flushDraft: editor.flushDraft }}>
        <StackScreenLayout title={title} dismissal="close">
          <KeyboardAwareScrollView
            ref={scrollRef}
            bottomOffset={KEYBOARD_CLEARANCE}
            keyboardShouldPersistTaps="handled"
          >
            <View ref={contentRef} collapsable={false} style={styles.content}>
              {children}
            </View>
          </KeyboardAwareScrollView>
          <KeyboardStickyView offset={{ opened: Math.max(0, insets.bottom - FOOTER_PADDING) }}>
            <FooterBar>
              {editor.saveFailure && (
                <SaveFailureNotice code={editor.saveFailure.code} onUpgraded={editor.submitForm} />
              )}
              <ActionButton label={saveLabel} isBusy={isWaiting} onPress={editor.submitForm} />
            </FooterBar>
          </KeyboardStickyView>
        </StackScreenLayout>
        {editor.isConfirmingDiscard && (
          <ConfirmationSheet
            title="Discard your changes?"
            message="What you entered here hasn't been saved."
            confirmLabel="Discard"
            cancelLabel="Keep editing"
            onConfirm={editor.confirmDiscard}
            onCancel={editor.cancelDiscard}
          />
        )}
      </EditorContext>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: 24 },
});
