import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette } from '../../theme';
import { SurfaceCard } from './SurfaceCard';

/** A card of rows with a divider between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <SurfaceCard isFlush>
      {Children.map(children, (row, index) => (
        <View style={index > 0 && styles.divided}>{row}</View>
      ))}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  divided: { borderTopWidth: 1, borderTopColor: palette.surfaceVariant },
});
