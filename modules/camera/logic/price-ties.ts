import { boundsOfBox, clamp, mainAngle, turnBetween } from './geometry';
import { indexByPlace, type Near } from './nearby';
import { chains, type Piece } from './pieces';

/** From each price to its dish. */
export type PriceTies = Map<Piece, Piece>;

/** In line heights: how far a price may stand from its dish, and how far off its row. */
const MAX_DISTANCE = 45;
const MAX_OFFSET = 0.9;

interface Candidate {
  dish: Piece;
  /** How far below the dish's row the price lies, in line heights. */
  offset: number;
  gap: number;
}

/** The pieces on one side of a price whose rows pass near it, with nothing else in between. */
function candidatesFor(price: Piece, side: 1 | -1, near: Near<Piece>): Candidate[] {
  const { box } = price;
  const found: Candidate[] = [];
  for (const dish of near(box, MAX_DISTANCE * box.height, 2.5 * box.height)) {
    if (dish.kind !== 'words' || Math.abs(turnBetween(dish.box.angle, box.angle)) > 0.5) continue;
    const cos = Math.cos(dish.box.angle);
    const sin = Math.sin(dish.box.angle);
    const x = box.x - dish.box.x;
    const y = box.y - dish.box.y;
    const height = Math.max(box.height, dish.box.height);
    const gap = side * (x * cos + y * sin) - (dish.box.width + box.width) / 2;
    const offset = (y * cos - x * sin) / height;
    if (gap > -height && Math.abs(offset) < MAX_OFFSET) found.push({ dish, offset, gap });
  }
  const isBehind = (far: Candidate, close: Candidate) =>
    close.gap + 0.8 * close.dish.box.width < far.gap &&
    (Math.abs(close.offset) < 0.5 || Math.abs(close.offset - far.offset) < 0.5);
  return found.filter((far) => !found.some((close) => isBehind(far, close)));
}

/** Prices that stand under one another, from the top. */
function priceColumns(prices: Piece[]): Piece[][] {
  const near = indexByPlace(prices, ({ box }) => box);
  const next = new Map<Piece, Piece>();
  for (const price of prices) {
    const { box } = price;
    let nearest = Infinity;
    for (const other of near(box, 0.5 * box.height, 3 * box.height)) {
      const { top, left, right } = boundsOfBox(box, other.box);
      if (top <= 0 || top >= nearest || left >= box.width || right <= -box.width) continue;
      nearest = top;
      next.set(price, other);
    }
  }
  return chains(prices, next);
}

interface Match {
  price: Piece;
  candidate: Candidate;
  depth: number;
  score: number;
  previous?: Match;
}

/**
 * Matches a column of prices to dishes so that no two rows cross. On a tilted or curved page a
 * price can lie nearer its neighbour's row than its own, and only the whole column shows that.
 */
function matchColumn(column: Piece[], side: 1 | -1, near: Near<Piece>): Match[] {
  const angle = mainAngle(column.map(({ box }) => box));
  let recent: Match[] = [];
  for (const price of column) {
    const matches = candidatesFor(price, side, near).map((candidate): Match => {
      const { box } = candidate.dish;
      const depth =
        price.box.y * Math.cos(angle) -
        price.box.x * Math.sin(angle) -
        candidate.offset * Math.max(box.height, price.box.height);
      const previous = recent.find(
        (match) => match.candidate.dish !== candidate.dish && match.depth < depth,
      );
      const drift = Math.abs(candidate.offset - (previous?.candidate.offset ?? candidate.offset));
      // A whole row's offset is worth nothing, or one unread dish would shift all the prices after it.
      const offset = Math.abs(candidate.offset);
      const worth = 1 - 0.2 * offset - 3 * Math.max(0, offset - 0.65) - 0.3 * clamp(drift, 0, 1);
      return { price, candidate, depth, score: worth + (previous?.score ?? 0), previous };
    });
    recent = [...recent, ...matches].sort((a, b) => b.score - a.score).slice(0, 12);
  }
  const best: Match[] = [];
  for (let match = recent[0]; match; match = match.previous) best.push(match);
  return best;
}

/** A dish keeps several prices (small and large, glass and bottle) only if they share a row. */
function toTies(matches: Match[]): PriceTies {
  const ties: PriceTies = new Map();
  const rowOffsets = new Map<Piece, number>();
  const bestFirst = matches.sort(
    (a, b) => Math.abs(a.candidate.offset) - Math.abs(b.candidate.offset),
  );
  for (const { price, candidate } of bestFirst) {
    const rowOffset = rowOffsets.get(candidate.dish) ?? candidate.offset;
    rowOffsets.set(candidate.dish, rowOffset);
    if (Math.abs(candidate.offset - rowOffset) < 0.6) ties.set(price, candidate.dish);
  }
  return ties;
}

/** Centred menus and wall strips print the price under the dish. */
function dishAbove({ box }: Piece, near: Near<Piece>): Piece | undefined {
  return near(box, 0, 1.5 * box.height)
    .filter(({ kind }) => kind === 'words')
    .map((dish) => ({ dish, at: boundsOfBox(box, dish.box) }))
    .filter(({ at }) => at.bottom < 0 && at.left < 0 && at.right > 0)
    .sort((a, b) => b.at.bottom - a.at.bottom)[0]?.dish;
}

export function tiePrices(pieces: Piece[], rightToLeft: boolean): PriceTies {
  const near = indexByPlace(pieces, ({ box }) => box);
  const prices = pieces.filter(({ kind }) => kind === 'price');
  const columns = priceColumns(prices);
  const tiesOn = (side: 1 | -1): PriceTies =>
    toTies(columns.flatMap((column) => matchColumn(column, side, near)));
  const dishesIn = (ties: PriceTies) => new Set(ties.values()).size;

  let ties = tiesOn(rightToLeft ? -1 : 1);
  if (ties.size < 0.8 * prices.length) {
    const pricesFirst = tiesOn(rightToLeft ? 1 : -1);
    if (dishesIn(pricesFirst) > dishesIn(ties)) ties = pricesFirst;
  }

  if (dishesIn(ties) === prices.length) return ties;

  const under = prices.flatMap((price) => {
    const dish = dishAbove(price, near);
    return dish ? [[price, dish] as const] : [];
  });
  // A price may lie under a line, or beside one, by chance. The menu's usual way decides.
  if (new Set(under.map(([, dish]) => dish)).size > dishesIn(ties))
    return new Map([...ties, ...under]);
  return ties;
}
