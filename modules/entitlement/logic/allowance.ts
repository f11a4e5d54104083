import { countOffline, phoneAllows, phoneUsage } from '@/core/usage';
import { utcOffset } from '@/lib/clock';
import { isOnline } from '@/lib/connection';
import type { Usage } from '@/schemas/usage';
import { readMoment, useCount } from '../data/stores';
import { refreshEntitlement, takeUsage } from './refresh';
import { currentStanding, useIsPro, useNow } from './standing';

const isPro = () => currentStanding() === 'pro';

export const allowance = {
  permits: (operationId: string): boolean =>
    isPro() || phoneAllows(useCount.getState(), operationId, readMoment()),

  /** `counted` is false for a result that cost nothing. */
  noteOnline(operationId: string, usage: Usage, counted: boolean): void {
    takeUsage(usage, counted ? [operationId] : []);
    const backendDisagrees = isPro() !== (usage.limit === null);
    if (backendDisagrees || useCount.getState().unreported.length) void refreshEntitlement();
  },

  noteOffline(operationId: string): void {
    if (isPro()) return;
    useCount.setState(countOffline(useCount.getState(), operationId, readMoment()), true);
    if (isOnline()) void refreshEntitlement();
  },

  /** The backend said `daily_limit`: another phone on the account, or the keyboard, used the rest. */
  noteRefused(): void {
    const usage = phoneUsage(useCount.getState(), readMoment());
    takeUsage({ ...usage, count: usage.limit });
    void refreshEntitlement();
  },
};

/** A free user's day. */
export function useUsage() {
  const usage = phoneUsage(useCount(), { now: useNow(), utcOffset: utcOffset() });
  return { ...usage, left: usage.limit - usage.count };
}

/** Whether a new operation would be permitted. */
export function useMayTranslate(): boolean {
  const { left } = useUsage();
  return useIsPro() || left > 0;
}
