import { useRoute } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useDebouncedCallback } from 'use-debounce';
import type { DraftParams } from '../navigation/routeParams';
import { draftEndpoints } from '../store/draftEndpoints';
import { useAppDispatch } from './storeHooks';
import { useAppStateChange } from './useAppStateChange';

const DEBOUNCE_MS = 250;
const MAX_DEBOUNCE_MS = 1000;

interface DraftPersistence {
  hasStoredDraft: boolean;
  /** Writes the draft without the debounce delay. */
  flushDraft(): Promise<void>;
  discardDraft(): Promise<void>;
}

/** Stores the form's values with the current route from the first change, so that startup can reopen the editor. */
export function useDraftPersistence<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  hasChanges: boolean,
): DraftPersistence {
  const dispatch = useAppDispatch();
  const route = useRoute();
  const { subscribe, getValues } = form;
  const [hasStoredDraft, setHasStoredDraft] = useState(false);

  // A failed draft write is not reported: the input is still in the form, and Save reports its own failure.
  const flushDraft = useCallback(async () => {
    const { draftValues, ...routeParams } = route.params as DraftParams;
    setHasStoredDraft(true);
    await dispatch(
      draftEndpoints.replaceDraft.initiate(
        { routeName: route.name, routeParams, formValues: getValues() },
        { track: false },
      ),
    );
  }, [dispatch, getValues, route]);
  const scheduleWrite = useDebouncedCallback(flushDraft, DEBOUNCE_MS, { maxWait: MAX_DEBOUNCE_MS });

  async function discardDraft(): Promise<void> {
    scheduleWrite.cancel();
    const { photos = [] } = getValues();
    await dispatch(draftEndpoints.deleteDraft.initiate(undefined, { track: false }));
    await dispatch(draftEndpoints.deleteUnsavedPhotos.initiate(photos, { track: false }));
  }

  // A stored draft also follows an edit that returns the form to its initial values.
  const isSubscribed = hasChanges || hasStoredDraft;
  useEffect(() => {
    if (!isSubscribed) return;
    scheduleWrite();
    const unsubscribe = subscribe({ formState: { values: true }, callback: () => scheduleWrite() });
    return () => {
      unsubscribe();
      scheduleWrite.cancel();
    };
  }, [isSubscribed, scheduleWrite, subscribe]);
  useAppStateChange(() => scheduleWrite.flush());

  return { hasStoredDraft, flushDraft, discardDraft };
}
