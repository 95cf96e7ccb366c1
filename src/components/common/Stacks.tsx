import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface Props extends ViewProps {
  gap?: number;
  /** Takes the remaining space of the parent. */
  fills?: boolean;
}

export function VerticalStack({ gap = 0, fills, style, ...viewProps }: Props): ReactElement {
  return <View style={[{ gap }, fills && styles.fills, style]} {...viewProps} />;
}

export function HorizontalStack({
  gap = 8,
  fills,
  wraps,
  style,
  ...viewProps
}: Props & { wraps?: boolean }): ReactElement {
  return (
    <View
      style={[styles.horizontal, { gap }, fills && styles.fills, wraps && styles.wraps, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  horizontal: { flexDirection: 'row', alignItems: 'center' },
  fills: { flex: 1 },
  wraps: { flexWrap: 'wrap' },
});
