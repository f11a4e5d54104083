import fc from 'fast-check';
import { turnUpright } from '../logic/blocks';
import { contrast, readable } from '../logic/colours';
import { LEADING } from '../logic/fit-text';
import { boundsOf, boxFromCorners, cornersOf, sharedArea } from '../logic/geometry';
import { deviceLines, toRecognizedLines } from '../logic/ml-kit-lines';
import { turnNeeded } from '../logic/ml-kit-merge';
import { evenType } from '../logic/plates';
import { toRgb } from '../logic/print';
import { textWidth } from '../logic/text-width';
import {
  keepInView,
  toPhotoPoint,
  UNZOOMED,
  viewportFor,
  zoomAt,
  zoomOnto,
} from '../logic/viewport';
import { mlKitResult } from './support/ml-kit-shape';
import {
  collisions,
  DISHES,
  intersectionOverUnion,
  line,
  menu,
  overlay,
  PHOTO,
  photographed,
  rectangle,
  stack,
  strip,
} from './support/scenes';

const inEnglish = (text) => new Map(DISHES).get(text);

function fromMlKit(platform) {
  return (lines) => {
    const read = deviceLines(mlKitResult(lines, platform));
    const rotation = turnNeeded(read);
    return { rotation, lines: toRecognizedLines(read, rotation === 0) };
  };
}

describe.each([
  ['the backend', (lines, rotation) => ({ lines, rotation })],
  ['ML Kit on Android', fromMlKit('android')],
  ['ML Kit on iOS', fromMlKit('ios')],
])('from the lines of %s', (_reader, read) => {
  test('plates lie on their text and on nothing else, at any tilt, lean and orientation', () => {
    const scores = [];
    for (const columns of [1, 2]) {
      for (const degrees of [-30, 0, 12]) {
        for (const lean of [
          [0, 0],
          [0.2, 0],
          [-0.1, 0.25],
        ]) {
          for (const rotation of [0, 90, 180, 270]) {
            const page = menu(columns, columns === 1 ? 38 : 56);
            const taken = photographed(page, { degrees: degrees - rotation, lean });
            const result = overlay(
              turnUpright({ ...PHOTO, ...read(taken, rotation) }).lines,
              inEnglish,
            );
            expect(collisions(result)).toEqual([]);
            for (const { text, corners } of photographed(page, { degrees, lean })) {
              const plate = result.plates.find(({ source }) => source === text);
              if (inEnglish(text))
                scores.push(plate ? intersectionOverUnion(plate.box, boxFromCorners(corners)) : 0);
            }
          }
        }
      }
    }
    expect(scores.filter((score) => score >= 0.7).length / scores.length).toBeGreaterThanOrEqual(
      0.95,
    );
  });
});

test('whatever the lines and translations, plates hold their text and never collide', () => {
  const place = fc.integer({ min: 700, max: 1300 });
  const anyLine = fc
    .tuple(
      fc.constantFrom('Sopa de ajo', 'con pan', '6,50', '禁煙', 'Flan 5,00 €'),
      place,
      place,
      fc.integer({ min: 12, max: 70 }),
      fc.integer({ min: -40, max: 40 }),
    )
    .map(
      ([text, x, y, size, degrees]) => photographed([line(text, x, y, { size })], { degrees })[0],
    );
  fc.assert(
    fc.property(
      fc.array(anyLine, { maxLength: 25 }),
      fc.lorem({ maxCount: 20 }),
      (lines, translation) => {
        const result = overlay(lines, () => translation);
        expect(collisions(result)).toEqual([]);
        for (const { box, lines: set, fontSize, cut } of result.plates) {
          expect(Math.max(...set.map(textWidth)) * fontSize).toBeLessThanOrEqual(box.width + 0.01);
          expect(set.length * fontSize * LEADING).toBeLessThanOrEqual(box.height + 0.01);
          if (!cut) expect(set.join(' ')).toBe(translation);
        }
      },
    ),
    { seed: 3, numRuns: 60 },
  );
});

describe('tight rows', () => {
  const rows = stack(['禁煙', '会計'], 100, 100, { pitch: 34 });

  test('take a longer translation without overlapping', () => {
    const result = overlay(rows, (text) => (text === '禁煙' ? 'Rauchen verboten' : 'Rechnung'));
    expect(collisions(result)).toEqual([]);
    expect(result.plates.map(({ lines }) => lines.join(' '))).toEqual([
      'Rauchen verboten',
      'Rechnung',
    ]);
  });

  test('cut what cannot fit, rather than set it too small to read', () => {
    const result = overlay(rows, () => 'Das Rauchen ist im ganzen Haus verboten. '.repeat(12));
    expect(collisions(result)).toEqual([]);
    for (const { cut, lines, fontSize } of result.plates) {
      expect([cut, lines.at(-1).at(-1)]).toEqual([true, '…']);
      expect(fontSize).toBeGreaterThanOrEqual(10);
    }
  });
});

