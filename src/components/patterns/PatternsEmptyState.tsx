import type { ReactElement } from 'react';
import { useStartTrip } from '../../hooks/useStartTrip';
import { MessageState } from '../common/MessageState';

interface Props {
  hasPendingTrip: boolean;
  isFiltered: boolean;
  onClearFilter(): void;
}

export function PatternsEmptyState({ hasPendingTrip, isFiltered, onClearFilter }: Props): ReactElement {
  const startTrip = useStartTrip();
  if (hasPendingTrip) {
    return (
      <MessageState
        icon="timer-sand"
        iconColor="secondary"
        title="You're still out there"
        message="Your trip in progress joins your patterns when it ends or pays off."
      />
    );
  }
  if (isFiltered) {
    return (
      <MessageState
        icon="filter-variant"
        iconColor="sign"
        title="No matching trips"
        message="You have no trips for this species and season."
        action={{ label: 'Show all trips', onPress: onClearFilter }}
      />
    );
  }
  return (
    <MessageState
      icon="chart-box-outline"
      title="No patterns yet"
      message="Log a few trips, and this is where you'll see which winds, moons and spots pay off."
      action={{ label: 'Log a trip', icon: 'plus', onPress: startTrip }}
    />
  );
}
