import { useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { addTactic, listTacticOptions, type TacticKind } from '../../domain/trip/tactics';
import { capitalizeFirst, joinDetails } from '../../domain/text';
import type { TripFormValues } from '../../domain/validation/tripFormSchema';
import { useFormChanges } from '../../hooks/useFormChanges';
import type { Trip } from '../../types/entities';
import { MultiChoiceChips } from '../common/ChipGroups';
import { ChoiceChip } from '../common/ChoiceChip';
import { LabelledSection } from '../common/LabelledSection';
import { HorizontalStack } from '../common/Stacks';
import { CollapsibleSection } from '../form/CollapsibleSection';
import { NamePromptSheet } from '../form/NamePromptSheet';

const ADD_LABELS: Record<TacticKind, string> = {
  scents: 'Add your own scent',
  calls: 'Add your own call',
  decoys: 'Add your own decoy',
};

function TacticChips({ kind, latestTrips }: { kind: TacticKind; latestTrips: Trip[] }): ReactElement {
  const { control } = useFormContext<TripFormValues>();
  const [targetSpecies, values] = useWatch({ control, name: ['targetSpecies', kind] });
  const applyChanges = useFormChanges<TripFormValues>();
  const [isPrompting, setIsPrompting] = useState(false);
  const label = capitalizeFirst(kind);
  const options = listTacticOptions(kind, targetSpecies, latestTrips, values);
  return (
    <LabelledSection label={label}>
      <MultiChoiceChips
        label={label}
        options={options}
        values={values}
        onChange={nextValues => applyChanges({ [kind]: nextValues })}
      >
        <ChoiceChip icon="plus" accessibilityLabel={ADD_LABELS[kind]} onPress={() => setIsPrompting(true)} />
      </MultiChoiceChips>
      {isPrompting && (
        <NamePromptSheet
          title={ADD_LABELS[kind]}
          onSubmit={name => applyChanges({ [kind]: addTactic(values, name, options) })}
          onDismiss={() => setIsPrompting(false)}
        />
      )}
    </LabelledSection>
  );
}

export function TacticsSection({ latestTrips }: { latestTrips: Trip[] }): ReactElement {
  const { control } = useFormContext<TripFormValues>();
  const [calls, rattling, scents, decoys] = useWatch({
    control,
    name: ['calls', 'rattling', 'scents', 'decoys'],
  });
  const applyChanges = useFormChanges<TripFormValues>();
  const summary = joinDetails([...calls, rattling && 'Rattling', ...scents, ...decoys]);
  return (
    <CollapsibleSection title="Tactics" summary={summary || 'Calls, rattling, scents and decoys'}>
      <TacticChips kind="calls" latestTrips={latestTrips} />
      <LabelledSection label="Rattling">
        <HorizontalStack role="radiogroup" aria-label="Rattling">
          {[true, false].map(option => (
            <ChoiceChip
              key={String(option)}
              role="radio"
              label={option ? 'Yes' : 'No'}
              icon={option === rattling ? 'check' : undefined}
              isSelected={option === rattling}
              onPress={() => applyChanges({ rattling: option === rattling ? null : option })}
            />
          ))}
        </HorizontalStack>
      </LabelledSection>
      <TacticChips kind="scents" latestTrips={latestTrips} />
      <TacticChips kind="decoys" latestTrips={latestTrips} />
    </CollapsibleSection>
  );
}
