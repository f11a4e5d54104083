import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mock } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { clientOf, startTestBackend } from '@/backend/tests/support/test-backend';
import { localDay } from '@/core/usage';

export const PASSWORD = 'correct horse';
export const newCredentials = () => ({ email: `${randomUUID()}@example.com`, password: PASSWORD });
export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));
export const utcDay = () => new Date(Date.now()).toISOString().slice(0, 10);

export const translate = (user, fields = {}, headers?) =>
  user.post(
    '/translate',
    { source: 'en', target: 'de', text: 'Good morning.', ...fields },
    headers,
  );
export const entitlement = async (user) => (await user.get('/entitlement')).body;
export const countOf = async (user) => (await entitlement(user)).usage.count;
export const at = (utcOffset) => ({ 'X-Utc-Offset': String(utcOffset) });

export function reportOffline(user, count, utcOffset = 0) {
  const day = localDay({ now: Date.now(), utcOffset });
  return user.post(
    '/usage',
    { day, operationIds: times(count, () => randomUUID()) },
    at(utcOffset),
  );
}

/** An offset at which it is about noon, so that no test in real time meets midnight. */
export const NOON = (12 - new Date().getUTCHours()) * 60;

export async function newUserAtNoon(backend, options?) {
  const user = await backend.newUser(options);
  await user.get('/entitlement', at(NOON));
  return user;
}

export function assertRefused(reply, status, code, message = /./) {
  assert.deepEqual([reply.status, reply.body.error?.code], [status, code]);
  assert.match(reply.body.error.message, message);
}

export async function eventually(check) {
  for (const giveUpAt = performance.now() + 90_000; ; await sleep(50)) {
    try {
      return await check();
    } catch (error) {
      if (performance.now() > giveUpAt) throw error;
    }
  }
}

/** The client for the identity in a reply. */
export function identityIn(url, reply) {
  assert.equal(reply.status, 200, JSON.stringify(reply.body));
  return { ...clientOf(url, reply.body.sessionToken), userId: reply.body.userId };
}

/** Holds the backend's clock at noon, so that no test meets midnight, until a test moves it. */
export function holdClock() {
  const clock = { now: Date.parse(`${utcDay()}T12:00:00Z`) };
  // Not `mock.method`, which would record every call.
  Date.now = () => clock.now;
  return clock;
}

/** The real backend, with engines that a test can hold up or break through `engine`. */
export async function startAccountsBackend(env?, flags?) {
  const backend = await startTestBackend(env, flags);
  const outcome = { detectedLang: 'en', confidence: 1, engine: 'online' };
  const engine = { work: async (_request, _job) => ({}) };
  const { translator, reader } = backend.services;
  mock.method(translator, 'translateText', async (request, job) => ({
    ...outcome,
    text: 'Guten Morgen.',
    ...(await engine.work(request, job)),
  }));
  mock.method(translator, 'translateBlocks', async (request, job, onBlock) => {
    request.blocks.forEach(onBlock);
    return { ...outcome, blocks: request.blocks, ...(await engine.work(request, job)) };
  });
  mock.method(reader, 'read', async (image, _, job) => ({
    lines: [],
    ...(await engine.work(image, job)),
  }));
  const become = async (user, route, body?) =>
    identityIn(backend.url, await user.post(route, body));
  return {
    ...backend,
    engine,
    signUp: (user, credentials = newCredentials()) => become(user, '/auth/signup', credentials),
    signIn: (user, credentials) => become(user, '/auth/signin', credentials),
    signOut: (user) => become(user, '/auth/signout'),
    deleteAccount: async (user) =>
      identityIn(backend.url, await user.request('DELETE', '/account')),
    async dump() {
      const { db } = backend.services.accounts;
      const tables = await db.execute(
        "select tablename from pg_tables where schemaname = 'public'",
      );
      const contents = tables.rows.map(({ tablename }) => db.execute(`table ${tablename}`));
      return JSON.stringify((await Promise.all(contents)).map(({ rows }) => rows));
    },
  };
}
