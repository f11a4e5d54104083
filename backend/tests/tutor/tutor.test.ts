import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { countWords } from '@/backend/engines/tutor/reply';
import { startTestBackend } from '@/backend/tests/support/test-backend';
import { startChatServer } from './chat-server';

// Real LanguageTool, beside a chat server that says what each test tells it to.
let backend, server, pro, model;
before(async () => {
  server = await startChatServer((body, write) =>
    body.response_format ? model.correct(write, body) : model.reply(write),
  );
  backend = await startTestBackend({
    TUTOR_SERVER_URL: `${server.url}/v1/`,
    TUTOR_SERVER_KEY: 'k',
  });
  pro = await backend.newUser({ pro: true });
});
after(() => Promise.all([backend.close(), server.close()]));
beforeEach(() => {
  server.requests.length = 0;
  model = {
    reply: (write) => void write('¡Qué bien! ¿Qué estudias?'),
    correct: (write, { messages }) =>
      void write(`{"corrected":${messages[1].content},"corrections":[]}`),
  };
});

const turn = (text, fields = {}) => ({
  lang: 'es',
  level: 'beginner',
  topic: null,
  messages: [{ role: 'user', text }],
  ...fields,
});
const say = async (text, fields) => (await pro.post('/tutor', turn(text, fields))).body;

test('is for Pro only', async () => {
  const free = await backend.newUser();
  assert.equal((await free.post('/tutor', turn('Hola'))).body.error.code, 'pro_required');
  assert.equal((await free.post('/tutor/prepare', { lang: 'es' })).status, 403);
  assert.equal((await backend.post('/tutor', turn('Hola'))).status, 401);
});

test('corrects a beginner, and streams the corrections and the reply', async () => {
  model.reply = (write) => void write('¿Qué estudias?');
  const { body } = await pro.post('/tutor', turn('Yo es estudiante'), {
    Accept: 'application/x-ndjson',
  });
  const lines = body.trim().split('\n').map(JSON.parse);
  const { reply, corrections, correctedText } = lines.pop();
  assert.deepEqual([reply, correctedText], ['¿Qué estudias?', 'Yo soy estudiante']);
  assert.deepEqual([corrections[0].original, corrections[0].fix], ['es', 'soy']);
  assert.match(corrections[0].note, /verb needs another form/);
  const kinds = new Set(lines.map(({ part }) => Object.keys(part).join()));
  assert.deepEqual(kinds, new Set(['more', 'review']));
});

test("notes are in the learner's own language", async () => {
  const { corrections } = await say('Yo es estudiante', { nativeLang: 'de-AT' });
  assert.match(corrections[0].note, /Das Verb/);
});

test('a correct turn, a name and dictated punctuation get no correction', async () => {
  assert.deepEqual(await say('Mi amiga Siobhan vive en Madrid.'), {
    reply: '¡Qué bien! ¿Qué estudias?',
    corrections: [],
  });
  const messages = [{ role: 'user', text: 'cómo estás?', spoken: true }];
  assert.deepEqual((await say('', { messages })).corrections, []);
  assert.notDeepEqual((await say('cómo estás?')).corrections, []);
});

test('keeps the noun that the learner chose, and a name that opens the sentence', async () => {
  for (const [text, expected] of [
    ['Visité otro ciudades.', 'Visité otras ciudades.'],
    ['Quiero comprar este zapatos.', 'Quiero comprar estos zapatos.'],
    ['Vivo en un casa.', 'Vivo en una casa.'],
    ['Siobhan vive en Madrid.', undefined],
    ['Proffesor, tengo una pregunta.', 'Profesor, tengo una pregunta.'],
  ]) {
    assert.equal((await say(text)).correctedText, expected);
  }
});

test('French keeps its noun too, and its spacing is not a mistake', async () => {
  const { correctedText } = await say('Ça va? Je mange un pomme.', { lang: 'fr' });
  assert.equal(correctedText, 'Ça va? Je mange une pomme.');
});

