import * as z from 'zod';
import { usageSchema } from './usage';

export const planSchema = z.enum(['weekly', 'annual']);
export type Plan = z.infer<typeof planSchema>;

export const storeSchema = z.enum(['sandbox', 'app_store']);
export type StoreName = z.infer<typeof storeSchema>;

export const entitlementSchema = z.object({
  isPro: z.boolean(),
  /** Null unless Pro. */
  plan: planSchema.nullable(),
  inTrial: z.boolean(),
  /** When Pro ends or ended. In a grace period, the end of that period. */
  expiresAt: z.iso.datetime().nullable(),
  /** The server's time. */
  checkedAt: z.iso.datetime(),
  /** Pro in `trial`, `active` and `grace`; the others say why not. */
  status: z.enum([
    'none',
    'pending',
    'trial',
    'active',
    'grace',
    'expired',
    'payment_failed',
    'refunded',
  ]),
  willRenew: z.boolean(),
  /** Only when the subscription renews as another plan. */
  nextPlan: planSchema.optional(),
  store: storeSchema.nullable(),
  /** Nobody paid: a purchase in the sandbox, or one of the App Store's test purchases. */
  testPurchase: z.boolean(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const entitlementReplySchema = entitlementSchema.extend({
  /** Given to the store with a purchase, so that its notifications find this user. */
  accountToken: z.guid(),
  usage: usageSchema,
  serverTime: z.iso.datetime(),
});
export type EntitlementReply = z.infer<typeof entitlementReplySchema>;
