import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatInteger } from '../../domain/text';
import { HOUR_MS } from '../../domain/time/durations';
import { formatSeasonYears } from '../../domain/time/seasons';
import { useFindSeasonTotalsQuery, useListSeasonStartYearsQuery } from '../../store/tripListEndpoints';
import { MIN_TARGET_SIZE } from '../../theme';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { CaptionedFigure, CountFigure } from '../common/CaptionedFigure';
import { OptionSheet } from '../common/OptionSheet';
import { PressTarget } from '../common/PressTarget';
import { HorizontalStack } from '../common/Stacks';
import { SurfaceCard } from '../common/SurfaceCard';

export function SeasonSummaryCard(): ReactNode {
  const [selectedYear, setSelectedYear] = useState<number | null>(null);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { data: latestTotals } = useFindSeasonTotalsQuery(null);
  const { data: selectedTotals } = useFindSeasonTotalsQuery(selectedYear);
  const { data: startYears = [] } = useListSeasonStartYearsQuery(undefined, { skip: !isMenuOpen });
  // selectedTotals is null after the last trip of the selected season is deleted.
  const totals = selectedTotals ?? latestTotals;
  if (!totals) return null;

  const seasonLabel = `${formatSeasonYears(totals.seasonStartYear)} season`;
  return (
    <SurfaceCard isFeatured>
      <PressTarget
        aria-label={`${seasonLabel}, change season`}
        onPress={() => setIsMenuOpen(true)}
        style={styles.menuButton}
      >
        <AppText variant="label" color="secondary">
          {seasonLabel}
        </AppText>
        <AppIcon icon="chevron-down" size={18} color="secondary" />
      </PressTarget>
      <HorizontalStack wraps style={styles.figures}>
        <CountFigure count={totals.tripCount} noun="trip" />
        <CountFigure count={Math.round(totals.durationMs / HOUR_MS)} noun="hour" />
        <CaptionedFigure value={formatInteger(totals.seenCount)} caption="seen" />
        <CountFigure count={totals.harvestCount} noun="harvest" />
      </HorizontalStack>
      {isMenuOpen && (
        <OptionSheet
          title="Season"
          options={startYears.map(year => ({ value: year, label: formatSeasonYears(year) }))}
          selectedValue={totals.seasonStartYear}
          onSelect={setSelectedYear}
          onDismiss={() => setIsMenuOpen(false)}
        />
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  menuButton: {
    minHeight: MIN_TARGET_SIZE,
    marginTop: -15,
    marginBottom: -22,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  figures: { pointerEvents: 'none' },
});
