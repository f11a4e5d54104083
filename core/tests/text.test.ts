import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  cleanText,
  hasWords,
  splitSentences,
  translateText,
  TranslationRejected,
} from '@/core/text';

const SEED = { seed: 7, numRuns: 300 };

async function through(engine, text, source = 'es', target = 'en') {
  const asked = [];
  const output = await translateText(text, { source, target }, async (sentence) => {
    asked.push(sentence);
    return engine(sentence);
  });
  return { output, asked };
}
const bracket = (sentence) => `[${sentence}]`;
const same = (sentence) => sentence;

test('splits sentences in every script, but not at abbreviations or ordinals', () => {
  const cases = [
    [
      'en',
      'Dr. Lee left at 3 p.m. on Monday. ',
      '"Why?" he asked. ',
      'It costs 2.50 in the U.S. today.',
    ],
    ['en', 'hi there. ', 'how are you? ', 'fine'],
    ['de', 'Wir kommen am 3. Oktober, z. B. mit dem Zug. ', 'Gut!'],
    ['es', '¿Dónde está la Sra. Gil? ', '¡Aquí!'],
    ['ja', '「はい。」と言った。', '駅はどこですか？'],
    ['hi', 'मैं ठीक हूँ। ', 'आप कैसे हैं?'],
    ['ar', 'أين المحطة؟ ', 'شكرا.'],
  ];
  for (const [lang, ...sentences] of cases)
    assert.deepEqual(splitSentences(sentences.join(''), lang), sentences);
});

test('issues all sentences before the first is answered, and a repeated one once', async () => {
  const asked = [];
  let release;
  const gate = new Promise((resolve) => (release = resolve));
  const done = translateText('Uno. Dos. Uno.', { source: 'es', target: 'en' }, (sentence) => {
    asked.push(sentence);
    return gate.then(() => sentence);
  });
  assert.deepEqual(asked, ['Uno.', 'Dos.']);
  release();
  assert.equal(await done, 'Uno. Dos. Uno.');
});

test('a list keeps its lines, bullets and columns', async () => {
  const { output } = await through(
    bracket,
    'pan\nleche\n\n  • huevos\n2. sal ...... 1,20 €\n- té\tcafé',
  );
  assert.equal(output, '[pan]\n[leche]\n\n  • [huevos]\n2. [sal] ...... 1,20 €\n- [té]\t[café]');
});

test('pasted text translates as clean text does', async () => {
  const pasted = '\uFEFFSoy\u00A0ale\u0301r\u00ADgica.\r\nEl\u200B ﬂan';
  assert.deepEqual(
    await through(bracket, pasted),
    await through(bracket, 'Soy alérgica.\nEl flan'),
  );
});

test('accents typed as apostrophes, fancy letters and fractions are read as meant', async () => {
  const { asked } = await through(same, 'I don´t want 𝐦𝐢𝐥𝐤, I`d like 1½ cups or ¼ litre.');
  assert.deepEqual(asked, ["I don't want milk, I'd like 1 1/2 cups or 1/4 litre."]);
});

test('look-alike apostrophes, hyphens and full-width marks are read as the plain ones', () => {
  assert.equal(
    cleanText('I don‘t, canʼt check\u2011in for ＄20．50！'),
    "I don't, can't check-in for $20.50!",
  );
  assert.equal(cleanText('ＯＫ？１，２００円（税込）です！'), 'OK？1,200円（税込）です！');
});

test('English typed with no capitals or apostrophes reaches the engine with them', async () => {
  const asked = async (text, source = 'en') => (await through(same, text, source, 'es')).asked;
  assert.deepEqual(await asked('im vegan so i dont eat eggs\nwheres the exit\nID LIKE TEA'), [
    "I'm vegan so I don't eat eggs",
    "Where's the exit",
    "I'd like tea",
  ]);
  for (const text of ['Its id is ill, i.e. wrong.', 'We were in Freiburg im Breisgau.', 'red wine'])
    assert.deepEqual(await asked(text), [text]);
  assert.deepEqual(await asked('le plat dont je parle', 'fr'), ['le plat dont je parle']);
  const link = 'See example.com/dont now';
  assert.equal((await through(same, link, 'en', 'fr')).output, link);
});

