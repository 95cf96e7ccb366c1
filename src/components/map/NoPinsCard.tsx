import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radii } from '../../theme';
import { AppText } from '../common/AppText';
import { IconDisc } from '../common/IconDisc';
import { HorizontalStack, VerticalStack } from '../common/Stacks';
import { FLOATING_STYLE } from './floatingStyle';

export function NoPinsCard(): ReactElement {
  return (
    <VerticalStack fills gap={8} style={styles.card}>
      <HorizontalStack>
        <IconDisc icon={{ game: 'watchtower' }} size={32} isSolid />
        <AppText role="heading" variant="title">
          No pins yet
        </AppText>
      </HorizontalStack>
      <AppText color="onSurfaceVariant">
        Find your ground, then press and hold to mark a spot or sign.
      </AppText>
    </VerticalStack>
  );
}

const styles = StyleSheet.create({
  card: { ...FLOATING_STYLE, padding: 12, borderRadius: radii.card },
});
