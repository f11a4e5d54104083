import { boxAt, clamp, ownBounds, type Bounds, type Box } from './geometry';
import type { Cut } from './pieces';
import {
  difference,
  OTHER_COLOUR,
  seenFrom,
  type ColourAt,
  type Print,
  type Swatch,
} from './print';
import {
  distanceToPhotoEdge,
  isSideways,
  movedTo,
  OUTWARD,
  SIDES,
  type Room,
  type Side,
} from './rooms';

/** Tells what share of a straight line, along a side of some bounds, is not the print's ground. */
function prober(box: Box, { surface }: Print, colourAt: ColourAt) {
  const at = seenFrom(box, colourAt);
  return (bounds: Bounds, side: Side, place: number, count: number, tolerance: number) => {
    const sideways = isSideways(side);
    const from = sideways ? bounds.top : bounds.left;
    const step = ((sideways ? bounds.bottom : bounds.right) - from) / count;
    let marked = 0;
    for (let stop = 0.5; stop < count; stop++) {
      const sample = sideways ? at(place, from + stop * step) : at(from + stop * step, place);
      if (difference(sample, surface) > tolerance) marked++;
    }
    return marked / count;
  };
}

/** Fainter than other colours, since a swatch blurs the tip of a stroke. */
const TRACE_OF_INK = 36;
/** Print leaves gaps. A line this fully marked is a rule, or lies off the sign. */
const SOLID = 0.85;
/** As shares of the line's height, on each side. */
const MOST_PADDING = 0.25;
const HALF_A_GLYPH = 0.4;
const AN_ACCENT = 0.2;

/**
 * Readers pad their boxes, each by its own amount, and the end of a line may be a guess. This takes
 * off what is not print, and moves an end that runs through a glyph to the nearest gap.
 */
export function fitToInk(
  line: Box,
  cuts: Cut[],
  print: Print,
  { photo, colourAt, grain }: Swatch,
): Box {
  const marked = prober(line, print, colourAt);
  let bounds = ownBounds(line);
  const size = Math.min(line.height, line.width);
  const step = Math.max(grain, line.height / 24);
  const core = { left: 0, top: -0.28 * line.height, right: 0, bottom: 0.28 * line.height };
  const stroke = Math.max(TRACE_OF_INK, 0.45 * print.strength);

  const shareAt = (side: Side, inset: number, tolerance = TRACE_OF_INK) => {
    const length = isSideways(side) ? line.height : line.width;
    return marked(
      bounds,
      side,
      bounds[side] - OUTWARD[side] * inset,
      Math.ceil(length / grain),
      tolerance,
    );
  };
  const inGap = (side: Side, inset: number) =>
    marked(core, side, bounds[side] - OUTWARD[side] * inset, 8, stroke) === 0;

  function nearestGap(side: Side): number {
    // Outwards has a head start, or a thin last stroke would be left showing.
    for (let distance = 0, turn = 0; distance <= HALF_A_GLYPH * size; distance += step, turn++) {
      if (inGap(side, -distance)) return -distance;
      if (turn > 2 && inGap(side, 0.6 * distance)) return 0.6 * distance;
    }
    return 0;
  }

  /** A space is clearly the widest gap. Without one, a later gap may already lie between two digits. */
  function gapAtCut({ side, doubt, atSpace }: Cut): number {
    const best = { width: 0, end: 0 };
    const stride = step / 2;
    // The guess may fall inside the first digit, and a "1" is followed by a gap almost like a space.
    const start = atSpace ? -HALF_A_GLYPH * size : 0;
    for (let inset = start; inset <= doubt; inset += stride) {
      if (!inGap(side, inset)) continue;
      let from = inset;
      while (from > -size && inGap(side, from - stride)) from -= stride;
      while (inset < doubt + size && inGap(side, inset + stride)) inset += stride;
      // After a lone digit, the next gap is the reader's padding.
      if (inset + stride >= line.width) break;
      if (!atSpace) return inset - stride;
      // Serifs and italics reach into a space.
      const end = Math.max((from + inset) / 2, inset - 0.2 * size);
      if (inset - from >= 1.3 * best.width) [best.width, best.end] = [inset - from, end];
    }
    return best.end;
  }

  function insetOf(side: Side): number {
    const cut = cuts.find((found) => found.side === side);
    if (cut) return gapAtCut(cut);
    return (isSideways(side) && nearestGap(side)) || padding(side);
  }

  /** Unlike a stroke, a table's rule runs on past an end of the line. */
  function isRule(side: Side, inset: number): boolean {
    const end = line.width / 2;
    const place = bounds[side] - OUTWARD[side] * inset;
    const share = (left: number, right: number) =>
      marked({ left, top: 0, right, bottom: 0 }, side, place, 12, OTHER_COLOUR);
    return (
      share(-end, end) >= SOLID && (share(end, end + size) === 1 || share(-end - size, -end) === 1)
    );
  }

  /** How far a rule, or the ink of the line above or below, reaches into the box. */
  function intrusion(side: Side): number {
    for (let inset = MOST_PADDING * size; inset > -step; inset -= step / 2)
      if (isRule(side, inset)) return inset + step;
    for (let inset = -AN_ACCENT * size; inset <= MOST_PADDING * size; inset += step)
      if (shareAt(side, inset, stroke) === 0) return Math.max(0, inset);
    return 0;
  }

  function padding(side: Side): number {
    let clear = isSideways(side) ? 0 : intrusion(side);
    for (let inset = clear + step; inset <= MOST_PADDING * size; inset += step) {
      const share = shareAt(side, inset);
      // A swatch's pixel can look clear with the tip of a stroke in it.
      if (share === 0) clear = inset - grain / 2;
      else if (isSideways(side) || share < SOLID) break;
    }
    return clear;
  }

  // Print too faint or fine for the swatch keeps the reader's box.
  const legible = line.height >= 6 * grain && print.strength > TRACE_OF_INK;
  for (const side of SIDES) {
    const inset = Math.max(
      legible ? insetOf(side) : 0,
      Math.min(0.4 * size, -distanceToPhotoEdge(line, bounds, side, photo)),
    );
    bounds = movedTo(bounds, side, bounds[side] - OUTWARD[side] * inset);
  }
  return boxAt(line, bounds);
}

/** How far the sign's own surface goes on, before a rule, a picture or its edge. */
export function plainGround(
  { block, cover, room }: Room,
  print: Print,
  { colourAt, grain }: Swatch,
) {
  const marked = prober(block.box, print, colourAt);
  const step = Math.max(grain, block.lineHeight / 16);
  // In poor light every colour is near every other.
  const tolerance = clamp(0.4 * print.strength, TRACE_OF_INK, OTHER_COLOUR);
  let bounds = cover;
  for (const side of SIDES) {
    const at = (steps: number) => cover[side] + OUTWARD[side] * step * steps;
    // The dots that lead to a price are thin enough to pass.
    const isPlain = (steps: number) =>
      marked(bounds, side, at(steps), 7, tolerance) < (isSideways(side) ? 0.3 : 0.2);
    const steps = Math.floor(Math.abs(room[side] - cover[side]) / step);
    let taken = 0;
    while (taken < steps && isPlain(taken + 1)) taken++;
    bounds = movedTo(bounds, side, taken === steps ? room[side] : at(taken));
  }
  return bounds;
}
