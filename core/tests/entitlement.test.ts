import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import * as rules from '@/core/entitlement';
import { DAY_MS } from '@/core/usage';

const now = Date.parse('2030-06-01T12:00:00Z');
const inDays = (days) => now + days * DAY_MS;
const subscription = (period) => ({
  ...{ store: 'app_store', testPurchase: false, pending: false },
  period: { plan: 'weekly', trial: false, graceEndsAt: null, refundedAt: null, ...period },
});
const proFor = (days) => rules.entitlementOf([subscription({ endsAt: inDays(days) })], now);

test('of several subscriptions, one that grants Pro decides', () => {
  const refunded = subscription({ plan: 'annual', endsAt: inDays(300), refundedAt: now });
  const all = [refunded, subscription({ endsAt: inDays(2) }), subscription({ endsAt: inDays(-2) })];
  const { status, plan } = rules.entitlementOf(all, now);
  assert.deepEqual([status, plan], ['active', 'weekly']);
});

test('setting the clock back does not bring Pro back', () => {
  const expired = rules.readClock(rules.syncClock(new Date(now).toISOString(), now), inDays(8));
  assert.equal(rules.isProAt(proFor(7), rules.readClock(expired, inDays(-30)).latest), false);
});

test('a clock that is set back and then corrected locks nobody out', () => {
  const clock = [now, 0, inDays(1)].reduce(rules.readClock, rules.UNCHECKED_CLOCK);
  assert.equal(rules.isProAt(proFor(7), clock.latest), true);
});

test('a week bought with the clock 10 days ahead lasts a week', () => {
  const week = proFor(7);
  const clock = rules.syncClock(week.checkedAt, inDays(10));
  const proAfter = (days) => rules.isProAt(week, rules.readClock(clock, inDays(10 + days)).latest);
  assert.deepEqual([0, 6.9, 7].map(proAfter), [true, true, false]);
});

test('no order of restores takes a purchase from an account unasked, or lists anyone twice', () => {
  const person = fc.nat(20).map((n) => ({ id: `user-${n}`, anonymous: n > 2 }));
  const claims = fc.array(fc.tuple(person, fc.boolean()), { size: 'medium' });
  const safe = fc.property(claims, (sequence) => {
    let holders = rules.NO_HOLDERS;
    for (const [claimant, transfer] of sequence) {
      const { owner } = holders;
      const claimed = rules.claim(holders, claimant, transfer);
      assert(claimed ? rules.holds(claimed, claimant.id) : !claimant.anonymous && !transfer);
      holders = claimed ?? holders;
      if (owner && !owner.anonymous && !transfer) assert.deepEqual(holders.owner, owner);
      const ids = [holders.owner.id, ...holders.guests];
      assert(new Set(ids).size === ids.length && ids.length <= rules.MAX_GUESTS + 1);
    }
  });
  fc.assert(safe, { seed: 4, numRuns: 300 });
});
