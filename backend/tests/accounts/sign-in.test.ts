import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { exportJWK, generateKeyPair, SignJWT } from 'jose';
import { clientOf } from '@/backend/tests/support/test-backend';
import {
  assertRefused,
  countOf,
  entitlement,
  holdClock,
  identityIn,
  newCredentials,
  PASSWORD,
  startAccountsBackend,
  times,
  reportOffline,
} from './support';

const clock = holdClock();
const backend = await startAccountsBackend({
  GOOGLE_CLIENT_ID: 'our-client',
  WRONG_PASSWORDS_PER_HOUR: '3',
});
after(() => backend.close());

const deleteOnPage = (fields) => backend.post('/account/delete', `${new URLSearchParams(fields)}`);

test('calls need a token, and what the database stores is not one', async () => {
  await backend.newUser();
  const stored = JSON.parse(await backend.dump())
    .flat()
    .find((row) => row.token).token;
  for (const token of [undefined, 'made-up', stored]) {
    assertRefused(await clientOf(backend.url, token).get('/entitlement'), 401, 'unauthorized');
  }
});

test('a token outlasts years of absence', async (t) => {
  const user = await backend.newUser();
  const { now } = clock;
  t.after(() => (clock.now = now));
  clock.now += 5 * 365 * 86_400_000;
  assert.equal((await user.get('/entitlement')).status, 200);
});

test('signing up takes over the purchase and the count, and ends the anonymous identity', async () => {
  const phone = await backend.newUser();
  await reportOffline(phone, 7);
  await phone.post('/purchases', { store: 'sandbox', plan: 'annual' });
  const { isPro, usage } = await entitlement(await backend.signUp(phone));
  assert.deepEqual([isPro, usage.count], [true, 7]);
  assertRefused(await phone.get('/entitlement'), 401, 'unauthorized');
});

test('signing in adds the counts once, and signing out resets nothing', async () => {
  const credentials = newCredentials();
  const first = await backend.signUp(backend, credentials);
  await reportOffline(first, 5);
  let second = await backend.newUser();
  await reportOffline(second, 4);
  for (let round = 0; round < 2; round++) {
    const signedIn = await backend.signIn(second, credentials);
    assert.deepEqual([signedIn.userId, await countOf(signedIn)], [first.userId, 9]);
    second = await backend.signOut(signedIn);
    assert.equal(await countOf(second), 9);
    assertRefused(await signedIn.get('/entitlement'), 401, 'unauthorized');
  }
  assert.equal(await countOf(first), 9);
});

test('a subscription stays with the account that signs out, and with an anonymous phone', async () => {
  const credentials = newCredentials();
  const phone = await backend.signOut(await backend.newUser({ pro: true }));
  const signedOut = await backend.signOut(await backend.signUp(phone, credentials));
  assert.equal((await entitlement(signedOut)).isPro, false);
  assert.equal((await entitlement(await backend.signIn(signedOut, credentials))).isPro, true);
});

test('signing out several times at once gives one new identity, with the count', async () => {
  const phone = await backend.newUser();
  await reportOffline(phone, 20);
  const replies = await Promise.all(times(5, () => phone.post('/auth/signout')));
  const [granted, ...others] = replies.sort((a, b) => a.status - b.status);
  for (const reply of others) assertRefused(reply, 401, 'unauthorized');
  assert.equal(await countOf(identityIn(backend.url, granted)), 20);
});

test('a sign-in whose reply was lost can be sent again', async () => {
  const credentials = newCredentials();
  const phone = await backend.newUser({ pro: true });
  await backend.signUp(phone, credentials);
  assert.equal((await entitlement(await backend.signIn(phone, credentials))).isPro, true);
});

test('an email is the same with a capital and a trailing space', async () => {
  const account = await backend.signUp(backend, { email: 'ana@example.com', password: PASSWORD });
  const typed = { email: 'Ana@example.com ', password: PASSWORD };
  const { body } = await (await backend.signIn(backend, typed)).get('/auth/me');
  assert.deepEqual(body, {
    userId: account.userId,
    email: 'ana@example.com',
    providers: ['google'],
  });
  assertRefused(await backend.post('/auth/signup', typed), 400, 'bad_request', /already has/);
});

