import './support/use-phone';
import { Platform } from 'react-native';
import { deviceReader } from '../data/device-reader';
import { turnUpright } from '../logic/blocks';
import { deviceLines, toRecognizedLines } from '../logic/ml-kit-lines';
import { mlKitResult } from './support/ml-kit-shape';
import { phone, resetPhone, savePhoto } from './support/phone';
import { line, PHOTO, photographed, stack, strip, textsOf } from './support/scenes';

function read(lines, source = 'auto') {
  const photo = { ...PHOTO, uri: savePhoto({ ...PHOTO, lines }) };
  return deviceReader.read(photo, source, new AbortController().signal);
}

const readTexts = async (...args) => textsOf(turnUpright(await read(...args)).lines);
const reworded = (lines, texts, fields) =>
  lines.map((printed, index) => ({ ...printed, text: texts[index], ...fields }));

describe.each(['android', 'ios'])('ML Kit on %s', (platform) => {
  beforeEach(() => {
    resetPhone(platform);
    jest.replaceProperty(Platform, 'OS', platform);
  });

  test('runs one recogniser for a chosen language, and all five for "auto"', async () => {
    await read([line('出口', 100, 100)], 'ja');
    expect(phone.recognized.map(({ script }) => script)).toEqual(['Japanese']);
    phone.recognized = [];
    expect(await readTexts([line('Sopa de ajo', 100, 100)])).toEqual(['Sopa de ajo']);
    expect(phone.recognized).toHaveLength(5);
  });

  test('a line that mixes scripts appears once', async () => {
    const versions = { Japanese: 'Ramen ラーメン ¥900', Chinese: 'Ramen 一人 ¥900' };
    phone.sees = (lines, script) => reworded(lines, [versions[script] ?? 'Ramen 5-XY ¥900']);
    const reading = await read([line(versions.Japanese, 100, 100)]);
    expect([textsOf(reading.lines), reading.doubtful]).toEqual([['Ramen ラーメン  ¥900'], false]);
  });

  test('each line of a sign in three scripts comes from its own recogniser', async () => {
    const versions = {
      Latin: ['Way out', 'Hs', 'EtL'],
      Japanese: ['Way out', '出口はこちら', '七子'],
      Chinese: ['Way out', '出口仗二方', '叶子'],
      Korean: ['Way out', '바그', '나가는 곳'],
      Devanagari: ['Way out', 'Hs', 'EtL'],
    };
    phone.sees = (lines, script) => reworded(lines, versions[script]);
    expect(
      await readTexts(stack(['Way out', '出口はこちら', '나가는 곳'], 100, 100, { pitch: 90 })),
    ).toEqual(['Way out', '出口はこちら', '나가는 곳']);
  });

  test('a dash misread as a Chinese glyph does not replace a Latin line', async () => {
    phone.sees = (lines, script) =>
      script === 'Chinese' ? reworded(lines, ['Menu 一 midi']) : lines;
    expect(await readTexts([line('Menu - midi', 100, 100)])).toEqual(['Menu - midi']);
  });

  test.each([
    [{ Latin: 'Bopu 350 P', other: 'Bopll 350 P' }],
    [{ Latin: 'walna 80', other: 'Nolne 80' }],
    [{ Latin: '6opw KOTJIeTa', other: '6opw KOTJIeTa' }],
    [{ Latin: 'PECTOPAH', other: 'PECTOPAH' }],
  ])('look-alike Latin is doubted: %j', async ({ Latin, other }) => {
    phone.sees = (lines, script) => reworded(lines, [script === 'Latin' ? Latin : other]);
    expect((await read([line('Борщ 350 ₽', 100, 100)])).doubtful).toBe(true);
  });

  test.each([
    'Phở bò tái',
    "McDonald's WiFi gratis",
    'USCITA',
    'Kaspressknödelsuppe A,C,G',
    'Agua 500ml',
  ])('%s is not doubted', async (text) => {
    expect((await read([line(text, 100, 100)])).doubtful).toBe(false);
  });

  test.each([90, 180, 270])(
    'a sign that needs a turn of %i degrees is found by trying turns',
    async (rotation) => {
      phone.sees = (lines) => lines.filter(({ corners: [a, b] }) => b[0] - a[0] > 100);
      const printed = [line('USCITA DI SICUREZZA', 700, 800)];
      const reading = await read(photographed(printed, { degrees: -rotation }), 'it');
      expect(reading.rotation).toBe(rotation);
      const [corner] = turnUpright(reading).lines[0].corners;
      expect(corner.map(Math.round)).toEqual([700, 800]);
      expect([phone.files.size, phone.held.size]).toEqual([1, 0]);
    },
  );

  test("a sideways line is righted by its words, when its first corner is the photo's top left", async () => {
    const result = mlKitResult(
      photographed([line('USCITA DI SICUREZZA', 700, 800)], { degrees: 90 }),
      platform,
    );
    const [a, b, c, d] = result.blocks[0].lines[0].cornerPoints;
    result.blocks[0].lines[0].cornerPoints = [d, a, b, c];
    const [{ corners }] = toRecognizedLines(deviceLines(result), false);
    expect(corners[0].map(Math.round)).toEqual([Math.round(a.x), Math.round(a.y)]);
  });

  test('vertical Japanese is not taken for a sideways photo', async () => {
    const [a, b, c, d] = strip('', 100, 100).corners;
    const reading = await read([{ text: '焼き鳥定食', corners: [b, c, d, a] }], 'ja');
    expect(reading.rotation).toBe(0);
    expect(reading.lines[0].corners[0].map(Math.round)).toEqual(a);
  });

  test('a photo with no text has no lines', async () => {
    expect(await read([])).toMatchObject({ lines: [], doubtful: false });
  });
});

test('a line without corners uses its frame, and one with neither is skipped', () => {
  const result = mlKitResult(stack(['Sopa', 'Flan'], 100, 100), 'android');
  const [first, second] = result.blocks.map(({ lines }) => lines[0]);
  delete first.cornerPoints;
  delete second.cornerPoints;
  delete second.frame;
  expect(toRecognizedLines(deviceLines(result), true)).toMatchObject([
    { text: 'Sopa', corners: { 0: [100, 100] } },
  ]);
});

test('a real failure on Android is not passed off as a photo without text', async () => {
  resetPhone();
  jest.replaceProperty(Platform, 'OS', 'android');
  phone.sees = () => {
    throw new Error('Text recognition failed');
  };
  await expect(read([])).rejects.toThrow('Text recognition failed');
});
