import { createTestContext } from '../../../test/createTestContext';
import { TEST_NOW } from '../../../test/fixtures';
import { createUnconfiguredBilling } from '../../adapters/unconfiguredBilling';
import { offsetInstant } from '../../domain/time/zonedTime';
import { applyBillingResult, loadProAccess, refreshProAccess } from '../entitlementService';

const WEEK_MS = 7 * 86_400_000;

async function refreshAccess(context) {
  return (await refreshProAccess(context)).access;
}

it.each([
  [WEEK_MS, true],
  [WEEK_MS + 1, false],
])('after %d ms without the store, isPro is %s', async (elapsedMs, expected) => {
  const context = await createTestContext({ plan: 'annual' });
  Object.assign(context.scenario, { billing: 'unreachable', now: offsetInstant(TEST_NOW, elapsedMs) });

  expect((await refreshAccess(context)).isPro).toBe(expected);
});

it('does not extend the seven days for a checkedAt in the future', async () => {
  const context = await createTestContext();
  await context.keyValueStore.setItem(
    'entitlement',
    JSON.stringify({ isPro: true, plan: 'annual', checkedAt: '2099-01-01T00:00:00.000Z' }),
  );
  await loadProAccess(context);

  context.scenario.now = offsetInstant(TEST_NOW, WEEK_MS + 1);

  expect((await loadProAccess(context)).isPro).toBe(false);
});

it('removes Pro when the store reports a lapse', async () => {
  const context = await createTestContext({ plan: 'annual' });
  context.scenario.plan = 'lapsed';

  expect((await refreshAccess(context)).isPro).toBe(false);
});

it.each([
  '',
  '{',
  'null',
  'true',
  '{"isPro":true}',
  `{"isPro":"true","plan":"annual","checkedAt":"${TEST_NOW}"}`,
  '{"isPro":true,"plan":"annual","checkedAt":"soon"}',
])('does not grant Pro for the malformed cache %j', async cachedText => {
  const context = await createTestContext();
  await context.keyValueStore.setItem('entitlement', cachedText);

  expect((await loadProAccess(context)).isPro).toBe(false);
});

it.each(['monthly', 'annual', 'lifetime'])('grants the purchased %s plan', async plan => {
  const context = await createTestContext();

  expect(await applyBillingResult(context, await context.billing.purchasePlan(plan))).toEqual({
    status: 'ok',
    access: { isPro: true, plan },
  });
});

it.each(['purchasePlan', 'restorePurchases', 'getEntitlement'])(
  'never grants Pro through %s of the release implementation',
  async methodName => {
    const result = await createUnconfiguredBilling()[methodName]('annual');

    expect(await applyBillingResult(await createTestContext(), result)).toMatchObject({
      status: 'notConfigured',
      access: { isPro: false },
    });
  },
);

it('keeps a purchase that completes during a refresh', async () => {
  const context = await createTestContext();
  const freeResult = await context.billing.getEntitlement();
  context.billing.getEntitlement = async () => {
    await applyBillingResult(context, await context.billing.purchasePlan('annual'));
    return freeResult;
  };

  expect((await refreshAccess(context)).isPro).toBe(true);
});
