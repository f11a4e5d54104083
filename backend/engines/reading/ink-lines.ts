import { outlineOf, Unions, type Blob } from './blobs';
import { findInk } from './ink';
import { resized, type Pixels } from './photo';
import { contains, padded, stripAt, tightStrip, type Strip } from './strip';

/** A fine pass for small print, and a coarse one where the strokes of a character run together. */
const PASSES = [
  { side: 2_000, cell: 18, trims: true },
  { side: 700, cell: 12, trims: false },
];
/** The directions tried for a photo's lines. Each line is then fitted within `ANGLE_REACH` degrees. */
const ANGLES = [0, 10, -10, 20, -20, 30, -30, 90].map((degrees) => (degrees * Math.PI) / 180);
const ANGLE_REACH = 21;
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

/** A blob's extent along, and across, a line at this angle. */
function boxOf(blob: Blob, angle: number): Box {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const box = { start: Infinity, end: -Infinity, top: Infinity, bottom: -Infinity, blobs: [blob] };
  for (const [row, first, last] of blob.runs) {
    box.start = Math.min(box.start, first * cos + row * sin);
    box.end = Math.max(box.end, last * cos + row * sin);
    box.top = Math.min(box.top, row * cos - Math.max(first * sin, last * sin));
    box.bottom = Math.max(box.bottom, (row + 1) * cos - Math.min(first * sin, last * sin));
  }
  return box;
}

/** Chains of letter-like neighbours of about one height. */
function chains(boxes: Box[]): Box[][] {
  const letters = boxes.filter(
    (box) => heightOf(box) >= MIN_LETTER_HEIGHT && box.end - box.start < heightOf(box) * 7,
  );
  return cluster(letters, 2, (a, b, shared) => {
    const [low, high] = [Math.min(heightOf(a), heightOf(b)), Math.max(heightOf(a), heightOf(b))];
    return high < low * 2.4 && shared > low * 0.55 && b.start - a.end < high * 1.15;
  });
}

/** Icons, frames and rules beside a line join its chain; they stand taller than its letters. */
function withAndWithoutTallMarks(chain: Box[]): Box[][] {
  const heights = chain.map(heightOf).sort((a, b) => a - b);
  const limit = heights[Math.floor((heights.length - 1) * 0.75)]! * 1.45;
  // Many tall marks are whole characters among the parts of others.
  const tall = heights.filter((height) => height > limit).length;
  if (chain.length < 6 || tall === 0 || tall > 3) return [chain];
  // They may yet be letters, so the whole chain is tried too.
  return [chain, ...chains(chain.filter((box) => heightOf(box) <= limit))];
}

/** A character made of flat strokes breaks a chain. The pieces are in line, and close. */
function rejoined(found: Box[][]): Box[][] {
  const chainOf = new Map(
    found.filter(({ length }) => length > 1).map((chain) => [merged(chain), chain]),
  );
  const groups = cluster([...chainOf.keys()], 1.5, (a, b, shared) => {
    const high = Math.max(heightOf(a), heightOf(b));
    return shared > high * 0.6 && b.start - a.end < high * 1.2;
  });
  const joined = groups.filter(({ length }) => length > 1);
  return [...found, ...joined.map((group) => group.flatMap((box) => chainOf.get(box) ?? []))];
}

function toCandidate(chain: Box[], angle: number, scale: number): Candidate[] {
  const box = merged(chain);
  const { blobs } = box;
  const letterHeight = Math.max(...chain.map(heightOf));
  const long = box.end - box.start > letterHeight * 3;
  if (blobs.length < 2 && !long) return [];
  const points = blobs.flatMap((blob) => outlineOf(blob, 1 / scale, 1 / scale));
  const strip = long ? tightStrip(points, angle, ANGLE_REACH) : stripAt(points, angle);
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
    (inner.letters < 8 && inner.strip.length < outer.strip.length * 0.3));

/** The share of a chain's length that its letters take up. */
function tightness(chain: Box[]): number {
  let [reached, gaps] = [chain[0]!.start, 0];
  const start = reached;
  for (const box of [...chain].sort((a, b) => a.start - b.start)) {
    gaps += Math.max(0, box.start - reached);
    reached = Math.max(reached, box.end);
  }
  return 1 - gaps / (reached - start + 1);
}

/** Letters of neighbouring lines line up too, but a real line is long, thin and closely set. */
const meritOf = (found: { chain: Box[] }[], least: number) =>
  found.reduce((sum, { chain }) => {
    const box = merged(chain);
    const letters = Math.min(chain.length, (2 * (box.end - box.start)) / heightOf(box));
    return sum + Math.max(0, letters - least) * tightness(chain) ** 3;
  }, 0);

/** Finds lines with no model: ink is what contrasts with its ground, and letters stand in rows. */
export async function findInkLines(photo: Pixels): Promise<Strip[]> {
  const inks: { blobs: Blob[]; scale: number; trims: boolean }[] = [];
  for (const { side, cell, trims } of PASSES) {
    const scale = Math.min(side / 1_000, side / Math.max(photo.width, photo.height));
    const copy = await resized(
      photo,
      Math.ceil(photo.width * scale),
      Math.ceil(photo.height * scale),
    );
    for (const blobs of await findInk(copy, cell)) inks.push({ blobs, scale, trims });
  }

  const trials = ANGLES.map((angle) => {
    const found = inks.flatMap(({ blobs, scale, trims }) =>
      rejoined(chains(blobs.map((blob) => boxOf(blob, angle))))
        .flatMap((chain) => (trims ? withAndWithoutTallMarks(chain) : [chain]))
        .map((chain) => ({ chain, scale })),
    );
    return { angle, found };
  });
  const bestOf = (some: typeof trials, least: number) =>
    some
      .map((trial) => ({ ...trial, merit: meritOf(trial.found, least) * (trial.angle ? 1 : 1.2) }))
      .reduce((best, trial) => (trial.merit > best.merit ? trial : best));
  // Short lines fit any tilt, so only longer ones choose it. They do tell rows from columns.
  const { angle, found } = bestOf([bestOf(trials.slice(0, -1), 4), ...trials.slice(-1)], 3);
  const lines = found.flatMap(({ chain, scale }) => toCandidate(chain, angle, scale));

  const kept: Candidate[] = [];
  for (const line of lines.sort((a, b) => b.strip.length - a.strip.length)) {
    if (kept.length < MAX_LINES && !kept.some((outer) => isPartOf(line, outer))) kept.push(line);
  }
  return kept.map(({ strip }) => padded(strip, strip.thickness * 0.3, strip.thickness * 0.18));
}
