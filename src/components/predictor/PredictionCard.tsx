import { useState, type ReactElement } from 'react';
import { describePrediction } from '../../domain/patterns/predictionText';
import { computeSuccessScore, matchFactors } from '../../domain/patterns/predictor';
import { useOpenGroupTrips } from '../../hooks/useOpenGroupTrips';
import {
  PREDICTOR_FACTORS,
  type FactorKeys,
  type PatternGroup,
  type PatternScope,
  type PredictorFactor,
  type PredictorHistory,
} from '../../types/patterns';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { HorizontalStack } from '../common/Stacks';
import { SurfaceCard } from '../common/SurfaceCard';
import { FactorButton } from './FactorButton';
import { FactorSheet } from './FactorSheet';
import { PredictorHeadline } from './PredictorHeadline';

interface Props {
  history: PredictorHistory;
  scope: PatternScope;
  /** `observedKeys` with the hunter's overrides applied. */
  factorKeys: FactorKeys;
  observedKeys: FactorKeys;
  onChangeFactor(factor: PredictorFactor, key: string | null): void;
  onReset(): void;
}

export function PredictionCard({
  history,
  scope,
  factorKeys,
  observedKeys,
  onChangeFactor,
  onReset,
}: Props): ReactElement {
  const openGroupTrips = useOpenGroupTrips(scope);
  const [editedFactor, setEditedFactor] = useState<PredictorFactor | null>(null);
  const matches = matchFactors(history, factorKeys);
  const score = computeSuccessScore(matches.map(match => match.group));
  const isOverridden = (factor: PredictorFactor): boolean => factorKeys[factor] !== observedKeys[factor];
  const findGroup = (factor: PredictorFactor): PatternGroup | undefined =>
    matches.find(match => match.factor === factor)?.group;

  return (
    <SurfaceCard isFeatured>
      <PredictorHeadline
        {...describePrediction(score, matches, history.totals)}
        ring={{ fraction: score / 100, color: 'primary', accessibilityLabel: `Score ${score} out of 100` }}
      >
        <AppText variant="hero">{score}</AppText>
      </PredictorHeadline>
      <HorizontalStack gap={4}>
        {PREDICTOR_FACTORS.map(factor => (
          <FactorButton
            key={factor}
            factor={factor}
            group={findGroup(factor)}
            isOverridden={isOverridden(factor)}
            onPress={() => setEditedFactor(factor)}
          />
        ))}
      </HorizontalStack>
      {PREDICTOR_FACTORS.some(isOverridden) && (
        <ActionButton variant="secondary" icon="restore" label="Use current conditions" onPress={onReset} />
      )}
      {editedFactor && (
        <FactorSheet
          factor={editedFactor}
          groups={history.groupsByFactor[editedFactor]}
          selectedGroup={findGroup(editedFactor)}
          observedKey={observedKeys[editedFactor]}
          onSelect={key => onChangeFactor(editedFactor, key)}
          onOpenTrips={group => openGroupTrips(editedFactor, group)}
          onDismiss={() => setEditedFactor(null)}
        />
      )}
    </SurfaceCard>
  );
}
