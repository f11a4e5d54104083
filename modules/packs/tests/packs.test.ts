import AsyncStorage from '@react-native-async-storage/async-storage';
import { http, HttpResponse } from 'msw';
import { PIECE_BYTES } from '@/schemas/packs';
import { mockBackend, refusal } from '@/tests/msw/backend';
import { refreshPackList, useActivity, usePacks } from '../data/pack-store';
import { runtime } from '../data/runtime';
import { cancelDownload, deleteAllPacks, deletePack, downloadPack } from '../logic/downloads';
import { offlineEngine } from '../logic/offline-engine';
import { packRows } from '../logic/pack-rows';
import { readPhraseTables } from '../logic/phrase-tables';
import { disk, makePack, packHandlers } from './device';

jest.mock('expo-file-system', () => jest.requireActual('./device').fileSystem);
jest.mock('expo-crypto', () => jest.requireActual('./device').crypto);
jest.mock('../data/runtime', () => ({
  runtime: { prepare: async () => undefined, translate: jest.fn() },
}));

const { server } = mockBackend();
const ONE_WAY = { directions: ['fromEnglish'], model: 'shared', basic: true };
const PACKS = {
  en: makePack('en', { directions: [] }),
  es: makePack('es'),
  it: makePack('it'),
  fr: makePack('fr', ONE_WAY),
  de: makePack('de', ONE_WAY),
};
let shelf;

beforeEach(async () => {
  shelf = { packs: { ...PACKS }, bytesServed: 0 };
  server.use(...packHandlers(shelf));
  disk.isFull = false;
  runtime.translate.mockImplementation(
    async ({ sentence, pair }) => `${sentence} ${pair.source}-${pair.target}`,
  );
  await deleteAllPacks();
  await refreshPackList();
});

const row = (lang) =>
  packRows(usePacks.getState(), useActivity.getState()).find((pack) => pack.lang === lang);
const plan = (source, target, text = '') =>
  offlineEngine.plan({ source, target, text, hints: ['en'] });
const translate = (source, target) =>
  offlineEngine.translate('Hotel', { source, target }, new AbortController().signal);
const pastFirstPiece = (reply) => (start, piece) => start > PIECE_BYTES && reply(piece);

test('a pack becomes ready with its true size, and brings English along', async () => {
  const progress = [];
  const stop = useActivity.subscribe(() => progress.push(row('es').progress));
  await downloadPack('es');
  stop();
  expect(row('es')).toMatchObject({
    state: 'ready',
    sizeMb: PACKS.es.bytes.length / 1e6,
    version: 'es',
  });
  expect(row('en').state).toBe('ready');
  expect(progress).toEqual([...progress].sort((a, b) => a - b));
  expect(progress.some((share) => share > 0.3 && share < 0.9)).toBe(true);
  expect(await readPhraseTables()).toContainEqual({
    lang: 'es',
    basic: false,
    phrases: { 'Hello.': 'Hello in es' },
  });
});

test('English can be deleted only once no other pack needs it', async () => {
  await downloadPack('es');
  expect([row('en').deletable, row('es').deletable]).toEqual([false, true]);
  await deletePack('es');
  expect([row('en').deletable, row('es').deletable]).toEqual([true, false]);
});

test.each([
  ['is cut', (piece) => new HttpResponse(piece.subarray(0, piece.length * 0.6), { status: 206 })],
  ['meets a Wi-Fi sign-in page', () => HttpResponse.html('<h1>Sign in</h1>')],
  ['arrives changed', (piece) => new HttpResponse(Buffer.alloc(piece.length), { status: 206 })],
  ['loses the network', () => HttpResponse.error()],
])('a download that %s fails, and Retry fetches only the rest', async (_, reply) => {
  shelf.spoil = pastFirstPiece(reply);
  await downloadPack('es');
  expect(row('es')).toMatchObject({
    state: 'failed',
    usable: false,
    activity: { problem: 'connection' },
  });
  expect(await plan('en', 'es')).toEqual({ kind: 'needs-pack', lang: 'es' });

  shelf.spoil = undefined;
  await downloadPack('es');
  expect(row('es').state).toBe('ready');
  expect(shelf.bytesServed).toBe(PACKS.es.bytes.length + PACKS.en.bytes.length);
});

test('a download past the hourly limit says so', async () => {
  shelf.spoil = pastFirstPiece(() => new HttpResponse(null, { status: 429 }));
  await downloadPack('es');
  expect(row('es')).toMatchObject({ state: 'failed', activity: { problem: 'crowded' } });
});

