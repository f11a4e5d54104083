import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startTestBackend } from '../support/test-backend';

let backend, user;
before(async () => {
  backend = await startTestBackend();
  user = await backend.newUser({ pro: true });
});
after(() => backend.close());

const translate = (source, target, text, headers) =>
  user.post('/translate', { source, target, text }, headers);
const photo = (source, target, texts, headers) =>
  user.post(
    '/translate/blocks',
    { source, target, blocks: texts.map((text, id) => ({ id: `${id}`, text })) },
    headers,
  );
const STREAM = { Accept: 'application/x-ndjson' };
const linesOf = ({ body }) =>
  body
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));

test('detects the source and marks a basic result', async () => {
  const { body } = await translate('auto', 'es', 'Where is the station?');
  assert.match(body.text, /Dónde/);
  assert.deepEqual([body.detectedLang, body.engine, body.basic], ['en', 'online', true]);
  assert.ok(body.confidence >= 0.5);
});

test('joins two engines through English', async () => {
  assert.match((await translate('en', 'de', 'The house is small.')).body.text, /Haus/);
  assert.match((await translate('es', 'de', 'La casa es pequeña.')).body.text, /Haus/);
});

test('lists one-way languages as such, and translates every listed pair', async () => {
  const { body: languages } = await backend.get('/languages');
  const { asSource, asTarget } = languages.find(({ code }) => code === 'de');
  assert.deepEqual({ asSource, asTarget }, { asSource: false, asTarget: true });
  for (const source of languages.filter((language) => language.asSource)) {
    for (const target of languages.filter((language) => language.asTarget)) {
      const { status } = await translate(source.code, target.code, 'Hotel');
      assert.equal(status, 200, `${source.code} to ${target.code}`);
    }
  }
});

test('says once in the terminal why a default is missing', async () => {
  await backend.get('/languages');
  const notices = backend.logged.filter((line) => line.startsWith('opus-mt is out of reach'));
  assert.equal(notices.length, 1);
  assert.match(notices[0], /403.*HF_ENDPOINT/);
});

test('translates from a chosen source, and still reports what it detected', async () => {
  const { body } = await translate('fr', 'en', '¿Dónde está la estación de tren?');
  assert.deepEqual([body.detectedLang, body.unchanged], ['es', undefined]);
});

test('text with no words, or already in the target, comes back as it is and costs nothing', async () => {
  const free = await backend.newUser();
  for (const text of ['12345 😊', '¿Dónde está la estación de tren?']) {
    const { body } = await free.post('/translate', { source: 'auto', target: 'es', text });
    assert.deepEqual([body.text, body.unchanged, body.usage.count], [text, true, 0]);
  }
});

test('two letters are unclear until a source is chosen', async () => {
  assert.equal((await translate('auto', 'en', 'sí')).body.error.code, 'language_unclear');
  assert.match((await translate('es', 'en', 'sí')).body.text, /\p{L}/u);
});

test('names a pair that nothing translates, with the detected language', async () => {
  const { status, body } = await translate('auto', 'en', 'Wo ist der nächste Bahnhof, bitte?');
  assert.deepEqual(
    [status, body.error.code, body.error.detectedLang],
    [400, 'unsupported_language', 'de'],
  );
  assert.match(body.error.message, /German into English/);
});

test('a long text reports each sentence as it is done', async () => {
  const lines = linesOf(
    await translate('en', 'fr', 'I am here. The door is open. We eat bread.', STREAM),
  );
  assert.deepEqual(
    lines.slice(0, -1).map(({ part }) => part.done),
    [1, 2, 3],
  );
  assert.match(lines.at(-1).text, /porte/);
});

test("a short block is read in the whole photo's language", async () => {
  const { body } = await photo('auto', 'en', [
    'Pane e formaggi della casa',
    'Burro',
    'Zuppa del giorno',
    '14,00',
  ]);
  assert.equal(body.detectedLang, 'it');
  assert.match(body.blocks[1].text, /butter/i);
  assert.deepEqual(body.blocks[3], { id: '3', text: '14,00', unchanged: true });
});

test('on a sign in several languages each block is translated, kept or left out', async () => {
  const texts = [
    'Por favor, cierre la puerta cuando salga de la habitación',
    'Please close the door when you leave the room, and thank you for staying with us',
    'Пожалуйста, закрывайте дверь',
    'El desayuno se sirve en la cocina',
  ];
  const lines = linesOf(await photo('auto', 'en', texts, STREAM));
  const { blocks, detectedLang } = lines.at(-1);
  assert.equal(detectedLang, 'es');
  assert.deepEqual(
    blocks.map(({ id, unchanged }) => [id, !!unchanged]),
    [
      ['0', false],
      ['1', true],
      ['3', false],
    ],
  );
  assert.match(blocks[0].text, /door/);
  const streamed = lines.slice(0, -1).map(({ part }) => part);
  assert.deepEqual(
    streamed.sort((a, b) => a.id - b.id),
    blocks,
  );
});

test('a photo in the target language is unchanged, and one that nothing reads is named', async () => {
  assert.equal((await photo('auto', 'en', ['Please keep off the grass'])).body.unchanged, true);
  const { body } = await photo('auto', 'en', ['Bitte nicht aus dem Fenster lehnen']);
  assert.deepEqual([body.error.code, body.error.detectedLang], ['unsupported_language', 'de']);
});
