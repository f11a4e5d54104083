import sharp from 'sharp';
import { findBlobs, type Blob } from './blobs';
import { toGrey, type Pixels } from './photo';

/** Ink differs from its ground by this share of the ground's brightness, so dim photos work too. */
const MIN_CONTRAST = 0.09;
const NOISE = 9;
const MIN_SHARP_EDGES = 0.75;

async function blurred(plane: Uint8Array, width: number, height: number, cell: number) {
  const open = (data: Uint8Array, columns: number, rows: number) =>
    sharp(data, { raw: { width: columns, height: rows, channels: 1 } })
      .extractChannel(0)
      .raw();
  const [columns, rows] = [Math.ceil(width / cell), Math.ceil(height / cell)];
  const coarse = await open(plane, width, height)
    .resize(columns, rows, { fit: 'fill' })
    .blur(2)
    .toBuffer();
  return open(coarse, columns, rows)
    .resize(width, height, { fit: 'fill', kernel: 'linear' })
    .toBuffer();
}

/** A letter has an edge on every side. A shadow, or the glow round a letter, fades out. */
function hasSharpEdges({ runs }: Blob, grey: Uint8Array, width: number, sign: number): boolean {
  let sharpEdges = 0;
  for (const [row, start, end] of runs) {
    const at = (column: number) => grey[row * width + Math.min(width - 1, Math.max(0, column))]!;
    const inset = Math.min(2, (end - start - 1) >> 1);
    if ((at(start - 2) - at(start + inset)) * sign > NOISE) sharpEdges++;
    if ((at(end + 1) - at(end - 1 - inset)) * sign > NOISE) sharpEdges++;
  }
  return sharpEdges >= runs.length * 2 * MIN_SHARP_EDGES;
}

function hasLetterShape({ left, right, top, bottom, area, runs }: Blob): boolean {
  const [columns, rows] = [right - left, bottom - top];
  const isPanel =
    Math.min(columns, rows) > 12 && columns > rows * 0.6 && area / runs.length > rows * 0.7;
  return area >= 10 && area > columns * rows * 0.13 && !isPanel;
}

/** The letter-like marks that are darker than their ground, then those that are lighter. */
export async function findInk(photo: Pixels, cell: number): Promise<Blob[][]> {
  const { width, height } = photo;
  const grey = toGrey(photo);
  const ground = await blurred(grey, width, height, cell);
  const difference = new Uint8Array(grey.length);
  for (let at = 0; at < grey.length; at++) difference[at] = Math.abs(grey[at]! - ground[at]!);
  const spread = await blurred(difference, width, height, cell);

  return [1, -1].map((sign) => {
    const mask = new Uint8Array(grey.length);
    for (let at = 0; at < mask.length; at++) {
      const least = Math.max(NOISE, ground[at]! * MIN_CONTRAST, spread[at]! * 0.7);
      mask[at] = (ground[at]! - grey[at]!) * sign > least ? 1 : 0;
    }
    return findBlobs(mask, width).filter(
      (blob) => hasLetterShape(blob) && hasSharpEdges(blob, grey, width, sign),
    );
  });
}
