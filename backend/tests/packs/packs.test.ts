import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import * as ort from 'onnxruntime-node';
import { assemblePack, readPack } from '@/backend/engines/packs/pack-file';
import { loadDecoder } from '@/core/decoder';
import { packManifestSchema, PIECE_BYTES } from '@/schemas/packs';
import { STAND_INS, startEngines, whenPrepared } from '../support/engines-on-hub';
import { startTestBackend } from '../support/test-backend';
import { startTestHub } from '../support/test-hub';

const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');
const gather = async (chunks) => {
  const all = [];
  for await (const chunk of chunks) all.push(chunk);
  return Buffer.concat(all);
};

/** Reads a pack as its first line describes it. */
function unpack(bytes) {
  let offset = bytes.indexOf('\n') + 1;
  const { files } = JSON.parse(bytes.subarray(0, offset));
  return Object.fromEntries(
    files.map(({ name, size }) => [name, bytes.subarray(offset, (offset += size))]),
  );
}

async function translateWith(files, direction, sentence, pair) {
  const decoder = await loadDecoder({
    Tensor: ort.Tensor,
    readText: async (name) => files[`${direction}/${name}`].toString(),
    openSession: (name) =>
      ort.InferenceSession.create(files[`${direction}/${name}`], { intraOpNumThreads: 1 }),
  });
  return decoder.translate(sentence, pair).finally(decoder.release);
}

let backend, french;
const download = (headers) => fetch(`${backend.url}/packs/fr`, { headers });
before(async () => {
  backend = await startTestBackend();
  french = (await whenPrepared(() => backend.services.packs.open('fr'))).manifest;
});
after(() => backend.close());

test('without the defaults there are three one-way basic packs, and English', async () => {
  const { body } = await backend.get('/packs');
  assert.deepEqual(
    body.map(({ lang, basic, directions }) => [lang, basic, ...directions].join(' ')).sort(),
    ['de true fromEnglish', 'en false', 'fr true fromEnglish', 'ro true fromEnglish'],
  );
  const offline = (await backend.get('/languages')).body.filter(
    (language) => language.offlineAvailable,
  );
  assert.deepEqual(
    offline.map(({ code }) => code),
    ['de', 'en', 'fr', 'ro'],
  );
});

test('the file is what its manifest says, and translates', async () => {
  const manifest = packManifestSchema.parse((await backend.get('/packs/fr-CA/manifest')).body);
  const response = await download();
  const bytes = Buffer.from(await response.arrayBuffer());
  assert.deepEqual([bytes.length, sha256(bytes)], [manifest.size, manifest.sha256]);
  assert.equal(response.headers.get('X-Pack-Version'), manifest.version);
  const files = unpack(bytes);
  assert.match(
    await translateWith(files, 'fromEnglish', 'The door is open.', { source: 'en', target: 'fr' }),
    /porte/,
  );
  assert.match(JSON.parse(files['phrases.json'])['Thank you very much.'], /merci/i);
});

test('a range gives one checked piece; a stale or impossible one does not', async () => {
  const { offset, pieces } = french.files.find(({ name }) => name.endsWith('decoder.onnx'));
  const Range = `bytes=${offset + PIECE_BYTES}-${offset + 2 * PIECE_BYTES - 1}`;
  const piece = await download({ Range });
  assert.deepEqual(
    [piece.status, sha256(Buffer.from(await piece.arrayBuffer()))],
    [206, pieces[1]],
  );
  const stale = await download({ Range, 'If-Range': '"older"' });
  await stale.body.cancel();
  assert.equal(stale.status, 200);
  assert.equal((await download({ Range: `bytes=${french.size}-` })).status, 416);
});

test('a language with no pack is not found', async () => {
  for (const tag of ['es', 'nonsense', '..%2F..%2Fpackage.json', '__proto__']) {
    assert.equal((await backend.get(`/packs/${tag}`)).body.error.code, 'not_found', tag);
  }
});

test('any range of a pack equals that slice of the whole', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.string({ unit: 'grapheme' })),
      fc.nat(400),
      fc.nat(400),
      async (texts, start, length) => {
        const contents = texts.map((text, at) => ({ name: `${at}`, part: { text } }));
        const pack = await assemblePack({ lang: 'fr', directions: [], basic: false }, contents);
        const whole = await gather(readPack(pack, 0, pack.manifest.size));
        assert.deepEqual(Object.values(unpack(whole)).map(String), texts);
        assert.deepEqual(
          await gather(readPack(pack, start, start + length)),
          whole.subarray(start, start + length),
        );
      },
    ),
    { seed: 1 },
  );
});

test('a default pack is downloaded on first need, and translates both ways', async (t) => {
  const hub = await startTestHub(STAND_INS);
  const { packs } = startEngines(t, hub);
  const listed = async () => (await packs.list()).find(({ lang }) => lang === 'es');
  assert.equal((await listed()).version, null);
  assert.ok(hub.calls.every(({ range }) => range === 'bytes=0-0'));

  await assert.rejects(packs.open('es'), { code: 'preparing' });
  const pack = await whenPrepared(() => packs.open('es'));
  const { size, basic } = await listed();
  assert.deepEqual([size, basic], [pack.manifest.size, false]);
  const files = unpack(await gather(readPack(pack, 0, size)));
  const spanish = await translateWith(files, 'fromEnglish', 'The hotel is closed.', {
    source: 'en',
    target: 'es',
  });
  assert.equal(spanish, 'El hotel está cerrado.');
  assert.equal(
    await translateWith(files, 'toEnglish', spanish, { source: 'es', target: 'en' }),
    'The hotel is closed.',
  );
});

test('one address downloads only so much in an hour', async (t) => {
  const limited = await startTestBackend({ PACK_MB_PER_HOUR: '3' });
  t.after(() => limited.close());
  t.mock.method(limited.services.packs, 'open', backend.services.packs.open);
  const ask = (method, megabytes) =>
    fetch(`${limited.url}/packs/fr`, {
      method,
      headers: { Range: `bytes=0-${megabytes * 2 ** 20 - 1}` },
    });
  assert.equal((await ask('HEAD', 9)).status, 206);
  assert.equal((await (await ask('GET', 2)).arrayBuffer()).byteLength, 2 * 2 ** 20);
  const refused = await ask('GET', 2);
  assert.deepEqual([refused.status, (await refused.json()).error.code], [429, 'rate_limited']);
  assert(Number(refused.headers.get('Retry-After')) > 0);
});