test('a sentence that mail or a PDF wrapped is translated whole, and keeps its lines', async () => {
  const { asked, output } = await through(
    bracket,
    'Hola.\nEl hotel que reservamos está cerca de la\nplaza mayor y a cinco minutos de la esta-\nción. Gracias.',
  );
  assert.equal(asked.length, 3);
  assert.equal(
    output,
    '[Hola.]\n[El hotel que reservamos está cerca de la\nplaza mayor y a cinco minutos de la\nestación.] [Gracias.]',
  );
  const list = 'dos barras de pan de la panadería nueva\nleche\nhuevos.';
  assert.equal((await through(bracket, list)).asked.length, 3);
});

test('an amount never passes from one currency to another', async () => {
  for (const [text, answer] of [
    ['Son £20, no ¥20.', 'It is 20 pounds, not 20 pounds. ¥'],
    ['Son £20 o 25 €.', 'It is £25 or 20 €.'],
  ]) {
    const { output } = await through((asked) => (asked === text ? answer : asked), text);
    assert.equal(output, text);
  }
  assert.equal((await through(() => '25 € or £20.', 'Son £20 o 25 €.')).output, '25 € or £20.');
});

test('emoji never reach the engine, and the words on both sides do', async () => {
  assert.equal(
    (await through(bracket, 'Gracias 😊 Soy alérgica.')).output,
    '[Gracias] 😊 [Soy alérgica.]',
  );
  assert.equal((await through(bracket, 'Mi 👩🏽‍⚕️ es de aquí 🇪🇸')).output, '[Mi es de aquí] 🇪🇸 👩🏽‍⚕️');
});

test('capitals are translated as a sentence and given back', async () => {
  const { output, asked } = await through(() => 'Contains nuts', 'CONTIENE FRUTOS SECOS');
  assert.deepEqual([asked, output], [['Contiene frutos secos'], 'CONTAINS NUTS']);
  assert.deepEqual((await through(same, 'ÇIKIŞ İÇİN', 'tr')).asked, ['Çıkış için']);
});

test('links and addresses come back unchanged, even from an engine that drops them', async () => {
  const text = 'Reserva en example.com/Mesa-libre o hola@example.com.';
  const { output, asked } = await through((sentence) => sentence.toUpperCase(), text);
  assert.equal(output, 'RESERVA EN example.com/Mesa-libre O hola@example.com.');
  assert.doesNotMatch(asked.join(), /example/);
  assert.equal((await through((sentence) => sentence.replace(/\d/g, ''), text)).output, text);
});

test('a price keeps its currency', async () => {
  const toDollars = (sentence) =>
    sentence.replace('Phở bò', 'Beef pho').replace('65.000 đồng', '$65,000');
  assert.equal(
    (await through(toDollars, 'Phở bò 65.000 đồng', 'vi')).output,
    'Beef pho 65.000 đồng',
  );
  const alwaysDollars = (sentence) => sentence.replace(/\d[\d.]*( đồng)?/, '65.000 dollars');
  assert.equal((await through(alwaysDollars, 'Phở 65.000 đồng', 'vi')).output, 'Phở 65.000 đồng');
  assert.equal(
    (await through((one) => one.replace(/\d/, '$$$&'), 'Flan 4,50')).output,
    'Flan 4,50',
  );
  assert.equal(
    (await through((one) => one.replace(' €', ''), 'Flan 4,50 €')).output,
    'Flan 4,50 €',
  );
});

test('a number may be written the local way, but never changed', async () => {
  const local = await through(
    () => 'Room 1108, DKK 1,100,250.',
    'Værelse 1108, 1.100.250 kr.',
    'da',
  );
  assert.equal(local.asked.length, 1);
  assert.equal(
    (await through((one) => one.replace('12,50', '1250'), 'Menú 12,50')).output,
    'Menú 12,50',
  );
  assert.equal((await through(() => 'March 5, 30,000 yen', '3月5日、3万円', 'ja')).asked.length, 1);
  assert.equal((await through(() => 'غرفة ١٢', 'Sala 12', 'es', 'ar')).output, 'غرفة ١٢');
});

test('text with no words is not sent', async () => {
  for (const text of ['14,00', '14,00 €', '14 EUR', '😊', 'https://example.com/a', '']) {
    assert.equal(hasWords(text), false);
    assert.deepEqual(await through(bracket, text), { output: text, asked: [] });
  }
  for (const text of ['500円', '2 TEA', '1 PAN']) assert.equal(hasWords(text), true);
});

