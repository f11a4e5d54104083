import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { createApertium } from '@/backend/engines/apertium';
import { fromStream, toStream } from '@/backend/engines/apertium/stream-format';
import { backgroundJob } from '@/backend/engines/job';
import { translateText } from '@/core/text';

const apertium = createApertium();
after(() => apertium.stop());

const sentence = (text, source = 'es', target = 'en') =>
  apertium.translate(text, { source, target }, backgroundJob());
const whole = (text) => translateText(text, { source: 'es', target: 'en' }, (one) => sentence(one));

test('serves the installed pairs, and those through one other language', async () => {
  assert.equal((await apertium.pairs()).length, 20);
  assert.deepEqual(await createApertium({ modeFolders: [] }).pairs(), []);
  assert.match(await sentence('Burro', 'it'), /butter/i);
  await assert.rejects(sentence('Hallo', 'de'), { code: 'unsupported_language' });
});

test("takes a noun's everyday sense unless its context says otherwise", async () => {
  assert.equal(await sentence('Where is the station?', 'en', 'es'), '¿Dónde está la estación?');
  assert.match(await sentence('The police station', 'en', 'es'), /comisaría/);
  assert.match(await sentence('Salida de emergencia'), /exit/i);
});

test("a traveller's questions and requests keep their meaning in Spanish", async () => {
  for (const [english, spanish] of [
    ['Does this dish contain nuts?', '¿Este plato contiene frutos secos?'],
    ['Excuse me, where is the station?', '¿Perdón, dónde está la estación?'],
    ['Where can I buy a ticket?', '¿Dónde puedo comprar un billete?'],
    ['Can you help me, please?', '¿Me puedes ayudar, por favor?'],
    ['Is there a lift?', '¿Hay un ascensor?'],
    ["There's no hot water.", 'No hay agua caliente.'],
    ['I want the breakfast.', 'Quiero el desayuno.'],
    ['She wants to please her mother.', 'Quiere complacer su madre.'],
  ]) {
    assert.equal(await sentence(english, 'en', 'es'), spanish);
  }
});

test('sentences sent together each get their own answer, unknown words unmarked', async () => {
  const numbers = Array.from({ length: 200 }, (_, at) => at + 2);
  const answers = await Promise.all(numbers.map((n) => sentence(`${n} gatos zxqv`)));
  assert.deepEqual(
    answers,
    numbers.map((n) => `${n} cats zxqv`),
  );
});

const SYNTAX = [...'\\[]^$/<>@{}*#~+|'];
const withSyntax = fc
  .array(fc.constantFrom(...SYNTAX, ' gato ', '\0', '[]', '.'), { maxLength: 12 })
  .map((parts) => `perro ${parts.join('')} casa`);

test("the stream format's own characters stay text", () =>
  fc.assert(
    fc.asyncProperty(withSyntax, async (text) => {
      const symbols = (one) => [...one].filter((character) => SYNTAX.includes(character)).sort();
      assert.deepEqual(symbols(fromStream(toStream(text))), symbols(text));
      for (const source of ['es', 'it'])
        assert.deepEqual(symbols(await sentence(text, source)), symbols(text));
    }),
    { seed: 7, numRuns: 150 },
  ));

test('starts again after it is killed', async () => {
  await sentence('El gato');
  for (const pid of apertium.pids()) process.kill(-pid, 'SIGKILL');
  assert.equal(await sentence('El perro'), 'The dog');
});

test('capitals, emoji, lists, links and prices survive a real engine', async () => {
  assert.equal(
    await whole('CONTIENE FRUTOS SECOS'),
    (await whole('contiene frutos secos')).toUpperCase(),
  );
  assert.match(await whole('Gracias 😊 Soy alérgica al marisco.'), /^Thank.* 😊 .*allergic/);
  assert.match(await whole('pan\nleche\n\nhuevos'), /^bread\nmilk\n\neggs$/i);
  assert.match(
    await whole('Reserva en example.com/mesa-libre o hola@example.com'),
    /in example\.com\/mesa-libre or hola@example\.com$/,
  );
  assert.match(await whole('Habitación 1108, 1.100.250 kr.'), /^Room 1108, 1\.100\.250 kr/);
  assert.match(await whole('Sopa 65.000 đồng'), /^Soup 65\.000 đồng$/);
});
