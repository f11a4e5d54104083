import type { Block } from './blocks';
import type { Paint } from './colours';
import {
  difference,
  examinePrint,
  OTHER_COLOUR,
  sampleBetween,
  type ColourAt,
  type Print,
  type Sample,
} from './print';
import {
  boundsIn,
  boxAt,
  median,
  ownBounds,
  sum,
  type Bounds,
  type Box,
  type Size,
} from './geometry';
import { swatchSize } from './photo';
import { edgeAt, OUTWARD, planRooms, SIDES, type Room } from './rooms';
import { SQUARE_GLYPH } from './scripts';
import { textWidth } from './text-width';

/** The place kept for one block's translation, and the look of the print that it replaces. */
export interface Slot extends Room {
  /** The plain surface around the cover, within the room. Most plates never need it. */
  findGround: () => Bounds;
  fontSize: number;
  weight: 'regular' | 'semibold';
  paint: Paint;
}

/** How far the sign's own surface goes on, before a rule, a picture or its edge. */
function plainGround(
  { block, cover, room }: Room,
  ground: Sample,
  colourAt: ColourAt,
  grain: number,
) {
  const bounds = { ...cover };
  const step = Math.max(grain, block.lineHeight / 16);
  for (const side of SIDES) {
    const isPlain = (at: number) =>
      sampleBetween(...edgeAt(block.box, bounds, side, at), 6, colourAt).filter(
        (sample) => difference(sample, ground) > OTHER_COLOUR,
      ).length < 2;
    const steps = Math.floor(Math.abs(room[side] - cover[side]) / step);
    let taken = 0;
    while (taken < steps && isPlain(cover[side] + OUTWARD[side] * step * (taken + 1))) taken++;
    bounds[side] = taken === steps ? room[side] : cover[side] + OUTWARD[side] * step * taken;
  }
  return bounds;
}

/** Fainter than other colours, since a swatch blurs the tip of a stroke. */
const TRACE_OF_INK = 36;
/** As a share of the line's height, on each side. */
const MOST_PADDING = 0.25;

/** Readers pad their boxes, each by its own amount. This takes off what is only ground. */
function trimToInk(line: Box, ground: Sample, colourAt: ColourAt, grain: number): Box {
  const bounds = ownBounds(line);
  const hasInk = (side: (typeof SIDES)[number], at: number) => {
    const [from, to] = edgeAt(line, bounds, side, at);
    const count = Math.ceil(Math.hypot(to[0] - from[0], to[1] - from[1]) / grain);
    return sampleBetween(from, to, count, colourAt).some(
      (sample) => difference(sample, ground) > TRACE_OF_INK,
    );
  };
  // Print too faint or fine for the swatch keeps the reader's box.
  if (line.height < 6 * grain || !hasInk('top', 0)) return line;
  const step = Math.max(grain, line.height / 24);
  const most = MOST_PADDING * Math.min(line.height, line.width);
  for (const side of SIDES) {
    const inward = (distance: number) => bounds[side] - OUTWARD[side] * distance;
    let padding = 0;
    while (padding + step <= most && !hasInk(side, inward(padding + step))) padding += step;
    bounds[side] = inward(padding);
  }
  return boxAt(line, bounds);
}

/** A box's height depends on its reader's padding and its ascenders, so the width has a say. */
function printSize({ lineBoxes, lineHeight, text }: Block): number {
  const byWidth = sum(lineBoxes.map(({ width }) => width)) / textWidth(text);
  // Square glyphs fill their whole size, so other scripts look as large at less.
  if (SQUARE_GLYPH.test(text)) return 0.62 * lineHeight;
  return Math.min(0.86 * lineHeight, Math.max(1.03 * byWidth, 0.6 * lineHeight));
}

/** Print of nearly one size is set in exactly one. */
function evenSizes(sizes: number[]): Map<number, number> {
  const groups: number[][] = [];
  for (const size of [...sizes].sort((a, b) => a - b)) {
    const group = groups.at(-1);
    if (group?.[0] && size < 1.22 * group[0]) group.push(size);
    else groups.push([size]);
  }
  return new Map(
    groups.flatMap((group) => {
      const even = median(group);
      return group.map((size) => [size, even] as const);
    }),
  );
}

export function planSlots(blocks: Block[], photo: Size, colourAt: ColourAt): Slot[] {
  const grain = Math.max(2, photo.width / swatchSize(photo).width);
  const prints = new Map<Block, Print>();
  const trimmed = blocks.map((block) => {
    if (block.kind !== 'words') return block;
    const print = examinePrint(block.lineBoxes, colourAt);
    const lineBoxes = block.lineBoxes.map((line) =>
      trimToInk(line, print.surface, colourAt, grain),
    );
    const tight = { ...block, lineBoxes, box: boxAt(block.box, boundsIn(block.box, lineBoxes)) };
    prints.set(tight, print);
    return tight;
  });

  const rooms = planRooms(trimmed, photo).map((room) => ({ room, size: printSize(room.block) }));
  const sizes = evenSizes(rooms.map(({ size }) => size));
  const usualSize = median(rooms.map(({ size }) => size));
  return rooms.flatMap(({ room, size }): Slot[] => {
    const print = prints.get(room.block);
    if (!print) return [];
    return [
      {
        ...room,
        findGround: () => plainGround(room, print.surface, colourAt, grain),
        fontSize: sizes.get(size) ?? size,
        weight: room.block.isBodyText && size < 1.3 * usualSize ? 'regular' : 'semibold',
        paint: print.paint,
      },
    ];
  });
}