test('wall strips get whole words at a readable size', () => {
  const result = overlay([strip('枝豆', 100, 100), strip('焼き鳥', 150, 100)], (text) =>
    text === '枝豆' ? 'Green soybeans' : 'Grilled chicken',
  );
  expect(collisions(result)).toEqual([]);
  expect(result.plates.map(({ lines }) => lines.join(' '))).toEqual([
    'Grilled chicken',
    'Green soybeans',
  ]);
  for (const { fontSize } of result.plates) expect(fontSize).toBeGreaterThan(18);
});

test('an Arabic translation stays where the dish was, and leaves its price showing', () => {
  const printed = line('Menú del día 12,50 €', 100, 100);
  const price = boxFromCorners(line('12,50 €', printed.corners[1][0], 100, { anchor: 1 }).corners);
  const { plates } = overlay([printed], () => 'قائمة اليوم');
  expect(plates.map(({ lines }) => lines)).toEqual([['قائمة اليوم']]);
  expect(sharedArea(plates[0].box, price)).toBe(0);
  expect(boundsOf(cornersOf(plates[0].box)).left).toBeCloseTo(100, -1);
});

describe('a dish and its price on one line', () => {
  const CELL = 24;
  /** A till's fixed-width print: each glyph is a block of ink in its own cell. */
  function till(text) {
    const colourAt = (x, y) => {
      const glyph = text[Math.floor((x - 100) / CELL)] ?? ' ';
      const inCell = (x - 100) % CELL;
      return glyph !== ' ' && y > 108 && y < 140 && inCell > 4 && inCell < 18 ? 0 : 0xffffff;
    };
    const lines = [{ text, corners: rectangle(100, 100, CELL * text.length, 48) }];
    return overlay(lines, () => 'A MUCH LONGER NAME FOR THE SAME DISH', colourAt).plates;
  }

  test.each(['MERLUZA A LA VASCA 15.10', 'PIL PIL 111.10', 'MOMO WOK 1.10', 'iii lili 88.00'])(
    'in %s, the plate ends in the space between them',
    (text) => {
      const space = 100 + CELL * text.lastIndexOf(' ');
      const { right } = boundsOf(cornersOf(till(text)[0].box));
      expect(right).toBeGreaterThanOrEqual(space - 6);
      expect(right).toBeLessThanOrEqual(space + CELL + 4);
    },
  );

  test('a price of one digit stays in sight before a wide margin', () => {
    const printed = line('Tortilla de patatas 1', 100, 100, { size: 40 });
    const end = printed.corners[1][0];
    const inked = (x) => (x < end - 30 ? x > 100 && x % 12 < 8 : x > end - 14 && x < end - 4);
    const colourAt = (x, y) => (inked(x) && y > 108 && y < 140 ? 0 : 0xffffff);
    const padded = { ...printed, corners: rectangle(100, 100, end - 100 + 18, 48) };
    const lines = [padded, ...stack(['Sopa 6', 'Flan 5'], 100, 400)];
    const { plates } = overlay(lines, () => 'Omelette with potatoes and onions', colourAt);
    expect(boundsOf(cornersOf(plates[0].box)).right).toBeLessThanOrEqual(end - 14);
  });

  test('a price that starts before its estimated place keeps its first digit', () => {
    const lines = [{ text: 'Sopa de ajo 11,10', corners: rectangle(100, 100, 400, 48) }];
    const [{ box }] = overlay(lines, () => 'Soup').figures;
    const first = box.x - box.width / 2 - 3;
    const colourAt = (x, y) => {
      const inked = x < first ? x < first - 20 && x % 12 < 8 : (x - first) % 18 < 8;
      return inked && x > 100 && x < 500 && y > 108 && y < 140 ? 0 : 0xffffff;
    };
    const { plates } = overlay(lines, () => 'A much longer name for the same dish', colourAt);
    expect(boundsOf(cornersOf(plates[0].box)).right).toBeLessThanOrEqual(first);
  });
});

test('a plate covers the first glyph where the reader cut through it', () => {
  const colourAt = (x, y) =>
    x > 100 && x < 340 && y > 108 && y < 152 && (x - 100) % 60 < 45 ? 0 : 0xffffff;
  const { plates } = overlay(
    [{ text: '계란찜밥', corners: rectangle(118, 100, 222, 60) }],
    () => 'Egg',
    colourAt,
  );
  expect(boundsOf(cornersOf(plates[0].box)).left).toBeLessThanOrEqual(100);
});

