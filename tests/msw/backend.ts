import { http, HttpResponse } from 'msw';
import { setupServer } from 'msw/node';
import { ERROR_STATUS } from '@/schemas/errors';

const CANNED = {
  'Where is the station?': '¿Dónde está la estación?',
};

export const refusal = (code, message = code, fields = {}) =>
  HttpResponse.json({ error: { code, message, ...fields } }, { status: ERROR_STATUS[code] });

/** The stand-in backend of the unit tests: a fixed user and canned translations. */
export function mockBackend() {
  const counted = new Set();
  const requests = [];
  const usage = () => ({
    count: counted.size,
    limit: 20,
    resetsAt: new Date(new Date().setHours(24, 0, 0, 0)).toISOString(),
  });
  const canned = (text, target) => CANNED[text] ?? `${target}: ${text}`;
  const translating =
    (reply) =>
    async ({ request }) => {
      const body = await request.json();
      requests.push(body);
      if (!counted.has(body.operationId) && counted.size >= 20) return refusal('daily_limit');
      counted.add(body.operationId);
      const detectedLang = body.source === 'auto' ? 'en' : body.source;
      return HttpResponse.json({
        ...reply(body),
        detectedLang,
        confidence: 0.98,
        engine: 'online',
        usage: usage(),
      });
    };

  const identity = () => HttpResponse.json({ userId: 'user-1', sessionToken: 'token-1' });
  const server = setupServer(
    http.post('*/auth/anonymous', identity),
    http.post('*/auth/signin', identity),
    http.post('*/detect', () => HttpResponse.json({ detectedLang: 'en', confidence: 0.98 })),
    http.post(
      '*/translate',
      translating(({ text, target }) => ({ text: canned(text, target) })),
    ),
    http.post(
      '*/translate/blocks',
      translating(({ blocks, target }) => ({
        blocks: blocks.map(({ id, text }) => ({ id, text: canned(text, target) })),
      })),
    ),
    http.all('*', () => refusal('not_found')),
  );

  beforeAll(() => server.listen());
  afterEach(() => {
    server.resetHandlers();
    counted.clear();
    requests.length = 0;
  });
  afterAll(() => server.close());
  return { server, counted, requests, usage };
}
