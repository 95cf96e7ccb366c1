import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactElement } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '../../theme';

/** A screen's scrolling column of cards, clear of the home indicator. */
export function ScrollContent({ contentContainerStyle, ...scrollProps }: ScrollViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = GUTTER + (isAboveTabBar ? 0 : insets.bottom);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, gap: 12 },
});
