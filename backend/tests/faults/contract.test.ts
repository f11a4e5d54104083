import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { after, test } from 'node:test';
import fc from 'fast-check';
import sharp from 'sharp';
import { createApp } from '@/backend/app';
import { makeAppStore, notificationOf, weekFrom } from '@/backend/tests/accounts/apple';
import {
  assertRefused,
  entitlement,
  NOON,
  translate,
  reportOffline,
  utcDay,
} from '@/backend/tests/accounts/support';
import { startTestBackend } from '@/backend/tests/support/test-backend';
import { errorReplySchema } from '@/schemas/errors';
import { API_CALLS } from '@/scripts/api-calls';
import { describeApi, OPENAPI_FILE } from '@/scripts/openapi';

const { sign, env } = await makeAppStore();
const backend = await startTestBackend(env);
after(() => backend.close());

const PRIVATE = 'zebracorn';
const text = `My ${PRIVATE} is ill.`;
const pair = { source: 'en', target: 'de', hints: ['en'], operationId: randomUUID() };
const credentials = { email: `${PRIVATE}@example.com`, password: `${PRIVATE}-password` };
const storeAccount = randomUUID();
const white = { width: 40, height: 40, channels: 3, background: 'white' };
const photo = await sharp({ create: white }).jpeg().toBuffer();

/** Right requests, for the fuzzer to spoil. */
const EXAMPLES = {
  'POST /detect': [{ text, hints: ['de'] }],
  'POST /translate': [
    { ...pair, text },
    { ...pair, source: 'auto', text },
  ],
  'POST /translate/blocks': [{ ...pair, blocks: [{ id: 'a', text }] }],
  'POST /tutor': [
    { lang: 'es', level: 'beginner', topic: null, messages: [{ role: 'user', text }] },
  ],
  'POST /tutor/prepare': [{ lang: 'es' }],
  'POST /auth/signup': [credentials],
  'POST /auth/signin': [credentials, { provider: 'google', idToken: text }],
  'POST /usage': [{ day: utcDay(), operationIds: [randomUUID()] }],
  'POST /purchases': [
    { store: 'sandbox', plan: 'weekly', storeAccount, transfer: true },
    {
      store: 'app_store',
      signedTransaction: await sign(weekFrom(0)),
      signedRenewalInfo: undefined,
    },
  ],
  'POST /purchases/app-store/notifications': [
    await notificationOf(sign, 'SUBSCRIBED', weekFrom(0)),
  ],
  'POST /sandbox/purchase': [{ plan: 'annual', storeAccount }],
  'POST /sandbox/events': [{ event: 'advance', days: 3_650, storeAccount }],
};

const awkwardText = fc.oneof(
  fc.string({ unit: 'binary' }).map((noise) => `${PRIVATE} ${noise}`),
  fc.constantFrom(
    '',
    ' ',
    '\0',
    `a\0b`,
    '\ud800',
    '__proto__',
    'constructor',
    "'; --",
    '../..',
    '%',
    '<b>',
  ),
  fc.constant(`${PRIVATE} `.repeat(3_000)),
);
const awkwardValue = fc.oneof(
  awkwardText,
  awkwardText,
  fc.jsonValue({ maxDepth: 2 }),
  fc.constant(undefined),
);

/** The example with one of its values, at any depth, replaced. */
function spoiled(example) {
  if (typeof example !== 'object' || example === null) return awkwardValue;
  const inField = Object.keys(example).map((key) =>
    spoiled(example[key]).map((value) => Object.assign(structuredClone(example), { [key]: value })),
  );
  return fc.oneof(awkwardValue, ...inField, ...inField);
}

const damagedPhoto = fc
  .tuple(fc.nat(photo.length), fc.uint8Array({ maxLength: 4 }), fc.boolean())
  .map(([at, noise, cut]) =>
    Buffer.concat([
      photo.subarray(0, at),
      noise,
      photo.subarray(cut ? photo.length : at + noise.length),
    ]),
  );

