import fc from 'fast-check';
import { blocksOf, groupLines, turnUpright } from '../logic/blocks';
import { chooseBlocks } from '../logic/photo-text';
import { splitAtPrices } from '../logic/prices';
import {
  DISHES,
  line,
  menu,
  photographed,
  priceOf,
  rectangle,
  stack,
  strip,
  textsOf,
} from './support/scenes';

const MENU_ROWS = DISHES.map(([dish], index) => `${dish}  ${priceOf(index)}`);

describe('wrapped text', () => {
  test.each([
    [['Bitte nicht', 'aus dem Fenster', 'lehnen'], 'Bitte nicht aus dem Fenster lehnen'],
    [
      ['Bitte das Gepäck nicht unbeauf-', 'sichtigt lassen.'],
      'Bitte das Gepäck nicht unbeaufsichtigt lassen.',
    ],
    [['Rue Saint-', 'Honoré'], 'Rue Saint-Honoré'],
    [['Gambas al', 'ajillo'], 'Gambas al ajillo'],
    [['SALIDA DE', 'EMERGENCIA'], 'SALIDA DE EMERGENCIA'],
    [['関係者以外の', '立入を禁止します'], '関係者以外の立入を禁止します'],
    [['Multa de 200 €', 'por fumar aquí'], 'Multa de 200 € por fumar aquí'],
  ])('%j is one block', (lines, sentence) => {
    expect(textsOf(stack(lines, 100, 100))).toEqual([sentence]);
  });

  test.each([
    [['Pollo', 'Gambas al ajillo', 'Flan']],
    [['pan', 'leche', 'huevos']],
    [['禁煙', '会計']],
    [['1. Abra la puerta', '2. Pulse el botón']],
    [['POLLO ASADO', 'SOPA', 'FLAN CASERO', 'HELADO']],
  ])('the items of %j stay apart', (items) => {
    expect(textsOf(stack(items, 100, 100))).toEqual(items);
  });

  test('lines are not joined around a number that stays in sight', () => {
    const street = line('Avenida de la Constitución, 24,', 100, 100);
    const rest = [line('#41', 100, 142), line('Sevilla, provincia', 260, 142)];
    const texts = blocksOf(groupLines([street, ...rest])).map(({ text }) => text);
    expect(texts).toContain(street.text);
  });

  test('a heading is not joined to the smaller text under it', () => {
    const lines = [line('Aviso', 100, 100, { size: 60 }), line('cerrado por vacaciones', 100, 180)];
    expect(textsOf(lines)).toEqual(['Aviso', 'cerrado por vacaciones']);
  });

  test('a rule parts two cells, and a stroke as tall as the print does not', () => {
    const cells = [
      { text: '内用', corners: rectangle(100, 100, 160, 80) },
      { text: '外帶', corners: rectangle(280, 100, 160, 80) },
    ];
    const lineDownTo = (bottom) => (x, y) =>
      x > 266 && x < 272 && y > 104 && y < bottom ? 0 : 0xffffff;
    expect(textsOf(cells, lineDownTo(400))).toEqual(['内用', '外帶']);
    expect(textsOf(cells, lineDownTo(180))).toEqual(['内用外帶']);
  });

  test('a word stretched across a column is closed up', () => {
    const glyphs = [...'삼계탕'].map((glyph, index) => line(glyph, 100 + 110 * index, 100));
    expect(textsOf([...glyphs, line('12,000', 500, 100), line('M E N U', 100, 400)])).toEqual([
      '삼계탕  12,000',
      'MENU',
    ]);
  });
});

