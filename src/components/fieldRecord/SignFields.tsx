import { useState, type ReactElement, type ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useServiceContext } from '../../context/ServicesContext';
import { SIGN_TYPE_ICONS } from '../../data/enumLabels';
import { findTimeZone } from '../../domain/time/timeZones';
import type { SignFormValues } from '../../domain/validation/fieldRecordSchemas';
import { useFormChanges } from '../../hooks/useFormChanges';
import { useListSpotsQuery } from '../../store/spotEndpoints';
import type { Trip } from '../../types/entities';
import { SIGN_TYPES } from '../../types/enums';
import { MultiChoiceChips } from '../common/ChipGroups';
import { IconDisc } from '../common/IconDisc';
import { LabelledSection } from '../common/LabelledSection';
import { ListRow } from '../common/ListRow';
import { OptionSheet } from '../common/OptionSheet';
import { SurfaceCard } from '../common/SurfaceCard';
import { FieldError } from '../form/FieldError';
import { toSpotOption } from '../spot/toSpotOption';
import { RecordTimeField } from './RecordTimeField';

export function SignTypesField(): ReactElement {
  const { field, fieldState } = useController<SignFormValues, 'types'>({ name: 'types' });
  return (
    <LabelledSection label="What you found">
      <MultiChoiceChips
        label="Sign types"
        options={SIGN_TYPES}
        getIcon={type => ({ game: SIGN_TYPE_ICONS[type] })}
        values={field.value}
        onChange={field.onChange}
      />
      <FieldError message={fieldState.error?.message} />
    </LabelledSection>
  );
}

export function SignTimeField({ trip }: { trip: Trip | null }): ReactElement {
  const pin = useWatch<SignFormValues, 'pin'>({ name: 'pin' });
  const deviceTimeZone = useServiceContext().clock.getTimeZone();
  return (
    <RecordTimeField
      name="foundAt"
      trip={trip}
      timeZone={pin ? findTimeZone(pin, deviceTimeZone) : deviceTimeZone}
    />
  );
}

export function SignSpotField(): ReactNode {
  const { control, getValues } = useFormContext<SignFormValues>();
  const spotId = useWatch({ control, name: 'spotId' });
  const applyChanges = useFormChanges<SignFormValues>();
  const { data: spots = [] } = useListSpotsQuery();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (spots.length === 0) return null;

  function selectSpot(nextSpotId: string | null): void {
    const spot = spots.find(({ id }) => id === nextSpotId);
    applyChanges({
      spotId: nextSpotId,
      pin: getValues('pin') ?? (spot ? { lat: spot.lat, lon: spot.lon } : null),
    });
  }

  const spotName = spots.find(({ id }) => id === spotId)?.name;
  const hint = getValues('tripId') ? 'Stays even if the trip is deleted' : "Shows on that spot's page";
  return (
    <SurfaceCard isFlush>
      <ListRow
        title={spotName ?? 'Keep with a spot'}
        subtitle={hint}
        leading={<IconDisc icon="map-marker-star" color={spotName ? 'primary' : 'caption'} />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet<string | null>
          title="Keep with a spot"
          options={[
            { value: null, label: 'No spot', icon: 'map-marker-off-outline' },
            ...spots.map(toSpotOption),
          ]}
          selectedValue={spotId}
          onSelect={selectSpot}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </SurfaceCard>
  );
}
