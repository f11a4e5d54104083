import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import fc from 'fast-check';
import { MAX_TEXT_CHARS } from '@/schemas/limits';
import design from '@/targets/keyboard/resources/keyboard.json';
import cases from './keyboard-cases.json';
import { compileKotlinKeyboard, compileSwiftKeyboard, noKotlin, noSwift } from './support/compiled';

const PRO = { do: 'share', isPro: true, source: 'auto', targets: 'es' };
const PIECES = [
  'a',
  'Zoo',
  ' ',
  '.',
  'é',
  'e\u0301',
  '🇪🇸',
  '👍🏽',
  '👨‍👩‍👧',
  'क',
  'कि',
  'ที่',
  '出口',
  'بَ',
  '$1',
  '\\',
];
const words = fc
  .array(fc.constantFrom(...PIECES), { minLength: 1, maxLength: 8 })
  .map((pieces) => pieces.join('').trim())
  .filter(Boolean);

for (const [name, skip, compile] of [
  ["the Android keyboard's core", noKotlin, compileKotlinKeyboard],
  ["the iOS keyboard's core", noSwift, compileSwiftKeyboard],
]) {
  describe(name, { skip }, () => {
    let play, played;
    before(async () => {
      ({ play } = await compile());
      played = await play(cases.map(({ steps }) => steps.map(({ expect, ...step }) => step)));
    });

    cases.forEach(({ name, steps }, index) =>
      test(name, () =>
        steps.forEach(({ expect = {} }, at) => {
          for (const [part, value] of Object.entries(expect)) {
            assert.equal(played[index][at][part], String(value), `${part} after step ${at + 1}`);
          }
        }),
      ),
    );

    test('has words for every notice', () => {
      assert.deepEqual(played[0][0].notices.split(' '), Object.keys(design.notices));
    });

    test("keeps the app's length limit, counting an emoji as one", async () => {
      const tap = (count) => [
        PRO,
        { do: 'focus', before: '😊'.repeat(count) },
        { do: 'translate' },
      ];
      const results = await play([tap(MAX_TEXT_CHARS), tap(MAX_TEXT_CHARS + 1)]);
      assert.deepEqual(
        results.map((states) => states.at(-1).notice),
        ['working', 'tooLong'],
      );
    });

    test('replaces and restores any text exactly', async () => {
      const samples = fc.sample(fc.tuple(words, words, words, words), { seed: 15, numRuns: 500 });
      const results = await play(
        samples.map(([earlier, typed, after, text]) => [
          PRO,
          { do: 'focus', before: `${earlier}\n${typed}`, after, seesOneParagraph: true },
          { do: 'translate' },
          { do: 'reply', text },
          { do: 'undo' },
        ]),
      );
      samples.forEach(([earlier, typed, after, text], index) => {
        assert.equal(results[index][3].text, `${earlier}\n${text}|${after}`);
        assert.equal(results[index][4].text, `${earlier}\n${typed}|${after}`);
      });
    });
  });
}
