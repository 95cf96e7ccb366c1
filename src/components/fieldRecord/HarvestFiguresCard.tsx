import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatMeasurement } from '../../domain/units/measurementLabels';
import { MEASUREMENT_RULES } from '../../domain/validation/measurementRules';
import { useUnitSystem } from '../../hooks/storeHooks';
import type { Harvest } from '../../types/entities';
import { CaptionedFigure } from '../common/CaptionedFigure';
import { SurfaceCard } from '../common/SurfaceCard';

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

export function HarvestFiguresCard({ harvest }: { harvest: Harvest }): ReactNode {
  const units = useUnitSystem();
  const figures = FIGURE_NAMES.flatMap(name => {
    const value = harvest[name];
    const { label, quantity } = MEASUREMENT_RULES[name];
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
  return (
    <SurfaceCard isFeatured>
      <View style={styles.grid}>{figures}</View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 16 },
  figure: { flexGrow: 0, width: '33.3%', minWidth: 108 },
});
