import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import type { CoordinateEntry } from '../../hooks/useCoordinateEntry';
import type { Coordinates } from '../../types/entities';
import { IconAction } from '../common/IconAction';
import { TextField } from '../form/TextField';

interface Props {
  entry: CoordinateEntry;
  onSubmit(coordinates: Coordinates): void;
}

export function CoordinateField({ entry, onSubmit }: Props): ReactElement {
  function submitEntry(): void {
    const coordinates = entry.submitText();
    if (!coordinates) return;
    Keyboard.dismiss();
    onSubmit(coordinates);
  }
  return (
    <TextField
      label="Coordinates"
      placeholder="Like 44.38, -91.75"
      value={entry.text}
      errorMessage={entry.errorMessage}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      // Android has no such keyboard and shows its default one, which also has every character needed.
      keyboardType="numbers-and-punctuation"
      returnKeyType="go"
      onChangeText={entry.changeText}
      onSubmitEditing={submitEntry}
      trailing={
        <IconAction
          icon="arrow-right"
          label="Go to coordinates"
          color={entry.isPending ? 'primary' : 'caption'}
          onPress={submitEntry}
        />
      }
    />
  );
}
