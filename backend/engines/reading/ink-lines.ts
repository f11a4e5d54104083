import sharp from 'sharp';
import { findBlobs, outlineOf, Unions, type Blob } from './blobs';
import { resized, toGrey, type Pixels } from './photo';
import { across, contains, padded, stripAt, tightStrip, type Strip } from './strip';

const WORKING_SIDE = 1_800;
const MIN_CONTRAST = 16;
const MIN_LETTER_HEIGHT = 8;
const MAX_LINES = 300;

interface Box {
  start: number;
  end: number;
  top: number;
  bottom: number;
  blobs: Blob[];
}

const heightOf = (box: Box) => box.bottom - box.top;

const merged = (boxes: Box[]): Box => ({
  start: Math.min(...boxes.map(({ start }) => start)),
  end: Math.max(...boxes.map(({ end }) => end)),
  top: Math.min(...boxes.map(({ top }) => top)),
  bottom: Math.max(...boxes.map(({ bottom }) => bottom)),
  blobs: boxes.flatMap(({ blobs }) => blobs),
});

/** Groups boxes by a test on each pair that is within `reach` heights along the line. */
function cluster(boxes: Box[], reach: number, belong: (a: Box, b: Box, shared: number) => boolean) {
  const sorted = [...boxes].sort((a, b) => a.start - b.start);
  const unions = new Unions();
  sorted.forEach((a, index) => {
    const limit = a.end + reach * heightOf(a);
    for (let next = index + 1; next < sorted.length && sorted[next]!.start <= limit; next++) {
      const b = sorted[next]!;
      if (belong(a, b, Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top)))
        unions.join(index, next);
    }
  });
  return unions.groups(sorted);
}

/** Chains of letter-like neighbours of about one height. */
function chains(blobs: Blob[], sideways: boolean): Box[][] {
  const boxes = blobs.map((blob) => {
    const { left, right, top, bottom } = blob;
    return sideways
      ? { start: top, end: bottom, top: left, bottom: right, blobs: [blob] }
      : { start: left, end: right, top, bottom, blobs: [blob] };
  });
  const letters = boxes.filter(
    (box) => heightOf(box) >= MIN_LETTER_HEIGHT && box.end - box.start < heightOf(box) * 9,
  );
  return cluster(letters, 2, (a, b, shared) => {
    const [low, high] = [Math.min(heightOf(a), heightOf(b)), Math.max(heightOf(a), heightOf(b))];
    return high < low * 2.4 && shared > low * 0.55 && b.start - a.end < high * 1.15;
  });
}

/** Pixels that stand out from their surroundings, to the dark side or the light. */
function inkMask(grey: Uint8Array, ground: Uint8Array, spread: Uint8Array, sign: number) {
  const mask = new Uint8Array(grey.length);
  for (let at = 0; at < mask.length; at++) {
    mask[at] = (ground[at]! - grey[at]!) * sign > Math.max(MIN_CONTRAST, spread[at]! * 0.7) ? 1 : 0;
  }
  return mask;
}

async function blurred(plane: Uint8Array, width: number, height: number, cell: number) {
  const raw = (columns: number, rows: number) => ({
    raw: { width: columns, height: rows, channels: 1 as const },
  });
  const [columns, rows] = [Math.ceil(width / cell), Math.ceil(height / cell)];
  const coarse = await sharp(plane, raw(width, height))
    .resize(columns, rows, { fit: 'fill' })
    .blur(2)
    .extractChannel(0)
    .raw()
    .toBuffer();
  return sharp(coarse, raw(columns, rows))
    .resize(width, height, { fit: 'fill', kernel: 'linear' })
    .extractChannel(0)
    .raw()
    .toBuffer();
}

/** Finds lines with no model: ink is what contrasts with its ground, and letters stand in rows. */
export async function findInkLines(photo: Pixels): Promise<Strip[]> {
  const scale = Math.min(2, WORKING_SIDE / Math.max(photo.width, photo.height));
  const [width, height] = [Math.ceil(photo.width * scale), Math.ceil(photo.height * scale)];
  const grey = toGrey(await resized(photo, width, height));
  const cell = Math.max(width, height) / 100;
  const ground = await blurred(grey, width, height, cell);
  const spread = await blurred(
    grey.map((value, at) => Math.abs(value - ground[at]!)),
    width,
    height,
    cell,
  );

  const inks = [1, -1].map((sign) => {
    const blobs = findBlobs(inkMask(grey, ground, spread, sign), width);
    return blobs.filter(({ left, right, top, bottom, area }) => {
      const [columns, rows] = [right - left, bottom - top];
      return (
        area >= 14 && area > columns * rows * 0.13 && Math.min(columns, rows) < WORKING_SIDE / 5
      );
    });
  });

  const [level, sideways] = [false, true].map((turned) => {
    const found = inks.flatMap((blobs) => chains(blobs, turned)).map(merged);
    const lines = found.flatMap((box) => {
      const points = box.blobs.flatMap((blob) => outlineOf(blob, 1 / scale, 1 / scale));
      const letterHeight =
        Math.max(
          ...box.blobs.map((blob) => (turned ? blob.right - blob.left : blob.bottom - blob.top)),
        ) / scale;
      const long = box.end - box.start > letterHeight * scale * 3;
      if (box.blobs.length < 2 && !long) return [];
      const fitted = long ? tightStrip(points) : stripAt(points, 0);
      const strip = turned ? across(fitted) : fitted;
      const filled =
        box.blobs.reduce((sum, { area }) => sum + area, 0) /
        scale ** 2 /
        (strip.length * strip.thickness);
      const lineLike =
        strip.thickness < letterHeight * 1.9 &&
        strip.length > strip.thickness * 0.9 &&
        filled > 0.12 &&
        filled < 0.75;
      return lineLike ? [{ strip, letters: box.blobs.length }] : [];
    });
    // Letters of one column line up too, but only a real line makes a long chain.
    return { lines, merit: lines.reduce((sum, { letters }) => sum + Math.max(0, letters - 3), 0) };
  });

  const { lines } = sideways!.merit > level!.merit * 1.5 ? sideways! : level!;
  const weight = ({ strip, letters }: (typeof lines)[number]) =>
    strip.thickness * Math.sqrt(letters) * strip.length;
  const kept: Strip[] = [];
  for (const { strip } of lines.sort((a, b) => weight(b) - weight(a))) {
    // The holes in letters, and the halo round them, chain up inside the real line.
    const inner = kept.some(
      (outer) =>
        outer.thickness < strip.thickness * 3.5 &&
        outer.thickness > strip.thickness * 1.15 &&
        contains(outer, strip.x, strip.y),
    );
    if (!inner && kept.length < MAX_LINES) kept.push(strip);
  }
  return kept.map((strip) => padded(strip, strip.thickness * 0.3, strip.thickness * 0.2));
}
