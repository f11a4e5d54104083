import './support/use-phone';
import { http, HttpResponse } from 'msw';
import { useHistory } from '@/state/history';
import { mockBackend, refusal } from '@/tests/msw/backend';
import { entriesOf } from '../logic/entries';
import { boundsOf, cornersOf } from '../logic/geometry';
import { PhotoSession } from '../logic/photo-session';
import { phone, resetPhone, savePhoto } from './support/phone';
import { line, PHOTO, photographed, stack } from './support/scenes';

const backend = mockBackend();
const MENU = [
  ...stack(['Pollo', 'Gambas al', 'ajillo', 'Flan'], 100, 100),
  line('14,00', 600, 100),
];
let uploads;

beforeEach(async () => {
  resetPhone();
  await useHistory.clear();
  uploads = [];
  backend.server.use(
    http.post('*/recognize', ({ request }) => {
      uploads.push(new URL(request.url).searchParams.get('lang'));
      return HttpResponse.json({ ...PHOTO, rotation: 0, lines: [line('Борщ 350 ₽', 100, 100)] });
    }),
  );
});

async function open(lines = MENU, { source = 'auto', size = PHOTO, ...file } = {}) {
  const session = new PhotoSession(savePhoto({ ...size, lines }, file), { source, target: 'de' });
  await session.resume();
  return session;
}

const stateOf = (session) => session.store.getState();
const shown = (session) =>
  entriesOf(stateOf(session)).map(({ plate, status }) => plate?.lines.join(' ') ?? status);
const sentTexts = () => backend.requests.map(({ blocks }) => blocks.map(({ text }) => text));

const answerOnce = (answer) =>
  backend.server.use(
    http.post(
      '*/translate/blocks',
      async ({ request }) => {
        const blocks = answer((await request.json()).blocks);
        return HttpResponse.json({
          blocks,
          detectedLang: 'es',
          confidence: 1,
          engine: 'online',
          usage: backend.usage(),
        });
      },
      { once: true },
    ),
  );

test('a photo is translated in one request, stays on the phone, and is saved as text', async () => {
  const session = await open();
  expect(shown(session)).toEqual(['de: Pollo', 'de: Gambas al ajillo', 'de: Flan']);
  expect([sentTexts(), uploads]).toEqual([[['Pollo', 'Gambas al ajillo', 'Flan']], []]);
  expect(useHistory.getState().items).toMatchObject([
    {
      mode: 'photo',
      sourceText: 'Pollo  14,00\nGambas al ajillo\nFlan',
      translatedText: 'de: Pollo  14,00\nde: Gambas al ajillo\nde: Flan',
    },
  ]);
});

test('rotating, cropping, correcting and changing languages count once and keep one history item', async () => {
  const session = await open();
  await session.rotate();
  expect(stateOf(session).rows[0].block.box.angle).toBeCloseTo(Math.PI / 2);
  await session.crop({ left: 0.92, top: 0, right: 1, bottom: 0.5 });
  expect(shown(session)).toEqual(['de: Pollo']);
  await session.uncrop();
  await session.correct(stateOf(session).rows[2].block.id, 'Pan');
  await session.setPair({ source: 'es', target: 'fr' });
  expect(shown(session)).toEqual(['fr: Pollo', 'fr: Gambas al ajillo', 'fr: Pan']);
  expect(backend.counted.size).toBe(1);
  expect(useHistory.getState().items).toMatchObject([
    { targetLang: 'fr', sourceText: expect.stringContaining('Pan') },
  ]);
});

test('an upside-down photo is shown upright, for one count', async () => {
  const session = await open(
    photographed([line('USCITA DI SICUREZZA', 100, 100)], { degrees: 180 }),
  );
  const { box } = stateOf(session).rows[0].block;
  expect([Math.round(box.y), Math.round(100 * box.angle) + 0]).toEqual([118, 0]);
  expect(backend.counted.size).toBe(1);
});

test('translations are matched by id, and missing ones are marked and retried free', async () => {
  answerOnce(([first, , third]) => [
    { id: third.id, text: 'Pudding' },
    { id: 'unasked', text: 'Suppe' },
    { id: first.id, text: 'Huhn' },
  ]);
  const session = await open();
  expect(shown(session)).toEqual(['Huhn', 'failed', 'Pudding']);
  await session.resume();
  expect(shown(session)).toEqual(['Huhn', 'de: Gambas al ajillo', 'Pudding']);
  expect(backend.requests).toMatchObject([
    { source: 'es', operationId: session.operation.id, blocks: [{ text: 'Gambas al ajillo' }] },
  ]);
});