test('a full disk fails the update, and the older pack keeps working', async () => {
  await downloadPack('es');
  const olderFiles = [...disk.files.keys()];
  shelf.packs.es = makePack('es', { model: 'newer' });
  await refreshPackList();
  expect(row('es').updatable).toBe(true);

  disk.isFull = true;
  await downloadPack('es');
  expect(row('es')).toMatchObject({
    state: 'failed',
    usable: true,
    activity: { problem: 'storage' },
  });
  expect((await translate('en', 'es')).text).toBe('Hotel en-es');
  expect([...disk.files.keys()]).toEqual(expect.arrayContaining(olderFiles));

  disk.isFull = false;
  await downloadPack('es');
  expect(row('es')).toMatchObject({ state: 'ready', version: 'newer' });
  expect(disk.files.size).toBe(olderFiles.length);
});

test('what is saved in the middle of a download reads as failed after a restart', async () => {
  let savedMidway;
  shelf.spoil = pastFirstPiece(
    async () => void (savedMidway = await AsyncStorage.getItem('packs')),
  );
  await downloadPack('es');
  const afterRestart = packRows(JSON.parse(savedMidway).value, {});
  expect(afterRestart.find(({ lang }) => lang === 'es')).toMatchObject({
    state: 'failed',
    usable: false,
  });
});

test('a cancelled download leaves nothing behind', async () => {
  shelf.spoil = pastFirstPiece(() => cancelDownload('es'));
  await downloadPack('es');
  expect(row('es').state).toBe('none');
  expect(disk.files.size).toBe(1);
});

test('waits while the server prepares the pack', async () => {
  server.use(
    http.get('*/packs/es/manifest', () => refusal('preparing', 'Wait', { progress: 0.4 }), {
      once: true,
    }),
  );
  const seen = [];
  const stop = useActivity.subscribe(({ es }) => seen.push(es));
  await downloadPack('es');
  stop();
  expect(seen).toContainEqual({ phase: 'preparing', progress: 0.4 });
  expect(row('es').state).toBe('ready');
});

test('refuses a pack for a newer decoder', async () => {
  shelf.packs.es = { manifest: { ...PACKS.es.manifest, modelFormat: 999 } };
  await downloadPack('es');
  expect(row('es')).toMatchObject({ state: 'failed', activity: { problem: 'appTooOld' } });
});

test('packs share equal files, which stay until the last of them is deleted', async () => {
  await Promise.all([downloadPack('fr'), downloadPack('de')]);
  expect(shelf.bytesServed).toBeLessThan(PACKS.fr.bytes.length + 100);
  await deletePack('fr');
  expect(disk.files.size).toBe(PACKS.de.manifest.files.length + 1);
  await deleteAllPacks();
  expect(disk.files.size).toBe(0);
});

test('two packs translate through English, and a basic one says so', async () => {
  await Promise.all(['es', 'it', 'fr'].map(downloadPack));
  expect(await translate('es', 'it')).toEqual({ text: 'Hotel es-en en-it' });
  expect(await translate('es', 'fr')).toEqual({ text: 'Hotel es-en en-fr', basic: true });
});

test('a download is offered only where it would help', async () => {
  expect(await plan('auto', 'de', 'Where is the station?')).toEqual({
    kind: 'needs-pack',
    lang: 'de',
  });
  expect(await plan('es', 'en')).toEqual({ kind: 'needs-pack', lang: 'es' });
  expect(await plan('es', 'ja')).toEqual({ kind: 'needs-connection', lang: 'ja' });
  await downloadPack('fr');
  expect(await plan('fr', 'en')).toEqual({ kind: 'needs-connection', lang: 'fr' });
});

test('"auto" chooses among the ready packs, and names a language that is plainly another', async () => {
  await downloadPack('es');
  expect(await plan('auto', 'en', '¿Dónde está la estación?')).toMatchObject({
    kind: 'ready',
    source: 'es',
  });
  expect(await plan('auto', 'es', 'Where is the station?')).toMatchObject({
    kind: 'ready',
    source: 'en',
  });
  expect(await plan('auto', 'en', '駅はどこですか')).toEqual({
    kind: 'needs-connection',
    lang: 'ja',
  });
  expect(await plan('auto', 'en', '12345')).toEqual({ kind: 'unclear' });
});

test('a model that does not load retires its pack only if the files are damaged', async () => {
  await downloadPack('es');
  runtime.translate.mockRejectedValue(new Error('Out of memory'));
  await expect(translate('en', 'es')).rejects.toThrow();
  expect(row('es').state).toBe('ready');

  disk.files.get(PACKS.es.manifest.files[0].sha256).fill(0);
  await expect(translate('en', 'es')).rejects.toThrow();
  expect(row('es')).toMatchObject({ state: 'failed', usable: false });
});
