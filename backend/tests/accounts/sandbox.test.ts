import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';
import { DAY_MS } from '@/core/usage';
import { entitlementReplySchema } from '@/schemas/entitlement';
import { sandboxPurchaseReplySchema } from '@/schemas/purchases';
import { assertRefused, entitlement, holdClock, startAccountsBackend, times } from './support';

const clock = holdClock();
const backend = await startAccountsBackend();
after(() => backend.close());

let user, storeAccount;
beforeEach(async () => {
  user = await backend.newUser();
  storeAccount = randomUUID();
});

const pay = async (plan, who = user) =>
  sandboxPurchaseReplySchema.parse(
    (await who.post('/sandbox/purchase', { storeAccount, plan })).body,
  );
const restore = (who = user, transfer?) =>
  who.post('/purchases', { store: 'sandbox', storeAccount, transfer });
const subscribe = (plan, who = user) =>
  who.post('/purchases', { store: 'sandbox', storeAccount, plan });
const happen = async (event, fields = {}) =>
  (await user.post('/sandbox/events', { storeAccount, event, ...fields })).body;
const charged = async () =>
  (await user.get(`/sandbox/store?storeAccount=${storeAccount}`)).body.charges.map(
    ({ plan }) => plan,
  );

async function standing(who = user) {
  const { status, isPro, expiresAt } = entitlementReplySchema.parse(await entitlement(who));
  return [status, isPro, expiresAt && (Date.parse(expiresAt) - clock.now) / DAY_MS];
}

test('a trial costs nothing, then renews until it is cancelled and runs out', async () => {
  const { body } = await subscribe('weekly');
  assert.deepEqual([body.plan, body.inTrial, body.willRenew], ['weekly', true, true]);
  assert.deepEqual([await standing(), await charged()], [['trial', true, 3], []]);
  await happen('advance', { days: 11 });
  assert.deepEqual(
    [await standing(), await charged()],
    [
      ['active', true, 6],
      ['weekly', 'weekly'],
    ],
  );
  await happen('cancel');
  assert.deepEqual(
    [await standing(), (await entitlement(user)).willRenew],
    [['active', true, 6], false],
  );
  await happen('advance', { days: 7 });
  assert.deepEqual(await standing(), ['expired', false, -1]);
  assertRefused(await restore(), 400, 'invalid_receipt');
});

test('a subscription renews as real time passes', async (t) => {
  await subscribe('weekly');
  t.after(() => (clock.now -= 4 * DAY_MS));
  clock.now += 4 * DAY_MS;
  assert.deepEqual(await standing(), ['active', true, 6]);
});

test("one user's clock is nobody else's", async () => {
  const other = await backend.newUser({ pro: true });
  await subscribe('annual');
  await happen('cancel');
  await happen('advance', { days: 400 });
  await user.post('/sandbox/events', { storeAccount: other.userId, event: 'refund' });
  assert.deepEqual(await standing(other), ['trial', true, 7]);
});

for (const [event, expected] of [
  ['approve', ['trial', true, 3]],
  ['decline', ['none', false, null]],
]) {
  test(`a pending purchase is free until the store says "${event}"`, async () => {
    await happen('next_purchase', { outcome: 'pending' });
    assert.equal((await pay('weekly')).outcome, 'pending');
    assert.deepEqual(await standing(), ['pending', false, null]);
    await happen(event);
    assert.deepEqual(await standing(), expected);
  });
}

test('a cancelled or failed purchase grants nothing and keeps the trial', async () => {
  for (const outcome of ['cancelled', 'failed']) {
    await happen('next_purchase', { outcome });
    assert.equal((await pay('annual')).outcome, outcome);
    assertRefused(await restore(), 400, 'invalid_receipt');
  }
  assert.equal((await subscribe('annual')).body.inTrial, true);
});

test('a purchase that was paid and never verified is finished later', async () => {
  assert.equal((await pay('annual')).outcome, 'bought');
  assert.equal((await entitlement(user)).isPro, false);
  assert.equal((await restore()).body.isPro, true);
});