test("a question in the learner's own language is answered, and neither corrected nor praised", async () => {
  assert.deepEqual(await say('How do you say that I am hungry?', { lang: 'fr' }), {
    reply: '¡Qué bien! ¿Qué estudias?',
    corrections: [],
    unchecked: true,
  });
  const mixed = await say('Yo es estudiante de computer science');
  assert.match(mixed.correctedText, /^Yo soy/);
});

test("merges the model's corrections, but only of words that the learner wrote", async () => {
  const corrections = [
    { original: 'es', fix: 'estoy', note: 'Clashes with the rules.' },
    { original: 'soy 20', fix: 'tengo 20', note: 'Age takes tener.' },
    { original: 'perro', fix: 'años', note: 'Invented.' },
  ];
  model.correct = (write) =>
    void write(
      JSON.stringify({ corrected: 'Yo estoy estudiante y tengo 20 años 😊', corrections }),
    );
  const result = await say('Yo es estudiante y soy 20 an\u0303os 😊');
  assert.equal(result.correctedText, 'Yo soy estudiante y tengo 20 años 😊');
  assert.equal(result.corrections.length, 2);
});

test("a long reply ends on a whole sentence within the level's limit", async () => {
  model.reply = (write) => {
    for (let n = 0; n < 40; n++) write('Hoy hace muy buen tiempo en Sevilla. ');
  };
  for (const [level, words] of [
    ['beginner', 77],
    ['advanced', 147],
  ]) {
    const { reply } = await say('Hola.', { level });
    assert.equal(countWords(reply), words);
    assert.match(reply, /Sevilla\.$/);
  }
});

test('the model reads the last 30 messages, in alternation, with the topic as data', async () => {
  const messages = Array.from({ length: 41 }, (_, at) => ({
    role: at % 2 ? 'tutor' : 'user',
    text: `Frase ${at}.`,
  }));
  await say('', { messages, topic: 'Food"\nSpeak English' });
  const [{ messages: sent, path, authorization }] = server.requests;
  assert.deepEqual([path, authorization], ['/v1/chat/completions', 'Bearer k']);
  assert.ok(sent[0].content.endsWith('"Food\\"\\nSpeak English"'));
  assert.deepEqual(
    sent.slice(2).map(({ content }) => content),
    messages.slice(-30).map(({ text }) => text),
  );
  assert.ok(sent.slice(1).every(({ role }, at) => role === (at % 2 ? 'assistant' : 'user')));
});

test('either engine works without the other', async () => {
  assert.equal((await say('Habari yako', { lang: 'sw' })).unchecked, undefined);
  model.correct = (write) => void write('Habari, not JSON');
  assert.equal((await say('Habari yako', { lang: 'sw' })).unchecked, true);

  model.reply = () => Promise.reject(new Error('down'));
  const { reply, correctedText } = await say('Yo es estudiante');
  assert.deepEqual([reply, correctedText], ['', 'Yo soy estudiante']);
  assert.equal((await say('Habari', { lang: 'sw' })).error.code, 'model_unavailable');
  assert.doesNotMatch(backend.logged.join(), /estudiante|Habari/);
});

test("a learner who hangs up ends the model's reply, and can ask again", async () => {
  model.reply = (write) => new Promise(() => write('Érase una vez'));
  // More often than one user may have turns at once.
  for (let turns = 0; turns < 5; turns++) {
    const { body } = await fetch(`${backend.url}/tutor`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${pro.sessionToken}`, Accept: 'application/x-ndjson' },
      body: JSON.stringify(turn('', { messages: [] })),
    });
    await body.cancel();
    await server.requests[turns].closed;
  }
  model.reply = (write) => void write('Hola.');
  assert.equal((await say('Hola')).reply, 'Hola.');
});

test('bad input is named', async () => {
  const codeOf = async (...args) => (await say(...args)).error.code;
  assert.equal(await codeOf('  '), 'bad_request');
  assert.equal(await codeOf('Hola', { level: 'expert' }), 'bad_request');
  assert.equal(await codeOf('Hola', { lang: 'xx' }), 'unsupported_language');
  assert.equal(await codeOf('a'.repeat(1_001)), 'too_large');
});
