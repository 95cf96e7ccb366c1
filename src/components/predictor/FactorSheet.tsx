import type { ReactElement } from 'react';
import { FACTOR_NAMES, formatGroupTitle } from '../../domain/patterns/groupLabels';
import { computeSuccessScore } from '../../domain/patterns/predictor';
import { describeOutcomes } from '../../domain/patterns/successRates';
import { formatCountedNoun, joinDetails } from '../../domain/text';
import type { PatternGroup, PredictorFactor } from '../../types/patterns';
import { AppIcon } from '../common/AppIcon';
import { ExpandableRows } from '../common/ExpandableRows';
import { IconDisc } from '../common/IconDisc';
import { ListRow } from '../common/ListRow';
import { ModalSheet } from '../common/ModalSheet';
import { OptionRow } from '../common/OptionSheet';
import { ScoreBadge } from './ScoreBadge';

interface Props {
  factor: PredictorFactor;
  groups: PatternGroup[];
  selectedGroup: PatternGroup | undefined;
  observedKey: string | null;
  onSelect(key: string | null): void;
  onOpenTrips(group: PatternGroup): void;
  onDismiss(): void;
}

export function FactorSheet({
  factor,
  groups,
  selectedGroup,
  observedKey,
  onSelect,
  onOpenTrips,
  onDismiss,
}: Props): ReactElement {
  function selectKey(key: string | null): void {
    onDismiss();
    onSelect(key);
  }

  function openTrips(group: PatternGroup): void {
    onDismiss();
    onOpenTrips(group);
  }

  return (
    <ModalSheet title={FACTOR_NAMES[factor]} isFlush onDismiss={onDismiss}>
      {selectedGroup && selectedGroup.tripCount > 0 && (
        <ListRow
          title={`See the ${formatCountedNoun(selectedGroup.tripCount, 'trip')}`}
          titleColor="primary"
          subtitle={formatGroupTitle(factor, selectedGroup)}
          leading={<IconDisc icon="notebook-outline" />}
          onPress={() => openTrips(selectedGroup)}
        />
      )}
      <ExpandableRows
        items={groups}
        initialRowCount={20}
        renderRow={group => (
          <ListRow
            key={group.key}
            role="radio"
            aria-checked={group === selectedGroup}
            title={group.label}
            subtitle={joinDetails([group.key === observedKey && 'Current', describeOutcomes(group)])}
            leading={<ScoreBadge score={computeSuccessScore([group])} group={group} />}
            trailing={group === selectedGroup ? <AppIcon icon="check-circle" color="secondary" /> : null}
            onPress={() => selectKey(group.key)}
          />
        )}
      />
      {/* The moon cannot be left out, so the score always has at least one factor. */}
      {factor !== 'moon' && (
        <OptionRow
          label="Leave out of the score"
          icon="minus"
          isSelected={!selectedGroup}
          onPress={() => selectKey(null)}
        />
      )}
    </ModalSheet>
  );
}
