import * as z from 'zod';
import type { Subscription } from '@/core/entitlement';
import { DAY_MS } from '@/core/usage';
import type { Plan } from '@/schemas/entitlement';

// The fields that matter here, of Apple's JWSTransaction, JWSRenewalInfo and version 2 notification.

const INTRODUCTORY_OFFER = 1;
const BILLING_ERROR = 2;

const signedFields = {
  originalTransactionId: z.string(),
  environment: z.enum(['Production', 'Sandbox']),
  signedDate: z.number(),
};

export const transactionSchema = z.object({
  ...signedFields,
  type: z.literal('Auto-Renewable Subscription'),
  transactionId: z.string(),
  bundleId: z.string(),
  productId: z.string(),
  purchaseDate: z.number(),
  expiresDate: z.number(),
  revocationDate: z.number().optional(),
  appAccountToken: z.guid().toLowerCase().optional().catch(undefined),
  offerType: z.number().optional(),
  offerDiscountType: z.string().optional(),
});
export type Transaction = z.infer<typeof transactionSchema> & { plan: Plan };

export const renewalSchema = z.object({
  ...signedFields,
  autoRenewStatus: z.number(),
  productId: z.string().optional(),
  autoRenewProductId: z.string().optional(),
  isInBillingRetryPeriod: z.boolean().optional(),
  gracePeriodExpiresDate: z.number().optional(),
  expirationIntent: z.number().optional(),
});
export type Renewal = z.infer<typeof renewalSchema>;

export const notificationSchema = z.object({
  notificationType: z.string(),
  data: z
    .object({
      signedTransactionInfo: z.string().optional(),
      signedRenewalInfo: z.string().optional(),
    })
    .optional(),
});

/** The newest that the App Store has said of one subscription. */
export interface AppStoreRecord {
  store: 'app_store';
  version: 1;
  transaction: Transaction;
  renewal: Renewal | null;
}

/** Goes by the store's own dates, so any order of arrival, and any repeat, ends the same. */
export function mergeRecords(known: AppStoreRecord, news: AppStoreRecord): AppStoreRecord {
  const [a, b] = [known.transaction, news.transaction];
  const newer =
    a.transactionId === b.transactionId
      ? b.signedDate > a.signedDate
      : (b.purchaseDate - a.purchaseDate || b.expiresDate - a.expiresDate) > 0;
  const newerRenewal = (news.renewal?.signedDate ?? 0) > (known.renewal?.signedDate ?? 0);
  return {
    ...known,
    transaction: newer ? b : a,
    renewal: newerRenewal ? news.renewal : known.renewal,
  };
}

export function appStoreSubscription({ transaction, renewal }: AppStoreRecord): Subscription {
  // The store renews up to a day early. What it said before that was about an earlier period.
  const saidSince = (time: number) =>
    renewal && renewal.signedDate >= time - DAY_MS ? renewal : null;
  const { plan, purchaseDate, expiresDate, offerType, offerDiscountType } = transaction;
  const atExpiry = saidSince(expiresDate);
  const { productId, autoRenewProductId = productId } = saidSince(purchaseDate) ?? {};
  const changesPlan = productId === transaction.productId && autoRenewProductId !== productId;
  return {
    store: 'app_store',
    testPurchase: transaction.environment === 'Sandbox',
    pending: false,
    // The subscription group has only these two.
    nextPlan: changesPlan ? (plan === 'annual' ? 'weekly' : 'annual') : null,
    period: {
      plan,
      endsAt: expiresDate,
      // Older transactions do not say which kind of offer it was; ours is a free trial.
      trial: offerDiscountType
        ? offerDiscountType === 'FREE_TRIAL'
        : offerType === INTRODUCTORY_OFFER,
      willRenew: saidSince(purchaseDate)?.autoRenewStatus !== 0,
      paymentFailed:
        !!atExpiry?.isInBillingRetryPeriod || atExpiry?.expirationIntent === BILLING_ERROR,
      graceEndsAt: atExpiry?.gracePeriodExpiresDate ?? null,
      refundedAt: transaction.revocationDate ?? null,
    },
  };
}
