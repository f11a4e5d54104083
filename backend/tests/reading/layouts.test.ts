import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { groupLines, rowText } from '@/modules/camera/logic/blocks';
import { draw } from './drawing';
import { assertReads, ENGINES, useReader } from './support';

const font = 'Noto Sans CJK KR';
const rowY = (row) => 150 + row * 52;
const priced = (names) => names.map((name, row) => [name, `${row + 4},500`]);
const price = (text, row) => ({ text, x: 760, y: rowY(row), size: 36, anchor: 'end' });

const RULED = priced([
  '돼지갈비',
  '해물파전',
  '순두부찌개',
  '고등어구이',
  '불고기덮밥',
  '감자튀김',
]);
const DOTTED = [
  ['Cordero asado', '110,00'],
  ['Pan con tomate', '1,10'],
  ['Arroz negro', '11,00'],
  ['Lubina entera', '117,50'],
  ['Tarta de queso', '11,95'],
  ['Vino de la casa', '111,00'],
];
const JUSTIFIED = priced(['보리차', '녹차', '우유', '사이다', '주스', '커피']);

for (const engine of ENGINES) {
  describe(`Layouts read by ${engine}`, () => {
    const read = useReader(engine);

    test('a ruled table is read by its rows, without its rules', async () => {
      const lines = RULED.flatMap(([text, cost], row) => [
        { text, font, x: 150, y: rowY(row), size: 34 },
        price(cost, row),
      ]);
      const rules = RULED.map((_, row) => `M142 ${rowY(row) - 39}h628v52h-628zm500 0v52`).join('');
      assertReads(await read(await draw(lines, { tilt: 4, rules }), 'ko'), RULED.flat());
    });

    test('prices keep every digit after leader dots', async () => {
      const lines = DOTTED.map(([dish, cost], row) => {
        const text = dish + cost.padStart(44 - dish.length, '.');
        return { text, font: 'DejaVu Serif Condensed', x: 120, y: rowY(row), size: 30 };
      });
      const recognition = await read(await draw(lines, { tilt: -3 }), 'es');
      assert.deepEqual(
        groupLines(recognition.lines).map(({ block, prices }) => [block.text, prices[0]?.text]),
        DOTTED,
      );
    });

    test('a won sign is part of its price, not of its dish', async () => {
      const lines = RULED.map(([dish, cost], row) => {
        return { text: `${dish} ₩${cost}`, font, x: 150, y: rowY(row), size: 34 };
      });
      const rows = groupLines((await read(await draw(lines), 'ko')).lines);
      assert.deepEqual(
        rows.map(({ prices }) => prices[0]?.text.replace('W', '₩')),
        RULED.map(([, cost]) => `₩${cost}`),
      );
    });

    if (engine !== 'PP-OCRv6') return;
    test('an ellipsis and small type are not taken for leaders', async () => {
      const texts = ['Un momento... ya vamos con su mesa', 'no somos unos camareros comunes'];
      const lines = texts.map((text, row) => ({ text, x: 200, y: rowY(row), size: 15 }));
      assertReads(await read(await draw(lines), 'es'), texts);
    });

    test('short names spread to one width stay in their rows', async () => {
      const lines = JUSTIFIED.flatMap(([name, cost], row) => [
        ...[...name].map((text, at) => {
          return { text, font, x: 300 + (at * 130) / (name.length - 1), y: rowY(row), size: 42 };
        }),
        price(cost, row),
      ]);
      const recognition = await read(await draw(lines), 'ko');
      assert.deepEqual(
        groupLines(recognition.lines).map((row) => rowText(row).replace(/\s/g, '')),
        JUSTIFIED.map((row) => row.join('')),
      );
    });
  });
}
