import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { findNearestWithin, measureDistanceMeters } from '../domain/geography';
import {
  chooseOpeningTarget,
  createAreaTarget,
  createPropertyTarget,
  createStandTarget,
  createTapTarget,
  NORTH_AMERICA_TARGET,
} from '../domain/map/cameraTargets';
import { createSpotPin, type JournalPin } from '../domain/map/journalPins';
import { DEFAULT_DISPLAY_OPTIONS, type PageMessage } from '../domain/map/mapMessages';
import type { Coordinates } from '../types/entities';
import type { PickedLocation, SpotWithTripCount } from '../types/readModels';
import { useUnitSystem } from './storeHooks';
import { useCoordinateEntry, type CoordinateEntry } from './useCoordinateEntry';
import { useMapBridge, type MapBridge } from './useMapBridge';
import { useMapPosition, type MapPosition } from './useMapPosition';

interface LocationPickerState {
  bridge: MapBridge;
  position: MapPosition;
  entry: CoordinateEntry;
  pins: JournalPin[];
  /** The point under the crosshair. Null when there is neither a map nor a choice. */
  location: PickedLocation | null;
  goToCoordinates(coordinates: Coordinates): void;
  selectSpot(spotId: string | undefined): void;
  changeZoom(zoomDelta: number): void;
  /** Returns the typed coordinates when they are the latest input, else `location`. Null when they are invalid. */
  resolveLocation(): PickedLocation | null;
}

/** Distances are rounded to whole metres, so this matches points less than 0.5 m apart. */
const SAME_POINT_METERS = 0;

export function useLocationPicker(
  initialCoordinates: Coordinates | null,
  spots: SpotWithTripCount[],
): LocationPickerState {
  const units = useUnitSystem();
  const entry = useCoordinateEntry();
  const position = useMapPosition(goToPosition);
  const [chosenLocation, setChosenLocation] = useState<PickedLocation | null>(null);
  const pins = useMemo(() => spots.map(createSpotPin), [spots]);
  const knownPoint = initialCoordinates ?? spots[0];
  const bridge = useMapBridge({
    mode: 'picker',
    openingTarget: knownPoint
      ? createPropertyTarget(knownPoint)
      : chooseOpeningTarget([], position.latestFix),
    pins,
    options: { ...DEFAULT_DISPLAY_OPTIONS, units, position: position.currentFix },
    onPageMessage: handlePageMessage,
  });
  const openingPoint =
    knownPoint ?? position.latestFix ?? (bridge.isRendered ? NORTH_AMERICA_TARGET.center : null);
  const location = chosenLocation ?? (openingPoint && toPickedLocation(openingPoint));

  function toPickedLocation({ lat, lon }: Coordinates): PickedLocation {
    return { lat, lon, spot: findNearestWithin({ lat, lon }, spots, SAME_POINT_METERS) };
  }

  function chooseLocation(newLocation: PickedLocation): void {
    setChosenLocation(newLocation);
    entry.supersedeText();
    Keyboard.dismiss();
    position.dismissRequest();
  }

  function goToCoordinates(coordinates: Coordinates): void {
    chooseLocation(toPickedLocation(coordinates));
    bridge.moveCamera(createAreaTarget(coordinates));
  }

  function goToPosition(fix: Coordinates): void {
    chooseLocation(toPickedLocation(fix));
    bridge.moveCamera(createStandTarget(fix));
  }

  function selectSpot(spotId: string | undefined): void {
    const spot = spots.find(({ id }) => id === spotId);
    if (!spot) return;
    const center = { lat: spot.lat, lon: spot.lon };
    chooseLocation({ ...center, spot });
    bridge.moveCamera({ center });
  }

  function changeZoom(zoomDelta: number): void {
    // The camera stops following the opening point here, so the location must stop following it too.
    setChosenLocation(location);
    bridge.changeZoom(zoomDelta, location);
  }

  function handlePageMessage(message: PageMessage): void {
    switch (message.type) {
      case 'pinsPressed':
        return selectSpot(message.pinIds[0]);
      case 'mapPressed':
        chooseLocation(toPickedLocation(message.point));
        return bridge.moveCamera(createTapTarget(message.point, message.zoom));
      case 'mapLongPressed':
        chooseLocation(toPickedLocation(message.point));
        return bridge.moveCamera({ center: message.point });
      case 'cameraMoved': {
        // A zoom gesture keeps the centre, and with it the exact coordinates and the spot.
        const isSamePoint = location && measureDistanceMeters(location, message.center) <= SAME_POINT_METERS;
        if (message.isGesture) chooseLocation(isSamePoint ? location : toPickedLocation(message.center));
      }
    }
  }

  function resolveLocation(): PickedLocation | null {
    if (!entry.isPending) return location;
    const coordinates = entry.submitText();
    return coordinates && toPickedLocation(coordinates);
  }

  return {
    bridge,
    position,
    entry,
    pins,
    location,
    goToCoordinates,
    selectSpot,
    changeZoom,
    resolveLocation,
  };
}
