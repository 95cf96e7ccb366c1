import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { rankGroups } from '../../domain/patterns/successRates';
import { ExpandableRows } from '../common/ExpandableRows';
import type { RateChartProps } from './groupAppearance';
import { RateBar } from './RateBar';

export function RateBarChart({ groups, bestGroup, onSelectGroup }: RateChartProps): ReactElement {
  return (
    <View style={styles.chart}>
      <ExpandableRows
        items={rankGroups(groups)}
        initialRowCount={6}
        renderRow={group => (
          <RateBar
            key={group.key}
            group={group}
            isBest={group === bestGroup}
            onPress={() => onSelectGroup(group)}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Offsets the padding of the first and last row.
  chart: { marginVertical: -6 },
});
