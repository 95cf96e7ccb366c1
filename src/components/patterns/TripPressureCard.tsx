import type { ReactElement } from 'react';
import { describeTripPressures } from '../../domain/patterns/findings';
import { useUnitSystem } from '../../hooks/storeHooks';
import { useFocusedQuery } from '../../hooks/useFocusedQuery';
import { useLoadTripPressuresQuery } from '../../store/patternEndpoints';
import type { PatternScope } from '../../types/patterns';
import { TripPressureChart } from '../charts/TripPressureChart';
import { FindingSentence } from './FindingSentence';
import { PatternCard } from './PatternCard';
import { UnsetTripsFootnote } from './UnsetTripsFootnote';

export function TripPressureCard({ scope }: { scope: PatternScope }): ReactElement {
  const units = useUnitSystem();
  const query = useFocusedQuery(useLoadTripPressuresQuery, scope);
  return (
    <PatternCard cardId="pressure" query={query} isEmpty={({ points }) => points.length < 2}>
      {({ points, unsetTripCount }) => (
        <>
          <FindingSentence {...describeTripPressures(points, units)} />
          <TripPressureChart points={points} />
          <UnsetTripsFootnote tripCount={unsetTripCount} valueName="pressure reading" />
        </>
      )}
    </PatternCard>
  );
}
