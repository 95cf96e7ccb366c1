import { useState } from 'react';
import type { BillingOutcome } from '../services/entitlementService';
import { purchasePlan, restorePurchases } from '../store/proAccessSlice';
import type { ProPlan } from '../types/enums';
import { useAppDispatch, useAppSelector } from './storeHooks';

type BillingRequest = ProPlan | 'restore';

export interface BillingRequestState {
  pendingRequest: BillingRequest | null;
  outcome: BillingOutcome | null;
  /** Purchases a plan, or restores purchases. */
  sendRequest(request: BillingRequest): Promise<void>;
}

export function useBillingRequest(): BillingRequestState {
  const dispatch = useAppDispatch();
  const access = useAppSelector(state => state.proAccess);
  const [pendingRequest, setPendingRequest] = useState<BillingRequest | null>(null);
  const [outcome, setOutcome] = useState<BillingOutcome | null>(null);

  async function sendRequest(request: BillingRequest): Promise<void> {
    if (pendingRequest) return;
    setOutcome(null);
    setPendingRequest(request);
    const response = request === 'restore' ? dispatch(restorePurchases()) : dispatch(purchasePlan(request));
    setOutcome(await response.unwrap().catch((): BillingOutcome => ({ status: 'failed', access })));
    setPendingRequest(null);
  }

  return { pendingRequest, outcome, sendRequest };
}
