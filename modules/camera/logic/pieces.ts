import type { RecognizedLine } from '@/schemas/recognition';
import {
  areaOf,
  boundsOfBox,
  boxAround,
  boxAt,
  boxFromCorners,
  cornersOf,
  mainAngle,
  meanAngle,
  ownBounds,
  ratio,
  sharedArea,
  turnBetween,
  turned,
  type Box,
} from './geometry';
import { indexByPlace } from './nearby';
import { endsInNumber, isPrice, partFromPrice, splitAtPrices } from './prices';
import type { ColourAt } from './print';
import { hasRuleBetween } from './table-rules';
import { joinText, readsRightToLeft, SQUARE_GLYPH } from './scripts';
import { fixedWidth, textWidth } from './text-width';

/** A `mark` has no words to translate: a date, a phone number, an arrow, a lone letter. */
export type Kind = 'words' | 'price' | 'mark';

/** Where a price was cut from its line. It truly ends up to `doubt` inside that side of its box. */
export interface Cut {
  side: 'left' | 'right';
  doubt: number;
  atSpace: boolean;
}

/** Part of a printed line that is all wording, or all price. */
export interface Piece {
  text: string;
  kind: Kind;
  /** Its width runs along the writing, so the rules for rows also serve vertical text. */
  box: Box;
  vertical: boolean;
  cuts: Cut[];
}

export function kindOf(text: string): Kind {
  if (isPrice(text)) return 'price';
  return /\p{L}\p{M}*\p{L}|\p{Lo}|\p{L} \p{L}/u.test(text) ? 'words' : 'mark';
}

/** Signs and menus stretch short words across a column: "M E N U", "삼 계 탕". */
function closeUpLetters(text: string): string {
  const spaced = /^(?:\p{L} )+\p{L}(?![\p{L}\p{M}])/u.exec(text)?.[0];
  if (!spaced || (spaced.length < 5 && !SQUARE_GLYPH.test(spaced))) return text;
  return spaced.replaceAll(' ', '') + text.slice(spaced.length);
}

function toPiece(line: RecognizedLine): Piece {
  const text = partFromPrice(line.text.normalize('NFC').replace(/\s+/g, ' ').trim());
  const box = boxFromCorners(line.corners);
  const vertical = text.length > 1 && box.height > 1.4 * box.width && SQUARE_GLYPH.test(text);
  return { text, kind: kindOf(text), box: vertical ? turned(box, 1) : box, vertical, cuts: [] };
}

function withoutDuplicates(pieces: Piece[]): Piece[] {
  const near = indexByPlace(pieces, ({ box }) => box);
  const dropped = new Set<Piece>();
  for (const piece of pieces) {
    const repeats = (other: Piece) =>
      other !== piece &&
      !dropped.has(other) &&
      other.text.includes(piece.text) &&
      sharedArea(piece.box, other.box) > 0.7 * areaOf(piece.box);
    if (near(piece.box).some(repeats)) dropped.add(piece);
  }
  return pieces.filter((piece) => !dropped.has(piece));
}

/** A leader dot is printed narrow, and readers skip most of them. */
const shortenLeaders = (text: string) => text.replace(/[.·…_]{3,}/g, '...');

/** Menus are set in proportional type and receipts in fixed, and the lines do not say which. */
const TYPE_WIDTHS = [textWidth, fixedWidth];
/** In line heights. A sliver of print left showing is better than a price clipped. */
const PRICE_MARGIN = 0.2;

/** Readers give no place for a word inside a line, so it is worked out from glyph widths. */
function splitPrices(piece: Piece, inPriceList: boolean): Piece[] {
  const { box, text: line } = piece;
  const spans = splitAtPrices(line, inPriceList);
  if (spans.length === 1) return [piece];
  const last = spans.length - 1;
  const direction = readsRightToLeft(line) ? -1 : 1;
  const places = (offset: number, gapsBefore: number) =>
    TYPE_WIDTHS.map((widthOf) => {
      const total = widthOf(shortenLeaders(line));
      // A line far wider than its glyphs has a gap before its price, not wide glyphs.
      const scale = Math.min(box.width / total, 1.15 * box.height);
      const slack = ((box.width - scale * total) * gapsBefore) / last;
      const along = scale * widthOf(shortenLeaders(line.slice(0, offset))) + slack;
      return direction * (along - box.width / 2);
    });

  return spans.map(({ text, start, end }, index) => {
    const kind = kindOf(text);
    const gaps = index + (kind === 'words' && index < last ? 0.8 : 0);
    const bounds = ownBounds(box);
    const cuts: Cut[] = [];
    const ends = [
      { at: places(start, index), beyond: line[start - 1] },
      { at: places(end, gaps), beyond: line[end] },
    ];
    (direction < 0 ? ends.reverse() : ends).forEach(({ at, beyond }, isRight) => {
      const side = isRight ? 'right' : 'left';
      const margin = kind === 'price' && beyond ? PRICE_MARGIN * box.height : 0;
      const [least, most] = [Math.min(...at), Math.max(...at)];
      bounds[side] = isRight ? most + margin : least - margin;
      if (margin) cuts.push({ side, doubt: most - least + 1.2 * margin, atSpace: beyond === ' ' });
    });
    return { ...piece, text, kind, box: boxAt(box, bounds), cuts };
  });
}

