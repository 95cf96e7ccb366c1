import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { applyOpacity, palette, radii, type PaletteColor } from '../../theme';
import { AppIcon, type IconSource } from './AppIcon';
import { AppText } from './AppText';
import { HorizontalStack } from './Stacks';

interface Props {
  label: string;
  color: PaletteColor;
  icon?: IconSource;
}

export function TintedBadge({ label, color, icon }: Props): ReactElement {
  return (
    <HorizontalStack gap={4} style={[styles.badge, { backgroundColor: applyOpacity(palette[color], 0.14) }]}>
      {icon && <AppIcon icon={icon} size={15} color={color} />}
      <AppText variant="captionStrong" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </HorizontalStack>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: 8, paddingVertical: 3, borderRadius: radii.badge },
  label: { flexShrink: 1 },
});
