import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove, useRoute, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import uuid from 'react-native-uuid';
import type { z } from 'zod';
import { useServiceContext } from '../context/ServicesContext';
import { truncateToMinute } from '../domain/time/zonedTime';
import type { DraftParams } from '../navigation/routeParams';
import type { ServiceFailure } from '../services/ServiceError';
import type { IsoInstant } from '../types/entities';
import { useDraftPersistence } from './useDraftPersistence';
import { usePendingInput, type PendingInput } from './usePendingInput';

interface RecordEditorOptions<Input, Output> {
  schema: z.ZodType<Output, Input>;
  /** The values must survive a JSON round trip and include the record's id, which makes saving idempotent. */
  createInitialValues(newId: string, now: IsoInstant): NoInfer<Input>;
  /** Rejects with a ServiceFailure. */
  saveRecord(output: Output): Promise<unknown>;
  /** Navigates away from the editor. */
  onSaved(output: Output): void;
}

export interface RecordEditor<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  pendingInput: PendingInput;
  saveFailure: ServiceFailure | null;
  isConfirmingDiscard: boolean;
  submitForm(): void;
  flushDraft(): Promise<void>;
  confirmDiscard(): void;
  cancelDiscard(): void;
}

/** The behaviour that every editor shares: validation, drafts, one save at a time, and asking before discarding. */
export function useRecordEditor<Input extends FieldValues, Output>({
  schema,
  createInitialValues,
  saveRecord,
  onSaved,
}: RecordEditorOptions<Input, Output>): RecordEditor<Input, Output> {
  const navigation = useNavigation();
  const { draftValues } = useRoute().params as DraftParams;
  const { clock } = useServiceContext();
  const [defaultValues] = useState(
    () =>
      ({
        ...createInitialValues(uuid.v4(), truncateToMinute(clock.getNow())),
        ...draftValues,
      }) as DefaultValues<Input>,
  );
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues,
    shouldFocusError: false,
  });
  const pendingInput = usePendingInput();
  const [saveFailure, setSaveFailure] = useState<ServiceFailure | null>(null);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const saveStatus = useRef<'idle' | 'saving' | 'saved'>('idle');

  const hasChanges = form.formState.isDirty || draftValues !== undefined;
  const draft = useDraftPersistence(form, hasChanges);

  function leaveEditor(action: NavigationAction): void {
    draft.discardDraft();
    navigation.dispatch(action);
  }

  usePreventRemove(hasChanges || draft.hasStoredDraft, ({ data }) => {
    if (saveStatus.current === 'saving') return;
    if (hasChanges && saveStatus.current === 'idle') setBlockedAction(data.action);
    else leaveEditor(data.action);
  });

  async function saveOutput(output: Output): Promise<void> {
    if (saveStatus.current !== 'idle') return;
    saveStatus.current = 'saving';
    try {
      await saveRecord(output);
    } catch (failure) {
      saveStatus.current = 'idle';
      setSaveFailure(failure as ServiceFailure);
      return;
    }
    saveStatus.current = 'saved';
    onSaved(output);
  }

  return {
    form,
    pendingInput,
    saveFailure,
    isConfirmingDiscard: blockedAction !== null,
    submitForm: async () => {
      if ((await pendingInput.waitForTasks()) && navigation.isFocused())
        await form.handleSubmit(saveOutput)();
    },
    flushDraft: draft.flushDraft,
    confirmDiscard: () => {
      setBlockedAction(null);
      if (blockedAction) leaveEditor(blockedAction);
    },
    cancelDiscard: () => setBlockedAction(null),
  };
}
