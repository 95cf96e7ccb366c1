import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatMeasurement } from '../../domain/units/measurementLabels';
import { getMeasurementLabel, MEASUREMENT_RULES } from '../../domain/validation/measurementRules';
import { useUnitSystem } from '../../hooks/storeHooks';
import type { Harvest } from '../../types/entities';
import { CaptionedFigure } from '../common/CaptionedFigure';

const FIGURE_NAMES = [
  'antlerScore',
  'points',
  'beardLengthIn',
  'weightLb',
  'insideSpreadIn',
  'outsideSpreadIn',
  'beamHeightIn',
  'totalInches',
  'shotDistanceYd',
] as const;

export function HarvestFigures({ harvest }: { harvest: Harvest }): ReactNode {
  const units = useUnitSystem();
  const figures = FIGURE_NAMES.flatMap(name => {
    const value = harvest[name];
    const label = getMeasurementLabel(MEASUREMENT_RULES[name], units);
    const { quantity } = MEASUREMENT_RULES[name];
    return value === null
      ? []
      : [
          <CaptionedFigure
            key={name}
            value={formatMeasurement(value, quantity, units)}
            caption={label}
            style={styles.figure}
          />,
        ];
  });
  if (figures.length === 0) return null;
  return <View style={styles.grid}>{figures}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 16 },
  figure: { flexGrow: 0, minWidth: '33.3%', paddingRight: 8 },
});
