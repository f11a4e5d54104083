import type { Block, Row } from './blocks';
import { boundsIn, mainAngle } from './geometry';

/** Of the top of a photo, the rows that the lines still unread can no longer change. */
export function settledRows(rows: Row[]): Row[] {
  const page = { x: 0, y: 0, angle: mainAngle(rows.map(({ block }) => block.box)) };
  const bottomOf = ({ block }: Row) => boundsIn(page, [block.box]).bottom;
  const edge = Math.max(...rows.map(bottomOf));
  // A next line would start within about one line's height.
  return rows.filter((row) => bottomOf(row) + 1.5 * row.block.lineHeight < edge);
}

const placeAndText = ({ box, text }: Block) => `${Math.round(box.x)} ${Math.round(box.y)} ${text}`;

/** Blocks that are already shown keep their ids, and so their translations. Others get unused ids. */
export function withIdsOf(shown: Row[], rows: Row[], prefix: string): Row[] {
  const ids = new Map(shown.map(({ block }) => [placeAndText(block), block.id]));
  function renamed(block: Block): Block {
    const id = ids.get(placeAndText(block)) ?? prefix + block.id;
    ids.delete(placeAndText(block));
    return { ...block, id };
  }
  return rows.map(({ block, prices }) => ({ block: renamed(block), prices: prices.map(renamed) }));
}
