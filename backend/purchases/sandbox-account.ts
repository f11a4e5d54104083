import { grantsPro, type Subscription } from '@/core/entitlement';
import { DAY_MS } from '@/core/usage';
import type { Plan } from '@/schemas/entitlement';
import type { ForcedOutcome, PurchaseOutcome, SandboxEvent } from '@/schemas/purchases';

export const SANDBOX_PLANS = {
  weekly: { price: 4.99, days: 7, trialDays: 3, graceDays: 6 },
  annual: { price: 39.99, days: 365, trialDays: 7, graceDays: 16 },
};
const KEPT_CHARGES = 50;

type Period = NonNullable<Subscription['period']>;

/** One customer of the sandbox store. */
export interface SandboxAccount {
  store: 'sandbox';
  version: 1;
  period: Period | null;
  nextPlan: Plan | null;
  pendingPlan: Plan | null;
  nextPurchase: ForcedOutcome;
  paymentFails: boolean;
  charges: Plan[];
}

export const NEW_SANDBOX_ACCOUNT: SandboxAccount = {
  store: 'sandbox',
  version: 1,
  period: null,
  nextPlan: null,
  pendingPlan: null,
  nextPurchase: 'bought',
  paymentFails: false,
  charges: [],
};

function startPeriod(account: SandboxAccount, plan: Plan, from: number): SandboxAccount {
  const trial = account.period === null;
  const { days, trialDays } = SANDBOX_PLANS[plan];
  const endsAt = from + (trial ? trialDays : days) * DAY_MS;
  const untroubled = { paymentFailed: false, graceEndsAt: null, refundedAt: null };
  return {
    ...account,
    period: { plan, endsAt, trial, willRenew: true, ...untroubled },
    nextPlan: null,
    charges: trial ? account.charges : [...account.charges, plan].slice(-KEPT_CHARGES),
  };
}

const withPeriod = (account: SandboxAccount, change: Partial<Period>): SandboxAccount => ({
  ...account,
  period: account.period && { ...account.period, ...change },
});

/** Makes the renewals that have fallen due. */
export function catchUp(stored: SandboxAccount, now: number): SandboxAccount {
  let account = stored;
  while (account.period?.willRenew && !account.period.paymentFailed) {
    const { plan, endsAt } = account.period;
    if (now < endsAt) break;
    const graceEndsAt = endsAt + SANDBOX_PLANS[plan].graceDays * DAY_MS;
    account = account.paymentFails
      ? withPeriod(account, { paymentFailed: true, graceEndsAt })
      : startPeriod(account, account.nextPlan ?? plan, endsAt);
  }
  return account;
}

export function sandboxSubscription(stored: SandboxAccount, now: number): Subscription {
  const { period, pendingPlan, nextPlan } = catchUp(stored, now);
  return { store: 'sandbox', testPurchase: true, pending: pendingPlan !== null, nextPlan, period };
}

export const isSubscribed = (account: SandboxAccount, now: number): boolean =>
  grantsPro(sandboxSubscription(account, now), now);

/** A longer plan replaces the current one at once; a shorter one waits for the renewal. */
function subscribe(account: SandboxAccount, plan: Plan, now: number): SandboxAccount {
  const current = isSubscribed(account, now) ? account.period : null;
  return current && SANDBOX_PLANS[plan].days <= SANDBOX_PLANS[current.plan].days
    ? { ...withPeriod(account, { willRenew: true }), nextPlan: plan }
    : startPeriod(account, plan, now);
}

export function buy(
  stored: SandboxAccount,
  plan: Plan,
  now: number,
): { account: SandboxAccount; outcome: PurchaseOutcome } {
  const current = catchUp(stored, now);
  if (isSubscribed(current, now) && current.period?.plan === plan) {
    return { account: { ...current, nextPlan: null }, outcome: 'already_owned' };
  }
  if (current.pendingPlan) return { account: current, outcome: 'pending' };
  const outcome = current.paymentFails ? 'failed' : current.nextPurchase;
  const account: SandboxAccount = { ...current, nextPurchase: 'bought' };
  if (outcome === 'pending') return { account: { ...account, pendingPlan: plan }, outcome };
  return { account: outcome === 'bought' ? subscribe(account, plan, now) : account, outcome };
}

/** This customer's clock moves by their dates moving back, so nobody else's time changes. */
function advance(account: SandboxAccount, ms: number): SandboxAccount {
  if (!account.period) return account;
  const { endsAt, graceEndsAt, refundedAt } = account.period;
  return withPeriod(account, {
    endsAt: endsAt - ms,
    graceEndsAt: graceEndsAt && graceEndsAt - ms,
    refundedAt: refundedAt && refundedAt - ms,
  });
}

function react(account: SandboxAccount, event: SandboxEvent, now: number): SandboxAccount {
  const { period, pendingPlan } = account;
  const subscribed = isSubscribed(account, now);
  switch (event.event) {
    case 'next_purchase':
      return { ...account, nextPurchase: event.outcome };
    case 'approve':
      return pendingPlan ? subscribe({ ...account, pendingPlan: null }, pendingPlan, now) : account;
    case 'decline':
      return { ...account, pendingPlan: null };
    case 'cancel':
      return withPeriod(account, { willRenew: false });
    case 'resume':
      return subscribed ? withPeriod(account, { willRenew: true }) : account;
    case 'refund':
      return withPeriod(account, { willRenew: false, refundedAt: period?.refundedAt ?? now });
    case 'break_payment':
      return { ...account, paymentFails: true };
    case 'fix_payment': {
      const fixed = { ...account, paymentFails: false };
      if (!period?.paymentFailed || !period.willRenew) return fixed;
      // Within the grace period the billing date stays as it was.
      return startPeriod(fixed, account.nextPlan ?? period.plan, subscribed ? period.endsAt : now);
    }
    case 'advance':
      return advance(account, Math.round(event.days * DAY_MS));
    case 'end_period':
      return period && subscribed
        ? advance(account, (period.graceEndsAt ?? period.endsAt) - now)
        : account;
  }
}

export const applyEvent = (account: SandboxAccount, event: SandboxEvent, now: number) =>
  catchUp(react(catchUp(account, now), event, now), now);
