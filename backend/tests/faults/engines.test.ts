import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { eventually, newUserAtNoon, times, translate } from '@/backend/tests/accounts/support';
import { draw } from '@/backend/tests/reading/drawing';
import { TEST_MODEL_DIR } from '@/backend/tests/support/test-backend';
import { descendantsOf } from '@/bench/processes';
import { startBackendProcess } from './backend-process';

const DATA_DIR = mkdtempSync(path.join(tmpdir(), 'translator-engines-'));
const TUTOR_MODEL_FILE = path.join(TEST_MODEL_DIR, 'smollm2/SmolLM2-135M-Instruct.Q4_1.gguf');
const backend = await startBackendProcess({ DATA_DIR, TUTOR_MODEL_FILE });
after(async () => {
  await backend.killAll();
  rmSync(DATA_DIR, { recursive: true, force: true });
});

const PRIVATE = 'zebracorn';
const sentences = (count) => times(count, (n) => `Table ${n + 1} is kept for my ${PRIVATE}.`);
const page = await draw(
  sentences(12).map((text, row) => ({ text, x: 180, y: 90 + row * 40, size: 26 })),
);
const longText = { source: 'auto', target: 'de', text: sentences(120).join(' ') };
const turn = {
  lang: 'en',
  level: 'beginner',
  messages: [{ role: 'user', text: `She have a ${PRIVATE}. Tell me a long story about it.` }],
};

function kill(name) {
  const found = descendantsOf(backend.pid).filter(({ command }) => command.includes(name));
  assert(found.length, `${name} is not running`);
  for (const { pid } of found) process.kill(pid, 'SIGKILL');
}

/** Kills the engine once its reply has begun to show `sign`, and gives the reply's last line. */
async function killAmidReply(engine, { sessionToken }, route, body, sign = '"part"') {
  const response = await fetch(backend.url + route, {
    method: 'POST',
    headers: { Authorization: `Bearer ${sessionToken}`, Accept: 'application/x-ndjson' },
    body: body instanceof Uint8Array ? body : JSON.stringify(body),
  });
  let heard = '';
  for await (const more of response.body.pipeThrough(new TextDecoderStream())) {
    if (!heard.includes(sign) && (heard + more).includes(sign)) kill(engine);
    heard += more;
  }
  return JSON.parse(heard.trim().split('\n').at(-1));
}

/** A short reply can be whole before the signal lands, so it may take another try. */
const assertBusy = (attempt) =>
  eventually(async () => assert.equal((await attempt()).error?.code, 'busy'));

test('a text whose engine is killed halfway is busy, costs nothing, and can be sent again', async () => {
  const user = await newUserAtNoon(backend);
  await eventually(async () => assert.equal((await translate(user)).status, 200));
  const { error } = await killAmidReply('workers/neural.', user, '/translate', longText);
  assert.equal(error.code, 'busy');
  assert.equal((await user.post('/translate', longText)).body.usage.count, 2);
});

test('a photo whose reader is killed halfway is busy, and can be sent again', async () => {
  const user = await backend.newUser();
  await assertBusy(() => killAmidReply('workers/reader', user, '/recognize?lang=en', page));
  assert.equal((await user.post('/recognize?lang=en', page)).body.lines.length, 12);
});

test("the tutor's model and LanguageTool both start again after they are killed", async () => {
  const user = await backend.newUser({ pro: true });
  await user.post('/tutor', turn);
  kill('languagetool');
  await assertBusy(() => killAmidReply('workers/llama', user, '/tutor', turn, '"more"'));
  const { reply, correctedText } = (await user.post('/tutor', turn)).body;
  assert.match(reply, /\w/);
  assert.match(correctedText, /^She has/);
});

test("no process of the backend has printed a user's words", async () => {
  const user = await backend.newUser();
  const { body } = await user.post('/translate', { ...longText, target: 'es' });
  assert.match(body.text, new RegExp(PRIVATE));
  assert.doesNotMatch(backend.output(), new RegExp(PRIVATE, 'i'));
});
