import { outlineOf, Unions, type Blob } from './blobs';
import { findInk } from './ink';
import { resized, type Pixels } from './photo';
import { across, contains, padded, stripAt, tightStrip, type Strip } from './strip';

/** A fine pass for small print, and a coarse one where the strokes of a character run together. */
const PASSES = [
  { side: 2_000, cell: 18, trims: true },
  { side: 700, cell: 12, trims: false },
];
const MIN_LETTER_HEIGHT = 7;
const MAX_LINES = 300;

interface Candidate {
  strip: Strip;
  letters: number;
}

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
    (box) => heightOf(box) >= MIN_LETTER_HEIGHT && box.end - box.start < heightOf(box) * 7,
  );
  return cluster(letters, 2, (a, b, shared) => {
    const [low, high] = [Math.min(heightOf(a), heightOf(b)), Math.max(heightOf(a), heightOf(b))];
    return high < low * 2.4 && shared > low * 0.55 && b.start - a.end < high * 1.15;
  });
}

/** Icons, frames and rules beside a line join its chain; they stand taller than its letters. */
function withoutTallMarks(chain: Box[], turned: boolean): Box[][] {
  const heights = chain.map(heightOf).sort((a, b) => a - b);
  const limit = heights[Math.floor((heights.length - 1) * 0.75)]! * 1.45;
  // Many tall marks are whole characters among the parts of others.
  const tall = heights.filter((height) => height > limit).length;
  if (chain.length < 6 || tall === 0 || tall > 3) return [chain];
  const letters = chain.filter((box) => heightOf(box) <= limit).flatMap(({ blobs }) => blobs);
  return chains(letters, turned);
}

function toCandidate(box: Box, turned: boolean, scale: number): Candidate[] {
  const { blobs } = box;
  const heights = blobs.map((blob) => (turned ? blob.right - blob.left : blob.bottom - blob.top));
  const letterHeight = Math.max(...heights);
  const long = box.end - box.start > letterHeight * 3;
  if (blobs.length < 2 && !long) return [];
  const points = blobs.flatMap((blob) => outlineOf(blob, 1 / scale, 1 / scale));
  const fitted = long ? tightStrip(points) : stripAt(points, 0);
  const strip = turned ? across(fitted) : fitted;
  const { length, thickness } = strip;
  const filled = blobs.reduce((sum, { area }) => sum + area, 0) / scale ** 2 / (length * thickness);
  const lineLike =
    thickness * scale < letterHeight * 2.2 &&
    length > thickness * 0.9 &&
    filled > 0.12 &&
    filled < 0.75;
  return lineLike ? [{ strip, letters: blobs.length }] : [];
}

/** A piece of a longer line: the holes in its letters, or the same line from the other pass. */
const isPartOf = (inner: Candidate, outer: Candidate) =>
  contains(outer.strip, inner.strip.x, inner.strip.y) &&
  inner.strip.length < outer.strip.length * 1.05 &&
  inner.strip.thickness < outer.strip.thickness * 1.15 &&
  // A long, thinner line inside may be the real one, so both are read.
  (inner.letters < 5 ||
    inner.strip.thickness > outer.strip.thickness * 0.75 ||
    inner.strip.length < outer.strip.length * 0.3);

/** Finds lines with no model: ink is what contrasts with its ground, and letters stand in rows. */
export async function findInkLines(photo: Pixels): Promise<Strip[]> {
  const level: Candidate[] = [];
  const sideways: Candidate[] = [];
  for (const { side, cell, trims } of PASSES) {
    const scale = Math.min(side / 1_000, side / Math.max(photo.width, photo.height));
    const copy = await resized(
      photo,
      Math.ceil(photo.width * scale),
      Math.ceil(photo.height * scale),
    );
    for (const blobs of await findInk(copy, cell)) {
      for (const turned of [false, true]) {
        const found = chains(blobs, turned)
          .flatMap((chain) => (trims ? withoutTallMarks(chain, turned) : [chain]))
          .flatMap((chain) => toCandidate(merged(chain), turned, scale));
        (turned ? sideways : level).push(...found);
      }
    }
  }

  // Letters of neighbouring lines stand in columns too, but only a real line runs on for long.
  const merit = (lines: Candidate[]) =>
    lines.reduce(
      (sum, { strip, letters }) =>
        sum + Math.max(0, Math.min(letters, (2 * strip.length) / strip.thickness) - 4),
      0,
    );
  const lines = merit(sideways) > merit(level) * 1.2 ? sideways : level;

  const kept: Candidate[] = [];
  for (const line of lines.sort((a, b) => b.strip.length - a.strip.length)) {
    if (kept.length < MAX_LINES && !kept.some((outer) => isPartOf(line, outer))) kept.push(line);
  }
  return kept.map(({ strip }) => padded(strip, strip.thickness * 0.3, strip.thickness * 0.18));
}