describe('a ruled table whose boxes run into one another', () => {
  const [TOP, PITCH] = [100, 80];
  const rows = ['紅燒牛肉麵', '鮮蝦餛飩湯', '香菇肉羹飯'].map((text, row) => ({
    text,
    corners: rectangle(100, TOP + row * PITCH - [4, 16, 8][row], 300, 100),
  }));
  const colourAt = (x, y) => {
    const depth = (y - TOP + PITCH) % PITCH;
    const glyph = x > 110 && x < 390 && x % 14 < 5 && depth > 12 && depth < 72;
    return glyph || depth < 4 || x < 90 || (x > 410 && x < 420) ? 0 : 0xffffff;
  };
  const { plates } = overlay(rows, () => 'Braised beef noodle soup with greens', colourAt);

  test('keeps each plate in its cell, over all of its print', () => {
    expect(plates).toHaveLength(rows.length);
    plates.forEach(({ box }, row) => {
      const { top, bottom } = boundsOf(cornersOf({ ...box, y: box.y - TOP - row * PITCH }));
      expect(top).toBeGreaterThan(2);
      expect(top).toBeLessThan(12);
      expect(bottom).toBeGreaterThan(72);
      expect(bottom).toBeLessThan(PITCH + 2);
    });
  });

  test('leaves more space between wrapped dishes than between their lines', () => {
    for (const { lines, fontSize } of plates) {
      expect(lines.length).toBeGreaterThan(1);
      expect(PITCH / (fontSize * LEADING) - lines.length).toBeGreaterThan(1 / 3);
    }
  });
});

test('the padding of a price under a dish leaves none of the dish showing', () => {
  const lines = [
    { text: 'Menú del día', corners: rectangle(100, 100, 400, 100) },
    { text: '12,50 €', corners: rectangle(180, 168, 240, 110) },
  ];
  const inRow = (y) => (y > 120 && y < 184) || (y > 196 && y < 256);
  const colourAt = (x, y) => (x > 110 && x < 490 && x % 14 < 5 && inRow(y) ? 0 : 0xffffff);
  const { bottom } = boundsOf(cornersOf(overlay(lines, () => 'Set menu', colourAt).plates[0].box));
  expect(bottom).toBeGreaterThanOrEqual(184);
  expect(bottom).toBeLessThanOrEqual(196);
});

test('an accent at the edge of a tight box is covered', () => {
  const inRow = (y) => (y > 99 && y < 110) || (y > 118 && y < 200);
  const colourAt = (x, y) => (x > 100 && x < 500 && x % 14 < 5 && inRow(y) ? 0 : 0xffffff);
  const lines = [{ text: 'ÉTÉ À NÎMES', corners: rectangle(100, 100, 400, 100) }];
  const [{ box }] = overlay(lines, () => 'Summer', colourAt).plates;
  expect(boundsOf(cornersOf(box)).top).toBeLessThanOrEqual(99);
});

test('print that fills the photo gets a plate inside it', () => {
  const lines = [{ text: 'Gran liquidación', corners: rectangle(0, 0, PHOTO.width, 300) }];
  const [{ box }] = overlay(lines, () => 'Great clearance sale').plates;
  const { left, top, right } = boundsOf(cornersOf(box));
  expect(Math.min(left, top, PHOTO.width - right)).toBeGreaterThanOrEqual(0);
});

test('a page of prose is set in one weight, and its list items from their numbers', () => {
  const full = 'Los viajeros deben conservar su billete hasta la salida de la';
  const items = [1, 2, 3].flatMap((number) => [
    line(`${number}. ${full}`, 1200, 100 + 120 * number, { anchor: 1 }),
    line(full.toLowerCase(), 1200, 140 + 120 * number, { anchor: 1 }),
  ]);
  const { plates } = overlay([line('Notas:', 200, 100), ...items], (text) => text);
  expect(plates.map(({ weight }) => weight)).toEqual(Array(4).fill('regular'));
  expect(plates.slice(1).map(({ align }) => align)).toEqual(Array(3).fill('left'));
});

test('a list keeps its margin and nearly one size of type, whatever the lengths', () => {
  const { plates } = overlay(menu(1), (text) => (text.length % 3 ? `${text} of the day` : 'Tea'));
  const evened = plates.map(evenType(plates));
  const spread = (values) => Math.max(...values) - Math.min(...values);
  expect(spread(evened.map(({ box }) => box.x - box.width / 2))).toBeLessThan(1);
  expect(spread(evened.map(({ fontSize }) => fontSize))).toBeLessThan(5);
});

