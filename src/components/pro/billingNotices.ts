import type { BillingOutcome } from '../../services/entitlementService';
import type { BillingFailure } from '../../types/capabilities/billing';
import type { NoticeTone } from '../common/NoticeBanner';

interface BillingNotice {
  tone: NoticeTone;
  message: string;
}

export const BILLING_FAILURE_NOTICES: Record<BillingFailure, BillingNotice> = {
  cancelled: { tone: 'info', message: "Purchase canceled. You weren't charged." },
  failed: {
    tone: 'error',
    message: "The store couldn't complete that. Check your store account and try again.",
  },
  unreachable: { tone: 'error', message: "Can't reach the store. Try again when you have signal." },
  notConfigured: { tone: 'info', message: "Purchases aren't available in this build." },
};

export function describeBillingOutcome({ status, access }: BillingOutcome): BillingNotice {
  if (status !== 'ok') return BILLING_FAILURE_NOTICES[status];
  return access.isPro
    ? { tone: 'success', message: 'Your Pro purchase is restored.' }
    : { tone: 'info', message: 'Nothing to restore. This store account has no active Pro purchase.' };
}
