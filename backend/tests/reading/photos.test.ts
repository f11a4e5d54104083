import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import sharp from 'sharp';
import { groupLines, rowText, turnUpright } from '@/modules/camera/logic/blocks';
import { draw, inkBox, PAGE, textures, turned } from './drawing';
import { assertReads, ENGINES, lineSaying, useReader } from './support';

const DISHES = [
  ['Sopa de verduras', '6,50'],
  ['Tortilla de patatas', '8,90'],
  ['Pescado a la plancha', '14,20'],
];
const MENU = DISHES.flatMap(([dish, price], row) => [
  { text: dish, x: 130, y: 230 + row * 80 },
  { text: price, x: 770, y: 230 + row * 80, anchor: 'end' },
]);
const BOXES = await Promise.all(MENU.map(inkBox));
const menu = await draw(MENU);

/** Every line was read where it was drawn. `toPage` undoes what was done to the page. */
function assertMenu(recognition, toPage = (point) => point) {
  assertReads(recognition, DISHES.flat());
  MENU.forEach(({ text }, index) => {
    const { left, top, right, bottom } = BOXES[index];
    const drawn = [
      [left, top],
      [right, top],
      [right, bottom],
      [left, bottom],
    ];
    const found = lineSaying(recognition, text).corners.map(toPage);
    // Readers leave a margin round the ink.
    const near = found.every(([x, y], at) => Math.hypot(x - drawn[at][0], y - drawn[at][1]) < 28);
    assert.ok(near, `"${text}" is at ${found.flat().map(Math.round)}, not ${drawn}`);
  });
}

/** How a camera stores an upright scene under each EXIF orientation: a turn, then a mirror. */
const STORED = [
  [1, 0],
  [2, 0, true],
  [3, 180],
  [4, 180, true],
  [5, 90, true],
  [6, 270],
  [7, 270, true],
  [8, 90],
];

const FORMATS = {
  'a transparent PNG': () => draw(MENU, { ground: 'none' }),
  'white text on a transparent PNG': () => draw(MENU, { ground: 'none', ink: 'white' }),
  WebP: () => sharp(menu).webp().toBuffer(),
  'a grey JPEG': () => sharp(menu).toColourspace('b-w').jpeg().toBuffer(),
  'a CMYK JPEG': () => sharp(menu).toColourspace('cmyk').jpeg().toBuffer(),
  'a 16-bit PNG': () => sharp(menu).toColourspace('rgb16').png().toBuffer(),
  'chalk on a blackboard': () => draw(MENU, { ground: '#1d2622', ink: '#e8e8e0' }),
  'a dim, blurred photo': () =>
    sharp(menu).linear(0.25, 10).blur(1.2).jpeg({ quality: 60 }).toBuffer(),
};

for (const engine of ENGINES) {
  describe(`Photos read by ${engine}`, () => {
    const read = useReader(engine);

    test('a menu gives each line with its corners, and each price with its dish', async () => {
      const recognition = await read(menu, 'es');
      assert.deepEqual({ ...recognition, lines: [] }, { ...PAGE, rotation: 0, lines: [] });
      assertMenu(recognition);
      const rows = groupLines(recognition.lines).map((row) => ({ text: rowText(row) }));
      for (const pair of DISHES) lineSaying({ lines: rows }, pair.join(' '));
    });

    for (const [orientation, turn, mirrored] of STORED) {
      test(`EXIF orientation ${orientation} is applied`, async () => {
        const stored = sharp(await sharp(menu).rotate(turn).toBuffer()).flop(!!mirrored);
        const file = await sharp(await stored.toBuffer())
          .withMetadata({ orientation })
          .jpeg()
          .toBuffer();
        const recognition = await read(file, 'es');
        assert.deepEqual({ ...recognition, lines: [] }, { ...PAGE, rotation: 0, lines: [] });
        assertMenu(recognition);
      });
    }

    for (const [turn, lang] of [
      [90, 'es'],
      [180, 'es'],
      [180, 'auto'],
      [270, 'auto'],
    ]) {
      test(`a photo turned by ${turn} degrees is righted, as ${lang}`, async () => {
        const recognition = await read(await sharp(menu).rotate(turn).toBuffer(), lang);
        assert.equal(recognition.rotation, 360 - turn);
        assertMenu(turnUpright(recognition));
      });
    }

    for (const tilt of [-6, 15, -30]) {
      test(`corners follow a tilt of ${tilt} degrees`, async () => {
        assertMenu(await read(await draw(MENU, { tilt }), 'es'), (point) => turned(point, -tilt));
      });
    }

    for (const [name, make] of Object.entries(FORMATS)) {
      test(`${name} reads like a clean one`, async () =>
        assertMenu(await read(await make(), 'es')));
    }

    test('100 megapixels give corners in the pixels of the original', async () => {
      const scale = 14;
      const huge = sharp(menu).resize({ width: PAGE.width * scale, kernel: 'nearest' });
      const recognition = await read(await huge.jpeg({ optimiseCoding: false }).toBuffer(), 'es');
      assert.equal(recognition.width, PAGE.width * scale);
      assertMenu(recognition, ([x, y]) => [x / scale, y / scale]);
    });

    for (const texture of textures) {
      test(`no words are invented from ${texture.name}`, async () => {
        assert.deepEqual((await read(await texture.draw())).lines, []);
      });
    }

    test('a blank page, a single pixel and a sliver have no text', async () => {
      for (const [width, height] of [
        [800, 600],
        [1, 1],
        [9_000, 2],
        [9, 2_500],
      ]) {
        const blank = sharp({ create: { width, height, channels: 3, background: 'white' } });
        const recognition = await read(await blank.png().toBuffer());
        assert.deepEqual(recognition, { width, height, rotation: 0, lines: [] });
      }
    });
  });
}
