import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { appendTranscript } from '../../domain/text';
import { useIsPro } from '../../hooks/storeHooks';
import { useDictation } from '../../hooks/useDictation';
import { useUpgradePrompt } from '../../hooks/useUpgradePrompt';
import { IconAction } from '../common/IconAction';
import { LabelledSection } from '../common/LabelledSection';
import { DictationSheet } from './DictationSheet';
import { TextField } from './TextField';

export function NotesField({ placeholder }: { placeholder: string }): ReactElement {
  const { control, getValues } = useFormContext<{ notes: string }>();
  const { field, fieldState } = useController({ control, name: 'notes' });
  const isPro = useIsPro();
  const promptUpgrade = useUpgradePrompt();
  const dictation = useDictation(transcript =>
    field.onChange(appendTranscript(getValues('notes'), transcript)),
  );

  const microphoneButton = (
    <IconAction
      icon="microphone"
      label={isPro ? 'Dictate notes' : 'Dictate notes, unlock with Pro'}
      color="primary"
      isFilled
      onPress={isPro ? dictation.startListening : () => promptUpgrade('voice', dictation.startListening)}
      style={styles.microphoneButton}
    />
  );
  return (
    <LabelledSection label="Notes">
      <TextField
        label="Notes"
        isLabelHidden
        multiline
        placeholder={placeholder}
        value={field.value}
        onChangeText={field.onChange}
        errorMessage={fieldState.error?.message}
        trailing={microphoneButton}
      />
      <DictationSheet dictation={dictation} />
    </LabelledSection>
  );
}

const styles = StyleSheet.create({
  microphoneButton: { alignSelf: 'flex-end', margin: 8, marginLeft: 0 },
});
