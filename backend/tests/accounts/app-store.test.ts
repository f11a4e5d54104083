import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import fc from 'fast-check';
import { MAX_GUESTS } from '@/core/entitlement';
import {
  inDays,
  makeAppStore,
  makeRoot,
  makeSigner,
  notificationOf,
  renewalOf,
  weekFrom,
} from './apple';
import { assertRefused, entitlement, holdClock, startAccountsBackend, times } from './support';

holdClock();
const { root, sign, env } = await makeAppStore();
const backend = await startAccountsBackend(env, { sandbox: false });
after(() => backend.close());

let user;
beforeEach(async () => (user = await backend.newUser()));

const send = (signedTransaction, who = user, fields = {}) =>
  who.post('/purchases', { store: 'app_store', signedTransaction, ...fields });
const show = async (transaction, who?, fields?) => send(await sign(transaction), who, fields);
const post = (body) => backend.post('/purchases/app-store/notifications', body);
const notify = async (...news) =>
  assert.equal((await post(await notificationOf(sign, ...news))).status, 200);
const boughtBy = async (who, startDay = 0, earlier?) =>
  weekFrom(startDay, earlier, {
    appAccountToken: (await entitlement(who)).accountToken.toUpperCase(),
  });
const iso = (time) => new Date(time).toISOString();
const isPro = async (who) => (await entitlement(who)).isPro;

test('a signed transaction makes its buyer Pro until it expires', async () => {
  const trial = { productId: 'pro.annual', offerType: 1, offerDiscountType: 'FREE_TRIAL' };
  const { body } = await show(weekFrom(0, null, trial));
  assert.deepEqual(
    [body.status, body.plan, body.expiresAt, body.testPurchase, body.usage.limit],
    ['trial', 'annual', iso(inDays(7)), false, null],
  );
});

test("the store's signed test purchases are accepted and marked", async () => {
  const { body } = await show(weekFrom(0, null, { environment: 'Sandbox' }));
  assert.deepEqual([body.isPro, body.testPurchase], [true, true]);
});

test('a backend without the sandbox has none of it', async () => {
  const reply = await user.post('/purchases', { store: 'sandbox', plan: 'annual' });
  assertRefused(reply, 400, 'invalid_receipt', /sandbox/);
  assertRefused(await user.post('/sandbox/purchase', { plan: 'annual' }), 404, 'not_found');
});

const base64 = (json) => Buffer.from(JSON.stringify(json)).toString('base64url');
const signedWith = async (signer) => (await signer)(weekFrom(0));
const forgeries = {
  'another root of the same name': async () => signedWith(makeSigner(await makeRoot())),
  "a developer's own certificate": () => signedWith(makeSigner(root, { leaf: { oid: '' } })),
  'an unmarked intermediate': () => signedWith(makeSigner(root, { intermediate: { oid: '' } })),
  'an intermediate that may not issue': () =>
    signedWith(makeSigner(root, { intermediate: { ca: false } })),
  'a certificate that had run out': () =>
    signedWith(makeSigner(root, { leaf: { notAfter: inDays(-1) } })),
  'a changed payload': async () =>
    (await signedWith(sign)).replace(/\..*\./, `.${base64(weekFrom(9))}.`),
  'no signature': async () => {
    const header = JSON.parse(
      atob((await signedWith(sign)).split('.')[0].replace(/-/g, '+').replace(/_/g, '/')),
    );
    return `${base64({ ...header, alg: 'none' })}.${base64(weekFrom(0))}.`;
  },
  'no structure': async () => 'receipt',
};
for (const [flaw, forge] of Object.entries(forgeries)) {
  test(`a receipt or notification with ${flaw} is refused`, async () => {
    const forged = await forge();
    assertRefused(await send(forged), 400, 'invalid_receipt', /not signed by the App Store/);
    assertRefused(await post({ signedPayload: forged }), 400, 'invalid_receipt', /not signed/);
    assert.equal(await isPro(user), false);
  });
}

test('a receipt outlasts the certificate that signed it', async () => {
  const retired = await makeSigner(root, { leaf: { notAfter: inDays(-1) } });
  assert.equal((await send(await retired(weekFrom(-2)))).body.isPro, true);
});

test('foreign, expired and refunded receipts are refused with the reason', async () => {
  for (const [fields, reason] of [
    [{ bundleId: 'com.example.other' }, /another app/],
    [{ productId: 'coins' }, /Pro plans/],
    [{ environment: 'Xcode' }, /not a receipt/],
    [{ type: 'Consumable' }, /not a receipt/],
    [{ expiresDate: inDays(-1) }, /expired/],
    [{ revocationDate: inDays(-1) }, /refunded/],
  ]) {
    assertRefused(await show(weekFrom(-2, null, fields)), 400, 'invalid_receipt', reason);
  }
  assert.equal(await isPro(user), false);
});

test("the same transaction twice at once, then last month's, is one grant", async () => {
  const old = weekFrom(-30);
  const current = weekFrom(-1, old);
  for (const { status } of await Promise.all(times(2, () => show(current))))
    assert.equal(status, 200);
  assertRefused(await show(old), 400, 'invalid_receipt', /expired/);
  assert.equal((await entitlement(user)).expiresAt, iso(current.expiresDate));
});

