import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { FormProvider, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { EditorContext } from '../../context/EditorContext';
import { FREE_PHOTO_LIMIT, FREE_TRIP_LIMIT } from '../../domain/tierLimits';
import type { RecordEditor } from '../../hooks/useRecordEditor';
import { useUpgradePrompt } from '../../hooks/useUpgradePrompt';
import { GUTTER } from '../../theme';
import type { ProFeature } from '../../types/enums';
import { ActionButton } from '../common/ActionButton';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { StickyFooterBar } from '../common/FooterBar';
import { NoticeBanner } from '../common/NoticeBanner';
import { StackScreenLayout } from '../common/StackScreenLayout';

interface Props<Input extends FieldValues, Output> {
  editor: RecordEditor<Input, Output>;
  title: string;
  saveLabel: string;
  children: ReactNode;
}

// Offset in points between the keyboard and the focused field, for the footer and the field's error.
const KEYBOARD_CLEARANCE = 128;
// Offset in points above an error, for the field that it belongs to.
const ERROR_TOP_MARGIN = 200;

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
  children,
}: Props<Input, Output>): ReactElement {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const revealedSubmitCount = useRef(0);
  const { submitCount } = editor.form.formState;
  const { flushDraft } = editor;
  const { trackTask, isWaiting } = editor.pendingInput;
  // Both context values are stable, so that a field renders only for the form state that it subscribes to.
  const [formMethods] = useState({ ...editor.form });
  const isMotionReduced = useReducedMotion();

  const controls = useMemo(() => {
    function scrollToView(view: View, topMargin = 8): void {
      if (!contentRef.current) return;
      view.measureLayout(contentRef.current, (_, y) =>
        scrollRef.current?.scrollTo({ y: y - topMargin, animated: !isMotionReduced }),
      );
    }

    function revealError(errorView: View): void {
      if (revealedSubmitCount.current === submitCount) return;
      revealedSubmitCount.current = submitCount;
      scrollToView(errorView, ERROR_TOP_MARGIN);
    }

    return { trackTask, scrollToView, revealError, flushDraft };
  }, [flushDraft, isMotionReduced, submitCount, trackTask]);

  return (
    <FormProvider {...formMethods}>
      <EditorContext value={controls}>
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
          <StickyFooterBar>
            {editor.saveFailure && (
              <SaveFailureNotice code={editor.saveFailure.code} onUpgraded={editor.submitForm} />
            )}
            <ActionButton label={saveLabel} isBusy={isWaiting} onPress={editor.submitForm} />
          </StickyFooterBar>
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
