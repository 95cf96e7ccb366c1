import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Finding } from '../../domain/patterns/findings';
import { formatSuccessPct } from '../../domain/patterns/successRates';
import { capitalizeFirst } from '../../domain/text';
import { FIXED_LAYOUT_FONT_SCALE } from '../../theme';
import type { RateChartProps } from '../charts/groupAppearance';
import { RateBar } from '../charts/RateBar';
import { WindRoseChart } from '../charts/WindRoseChart';
import { AppText } from '../common/AppText';
import { HorizontalStack, VerticalStack } from '../common/Stacks';

interface Props extends RateChartProps {
  finding: Finding;
}

/** Calm has no bearing, so it is a bar below the rose. */
export function WindBreakdown({ groups, bestGroup, finding, onSelectGroup }: Props): ReactElement {
  const calmGroup = groups.find(group => group.key === 'calm');
  return (
    <>
      <HorizontalStack wraps gap={12} style={styles.row}>
        <WindRoseChart
          groups={groups.filter(group => group !== calmGroup)}
          bestGroup={bestGroup}
          onSelectGroup={onSelectGroup}
        />
        <VerticalStack accessible style={styles.finding}>
          {bestGroup && (
            <AppText variant="hero" color="primary">
              {formatSuccessPct(bestGroup)}
            </AppText>
          )}
          <AppText variant="bodyStrong" maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}>
            {finding.headline}
          </AppText>
          <AppText variant="caption" color="caption" maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}>
            {capitalizeFirst(finding.evidence)}
          </AppText>
        </VerticalStack>
      </HorizontalStack>
      {calmGroup && calmGroup.tripCount > 0 && (
        <RateBar
          group={calmGroup}
          isBest={calmGroup === bestGroup}
          onPress={() => onSelectGroup(calmGroup)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', rowGap: 4 },
  finding: { flexGrow: 1, flexBasis: 84 },
});
