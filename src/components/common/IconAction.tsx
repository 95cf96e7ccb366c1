import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TARGET_SIZE, palette, radii, type PaletteColor } from '../../theme';
import { AppIcon, type IconSource } from './AppIcon';
import { PressTarget } from './PressTarget';

interface Props {
  icon: IconSource;
  label: string;
  onPress(): void;
  color?: PaletteColor;
  isFilled?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconAction({
  icon,
  label,
  onPress,
  color,
  isFilled,
  isDisabled,
  style,
}: Props): ReactElement {
  return (
    <PressTarget
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isFilled && styles.filled, style]}
    >
      <AppIcon icon={icon} color={color} />
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  filled: { backgroundColor: palette.surfaceVariant },
});
