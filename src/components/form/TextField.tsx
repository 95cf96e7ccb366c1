import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { MIN_TARGET_SIZE, palette, radii, typeScale } from '../../theme';
import { AppText } from '../common/AppText';
import { VerticalStack } from '../common/Stacks';
import { FieldError } from './FieldError';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  /** For a field under a section label of the same text. */
  isLabelHidden?: boolean;
  errorMessage?: string | null;
  trailing?: ReactNode;
}

export const TEXT_INPUT_THEME = {
  placeholderTextColor: palette.caption,
  selectionColor: palette.primary,
  keyboardAppearance: 'dark',
  maxFontSizeMultiplier: 2,
} as const;

export function TextField({
  label,
  isLabelHidden,
  errorMessage,
  trailing,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <VerticalStack gap={4}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="captionStrong" color="onSurfaceVariant">
          {label}
        </AppText>
      )}
      <View style={[styles.box, isFocused && styles.focused, Boolean(errorMessage) && styles.invalid]}>
        <TextInput
          {...TEXT_INPUT_THEME}
          aria-label={label}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldError message={errorMessage} />
    </VerticalStack>
  );
}

const styles = StyleSheet.create({
  box: {
    overflow: 'hidden',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  focused: { borderColor: palette.primary },
  invalid: { borderColor: palette.error },
  input: {
    ...typeScale.input,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 12,
    color: palette.onSurface,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, maxHeight: 200, paddingTop: 12, paddingBottom: 12, textAlignVertical: 'top' },
});