/** In line heights: how far a reader's tilt may put the end of a line from where it is. */
const TILT_NOISE = 0.25;

/**
 * A short line's own tilt is mostly noise, and so is a small difference in a long one's. Either
 * would leave wedges of print between the plates, so they follow the long lines around them.
 */
function steadyTilts(pieces: Piece[]): Piece[] {
  const isLong = ({ box }: Piece) => box.width > 3.5 * box.height;
  const near = indexByPlace(
    pieces.filter(isLong).map(({ box }) => box),
    (box) => box,
  );
  return pieces.map((piece) => {
    const { x, y, width, height, angle: own } = piece.box;
    const long = isLong(piece);
    const guides = near(piece.box, long ? 0 : 12 * height, 3 * height).filter(
      (guide) => Math.abs(turnBetween(guide.angle, own)) < 0.2,
    );
    if (guides.length < (long ? 3 : 2)) return piece;
    const angle = meanAngle(guides);
    if (long && (Math.abs(turnBetween(angle, own)) * width) / 2 > TILT_NOISE * height) return piece;
    const { text, kind, vertical, cuts } = piece;
    return { text, kind, box: { x, y, width, height, angle }, vertical, cuts };
  });
}

export const glyphSize = ({ box, text }: Piece) => box.width / textWidth(text);

const isLoneGlyph = (text: string) => /^\p{L}(?:$|[ (（])/u.test(text);

/** The gap from a piece to one that carries on its line, or undefined if it does not. */
function gapToContinuation(piece: Piece, other: Piece): number | undefined {
  const { box } = piece;
  const height = Math.max(box.height, other.box.height);
  if (other === piece || other.vertical !== piece.vertical) return undefined;
  if (Math.min(box.height, other.box.height) < 0.7 * height) return undefined;
  const { left, top, bottom } = boundsOfBox(box, other.box);
  const gap = left - box.width / 2;
  if (Math.abs(top + bottom) / 2 > 0.3 * height || left < 0 || gap < -0.6 * height)
    return undefined;

  const square = SQUARE_GLYPH.test(piece.text) && SQUARE_GLYPH.test(other.text);
  const stretched = square && isLoneGlyph(piece.text) && isLoneGlyph(other.text);
  if (piece.kind !== 'words' || other.kind !== 'words') {
    const signAndAmount = piece.kind !== other.kind && isPrice(piece.text + other.text);
    return signAndAmount && gap < height ? gap : undefined;
  }
  const bothLong = Math.min(piece.text.length, other.text.length) > 8;
  if (!square && bothLong && ratio(glyphSize(piece), glyphSize(other)) > 1.3) return undefined;
  return gap < (stretched ? 5 : 0.7) * height ? gap : undefined;
}

function merge(run: Piece[], first: Piece): Piece {
  const texts = run.map(({ text }) => text);
  if (run.length > 1 && readsRightToLeft(texts.join(''))) texts.reverse();
  const text = closeUpLetters(texts.reduce(joinText));
  const boxes = run.map(({ box }) => box);
  const box = run.length > 1 ? boxAround(boxes.flatMap(cornersOf), mainAngle(boxes)) : first.box;
  return text === first.text ? first : { ...first, text, kind: kindOf(text), box };
}

/** Follows each item to the next, and gives every chain from its head. */
export function chains<Item>(items: Item[], next: Map<Item, Item>): [Item, ...Item[]][] {
  const followers = new Set(next.values());
  const seen = new Set<Item>();
  const found: [Item, ...Item[]][] = [];
  for (const head of items.filter((item) => !followers.has(item)).concat(items)) {
    if (seen.has(head)) continue;
    const chain: [Item, ...Item[]] = [head];
    seen.add(head);
    for (let item = next.get(head); item && !seen.has(item); item = next.get(item)) {
      chain.push(item);
      seen.add(item);
    }
    found.push(chain);
  }
  return found;
}

function joinFragments(pieces: Piece[], colourAt?: ColourAt): Piece[] {
  const near = indexByPlace(pieces, ({ box }) => box);
  const links: { from: Piece; to: Piece; gap: number }[] = [];
  for (const from of pieces) {
    for (const to of near(from.box, (isLoneGlyph(from.text) ? 5 : 1) * from.box.height)) {
      const gap = gapToContinuation(from, to);
      if (gap === undefined || (colourAt && hasRuleBetween(from.box, to.box, colourAt))) continue;
      links.push({ from, to, gap });
    }
  }
  const next = new Map<Piece, Piece>();
  const taken = new Set<Piece>();
  for (const { from, to } of links.sort((a, b) => a.gap - b.gap)) {
    if (next.has(from) || taken.has(to)) continue;
    next.set(from, to);
    taken.add(to);
  }
  return chains(pieces, next).map((run) => merge(run, run[0]));
}

export function toPieces(lines: RecognizedLine[], colourAt?: ColourAt): Piece[] {
  const read = lines.map(toPiece).filter(({ text, box }) => text !== '' && areaOf(box) >= 1);
  const whole = steadyTilts(withoutDuplicates(read));
  const inPriceList = whole.filter(({ text }) => endsInNumber(text)).length >= 3;
  return joinFragments(
    whole.flatMap((piece) => splitPrices(piece, inPriceList)),
    colourAt,
  );
}
