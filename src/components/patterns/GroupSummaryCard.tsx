import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatSeasonFilter, formatSpeciesFilter } from '../../domain/patterns/groupLabels';
import { formatSuccessPct } from '../../domain/patterns/successRates';
import { formatInteger, joinDetails } from '../../domain/text';
import { useFocusedQuery } from '../../hooks/useFocusedQuery';
import { useLoadBreakdownQuery, useLoadHourlySightingsQuery } from '../../store/patternEndpoints';
import type { PatternDimension, PatternScope, PatternTripsParams } from '../../types/patterns';
import { CaptionedFigure } from '../common/CaptionedFigure';
import { HorizontalStack } from '../common/Stacks';
import { SurfaceCard } from '../common/SurfaceCard';

interface LayoutProps {
  scope: PatternScope;
  tripCount: number;
  children: ReactNode;
}

interface SummaryProps {
  scope: PatternScope;
  groupKey: string;
}

function SummaryLayout({ scope, tripCount, children }: LayoutProps): ReactElement {
  const title = joinDetails([formatSpeciesFilter(scope.species), formatSeasonFilter(scope.seasonStartYear)]);
  return (
    <SurfaceCard isFeatured title={title} style={styles.card}>
      <HorizontalStack wraps>
        <CaptionedFigure value={formatInteger(tripCount)} caption={tripCount === 1 ? 'trip' : 'trips'} />
        {children}
      </HorizontalStack>
    </SurfaceCard>
  );
}

function RateSummary({
  scope,
  dimension,
  groupKey,
}: SummaryProps & { dimension: PatternDimension }): ReactNode {
  const { data: breakdown } = useFocusedQuery(useLoadBreakdownQuery, { scope, dimension });
  const group = breakdown?.groups.find(({ key }) => key === groupKey);
  if (!group || group.tripCount === 0) return null;
  return (
    <SummaryLayout scope={scope} tripCount={group.tripCount}>
      <CaptionedFigure value={formatInteger(group.successCount)} caption="paid off" />
      <CaptionedFigure value={formatSuccessPct(group)} caption="success" />
    </SummaryLayout>
  );
}

function HourSummary({ scope, groupKey }: SummaryProps): ReactNode {
  const { data: hours } = useFocusedQuery(useLoadHourlySightingsQuery, scope);
  const sightings = hours?.find(({ hour }) => String(hour) === groupKey);
  if (!sightings) return null;
  return (
    <SummaryLayout scope={scope} tripCount={sightings.tripCount}>
      <CaptionedFigure value={formatInteger(sightings.animalCount)} caption="seen in this hour" />
    </SummaryLayout>
  );
}

/** The figures of the group whose trips are listed below it. */
export function GroupSummaryCard({
  params: { scope, dimension, key },
}: {
  params: PatternTripsParams;
}): ReactElement {
  if (dimension === 'hour') return <HourSummary scope={scope} groupKey={key} />;
  return <RateSummary scope={scope} dimension={dimension} groupKey={key} />;
}

const styles = StyleSheet.create({
  card: { marginBottom: 12 },
});
