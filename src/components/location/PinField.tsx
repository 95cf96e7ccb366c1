import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { formatLatLon, formatLocationName, measureDistanceMeters } from '../../domain/geography';
import { describeFixAccuracy, describePinOffset } from '../../domain/locationLabels';
import { useUnitSystem } from '../../hooks/storeHooks';
import { useHereRequest } from '../../hooks/useHereRequest';
import type { Coordinates } from '../../types/entities';
import { ChoiceChip } from '../common/ChoiceChip';
import { LabelledSection } from '../common/LabelledSection';
import { FieldError } from '../form/FieldError';
import { LocationSources } from './LocationSources';
import { LocationSummaryCard, type LocationSummary } from './LocationSummaryCard';

interface Props {
  pickerTitle: string;
  /** The trip or spot that the pin is described from. */
  origin?: (Coordinates & { locationName: string | null }) | null;
  /** Without a pin, an optional field's record is at `origin`. */
  isOptional?: boolean;
}

export function PinField({ pickerTitle, origin, isOptional }: Props): ReactElement {
  const { field, fieldState } = useController<{ pin: Coordinates | null }, 'pin'>({ name: 'pin' });
  const hereRequest = useHereRequest();
  const units = useUnitSystem();
  const pin = field.value;

  function storePin(point: Coordinates | null): void {
    field.onChange(point && { lat: point.lat, lon: point.lon });
  }

  function choosePin(point: Coordinates | null): void {
    hereRequest.cancelRequest();
    storePin(point);
  }

  function describePin(point: Coordinates): string {
    if (origin) return describePinOffset(origin, point, units);
    const { fix } = hereRequest;
    return fix?.lat === point.lat && fix.lon === point.lon
      ? describeFixAccuracy(fix.accuracyMeters, units)
      : 'Pinned location';
  }

  function summarizeLocation(): LocationSummary | null {
    if (origin && (!pin || measureDistanceMeters(origin, pin) === 0)) {
      return {
        icon: 'map-marker-star',
        title: formatLocationName(origin),
        description: 'For its own pin, tap Here or Map',
      };
    }
    return pin && { icon: 'map-marker', title: formatLatLon(pin), description: describePin(pin) };
  }

  return (
    <LabelledSection label="Where">
      <LocationSummaryCard summary={summarizeLocation()} isLocating={hereRequest.status === 'locating'} />
      <LocationSources
        pickerTitle={pickerTitle}
        pickerCenter={pin ?? origin ?? null}
        hereStatus={hereRequest.status}
        onHere={() => hereRequest.requestFix(storePin)}
        onPick={choosePin}
      >
        {pin && isOptional && (
          <ChoiceChip label="Remove pin" icon="map-marker-off-outline" onPress={() => choosePin(null)} />
        )}
      </LocationSources>
      <FieldError message={fieldState.error?.message} />
    </LabelledSection>
  );
}
