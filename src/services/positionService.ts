import type { PositionResult } from '../types/capabilities/device';
import type { ServiceContext } from './serviceContext';

const TIMEOUT_MS = 15_000;
const MAXIMUM_FIX_AGE_MS = 60_000;

/** Returns `unavailable` for a fix older than a minute, which a provider can deliver despite maximumAgeMs. */
export async function getFreshPosition(
  { positionProvider, clock }: ServiceContext,
  canPrompt: boolean,
): Promise<PositionResult> {
  const result = await positionProvider.getPosition({
    canPrompt,
    timeoutMs: TIMEOUT_MS,
    maximumAgeMs: MAXIMUM_FIX_AGE_MS,
  });
  const isStale =
    result.status === 'fixed' && clock.getNow().getTime() - result.fix.timestampMs > MAXIMUM_FIX_AGE_MS;
  return isStale ? { status: 'unavailable' } : result;
}
