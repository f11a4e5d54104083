import { boundsMeet, boundsOfBox, meanAngle, median, type Bounds, type Box } from './geometry';

interface Filed<Item> {
  item: Item;
  bounds: Bounds;
  firstBand: number;
}

export type Near<Item> = (box: Box, sideways?: number, upAndDown?: number) => Item[];

/**
 * Finds the items around a box without visiting them all, by filing them in bands that follow the
 * text. Items may shrink afterwards, but are still found by the box they were filed under.
 */
export function indexByPlace<Item>(items: Item[], boxOf: (item: Item) => Box): Near<Item> {
  const boxes = items.map(boxOf);
  const page = { x: 0, y: 0, angle: meanAngle(boxes) };
  const bandHeight = Math.max(8, 2 * median(boxes.map(({ height }) => height)));
  const bands = new Map<number, Filed<Item>[]>();
  for (const item of items) {
    const bounds = boundsOfBox(page, boxOf(item));
    const entry = { item, bounds, firstBand: Math.floor(bounds.top / bandHeight) };
    for (let band = entry.firstBand; band * bandHeight <= bounds.bottom; band++) {
      const filed = bands.get(band);
      if (filed) filed.push(entry);
      else bands.set(band, [entry]);
    }
  }

  return (box, sideways = 0, upAndDown = 0) => {
    const area = boundsOfBox(page, box, sideways, upAndDown);
    const firstBand = Math.floor(area.top / bandHeight);
    const found: Item[] = [];
    for (let band = firstBand; band * bandHeight <= area.bottom; band++) {
      for (const entry of bands.get(band) ?? []) {
        const firstSight = band === firstBand || band === entry.firstBand;
        if (firstSight && boundsMeet(entry.bounds, area)) found.push(entry.item);
      }
    }
    return found;
  };
}
