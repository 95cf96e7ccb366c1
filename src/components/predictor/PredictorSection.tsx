import { useDeferredValue, useState, type ReactElement, type ReactNode } from 'react';
import { countMissingTrips, rankSpotsByScore, toFactorKeys } from '../../domain/patterns/predictor';
import { useIsPro } from '../../hooks/storeHooks';
import { useFocusedQuery } from '../../hooks/useFocusedQuery';
import { usePatternScope } from '../../hooks/usePatternScope';
import { useLoadPredictorHistoryQuery } from '../../store/patternEndpoints';
import {
  EMPTY_PATTERN_FILTER,
  type FactorKeys,
  type ObservedConditions,
  type PredictorFactor,
} from '../../types/patterns';
import { QueryCardContent } from '../common/QueryCardContent';
import { LockedFeatureCard } from '../pro/LockedFeatureCard';
import { InsufficientHistoryCard } from './InsufficientHistoryCard';
import { PredictionCard } from './PredictionCard';
import { SpotRanking } from './SpotRanking';

interface Props {
  observedConditions: ObservedConditions;
  /** Rendered between the score and the ranked spots, or above the locked card. */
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
  // The ranking is below the fold, so it renders after the score is painted.
  const showsRanking = useDeferredValue(hasEnoughHistory);

  /** Selecting the observed key removes the override, so that the factor follows later observations. */
  function changeFactor(factor: PredictorFactor, key: string | null): void {
    const { [factor]: previousKey, ...otherOverrides } = overrides;
    setOverrides(key === observedKeys[factor] ? otherOverrides : { ...otherOverrides, [factor]: key });
  }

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
              onChangeFactor={changeFactor}
              onReset={() => setOverrides({})}
            />
          ) : (
            <InsufficientHistoryCard missingTripCount={countMissingTrips(history.totals)} />
          )
        }
      </QueryCardContent>
      {children}
      {historyQuery.data && showsRanking && (
        <SpotRanking rankedSpots={rankSpotsByScore(historyQuery.data, factorKeys)} />
      )}
    </>
  );
}

export function PredictorSection(props: Props): ReactElement {
  if (useIsPro()) return <UnlockedPredictor {...props} />;
  return (
    <>
      {props.children}
      <LockedFeatureCard
        feature="patterns"
        icon="target"
        title="Success predictor"
        description="Scores today's wind, moon and pressure against your own trips, and ranks your spots."
      />
    </>
  );
}
