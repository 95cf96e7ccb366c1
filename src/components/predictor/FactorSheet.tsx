import type { ReactElement } from 'react';
import { FACTOR_NAMES, formatGroupTitle } from '../../domain/patterns/groupLabels';
import { describeOutcomes } from '../../domain/patterns/successRates';
import { formatCountedNoun, joinDetails } from '../../domain/text';
import type { PatternGroup, PredictorFactor } from '../../types/patterns';
import { ListRow } from '../common/ListRow';
import { OptionSheet, type SheetOption } from '../common/OptionSheet';

interface Props {
  factor: PredictorFactor;
  groups: PatternGroup[];
  selectedGroup: PatternGroup | undefined;
  observedKey: string | null;
  onSelect(key: string | null): void;
  onOpenTrips(group: PatternGroup): void;
  onDismiss(): void;
}

const UNSET_OPTION = { value: null, label: 'Leave out of the score' };

export function FactorSheet({
  factor,
  groups,
  selectedGroup,
  observedKey,
  onSelect,
  onOpenTrips,
  onDismiss,
}: Props): ReactElement {
  const options: SheetOption<string | null>[] = groups.map(group => ({
    value: group.key,
    label: group.label,
    description: joinDetails([group.key === observedKey && 'Current', describeOutcomes(group)]),
  }));

  function openTrips(group: PatternGroup): void {
    onDismiss();
    onOpenTrips(group);
  }

  return (
    <OptionSheet
      title={FACTOR_NAMES[factor]}
      // The moon always has a value, so the score always has at least one factor.
      options={factor === 'moon' ? options : [...options, UNSET_OPTION]}
      selectedValue={selectedGroup?.key ?? null}
      onSelect={onSelect}
      onDismiss={onDismiss}
    >
      {selectedGroup && selectedGroup.tripCount > 0 && (
        <ListRow
          title={`See the ${formatCountedNoun(selectedGroup.tripCount, 'trip')}`}
          titleColor="primary"
          subtitle={formatGroupTitle(factor, selectedGroup)}
          onPress={() => openTrips(selectedGroup)}
        />
      )}
    </OptionSheet>
  );
}
