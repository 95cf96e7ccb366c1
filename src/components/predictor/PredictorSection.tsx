import { useState, type ReactElement, type ReactNode } from 'react';
import { countMissingTrips, rankSpotsByScore, toFactorKeys } from '../../domain/patterns/predictor';
import { useIsPro } from '../../hooks/storeHooks';
import { useFocusedQuery } from '../../hooks/useFocusedQuery';
import { usePatternScope } from '../../hooks/usePatternScope';
import { useLoadPredictorHistoryQuery } from '../../store/patternEndpoints';
import { EMPTY_PATTERN_FILTER, type FactorKeys, type ObservedConditions } from '../../types/patterns';
import { QueryCardContent } from '../common/QueryCardContent';
import { LockedFeatureCard } from '../pro/LockedFeatureCard';
import { InsufficientHistoryCard } from './InsufficientHistoryCard';
import { PredictionCard } from './PredictionCard';
import { SpotRanking } from './SpotRanking';

interface Props {
  observedConditions: ObservedConditions;
  /** Rendered between the score and the ranked spots. */
  children?: ReactNode;
}

function UnlockedPredictor({ observedConditions, children }: Props): ReactElement {
  const scope = usePatternScope(EMPTY_PATTERN_FILTER);
  const historyQuery = useFocusedQuery(useLoadPredictorHistoryQuery, scope);
  const [overrides, setOverrides] = useState<Partial<FactorKeys>>({});
  const observedKeys = toFactorKeys(observedConditions);
  const factorKeys = { ...observedKeys, ...overrides };
  const hasEnoughHistory =
    historyQuery.data !== undefined && countMissingTrips(historyQuery.data.totals) === 0;
  return (
    <>
      <QueryCardContent title="Success predictor" query={historyQuery} placeholderHeight={196}>
        {history =>
          hasEnoughHistory ? (
            <PredictionCard
              history={history}
              scope={scope}
              factorKeys={factorKeys}
              observedKeys={observedKeys}
              onChangeFactor={(factor, key) => setOverrides({ ...overrides, [factor]: key })}
              onReset={() => setOverrides({})}
            />
          ) : (
            <InsufficientHistoryCard missingTripCount={countMissingTrips(history.totals)} />
          )
        }
      </QueryCardContent>
      {children}
      {historyQuery.data && hasEnoughHistory && (
        <SpotRanking rankedSpots={rankSpotsByScore(historyQuery.data, factorKeys)} />
      )}
    </>
  );
}

export function PredictorSection(props: Props): ReactElement {
  if (useIsPro()) return <UnlockedPredictor {...props} />;
  return (
    <>
      <LockedFeatureCard
        feature="patterns"
        icon="target"
        title="Success predictor"
        description="Scores today's wind, moon and pressure against your own trips, and ranks your spots."
      />
      {props.children}
    </>
  );
}