test('text already in the target language, and names that stay the same, are left uncovered', async () => {
  answerOnce(([first, second, third]) => [
    { ...first, unchanged: true },
    { id: second.id, text: 'Garnelen' },
    third,
  ]);
  expect(shown(await open())).toEqual(['asPrinted', 'Garnelen', 'asPrinted']);
});

test('a language that nothing translates still shows its text, at no cost', async () => {
  backend.server.use(http.post('*/translate/blocks', () => refusal('unsupported_language')));
  const session = await open();
  expect(stateOf(session).trouble.kind).toBe('unsupported');
  expect(shown(session)).toEqual(['untranslated', 'untranslated', 'untranslated']);
  expect(useHistory.getState().items).toEqual([]);
});

describe('a script that the phone cannot read', () => {
  test('is sent only once the user agrees', async () => {
    const session = await open([line('Bopu 350 P', 100, 100)], { source: 'ru' });
    expect(stateOf(session).trouble).toEqual({ kind: 'needs-backend', doubtful: false });
    expect([phone.recognized, uploads, backend.requests]).toEqual([[], [], []]);
    await session.readOnBackend();
    expect([uploads, shown(session)]).toEqual([['ru'], ['de: Борщ']]);
  });

  test('is not translated as look-alike Latin on "auto", unless the user insists', async () => {
    const session = await open([line('6opw 350 P', 100, 100)]);
    expect(stateOf(session).trouble).toEqual({ kind: 'needs-backend', doubtful: true });
    expect([uploads, backend.requests]).toEqual([[], []]);
    await session.acceptDoubtfulReading();
    expect([uploads, backend.counted.size]).toEqual([[], 1]);
  });
});

test('an empty file and a photo without text are told apart, and neither counts', async () => {
  expect(stateOf(await open(MENU, { bytes: new Uint8Array() })).trouble).toEqual({
    kind: 'bad-file',
    fault: 'empty',
  });
  expect(stateOf(await open([])).trouble).toEqual({ kind: 'no-text' });
  expect(backend.requests).toEqual([]);
});

test('HEIC bytes under a JPEG name are translated', async () => {
  const bytes = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');
  expect(shown(await open(MENU, { bytes }))[0]).toBe('de: Pollo');
});

test('a huge portrait photo is read and measured as its upright, scaled copy', async () => {
  const session = await open([line('Sopa de ajo', 900, 1200, { size: 90 })], {
    size: { width: 9000, height: 12_000 },
  });
  const { photo, rows } = stateOf(session);
  expect(photo).toMatchObject({ width: 1936, height: 2582 });
  expect(phone.recognized[0]).toMatchObject({ width: 1936, height: 2582 });
  const { left, top } = boundsOf(cornersOf(rows[0].block.box));
  expect(left / photo.width).toBeCloseTo(0.1);
  expect(top / photo.height).toBeCloseTo(0.1);
});

test("twenty photos in a row leave no file or bitmap behind, and never touch the user's own", async () => {
  for (let taken = 0; taken < 19; taken++) (await open([])).close();
  (await open(MENU, { folder: 'file:///pictures/' })).close();
  expect([...phone.files.keys()]).toEqual([expect.stringContaining('/pictures/')]);
  expect(phone.held.size).toBe(0);
});

test('cancelling while the photo is read sends nothing and leaves nothing', async () => {
  const session = new PhotoSession(savePhoto({ ...PHOTO, lines: MENU }), {
    source: 'es',
    target: 'de',
  });
  phone.sees = (lines) => (session.close(), lines);
  await session.resume();
  expect([backend.requests, useHistory.getState().items, phone.files.size]).toEqual([[], [], 0]);
});

test('a change of language while the photo still opens is the one that is used', async () => {
  const session = new PhotoSession(savePhoto({ ...PHOTO, lines: MENU }), {
    source: 'es',
    target: 'de',
  });
  await Promise.all([session.resume(), session.setPair({ source: 'es', target: 'fr' })]);
  expect([shown(session)[0], backend.requests.length, phone.files.size]).toEqual([
    'fr: Pollo',
    1,
    2,
  ]);
});

test('cancelling a later step keeps a photo that has been counted, and it can go on', async () => {
  const session = await open();
  await Promise.all([session.setPair({ source: 'auto', target: 'fr' }), session.stop()]);
  expect(stateOf(session)).toMatchObject({ stage: undefined, trouble: { kind: 'failed' } });
  await session.resume();
  expect([shown(session)[0], backend.counted.size]).toEqual(['fr: Pollo', 1]);
});
