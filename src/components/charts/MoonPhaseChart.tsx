import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatSample, formatSuccessPct, getSuccessPct } from '../../domain/patterns/successRates';
import { MoonPhaseDisc } from '../artwork/MoonPhaseDisc';
import { AppText } from '../common/AppText';
import { PressTarget } from '../common/PressTarget';
import {
  formatGroupAccessibilityLabel,
  getGroupFillColor,
  getGroupTextColor,
  type RateChartProps,
} from './groupAppearance';
import { ProgressRing } from './ProgressRing';
import { TickLabel } from './TickLabel';

/** `groups` are the eight moon bands, in order. */
export function MoonPhaseChart({ groups, bestGroup, onSelectGroup }: RateChartProps): ReactElement {
  return (
    <View style={styles.grid}>
      {groups.map((group, moonBand) => (
        <PressTarget
          key={group.key}
          aria-label={formatGroupAccessibilityLabel(group)}
          onPress={() => onSelectGroup(group)}
          style={styles.cell}
        >
          <ProgressRing
            size={52}
            fraction={getSuccessPct(group) / 100}
            color={getGroupFillColor(group, group === bestGroup)}
          >
            <MoonPhaseDisc moonPhase={moonBand / groups.length} size={30} />
          </ProgressRing>
          <AppText variant="title" color={getGroupTextColor(group)} style={styles.rate}>
            {group.tripCount === 0 ? '–' : formatSuccessPct(group)}
          </AppText>
          <TickLabel color="onSurfaceVariant">{group.label.replace(' ', '\n')}</TickLabel>
          <TickLabel>{formatSample(group)}</TickLabel>
        </PressTarget>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 16, marginHorizontal: -8 },
  cell: { width: '25%', alignItems: 'center' },
  rate: { marginTop: 4 },
});
