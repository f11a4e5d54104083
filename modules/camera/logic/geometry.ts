import type { Point, RecognizedLine } from '@/schemas/recognition';

export type Corners = RecognizedLine['corners'];

export interface Size {
  width: number;
  height: number;
}

/** A rectangle around the centre `x`, `y`, turned clockwise by `angle` radians. */
export interface Box extends Size {
  x: number;
  y: number;
  angle: number;
}

/** A place and a direction to measure from. */
export type Frame = Pick<Box, 'x' | 'y' | 'angle'>;

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const QUARTER_TURN = Math.PI / 2;

export function clamp(value: number, least: number, most: number): number {
  'worklet';
  return Math.min(most, Math.max(least, value));
}

export const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

export const ratio = (a: number, b: number) => Math.max(a, b) / Math.min(a, b);

export const median = (values: number[]) =>
  new Float64Array(values).sort()[values.length >> 1] ?? 0;

/** The shortest turn from one direction to another. */
export const turnBetween = (from: number, to: number) =>
  to - from - 2 * Math.PI * Math.round((to - from) / (2 * Math.PI));

export function toFrame(frame: Frame, points: Point[]): Point[] {
  const cos = Math.cos(frame.angle);
  const sin = Math.sin(frame.angle);
  return points.map((point) => {
    const x = point[0] - frame.x;
    const y = point[1] - frame.y;
    return [x * cos + y * sin, y * cos - x * sin];
  });
}

export function fromFrame(frame: Frame, x: number, y: number): Point {
  const cos = Math.cos(frame.angle);
  const sin = Math.sin(frame.angle);
  return [frame.x + x * cos - y * sin, frame.y + x * sin + y * cos];
}

export function cornersOf({ x, y, width, height, angle }: Box): Corners {
  const cos = Math.cos(angle) / 2;
  const sin = Math.sin(angle) / 2;
  return [
    [x - width * cos + height * sin, y - width * sin - height * cos],
    [x + width * cos + height * sin, y + width * sin - height * cos],
    [x + width * cos - height * sin, y + width * sin + height * cos],
    [x - width * cos - height * sin, y - width * sin + height * cos],
  ];
}

export function boundsOf(points: Point[]): Bounds {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const point of points) {
    bounds.left = Math.min(bounds.left, point[0]);
    bounds.right = Math.max(bounds.right, point[0]);
    bounds.top = Math.min(bounds.top, point[1]);
    bounds.bottom = Math.max(bounds.bottom, point[1]);
  }
  return bounds;
}

/** The bounds of a box as measured from a frame, with margins along and across the box. */
export function boundsOfBox(frame: Frame, box: Box, sideways = 0, upAndDown = 0): Bounds {
  const cos = Math.cos(frame.angle);
  const sin = Math.sin(frame.angle);
  const x = (box.x - frame.x) * cos + (box.y - frame.y) * sin;
  const y = (box.y - frame.y) * cos - (box.x - frame.x) * sin;
  const along = Math.abs(Math.cos(box.angle - frame.angle));
  const across = Math.abs(Math.sin(box.angle - frame.angle));
  const length = box.width / 2 + sideways;
  const depth = box.height / 2 + upAndDown;
  const halfWidth = along * length + across * depth;
  const halfHeight = across * length + along * depth;
  return { left: x - halfWidth, top: y - halfHeight, right: x + halfWidth, bottom: y + halfHeight };
}

/** The bounds of boxes as measured from a frame. */
export function boundsIn(frame: Frame, boxes: Box[]): Bounds {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const box of boxes) {
    const { left, top, right, bottom } = boundsOfBox(frame, box);
    bounds.left = Math.min(bounds.left, left);
    bounds.right = Math.max(bounds.right, right);
    bounds.top = Math.min(bounds.top, top);
    bounds.bottom = Math.max(bounds.bottom, bottom);
  }
  return bounds;
}

export const ownBounds = ({ width, height }: Size): Bounds => ({
  left: -width / 2,
  top: -height / 2,
  right: width / 2,
  bottom: height / 2,
});

export const sizeOf = ({ left, top, right, bottom }: Bounds): Size => ({
  width: right - left,
  height: bottom - top,
});

