import type { Recognition } from '@/schemas/recognition';
import { clamp, type Bounds, type Size } from './geometry';

/** The one upright, scaled copy that is both read and shown. */
export interface Photo extends Size {
  uri: string;
}

export type Turn = Recognition['rotation'];

/** How the copy is made from the original: cropped, in shares of its sides, and then turned. */
export interface Framing {
  crop: Bounds;
  turn: Turn;
}

export const WHOLE: Bounds = { left: 0, top: 0, right: 1, bottom: 1 };

/** Keeps a menu's small print about 16 pixels high, which is what ML Kit asks for. */
const MAX_COPY_PIXELS = 5_000_000;
/** Every phone's graphics can draw this; long receipts and screenshots reach it first. */
export const MAX_COPY_SIDE = 4096;
/** Enough for colours, and little enough to decode in JavaScript on a phone. */
const SWATCH_PIXELS = 300_000;

export const JPEG_QUALITY = 0.9;

export const addTurns = (a: Turn, b: number) => ((a + b + 360) % 360) as Turn;

function scaledTo({ width, height }: Size, pixels: number): Size {
  const longSide = Math.max(width, height);
  const scale = Math.min(1, Math.sqrt(pixels / (width * height)), MAX_COPY_SIDE / longSide);
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

export const swatchSize = (photo: Size) => scaledTo(photo, SWATCH_PIXELS);

/** The pixels to take from the upright original, and the size that they get before the turn. */
export function planCopy(original: Size, crop: Bounds) {
  const originX = Math.floor(crop.left * original.width);
  const originY = Math.floor(crop.top * original.height);
  const part = {
    originX,
    originY,
    width: Math.max(1, Math.floor(crop.right * original.width) - originX),
    height: Math.max(1, Math.floor(crop.bottom * original.height) - originY),
  };
  return { part, size: scaledTo(part, MAX_COPY_PIXELS) };
}

/** Crops to a part of the copy as it is shown, so that the original's detail is kept. */
export function cropFurther({ crop, turn }: Framing, shown: Bounds): Framing {
  let part = shown;
  for (let undone = 0; undone < turn; undone += 90) {
    part = { left: part.top, right: part.bottom, top: 1 - part.right, bottom: 1 - part.left };
  }
  const across = (share: number) => crop.left + share * (crop.right - crop.left);
  const down = (share: number) => crop.top + share * (crop.bottom - crop.top);
  return {
    turn,
    crop: {
      left: across(part.left),
      right: across(part.right),
      top: down(part.top),
      bottom: down(part.bottom),
    },
  };
}

const SMALLEST_CROP = 0.08;

/** Moves the named edges of a crop by shares of the photo; all four move it whole. */
export function dragCrop(
  part: Bounds,
  edges: readonly (keyof Bounds)[],
  x: number,
  y: number,
): Bounds {
  const { left, top, right, bottom } = part;
  if (edges.length === 4) {
    const [across, down] = [clamp(x, -left, 1 - right), clamp(y, -top, 1 - bottom)];
    return { left: left + across, right: right + across, top: top + down, bottom: bottom + down };
  }
  const dragged = {
    left: clamp(left + x, 0, right - SMALLEST_CROP),
    right: clamp(right + x, left + SMALLEST_CROP, 1),
    top: clamp(top + y, 0, bottom - SMALLEST_CROP),
    bottom: clamp(bottom + y, top + SMALLEST_CROP, 1),
  };
  return edges.reduce((next, edge) => ({ ...next, [edge]: dragged[edge] }), part);
}
