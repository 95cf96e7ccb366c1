import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button by default, with pressed and disabled feedback. */
export function PressTarget({ style, ...pressableProps }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles.pressed, pressableProps.disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
