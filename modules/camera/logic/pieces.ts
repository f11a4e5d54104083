import type { RecognizedLine } from '@/schemas/recognition';
import {
  areaOf,
  boundsIn,
  boxAround,
  boxAt,
  boxFromCorners,
  cornersOf,
  mainAngle,
  ownBounds,
  sharedArea,
  turnBetween,
  turned,
  type Box,
} from './geometry';
import { indexByPlace } from './nearby';
import { endsInNumber, isPrice, splitAtPrices } from './prices';
import { countLetters, joinText, readsRightToLeft, SQUARE_GLYPH } from './scripts';
import { textWidth } from './text-width';

/** A `mark` has no words to translate: a date, a phone number, an arrow, a lone letter. */
export type Kind = 'words' | 'price' | 'mark';

/** Part of a printed line that is all wording, or all price. */
export interface Piece {
  text: string;
  kind: Kind;
  /** Its width runs along the writing, so the rules for rows also serve vertical text. */
  box: Box;
  vertical: boolean;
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
  const text = line.text.normalize('NFC').replace(/\s+/g, ' ').trim();
  const box = boxFromCorners(line.corners);
  const vertical = text.length > 1 && box.height > 1.4 * box.width && SQUARE_GLYPH.test(text);
  return { text, kind: kindOf(text), box: vertical ? turned(box, 1) : box, vertical };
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
const printedWidth = (text: string) => textWidth(text.replace(/[.·…_]{3,}/g, '...'));

/** Readers give no place for a word inside a line, so it is worked out from glyph widths. */
function splitPrices(piece: Piece, inPriceList: boolean): Piece[] {
  const spans = splitAtPrices(piece.text, inPriceList);
  if (spans.length === 1) return [piece];
  const { box } = piece;
  const total = printedWidth(piece.text);
  // A line far wider than its glyphs has a gap before its price, not wide glyphs.
  const scale = Math.min(box.width / total, 1.15 * box.height);
  const slack = box.width - scale * total;
  const direction = readsRightToLeft(piece.text) ? -1 : 1;
  return spans.map(({ text, start, end }, index) => {
    const kind = kindOf(text);
    const gaps = index + (kind === 'words' && index < spans.length - 1 ? 0.8 : 0);
    const place = (offset: number, gapsBefore: number) =>
      direction *
      (scale * printedWidth(piece.text.slice(0, offset)) +
        (slack * gapsBefore) / (spans.length - 1) -
        box.width / 2);
    // The place is an estimate, and a sliver of print left showing is better than a price clipped.
    const doubt = kind === 'price' && index > 0 ? direction * 0.2 * box.height : 0;
    const edges = [place(start, index) - doubt, place(end, gaps)];
    const bounds = { ...ownBounds(box), left: Math.min(...edges), right: Math.max(...edges) };
    return { ...piece, text, kind, box: boxAt(box, bounds) };
  });
}

/** A short line's own tilt is mostly noise; the long lines around it know better. */
function steadyTilts(pieces: Piece[]): Piece[] {
  const isLong = ({ box }: Piece) => box.width > 3.5 * box.height;
  const near = indexByPlace(pieces.filter(isLong), ({ box }) => box);
  return pieces.map((piece) => {
    const { box } = piece;
    if (isLong(piece)) return piece;
    const guides = near(box, 12 * box.height, 3 * box.height)
      .map((guide) => guide.box)
      .filter(({ angle }) => Math.abs(turnBetween(angle, box.angle)) < 0.2);
    return guides.length < 2 ? piece : { ...piece, box: { ...box, angle: mainAngle(guides) } };
  });
}

const isLoneGlyph = (text: string) => /^\p{L}(?:$|[ (（])/u.test(text);

/** The gap from a piece to one that carries on its line, or undefined if it does not. */
function gapToContinuation(piece: Piece, other: Piece): number | undefined {
  const { box } = piece;
  const height = Math.max(box.height, other.box.height);
  if (other === piece || other.vertical !== piece.vertical) return undefined;
  if (Math.min(box.height, other.box.height) < 0.7 * height) return undefined;
  const { left, top, bottom } = boundsIn(box, [other.box]);
  const gap = left - box.width / 2;
  if (Math.abs(top + bottom) / 2 > 0.3 * height || left < 0 || gap < -0.6 * height)
    return undefined;

  const square = SQUARE_GLYPH.test(piece.text) && SQUARE_GLYPH.test(other.text);
  const stretched = square && isLoneGlyph(piece.text) && isLoneGlyph(other.text);
  if (piece.kind !== 'words' || other.kind !== 'words') {
    const signAndAmount = piece.kind !== other.kind && isPrice(piece.text + other.text);
    return signAndAmount && gap < height ? gap : undefined;
  }
  return gap < (stretched ? 5 : 0.7) * height ? gap : undefined;
}

function merge(run: Piece[], first: Piece): Piece {
  const texts = run.map(({ text }) => text);
  if (readsRightToLeft(texts.join(''))) texts.reverse();
  const text = closeUpLetters(texts.reduce(joinText));
  const boxes = run.map(({ box }) => box);
  const box = run.length > 1 ? boxAround(boxes.flatMap(cornersOf), mainAngle(boxes)) : first.box;
  return text === first.text ? first : { ...first, text, kind: kindOf(text), box };
}

/** Follows each item to the next, and gives every chain from its head. */
export function chains<Item>(items: Item[], next: Map<Item, Item>): [Item, ...Item[]][] {
  const followers = new Set(next.values());
  const heads = items.filter((item) => !followers.has(item));
  const seen = new Set<Item>();
  return [...heads, ...items].flatMap((head) => {
    if (seen.has(head)) return [];
    const chain: [Item, ...Item[]] = [head];
    seen.add(head);
    for (let item = next.get(head); item && !seen.has(item); item = next.get(item)) {
      chain.push(item);
      seen.add(item);
    }
    return [chain];
  });
}

function joinFragments(pieces: Piece[]): Piece[] {
  const near = indexByPlace(pieces, ({ box }) => box);
  const links = pieces.flatMap((from) =>
    near(from.box, (countLetters(from.text) < 3 ? 5 : 1) * from.box.height).flatMap((to) => {
      const gap = gapToContinuation(from, to);
      return gap === undefined ? [] : [{ from, to, gap }];
    }),
  );
  const next = new Map<Piece, Piece>();
  const taken = new Set<Piece>();
  for (const { from, to } of links.sort((a, b) => a.gap - b.gap)) {
    if (next.has(from) || taken.has(to)) continue;
    next.set(from, to);
    taken.add(to);
  }
  return chains(pieces, next).map((run) => merge(run, run[0]));
}

export function toPieces(lines: RecognizedLine[]): Piece[] {
  const read = lines.map(toPiece).filter(({ text, box }) => text !== '' && areaOf(box) >= 1);
  const whole = steadyTilts(withoutDuplicates(read));
  const inPriceList = whole.filter(({ text }) => endsInNumber(text)).length >= 3;
  return joinFragments(whole.flatMap((piece) => splitPrices(piece, inPriceList)));
}