test('runaway and empty output are failures, and an echo of the source is not', async () => {
  for (const answer of ['soup '.repeat(60), 'Soup, soup, soup, soup', '', ' . ']) {
    await assert.rejects(
      through(() => answer, 'Sopa'),
      TranslationRejected,
    );
  }
  assert.equal((await through(() => 'ha ha ha ha ha', 'jajajajaja')).output, 'ha ha ha ha ha');
});

test('sentences are spaced as the target language spaces them', async () => {
  assert.equal((await through(() => 'Yes.', 'はい。ええ。', 'ja')).output, 'Yes. Yes.');
  assert.equal((await through(() => 'はい。', 'Sí. Claro.', 'es', 'ja')).output, 'はい。はい。');
});

test('a long run with no punctuation goes in pieces that a model can take', async () => {
  for (const text of [
    'y luego fuimos a casa '.repeat(220).trim(),
    '然后我们回家'.repeat(800),
    '𠮷'.repeat(900),
  ]) {
    const pieces = splitSentences(text, 'es');
    assert.equal(pieces.join(''), text);
    assert.ok(pieces.every((piece) => piece.length <= 400 && piece.isWellFormed()));
  }
});

const token = fc.oneof(
  fc.constantFrom('hola', 'Mesa', 'CAFÉ', '駅', 'да', '.', '?', ',', '\n', '\r\n', '😊', '•', '-'),
  fc.constantFrom('12,50 €', '$7', '1.100.250', 'a.b@example.com', 'example.com/x-1'),
  fc.nat(9999).map(String),
);
const message = fc.array(token, { maxLength: 25 }).map((tokens) => tokens.join(' '));

test('whatever an engine does to them, digits, signs, links, emoji and lines survive', () =>
  fc.assert(
    fc.asyncProperty(
      message,
      fc.constantFrom(/\d/g, /[€$]/g, /\d$/, /[@/]/g),
      async (text, lost) => {
        const { output } = await through((sentence) => sentence.replace(lost, ''), text);
        const kept = (one) =>
          (one.match(/[\d€$\n]|😊|a\.b@example\.com|example\.com\/x-/gu) ?? []).sort();
        assert.deepEqual(kept(output), kept(text));
      },
    ),
    SEED,
  ));

test('any line is the sum of its sentences, and cleaning twice changes nothing', () =>
  fc.assert(
    fc.property(
      fc.oneof(message, fc.string({ unit: 'binary', maxLength: 900, size: 'max' })),
      (text) => {
        assert.equal(splitSentences(text, 'de').join(''), text);
        assert.equal(cleanText(cleanText(text)), cleanText(text));
      },
    ),
    SEED,
  ));

test('any text, however odd, gives a translation or a named rejection', () =>
  fc.assert(
    fc.asyncProperty(fc.string({ unit: 'binary', maxLength: 900, size: 'max' }), (text) =>
      through(same, text, 'en', 'de').then(
        ({ asked }) => asked.every((sentence) => /\p{L}/u.test(sentence)),
        (error) => error instanceof TranslationRejected,
      ),
    ),
    SEED,
  ));

test('English answered with other English is a failure, but a name may pass through', async () => {
  const answering = (text, answer) =>
    translateText(text, { source: 'en', target: 'fr' }, async () => answer);
  await assert.rejects(
    answering('The room is very quiet.', 'The hotel is very clean and the staff is friendly.'),
    TranslationRejected,
  );
  assert.equal(
    await answering('The Lord of the Rings', 'The Lord of the Rings'),
    'The Lord of the Rings',
  );
  const titled = 'Il a lu The Lord of the Rings.';
  assert.equal(await answering('He read The Lord of the Rings.', titled), titled);
});

test('so is any language that should have become English, but a dish may keep its name', async () => {
  const intoEnglish = async (source, text, answer) =>
    (await through(() => answer, text, source)).output;
  await assert.rejects(
    intoEnglish('es', 'La sala es tranquila.', 'El hotel está muy limpio.'),
    TranslationRejected,
  );
  await assert.rejects(
    intoEnglish('de', 'Das Zimmer ist ruhig.', 'Das Hotel ist sauber und nicht teuer.'),
    TranslationRejected,
  );
  const dish = 'Paella de la huerta, large portion';
  assert.equal(await intoEnglish('es', 'Paella de la huerta, ración grande', dish), dish);
});
