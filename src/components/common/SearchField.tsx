import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, type StyleProp, type ViewStyle } from 'react-native';
import { FIXED_LAYOUT_FONT_SCALE, GUTTER, MIN_TARGET_SIZE, palette, radii, typeScale } from '../../theme';
import { TEXT_INPUT_THEME } from '../form/TextField';
import { AppIcon } from './AppIcon';
import { IconAction } from './IconAction';
import { HorizontalStack } from './Stacks';

interface Props {
  placeholder: string;
  onChangeText(text: string): void;
  style?: StyleProp<ViewStyle>;
}

const MAX_QUERY_LENGTH = 200;

/** Holds its own text; change its `key` to clear it. */
export function SearchField({ placeholder, onChangeText, style }: Props): ReactElement {
  const [text, setText] = useState('');
  function updateText(nextText: string): void {
    setText(nextText);
    onChangeText(nextText);
  }
  return (
    <HorizontalStack style={[styles.field, style]}>
      <AppIcon icon="magnify" color="caption" />
      <TextInput
        {...TEXT_INPUT_THEME}
        maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={text}
        maxLength={MAX_QUERY_LENGTH}
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={updateText}
        style={styles.input}
      />
      {text !== '' && (
        <IconAction icon="close-circle" label="Clear text" color="caption" onPress={() => updateText('')} />
      )}
    </HorizontalStack>
  );
}

const styles = StyleSheet.create({
  field: {
    marginHorizontal: GUTTER,
    marginBottom: 12,
    paddingLeft: 12,
    borderRadius: radii.field,
    backgroundColor: palette.surface,
  },
  input: {
    ...typeScale.input,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    color: palette.onSurface,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
