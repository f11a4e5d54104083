import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { backgroundJob } from '@/backend/engines/job';
import { createLlamaEngine } from '@/backend/engines/llama';
import { createHyMtEngine, hyMtPrompt } from '@/backend/engines/llama/hy-mt';
import { packagePath } from '@/backend/paths';

const file = packagePath('.test-models/smollm2/SmolLM2-135M-Instruct.Q4_1.gguf');
const engine = createLlamaEngine({ file, contextSize: 512, slots: 2, maxWaiting: 4 });
after(() => engine.stop());

const ask = (text, options = {}) => ({
  messages: [{ role: 'user', text }],
  maxTokens: 12,
  ...options,
});

test('streams a reply, and says when it was cut', async () => {
  const pieces = [];
  const request = ask('What is the capital of France?');
  const reply = await engine.chat(request, backgroundJob(), (text) => pieces.push(text));
  assert.match(reply.text, /Paris/);
  assert.equal(pieces.join(''), reply.text);
  assert.equal((await engine.chat({ ...request, maxTokens: 2 }, backgroundJob())).finished, false);
});

test('keeps to a JSON schema', async () => {
  const jsonSchema = { type: 'object', properties: { sure: { type: 'boolean' } } };
  const reply = await engine.chat(
    ask('Is ice cold?', { jsonSchema, maxTokens: 24 }),
    backgroundJob(),
  );
  assert.equal(typeof JSON.parse(reply.text).sure, 'boolean');
});

test('reads only the new turn of a thread, also after another thread has had a turn', async () => {
  const opening = ask(`${'I like trains and long walks. '.repeat(8)}Say hi.`, {
    thread: 'a',
    maxTokens: 3,
  });
  const first = await engine.chat(opening, backgroundJob());
  await engine.chat(ask('Name a colour.', { thread: 'b', maxTokens: 2 }), backgroundJob());
  const messages = [
    ...opening.messages,
    { role: 'assistant', text: first.text },
    { role: 'user', text: 'Again.' },
  ];
  const second = await engine.chat({ ...opening, messages }, backgroundJob());
  assert.ok(second.promptTokensRead < first.promptTokensRead / 2);
});

test('stops writing for a closed connection, and serves the next call', async () => {
  const connection = new AbortController();
  const story = ask('Tell a long story.', { maxTokens: 400 });
  await assert.rejects(
    engine.chat(story, { signal: connection.signal, pro: false }, () => connection.abort()),
  );
  assert.ok((await engine.chat(ask('Hello', { maxTokens: 2 }), backgroundJob())).text);
});

test('a file that is no model is unavailable', async (t) => {
  const broken = createLlamaEngine({
    file: packagePath('package.json'),
    contextSize: 256,
    slots: 1,
    maxWaiting: 1,
  });
  t.after(() => broken.stop());
  await assert.rejects(broken.load(), { code: 'model_unavailable' });
});

test('asks Hy-MT3 for the script that the language list names', () => {
  assert.match(hyMtPrompt('Hello', 'kk'), /^Translate the following text into Cyrillic Kazakh\. /);
  assert.match(hyMtPrompt('Hello', 'sw'), /into Swahili\. .*:\n\nHello$/);
});

test('the translation engine answers, and refuses a crowd at once except for Pro', async (t) => {
  const translator = createHyMtEngine(file);
  t.after(() => translator.stop());
  const crowd = new AbortController();
  const send = (job) =>
    translator.translate('The hotel is closed.', { source: 'en', target: 'es' }, job);
  const admitted = Array.from({ length: 6 }, () => send({ signal: crowd.signal, pro: false }));
  await assert.rejects(send(backgroundJob()), { code: 'busy' });
  const forPro = send({ ...backgroundJob(), pro: true });
  crowd.abort();
  await Promise.allSettled(admitted);
  assert.match(await forPro, /hotel/i);
});
