import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { QueryContent } from '../components/common/QueryContent';
import { ScrollContent } from '../components/common/ScrollContent';
import { TabScreenLayout } from '../components/common/TabScreenLayout';
import { PatternCardList } from '../components/patterns/PatternCardList';
import { PatternFilterBar } from '../components/patterns/PatternFilterBar';
import { PatternsEmptyState } from '../components/patterns/PatternsEmptyState';
import { useFocusedQuery } from '../hooks/useFocusedQuery';
import { usePatternScope } from '../hooks/usePatternScope';
import { useLoadPatternTotalsQuery } from '../store/patternEndpoints';
import { EMPTY_PATTERN_FILTER } from '../types/patterns';

export function PatternsScreen(): ReactElement {
  const [filter, setFilter] = useState(EMPTY_PATTERN_FILTER);
  const scope = usePatternScope(filter);
  const totalsQuery = useFocusedQuery(useLoadPatternTotalsQuery, scope);
  const isFiltered = filter.species !== null || filter.seasonStartYear !== null;
  return (
    <TabScreenLayout title="Patterns">
      <QueryContent query={totalsQuery}>
        {totals => (
          <>
            {(isFiltered || totals.tripCount > 0) && (
              <PatternFilterBar filter={filter} onChange={setFilter} />
            )}
            {totals.tripCount > 0 ? (
              <PatternCardList scope={scope} totals={totals} />
            ) : (
              <ScrollContent contentContainerStyle={styles.centered}>
                <PatternsEmptyState
                  hasPendingTrip={totals.pendingTripCount > 0}
                  isFiltered={isFiltered}
                  onClearFilter={() => setFilter(EMPTY_PATTERN_FILTER)}
                />
              </ScrollContent>
            )}
          </>
        )}
      </QueryContent>
    </TabScreenLayout>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center' },
});
