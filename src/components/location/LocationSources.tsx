import { useState, type ReactElement, type ReactNode } from 'react';
import type { PositionStatus } from '../../hooks/usePositionRequest';
import type { Coordinates } from '../../types/entities';
import type { PickedLocation } from '../../types/readModels';
import { ChoiceChip } from '../common/ChoiceChip';
import { HorizontalStrip } from '../common/HorizontalStrip';
import { LocationPicker } from '../map/LocationPicker';
import { PositionFailureNotice } from './PositionFailureNotice';

interface Props {
  pickerTitle: string;
  pickerCenter: Coordinates | null;
  hereStatus: PositionStatus;
  onHere(): void;
  onPick(location: PickedLocation): void;
  /** Further chips. */
  children?: ReactNode;
}

/** The Here and Map chips, with the map picker and the notice for a failed fix. */
export function LocationSources({
  pickerTitle,
  pickerCenter,
  hereStatus,
  onHere,
  onPick,
  children,
}: Props): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = (): void => setIsPickerOpen(true);

  function confirmLocation(location: PickedLocation): void {
    setIsPickerOpen(false);
    onPick(location);
  }

  return (
    <>
      <HorizontalStrip>
        <ChoiceChip label="Here" icon="crosshairs-gps" onPress={onHere} />
        <ChoiceChip label="Map" icon="map-outline" onPress={openPicker} />
        {children}
      </HorizontalStrip>
      <PositionFailureNotice
        status={hereStatus}
        onRetry={onHere}
        alternativeAction={{ label: 'Pick on the map', onPress: openPicker }}
      />
      {isPickerOpen && (
        <LocationPicker
          title={pickerTitle}
          initialCoordinates={pickerCenter && { lat: pickerCenter.lat, lon: pickerCenter.lon }}
          onConfirm={confirmLocation}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
