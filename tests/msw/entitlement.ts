import { DAY_MS } from '@/core/usage';

export const ACCOUNT_TOKEN = '6f1c2d3e-4a5b-4c6d-8e7f-9a0b1c2d3e4f';

export const proFields = (fields = {}) => ({
  isPro: true,
  plan: 'annual',
  status: 'active',
  willRenew: true,
  store: 'app_store',
  expiresAt: new Date(Date.now() + 30 * DAY_MS).toISOString(),
  ...fields,
});

/** The reply of `GET /entitlement`: a free user's, unless `fields` say otherwise. */
export function entitlementReply(fields = {}) {
  const now = new Date().toISOString();
  const resetsAt = new Date(new Date().setHours(24, 0, 0, 0)).toISOString();
  return {
    isPro: false,
    plan: null,
    inTrial: false,
    expiresAt: null,
    checkedAt: now,
    status: 'none',
    willRenew: false,
    store: null,
    testPurchase: false,
    accountToken: ACCOUNT_TOKEN,
    usage: { count: 0, limit: fields.isPro ? null : 20, resetsAt },
    serverTime: now,
    ...fields,
  };
}
