import { memo, type ReactElement } from 'react';
import { describeBreakdown } from '../../domain/patterns/findings';
import { findBestGroup } from '../../domain/patterns/successRates';
import { useFocusedQuery } from '../../hooks/useFocusedQuery';
import { useOpenGroupTrips } from '../../hooks/useOpenGroupTrips';
import { useLoadBreakdownQuery } from '../../store/patternEndpoints';
import type { OutcomeCounts, PatternDimension, PatternGroup, PatternScope } from '../../types/patterns';
import type { RateChartProps } from '../charts/groupAppearance';
import { MoonPhaseChart } from '../charts/MoonPhaseChart';
import { RateBarChart } from '../charts/RateBarChart';
import { FindingSentence } from './FindingSentence';
import { PatternCard } from './PatternCard';
import { UnsetTripsFootnote } from './UnsetTripsFootnote';
import { WindBreakdown } from './WindBreakdown';

interface Props {
  dimension: PatternDimension;
  scope: PatternScope;
  totals: OutcomeCounts;
}

const VALUE_NAMES: Record<PatternDimension, string> = {
  wind: 'wind',
  moon: 'moon phase',
  pressureTrend: 'pressure trend',
  spot: 'saved spot',
  standType: 'stand type',
  method: 'method',
  tactic: 'tactics',
};

const BreakdownContent = memo(function BreakdownContent({
  dimension,
  scope,
  totals,
  groups,
}: Props & { groups: PatternGroup[] }): ReactElement {
  const openGroupTrips = useOpenGroupTrips(scope);
  const finding = describeBreakdown(groups, totals);
  const chartProps: RateChartProps = {
    groups,
    bestGroup: findBestGroup(groups),
    onSelectGroup: group => openGroupTrips(dimension, group),
  };
  if (dimension === 'wind') return <WindBreakdown {...chartProps} finding={finding} />;
  return (
    <>
      <FindingSentence {...finding} />
      {dimension === 'moon' ? <MoonPhaseChart {...chartProps} /> : <RateBarChart {...chartProps} />}
    </>
  );
});

export function BreakdownCard(props: Props): ReactElement {
  const { dimension, scope } = props;
  const query = useFocusedQuery(useLoadBreakdownQuery, { scope, dimension });
  return (
    <PatternCard
      cardId={dimension}
      query={query}
      isEmpty={({ groups }) => groups.every(group => group.tripCount === 0)}
    >
      {({ groups, unsetTripCount }) => (
        <>
          <BreakdownContent {...props} groups={groups} />
          <UnsetTripsFootnote tripCount={unsetTripCount} valueName={VALUE_NAMES[dimension]} />
        </>
      )}
    </PatternCard>
  );
}
