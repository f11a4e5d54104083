import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { detectLanguage } from '@/core/detection';

const chosen = (text, options) => {
  const { detectedLang, confidence } = detectLanguage(text, options);
  return confidence >= 0.5 ? detectedLang : undefined;
};
const among = ['en', 'fr', 'es'];

test('offline, a script that one language has decides', () => {
  const texts = { th: 'ผัดไทย 80', ko: '안녕하세요', ja: 'Ramen ラーメン ¥900', el: 'ΕΞΟΔΟΣ' };
  for (const [lang, text] of Object.entries(texts)) assert.equal(chosen(text), lang);
});

test('offline, everyday words choose among the ready packs', () => {
  const texts = { en: 'Where is the station?', fr: 'MERCI', es: 'Sopa de ajo' };
  for (const [lang, text] of Object.entries(texts)) assert.equal(chosen(text, { among }), lang);
});

test('offline, a language with no pack is named when it is clear', () => {
  assert.equal(chosen('Ich möchte ein Bier, bitte', { among }), 'de');
  assert.equal(chosen('Сколько это стоит?', { among }), 'ru');
});

test("offline, an unknown word is unclear unless the user's languages decide", () => {
  assert.equal(chosen('Taxi', { among: ['en', 'fr'] }), undefined);
  assert.equal(chosen('Taxi', { among: ['en', 'fr'], hints: ['fr'] }), 'fr');
});

test('digits, prices, links and emoji are no language', () => {
  for (const text of ['12345', '١٢٣', '12,50 EUR', 'https://example.com/the/end', '😊👍', '']) {
    assert.deepEqual(detectLanguage(text, { among }), { detectedLang: null, confidence: 0 });
  }
});

test('any text gives a probability', () =>
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      const { confidence } = detectLanguage(text, { among });
      assert.ok(confidence >= 0 && confidence <= 1);
    }),
    { seed: 7 },
  ));
