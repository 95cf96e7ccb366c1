import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { findSpotAtFix } from '../domain/trip/tripLocation';
import type { Coordinates, Spot } from '../types/entities';
import { useAppStateChange } from './useAppStateChange';
import { usePositionRequest, type PositionStatus } from './usePositionRequest';

export interface TodayLocation extends Coordinates {
  spotId: string | null;
  name: string;
}

interface TodayLocationState {
  location: TodayLocation | null;
  isLocating: boolean;
  /** The status of a request that the hunter asked for; `idle` otherwise. */
  requestedStatus: PositionStatus;
  /** A null `spotId` selects the current position. */
  selectLocation(spotId: string | null): void;
}

/** Until the hunter selects a location, it is the current position, else the first of `spots`. */
export function useTodayLocation(spots: Spot[]): TodayLocationState {
  const navigation = useNavigation();
  const { status, fix, requestPosition } = usePositionRequest();
  const [selectedSpotId, setSelectedSpotId] = useState<string | null>();
  const refreshPosition = useCallback(() => {
    requestPosition({ canPrompt: false });
  }, [requestPosition]);
  useFocusEffect(refreshPosition);
  useAppStateChange(appStatus => {
    if (appStatus === 'active' && status !== 'locating' && navigation.isFocused()) refreshPosition();
  });

  const spot = spots.find(({ id }) => id === selectedSpotId) ?? (fix ? findSpotAtFix(fix, spots) : spots[0]);
  const point = spot ?? fix;
  return {
    location: point && {
      lat: point.lat,
      lon: point.lon,
      spotId: spot?.id ?? null,
      name: spot?.name ?? 'My location',
    },
    isLocating: status === 'locating',
    requestedStatus: selectedSpotId === null ? status : 'idle',
    selectLocation: spotId => {
      setSelectedSpotId(spotId);
      if (spotId === null) requestPosition({ canPrompt: true });
    },
  };
}
