import { boundsIn, boundsMeet, mainAngle, median, type Box } from './geometry';

/**
 * Finds the items around a box without visiting them all, by filing them in bands that follow the
 * text. Items may shrink afterwards, but are still found by the box they were filed under.
 */
export function indexByPlace<Item>(items: Item[], boxOf: (item: Item) => Box) {
  const boxes = items.map(boxOf);
  const page = { x: 0, y: 0, angle: mainAngle(boxes) };
  const bandHeight = Math.max(8, 2 * median(boxes.map(({ height }) => height)));
  const bandAt = (y: number) => Math.floor(y / bandHeight);
  const entries = items.map((item) => ({ item, bounds: boundsIn(page, [boxOf(item)]) }));
  const bands = new Map<number, typeof entries>();
  for (const entry of entries) {
    for (let band = bandAt(entry.bounds.top); band <= bandAt(entry.bounds.bottom); band++) {
      const filed = bands.get(band);
      if (filed) filed.push(entry);
      else bands.set(band, [entry]);
    }
  }

  return function near(box: Box, sideways = 0, upAndDown = 0): Item[] {
    const area = boundsIn(page, [
      { ...box, width: box.width + 2 * sideways, height: box.height + 2 * upAndDown },
    ]);
    const found = new Set<Item>();
    for (let band = bandAt(area.top); band <= bandAt(area.bottom); band++) {
      for (const entry of bands.get(band) ?? []) {
        if (boundsMeet(entry.bounds, area)) found.add(entry.item);
      }
    }
    return [...found];
  };
}
