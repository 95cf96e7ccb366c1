import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { GUTTER, type PaletteColor } from '../../theme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { PressTarget } from './PressTarget';
import { VerticalStack } from './Stacks';

interface Props extends AccessibilityProps {
  title: string;
  subtitle?: string | null;
  titleColor?: PaletteColor;
  leading?: ReactNode;
  /** Defaults to a chevron when the row is pressable; pass null for nothing. */
  trailing?: ReactNode;
  isDisabled?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
  isDisabled,
  onPress,
  ...accessibilityProps
}: Props): ReactElement {
  const content = (
    <>
      {leading}
      <VerticalStack fills>
        <AppText variant="bodyStrong" color={titleColor}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="caption">
            {subtitle}
          </AppText>
        )}
      </VerticalStack>
      {trailing === undefined && onPress ? (
        <AppIcon icon="chevron-right" size={20} color="caption" />
      ) : (
        trailing
      )}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <PressTarget
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
      {...accessibilityProps}
    >
      {content}
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER - 1,
    paddingVertical: 9,
  },
});
