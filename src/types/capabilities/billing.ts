import type { Entitlement } from '../entities';
import type { ProPlan } from '../enums';

export interface PlanOffer {
  plan: ProPlan;
  /** Localized by the store, such as "$14.99". */
  price: string;
}

export type BillingFailure = 'cancelled' | 'failed' | 'unreachable' | 'notConfigured';
export type BillingResult<Value> = { status: 'ok'; value: Value } | { status: BillingFailure };

export interface Billing {
  getPlans(): Promise<BillingResult<PlanOffer[]>>;
  purchasePlan(plan: ProPlan): Promise<BillingResult<Entitlement>>;
  restorePurchases(): Promise<BillingResult<Entitlement>>;
  getEntitlement(): Promise<BillingResult<Entitlement>>;
}