describe('prices', () => {
  test('each dish keeps its own price, whatever order the reader gives them in', () => {
    const dishes = stack(['Sopa de ajo', 'Pulpo a la gallega', 'Flan'], 100, 100);
    const prices = stack(['6,50', '14,00', '5,00'], 800, 100, { anchor: 1 });
    expect(textsOf([...prices.reverse(), ...dishes])).toEqual([
      'Sopa de ajo  6,50',
      'Pulpo a la gallega  14,00',
      'Flan  5,00',
    ]);
  });

  test('a column of prices printed half a row low still matches its dishes', () => {
    const dishes = stack(
      DISHES.map(([dish]) => dish),
      100,
      100,
    );
    const prices = stack(
      DISHES.map((_, index) => priceOf(index)),
      800,
      123,
      { anchor: 1 },
    );
    expect(textsOf([...dishes, ...prices])).toEqual(MENU_ROWS);
  });

  test('a dish or a price that was not read does not shift the rows after it', () => {
    const dishes = stack(['Pollo', 'Sopa', 'Flan', 'Helado'], 100, 134, { pitch: 34 });
    const prices = stack(['9,00', '8,00', '7,00', '6,00'], 500, 100, { pitch: 34 });
    expect(textsOf([...dishes, ...prices])).toEqual(
      expect.arrayContaining(['9,00', 'Pollo  8,00', 'Sopa  7,00', 'Flan  6,00', 'Helado']),
    );
  });

  test('a description stays under its dish, and gets no price', () => {
    const lines = [0, 1].flatMap((index) => [
      line(DISHES[index][0], 100, 100 + 90 * index),
      line(priceOf(index), 700, 100 + 90 * index),
      line('con pan y alioli', 100, 138 + 90 * index, { size: 22 }),
    ]);
    expect(textsOf(lines)).toEqual([
      MENU_ROWS[0],
      'con pan y alioli',
      MENU_ROWS[1],
      'con pan y alioli',
    ]);
  });

  test('two sizes, a price before its dish and a price under its dish are all tied', () => {
    expect(
      textsOf([line('Vino tinto', 100, 100), line('3,00', 500, 100), line('14,00', 700, 100)]),
    ).toEqual(['Vino tinto  3,00  14,00']);
    expect(
      textsOf([...stack(['6,50', '5,00'], 100, 100), ...stack(['Sopa', 'Flan'], 220, 100)]),
    ).toEqual(['Sopa  6,50', 'Flan  5,00']);
    expect(
      textsOf(stack(['Sopa de ajo', '6,50 €', 'Flan casero', '5,00 €'], 500, 100, { anchor: 0.5 })),
    ).toEqual(['Sopa de ajo  6,50 €', 'Flan casero  5,00 €']);
  });

  test.each([
    ['Menú del día 12,50 €', ['Menú del día', '12,50 €']],
    ['Sopa de ajo ........ 6', ['Sopa de ajo', '6']],
    ['Ramen ラーメン ¥900', ['Ramen ラーメン', '¥900']],
    ['牛肉麵120元', ['牛肉麵', '120元']],
    ['Борщ 350 ₽', ['Борщ', '350 ₽']],
    ['ผัดไทย 80', ['ผัดไทย', '80']],
    ['Phở bò 65.000 đồng', ['Phở bò', '65.000 đồng']],
    ['Sopa 6,50 Flan 5,00', ['Sopa', '6,50', 'Flan', '5,00']],
    ['Cerveza 0,33 l 2,50', ['Cerveza 0,33 l', '2,50']],
    ['Abierto hasta las 23:30', ['Abierto hasta las 23:30']],
    ['Se cobran 2,50 € por cada bolsa', ['Se cobran 2,50 € por cada bolsa']],
    ['Vitamina B12', ['Vitamina B12']],
  ])('%s is cut into %j', (text, parts) => {
    expect(splitAtPrices(text, false).map((span) => span.text)).toEqual(parts);
  });

  test('blocks without words are not sent', () => {
    const rows = groupLines(
      stack(['14,00', '¥900', '→', '12:30', 'Flan'], 100, 100, { pitch: 200 }),
    );
    expect(chooseBlocks(rows).sent.map(({ text }) => text)).toEqual(['Flan']);
  });
});

