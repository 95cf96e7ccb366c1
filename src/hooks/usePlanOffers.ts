import { useCallback, useEffect, useState } from 'react';
import { useServiceContext } from '../context/ServicesContext';
import type { BillingResult, PlanOffer } from '../types/capabilities/billing';

/** `result` is null while loading. */
export function usePlanOffers(): { result: BillingResult<PlanOffer[]> | null; loadOffers(): void } {
  const { billing } = useServiceContext();
  const [result, setResult] = useState<BillingResult<PlanOffer[]> | null>(null);
  const loadOffers = useCallback(() => {
    setResult(null);
    billing.getPlans().then(setResult, () => setResult({ status: 'failed' }));
  }, [billing]);
  useEffect(loadOffers, [loadOffers]);
  return { result, loadOffers };
}
