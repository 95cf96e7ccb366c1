import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, radii } from '../../theme';
import { AppText } from '../common/AppText';
import { IconAction } from '../common/IconAction';
import { HorizontalStack } from '../common/Stacks';
import { FLOATING_STYLE } from './floatingStyle';

interface Props {
  title: string;
  onDismiss(): void;
  children: ReactNode;
}

export function MapCard({ title, onDismiss, children }: Props): ReactElement {
  return (
    <View aria-live="polite" style={styles.card}>
      <HorizontalStack style={styles.header}>
        <AppText role="heading" variant="label" color="sign" style={styles.title}>
          {title}
        </AppText>
        <IconAction icon="close" label="Close card" color="onSurfaceVariant" onPress={onDismiss} />
      </HorizontalStack>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...FLOATING_STYLE, paddingBottom: 4, borderRadius: radii.card },
  // The close button's target extends over the top padding of the content.
  header: { paddingLeft: GUTTER - 1, marginBottom: -8, zIndex: 1 },
  title: { flex: 1 },
});
