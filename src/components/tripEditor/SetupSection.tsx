import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { capitalizeFirst, joinDetails } from '../../domain/text';
import type { TripFormValues } from '../../domain/validation/tripFormSchema';
import { STAND_TYPES, TERRAINS } from '../../types/enums';
import { ChoiceField } from '../form/ChoiceField';
import { CollapsibleSection } from '../form/CollapsibleSection';

export function SetupSection(): ReactElement {
  const { control, setValue } = useFormContext<TripFormValues>();
  const [terrain, standType, inheritsSetup] = useWatch({
    control,
    name: ['terrain', 'standType', 'inheritsSetup'],
  });
  const setupLabel = joinDetails([terrain, standType].map(value => value && capitalizeFirst(value)));
  const summary = inheritsSetup ? `${setupLabel}, as last time here` : setupLabel;
  const stopInheriting = (): void => setValue('inheritsSetup', false);
  return (
    <CollapsibleSection title="Setup" summary={setupLabel ? summary : 'Terrain and stand'}>
      <ChoiceField name="terrain" label="Terrain" options={TERRAINS} onChange={stopInheriting} />
      <ChoiceField name="standType" label="Stand" options={STAND_TYPES} onChange={stopInheriting} />
    </CollapsibleSection>
  );
}
