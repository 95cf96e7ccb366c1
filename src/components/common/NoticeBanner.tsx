import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { applyOpacity, palette, radii, type PaletteColor } from '../../theme';
import { ActionButton, type ButtonAction } from './ActionButton';
import { AppIcon, type IconSource } from './AppIcon';
import { AppText } from './AppText';
import { HorizontalStack, VerticalStack } from './Stacks';

export type NoticeTone = 'info' | 'success' | 'error';

interface Props {
  tone?: NoticeTone;
  icon?: IconSource;
  message: string;
  actions?: ButtonAction[];
}

const TONE_STYLES: Record<NoticeTone, { color: PaletteColor; icon: IconSource }> = {
  info: { color: 'sign', icon: 'information-outline' },
  success: { color: 'secondary', icon: 'check-circle-outline' },
  error: { color: 'error', icon: 'alert-circle-outline' },
};

export function NoticeBanner({
  tone = 'info',
  icon = TONE_STYLES[tone].icon,
  message,
  actions = [],
}: Props): ReactElement {
  const { color } = TONE_STYLES[tone];
  useAnnouncement(message);
  return (
    <VerticalStack style={[styles.banner, { backgroundColor: applyOpacity(palette[color], 0.12) }]}>
      <HorizontalStack gap={12}>
        <AppIcon icon={icon} size={22} color={color} />
        <AppText role="alert" style={styles.message}>
          {message}
        </AppText>
      </HorizontalStack>
      {actions.length > 0 && (
        <HorizontalStack wraps gap={0} style={styles.actions}>
          {actions.map(action => (
            <ActionButton key={action.label} variant="text" {...action} />
          ))}
        </HorizontalStack>
      )}
    </VerticalStack>
  );
}

const styles = StyleSheet.create({
  banner: { padding: 12, borderRadius: radii.field },
  message: { flex: 1 },
  actions: { marginLeft: 22, marginBottom: -12, marginTop: -4 },
});
