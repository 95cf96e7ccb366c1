import { createUnconfiguredBilling } from '../../src/adapters/unconfiguredBilling';
import type { Billing, BillingResult, PlanOffer } from '../../src/types/capabilities/billing';
import type { AppDependencies } from '../../src/types/dependencies';
import type { Entitlement } from '../../src/types/entities';
import type { Scenario } from '../scenario';
import { waitForDelay } from './waitForDelay';

const SLOW_RESPONSE_MS = 3000;
const PLAN_OFFERS: PlanOffer[] = [
  { plan: 'monthly', price: '$2.99' },
  { plan: 'annual', price: '$14.99' },
  { plan: 'lifetime', price: '$39.99' },
];

/** A store whose account starts on `scenario.plan`. A purchase is kept for as long as that parameter is unchanged. */
export function createFakeBilling(
  scenario: Scenario,
  { clock, keyValueStore }: Pick<AppDependencies, 'clock' | 'keyValueStore'>,
): Billing {
  if (scenario.billing === 'notConfigured') return createUnconfiguredBilling();
  const getPurchaseKey = (): string => `fakeBilling.purchase.${scenario.plan}`;

  async function readEntitlement(): Promise<Entitlement> {
    const plan = ((await keyValueStore.getItem(getPurchaseKey())) ?? scenario.plan) as Scenario['plan'];
    const checkedAt = clock.getNow().toISOString();
    if (plan === 'free') return { isPro: false, plan: null, checkedAt };
    return plan === 'lapsed' ? { isPro: false, plan: 'annual', checkedAt } : { isPro: true, plan, checkedAt };
  }

  async function callStore<Value>(getValue: () => Promise<Value>): Promise<BillingResult<Value>> {
    if (scenario.billing === 'slow') await waitForDelay(SLOW_RESPONSE_MS);
    return scenario.billing === 'unreachable'
      ? { status: 'unreachable' }
      : { status: 'ok', value: await getValue() };
  }

  return {
    getPlans: () => callStore(async () => PLAN_OFFERS),
    getEntitlement: () => callStore(readEntitlement),
    restorePurchases: async () =>
      scenario.billing === 'failure' ? { status: 'failed' } : callStore(readEntitlement),
    async purchasePlan(plan) {
      if (scenario.billing === 'cancel') return { status: 'cancelled' };
      if (scenario.billing === 'failure') return { status: 'failed' };
      return callStore(() => keyValueStore.setItem(getPurchaseKey(), plan).then(readEntitlement));
    },
  };
}
