import { delay, http, HttpResponse } from 'msw';
import * as z from 'zod';
import { callAsUser, request, setIdentity, useIdentity } from '@/lib/api';
import { isOnline } from '@/lib/connection';
import { mockBackend, refusal } from '@/tests/msw/backend';

const { server } = mockBackend();
const reply = z.object({ text: z.string() });
const answer = (resolver) => server.use(http.all('*/call', resolver));

function streamOf(chunks) {
  const body = new ReadableStream({
    start(controller) {
      for (const chunk of chunks) controller.enqueue(chunk);
      controller.close();
    },
  });
  return new HttpResponse(body);
}

test('streamed parts survive being cut at any byte', async () => {
  const bytes = new TextEncoder().encode('{"part":"駅"}\n{"part":"é"}\n{"text":"¿Dónde?"}\n');
  answer(() => streamOf([...bytes].map((byte) => Uint8Array.of(byte))));
  const parts = [];
  const call = { reply, parts: { schema: z.string(), onPart: (part) => parts.push(part) } };
  expect(await request('/call', call)).toEqual({ text: '¿Dónde?' });
  expect(parts).toEqual(['駅', 'é']);
});

test('an error at the end of a stream is thrown', async () => {
  answer(() => HttpResponse.text('{"part":"a"}\n{"error":{"code":"busy","message":"Busy"}}\n'));
  const call = { reply, parts: { schema: z.string(), onPart() {} } };
  await expect(request('/call', call)).rejects.toMatchObject({ code: 'busy', message: 'Busy' });
});

test('silence ends in a timeout', async () => {
  answer(() => delay('infinite'));
  await expect(request('/call', { reply, timeoutMs: 20 })).rejects.toMatchObject({
    code: 'timeout',
  });
});

test('a Wi-Fi sign-in page counts as offline until the backend answers again', async () => {
  answer(() => HttpResponse.html('<h1>Hotel Wi-Fi</h1>'));
  await expect(request('/call', { reply })).rejects.toMatchObject({ code: 'offline' });
  expect(isOnline()).toBe(false);
  answer(() => HttpResponse.json({ text: 'ok' }));
  await request('/call', { reply });
  expect(isOnline()).toBe(true);
});

test('calls with a forgotten token share one new identity', async () => {
  await setIdentity({ userId: 'gone', sessionToken: 'stale' });
  answer(({ request: { headers } }) =>
    headers.get('Authorization') === 'Bearer token-1'
      ? HttpResponse.json({ text: 'ok' })
      : refusal('unauthorized'),
  );
  const replies = await Promise.all([1, 2, 3].map(() => callAsUser('/call', { reply })));
  expect(replies).toEqual(Array(3).fill({ text: 'ok' }));
  expect(useIdentity.getState().renewals).toBe(1);
});
