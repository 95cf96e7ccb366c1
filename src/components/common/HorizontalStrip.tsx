import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER } from '../../theme';

/** One row that scrolls to the screen's edges, for use inside the gutter. */
export function HorizontalStrip({ gap = 8, children }: { gap?: number; children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={stripStyles.strip}
      contentContainerStyle={[stripStyles.content, { gap }]}
    >
      {children}
    </ScrollView>
  );
}

export const stripStyles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -GUTTER },
  content: { paddingHorizontal: GUTTER },
});
