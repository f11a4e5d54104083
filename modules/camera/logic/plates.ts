import type { Paint } from './colours';
import {
  cutText,
  fitText,
  LEADING,
  toUnits,
  type SetText,
  type Space,
  type Unit,
} from './fit-text';
import { boxAt, clamp, median, sizeOf, turned, type Bounds, type Box, type Size } from './geometry';
import type { Alignment } from './paragraphs';
import type { Slot } from './slots';

/** A translation, set in type over the block it replaces. Measures are the photo's pixels. */
export interface Plate extends Pick<SetText, 'lines' | 'fontSize' | 'cut'> {
  box: Box;
  align: Alignment;
  /** Between the text and the plate's left and right edges. */
  inset: number;
  paint: Paint;
  weight: Slot['weight'];
  /** The size of the print that it replaces. */
  printSize: number;
}

/** As a share of the photo's long side: still legible at the closest zoom. */
const SMALLEST_TYPE = 1 / 200;
/** As shares of the print's size: how far type shrinks before its plate may spread further. */
const SHRINK_IN_COVER = 0.75;
const SHRINK_ON_GROUND = 0.36;
const SHRINK_IN_ROOM = 0.25;

/** A plate this much wider than its print still reads as lying on it. */
const MODEST_SPREAD = 1.12;

/** Fine print may go below the photo's smallest type, and a headline may not come near it. */
const smallestType = ({ fontSize }: Slot, photo: Size) =>
  clamp(
    SMALLEST_TYPE * Math.max(photo.width, photo.height),
    SHRINK_IN_ROOM * fontSize,
    fontSize / 2,
  );

/** Vertical writing's bounds as seen by text that runs across it. */
const across = ({ left, top, right, bottom }: Bounds): Bounds => ({
  left: -bottom,
  right: -top,
  top: left,
  bottom: right,
});

const turnSlot = (slot: Slot): Slot => ({
  ...slot,
  block: { ...slot.block, box: turned(slot.block.box, -1), align: 'center' },
  cover: across(slot.cover),
  findGround: () => across(slot.findGround()),
  room: across(slot.room),
});

type Range = [number, number];

/** Widens a stretch to `length` within its limits, keeping the end that `anchor` names. */
function stretch([start, end]: Range, [least, most]: Range, length: number, anchor: number) {
  const size = Math.min(most - least, Math.max(end - start, length));
  const from = clamp(start - anchor * (size - (end - start)), least, most - size);
  return [from, from + size] as const;
}

const ANCHORS = { left: 0, center: 0.5, right: 1 };
const insetOf = ({ fontSize }: Slot) => 0.12 * fontSize;

/** In lines. Without it, the wrapped dishes of a tight list read as one paragraph. */
const GAP_BETWEEN_ITEMS = 0.5;

function spaceIn(slot: Slot, bounds: Bounds): Space {
  const { width, height } = sizeOf(bounds);
  const wrapGap = slot.block.lineBoxes.length > 1 ? 0 : GAP_BETWEEN_ITEMS;
  return { width: Math.max(width / 2, width - 2 * insetOf(slot)), height, wrapGap };
}

function place(slot: Slot, text: SetText, limits: Bounds): Plate {
  const { block, cover, paint, weight } = slot;
  const inset = (sizeOf(limits).width - spaceIn(slot, limits).width) / 2;
  const [left, right] = stretch(
    [cover.left, cover.right],
    [limits.left, limits.right],
    text.width + 2 * inset,
    ANCHORS[block.align],
  );
  const [top, bottom] = stretch(
    [cover.top, cover.bottom],
    [limits.top, limits.bottom],
    text.height,
    0.5,
  );
  const { lines, fontSize, cut } = text;
  const box = boxAt(block.box, { left, top, right, bottom });
  return {
    box,
    lines,
    fontSize,
    cut,
    align: block.align,
    inset,
    paint,
    weight,
    printSize: slot.fontSize,
  };
}

/** Stays on the print if it can, and then spreads over the plain ground around it. */
function setOnSign(slot: Slot, units: Unit[], least: number): Plate | undefined {
  const { room, fontSize } = slot;
  // Print without descenders has a low cover, and must not get smaller type for it.
  const [top, bottom] = stretch(
    [slot.cover.top, slot.cover.bottom],
    [room.top, room.bottom],
    fontSize * LEADING,
    0.5,
  );
  const cover = { left: slot.cover.left, top, right: slot.cover.right, bottom };
  function within(limits: Bounds, from: number, to: number) {
    const text = fitText(units, spaceIn(slot, limits), from, Math.max(to, least));
    return text && place(slot, text, limits);
  }
  const largest = Math.min(fontSize, sizeOf(cover).height / LEADING);
  const smaller = SHRINK_IN_COVER * largest;
  const smallest = Math.max(least, SHRINK_ON_GROUND * fontSize);
  const unchanged = within(cover, largest, 0.94 * largest);
  if (unchanged) return unchanged;

  const ground = slot.findGround();
  const { align, lineBoxes } = slot.block;
  // A list keeps its margin for as long as it can.
  const fromMargin = {
    left: align === 'left' ? cover.left : ground.left,
    top: ground.top,
    right: align === 'right' ? cover.right : ground.right,
    bottom: ground.bottom,
  };
  const widened = (times: number): Bounds => {
    const [left, right] = stretch(
      [cover.left, cover.right],
      [fromMargin.left, fromMargin.right],
      times * (cover.right - cover.left),
      ANCHORS[align],
    );
    return { left, top, right, bottom };
  };
  return (
    within(widened(MODEST_SPREAD), largest, smaller) ??
    within(widened(lineBoxes.length > 1 ? MODEST_SPREAD : Infinity), smaller, 0.66 * largest) ??
    within(fromMargin, smaller, Math.max(smallest, 0.55 * largest)) ??
    within(ground, 0.66 * largest, smallest)
  );
}

function setInRoom(slot: Slot, units: Unit[], least: number): Plate | undefined {
  const largest = Math.max(least, SHRINK_ON_GROUND * slot.fontSize);
  const text = fitText(units, spaceIn(slot, slot.room), largest, least);
  return text && place(slot, text, slot.room);
}

export function setPlate(slot: Slot, translation: string, photo: Size): Plate {
  const units = toUnits(translation);
  const least = smallestType(slot, photo);
  for (const set of [setOnSign, setInRoom]) {
    const along = set(slot, units, least);
    // Level words are easier to read than a spine's, so a wall strip gets them unless they are tiny.
    const level = slot.block.vertical ? set(turnSlot(slot), units, least) : undefined;
    if (level && level.fontSize >= 0.6 * (along?.fontSize ?? 0)) return level;
    if (along) return along;
  }
  return place(slot, cutText(units, spaceIn(slot, slot.room), least), slot.room);
}

/** How much larger than the others in its list a short translation may stay. */
const MOST_ABOVE_PEERS = 1.08;

/** Long translations shrink, so the short ones that were printed alike shrink with them. */
export function evenType(plates: Plate[]): (plate: Plate) => Plate {
  const peers = new Map<number, number[]>();
  for (const { printSize, fontSize } of plates) {
    if (!peers.get(printSize)?.push(fontSize)) peers.set(printSize, [fontSize]);
  }
  const limits = new Map([...peers].map(([size, set]) => [size, MOST_ABOVE_PEERS * median(set)]));
  return (plate) => {
    const fontSize = limits.get(plate.printSize) ?? Infinity;
    return plate.fontSize > fontSize ? { ...plate, fontSize } : plate;
  };
}
