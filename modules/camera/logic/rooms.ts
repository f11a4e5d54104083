import type { Block } from './blocks';
import {
  areaOf,
  boundsOf,
  boxAt,
  clamp,
  partWithin,
  cornersOf,
  fromFrame,
  boundsMeet,
  boundsOfBox,
  ownBounds,
  QUARTER_TURN,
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

export type Side = keyof Bounds;
export const OUTWARD = { left: -1, right: 1, top: -1, bottom: 1 } as const;
const OPPOSITE = { left: 'right', right: 'left', top: 'bottom', bottom: 'top' } as const;
export const SIDES = ['right', 'left', 'bottom', 'top'] as const;
export const isSideways = (side: Side) => side === 'left' || side === 'right';

/** Keeps rounding from making neighbours overlap. */
const CLEARANCE = 0.05;

interface Claim {
  block: Block;
  bounds: Bounds;
  /** The same area, in the photo's frame. */
  area: Box;
  neighbours: Claim[];
  /** It has yet to take its turn, so it is left half of what lies between. */
  waiting: boolean;
}

function setBounds(claim: Claim, bounds: Bounds) {
  claim.bounds = bounds;
  claim.area = boxAt(claim.block.box, bounds);
}

function coverOf(block: Block, photo: Size): Bounds {
  const margin = block.kind === 'words' ? 0.045 * block.lineHeight : 0;
  const cover = ownBounds(block.box);
  for (const side of margin ? SIDES : []) {
    const free = distanceToPhotoEdge(block.box, cover, side, photo);
    cover[side] += OUTWARD[side] * clamp(free, 0, isSideways(side) ? 1.75 * margin : margin);
  }
  return cover;
}

function toClaim(block: Block, photo: Size): Claim {
  const bounds = coverOf(block, photo);
  return { block, bounds, area: boxAt(block.box, bounds), neighbours: [], waiting: false };
}

/** The extent of another claim within some bounds of this one, if it reaches into them. */
function takenBy({ area }: Claim, { block }: Claim, bounds: Bounds): Bounds | undefined {
  if (!boundsMeet(bounds, boundsOfBox(block.box, area))) return undefined;
  const part = partWithin(block.box, bounds, cornersOf(area));
  return part.length > 0 ? boundsOf(part) : undefined;
}

/** Gives up `share` of the overlap with another claim, on the side where that loses least. */
function giveWay(claim: Claim, other: Claim, share: number) {
  const { bounds } = claim;
  const taken = takenBy(other, claim, bounds);
  if (!taken) return;
  const trimmed = (side: Side, part: number) =>
    movedTo(
      bounds,
      side,
      bounds[side] + part * (taken[OPPOSITE[side]] - bounds[side]) - OUTWARD[side] * CLEARANCE,
    );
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

/** The bounds with one side somewhere else. */
export const movedTo = ({ left, top, right, bottom }: Bounds, side: Side, at: number): Bounds => ({
  left: side === 'left' ? at : left,
  top: side === 'top' ? at : top,
  right: side === 'right' ? at : right,
  bottom: side === 'bottom' ? at : bottom,
});

/** Moves a side out by up to `wanted`, leaving a waiting plate its half and a figure its margin. */
function grow(claim: Claim, side: Side, wanted: number, margin: number) {
  const edge = claim.bounds[side];
  const outer = movedTo(claim.bounds, side, edge + OUTWARD[side] * 2 * wanted);
  const lane = movedTo(outer, OPPOSITE[side], edge);
  let free = wanted;
  for (const other of claim.neighbours) {
    const taken = takenBy(other, claim, lane);
    if (!taken) continue;
    const gap = Math.abs(taken[OPPOSITE[side]] - edge);
    const usable = other.waiting ? gap / 2 : gap - (other.block.kind === 'words' ? 0 : margin);
    free = Math.min(free, usable - CLEARANCE);
  }
  if (free > 0) setBounds(claim, movedTo(claim.bounds, side, edge + OUTWARD[side] * free));
}

/** From the middle of a side, outwards; less than zero if that is outside the photo. */
export function distanceToPhotoEdge(box: Box, bounds: Bounds, side: Side, photo: Size): number {
  const sideways = isSideways(side);
  const middle = sideways
    ? fromFrame(box, bounds[side], (bounds.top + bounds.bottom) / 2)
    : fromFrame(box, (bounds.left + bounds.right) / 2, bounds[side]);
  const direction = box.angle + (sideways ? 0 : QUARTER_TURN);
  const to = (at: number, step: number, length: number) =>
    Math.abs(step) < 0.3 ? Infinity : ((step > 0 ? length : 0) - at) / step;
  return Math.min(
    to(middle[0], OUTWARD[side] * Math.cos(direction), photo.width),
    to(middle[1], OUTWARD[side] * Math.sin(direction), photo.height),
  );
}

/** Shares the photo out among the blocks. Prices and marks keep their places, and get no room. */
export function planRooms(blocks: Block[], photo: Size): Room[] {
  const claims = blocks.map((block) => toClaim(block, photo));
  const plates = claims.filter(({ block }) => block.kind === 'words');
  const reach = ({ block }: Claim, side: Side) =>
    isSideways(side)
      ? Math.min(12 * block.lineHeight, Math.max(block.box.width, 4 * block.lineHeight))
      : (block.vertical ? 2.5 : 1) * block.lineHeight;
  const inTurn = (work: (claim: Claim) => void) => {
    for (const claim of plates) claim.waiting = true;
    for (const claim of plates) {
      claim.waiting = false;
      work(claim);
    }
  };
  const near = indexByPlace(claims, (claim) => {
    const { x, y, width, height, angle } = claim.area;
    const grows = claim.block.kind === 'words' ? 2 : 0;
    return {
      x,
      y,
      width: width + grows * reach(claim, 'left'),
      height: height + grows * reach(claim, 'top'),
      angle,
    };
  });

  inTurn((claim) => {
    const around = near(
      claim.area,
      reach(claim, 'left') + claim.block.lineHeight / 3,
      reach(claim, 'top'),
    );
    claim.neighbours = around.filter((other) => other !== claim);
    for (const other of claim.neighbours) giveWay(claim, other, other.waiting ? 0.5 : 1);
  });
  // What both of two neighbours gave up, for a third's sake, would show as a strip of print.
  for (const claim of plates) {
    const whole = coverOf(claim.block, photo);
    for (const side of SIDES) {
      const lost = OUTWARD[side] * (whole[side] - claim.bounds[side]);
      if (lost > 0) grow(claim, side, lost, 0);
    }
  }
  const covers = plates.map((claim) => ({ claim, cover: claim.bounds }));

  for (const sides of [SIDES.slice(0, 2), SIDES.slice(2)]) {
    inTurn((claim) => {
      for (const side of sides) {
        const { block, bounds } = claim;
        const wanted = clamp(
          distanceToPhotoEdge(block.box, bounds, side, photo),
          0,
          reach(claim, side),
        );
        grow(claim, side, wanted, isSideways(side) ? 0.3 * block.lineHeight : 0);
      }
    });
  }

  return covers
    .filter(({ cover }) => Math.min(cover.right - cover.left, cover.bottom - cover.top) >= 1)
    .map(({ claim, cover }) => ({ block: claim.block, cover, room: claim.bounds }));
}
