import type { Point, Recognition, RecognizedLine } from '@/schemas/recognition';
import {
  boundsIn,
  boundsOfBox,
  boxAround,
  cornersOf,
  mainAngle,
  median,
  sum,
  type Box,
  type Corners,
} from './geometry';
import { toParagraphs, type Paragraph } from './paragraphs';
import { toPieces, type Cut, type Kind, type Piece } from './pieces';
import { tiePrices } from './price-ties';
import { bareDish, barePrice } from './prices';
import type { ColourAt } from './print';
import { inReadingOrder } from './reading-order';
import { readsRightToLeft } from './scripts';

export interface Block extends Omit<Paragraph, 'lines'> {
  id: string;
  /** Only `words` are translated and covered. */
  kind: Kind;
  /** Its width runs along the writing: down the photo if `vertical`. */
  box: Box;
  lineBoxes: Box[];
  lineHeight: number;
  vertical: boolean;
  cuts: Cut[];
}

/** A block and the prices that belong to it. */
export interface Row {
  block: Block;
  prices: Block[];
}

/** The recognition as it would be of the photo once that is turned by `rotation`. */
export function turnUpright(recognition: Recognition): Recognition {
  const { width, height, rotation, lines } = recognition;
  if (rotation === 0) return recognition;
  const turn = ([x, y]: Point): Point =>
    rotation === 90 ? [height - y, x] : rotation === 180 ? [width - x, height - y] : [y, width - x];
  return {
    ...(rotation === 180 ? { width, height } : { width: height, height: width }),
    rotation: 0,
    lines: lines.map(({ text, corners }) => ({ text, corners: corners.map(turn) as Corners })),
  };
}

function toBlock({ lines, text, align, isBodyText }: Paragraph, id: string): Block {
  const { kind, vertical, cuts, box } = lines[0];
  const lineBoxes = lines.map((line) => line.box);
  return {
    id,
    text,
    align,
    isBodyText,
    kind,
    box: lines.length > 1 ? boxAround(lineBoxes.flatMap(cornersOf), mainAngle(lineBoxes)) : box,
    lineBoxes,
    lineHeight: lines.length > 1 ? median(lineBoxes.map(({ height }) => height)) : box.height,
    vertical,
    cuts,
  };
}

const alone = (piece: Piece): Paragraph => ({
  lines: [piece],
  text: piece.kind === 'price' ? barePrice(piece.text) : piece.text,
  align: 'center',
  isBodyText: false,
});

function sortRows(rows: Row[], pieces: Piece[], rightToLeft: boolean): Row[] {
  const length = (some: Piece[]) => sum(some.map(({ box }) => box.width));
  const vertical = pieces.filter((piece) => piece.vertical);
  const leading =
    2 * length(vertical) > length(pieces) ? vertical : pieces.filter((piece) => !piece.vertical);
  const angle = mainAngle(leading.map(({ box }) => box));
  const page = { x: 0, y: 0, angle };

  const placed = rows.map((row) => {
    const { block, prices } = row;
    const along = (a: Block) => boundsOfBox(page, a.box).left * (rightToLeft ? -1 : 1);
    prices.sort((a, b) => along(a) - along(b));
    const { left, top, right, bottom } = boundsIn(page, [block.box, ...prices.map((p) => p.box)]);
    // Readers pad their boxes, so that neighbours touch where the print does not.
    const inset = 0.3 * Math.min(block.lineHeight, right - left, bottom - top);
    const [start, end] = rightToLeft ? [-right, -left] : [left, right];
    return {
      item: row,
      bounds: { left: start + inset, right: end - inset, top: top + inset, bottom: bottom - inset },
    };
  });
  return inReadingOrder(placed);
}

/**
 * Groups the lines of an upright photo into blocks, in reading order, each with its prices. Given the
 * photo's colours, it also keeps the cells of a table apart.
 */
export function groupLines(lines: RecognizedLine[], colourAt?: ColourAt): Row[] {
  const pieces = toPieces(lines, colourAt);
  const wording = pieces.filter(({ kind }) => kind === 'words');
  const rightToLeft = readsRightToLeft(wording.map(({ text }) => text).join(''));
  const ties = tiePrices(pieces, rightToLeft);
  const loose = pieces.filter((piece) => piece.kind !== 'words' && !ties.has(piece));

  let made = 0;
  const rowOf = new Map<Piece, Row>();
  const rows = [...toParagraphs(wording, new Set(ties.values()), loose), ...loose.map(alone)].map(
    (paragraph) => {
      const row: Row = { block: toBlock(paragraph, `b${made++}`), prices: [] };
      for (const line of paragraph.lines) rowOf.set(line, row);
      return row;
    },
  );
  for (const [price, dish] of ties) {
    const row = rowOf.get(dish);
    if (!row) continue;
    row.block.text = bareDish(row.block.text);
    row.prices.push(toBlock(alone(price), `b${made++}`));
  }
  return sortRows(rows, pieces, rightToLeft);
}

export const blocksOf = (rows: Row[]): Block[] =>
  rows.flatMap(({ block, prices }) => [block, ...prices]);

/** A row as one line of text, with `wording` in place of what was read if it is given. */
export const rowText = ({ block, prices }: Row, wording = block.text): string =>
  [wording, ...prices.map(({ text }) => text)].join('  ');