test('a refused sign-in says why and leaves the phone as it was', async () => {
  const phone = await backend.newUser({ pro: true });
  const { email, password } = newCredentials();
  const signUp = (body) => phone.post('/auth/signup', body);
  assertRefused(await signUp({ email, password: 'short' }), 400, 'bad_request', /8 characters/);
  assertRefused(await signUp({ email: 'ana', password }), 400, 'bad_request', /email address/);
  assertRefused(
    await phone.post('/auth/signin', { email, password }),
    401,
    'unauthorized',
    /wrong/,
  );
  assert.equal((await entitlement(phone)).isPro, true);
});

test('one email signed up twice at once makes one account', async () => {
  const credentials = newCredentials();
  const replies = await Promise.all(times(3, () => backend.post('/auth/signup', credentials)));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 400, 400]);
});

test('wrong passwords are limited, also when sent at once, and right ones are not', async () => {
  const credentials = newCredentials();
  await backend.signUp(backend, credentials);
  for (let round = 0; round < 4; round++) await backend.signIn(backend, credentials);
  const guess = () => backend.post('/auth/signin', { ...credentials, password: 'wrong' });
  const replies = await Promise.all(times(5, guess));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [401, 401, 401, 429, 429]);
  assert.equal((await deleteOnPage(credentials)).status, 429);
});

test("a provider's token signs in, unless it is forged, foreign or names a password account", async (t) => {
  const [theirs, forged] = await Promise.all(times(2, () => generateKeyPair('RS256')));
  const keys = [{ ...(await exportJWK(theirs.publicKey)), kid: 'key', alg: 'RS256' }];
  const realFetch = fetch;
  t.mock.method(globalThis, 'fetch', async (url, init) =>
    String(url).startsWith(backend.url) ? realFetch(url, init) : Response.json({ keys }),
  );
  const tokenOf = async (claims, key = theirs.privateKey) => ({
    provider: 'google',
    idToken: await new SignJWT({
      ...{ iss: 'https://accounts.google.com', aud: 'our-client', sub: '42', name: 'Ana Full' },
      ...{ email: 'provided@example.com', email_verified: true, ...claims },
    })
      .setProtectedHeader({ alg: 'RS256', kid: 'key' })
      .setIssuedAt()
      .setExpirationTime('30m')
      .sign(key),
  });

  const good = await tokenOf({});
  const account = await backend.signIn(await backend.newUser({ pro: true }), good);
  assert.equal((await entitlement(account)).isPro, true);
  assert.equal((await backend.signIn(backend, good)).userId, account.userId);
  assert.doesNotMatch(await backend.dump(), new RegExp(`Ana Full|${good.idToken.slice(-20)}`));

  const send = (body) => backend.post('/auth/signin', body);
  assertRefused(await send(await tokenOf({}, forged.privateKey)), 401, 'unauthorized');
  assertRefused(await send(await tokenOf({ aud: 'other' })), 401, 'unauthorized');
  assertRefused(await send({ ...good, idToken: 'no token' }), 401, 'unauthorized');
  assertRefused(await send({ ...good, provider: 'apple' }), 400, 'bad_request', /apple/);
  const { email } = newCredentials();
  await backend.signUp(backend, { email, password: PASSWORD });
  assertRefused(await send(await tokenOf({ sub: '43', email })), 400, 'bad_request', /password/);
});

test("deleting an account ends all its sessions, leaves no trace, and keeps the day's count", async () => {
  const credentials = newCredentials();
  const account = await backend.signUp(await backend.newUser(), credentials);
  const otherPhone = await backend.signIn(backend, credentials);
  await reportOffline(account, 20);
  assert.equal(await countOf(await backend.deleteAccount(account)), 20);
  assertRefused(await otherPhone.get('/entitlement'), 401, 'unauthorized');
  assert.doesNotMatch(await backend.dump(), new RegExp(`${credentials.email}|${account.userId}`));
});

test('the web page deletes an account, given its password', async () => {
  const credentials = newCredentials();
  const account = await backend.signUp(backend, credentials);
  assert.match((await backend.get('/account/delete')).body, /<form method="post">/);

  const refused = await deleteOnPage({ ...credentials, password: 'wrong' });
  assert.match(refused.body, /role="alert">The email or password is wrong/);
  assert(refused.body.includes(`value="${credentials.email}"`));
  assert.doesNotMatch((await deleteOnPage({ email: '"><script>' })).body, /<script>/);
  assert.equal((await account.get('/entitlement')).status, 200);

  assert.match((await deleteOnPage(credentials)).body, /Your account was deleted/);
  assertRefused(await account.get('/entitlement'), 401, 'unauthorized');
});