describe('colours', () => {
  const [GREEN, YELLOW, SKY] = [0x0a5032, 0xfadc28, 0xa0c8fa];
  const sign = [{ text: 'Salida', corners: rectangle(500, 500, 200, 60) }];
  const colourAt = (x, y) => {
    if (x < 440 || x > 760 || y < 470 || y > 590) return SKY;
    return x > 505 && x < 695 && y > 510 && y < 550 && x % 12 < 4 ? YELLOW : GREEN;
  };

  test('a plate takes the ground and the ink of its sign', () => {
    const [{ paint }] = overlay(sign, () => 'Exit', colourAt).plates;
    expect(paint.grounds).toEqual([GREEN, GREEN, GREEN].map(toRgb));
    expect(contrast(paint.ink, toRgb(YELLOW))).toBeLessThan(1.3);
    expect(paint.ink[2]).toBeLessThan(80);
  });

  test('a longer translation stays within the sign', () => {
    const [{ box }] = overlay(sign, () => 'Emergency exit this way', colourAt).plates;
    expect(cornersOf(box).map((corner) => colourAt(...corner))).toEqual([
      GREEN,
      GREEN,
      GREEN,
      GREEN,
    ]);
  });

  test('print that is half ink takes the ground of the rest of its page', () => {
    const page = stack(['Sopa de ajo', 'Pollo asado', 'Pan con ajo'], 100, 100, { pitch: 100 });
    const inked = (x, y) => (y > 280 ? x % 11 < 6 : y % 100 > 8 && y % 100 < 28 && x % 11 < 3);
    const { plates } = overlay(
      page,
      () => 'Soup',
      (x, y) => (inked(x, y) ? 0x202020 : 0xffffff),
    );
    expect(plates.map(({ paint }) => paint.grounds[1])).toEqual(page.map(() => [255, 255, 255]));
  });

  test('a badge keeps its light print on a page of dark print', () => {
    const RED = 0xc22939;
    const page = stack(['Sopa de ajo', 'Pollo asado', 'Pan con ajo'], 100, 100, { pitch: 100 });
    const badge = { text: 'Oferta', corners: rectangle(600, 600, 200, 60) };
    const printed = (x, y) => {
      if (x < 500) return y % 100 > 8 && y % 100 < 28 && x % 11 < 3 ? 0x202020 : 0xffffff;
      return Math.abs(y - 630) > 28 || (Math.abs(y - 630) < 16 && x % 11 < 4) ? 0xffffff : RED;
    };
    const { plates } = overlay([...page, badge], () => 'Deal', printed);
    expect(plates.at(-1).paint).toMatchObject({
      grounds: [RED, RED, RED].map(toRgb),
      ink: [255, 255, 255],
    });
  });

  test('any print is given AA contrast', () => {
    const channel = fc.integer({ min: 0, max: 255 });
    const colour = fc.tuple(channel, channel, channel);
    fc.assert(
      fc.property(fc.tuple(colour, colour, colour), colour, (grounds, ink) => {
        const paint = readable({ grounds, ink });
        for (const ground of paint.grounds)
          expect(contrast(paint.ink, ground)).toBeGreaterThanOrEqual(4.5);
      }),
      { seed: 4, numRuns: 500 },
    );
  });
});

test.each([[{ width: 390, height: 700 }], [{ width: 800, height: 300 }]])(
  'in a view of %j, zooming keeps what is under the fingers there',
  (view) => {
    const viewport = viewportFor(view, { width: 2000, height: 1500 });
    const centre = [view.width / 2, view.height / 2];
    expect(toPhotoPoint(centre, UNZOOMED, viewport)).toEqual([1000, 750]);
    const fingers = [centre[0] + 30, centre[1] - 20];
    const zoomed = zoomAt(UNZOOMED, 3, fingers, viewport);
    const rounded = (zoom) => toPhotoPoint(fingers, zoom, viewport).map(Math.round);
    expect([zoomed.scale, rounded(zoomed)]).toEqual([3, rounded(UNZOOMED)]);
    const dragged = keepInView({ scale: 3, x: 9999, y: 9999 }, viewport);
    expect(toPhotoPoint([0, 0], dragged, viewport).map((at) => Math.abs(Math.round(at)))).toEqual([
      0, 0,
    ]);
  },
);

test('a sign opens zoomed only if its print is small', () => {
  const viewport = viewportFor({ width: 400, height: 600 }, PHOTO);
  const text = { left: 600, top: 600, right: 1400, bottom: 1400 };
  expect(zoomOnto(text, 40, viewport).scale).toBeGreaterThan(2);
  expect(zoomOnto(text, 150, viewport)).toEqual(UNZOOMED);
});

test('a long screenshot opens at its top, as wide as the view, and stays there', () => {
  const viewport = viewportFor({ width: 390, height: 600 }, { width: 600, height: 4000 });
  const zoom = zoomOnto({ left: 30, top: 40, right: 570, bottom: 3950 }, 30, viewport);
  const topRight = toPhotoPoint([390, 0], zoom, viewport);
  expect(topRight).toEqual([expect.closeTo(600), expect.closeTo(0)]);

  const underNotice = viewportFor({ width: 390, height: 520 }, { width: 600, height: 4000 });
  expect(toPhotoPoint([0, 0], zoom, underNotice)[1]).toBeCloseTo(0);
});
