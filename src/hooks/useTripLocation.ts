import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { computeLocationChanges, isStartingNow } from '../domain/trip/tripFormValues';
import { createFixLocation, selectDefaultLocation, type TripLocation } from '../domain/trip/tripLocation';
import type { TripFormValues } from '../domain/validation/tripFormSchema';
import type { DraftParams } from '../navigation/routeParams';
import type { PositionFix } from '../types/capabilities/device';
import type { TripEditorData } from '../types/readModels';
import { useCurrentInstant } from './useCurrentInstant';
import { useFormChanges } from './useFormChanges';
import { useHereRequest } from './useHereRequest';
import { usePositionRequest, type PositionStatus } from './usePositionRequest';

interface TripLocationState {
  location: TripLocation | null;
  fix: PositionFix | null;
  hereStatus: PositionStatus;
  chooseLocation(location: TripLocation): void;
  chooseHere(): void;
}

/** Preselects the trip's location from the position or the last trip, until the hunter chooses one. */
export function useTripLocation(data: TripEditorData): TripLocationState {
  const { control, getValues } = useFormContext<TripFormValues>();
  const [location, timeMode, startAt] = useWatch({ control, name: ['location', 'timeMode', 'startAt'] });
  const applyChanges = useFormChanges<TripFormValues>();
  const hereRequest = useHereRequest();
  const { fix, requestPosition } = usePositionRequest();
  const now = useCurrentInstant();
  // The hunter may have moved since a restored draft was written.
  const isRestored = (useRoute().params as DraftParams).draftValues !== undefined;
  const isChosen = location?.origin === 'chosen';
  const startsNow = isStartingNow({ timeMode, startAt, openedAt: getValues('openedAt') });

  useEffect(() => {
    if (!isChosen && !isRestored) requestPosition({ canPrompt: false });
  }, [isChosen, isRestored, requestPosition]);

  const applyDefaultLocation = useEffectEvent((usableFix: PositionFix | null) => {
    const isPositionObsolete = !startsNow && location?.origin === 'position';
    if (isChosen || !(usableFix || isPositionObsolete)) return;
    const defaultLocation = selectDefaultLocation(usableFix, data.spots, data.latestTrips[0]);
    applyChanges(computeLocationChanges(getValues(), defaultLocation, data, now), { isAutomatic: true });
  });
  useEffect(() => applyDefaultLocation(startsNow ? fix : null), [startsNow, fix]);

  function applyChosenLocation(chosenLocation: TripLocation): void {
    applyChanges(computeLocationChanges(getValues(), chosenLocation, data, now));
  }

  return {
    location,
    fix: hereRequest.fix ?? fix,
    hereStatus: hereRequest.status,
    chooseLocation: chosenLocation => {
      hereRequest.cancelRequest();
      applyChosenLocation(chosenLocation);
    },
    chooseHere: () =>
      hereRequest.requestFix(hereFix => applyChosenLocation(createFixLocation(hereFix, data.spots))),
  };
}
