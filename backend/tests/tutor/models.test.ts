import assert from 'node:assert/strict';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { readConfig } from '@/backend/config';
import { backgroundJob } from '@/backend/engines/job';
import { createModelStore } from '@/backend/engines/models';
import { GEMMA } from '@/backend/engines/models/registry';
import { createChatServer } from '@/backend/engines/tutor/chat-server';
import { correctWithModel } from '@/backend/engines/tutor/model-corrections';
import { createTutorModel } from '@/backend/engines/tutor/tutor-model';
import { createLog } from '@/backend/log';
import { TEST_MODEL_DIR } from '@/backend/tests/support/test-backend';
import { startTestHub } from '@/backend/tests/support/test-hub';
import { startChatServer } from './chat-server';

// SmolLM2 cannot tutor. It shows only that a real model runs through each path.
const SMOLLM2 = path.join(TEST_MODEL_DIR, 'smollm2/SmolLM2-135M-Instruct.Q4_1.gguf');

function modelWith(t, env) {
  const config = readConfig(env, { sandbox: false });
  const logged = [];
  const log = createLog((line) => logged.push(line));
  const models = createModelStore({ config, log });
  const model = createTutorModel({ config, log, models });
  t.after(() => (model.stop(), models.close()));
  return { model, config, logged };
}

test('a named model answers alike embedded and behind a chat server', async (t) => {
  const { model, config } = modelWith(t, { TUTOR_MODEL_FILE: SMOLLM2 });
  const embedded = await model.open();
  const server = await startChatServer(async ({ messages, max_tokens }, write) => {
    const request = {
      messages: messages.map(({ role, content }) => ({ role, text: content })),
      maxTokens: max_tokens,
    };
    return (await embedded(request, backgroundJob(), write)).finished ? 'stop' : 'length';
  });
  t.after(server.close);

  for (const chat of [embedded, createChatServer(server.url, config)]) {
    let streamed = '';
    const request = {
      messages: [{ role: 'user', text: 'What is the capital of France?' }],
      maxTokens: 12,
    };
    const { text } = await chat(request, backgroundJob(), (more) => (streamed += more));
    assert.match(text, /Paris/);
    assert.equal(streamed, text);
  }
});

test('llama.cpp accepts the grammar of corrections', async (t) => {
  const embedded = await modelWith(t, { TUTOR_MODEL_FILE: SMOLLM2 }).model.open();
  let written;
  const cutShort = async (request, job) =>
    (written = await embedded({ ...request, maxTokens: 10 }, job));
  const turn = { role: 'user', text: 'She have a dog.' };
  await assert.rejects(
    correctWithModel(cutShort, turn, { lang: 'en', nativeLang: 'en' }, backgroundJob()),
    SyntaxError,
  );
  assert.match(written.text, /^\s*\{\s*"corrected":/);
});

test('the default downloads on first need, and never serves if it cannot correct', async (t) => {
  const hub = await startTestHub({ [GEMMA.repo]: { [GEMMA.files[0]]: await readFile(SMOLLM2) } });
  const dir = await mkdtemp(path.join(tmpdir(), 'tutor-model-'));
  const { model, logged } = modelWith(t, {
    HF_ENDPOINT: hub.url,
    HUB_WAIT_MS: '60000',
    MODEL_DIR: dir,
  });
  t.after(() => (hub.close(), rm(dir, { recursive: true })));

  await assert.rejects(model.open(), { code: 'preparing' });
  await model.fetch();
  await assert.rejects(model.open(), { code: 'model_unavailable' });
  assert.equal(await model.inReach(), false);
  assert.match(logged.join(), /did not correct a plain mistake/);
});
