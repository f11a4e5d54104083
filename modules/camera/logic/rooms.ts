import type { Point } from '@/schemas/recognition';
import type { Block } from './blocks';
import {
  areaOf,
  boundsOf,
  boxAt,
  partWithin,
  cornersOf,
  fromFrame,
  ownBounds,
  sizeOf,
  type Bounds,
  type Box,
  type Size,
} from './geometry';
import { indexByPlace } from './nearby';

/**
 * Bounds are measured from the block's box: `cover` hides its print, and `room` is all that is free
 * around that. No two rooms overlap, so a plate never moves when its neighbour's translation arrives.
 */
export interface Room {
  block: Block;
  cover: Bounds;
  room: Bounds;
}

type Side = keyof Bounds;
export const OUTWARD = { left: -1, right: 1, top: -1, bottom: 1 } as const;
const OPPOSITE = { left: 'right', right: 'left', top: 'bottom', bottom: 'top' } as const;
export const SIDES = ['right', 'left', 'bottom', 'top'] as const;
const isSideways = (side: Side) => side === 'left' || side === 'right';

/** Keeps rounding from making neighbours overlap. */
const CLEARANCE = 0.05;

interface Claim {
  block: Block;
  bounds: Bounds;
  outline: Point[];
}

function setBounds(claim: Claim, bounds: Bounds) {
  claim.bounds = bounds;
  claim.outline = cornersOf(boxAt(claim.block.box, bounds));
}

function toClaim(block: Block): Claim {
  const margin = block.kind === 'words' ? 0.07 * block.lineHeight : 0;
  const { width, height } = block.box;
  const bounds = ownBounds({ width: width + 2.5 * margin, height: height + 2 * margin });
  return { block, bounds, outline: cornersOf(boxAt(block.box, bounds)) };
}

/** Gives up `share` of the overlap with another claim, on the side where that loses least. */
function giveWay(claim: Claim, other: Claim, share: number) {
  const overlap = partWithin(claim.block.box, claim.bounds, other.outline);
  if (overlap.length === 0) return;
  const taken = boundsOf(overlap);
  const trimmed = (side: Side, part: number): Bounds => ({
    ...claim.bounds,
    [side]:
      claim.bounds[side] +
      part * (taken[OPPOSITE[side]] - claim.bounds[side]) -
      OUTWARD[side] * CLEARANCE,
  });
  // A line's top and bottom are mostly margin, but its ends are print.
  const left = (side: Side) => areaOf(sizeOf(trimmed(side, 1))) * (isSideways(side) ? 0.8 : 1);
  setBounds(
    claim,
    trimmed(
      SIDES.reduce((a, b) => (left(b) > left(a) ? b : a)),
      share,
    ),
  );
}

/** How far a side can move outwards, up to `wanted`, leaving a neighbouring plate its half. */
function freeDistance(
  claim: Claim,
  side: Side,
  wanted: number,
  others: Claim[],
  waiting: Set<Claim>,
) {
  const edge = claim.bounds[side];
  const lane = { ...claim.bounds };
  lane[OPPOSITE[side]] = edge;
  lane[side] = edge + OUTWARD[side] * 2 * wanted;
  let free = wanted;
  for (const other of others) {
    const inLane = partWithin(claim.block.box, lane, other.outline);
    if (inLane.length === 0) continue;
    const gap = Math.abs(boundsOf(inLane)[OPPOSITE[side]] - edge);
    const beforeFigure = other.block.kind !== 'words' && isSideways(side);
    const usable = waiting.has(other)
      ? gap / 2
      : gap - (beforeFigure ? 0.3 * claim.block.lineHeight : 0);
    free = Math.min(free, usable - CLEARANCE);
  }
  return Math.max(0, free);
}

/** The two ends of a side of the bounds, once it is moved to `at`. */
export const edgeAt = (box: Box, bounds: Bounds, side: Side, at: number): [Point, Point] =>
  isSideways(side)
    ? [fromFrame(box, at, bounds.top), fromFrame(box, at, bounds.bottom)]
    : [fromFrame(box, bounds.left, at), fromFrame(box, bounds.right, at)];

function distanceToPhotoEdge({ block, bounds }: Claim, side: Side, photo: Size): number {
  const from = edgeAt(block.box, bounds, side, bounds[side]);
  const to = edgeAt(block.box, bounds, side, bounds[side] + OUTWARD[side]);
  const limits = from.flatMap((point, corner) =>
    [photo.width, photo.height].map((length, axis) => {
      const at = point[axis] ?? 0;
      const step = (to[corner]?.[axis] ?? at) - at;
      return Math.abs(step) < 0.3 ? Infinity : ((step > 0 ? length : 0) - at) / step;
    }),
  );
  return Math.max(0, Math.min(...limits));
}

/** Shares the photo out among the blocks. Prices and marks keep their places, and get no room. */
export function planRooms(blocks: Block[], photo: Size): Room[] {
  const claims = blocks.map(toClaim);
  const plates = claims.filter(({ block }) => block.kind === 'words');
  const reach = ({ block }: Claim, side: Side) =>
    isSideways(side)
      ? Math.min(12 * block.lineHeight, Math.max(block.box.width, 4 * block.lineHeight))
      : (block.vertical ? 2.5 : 1) * block.lineHeight;
  const near = indexByPlace(claims, (claim) => ({
    ...claim.block.box,
    width: sizeOf(claim.bounds).width + 2 * reach(claim, 'left'),
    height: sizeOf(claim.bounds).height + 2 * reach(claim, 'top'),
  }));
  const neighbours = new Map(
    plates.map((claim) => {
      const around = near(
        boxAt(claim.block.box, claim.bounds),
        reach(claim, 'left'),
        reach(claim, 'top'),
      );
      return [claim, around.filter((other) => other !== claim)];
    }),
  );

  const waiting = new Set(plates);
  for (const claim of plates) {
    waiting.delete(claim);
    for (const other of neighbours.get(claim) ?? [])
      giveWay(claim, other, waiting.has(other) ? 0.5 : 1);
  }
  const covers = plates.map((claim) => ({ claim, cover: claim.bounds }));

  for (const sides of [SIDES.slice(0, 2), SIDES.slice(2)]) {
    for (const claim of plates) waiting.add(claim);
    for (const claim of plates) {
      waiting.delete(claim);
      for (const side of sides) {
        const wanted = Math.min(reach(claim, side), distanceToPhotoEdge(claim, side, photo));
        const free = freeDistance(claim, side, wanted, neighbours.get(claim) ?? [], waiting);
        setBounds(claim, { ...claim.bounds, [side]: claim.bounds[side] + OUTWARD[side] * free });
      }
    }
  }

  return covers
    .filter(({ cover }) => Math.min(cover.right - cover.left, cover.bottom - cover.top) >= 1)
    .map(({ claim, cover }) => ({ block: claim.block, cover, room: claim.bounds }));
}
