import { isProAt, proUntil } from '@/core/entitlement';
import type { Entitlement } from '@/schemas/entitlement';
import { SILENCE_TIMEOUT_MS } from '@/schemas/limits';
import { readMoment, useAskedAt, useClock, useEntitlement } from '../data/stores';

/** `unknown` lasts until the backend has been asked, and shows neither ads nor a paywall. */
export type Standing = 'pro' | 'free' | 'unknown';

function standingOf(cached: Entitlement | null, now: number, askedAt: number): Standing {
  if (!cached) return askedAt ? 'free' : 'unknown';
  if (isProAt(cached, now)) return 'pro';
  if (!cached.willRenew || askedAt >= proUntil(cached)) return 'free';
  // The period has run out since we asked, and has most likely renewed. A renewal that falls in the
  // middle of a chat must not interrupt it; an older one is not taken on trust.
  return isProAt(cached, now - SILENCE_TIMEOUT_MS) ? 'pro' : 'unknown';
}

export const currentStanding = (): Standing =>
  standingOf(useEntitlement.getState().entitlement, readMoment().now, useAskedAt.getState());

export function useStanding(): Standing {
  const { entitlement } = useEntitlement();
  const askedAt = useAskedAt();
  return useClock(({ latest }) => standingOf(entitlement, latest, askedAt));
}

export const useIsPro = (): boolean => useStanding() === 'pro';

/** The present on the trusted clock, to within a minute. */
export const useNow = (): number => useClock(({ latest }) => latest);
