import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GUTTER, palette, radii } from '../../theme';
import { ContourTexture } from '../artwork/ContourTexture';
import { AppText } from './AppText';
import { HorizontalStack } from './Stacks';

interface Props {
  title?: string;
  /** Sits opposite the title. */
  accessory?: ReactNode;
  /** Moss ground with the contour texture, for a screen's lead card. */
  isFeatured?: boolean;
  /** Removes the padding, for a card of ListRows. */
  isFlush?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export const CARD_STYLE = {
  borderRadius: radii.card,
  borderWidth: 1,
  borderColor: palette.surfaceVariant,
  backgroundColor: palette.surface,
};

export const CARD_ROW_STYLE: ViewStyle = {
  ...CARD_STYLE,
  flexDirection: 'row',
  alignItems: 'center',
  gap: 12,
  paddingVertical: 12,
  paddingHorizontal: GUTTER - 1,
};

export function SurfaceCard({ title, accessory, isFeatured, isFlush, style, children }: Props): ReactElement {
  return (
    <View style={[styles.card, !isFlush && styles.padded, isFeatured && styles.featured, style]}>
      {isFeatured && <ContourTexture />}
      {title !== undefined && (
        <HorizontalStack>
          <AppText role="heading" variant="label" color="sign" style={styles.title}>
            {title}
          </AppText>
          {accessory}
        </HorizontalStack>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...CARD_STYLE, overflow: 'hidden' },
  padded: { padding: GUTTER - 1, gap: 12 },
  featured: { backgroundColor: palette.featureSurface },
  title: { flex: 1 },
});
