import sharp from 'sharp';
import { Failure } from '@/backend/failure';
import { MAX_IMAGE_PIXELS } from '@/schemas/recognition';

/** Three bytes a pixel: red, green, blue. */
export interface Pixels {
  data: Uint8Array;
  width: number;
  height: number;
}

/** Enough for the small print of a full page. */
const WORKING_SIDE = 2_560;
const MIN_SIDE = 8;

sharp.cache(false);
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Tiff', 'Heif', 'Nsgif'].map(
    (format) => `VipsForeignLoad${format}Buffer`,
  ),
});

const unreadable = (message: string) => new Failure('unreadable_image', message);
const damaged = () => unreadable('The image is damaged or cut short.');

/** Lays a picture with transparency on white, or on grey if light letters would vanish there. */
function flattened(data: Uint8Array, width: number, height: number): Promise<Buffer> {
  let lightness = 0;
  for (let at = 0; at < data.length; at += 4) lightness += (data[at + 1]! - 160) * data[at + 3]!;
  return sharp(data, { raw: { width, height, channels: 4 } })
    .flatten({ background: lightness > 0 ? '#707070' : 'white' })
    .raw()
    .toBuffer();
}

/** An upright, scaled copy, and the size of the upright original. */
export async function openPhoto(file: Uint8Array) {
  if (file.length === 0) throw unreadable('The file is empty.');
  const image = sharp(file, { limitInputPixels: false, failOn: 'truncated' });
  const { autoOrient: size, compression } = await image.metadata().catch((error: Error) => {
    if (error.message.includes('corrupt header')) throw damaged();
    throw unreadable('The file is not a JPEG, PNG or WebP image.');
  });
  if (compression === 'hevc') throw unreadable('HEIC photos cannot be read here. Save it as JPEG.');
  if (size.width * size.height > MAX_IMAGE_PIXELS) {
    throw new Failure('too_large', `The image has over ${MAX_IMAGE_PIXELS / 1e6} megapixels.`);
  }
  const { data, info } = await image
    .autoOrient()
    .resize(WORKING_SIDE, WORKING_SIDE, { fit: 'inside', withoutEnlargement: true })
    .toColourspace('srgb')
    .raw({ depth: 'uchar' })
    .toBuffer({ resolveWithObject: true })
    .catch(() => {
      throw damaged();
    });
  const { width, height, channels } = info;
  const opaque = channels === 4 ? await flattened(data, width, height) : data;
  const pixels: Pixels = { data: opaque, width, height };
  return { pixels, size, tooSmall: Math.min(width, height) < MIN_SIDE };
}

export async function resized(pixels: Pixels, width: number, height: number): Promise<Pixels> {
  if (width === pixels.width && height === pixels.height) return pixels;
  const raw = { width: pixels.width, height: pixels.height, channels: 3 } as const;
  const data = await sharp(pixels.data, { raw })
    .resize(width, height, { fit: 'fill' })
    .raw()
    .toBuffer();
  return { data, width, height };
}

export async function turnedClockwise(pixels: Pixels, degrees: number): Promise<Pixels> {
  const raw = { width: pixels.width, height: pixels.height, channels: 3 } as const;
  const image = sharp(pixels.data, { raw }).rotate(degrees).raw();
  const { data, info } = await image.toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

export function toGrey({ data }: Pixels): Uint8Array {
  const grey = new Uint8Array(data.length / 3);
  for (let at = 0; at < grey.length; at++) {
    grey[at] = (data[at * 3]! * 77 + data[at * 3 + 1]! * 150 + data[at * 3 + 2]! * 29) >> 8;
  }
  return grey;
}
