import { useIsFocused, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useMayTranslate, useStanding } from '@/modules/entitlement';
import { dropInterstitial, showInterstitial, useInterstitial } from '../logic/pacing';
import { localSlot as slot } from './local-slot';

const QUIET_AFTER_PAYWALL_MS = 60_000;
/** Long enough to see where the user went on leaving the result. */
const SETTLE_MS = 150;

/** A tab that is out of sight stays mounted, and must not load an ad that nobody sees. */
export function AdBanner() {
  const focused = useIsFocused();
  return useStanding() === 'free' && focused ? <slot.Banner /> : null;
}

export function InterstitialHost() {
  const phase = useInterstitial();
  const path = usePathname();
  const free = useStanding() === 'free';
  const mayTranslate = useMayTranslate();
  const paywallClosedAt = useRef(-Infinity);
  // At the limit, and on the tutor's tab, the paywall is what comes next.
  const welcome = free && mayTranslate && path !== '/paywall' && path !== '/tutor';

  useEffect(() => {
    if (path === '/paywall') return () => void (paywallClosedAt.current = performance.now());
  }, [path]);

  useEffect(() => {
    if (!welcome) return dropInterstitial();
    if (phase !== 'due') return;
    const tooSoon = performance.now() - paywallClosedAt.current < QUIET_AFTER_PAYWALL_MS;
    const timer = setTimeout(tooSoon ? dropInterstitial : showInterstitial, SETTLE_MS);
    return () => clearTimeout(timer);
  }, [phase, welcome]);

  return phase === 'showing' && welcome ? <slot.Interstitial onClose={dropInterstitial} /> : null;
}
