import assert from 'node:assert/strict';
import { cpSync, truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { PADDLE_DETECTOR, PADDLE_RECOGNIZER } from '@/backend/engines/models/registry';
import { findLanguage } from '@/schemas/languages';
import { scratchFolder, startEngines } from '../support/engines-on-hub';
import { startRefusingHub } from '../support/refusing-hub';
import { startTestBackend, TEST_MODEL_DIR } from '../support/test-backend';
import { centred, draw } from './drawing';
import { assertReads, readAs, recognize } from './support';

const TEXTS = ['Please wait to be seated'];
const sign = await draw(centred(TEXTS));

async function start(t, settings) {
  const backend = await startTestBackend(settings);
  t.after(() => backend.close());
  return { ...backend, user: await backend.newUser({ pro: true }) };
}

/** The engines as `models check` starts them, and what it would list for photos. */
async function inspect(t, settings) {
  const { reader } = startEngines(t, await startRefusingHub(), settings);
  const states = (await reader.check()).map(({ engine, state }) => `${engine} ${state}`);
  return { states, languages: await reader.languages() };
}

const DAMAGE = {
  'a model cut short': (folder) => truncateSync(path.join(folder, 'inference.onnx'), 5_000),
  "another model's alphabet": (folder) =>
    writeFileSync(path.join(folder, 'inference.yml'), 'PostProcess: { character_dict: [a, b] }'),
};

for (const [name, damage] of Object.entries(DAMAGE)) {
  test(`${name} fails the check and gives way to tesseract.js`, async (t) => {
    const MODEL_DIR = scratchFolder(t);
    for (const { repo } of [PADDLE_DETECTOR, PADDLE_RECOGNIZER]) {
      cpSync(path.join(TEST_MODEL_DIR, repo), path.join(MODEL_DIR, repo), { recursive: true });
    }
    damage(path.join(MODEL_DIR, PADDLE_RECOGNIZER.repo));

    const { states } = await inspect(t, { MODEL_DIR });
    assert.deepEqual(states, ['PP-OCRv6 failed', 'tesseract.js passed']);
    const { user, logged } = await start(t, { MODEL_DIR });
    assertReads(await readAs(user, sign, 'en'), TEXTS);
    assertReads(await readAs(user, sign, 'en'), TEXTS);
    assert.equal(logged.filter((line) => line.includes('tesseract.js alone')).length, 1);
  });
}

test('with models and language data, both engines pass and every script is offered', async (t) => {
  const { states, languages } = await inspect(t, { MODEL_DIR: TEST_MODEL_DIR });
  assert.deepEqual(states, ['PP-OCRv6 passed', 'tesseract.js passed']);
  for (const code of [
    'fr',
    findLanguage('zh-Hans').code,
    'ja',
    'ko',
    'hi',
    'ru',
    'el',
    'th',
    'ar',
  ]) {
    assert.ok(languages.has(code), code);
  }
  assert.ok(!languages.has('bn'));
});

test("with no language data, only PP-OCRv6's scripts are offered", async (t) => {
  const settings = { MODEL_DIR: TEST_MODEL_DIR, TESSDATA_PREFIX: scratchFolder(t) };
  const { states, languages } = await inspect(t, settings);
  assert.deepEqual(states, ['PP-OCRv6 passed', 'tesseract.js passed']);
  assert.deepEqual(
    ['fr', 'ja', 'ko', 'ru'].filter((code) => languages.has(code)),
    ['fr', 'ja'],
  );
});

test('with neither, Latin is still read, and supportsOcr says which languages are', async (t) => {
  const settings = { MODEL_DIR: scratchFolder(t), TESSDATA_PREFIX: scratchFolder(t) };
  const { states } = await inspect(t, settings);
  assert.deepEqual(states, ['PP-OCRv6 unavailable', 'tesseract.js passed']);

  const { user } = await start(t, settings);
  assertReads(await readAs(user, sign), TEXTS);
  const { body: languages } = await user.get('/languages');
  assert.ok(languages.some(({ supportsOcr }) => supportsOcr));
  for (const { code, supportsOcr } of languages) {
    assert.equal(supportsOcr, findLanguage(code).script === 'Latn', code);
  }
  const { error } = (await recognize(user, sign, 'ru')).body;
  assert.equal(error.code, 'unsupported_language');
  assert.match(error.message, /Russian/);
});
