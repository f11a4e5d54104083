import type { Entitlement } from '@/schemas/entitlement';

/** What the phone knows of the real time, given that its own clock can be set to anything. */
export interface TrustedClock {
  /** Added to the phone's clock. */
  correction: number;
  latest: number;
}

export const UNCHECKED_CLOCK: TrustedClock = { correction: 0, latest: 0 };

/** Reads the time into `latest`; keep the result. A time before the latest seen is not believed. */
export const readClock = (
  { correction, latest }: TrustedClock,
  phoneNow: number,
): TrustedClock => ({
  correction,
  latest: Math.max(latest, phoneNow + correction),
});

/** The server's time repairs a clock that is wrong in either direction. */
export const syncClock = (serverTime: string, phoneNow: number): TrustedClock => ({
  correction: Date.parse(serverTime) - phoneNow,
  latest: Date.parse(serverTime),
});

type Cached = Pick<Entitlement, 'isPro' | 'expiresAt'>;

/** Until when the app may treat its cached entitlement as Pro; 0 if it is not. */
export const proUntil = (cached: Cached | null): number =>
  cached?.isPro && cached.expiresAt ? Date.parse(cached.expiresAt) : 0;

export const isProAt = (cached: Cached | null, now: number): boolean => now < proUntil(cached);
