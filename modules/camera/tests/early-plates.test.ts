import './support/use-phone';
import { http, HttpResponse } from 'msw';
import { useHistory } from '@/state/history';
import { mockBackend } from '@/tests/msw/backend';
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
async function readTop() {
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
  void send({ part: reading(TOP) });
  await new Promise((resolve) => session.store.subscribe(({ result }) => result && resolve()));
  const end = (last) => Promise.all([send(last), writer.close(), finished]);
  return { session, end };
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
