import type { ReactElement } from 'react';
import { MIN_HISTORY_TRIP_COUNT } from '../../domain/patterns/predictor';
import { formatCountedNoun } from '../../domain/text';
import { useStartTrip } from '../../hooks/useStartTrip';
import { TickLabel } from '../charts/TickLabel';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { SurfaceCard } from '../common/SurfaceCard';
import { PredictorHeadline } from './PredictorHeadline';

export function InsufficientHistoryCard({ missingTripCount }: { missingTripCount: number }): ReactElement {
  const startTrip = useStartTrip();
  const tripCount = MIN_HISTORY_TRIP_COUNT - missingTripCount;
  const progress = `${tripCount} of ${MIN_HISTORY_TRIP_COUNT}`;
  return (
    <SurfaceCard isFeatured>
      <PredictorHeadline
        headline="Not enough history"
        explanation={`Log ${formatCountedNoun(missingTripCount, 'more trip')}, and Tinemark will score each day from your own hunts.`}
        ring={{
          fraction: tripCount / MIN_HISTORY_TRIP_COUNT,
          color: 'secondary',
          accessibilityLabel: `${progress} trips logged`,
        }}
      >
        <AppText variant="title">{progress}</AppText>
        <TickLabel color="onSurfaceVariant">trips</TickLabel>
      </PredictorHeadline>
      <ActionButton variant="secondary" icon="plus" label="Log a trip" onPress={startTrip} />
    </SurfaceCard>
  );
}
