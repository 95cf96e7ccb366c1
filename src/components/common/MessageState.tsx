import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { PaletteColor } from '../../theme';
import { RangeRingEmblem } from '../artwork/RangeRingEmblem';
import { ActionButton, type ButtonAction } from './ActionButton';
import type { IconSource } from './AppIcon';
import { AppText } from './AppText';
import { VerticalStack } from './Stacks';

interface Props {
  icon?: IconSource;
  iconColor?: PaletteColor;
  title: string;
  message: string;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
  children?: ReactNode;
}

/** An empty, error or permission state: an illustration, what happened, and what to do next. */
export function MessageState({
  icon,
  iconColor,
  title,
  message,
  action,
  secondaryAction,
  children,
}: Props): ReactElement {
  return (
    <VerticalStack gap={12} style={styles.container}>
      {icon && <RangeRingEmblem icon={icon} color={iconColor} />}
      <AppText role="heading" variant="display" align="center">
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" align="center" style={styles.message}>
        {message}
      </AppText>
      {action && <ActionButton {...action} />}
      {secondaryAction && <ActionButton variant="secondary" {...secondaryAction} />}
      {children}
    </VerticalStack>
  );
}

const styles = StyleSheet.create({
  container: {
    width: '100%',
    maxWidth: 358,
    alignSelf: 'center',
    paddingHorizontal: 16,
    paddingVertical: 24,
  },
  message: { marginBottom: 8 },
});
