import { inkOnPaper, PAPER, type Sheet } from './clean-line';
import type { Pixels } from './photo';
import { crop, padded, type Strip } from './strip';

/** Columns of a levelled line: the first, and the one after the last. */
type Stretch = [start: number, end: number];

const HEIGHT = 40;
/** In line heights. A line often takes in only the last few dots, so the search goes beyond it. */
const BEYOND = 3;
/** An ellipsis has three. */
const LEAST_DOTS = 4;
const DOT_SIZE = 0.26 * HEIGHT;
/** The outer rows can hold the lines above and below. */
const ROWS = Array.from({ length: 0.75 * HEIGHT }, (_, row) => 0.15 * HEIGHT + row);
const FAINTEST_INK = 50;
/** How much darker than the gaps between them dots must be, unlike a rule or a dash. */
const DOT_DEPTH = 30;

const rank = (values: Iterable<number>, share: number) => {
  const sorted = Float32Array.from(values).sort();
  return sorted[Math.floor(sorted.length * share)] ?? 0;
};

/** For each column: how dark its darkest pixel is, and whether it crosses a letter. */
function profileOf({ data, width }: Sheet) {
  const darkness = new Uint8Array(width);
  const heights = new Uint8Array(width).map((_, column) => {
    const inks = ROWS.map((row) => PAPER - data[row * width + column]!);
    const darkest = (darkness[column] = Math.max(...inks));
    // By the column's own darkness, since the strokes of thin type are fainter than a bold dot.
    const isInk = (ink: number) => ink > darkest / 2;
    return darkest > FAINTEST_INK ? inks.findLastIndex(isInk) + 1 - inks.findIndex(isInk) : 0;
  });
  // In a loose box, small letters are no taller than the dots of a tight one.
  const letters = rank(
    heights.filter((height) => height > 0.15 * HEIGHT),
    0.75,
  );
  const tallestDot = Math.min(DOT_SIZE, 0.45 * letters);
  return { darkness, inLetter: heights.map((height) => Number(height > tallestDot)) };
}

function stretchesWhere([from, to]: Stretch, holds: (column: number) => boolean): Stretch[] {
  const stretches: Stretch[] = [];
  for (let column = from; column < to; column++) {
    const start = column;
    while (column < to && holds(column)) column++;
    if (column > start) stretches.push([start, column]);
  }
  return stretches;
}

/** Mostly, since a faint dot can be missed. */
function areEvenlySpaced(dots: Stretch[]): boolean {
  const centres = dots.map(([start, end]) => (start + end) / 2);
  const steps = centres.slice(1).map((centre, at) => centre - centres[at]!);
  const usual = rank(steps, 0.5);
  const even = steps.filter((step) => Math.abs(step - usual) <= 1 + 0.15 * usual);
  return even.length >= Math.max(LEAST_DOTS - 1, 0.75 * steps.length);
}

/** The dots between two letters, if there are enough of them to be a leader. */
function leaderIn([from, to]: Stretch, darkness: Uint8Array): Stretch[] {
  const levels = darkness.subarray(from, to);
  const [gap, dot] = [rank(levels, 0.25), rank(levels, 0.9)];
  if (dot - gap < DOT_DEPTH) return [];
  // A mark at either end is the tip of a letter.
  const dots = stretchesWhere([from, to], (column) => darkness[column]! > (gap + dot) / 2).filter(
    ([start, end]) => start > from && end < to && end - start <= DOT_SIZE,
  );
  const isLeader = dots.length >= LEAST_DOTS && areEvenlySpaced(dots);
  return isLeader ? [[dots[0]![0] - 1, dots.at(-1)![1] + 1]] : [];
}

/**
 * The parts of a line on either side of its leader dots. Among dots a recogniser loses count of
 * digits, and reads "110,00" as "10,00".
 */
export function partsBesideLeaders(photo: Pixels, strip: Strip): Strip[] {
  const searched = padded(strip, BEYOND * strip.thickness, 0);
  const sheet = inkOnPaper(crop(photo, searched, HEIGHT));
  const { darkness, inLetter } = profileOf(sheet);
  const leaders = stretchesWhere([0, sheet.width], (column) => !inLetter[column]).flatMap((gap) =>
    leaderIn(gap, darkness),
  );
  if (leaders.length === 0) return [strip];

  const scale = searched.length / sheet.width;
  const margin = Math.round((BEYOND * strip.thickness) / scale);
  const isLeader = (column: number) => leaders.some(([a, b]) => column >= a && column < b);
  return stretchesWhere([margin, sheet.width - margin], (column) => !isLeader(column))
    .filter(([start, end]) => inLetter.subarray(start, end).includes(1))
    .map(([start, end]) => {
      const along = ((start + end - sheet.width) / 2) * scale;
      return {
        ...strip,
        cut: true,
        x: strip.x + along * Math.cos(strip.angle),
        y: strip.y + along * Math.sin(strip.angle),
        length: (end - start) * scale,
      };
    });
}
