import './support/use-phone';
import { waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';
import { useHistory } from '@/state/history';
import { mockBackend, refusal } from '@/tests/msw/backend';
import { entriesOf } from '../logic/entries';
import { PhotoSession } from '../logic/photo-session';
import { resetPhone, savePhoto } from './support/phone';
import { line, PHOTO, stack } from './support/scenes';

const backend = mockBackend();
const TOP = [...stack(['Pollo', 'Flan', 'Gambas al'], 100, 100), line('14,00', 600, 100)];
const WHOLE = [...stack(['ajillo', 'Sopa'], 100, 226), ...TOP];
const ALL_SHOWN = ['de: Pollo', 'de: Flan', 'de: Gambas al ajillo', 'de: Sopa'];
const reading = (lines) => ({ ...PHOTO, rotation: 0, lines });

const shown = (session) =>
  entriesOf(session.store.getState()).map(({ translation, status }) => translation ?? status);
const sentTexts = () => backend.requests.flatMap(({ blocks }) => blocks.map(({ text }) => text));

beforeEach(async () => {
  resetPhone();
  await useHistory.clear();
});

/** Resolves once the top of the photo is translated. `end` sends the reading's last line. */
async function readTop(top = TOP) {
  const { readable, writable } = new TextEncoderStream();
  const writer = writable.getWriter();
  const send = (value) => writer.write(`${JSON.stringify(value)}\n`);
  backend.server.use(
    http.post('*/recognize', () => new HttpResponse(readable), { once: true }),
    http.post('*/recognize', () => HttpResponse.json(reading(WHOLE))),
  );
  const photo = savePhoto({ ...PHOTO, lines: [] });
  const session = new PhotoSession(photo, { source: 'auto', target: 'de' });
  const finished = session.readOnBackend();
  void send({ part: reading(top) });
  await new Promise((resolve) => session.store.subscribe(({ result }) => result && resolve()));
  const end = (last) => Promise.all([send(last), writer.close(), finished]);
  const cut = () => Promise.all([writer.close(), finished]);
  return { session, end, cut };
}

test('the top of a photo shows while the rest is read, but never half a dish', async () => {
  const { session, end } = await readTop();
  expect([session.store.getState().stage, shown(session)[0]]).toEqual(['reading', 'de: Pollo']);

  await end(reading(WHOLE));
  expect(shown(session)).toEqual(ALL_SHOWN);
  expect(sentTexts()).toEqual(['Pollo', 'Flan', 'Gambas al ajillo', 'Sopa']);
  expect(backend.counted.size).toBe(1);
  expect(useHistory.getState().items).toMatchObject([
    { sourceText: 'Pollo  14,00\nFlan\nGambas al ajillo\nSopa' },
  ]);
});

test('a top that was taken for another language is translated again with the whole', async () => {
  const misdetected = async ({ request }) => {
    const blocks = (await request.json()).blocks.map(({ id }) => ({ id, text: 'wrong' }));
    const reply = { blocks, detectedLang: 'it', confidence: 0.6, engine: 'online' };
    return HttpResponse.json({ ...reply, usage: backend.usage() });
  };
  backend.server.use(http.post('*/translate/blocks', misdetected, { once: true }));
  const { session, end } = await readTop();
  await end(reading(WHOLE));
  expect(shown(session)).toEqual(ALL_SHOWN);
  expect(useHistory.getState().items).toMatchObject([{ sourceLang: 'en' }]);
});

test('a reading that breaks off keeps its plates, and a retry reads the whole photo', async () => {
  const { session, end } = await readTop();
  await end({ error: { code: 'busy', message: 'Busy.' } });
  expect(session.store.getState().trouble).toBeDefined();
  expect(shown(session)[0]).toBe('de: Pollo');

  await session.resume();
  expect([shown(session), backend.counted.size]).toEqual([ALL_SHOWN, 1]);
});

test('a photo that ends in figures is not translated twice, and its history has them', async () => {
  const top = [line('Pollo', 100, 100), line('14,00', 100, 600)];
  const { session, end } = await readTop(top);
  await end(reading([...top, line('12:30', 100, 800)]));
  expect([shown(session)[0], sentTexts()]).toEqual(['de: Pollo', ['Pollo']]);
  expect(useHistory.getState().items).toMatchObject([
    { sourceText: expect.stringContaining('12:30') },
  ]);
});

test('when the rest cannot be translated, the top stays and a retry sends only the rest', async () => {
  const { session, end } = await readTop();
  backend.server.use(http.post('*/translate/blocks', () => refusal('busy'), { once: true }));
  await end(reading(WHOLE));
  expect(session.store.getState().trouble.kind).toBe('failed');
  expect(shown(session)).toEqual(['de: Pollo', 'failed', 'failed', 'failed']);

  await session.resume();
  expect([shown(session), sentTexts().length, backend.counted.size]).toEqual([ALL_SHOWN, 4, 1]);
});

test('a retry that fails too takes no plate away', async () => {
  const { session, cut } = await readTop();
  await cut();
  backend.server.use(http.post('*/recognize', () => HttpResponse.error()));
  await session.resume();
  expect([session.store.getState().trouble.kind, shown(session)]).toEqual([
    'failed',
    ['de: Pollo'],
  ]);
});

/** Resolves once the first block shows. `end` sends the rest of the reply, and `cut` breaks it off. */
async function showFirstBlock(dishes) {
  const { readable, writable } = new TextEncoderStream();
  const writer = writable.getWriter();
  const send = (value) => writer.write(`${JSON.stringify(value)}\n`);
  let blocks, signal;
  const unfinished = async ({ request }) => {
    blocks = (await request.json()).blocks.map(({ id, text }) => ({ id, text: `de: ${text}` }));
    signal = request.signal;
    void send({ part: blocks[0] });
    return new HttpResponse(readable);
  };
  backend.server.use(http.post('*/translate/blocks', unfinished, { once: true }));
  const photo = savePhoto({ ...PHOTO, lines: stack(dishes, 100, 100) });
  const session = new PhotoSession(photo, { source: 'auto', target: 'de' });
  const finished = session.resume();
  await new Promise((resolve) =>
    session.store.subscribe(() => session.hasShownTranslation && resolve()),
  );
  const reply = { blocks, detectedLang: 'es', confidence: 0.9, engine: 'online', basic: true };
  const cut = () => Promise.all([writer.close(), finished]);
  const end = () => Promise.all([send({ ...reply, usage: backend.usage() }), cut()]);
  return { session, signal, end, cut };
}

test('a photo that is closed after its first block is in history at once, and then whole', async () => {
  const { session, end } = await showFirstBlock(['Pollo', 'Flan']);
  session.close();
  await waitFor(() =>
    expect(useHistory.getState().items).toMatchObject([
      { mode: 'photo', sourceText: 'Pollo\nFlan', translatedText: 'de: Pollo\nFlan' },
    ]),
  );

  await end();
  expect(useHistory.getState().items).toMatchObject([
    { sourceLang: 'es', basic: true, translatedText: 'de: Pollo\nde: Flan' },
  ]);
});

test('a first reply that breaks off leaves what it showed in history', async () => {
  const { cut } = await showFirstBlock(['Pollo', 'Flan']);
  await cut();
  expect(useHistory.getState().items).toMatchObject([{ translatedText: 'de: Pollo\nFlan' }]);
});

test('a new target hangs up on the old reply, which never reaches history', async () => {
  const { session, signal, end } = await showFirstBlock(['Pollo', 'Flan']);
  await session.setPair({ source: 'auto', target: 'fr' });
  expect(signal.aborted).toBe(true);
  await end();
  expect(useHistory.getState().items).toMatchObject([{ translatedText: 'fr: Pollo\nfr: Flan' }]);
});

test('a photo stopped after its last block gets its language from a retry', async () => {
  const { session, cut } = await showFirstBlock(['Pollo']);
  await Promise.all([session.stop(), cut()]);

  await session.resume();
  expect(session.store.getState().result.sourceLang).toBe('en');
  expect(useHistory.getState().items).toMatchObject([{ sourceLang: 'en', sourceText: 'Pollo' }]);
});

test.each([
  ['a turn', (session) => session.rotate(), 'de'],
  ['a crop', (session) => session.crop({ left: 0, top: 0, right: 0.9, bottom: 0.9 }), 'de'],
  ['a new source', (session) => session.setPair({ source: 'es', target: 'de' }), 'de'],
  ['a new target', (session) => session.setPair({ source: 'auto', target: 'fr' }), 'fr'],
  ['a cancel and a retry', (session) => session.stop().then(session.resume), 'de'],
])('%s between parts drops the old reading, and counts once', async (_, change, target) => {
  const { session, end } = await readTop();
  await change(session);
  await end(reading([line('Antiguo', 100, 100)]));
  expect(shown(session)).toEqual(ALL_SHOWN.map((text) => text.replace('de', target)));
  expect(backend.counted.size).toBe(1);
  expect(useHistory.getState().items).toMatchObject([
    { targetLang: target, sourceText: expect.stringContaining('Sopa') },
  ]);
});

test('a photo that is closed between parts sends nothing more, and keeps its top in history', async () => {
  const { session, end } = await readTop();
  session.close();
  await end(reading(WHOLE));
  expect([sentTexts(), backend.counted.size]).toEqual([['Pollo'], 1]);
  expect(useHistory.getState().items).toMatchObject([{ sourceText: 'Pollo  14,00' }]);
});