test('the same purchase many times at once is granted once', async () => {
  await subscribe('weekly');
  await happen('refund');
  await Promise.all(times(8, () => subscribe('annual')));
  assert.deepEqual([await standing(), await charged()], [['active', true, 365], ['annual']]);
});

test('restoring signed out leaves the owner, and another account is asked first', async () => {
  await subscribe('annual');
  const owner = await backend.signUp(user);
  const secondPhone = await backend.newUser();
  assert.equal((await restore(secondPhone)).body.isPro, true);
  const other = await backend.signUp(secondPhone);
  assertRefused(await restore(other), 409, 'owned_by_other');
  const pros = () => Promise.all([owner, other].map(async (who) => (await entitlement(who)).isPro));
  assert.deepEqual(await pros(), [true, false]);
  await restore(other, true);
  assert.deepEqual(await pros(), [false, true]);
});

test('after a reinstall either plan is already owned, and nothing is charged', async () => {
  await subscribe('annual');
  for (const plan of ['annual', 'weekly']) {
    const reinstalled = await backend.newUser();
    assert.equal((await pay(plan, reinstalled)).outcome, 'already_owned');
    assert.equal((await subscribe(plan, reinstalled)).body.plan, 'annual');
  }
  assert.deepEqual(await charged(), []);
});

test('a subscription outlives its deleted account and can be restored', async () => {
  await subscribe('annual');
  const afterwards = await backend.deleteAccount(await backend.signUp(user));
  assert.equal((await restore(await backend.signUp(afterwards))).body.isPro, true);
});

test('someone who is Pro is not sold a second subscription', async () => {
  const pro = await backend.newUser({ pro: true });
  const { outcome, subscription } = await pay('weekly', pro);
  assert.deepEqual([outcome, subscription.status], ['already_owned', 'none']);
});

test('a failed renewal keeps Pro for the grace period, then says why it ended', async () => {
  await subscribe('weekly');
  await happen('break_payment');
  await happen('advance', { days: 4 });
  assert.deepEqual(await standing(), ['grace', true, 5]);
  await happen('end_period');
  assert.deepEqual(await standing(), ['payment_failed', false, 0]);
  await happen('fix_payment');
  assert.deepEqual(await standing(), ['active', true, 7]);
});

test('a payment fixed within the grace period keeps the billing date', async () => {
  await subscribe('weekly');
  await happen('break_payment');
  await happen('advance', { days: 5 });
  await happen('fix_payment');
  assert.deepEqual(await standing(), ['active', true, 5]);
});

test('a refund ends Pro at once', async () => {
  await subscribe('annual');
  await happen('refund');
  assert.deepEqual(await standing(), ['refunded', false, 0]);
});

test('there is one trial across both plans', async () => {
  await subscribe('weekly');
  await happen('cancel');
  const { plans } = await happen('end_period');
  assert.deepEqual(
    plans.map(({ trialDays }) => trialDays),
    [0, 0],
  );
  await subscribe('annual');
  assert.deepEqual([await standing(), await charged()], [['active', true, 365], ['annual']]);
});

test('annual replaces weekly at once, and weekly follows annual at the renewal', async () => {
  await subscribe('weekly');
  assert.equal((await subscribe('annual')).body.plan, 'annual');
  await happen('advance', { days: 30 });
  assert.deepEqual(await charged(), ['annual']);
  assert.equal((await subscribe('weekly')).body.plan, 'annual');
  await happen('end_period');
  assert.deepEqual(
    [await standing(), await charged()],
    [
      ['active', true, 7],
      ['annual', 'weekly'],
    ],
  );
});

test('an App Store purchase is to be sent again where the App Store is not set up', async () => {
  const reply = await user.post('/purchases', { store: 'app_store', signedTransaction: 'a.b.c' });
  assertRefused(reply, 503, 'busy', /not set up/);
});
