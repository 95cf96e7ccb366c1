import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useEditorControls } from '../../context/EditorContext';
import { formatLatLon, formatLocationName } from '../../domain/geography';
import { describeFixAccuracy, describePinOffset } from '../../domain/locationLabels';
import { useUnitSystem } from '../../hooks/storeHooks';
import type { Coordinates, Trip } from '../../types/entities';
import { ChoiceChip } from '../common/ChoiceChip';
import { LabelledSection } from '../common/LabelledSection';
import { FieldError } from '../form/FieldError';
import { LocationSources } from './LocationSources';
import { LocationSummaryCard, type LocationSummary } from './LocationSummaryCard';

interface Props {
  pickerTitle: string;
  /** Makes the pin optional: without one, the record is at this trip's location. */
  fallbackTrip?: Trip;
}

export function PinField({ pickerTitle, fallbackTrip }: Props): ReactElement {
  const { field, fieldState } = useController<{ pin: Coordinates | null }, 'pin'>({ name: 'pin' });
  const { hereRequest } = useEditorControls();
  const units = useUnitSystem();
  const pin = field.value;

  function setPin(point: Coordinates | null): void {
    hereRequest.cancelRequest();
    field.onChange(point && { lat: point.lat, lon: point.lon });
  }

  function describePin(point: Coordinates): string {
    if (fallbackTrip) return describePinOffset(fallbackTrip, point, units);
    const { fix } = hereRequest;
    return fix?.lat === point.lat && fix.lon === point.lon
      ? describeFixAccuracy(fix.accuracyMeters, units)
      : 'Pinned on the map';
  }

  function summarizeLocation(): LocationSummary | null {
    if (pin) return { icon: 'map-marker', title: formatLatLon(pin), description: describePin(pin) };
    return fallbackTrip
      ? {
          icon: 'map-marker-star',
          title: formatLocationName(fallbackTrip),
          description: "The trip's location",
        }
      : null;
  }

  return (
    <LabelledSection label="Where">
      <LocationSummaryCard summary={summarizeLocation()} isLocating={hereRequest.status === 'locating'} />
      <LocationSources
        pickerTitle={pickerTitle}
        pickerCenter={pin ?? fallbackTrip ?? null}
        hereStatus={hereRequest.status}
        onHere={() => hereRequest.locateHere(setPin)}
        onPick={setPin}
      >
        {pin && fallbackTrip && (
          <ChoiceChip label="Remove pin" icon="map-marker-off-outline" onPress={() => setPin(null)} />
        )}
      </LocationSources>
      <FieldError message={fieldState.error?.message} />
    </LabelledSection>
  );
}
