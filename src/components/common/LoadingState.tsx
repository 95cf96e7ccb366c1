import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { palette } from '../../theme';

export function LoadingState(): ReactElement {
  return (
    <ActivityIndicator aria-label="Loading" size="large" color={palette.sign} style={styles.indicator} />
  );
}

const styles = StyleSheet.create({
  indicator: { flexGrow: 1, padding: 32 },
});
