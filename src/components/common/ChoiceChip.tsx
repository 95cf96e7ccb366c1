import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE, palette, radii } from '../../theme';
import { AppIcon, type IconSource } from './AppIcon';
import { AppText } from './AppText';
import { PressTarget } from './PressTarget';

interface Props {
  /** Without a label the chip shows only its icon, and needs `accessibilityLabel`. */
  label?: string;
  accessibilityLabel?: string;
  role?: 'button' | 'radio' | 'checkbox';
  icon?: IconSource;
  /** Shows a chevron, for a chip that opens a list of options. */
  hasMenu?: boolean;
  isSelected?: boolean;
  onPress(): void;
}

export const SELECTED_STYLE = { backgroundColor: palette.secondaryContainer, borderColor: palette.secondary };

export function ChoiceChip({
  label,
  accessibilityLabel = label,
  role = 'button',
  icon,
  hasMenu,
  isSelected = false,
  onPress,
}: Props): ReactElement {
  const color = isSelected ? 'onSurface' : 'onSurfaceVariant';
  return (
    <PressTarget
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={[styles.chip, label !== undefined && styles.labelled, isSelected && SELECTED_STYLE]}
    >
      {icon && <AppIcon icon={icon} size={18} color={color} />}
      {label !== undefined && (
        <AppText variant="bodyStrong" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      )}
      {hasMenu && <AppIcon icon="chevron-down" size={18} color={color} />}
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: 256,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: palette.outlineVariant,
  },
  labelled: { paddingHorizontal: 13 },
  label: { flexShrink: 1 },
});
