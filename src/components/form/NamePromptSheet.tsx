import { useState, type ReactElement } from 'react';
import { nameSchema } from '../../domain/validation/fieldSchemas';
import { ActionButton } from '../common/ActionButton';
import { ModalSheet } from '../common/ModalSheet';
import { TextField } from './TextField';

interface Props {
  title: string;
  onSubmit(name: string): void;
  onDismiss(): void;
}

const requiredNameSchema = nameSchema.min(1, 'Enter a name.');

function NamePrompt({ onSubmit, onDismiss }: Props): ReactElement {
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  function submitName(): void {
    const result = requiredNameSchema.safeParse(text);
    if (!result.success) return setErrorMessage(result.error.issues[0]?.message);
    onDismiss();
    onSubmit(result.data);
  }

  return (
    <>
      <TextField
        label="Name"
        autoFocus
        enterKeyHint="done"
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitName}
        errorMessage={errorMessage}
      />
      <ActionButton label="Add" onPress={submitName} />
    </>
  );
}

export function NamePromptSheet(props: Props): ReactElement {
  return (
    <ModalSheet title={props.title} onDismiss={props.onDismiss}>
      <NamePrompt {...props} />
    </ModalSheet>
  );
}
