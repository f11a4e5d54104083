import * as z from 'zod';
import { create } from 'zustand';
import { readClock, UNCHECKED_CLOCK } from '@/core/entitlement';
import { EMPTY_PHONE_COUNT, type Moment, type PhoneCount } from '@/core/usage';
import { utcOffset } from '@/lib/clock';
import { createSavedStore } from '@/lib/storage/saved-store';
import { entitlementSchema } from '@/schemas/entitlement';

/** The backend's last word. Null until it has answered once. */
export const useEntitlement = createSavedStore({
  key: 'entitlement',
  schema: z.object({ entitlement: entitlementSchema.nullable() }),
  initial: { entitlement: null },
});

export const useCount = createSavedStore<PhoneCount>({
  key: 'usage',
  schema: z.object({
    version: z.literal(1),
    day: z.string(),
    confirmed: z.int(),
    unreported: z.array(z.string()),
    started: z.record(z.string(), z.number()),
  }),
  initial: EMPTY_PHONE_COUNT,
});

/** Screens take the time from here, so they change by themselves at midnight and at expiry. */
export const useClock = createSavedStore({
  key: 'clock',
  schema: z.object({ correction: z.number(), latest: z.number() }),
  initial: UNCHECKED_CLOCK,
});

/** When the backend was last asked since launch, whether or not it answered. */
export const useAskedAt = create(() => 0);

/** Moves the trusted clock on, and returns where it stands. */
export function readMoment(): Moment {
  const clock = readClock(useClock.getState(), Date.now());
  useClock.setState(clock);
  return { now: clock.latest, utcOffset: utcOffset() };
}