function requestsFor(route, { body, query }) {
  const examples = EXAMPLES[route] ?? [credentials];
  const json = fc.oneof(...examples.map(spoiled)).map((value) => JSON.stringify(value));
  const inAddress = fc.oneof(
    awkwardText.map((value) => encodeURIComponent(value.slice(0, 99).toWellFormed())),
    fc.constantFrom('%E0%A4%A', '%00', 'en', 'auto'),
  );
  const bodies = body === 'image/*' ? damagedPhoto : json;
  return fc.record({
    body: route.startsWith('GET')
      ? fc.constant(undefined)
      : fc.oneof(bodies, bodies, bodies, fc.uint8Array()),
    lang: inAddress,
    search: fc.dictionary(fc.constantFrom('x', ...Object.keys(query?.shape ?? {})), inAddress, {
      maxKeys: 1,
    }),
    headers: fc.dictionary(
      fc.constantFrom('Accept', 'Content-Type', 'Range', 'X-Utc-Offset', 'X-Forwarded-For'),
      fc.oneof(fc.string(), fc.constantFrom('application/x-ndjson', 'bytes=9-1', 'bytes=-0', '-0')),
      { maxKeys: 1 },
    ),
  });
}

const bystander = await backend.newUser();
await reportOffline(bystander, 3, NOON);
await bystander.post('/purchases', { store: 'sandbox', plan: 'annual' });
const before = await entitlement(bystander);

test('the API description is current and names every route', () => {
  const written = JSON.parse(readFileSync(OPENAPI_FILE, 'utf8'));
  assert.deepEqual(written, describeApi(), 'Run `npx tsx scripts/openapi.ts`.');
  const mounted = createApp(backend.services)
    .routes.filter(({ method, path }) => method !== 'ALL' && !path.includes('*'))
    .map(({ method, path }) => `${method} ${path.replace(/:(\w+)/g, '{$1}')}`);
  assert.deepEqual(new Set(mounted), new Set(Object.keys(API_CALLS)));
});

test('every call that needs a token is refused without one', async () => {
  for (const [route, { token }] of Object.entries(API_CALLS)) {
    if (token === 'required')
      assertRefused(await backend.request(...route.split(' ')), 401, 'unauthorized');
  }
});

for (const [route, call] of Object.entries(API_CALLS)) {
  test(`${route} answers spoiled requests within its contract`, async () => {
    const [method, path] = route.split(' ');
    const endsSession = /^\S+ \/(auth\/sign|account$)/.test(route);
    const newUser = () => backend.newUser({ pro: path.startsWith('/tutor') });
    let user = await newUser();
    const answers = fc.asyncProperty(
      requestsFor(route, call),
      async ({ body, lang, search, headers }) => {
        const query = Object.entries(search).map((entry) => entry.join('='));
        const reply = await user.request(
          method,
          `${path.replace('{lang}', lang)}?${query}`,
          body,
          headers,
        );
        assert.notEqual(reply.status, 500, backend.logged.at(-1));
        if (typeof reply.body === 'string') assert.doesNotMatch(reply.body, /"code":"internal"/);
        else (reply.status < 300 ? call.reply : errorReplySchema).parse(reply.body);
        if ((endsSession && reply.status === 200) || reply.status === 429) user = await newUser();
      },
    );
    await fc.assert(answers, { seed: 16, numRuns: call.body ? 80 : 15, endOnFailure: true });
  });
}

test("nothing that others sent, their ids included, changes a bystander's count or purchase", async () => {
  const user = await backend.newUser();
  const theirs = { userId: bystander.userId, storeAccount: bystander.userId, isPro: true };
  assert.equal((await translate(user, theirs)).body.usage.limit, 20);
  await user.post('/sandbox/events', { ...theirs, event: 'refund' });
  assertRefused(
    await user.post('/purchases', { ...theirs, store: 'sandbox' }),
    400,
    'invalid_receipt',
  );
  await user.request('DELETE', '/account', theirs);
  const { checkedAt, serverTime } = before;
  assert.deepEqual({ ...(await entitlement(bystander)), checkedAt, serverTime }, before);
});

test("an operation that one user paid for is not another's", async () => {
  const [payer, other, operationId] = [
    await backend.newUser(),
    await backend.newUser(),
    randomUUID(),
  ];
  await translate(payer, { operationId });
  await reportOffline(other, 20, NOON);
  assertRefused(await translate(other, { operationId }), 429, 'daily_limit');
});

test("no user's text, email or password is in the log, even from an error that quotes it", async (t) => {
  t.mock.method(backend.services.translator, 'translateText', async (request) => {
    throw new Error(`Cannot translate:\n    at ${request.text}`);
  });
  assertRefused(await translate(await backend.newUser(), { text }), 500, 'internal');
  assert.match(backend.logged.at(-1), /POST \/translate/);
  assert.doesNotMatch(backend.logged.join('\n'), new RegExp(PRIVATE));
});
