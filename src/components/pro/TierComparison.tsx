import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FREE_PHOTO_LIMIT, FREE_TRIP_LIMIT } from '../../domain/tierLimits';
import { FIXED_LAYOUT_FONT_SCALE, palette, radii } from '../../theme';
import type { ProFeature } from '../../types/enums';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { HorizontalStack } from '../common/Stacks';

const FEATURE_ROWS: { feature: ProFeature; label: string; freeLimit?: number }[] = [
  { feature: 'trips', label: 'Trips', freeLimit: FREE_TRIP_LIMIT },
  { feature: 'photos', label: 'Photos per record', freeLimit: FREE_PHOTO_LIMIT },
  { feature: 'weather', label: 'Auto weather and pressure' },
  { feature: 'solunar', label: 'Solunar periods' },
  { feature: 'patterns', label: 'Predictor and all patterns' },
  { feature: 'voice', label: 'Voice notes' },
];

/** Without `proText`, the Pro column shows a check mark. */
function TierCells({ freeText, proText }: { freeText: string; proText?: string }): ReactElement {
  return (
    <>
      <AppText
        variant="caption"
        color="caption"
        align="center"
        maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
        style={styles.freeColumn}
      >
        {freeText}
      </AppText>
      <View style={styles.proColumn}>
        {proText ? (
          <AppText variant="bodyStrong" color="primary" maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}>
            {proText}
          </AppText>
        ) : (
          <AppIcon icon="check" size={20} color="primary" />
        )}
      </View>
    </>
  );
}

export function TierComparison({ highlightedFeature }: { highlightedFeature?: ProFeature }): ReactElement {
  return (
    <View>
      <HorizontalStack aria-hidden gap={0} style={styles.row}>
        <TierCells freeText="Free" proText="Pro" />
      </HorizontalStack>
      {FEATURE_ROWS.map(({ feature, label, freeLimit }) => (
        <HorizontalStack
          key={feature}
          accessible
          role="group"
          aria-label={freeLimit ? `${label}: ${freeLimit} free, unlimited with Pro` : `${label}: Pro only`}
          gap={0}
          style={[styles.row, feature === highlightedFeature && styles.highlightedRow]}
        >
          <AppText style={styles.label}>{label}</AppText>
          <TierCells freeText={String(freeLimit ?? '–')} proText={freeLimit ? 'Unlimited' : undefined} />
        </HorizontalStack>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 30, justifyContent: 'flex-end', paddingLeft: 8, borderRadius: radii.badge },
  highlightedRow: { backgroundColor: palette.surface },
  label: { flex: 1 },
  freeColumn: { width: 38 },
  proColumn: { width: 88, alignItems: 'center' },
});
