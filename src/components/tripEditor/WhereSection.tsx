import { useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { formatLatLon, measureDistanceMeters } from '../../domain/geography';
import { describeFixAccuracy } from '../../domain/locationLabels';
import { formatCountedNoun, joinDetails } from '../../domain/text';
import { createPointLocation, createSpotLocation, type TripLocation } from '../../domain/trip/tripLocation';
import { formatRangeMeters } from '../../domain/units/measurementLabels';
import type { TripFormValues } from '../../domain/validation/tripFormSchema';
import { useUnitSystem } from '../../hooks/storeHooks';
import { useTripLocation } from '../../hooks/useTripLocation';
import type { TripEditorData } from '../../types/readModels';
import { ChoiceChip } from '../common/ChoiceChip';
import { LabelledSection } from '../common/LabelledSection';
import { OptionSheet } from '../common/OptionSheet';
import { FieldError } from '../form/FieldError';
import { LocationSources } from '../location/LocationSources';
import { LocationSummaryCard, type LocationSummary } from '../location/LocationSummaryCard';
import { toSpotOption } from '../spot/toSpotOption';
import { LocationNameFields } from './LocationNameFields';

const MAX_SPOT_CHIPS = 4;

export function WhereSection({ data }: { data: TripEditorData }): ReactElement {
  const { location, fix, hereStatus, chooseLocation, chooseHere } = useTripLocation(data);
  const { errors } = useFormState<TripFormValues>({ name: 'location', exact: true });
  const units = useUnitSystem();
  const [isSpotSheetOpen, setIsSpotSheetOpen] = useState(false);
  const { spots } = data;

  function chooseSpot(spotId: string): void {
    const spot = spots.find(({ id }) => id === spotId);
    if (spot) chooseLocation(createSpotLocation(spot));
  }

  function summarizeLocation({
    spotId,
    origin,
    accuracyMeters,
    ...coordinates
  }: TripLocation): LocationSummary {
    const spot = spots.find(({ id }) => id === spotId);
    const description = joinDetails([
      origin === 'lastTrip' && 'Same as your last trip',
      accuracyMeters === null
        ? fix && `You are ${formatRangeMeters(measureDistanceMeters(fix, coordinates), units)} away`
        : describeFixAccuracy(accuracyMeters, units),
      spot && origin !== 'lastTrip' && formatCountedNoun(spot.tripCount, 'trip'),
    ]);
    return {
      icon: spot ? 'map-marker-star' : 'map-marker',
      title: spot?.name ?? formatLatLon(coordinates),
      description: description || 'Pinned location',
    };
  }

  return (
    <LabelledSection
      label="Where"
      action={spots.length > 0 ? { label: 'All spots', onPress: () => setIsSpotSheetOpen(true) } : undefined}
    >
      <LocationSummaryCard
        summary={location && summarizeLocation(location)}
        isLocating={hereStatus === 'locating'}
      />
      <LocationSources
        pickerTitle="Trip location"
        pickerCenter={location}
        hereStatus={hereStatus}
        onHere={chooseHere}
        onPick={picked =>
          chooseLocation(picked.spot ? createSpotLocation(picked.spot) : createPointLocation(picked))
        }
      >
        {spots
          .filter(({ id }) => id !== location?.spotId)
          .slice(0, MAX_SPOT_CHIPS)
          .map(({ id, name }) => (
            <ChoiceChip key={id} label={name} onPress={() => chooseSpot(id)} />
          ))}
      </LocationSources>
      <FieldError message={errors.location?.message} />
      {!location?.spotId && <LocationNameFields />}
      {isSpotSheetOpen && (
        <OptionSheet
          title="Spots"
          options={spots.map(toSpotOption)}
          selectedValue={location?.spotId ?? undefined}
          onSelect={chooseSpot}
          onDismiss={() => setIsSpotSheetOpen(false)}
        />
      )}
    </LabelledSection>
  );
}
