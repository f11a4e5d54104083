import type { Block } from './blocks';
import type { Paint } from './colours';
import { boundsIn, boxAt, median, sum, type Bounds, type Size } from './geometry';
import { fitToInk, plainGround } from './ink';
import { indexByPlace } from './nearby';
import { swatchSize } from './photo';
import { examinePrint, leanOf, type ColourAt, type Print } from './print';
import { planRooms, type Room } from './rooms';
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
  const swatch = { photo, colourAt, grain };
  const lean = leanOf(
    blocks.flatMap(({ lineBoxes }) => lineBoxes),
    swatch,
  );
  const wordingNear = indexByPlace(
    blocks.filter(({ kind }) => kind === 'words'),
    ({ box }) => box,
  );
  // Plates give way to figures, and need not to their padding.
  const standsClear = ({ kind, cuts, box }: Block) =>
    kind !== 'words' && cuts.length === 0 && wordingNear(box).length === 0;
  const prints = new Map<Block, Print>();
  const trimmed = blocks.map((block) => {
    if (standsClear(block)) return block;
    const print = examinePrint(block.lineBoxes, swatch, lean);
    const lineBoxes = block.lineBoxes.map((line) => fitToInk(line, block.cuts, print, swatch));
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
        block: room.block,
        cover: room.cover,
        room: room.room,
        findGround: () => plainGround(room, print, swatch),
        fontSize: sizes.get(size) ?? size,
        weight: room.block.isBodyText && size < 1.3 * usualSize ? 'regular' : 'semibold',
        paint: print.paint,
      },
    ];
  });
}
