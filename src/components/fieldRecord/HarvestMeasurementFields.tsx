import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { ANTLER_FIELD_NAMES, getHarvestFieldVisibility } from '../../domain/harvestFields';
import type { HarvestFormValues } from '../../domain/validation/fieldRecordSchemas';
import { LabelledSection } from '../common/LabelledSection';
import { CountStepper } from '../form/CountStepper';
import { MeasurementFields } from '../form/MeasurementFields';
import { NameField } from '../form/NameField';

/** Shows only the fields that apply to the species and class. */
export function HarvestMeasurementFields(): ReactElement {
  const { control } = useFormContext<HarvestFormValues>();
  const [species, animalClass] = useWatch({ control, name: ['species', 'animalClass'] });
  const { hasAntlers, hasBeard, hasHarvestCount } = getHarvestFieldVisibility({ species, animalClass });
  return (
    <>
      {hasHarvestCount && <CountStepper />}
      <LabelledSection label="Shot and size">
        <NameField name="weapon" label="Weapon" />
        <MeasurementFields
          names={hasBeard ? ['shotDistanceYd', 'weightLb', 'beardLengthIn'] : ['shotDistanceYd', 'weightLb']}
        />
      </LabelledSection>
      {hasAntlers && (
        <LabelledSection label="Antlers">
          <MeasurementFields names={ANTLER_FIELD_NAMES} />
        </LabelledSection>
      )}
    </>
  );
}
