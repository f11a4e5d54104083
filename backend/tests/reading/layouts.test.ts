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

    if (engine !== 'PP-OCRv6') return;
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
