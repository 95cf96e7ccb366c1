import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasSufficientSample } from '../../domain/patterns/successRates';
import { applyOpacity, palette, radii, type PaletteColor } from '../../theme';
import type { PatternGroup } from '../../types/patterns';
import { AppText } from '../common/AppText';

interface Props {
  score: number;
  /** The group whose sample determines whether the score is muted. */
  group: PatternGroup;
  isHighest?: boolean;
}

function getScoreColor({ group, isHighest }: Props): PaletteColor {
  if (!hasSufficientSample(group)) return 'caption';
  return isHighest && group.successCount > 0 ? 'primary' : 'secondary';
}

export function ScoreBadge(props: Props): ReactElement {
  const color = getScoreColor(props);
  return (
    <View style={[styles.badge, { backgroundColor: applyOpacity(palette[color], 0.12) }]}>
      <AppText variant="title" color={color}>
        {props.score}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
