import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatSample, formatSuccessPct, getSuccessPct } from '../../domain/patterns/successRates';
import { MIN_TARGET_SIZE, palette, radii } from '../../theme';
import type { PatternGroup } from '../../types/patterns';
import { AppText } from '../common/AppText';
import { PressTarget } from '../common/PressTarget';
import { HorizontalStack } from '../common/Stacks';
import { formatGroupAccessibilityLabel, getGroupFillColor, getGroupTextColor } from './groupAppearance';

interface Props {
  group: PatternGroup;
  isBest: boolean;
  onPress(): void;
}

export function RateBar({ group, isBest, onPress }: Props): ReactElement {
  const textColor = getGroupTextColor(group);
  const backgroundColor = palette[getGroupFillColor(group, isBest)];
  return (
    <PressTarget aria-label={formatGroupAccessibilityLabel(group)} onPress={onPress} style={styles.row}>
      <HorizontalStack gap={6} style={styles.labels}>
        <AppText variant="bodyStrong" color={textColor} style={styles.name}>
          {group.label}
        </AppText>
        <AppText variant="bodyStrong" color={textColor}>
          {formatSuccessPct(group)}
        </AppText>
        <AppText variant="caption" color="caption">
          {formatSample(group)}
        </AppText>
      </HorizontalStack>
      <View style={styles.track}>
        <View style={[styles.track, { width: `${getSuccessPct(group)}%`, backgroundColor }]} />
      </View>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', gap: 5, paddingVertical: 6 },
  labels: { alignItems: 'baseline' },
  name: { flex: 1 },
  track: { height: 8, borderRadius: radii.round, backgroundColor: palette.surfaceVariant },
});
