import type { Billing } from '../types/capabilities/billing';

/** The release build has no store adapter, so it never grants Pro. docs/publishing.md describes what one must do. */
export function createUnconfiguredBilling(): Billing {
  const reportNotConfigured = async (): Promise<{ status: 'notConfigured' }> => ({ status: 'notConfigured' });
  return {
    getPlans: reportNotConfigured,
    purchasePlan: reportNotConfigured,
    restorePurchases: reportNotConfigured,
    getEntitlement: reportNotConfigured,
  };
}