describe('reading order', () => {
  test('columns are read one after the other, under the heading across them', () => {
    const lines = [line('Restaurante La Marina', 1000, 560, { size: 60, anchor: 0.5 }), ...menu(2)];
    expect(textsOf(lines)).toEqual(['Restaurante La Marina', ...MENU_ROWS]);
  });

  test('a tilted or leaning menu reads the same as a straight one', () => {
    const lean = fc.integer({ min: -20, max: 20 }).map((percent) => percent / 100);
    fc.assert(
      fc.property(
        fc.integer({ min: -30, max: 30 }),
        lean,
        lean,
        fc.constantFrom(1, 2),
        (degrees, x, y, columns) => {
          expect(textsOf(photographed(menu(columns), { degrees, lean: [x, y] }))).toEqual(
            MENU_ROWS,
          );
        },
      ),
      { seed: 1, numRuns: 40 },
    );
  });

  test.each([90, 180, 270])('a menu that needs a turn of %i degrees reads the same', (rotation) => {
    const lines = photographed(menu(2), { degrees: -rotation });
    const upright = turnUpright({ width: 2000, height: 2000, rotation, lines });
    expect(upright.lines[0].corners[0].map(Math.round)).toEqual(menu(2)[0].corners[0]);
    expect(textsOf(upright.lines)).toEqual(MENU_ROWS);
  });

  test('wall strips are listed from right to left, each with the price at its foot', () => {
    const lines = [
      strip('枝豆', 100, 100),
      strip('焼き鳥', 160, 100),
      strip('三百円', 100, 430, 40, 120),
      strip('五百円', 160, 430, 40, 120),
    ];
    expect(textsOf(lines)).toEqual(['焼き鳥  五百円', '枝豆  三百円']);
  });

  test('an Arabic menu starts at the right, with prices on the left of their dishes', () => {
    const column = (dishes, prices, right) => [
      ...stack(dishes, right, 100, { anchor: 1 }),
      ...stack(prices, right - 400, 100),
    ];
    const lines = [
      ...column(['شاي', 'قهوة'], ['5', '8'], 500),
      ...column(['حمص', 'فلافل'], ['12', '15'], 1000),
    ];
    expect(textsOf(lines)).toEqual(['حمص  12', 'فلافل  15', 'شاي  5', 'قهوة  8']);
  });
});

test('the largest print is sent first, and text past the limit is left out from the end', () => {
  const sentences = Array.from(
    { length: 250 },
    (_, index) => `${index % 9}) ${'palabra '.repeat(12)}`,
  );
  const rows = groupLines([
    ...stack(sentences, 0, 0),
    line('Aviso', 0, -200, { size: 20 }),
    line('Normas', 0, -100, { size: 70 }),
  ]);
  const { sent, leftOut } = chooseBlocks(rows);
  expect([sent[0].text, sent.at(-1).text]).toEqual(['Normas', 'Aviso']);
  expect(sent.map(({ text }) => text).join('').length).toBeLessThanOrEqual(20_000);
  expect([sent.length + leftOut.length, leftOut.at(-1)]).toEqual([252, rows.at(-1).block]);
});

test('no letter or digit is lost or repeated, wherever the lines lie', () => {
  const word = fc.constantFrom(
    'Sopa',
    'de',
    'ajo-',
    '6,50',
    '€',
    '12',
    '...',
    'ラーメン',
    '禁',
    'شاي',
    'FIN.',
    '(2)',
  );
  const place = fc.integer({ min: 0, max: 400 });
  const anyLine = fc.tuple(
    fc.array(word, { minLength: 1, maxLength: 5 }),
    place,
    place,
    fc.integer({ min: 5, max: 300 }),
    fc.integer({ min: 5, max: 80 }),
  );
  const glyphs = (items) =>
    items
      .flatMap(({ text }) => text.match(/[\p{L}\p{N}]/gu) ?? [])
      .sort()
      .join('');
  fc.assert(
    fc.property(fc.array(anyLine, { maxLength: 15 }), (drawn) => {
      // A reader's duplicate is rightly dropped, so no line here repeats another.
      const lines = drawn.map(([words, ...box], index) => ({
        text: `${'αβγδεζηθικλμνξο'[index]}${words.join(' ')}`,
        corners: rectangle(...box),
      }));
      expect(glyphs(blocksOf(groupLines(lines)))).toBe(glyphs(lines));
    }),
    { seed: 2, numRuns: 100 },
  );
});

test('the dots that lead to a price are part of neither dish nor price', () => {
  const rows = [
    ['Sopa de ajo .', '.180,00'],
    ['Cocido ..', '…15,00 €.'],
    ['Pan y mant.', '.99'],
    ['Flan…', '.. 4,-'],
  ].flatMap(([dish, price], row) => [
    line(dish, 100, 100 + 60 * row),
    line(price, 700, 100 + 60 * row, { anchor: 1 }),
  ]);
  expect(textsOf(rows)).toEqual([
    'Sopa de ajo  180,00',
    'Cocido  15,00 €',
    'Pan y mant.  .99',
    'Flan  4,-',
  ]);
});

test('a price that was read without a space before it is still a price', () => {
  expect(textsOf([line('Rabo de toro12.00', 100, 100)])).toEqual(['Rabo de toro  12.00']);
});
