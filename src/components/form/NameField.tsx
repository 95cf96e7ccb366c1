import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

export function NameField({
  name,
  ...textFieldProps
}: TextFieldProps & { name: 'name' | 'locationName' | 'weapon' }): ReactElement {
  const { field, fieldState } = useController({ name });
  return (
    <TextField
      autoCapitalize="words"
      enterKeyHint="done"
      {...textFieldProps}
      value={field.value}
      onChangeText={field.onChange}
      errorMessage={fieldState.error?.message}
    />
  );
}
