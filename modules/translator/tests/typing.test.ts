import { http, HttpResponse } from 'msw';
import { openPaywall } from '@/lib/navigation';
import { allowance } from '@/modules/entitlement';
import { useHistory } from '@/state/history';
import { useSettings } from '@/state/settings';
import { fakeAppTimers, pass } from '@/tests/jest/time';
import { mockBackend, refusal } from '@/tests/msw/backend';
import {
  chooseSource,
  editText,
  swapPair,
  translateAgain,
  UNCLEAR,
  useTyping,
} from '../logic/typing';

jest.mock('@/lib/navigation');

const { server, counted, requests, usage } = mockBackend();
const history = () => useHistory.getState().items;
const shown = () => useTyping.getState();
const QUESTION = 'Where is the station?';

async function enter(text) {
  editText(text);
  await pass(600);
}

function alreadyUsed(count) {
  for (let used = 0; used < count; used++) counted.add(`earlier-${used}`);
  allowance.noteOnline('earlier-0', usage(), true);
}

beforeEach(async () => {
  fakeAppTimers();
  editText('');
  alreadyUsed(0);
  openPaywall.mockClear();
  useSettings.setState({ nativeLang: 'en', sourceLang: 'auto', targetLang: 'es', recentLangs: [] });
  await useHistory.clear();
});

test('typing translates 600 ms after the last key, and a paste at once', async () => {
  editText(QUESTION);
  await pass(599);
  expect(requests).toEqual([]);
  expect(shown().detected).toBe('en');
  await pass(1);
  expect(shown().result.translatedText).toBe('¿Dónde está la estación?');
  expect(history()).toMatchObject([
    { mode: 'text', sourceLang: 'en', targetLang: 'es', engine: 'online' },
  ]);

  editText(`${QUESTION} Thanks.`, { pasted: true });
  await pass(0);
  expect(history()).toHaveLength(2);
});

test('a slow typist finishes the twentieth translation as one history item', async () => {
  alreadyUsed(19);
  for (let length = 1; length <= QUESTION.length; length++) {
    editText(QUESTION.slice(0, length));
    await pass(700);
  }
  expect(history()).toMatchObject([
    { sourceText: QUESTION, translatedText: '¿Dónde está la estación?' },
  ]);
  expect(counted.size).toBe(20);
  expect(openPaywall).not.toHaveBeenCalled();
});

test('a new input starts on clear, under half of the text, or after five idle minutes', async () => {
  await enter(QUESTION);
  await enter('Where is the bank?');
  expect(counted.size).toBe(1);
  await enter('Where');
  expect(counted.size).toBe(2);
  await pass(5 * 60_000);
  await enter('Where to?');
  expect(counted.size).toBe(3);
  editText('');
  await enter('Where to?');
  expect(history()).toHaveLength(4);
});

test('at the limit the paywall opens once and the text is kept', async () => {
  alreadyUsed(20);
  await enter('Good morning');
  await enter('Good morning!');
  expect(openPaywall.mock.calls).toEqual([['limit']]);
  expect(shown()).toMatchObject({ text: 'Good morning!', problem: { kind: 'limit' } });
  expect(counted.size).toBe(20);
});

test('two characters wait for a chosen source, and changing it is free', async () => {
  await enter('出口');
  expect(shown().detected).toBe(UNCLEAR);
  expect(requests).toEqual([]);
  for (const source of ['ja', 'zh']) {
    chooseSource(source);
    await pass(0);
    expect(shown().result.sourceLang).toBe(source);
  }
  expect(counted.size).toBe(1);
  expect(history()).toHaveLength(1);
  expect(useSettings.getState().sourceLang).toBe('auto');
});

test.each([
  ['auto', ['fr'], { sourceLang: 'auto', targetLang: 'fr' }],
  ['auto', [], { sourceLang: 'auto', targetLang: 'en' }],
  ['de', [], { sourceLang: 'es', targetLang: 'de' }],
])(
  'text in the target language turns the pair round (from %s, after %j)',
  async (sourceLang, recentLangs, turned) => {
    useSettings.setState({ sourceLang, recentLangs });
    server.use(
      http.post('*/translate', async ({ request }) => {
        const { text, target } = await request.json();
        const unchanged = target === 'es' && sourceLang === 'auto' ? true : undefined;
        const reply = { detectedLang: 'es', confidence: 0.98, engine: 'online', usage: usage() };
        return HttpResponse.json({ ...reply, unchanged, text: unchanged ? text : `in ${target}` });
      }),
    );
    await enter('¿Dónde está el baño?');
    expect(useSettings.getState()).toMatchObject(turned);
    expect(history()).toMatchObject([
      { sourceLang: 'es', translatedText: `in ${turned.targetLang}` },
    ]);
  },
);

test('swapping makes the translation the input, at no cost', async () => {
  await enter(QUESTION);
  swapPair();
  await pass(0);
  expect(requests.at(-1)).toMatchObject({
    source: 'es',
    target: 'en',
    text: '¿Dónde está la estación?',
  });
  expect(counted.size).toBe(1);
});

test('a failed translation saves nothing, and Retry is the same operation', async () => {
  let failedId;
  const failOnce = async ({ request }) => {
    failedId = (await request.json()).operationId;
    return refusal('translation_failed');
  };
  server.use(http.post('*/translate', failOnce, { once: true }));
  await enter('Sopa');
  expect(shown()).toMatchObject({ text: 'Sopa', result: null, problem: { kind: 'failed' } });
  expect(history()).toEqual([]);
  translateAgain();
  await pass(0);
  expect([...counted]).toEqual([failedId]);
});

test('eight seconds of silence is a failure that can be retried', async () => {
  server.use(http.post('*/translate', () => new Promise(() => undefined)));
  await enter(QUESTION);
  await pass(7_999);
  expect(shown().working).toBe(true);
  await pass(1);
  expect(shown().problem).toEqual({
    kind: 'failed',
    message: 'The server took too long to answer.',
  });
});

test('a late reply for an older text is dropped', async () => {
  let answer;
  server.use(
    http.post('*/translate', () => new Promise((resolve) => (answer = resolve)), { once: true }),
  );
  await enter('Where is');
  await enter(QUESTION);
  answer(
    HttpResponse.json({
      text: 'late',
      detectedLang: 'en',
      confidence: 1,
      engine: 'online',
      usage: usage(),
    }),
  );
  await pass(0);
  expect(shown().result.sourceText).toBe(QUESTION);
  expect(history()).toMatchObject([{ sourceText: QUESTION }]);
});

test("a model's download shows its progress, then the translation", async () => {
  server.use(
    http.post('*/translate', () => refusal('preparing', 'Downloading', { progress: 0.4 }), {
      once: true,
    }),
  );
  await enter(QUESTION);
  expect(shown().preparing).toBe(0.4);
  await pass(2_000);
  expect(shown()).toMatchObject({ preparing: null, result: { sourceText: QUESTION } });
});

test('5,000 emoji are sent; one character more is kept and not sent', async () => {
  await enter('😊'.repeat(5_001));
  expect(requests).toEqual([]);
  expect([...shown().text]).toHaveLength(5_001);
  await enter('😊'.repeat(5_000));
  expect(requests).toHaveLength(1);
});
