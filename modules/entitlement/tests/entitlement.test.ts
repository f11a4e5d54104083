import { act, renderHook, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';
import { UNCHECKED_CLOCK } from '@/core/entitlement';
import { DAY_MS, EMPTY_PHONE_COUNT } from '@/core/usage';
import { useConnection } from '@/lib/connection';
import { newId } from '@/lib/ids';
import { mockBackend, refusal } from '@/tests/msw/backend';
import { entitlementReply, proFields } from '@/tests/msw/entitlement';
import { useAskedAt, useClock, useCount, useEntitlement } from '../data/stores';
import {
  allowance,
  currentStanding,
  inTurn,
  refreshEntitlement,
  startEntitlement,
  updateEntitlement,
  useMayTranslate,
} from '..';

const { server } = mockBackend();
const answer = (fields) =>
  server.use(http.get('*/entitlement', () => HttpResponse.json(entitlementReply(fields))));
const setOnline = (hasNetwork) => useConnection.setState({ hasNetwork, backendAnswers: true });
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

function useOffline(times) {
  setOnline(false);
  const ids = Array.from({ length: times }, newId);
  ids.forEach(allowance.noteOffline);
  return ids;
}

beforeEach(async () => {
  jest.useFakeTimers({
    now: new Date(2027, 2, 10, 23, 0),
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
  await Promise.all([useEntitlement.loaded, useCount.loaded, useClock.loaded]);
  setOnline(true);
  useClock.setState(UNCHECKED_CLOCK);
  useCount.setState(EMPTY_PHONE_COUNT);
  useEntitlement.setState({ entitlement: null });
  useAskedAt.setState(0);
});
afterEach(async () => {
  await inTurn(async () => undefined);
  jest.useRealTimers();
});

test('a new install is neither free nor Pro until the backend has been asked', async () => {
  expect(currentStanding()).toBe('unknown');
  setOnline(false);
  await refreshEntitlement();
  expect(currentStanding()).toBe('free');
});

test.each([
  ['an error', () => refusal('internal')],
  ['a Wi-Fi sign-in page', () => HttpResponse.html('<h1>Sign in</h1>')],
  ['no connection', () => HttpResponse.error()],
])('a refresh that meets %s never downgrades', async (_, reply) => {
  answer(proFields());
  await refreshEntitlement();
  server.use(http.get('*/entitlement', reply));
  await refreshEntitlement();
  expect(currentStanding()).toBe('pro');
});

test('a slow answer from before a purchase does not undo it', async () => {
  let release;
  const slow = updateEntitlement(() => new Promise((resolve) => (release = resolve)));
  const purchase = updateEntitlement(async () => entitlementReply(proFields()));
  await pass(0);
  release(entitlementReply());
  await Promise.all([slow, purchase]);
  expect(currentStanding()).toBe('pro');
});

test('offline, the last free translation can be edited but no other begun', () => {
  const ids = useOffline(20);
  expect(allowance.permits(ids[19])).toBe(true);
  expect(allowance.permits(newId())).toBe(false);
});

test('offline translations are reported once', async () => {
  const reports = [];
  const usage = { ...entitlementReply().usage, count: 3 };
  server.use(
    http.post('*/usage', async ({ request }) => {
      reports.push(await request.json());
      return HttpResponse.json(usage);
    }),
  );
  answer({ usage });
  const operationIds = useOffline(3);
  setOnline(true);
  await refreshEntitlement();
  await refreshEntitlement();
  expect(reports).toEqual([{ day: '2027-03-10', operationIds }]);
  expect(useCount.getState()).toMatchObject({ confirmed: 3, unreported: [] });
});

test('offline translations made as Pro are not counted', async () => {
  answer(proFields());
  await refreshEntitlement();
  useOffline(25);
  expect(useCount.getState().unreported).toEqual([]);
});

test('a renewal that fell due yesterday is not Pro until the backend confirms it', async () => {
  const expiresAt = new Date(Date.now() - DAY_MS).toISOString();
  useEntitlement.setState({ entitlement: entitlementReply(proFields({ expiresAt })) });
  expect(currentStanding()).toBe('unknown');
  setOnline(false);
  await refreshEntitlement();
  expect(currentStanding()).toBe('free');
  setOnline(true);
  answer(proFields());
  await refreshEntitlement();
  expect(currentStanding()).toBe('pro');
});

// Last, since starting leaves subscriptions behind.
describe('once started', () => {
  test('the limit lifts by itself at midnight, and turning the clock back keeps the new day', async () => {
    useOffline(20);
    await startEntitlement();
    const { result } = renderHook(useMayTranslate);
    await pass(59 * 60_000);
    expect(result.current).toBe(false);
    await pass(60_000);
    expect(result.current).toBe(true);

    act(() => void useOffline(20));
    jest.setSystemTime(Date.now() - DAY_MS);
    await pass(60_000);
    expect(result.current).toBe(false);
  });

  test('at expiry the backend is asked, and Pro holds until it answers', async () => {
    await inTurn(async () => undefined);
    answer(proFields({ expiresAt: new Date(Date.now() + 5_000).toISOString() }));
    await refreshEntitlement();
    answer({ status: 'expired' });
    jest.advanceTimersByTime(5_000);
    expect(currentStanding()).toBe('pro');
    await inTurn(async () => undefined);
    await waitFor(() => expect(currentStanding()).toBe('free'));
  });
});
