import { findBlobs } from './blobs';
import { toGrey, type Pixels } from './photo';

/** One byte a pixel, from 0 for ink to `PAPER`. */
export interface Sheet {
  data: Uint8ClampedArray;
  width: number;
  height: number;
}

export const PAPER = 255;
const INK_BELOW = 150;
const FAINT_BELOW = 190;
const MARGIN = 10;
/** In line heights. Tesseract loses its way in the gaps of a justified line. */
const WIDEST_GAP = 0.75;

const indices = (length: number) => [...Array(length).keys()];

/** Gives the level that a share of these lie below. Counting them is far quicker than sorting. */
function ranked(levels: Uint8Array) {
  const counts = new Uint32Array(256);
  for (let at = 0; at < levels.length; at++) counts[levels[at]!]!++;
  return (share: number) => {
    let below = 0;
    return counts.findIndex((count) => (below += count) > levels.length * share);
  };
}

/** Dark ink on white, whatever the line's colours were. */
export function inkOnPaper(line: Pixels): Sheet {
  const { width, height } = line;
  const grey = toGrey(line);
  const levelAt = ranked(grey);
  const [darkest, lightest] = [levelAt(0.03), levelAt(0.97)];
  // Several rows, so that a rule along the edge is not taken for the ground.
  const band = width * Math.round(height / 5);
  const edges = Buffer.concat([grey.subarray(0, band), grey.subarray(-band)]);
  const ground = ranked(edges)(0.5);
  const ink = ground - darkest >= lightest - ground ? darkest : lightest;
  const paper = levelAt(ink === darkest ? 0.65 : 0.35);
  const gain = 280 / (paper - ink || 1);
  const data = new Uint8ClampedArray(grey.length);
  for (let at = 0; at < grey.length; at++) data[at] = (grey[at]! - ink) * gain;
  return { data, width, height };
}

function inkCounts({ data, width, height }: Sheet) {
  const [rows, columns] = [new Uint16Array(height), new Uint16Array(width)];
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      if (data[row * width + column]! >= INK_BELOW) continue;
      rows[row]!++;
      columns[column]!++;
    }
  }
  return { rows, columns };
}

function erase({ data, width, height }: Sheet, row: number, start: number, end: number) {
  // Ink has a soft edge, which goes with it.
  for (let at = Math.max(0, row - 1); at <= Math.min(height - 1, row + 1); at++)
    data.fill(PAPER, at * width + Math.max(0, start - 1), at * width + Math.min(width, end + 1));
}

/** Letters stop short of a line's box. The rules of a table cross it from side to side. */
function eraseRules(sheet: Sheet) {
  const { data, width, height } = sheet;
  const { rows } = inkCounts(sheet);
  // Three columns at a time, since perspective leans an upright rule.
  const isRuled = (column: number) => {
    let missed = 0;
    for (let at = column; at < data.length && missed < height * 0.07; at += width)
      if (Math.min(data[at - 1]!, data[at]!, data[at + 1]!) >= FAINT_BELOW) missed++;
    return missed < height * 0.07;
  };
  const uprights = indices(width).slice(1, -1).filter(isRuled);
  for (const row of indices(height)) {
    const isOuter = Math.abs(row + 0.5 - height / 2) > height * 0.22;
    if (isOuter && rows[row]! > width * 0.92) erase(sheet, row, 0, width);
    for (const column of uprights) erase(sheet, row, column, column + 1);
  }
}

/** Takes off frames and other lines' letters: ink that comes from outside and skirts the middle. */
function eraseNeighbours(sheet: Sheet) {
  const { data, width, height } = sheet;
  const mask = new Uint8Array(data.length);
  for (let at = 0; at < mask.length; at++) mask[at] = data[at]! < FAINT_BELOW ? 1 : 0;
  for (const { runs, top, bottom, left, right } of findBlobs(mask, width)) {
    const touchesEdge = top === 0 || left === 0 || bottom === height || right === width;
    const isLong = right - left > height * 0.8 || bottom - top > height * 0.75;
    const entersMiddle = runs.some(
      ([row, start, end]) =>
        Math.abs(row - height / 2) < height * 0.13 &&
        end > height * 0.25 &&
        start < width - height * 0.25,
    );
    if ((touchesEdge || isLong) && !entersMiddle) for (const run of runs) erase(sheet, ...run);
  }
}

/** The places to keep: those with ink, or within `reach` of it. */
const nearInk = (counts: Uint16Array, reach: number) =>
  indices(counts.length).filter((at) =>
    counts.subarray(Math.max(0, at - reach), at + reach + 1).some((count) => count > 0),
  );

/** A PGM file of the line's own letters alone, close together, as Tesseract reads best. */
export function cleanLine(line: Pixels): Buffer {
  const sheet = inkOnPaper(line);
  eraseRules(sheet);
  eraseNeighbours(sheet);
  const counts = inkCounts(sheet);
  const rows = nearInk(counts.rows, 2);
  const columns = nearInk(counts.columns, Math.round((rows.length * WIDEST_GAP) / 2));

  const [width, height] = [columns.length + 2 * MARGIN, rows.length + 2 * MARGIN];
  const page = new Uint8Array(width * height).fill(PAPER);
  rows.forEach((row, y) =>
    columns.forEach((column, x) => {
      page[(y + MARGIN) * width + MARGIN + x] = sheet.data[row * sheet.width + column]!;
    }),
  );
  return Buffer.concat([Buffer.from(`P5\n${width} ${height}\n255\n`), page]);
}
