import type { Point, RecognizedLine } from '@/schemas/recognition';
import type { Pixels } from './photo';

/** A line of text as a turned rectangle. It reads along `angle`, in radians clockwise from east. */
export interface Strip {
  x: number;
  y: number;
  length: number;
  thickness: number;
  angle: number;
  /** Cut from a longer line, so that its ends may touch its letters. */
  cut?: true;
}

export const QUARTER_TURN = Math.PI / 2;

export const reversed = (strip: Strip): Strip => ({ ...strip, angle: strip.angle + Math.PI });

export const across = (strip: Strip): Strip => ({
  ...strip,
  length: strip.thickness,
  thickness: strip.length,
  angle: strip.angle + QUARTER_TURN,
});

export const padded = (strip: Strip, along: number, aside = along): Strip => ({
  ...strip,
  length: strip.length + 2 * along,
  thickness: strip.thickness + 2 * aside,
});

/** The same rectangle, reading in whichever of its directions is nearer to `angle`. */
export const facing = (strip: Strip, angle: number): Strip =>
  Math.cos(strip.angle - angle) < 0 ? reversed(strip) : strip;

/** The direction that the strips read in, long ones counting most. */
export function mainAngle(strips: Strip[]): number {
  const total = (of: (angle: number) => number) =>
    strips.reduce((sum, { length, angle }) => sum + length * of(angle), 0);
  return Math.atan2(total(Math.sin), total(Math.cos));
}

export function cornersOf({ x, y, length, thickness, angle }: Strip): RecognizedLine['corners'] {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const corner = (along: number, down: number): Point => [
    x + (along * length * cos - down * thickness * sin) / 2,
    y + (along * length * sin + down * thickness * cos) / 2,
  ];
  return [corner(-1, -1), corner(1, -1), corner(1, 1), corner(-1, 1)];
}

export function contains(strip: Strip, x: number, y: number): boolean {
  const [dx, dy, cos, sin] = [
    x - strip.x,
    y - strip.y,
    Math.cos(strip.angle),
    Math.sin(strip.angle),
  ];
  return (
    Math.abs(dx * cos + dy * sin) <= strip.length / 2 &&
    Math.abs(dy * cos - dx * sin) <= strip.thickness / 2
  );
}

/** The rectangle at this angle that just holds the points. */
export function stripAt(points: Point[], angle: number): Strip {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  let [start, end, top, bottom] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const [x, y] of points) {
    const [along, down] = [x * cos + y * sin, y * cos - x * sin];
    [start, end, top, bottom] = [
      Math.min(start, along),
      Math.max(end, along),
      Math.min(top, down),
      Math.max(bottom, down),
    ];
  }
  const [along, down] = [(start + end) / 2, (top + bottom) / 2];
  return {
    x: along * cos - down * sin,
    y: along * sin + down * cos,
    length: end - start,
    thickness: bottom - top,
    angle,
  };
}

/** The smallest rectangle round the points, within `within` degrees of `angle`, to a quarter degree. */
export function tightStrip(points: Point[], angle = 0, within = 45): Strip {
  const area = (strip: Strip) => strip.length * strip.thickness;
  let best = stripAt(points, angle);
  for (const [step, reach] of [
    [3, within],
    [0.25, 2],
  ] as const) {
    const around = best.angle;
    for (let degrees = -reach; degrees <= reach; degrees += step) {
      const strip = stripAt(points, around + (degrees * Math.PI) / 180);
      if (area(strip) < area(best) * 0.99) best = strip;
    }
  }
  return best;
}

const MAX_CROP_WIDTH = 3_200;

/** Carries the ground at each end outwards, since readers miss a letter at the very edge. */
function withMargins({ data, width, height }: Pixels): Pixels {
  const margin = Math.round(height / 4);
  const marginAt = (column: number) => {
    const ground = [0, 1, 2].map((channel) => {
      const levels = new Uint8Array(height).map(
        (_, row) => data[(row * width + column) * 3 + channel]!,
      );
      return levels.sort()[height >> 1]!;
    });
    return Buffer.alloc(margin * 3, Uint8Array.from(ground));
  };
  const [left, right] = [marginAt(0), marginAt(width - 1)];
  const rows = Array.from({ length: height }, (_, row) => [
    left,
    data.subarray(row * width * 3, (row + 1) * width * 3),
    right,
  ]);
  return { data: Buffer.concat(rows.flat()), width: width + 2 * margin, height };
}

/** The strip's pixels, levelled and scaled to `height`, and `stretch` times as wide. */
export function crop(
  { data, width, height: rows }: Pixels,
  strip: Strip,
  height: number,
  stretch = 1,
): Pixels {
  const columns = Math.min(
    MAX_CROP_WIDTH,
    Math.max(8, Math.round((strip.length / strip.thickness) * height * stretch)),
  );
  const [cos, sin] = [Math.cos(strip.angle), Math.sin(strip.angle)];
  const out = new Uint8Array(columns * height * 3);
  for (let row = 0, at = 0; row < height; row++) {
    const down = ((row + 0.5) / height - 0.5) * strip.thickness;
    for (let column = 0; column < columns; column++) {
      const along = ((column + 0.5) / columns - 0.5) * strip.length;
      const x = Math.min(width - 1.001, Math.max(0, strip.x + along * cos - down * sin - 0.5));
      const y = Math.min(rows - 1.001, Math.max(0, strip.y + along * sin + down * cos - 0.5));
      const right = x - (x | 0);
      const lower = y - (y | 0);
      const first = ((y | 0) * width + (x | 0)) * 3;
      for (let from = first; from < first + 3; from++) {
        const under = from + width * 3;
        const upperValue = data[from]! + (data[from + 3]! - data[from]!) * right;
        const lowerValue = data[under]! + (data[under + 3]! - data[under]!) * right;
        out[at++] = upperValue + (lowerValue - upperValue) * lower;
      }
    }
  }
  const line = { data: out, width: columns, height };
  return strip.cut ? withMargins(line) : line;
}

/** A column of `count` upright characters, set side by side as a level line. */
export function cropColumn(photo: Pixels, strip: Strip, count: number, height: number): Pixels {
  const pitch = strip.length / count;
  const cells = Array.from({ length: count }, (_, index) => {
    const along = (index + 0.5) * pitch - strip.length / 2;
    const [x, y] = [
      strip.x + along * Math.cos(strip.angle),
      strip.y + along * Math.sin(strip.angle),
    ];
    return crop(
      photo,
      { x, y, length: strip.thickness, thickness: pitch, angle: strip.angle - QUARTER_TURN },
      height,
    );
  });
  const cellBytes = cells[0]!.width * 3;
  const data = new Uint8Array(cellBytes * count * height);
  cells.forEach((cell, index) => {
    for (let row = 0; row < height; row++) {
      data.set(
        cell.data.subarray(row * cellBytes, (row + 1) * cellBytes),
        (row * count + index) * cellBytes,
      );
    }
  });
  return { data, width: cells[0]!.width * count, height };
}
