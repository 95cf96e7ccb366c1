import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { chooseOpeningTarget, createAreaTarget, createStandTarget } from '../domain/map/cameraTargets';
import type { JournalPin } from '../domain/map/journalPins';
import type { MapDisplayOptions, PageMessage, PinKind } from '../domain/map/mapMessages';
import type { MapWind } from '../domain/map/mapWind';
import type { TabParamList } from '../navigation/routeParams';
import type { MapContent } from '../services/mapService';
import type { Coordinates } from '../types/entities';
import type { WindDirection } from '../types/enums';
import { useUnitSystem } from './storeHooks';
import { useMapBridge, type MapBridge } from './useMapBridge';
import { useMapPosition, type MapPosition } from './useMapPosition';
import { useMapWind } from './useMapWind';

export interface JournalMapState {
  bridge: MapBridge;
  position: MapPosition;
  hiddenKinds: PinKind[];
  visiblePins: JournalPin[];
  selectedPins: JournalPin[];
  /** A point chosen by a long press or by its coordinates, at which a record can be added. */
  droppedPin: Coordinates | null;
  hasRings: boolean;
  wind: MapWind | null;
  manualWindDir: WindDirection | null;
  setManualWindDir(windDir: WindDirection | null): void;
  toggleKind(kind: PinKind): void;
  dropPinAt(point: Coordinates): void;
  clearSelection(): void;
}

interface MapSelection {
  point: Coordinates;
  /** Empty for a dropped pin. */
  pinIds: string[];
}

export function useJournalMap(
  { pins, latestTrip }: MapContent,
  focusParams: TabParamList['Map'],
  insets: MapDisplayOptions['insets'],
): JournalMapState {
  const units = useUnitSystem();
  const [hiddenKinds, setHiddenKinds] = useState<PinKind[]>([]);
  const [selection, setSelection] = useState<MapSelection | null>(null);
  const [ringCenter, setRingCenter] = useState<Coordinates | null>(null);
  const [manualWindDir, setManualWindDir] = useState<WindDirection | null>(null);
  const wind = useMapWind({ ringCenter, manualWindDir, focusedTripId: focusParams?.tripId, latestTrip });
  const position = useMapPosition(zoomToPoint, useIsFocused());

  const visiblePins = useMemo(() => pins.filter(pin => !hiddenKinds.includes(pin.kind)), [pins, hiddenKinds]);
  const selectedPins = useMemo(() => {
    const selectedIds = new Set(selection?.pinIds);
    return visiblePins.filter(pin => selectedIds.has(pin.id));
  }, [visiblePins, selection]);
  const droppedPin = selection?.pinIds.length === 0 ? selection.point : null;
  // The marker of a single pin follows it when it is edited, and is removed with it.
  const selectedPoint = selectedPins.length > 1 ? selection?.point : selectedPins[0];

  const bridge = useMapBridge({
    mode: 'journal',
    openingTarget: useMemo(
      () => chooseOpeningTarget(pins, latestTrip ?? position.latestFix),
      [pins, latestTrip, position.latestFix],
    ),
    pins,
    options: {
      units,
      hiddenKinds,
      insets,
      selection: selectedPoint ?? droppedPin,
      preferredRingCenter: selectedPins.find(pin => pin.kind === 'spot') ?? focusParams?.focus ?? null,
      position: position.currentFix,
      downwindBearingDeg: wind?.downwindBearingDeg ?? null,
    },
    onPageMessage: handlePageMessage,
  });

  const { moveCamera } = bridge;
  useEffect(() => {
    if (!focusParams) return;
    setSelection(null);
    setHiddenKinds([]);
    setManualWindDir(null);
    moveCamera(createStandTarget(focusParams.focus));
  }, [focusParams, moveCamera]);

  function zoomToPoint(point: Coordinates): void {
    moveCamera(createStandTarget(point));
  }

  function changeSelection(newSelection: MapSelection | null): void {
    setSelection(newSelection);
    position.dismissRequest();
  }

  function handlePageMessage(message: PageMessage): void {
    switch (message.type) {
      case 'pinsPressed':
        return changeSelection(message);
      case 'mapLongPressed':
        return changeSelection({ point: message.point, pinIds: [] });
      case 'mapPressed':
        return changeSelection(null);
      case 'ringCenterChanged':
        return setRingCenter(message.ringCenter);
    }
  }

  function toggleKind(kind: PinKind): void {
    setHiddenKinds(kinds =>
      kinds.includes(kind) ? kinds.filter(other => other !== kind) : [...kinds, kind],
    );
  }

  function dropPinAt(point: Coordinates): void {
    changeSelection({ point, pinIds: [] });
    moveCamera(createAreaTarget(point));
  }

  return {
    bridge,
    position,
    hiddenKinds,
    visiblePins,
    selectedPins,
    droppedPin,
    hasRings: ringCenter !== null,
    wind,
    manualWindDir,
    setManualWindDir,
    toggleKind,
    dropPinAt,
    clearSelection: () => setSelection(null),
  };
}