export function boxAt(frame: Frame, bounds: Bounds): Box {
  const { left, top, right, bottom } = bounds;
  const centre = fromFrame(frame, (left + right) / 2, (top + bottom) / 2);
  return {
    x: centre[0],
    y: centre[1],
    width: right - left,
    height: bottom - top,
    angle: frame.angle,
  };
}

/** The smallest box at `angle` that holds the points. */
export function boxAround(points: Point[], angle: number): Box {
  const frame = { x: 0, y: 0, angle };
  return boxAt(frame, boundsOf(toFrame(frame, points)));
}

/** Takes the tilt from the longer pair of edges, which perspective and noise disturb least. */
export function boxFromCorners(corners: Corners): Box {
  const [a, b, c, d] = corners;
  const across: Point = [b[0] - a[0] + c[0] - d[0], b[1] - a[1] + c[1] - d[1]];
  const down: Point = [d[0] - a[0] + c[0] - b[0], d[1] - a[1] + c[1] - b[1]];
  const [x, y] = Math.hypot(...across) >= Math.hypot(...down) ? across : [down[1], -down[0]];
  return boxAround(corners, Math.atan2(y, x));
}

/** The same area, with its width measured along another of its edges. */
export const turned = (box: Box, quarters: 1 | -1): Box => ({
  ...box,
  width: box.height,
  height: box.width,
  angle: box.angle + quarters * QUARTER_TURN,
});

function keepWhere(polygon: Point[], depth: (point: Point) => number): Point[] {
  const kept: Point[] = [];
  polygon.forEach((from, index) => {
    const to = polygon[(index + 1) % polygon.length] ?? from;
    const start = depth(from);
    const end = depth(to);
    if (start > 0) kept.push(from);
    if (start > 0 !== end > 0) {
      const share = start / (start - end);
      kept.push([from[0] + share * (to[0] - from[0]), from[1] + share * (to[1] - from[1])]);
    }
  });
  return kept;
}

export const boundsMeet = (a: Bounds, b: Bounds) =>
  a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

const NOTHING: Point[] = [];

/** The part of a convex outline inside bounds, in the bounds' frame; empty if there is none. */
export function partWithin(frame: Frame, bounds: Bounds, outline: Point[]): Point[] {
  const { left, top, right, bottom } = bounds;
  // Nearly every outline lies wholly past one side, which is found out without copying it.
  const cos = Math.cos(frame.angle);
  const sin = Math.sin(frame.angle);
  let sidesPassed = 0b1111;
  for (const point of outline) {
    const x = (point[0] - frame.x) * cos + (point[1] - frame.y) * sin;
    const y = (point[1] - frame.y) * cos - (point[0] - frame.x) * sin;
    sidesPassed &=
      (x <= left ? 1 : 0) | (x >= right ? 2 : 0) | (y <= top ? 4 : 0) | (y >= bottom ? 8 : 0);
  }
  if (sidesPassed) return NOTHING;

  let part = keepWhere(toFrame(frame, outline), (point) => point[0] - left);
  part = keepWhere(part, (point) => right - point[0]);
  part = keepWhere(part, (point) => point[1] - top);
  return keepWhere(part, (point) => bottom - point[1]);
}

export const areaOf = ({ width, height }: Size) => width * height;

export function sharedArea(a: Box, b: Box): number {
  const shared = partWithin(a, ownBounds(a), cornersOf(b));
  const doubled = shared.map(([x, y], index) => {
    const [nextX, nextY] = shared[(index + 1) % shared.length] ?? [x, y];
    return x * nextY - nextX * y;
  });
  return Math.abs(sum(doubled)) / 2;
}

export function meanAngle(boxes: Box[]): number {
  let x = 0;
  let y = 0;
  for (const { angle, width } of boxes) {
    x += width * Math.cos(angle);
    y += width * Math.sin(angle);
  }
  return Math.atan2(y, x);
}

/** The direction that most of the boxes' length follows. */
export function mainAngle(boxes: Box[]): number {
  const mean = meanAngle(boxes);
  const byAngle = [...boxes].sort(
    (a, b) => turnBetween(mean, a.angle) - turnBetween(mean, b.angle),
  );
  let rest = sum(boxes.map(({ width }) => width)) / 2;
  return byAngle.find(({ width }) => (rest -= width) <= 0)?.angle ?? 0;
}
