import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { makeAppStore, weekFrom } from '@/backend/tests/accounts/apple';
import {
  assertRefused,
  countOf,
  entitlement,
  eventually,
  identityIn,
  newCredentials,
  newUserAtNoon,
  times,
  translate,
} from '@/backend/tests/accounts/support';
import { startBackendProcess } from './backend-process';
import { startPostgres } from '@/scripts/postgres';

const postgres = await startPostgres();
const { sign, env } = await makeAppStore();
const started = [];
async function startInstance() {
  const backend = await startBackendProcess({ ...env, DATABASE_URL: postgres.url });
  started.push(backend);
  return backend;
}
after(async () => {
  await Promise.all(started.map((backend) => backend.killAll()));
  await postgres.close();
});

// Together, on an empty database, as a first deployment starts them.
const [first, second] = await Promise.all(times(2, startInstance));

const newUser = (options?) => newUserAtNoon(first, options);

/** Sends a request to an instance of its own, and kills that when it comes to write to `table`. */
async function killAtWrite(table, send) {
  const [victim, blocker] = await Promise.all([startInstance(), postgres.connect()]);
  await blocker.query(`begin; lock table ${table} in share mode`);
  const cutOff = send(victim).catch(() => undefined);
  const waiting = `select from pg_locks where not granted and relation = '${table}'::regclass`;
  await eventually(async () => assert((await blocker.query(waiting)).rowCount, 'nobody waits'));
  await victim.kill();
  await Promise.all([cutOff, blocker.end()]);
}

test('100 parallel requests across two instances give exactly 20 translations', async () => {
  const user = await newUser();
  const replies = await Promise.all(times(100, (n) => translate([first, second][n % 2].as(user))));
  const refused = replies.filter(({ status }) => status !== 200);
  for (const reply of refused) assertRefused(reply, 429, 'daily_limit');
  assert.deepEqual([refused.length, await countOf(user)], [80, 20]);
});

test('one operation sent to both instances at once counts once', async () => {
  const [user, operationId] = [await newUser(), randomUUID()];
  await Promise.all(times(10, (n) => translate([first, second][n % 2].as(user), { operationId })));
  assert.equal(await countOf(user), 1);
});

test('a refund or sign-out on one instance holds at once on the other', async () => {
  const user = await newUser({ pro: true });
  assert.equal((await entitlement(second.as(user))).isPro, true);
  await user.post('/sandbox/events', { event: 'refund' });
  assert.equal((await entitlement(second.as(user))).isPro, false);
  await user.post('/auth/signout');
  assertRefused(await second.as(user).get('/entitlement'), 401, 'unauthorized');
});

test('two accounts that show one receipt at once do not both get it', async () => {
  const signUp = async ({ url, post }) =>
    identityIn(url, await post('/auth/signup', newCredentials()));
  const accounts = await Promise.all([first, second].map(signUp));
  const receipt = { store: 'app_store', signedTransaction: await sign(weekFrom(0)) };
  const replies = await Promise.all(accounts.map((account) => account.post('/purchases', receipt)));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409]);
});

for (const table of ['subscriptions', 'holders']) {
  test(`a purchase cut off as it writes to ${table} is granted once when sent again`, async () => {
    const [user, week] = [await newUser(), weekFrom(0)];
    const receipt = { store: 'app_store', signedTransaction: await sign(week) };
    await killAtWrite(table, (victim) => victim.as(user).post('/purchases', receipt));
    assert.equal((await entitlement(user)).status, 'none');
    // The second try stands for a phone that was killed before it had the first one's reply.
    for (const backend of [first, second]) {
      const { body } = await backend.as(user).post('/purchases', receipt);
      assert.deepEqual([body.isPro, Date.parse(body.expiresAt)], [true, week.expiresDate]);
    }
  });
}

test('a purchase cut off between payment and verification is finished, not paid again', async () => {
  const user = await newUser();
  const order = { store: 'sandbox', plan: 'weekly', storeAccount: randomUUID() };
  await killAtWrite('holders', (victim) => victim.as(user).post('/purchases', order));
  assert.equal((await user.post('/sandbox/purchase', order)).body.outcome, 'already_owned');
  assert.equal((await user.post('/purchases', order)).body.status, 'trial');
});

test('a sign-in cut off while it moves a purchase leaves the phone as it was', async () => {
  const [user, credentials] = [await newUser({ pro: true }), newCredentials()];
  await killAtWrite('former_ids', (victim) => victim.as(user).post('/auth/signup', credentials));
  assert.equal((await entitlement(user)).isPro, true);
  const account = identityIn(first.url, await user.post('/auth/signin', credentials));
  assert.equal((await entitlement(account)).isPro, true);
});

test('the last translation of the day is not lost with a backend that was killed holding it', async () => {
  const [user, victim, watcher] = await Promise.all([
    newUser(),
    startInstance(),
    postgres.connect(),
  ]);
  await Promise.all(times(19, () => translate(user)));
  const text = times(100, (n) => `Parcel ${n} has not arrived at the station yet.`).join(' ');
  const cutOff = translate(victim.as(user), { text }).catch(() => undefined);
  const charges = `select jsonb_array_length(ledger->'charges') from ledgers where user_id = $1`;
  await eventually(async () => {
    assert.deepEqual(Object.values((await watcher.query(charges, [user.userId])).rows[0]), [20]);
  });
  await victim.killAll();
  await Promise.all([cutOff, watcher.end()]);
  assert.equal((await translate(user)).body.usage?.count, 20);
});

test('while PostgreSQL is down calls are busy, never signed out, and then all is as it was', async () => {
  const [user, subscriber] = [await newUser(), await newUser({ pro: true })];
  await translate(user);
  await postgres.crash();
  // More than the pool has connections, so that any which it failed to free would show.
  const calls = times(15, () => [
    translate(user),
    subscriber.get('/entitlement'),
    first.post('/auth/anonymous'),
  ]);
  for (const reply of await Promise.all(calls.flat())) assertRefused(reply, 503, 'busy');
  assert.equal((await first.get('/health')).status, 200);

  await postgres.start();
  assert.equal((await translate(user)).body.usage.count, 2);
  assert.equal((await entitlement(second.as(subscriber))).isPro, true);
  assert.equal((await entitlement(await newUser({ pro: true }))).isPro, true);
});
