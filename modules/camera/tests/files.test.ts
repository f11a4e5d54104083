import fc from 'fast-check';
import sharp from 'sharp';
import { BadFile, checkImageFile } from '../logic/image-file';
import { cropFurther, dragCrop, planCopy, WHOLE } from '../logic/photo';
import { flattenToBmp, groundBehind } from '../logic/transparency';

const picture = (format) =>
  sharp({
    create: {
      width: 300,
      height: 200,
      channels: 3,
      noise: { type: 'gaussian', mean: 128, sigma: 30 },
    },
  })
    .toFormat(format)
    .toBuffer();

const faultOf = (bytes, size = bytes.length) =>
  checkImageFile({ size, arrayBuffer: async () => new Uint8Array(bytes).buffer }).then(
    () => 'none',
    (error) => (error instanceof BadFile ? error.fault : error),
  );

test.each(['jpeg', 'png', 'webp'])(
  'a whole %s is accepted, and half of one is refused',
  async (format) => {
    const bytes = await picture(format);
    expect(await faultOf(bytes)).toBe('none');
    expect(await faultOf(bytes.subarray(0, bytes.length / 2))).toBe('truncated');
  },
);

test('a motion photo, with its video after the picture, is accepted', async () => {
  expect(
    await faultOf(
      Buffer.concat([await picture('jpeg'), Buffer.from('ftypmp42\xff\xda\x01', 'latin1')]),
    ),
  ).toBe('none');
});

test('HEIC is known by its bytes and left to the decoder', async () => {
  expect(await faultOf(Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1'))).toBe('none');
});

test('other bad files are refused by their cause, without being decoded', async () => {
  const bomb = await picture('png');
  bomb.writeUInt32BE(60_000, 16);
  bomb.writeUInt32BE(60_000, 20);
  expect(await faultOf(bomb)).toBe('tooManyPixels');
  expect(await faultOf(Buffer.alloc(0))).toBe('empty');
  expect(await faultOf(Buffer.from('%PDF-1.7 a menu'))).toBe('notImage');
  expect(await faultOf(Buffer.alloc(0), 90_000_000)).toBe('tooLarge');
});

test('any bytes get a verdict', async () => {
  const start = fc.constantFrom('', '\xff\xd8\xff', '\x89PNG\r\n\x1a\n', 'RIFF\0\0\0\0WEBPVP8');
  await fc.assert(
    fc.asyncProperty(start, fc.uint8Array({ maxLength: 60 }), async (magic, rest) => {
      expect(typeof (await faultOf(Buffer.concat([Buffer.from(magic, 'latin1'), rest])))).toBe(
        'string',
      );
    }),
    { seed: 5, numRuns: 300 },
  );
});

test('a huge photo is scaled down, a small one is not scaled up, and a crop regains detail', () => {
  const huge = { width: 12_000, height: 9_000 };
  expect(planCopy(huge, WHOLE).size).toEqual({ width: 2582, height: 1936 });
  expect(planCopy({ width: 640, height: 480 }, WHOLE).size).toEqual({ width: 640, height: 480 });
  expect(planCopy(huge, { left: 0, top: 0, right: 0.125, bottom: 0.125 }).size).toEqual({
    width: 1500,
    height: 1125,
  });
});

test.each([
  [0, { left: 0, top: 0, right: 0.5, bottom: 0.25 }],
  [90, { left: 0, top: 0.5, right: 0.25, bottom: 1 }],
  [180, { left: 0.5, top: 0.75, right: 1, bottom: 1 }],
  [270, { left: 0.75, top: 0, right: 1, bottom: 0.5 }],
])("the shown top left of a photo turned by %i degrees is the original's %j", (turn, crop) => {
  expect(cropFurther({ crop: WHOLE, turn }, { left: 0, top: 0, right: 0.5, bottom: 0.25 })).toEqual(
    { crop, turn },
  );
});

test('a crop cannot be dragged inside out or off the photo', () => {
  expect(dragCrop(WHOLE, ['left', 'top'], 5, -5)).toEqual({ ...WHOLE, left: 0.92 });
  expect(dragCrop({ ...WHOLE, right: 0.5 }, ['left', 'top', 'right', 'bottom'], 5, 5)).toEqual({
    ...WHOLE,
    left: 0.5,
  });
});

test('see-through pictures get a ground that shows their text', () => {
  const textIn = (grey) => ({
    width: 1,
    height: 3,
    data: Uint8Array.of(grey, grey, grey, 255, ...Array(8).fill(0)),
  });
  expect([groundBehind(textIn(0)), groundBehind(textIn(255))]).toEqual([255, 0]);
  expect(groundBehind({ width: 1, height: 1, data: Uint8Array.of(9, 9, 9, 255) })).toBeUndefined();
  expect([...flattenToBmp(textIn(7), 255).subarray(54)]).toEqual([
    255, 255, 255, 0, 255, 255, 255, 0, 7, 7, 7, 0,
  ]);
});
