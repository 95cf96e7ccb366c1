import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { SightingFormValues } from '../../domain/validation/fieldRecordSchemas';
import { COMPASS_POINTS } from '../../types/enums';
import { LabelledSection } from '../common/LabelledSection';
import { CompassPicker } from '../form/CompassPicker';

export function TravelDirectionField(): ReactElement {
  const { field } = useController<SightingFormValues, 'travelDir'>({ name: 'travelDir' });
  return (
    <LabelledSection label="Direction of travel">
      <CompassPicker
        label="Heading"
        options={COMPASS_POINTS}
        value={field.value}
        hint={field.value ? 'Shown as an arrow on the map' : 'Tap the way they went'}
        onChange={field.onChange}
      />
    </LabelledSection>
  );
}
