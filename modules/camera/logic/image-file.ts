import { imageSize } from 'image-size';
import { MAX_IMAGE_PIXELS } from '@/schemas/recognition';

/** Above a 200-megapixel phone photo. Only the scaled copy is ever sent anywhere. */
export const MAX_FILE_BYTES = 80_000_000;

export type FileFault =
  'empty' | 'tooLarge' | 'notImage' | 'truncated' | 'tooManyPixels' | 'undecodable';

export class BadFile extends Error {
  constructor(readonly fault: FileFault) {
    super(fault);
  }
}

const [MARKER, START_OF_SCAN, END_OF_IMAGE] = [0xff, 0xda, 0xd9];

/** Skips the headers, whose thumbnail has an end of its own. A motion photo has data after its end. */
function jpegIsWhole(bytes: Uint8Array, view: DataView): boolean {
  let at = 2;
  while (at + 4 <= bytes.length && bytes[at] === MARKER && bytes[at + 1] !== START_OF_SCAN) {
    at += bytes[at + 1] === MARKER ? 1 : 2 + view.getUint16(at + 2);
  }
  let end = bytes.lastIndexOf(END_OF_IMAGE);
  while (end > at && bytes[end - 1] !== MARKER) end = bytes.lastIndexOf(END_OF_IMAGE, end - 1);
  return end > at;
}

const PNG_END = 0x49454e44;

function pngIsWhole(view: DataView): boolean {
  for (let at = 8; at + 8 <= view.byteLength; at += 12 + view.getUint32(at)) {
    if (view.getUint32(at + 4) === PNG_END) return true;
  }
  return false;
}

/** Decoders fill a missing end with grey, which would silently lose half a menu. */
function isWhole(bytes: Uint8Array, type: string | undefined): boolean {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  if (type === 'jpg') return jpegIsWhole(bytes, view);
  if (type === 'png') return pngIsWhole(view);
  return type !== 'webp' || view.getUint32(4, true) + 8 <= bytes.length;
}

function readHeader(bytes: Uint8Array) {
  try {
    return imageSize(bytes);
  } catch {
    return undefined;
  }
}

/** Judges a file by its bytes, never its name, before anything decodes it. Throws `BadFile`. */
export async function checkImageFile(file: Pick<Blob, 'size' | 'arrayBuffer'>): Promise<void> {
  if (file.size === 0) throw new BadFile('empty');
  if (file.size > MAX_FILE_BYTES) throw new BadFile('tooLarge');
  const bytes = new Uint8Array(await file.arrayBuffer());
  const header = readHeader(bytes);
  const startsAsJpeg = bytes[0] === MARKER && bytes[1] === 0xd8;
  if (!isWhole(bytes, startsAsJpeg ? 'jpg' : header?.type)) throw new BadFile('truncated');
  // Phones write more kinds of HEIF than the header reader knows; their decoders have the last word.
  const isHeif = String.fromCharCode(...bytes.subarray(4, 8)) === 'ftyp';
  if (!header && !isHeif && !startsAsJpeg) throw new BadFile('notImage');
  if ((header?.width ?? 0) * (header?.height ?? 0) > MAX_IMAGE_PIXELS)
    throw new BadFile('tooManyPixels');
}
