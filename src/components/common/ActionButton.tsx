import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { applyOpacity, MIN_TARGET_SIZE, palette, radii, type PaletteColor } from '../../theme';
import { AppIcon, type IconSource } from './AppIcon';
import { AppText } from './AppText';
import { PressTarget } from './PressTarget';

export interface ButtonAction {
  label: string;
  icon?: IconSource;
  onPress(): void;
}

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'text';

interface Props extends ButtonAction {
  /** A screen has at most one `primary` button. */
  variant?: ButtonVariant;
  accessibilityLabel?: string;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const CONTENT_COLORS: Record<ButtonVariant, PaletteColor> = {
  primary: 'onPrimary',
  secondary: 'onSurface',
  destructive: 'error',
  text: 'primary',
};

export function ActionButton({
  label,
  icon,
  onPress,
  variant = 'primary',
  accessibilityLabel = label,
  isBusy = false,
  isDisabled,
  style,
}: Props): ReactElement {
  const color = CONTENT_COLORS[variant];
  return (
    <PressTarget
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={palette[color]} />
      ) : (
        icon && <AppIcon icon={icon} size={22} color={color} />
      )}
      <AppText
        variant={variant === 'primary' ? 'heading' : 'bodyStrong'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: radii.card,
  },
  label: { flexShrink: 1 },
  primary: { minHeight: 56, backgroundColor: palette.primary },
  secondary: { backgroundColor: applyOpacity(palette.onSurface, 0.1) },
  destructive: { backgroundColor: applyOpacity(palette.error, 0.12) },
  text: { paddingHorizontal: 12 },
});
