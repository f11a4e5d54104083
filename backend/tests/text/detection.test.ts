import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createDetector } from '@/backend/engines/detection';
import { backgroundJob } from '@/backend/engines/job';

const detector = createDetector();
after(() => detector.stop());

async function chosen(texts, hints = []) {
  const found = await detector.detect(texts, { hints, translatable: [] }, backgroundJob());
  return found.map(({ detectedLang, confidence }) =>
    confidence >= 0.5 ? detectedLang : undefined,
  );
}

test('knows what a traveller types and photographs', async () => {
  const expected = {
    'Where is the station?': 'en',
    'Thank you': 'en',
    Hola: 'es',
    Merci: 'fr',
    Danke: 'de',
    Obrigado: 'pt',
    'Gambas al ajillo': 'es',
    'USCITA DI SICUREZZA': 'it',
    'Pane e formaggi\nBurro': 'it',
    'Pho\u031B\u0309 bo\u0300 65.000 đồng': 'vi',
    'Борщ 350 ₽': 'ru',
    'Ramen ラーメン ¥900': 'ja',
    '请问厕所在哪里？': 'zh',
    '請問廁所在哪裡？': 'zh-Hant',
    'Waar is die naaste winkel, asseblief?': 'af',
    'Reserva en example.com/the-best-table-in-town': 'es',
  };
  const texts = Object.keys(expected);
  const found = await chosen(texts, ['en', 'es']);
  assert.deepEqual(Object.fromEntries(texts.map((text, at) => [text, found[at]])), expected);
});

test('numbers, links and key-mashing are no language', async () => {
  const texts = ['12345', '14,00 €', 'www.example.com', '😊😊😊', 'asdfgh'];
  assert.deepEqual(
    await chosen(texts),
    texts.map(() => undefined),
  );
});

test("the user's languages settle a shared word, and never overrule a sentence", async () => {
  assert.deepEqual(await chosen(['Restaurant', 'Où est la gare ?'], ['en-GB']), ['en', 'fr']);
  assert.deepEqual(await chosen(['Hej'], ['sv']), ['sv']);
  assert.deepEqual(await chosen(['Hej'], ['da']), ['da']);
});