test('a receipt replayed after its refund is refused, until the refund is reversed', async () => {
  const week = weekFrom(-2);
  await show(week);
  await notify('REFUND', { ...week, signedDate: inDays(-1), revocationDate: inDays(-1) });
  assertRefused(await show(week), 400, 'invalid_receipt', /refunded/);
  assert.equal((await entitlement(user)).status, 'refunded');
  await notify('REFUND_REVERSED', { ...week, signedDate: inDays(0) });
  assert.equal(await isPro(user), true);
});

test("another account's receipt moves only when asked, even if it is shown first", async () => {
  const [buyer, other] = await Promise.all(times(2, () => backend.signUp(backend)));
  const week = await boughtBy(buyer);
  assertRefused(await show(week, other), 409, 'owned_by_other');
  assert.deepEqual([await isPro(buyer), await isPro(other)], [true, false]);
  await show(week, other, { transfer: true });
  await notify('DID_RENEW', weekFrom(7, week));
  assert.deepEqual([await isPro(buyer), await isPro(other)], [false, true]);
});

test('one receipt serves a limited number of signed-out phones', async () => {
  const week = weekFrom(0);
  await show(week);
  const phones = await Promise.all(times(MAX_GUESTS + 1, () => backend.newUser()));
  for (const phone of phones) await show(week, phone);
  assert.deepEqual(await Promise.all([user, phones[0], phones[1]].map(isPro)), [true, false, true]);
});

test('a notification alone finds the buyer, also after they signed in', async () => {
  const week = await boughtBy(user);
  const account = await backend.signUp(user);
  await notify('SUBSCRIBED', week);
  assert.equal(await isPro(account), true);
});

test('a lapsed subscription that another account buys anew is theirs', async () => {
  const [first, second] = await Promise.all(times(2, () => backend.signUp(backend)));
  const lapsed = await boughtBy(first, -30);
  await notify('EXPIRED', lapsed);
  assert.equal((await show(await boughtBy(second, 0, lapsed), second)).body.isPro, true);
  assert.equal(await isPro(first), false);
});

test('a grace period keeps Pro, by the word of the store or of the phone', async () => {
  const week = weekFrom(-8);
  const retry = { signedDate: inDays(-1), isInBillingRetryPeriod: true };
  const grace = renewalOf(week, { ...retry, gracePeriodExpiresDate: inDays(5) });
  const { body } = await show(week, user, { signedRenewalInfo: await sign(grace) });
  assert.deepEqual([body.status, body.expiresAt], ['grace', iso(inDays(5))]);
  const borrowed = await show(weekFrom(-8), user, { signedRenewalInfo: await sign(grace) });
  assertRefused(borrowed, 400, 'invalid_receipt', /another subscription/);

  const other = await backend.newUser();
  await notify('GRACE_PERIOD_EXPIRED', await boughtBy(other, -20), {
    ...retry,
    gracePeriodExpiresDate: inDays(-7),
  });
  assert.equal((await entitlement(other)).status, 'payment_failed');
});

test('a change of plan that waits for the renewal is told, until it is called off', async () => {
  const year = { ...(await boughtBy(user, -3)), productId: 'pro.annual' };
  for (const [day, autoRenewProductId, nextPlan] of [
    [-2, 'pro.weekly', 'weekly'],
    [-1, 'pro.annual', undefined],
  ]) {
    const news = { ...year, signedDate: inDays(day) };
    await notify('DID_CHANGE_RENEWAL_PREF', news, { productId: 'pro.annual', autoRenewProductId });
    assert.equal((await entitlement(user)).nextPlan, nextPlan);
  }
});

test('notifications end in the same state in any order and with repeats', async () => {
  const order = fc.shuffledSubarray([0, 1, 2, 3, 4, 0, 2, 4], { minLength: 8 });
  const inAnyOrder = fc.asyncProperty(order, async (indexes) => {
    const who = await backend.newUser();
    const first = await boughtBy(who, -12);
    const second = weekFrom(-4, first);
    const year = weekFrom(-2, first, { productId: 'pro.annual', expiresDate: inDays(363) });
    const story = [
      ['SUBSCRIBED', first],
      ['DID_RENEW', second],
      ['DID_CHANGE_RENEWAL_PREF', year],
      ['REFUND', { ...first, signedDate: inDays(-1.5), revocationDate: inDays(-1.5) }],
      ['DID_CHANGE_RENEWAL_STATUS', { ...year, signedDate: inDays(-1) }, { autoRenewStatus: 0 }],
    ];
    for (const index of indexes) await notify(...story[index]);
    const { status, plan, expiresAt, willRenew } = await entitlement(who);
    assert.deepEqual(
      [status, plan, expiresAt, willRenew],
      ['active', 'annual', iso(inDays(363)), false],
    );
  });
  await fc.assert(inAnyOrder, { seed: 1, numRuns: 12 });
});

test('notifications about nothing of ours are acknowledged, so the store stops sending them', async () => {
  const signedPayload = await sign({ notificationType: 'TEST', signedDate: inDays(0), data: {} });
  assert.equal((await post({ signedPayload })).status, 200);
  await notify('SUBSCRIBED', { ...(await boughtBy(user)), productId: 'another.product' });
  assert.equal(await isPro(user), false);
});
