import { z } from 'zod';
import { isEntitlementActive } from '../domain/tierLimits';
import { parseJsonText } from '../domain/validation/parseJsonText';
import type { BillingFailure, BillingResult } from '../types/capabilities/billing';
import type { Entitlement } from '../types/entities';
import { PRO_PLANS, type ProPlan } from '../types/enums';
import type { ServiceContext } from './serviceContext';

export interface ProAccess {
  isPro: boolean;
  /** The current plan or, when `isPro` is false, the plan that lapsed. */
  plan: ProPlan | null;
}

export interface BillingOutcome {
  status: 'ok' | BillingFailure;
  access: ProAccess;
}

const STORAGE_KEY = 'entitlement';

const entitlementSchema = z.object({
  isPro: z.boolean(),
  plan: z.enum(PRO_PLANS).nullable(),
  checkedAt: z.iso.datetime(),
});

async function cacheEntitlement(
  { keyValueStore, clock }: ServiceContext,
  entitlement: Entitlement,
): Promise<void> {
  const checkedAt = new Date(
    Math.min(Date.parse(entitlement.checkedAt), clock.getNow().getTime()),
  ).toISOString();
  await keyValueStore.setItem(STORAGE_KEY, JSON.stringify({ ...entitlement, checkedAt }));
}

/** Reads the cached entitlement; it does not call the store. */
export async function loadProAccess(context: ServiceContext): Promise<ProAccess> {
  const entitlement = parseJsonText(await context.keyValueStore.getItem(STORAGE_KEY), entitlementSchema);
  const now = context.clock.getNow().toISOString();
  // Caching again clamps a future checkedAt to now, so that it does not extend the offline period.
  if (entitlement && entitlement.checkedAt > now) await cacheEntitlement(context, entitlement);
  return { isPro: isEntitlementActive(entitlement, now), plan: entitlement?.plan ?? null };
}

/** Caches the entitlement of a successful `result`. Any other status leaves the cache unchanged. */
export async function applyBillingResult(
  context: ServiceContext,
  result: BillingResult<Entitlement>,
): Promise<BillingOutcome> {
  if (result.status === 'ok') await cacheEntitlement(context, result.value);
  return { status: result.status, access: await loadProAccess(context) };
}

/** Asks the store for the entitlement. The result is discarded when a purchase changed the cache meanwhile. */
export async function refreshProAccess(context: ServiceContext): Promise<BillingOutcome> {
  const cachedText = await context.keyValueStore.getItem(STORAGE_KEY);
  const result = await context.billing.getEntitlement();
  const isSuperseded = (await context.keyValueStore.getItem(STORAGE_KEY)) !== cachedText;
  return applyBillingResult(context, isSuperseded ? { status: 'cancelled' } : result);
}
