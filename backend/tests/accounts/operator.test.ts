import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startPostgres } from '@/scripts/postgres';
import { clientOf, startTestBackend } from '@/backend/tests/support/test-backend';
import { assertRefused, entitlement, newCredentials, times } from './support';

const postgres = await startPostgres();
const shared = { DATABASE_URL: postgres.url, INSTALLS_PER_HOUR: '3', SIGN_INS_PER_HOUR: '2' };
const direct = await startTestBackend(shared);
const proxied = await Promise.all(
  times(2, () => startTestBackend({ ...shared, TRUSTED_PROXIES: '1' }, { sandbox: false })),
);
after(async () => {
  await Promise.all([direct, ...proxied].map((backend) => backend.close()));
  await postgres.close();
});

const subscriber = await direct.newUser({ pro: true });
// These addresses are only text in a header; every request goes to loopback.
const install = (backend, from) => backend.post('/auth/anonymous', {}, { 'X-Forwarded-For': from });
const statuses = async (calls) => (await Promise.all(calls)).map(({ status }) => status).sort();

test('a forwarded address is not believed by default', async () => {
  const installs = times(3, (n) => install(direct, `192.0.2.${n}`));
  assert.deepEqual(await statuses(installs), [200, 200, 429]);
  const refused = await install(direct, '192.0.2.9');
  assertRefused(refused, 429, 'rate_limited', /Try again in \d+ min/);
  assert(Number(refused.headers.get('Retry-After')) > 0);
});

test("behind a proxy the limit follows the proxy's word, across instances", async () => {
  const forms = ['198.51.100.7', '198.51.100.7:4711', '::ffff:198.51.100.7', ' 198.51.100.7'];
  const installs = forms.map((form, n) => install(proxied[n % 2], `192.0.2.${n},${form}`));
  assert.deepEqual(await statuses(installs), [200, 200, 200, 429]);
  assert.equal((await install(proxied[0], '198.51.100.8')).status, 200);
});

test('an IPv6 network counts as one address', async () => {
  const installs = times(4, (n) => install(proxied[0], `[2001:db8:0:1::${n + 1}]:443`));
  assert.deepEqual(await statuses(installs), [200, 200, 200, 429]);
  assert.equal((await install(proxied[0], '2001:db8:0:2::1')).status, 200);
});

test('sign-ups and sign-ins share a limit', async () => {
  const routes = ['/auth/signup', '/auth/signup', '/auth/signin'];
  const replies = [];
  for (const route of routes) replies.push(await direct.post(route, newCredentials()));
  assert.deepEqual(await statuses(replies), [200, 200, 429]);
});

test('a sandbox purchase is worth nothing once the sandbox is off', async () => {
  assert.equal((await entitlement(subscriber)).isPro, true);
  assert.equal((await entitlement(clientOf(proxied[0].url, subscriber.sessionToken))).isPro, false);
});

test('a wrong setting stops the start and is named', async () => {
  const missing = { DATABASE_URL: 'postgres://test:hunter2@localhost/test?host=/nowhere' };
  await assert.rejects(startTestBackend(missing), /Cannot reach the database at DATABASE_URL/);
  const noRoot = { ...shared, APP_STORE_ROOT_CERTIFICATE: '/nowhere.cer' };
  await assert.rejects(startTestBackend(noRoot), /APP_STORE_ROOT_CERTIFICATE/);
});
