import { isProAt, proUntil } from '@/core/entitlement';
import type { Entitlement } from '@/schemas/entitlement';
import { readMoment, useAskedAt, useClock, useEntitlement } from '../data/stores';

/** `unknown` lasts until the backend has been asked, and shows neither ads nor a paywall. */
export type Standing = 'pro' | 'free' | 'unknown';

function standingOf(cached: Entitlement | null, now: number, askedAt: number): Standing {
  if (!cached) return askedAt ? 'free' : 'unknown';
  if (isProAt(cached, now)) return 'pro';
  // The period has run out since we asked. It has most likely renewed, so Pro outlasts the question.
  return cached.willRenew && askedAt < proUntil(cached) ? 'pro' : 'free';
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
