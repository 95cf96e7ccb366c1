import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, palette } from '../../theme';

const FOOTER_PADDING = 12;

export function FooterBar({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, FOOTER_PADDING) }]}>
      {children}
    </View>
  );
}

/** A FooterBar that stays above the keyboard. */
export function StickyFooterBar({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: Math.max(0, insets.bottom - FOOTER_PADDING) }}>
      <FooterBar>{children}</FooterBar>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingTop: FOOTER_PADDING,
    borderTopWidth: 1,
    borderColor: palette.outlineVariant,
    backgroundColor: palette.surface,
  },
});
