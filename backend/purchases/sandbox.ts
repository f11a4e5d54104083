import { eq } from 'drizzle-orm';
import type { Caller } from '@/backend/accounts/types';
import { Failure } from '@/backend/failure';
import type { Database } from '@/backend/store';
import { subscriptions } from '@/backend/store/product-tables';
import { claim, holds } from '@/core/entitlement';
import { planSchema, type Plan } from '@/schemas/entitlement';
import type { SandboxEvent, SandboxPurchaseReply, SandboxStore } from '@/schemas/purchases';
import { changeHolding, heldBy, ownedByOther, personOf } from './holdings';
import {
  applyEvent,
  buy,
  catchUp,
  isSubscribed,
  NEW_SANDBOX_ACCOUNT,
  SANDBOX_PLANS,
  type SandboxAccount,
} from './sandbox-account';
import { entitlementFrom } from './store-record';

const PREFIX = 'sandbox:';

interface Customer {
  storeAccount?: string;
}

function viewOf(stored: SandboxAccount, now: number): SandboxStore {
  const account = catchUp(stored, now);
  const { nextPlan, nextPurchase, paymentFails } = account;
  const priced = (plan: Plan) => ({ plan, price: SANDBOX_PLANS[plan].price });
  return {
    plans: planSchema.options.map((plan) => ({
      ...priced(plan),
      currency: 'USD',
      trialDays: account.period ? 0 : SANDBOX_PLANS[plan].trialDays,
    })),
    subscription: entitlementFrom([account], now),
    nextPlan,
    nextPurchase,
    paymentFails,
    charges: account.charges.map(priced),
  };
}

/** The sandbox store. `pay` is the store's half of a purchase and `verify` the backend's. */
export function createSandbox(db: Database) {
  async function locate(caller: Caller, { storeAccount }: Customer) {
    const held = storeAccount ? [] : await heldBy(db, caller.userId);
    // A named store account is a UUID, so nobody can name another user's own.
    const name = storeAccount?.toLowerCase() ?? `own-${caller.userId}`;
    const id = held.find((row) => row.id.startsWith(PREFIX))?.id ?? PREFIX + name;
    return { id, initial: NEW_SANDBOX_ACCOUNT };
  }

  async function view(caller: Caller, customer: Customer): Promise<SandboxStore> {
    const { id, initial } = await locate(caller, customer);
    const [row] = await db.select().from(subscriptions).where(eq(subscriptions.id, id));
    return viewOf(row?.record.store === 'sandbox' ? row.record : initial, Date.now());
  }

  async function pay(caller: Caller, order: Customer & { plan: Plan }) {
    const now = Date.now();
    const paid = await changeHolding(db, await locate(caller, order), ({ record, holders }) => {
      const subscribed = isSubscribed(record, now);
      // Only someone who has this subscription may change its plan; others are sent to restore it.
      const changesPlan = subscribed && holds(holders, caller.userId);
      if (!changesPlan && (subscribed || caller.isPro)) {
        return { record, holders, outcome: 'already_owned' as const };
      }
      const { account, outcome } = buy(record, order.plan, now);
      // As with a real store's notifications, a new subscription goes to whoever bought it.
      const isNew =
        !subscribed && (outcome === 'pending' || (outcome === 'bought' && !!record.period));
      const buyer = { owner: personOf(caller), guests: [] };
      return { record: account, holders: isNew ? buyer : holders, outcome };
    });
    return { ...viewOf(paid.record, now), outcome: paid.outcome } satisfies SandboxPurchaseReply;
  }

  async function verify(caller: Caller, request: Customer & { transfer?: boolean }) {
    await changeHolding(db, await locate(caller, request), ({ record, holders }) => {
      if (!isSubscribed(record, Date.now())) {
        throw new Failure('invalid_receipt', 'This store account has no active subscription.');
      }
      const claimed = claim(holders, personOf(caller), request.transfer);
      if (!claimed) throw ownedByOther();
      return { record, holders: claimed };
    });
  }

  async function purchase(caller: Caller, request: Customer & { plan?: Plan; transfer?: boolean }) {
    if (!request.plan) return verify(caller, request);
    const { outcome, subscription } = await pay(caller, { ...request, plan: request.plan });
    if (outcome === 'failed' || outcome === 'cancelled') {
      throw new Failure('invalid_receipt', `The purchase ended as "${outcome}".`);
    }
    if (subscription.isPro) await verify(caller, request);
  }

  async function apply(caller: Caller, event: SandboxEvent): Promise<SandboxStore> {
    const now = Date.now();
    const { record } = await changeHolding(db, await locate(caller, event), (current) => ({
      ...current,
      record: applyEvent(current.record, event, now),
    }));
    return viewOf(record, now);
  }

  return { view, pay, purchase, apply };
}
