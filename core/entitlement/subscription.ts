import type { Entitlement, Plan, StoreName } from '@/schemas/entitlement';

/** What a store says of a subscription. Times are milliseconds since 1970. */
export interface Subscription {
  store: StoreName;
  testPurchase: boolean;
  /** A purchase waits for someone's approval. */
  pending: boolean;
  /** The plan chosen for the next renewal, if one was. */
  nextPlan?: Plan | null;
  period: {
    plan: Plan;
    endsAt: number;
    trial: boolean;
    willRenew: boolean;
    /** The renewal could not be charged. Access may last until `graceEndsAt`. */
    paymentFailed: boolean;
    graceEndsAt: number | null;
    refundedAt: number | null;
  } | null;
}

const PRO: Entitlement['status'][] = ['trial', 'active', 'grace'];

function standing({ period }: Subscription, now: number): [Entitlement['status'], number | null] {
  if (!period) return ['none', null];
  if (period.refundedAt !== null) return ['refunded', period.refundedAt];
  if (now < period.endsAt) return [period.trial ? 'trial' : 'active', period.endsAt];
  const endsAt = Math.max(period.endsAt, period.graceEndsAt ?? 0);
  if (now < endsAt) return ['grace', endsAt];
  return [period.paymentFailed ? 'payment_failed' : 'expired', endsAt];
}

export const grantsPro = (subscription: Subscription, now: number): boolean =>
  PRO.includes(standing(subscription, now)[0]);

/** Of several subscriptions, the one that grants Pro longest decides, or else the last to end. */
export function entitlementOf(subscriptions: Subscription[], now: number): Entitlement {
  const [best] = subscriptions
    .map((subscription) => {
      const [status, endsAt] = standing(subscription, now);
      return { ...subscription, status, endsAt, isPro: PRO.includes(status) };
    })
    .sort((a, b) => Number(b.isPro) - Number(a.isPro) || (b.endsAt ?? 0) - (a.endsAt ?? 0));
  const current = best?.isPro ? best.period : null;
  const waiting = !current && subscriptions.some(({ pending }) => pending);
  const nextPlan = current?.willRenew && best?.nextPlan !== current.plan && best?.nextPlan;
  return {
    isPro: current !== null,
    plan: current?.plan ?? null,
    inTrial: best?.status === 'trial',
    expiresAt: best?.endsAt ? new Date(best.endsAt).toISOString() : null,
    checkedAt: new Date(now).toISOString(),
    status: waiting ? 'pending' : (best?.status ?? 'none'),
    willRenew: current?.willRenew ?? false,
    ...(nextPlan && { nextPlan }),
    store: best?.period ? best.store : null,
    testPurchase: best?.period ? best.testPurchase : false,
  };
}
