import * as z from 'zod';
import { create } from 'zustand';
import { createSavedStore } from '@/lib/storage/saved-store';
import { currentStanding } from '@/modules/entitlement';

const TRANSLATIONS_PER_INTERSTITIAL = 10;

const usePace = createSavedStore({
  key: 'ads',
  schema: z.object({ sinceInterstitial: z.int() }),
  initial: { sinceInterstitial: 0 },
});

export const useInterstitial = create<'none' | 'due' | 'showing'>(() => 'none');

export const ads = {
  /** Once for each counted operation. */
  noteTranslation(): void {
    if (currentStanding() === 'pro') return;
    usePace.setState(({ sinceInterstitial }) => ({ sinceInterstitial: sinceInterstitial + 1 }));
  },

  /** The user has left a result, which is the only moment for an interstitial. */
  leaveResult(): void {
    const earned = usePace.getState().sinceInterstitial >= TRANSLATIONS_PER_INTERSTITIAL;
    if (earned) useInterstitial.setState('due');
  },
};

export function showInterstitial(): void {
  usePace.setState({ sinceInterstitial: 0 });
  useInterstitial.setState('showing');
}

/** One that was due but not shown waits for the next result that is left. */
export const dropInterstitial = (): void => useInterstitial.setState('none');
