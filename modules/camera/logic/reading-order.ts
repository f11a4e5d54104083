import type { Bounds } from './geometry';

interface Placed<Item> {
  item: Item;
  bounds: Bounds;
}

type Axis = readonly ['left', 'right'] | readonly ['top', 'bottom'];
const ACROSS: Axis = ['left', 'right'];
const DOWN: Axis = ['top', 'bottom'];

/** Splits wherever a straight line passes between the items. */
function split<Item>(items: Placed<Item>[], [start, end]: Axis): Placed<Item>[][] {
  const groups: Placed<Item>[][] = [];
  let reach = -Infinity;
  for (const placed of [...items].sort((a, b) => a.bounds[start] - b.bounds[start])) {
    if (placed.bounds[start] >= reach) groups.push([]);
    groups.at(-1)?.push(placed);
    reach = Math.max(reach, placed.bounds[end]);
  }
  return groups;
}

/** Bands that share a gutter are one section in columns; a heading across it starts another. */
function sections<Item>(bands: Placed<Item>[][]): Placed<Item>[][] {
  const found: Placed<Item>[][] = [];
  let columns: Placed<Item>[] = [];
  for (const band of bands) {
    const together = split([...columns, ...band], ACROSS);
    const carriesOn = columns.length > 1 && together.length > 1;
    if (carriesOn) found.at(-1)?.push(...band);
    else found.push([...band]);
    // One item as wide as each column stands for all that are in it.
    columns = (carriesOn ? together : split(band, ACROSS)).map((column) =>
      column.reduce((a, b) => ({
        ...a,
        bounds: { ...a.bounds, right: Math.max(a.bounds.right, b.bounds.right) },
      })),
    );
  }
  return found;
}

/** Columns from left to right, each from the top, under the headings that span them. */
export function inReadingOrder<Item>(items: Placed<Item>[]): Item[] {
  if (items.length > 1) {
    const columns = split(items, ACROSS);
    const parts = columns.length > 1 ? columns : sections(split(items, DOWN));
    if (parts.length > 1) return parts.flatMap(inReadingOrder);
  }
  return [...items].sort((a, b) => a.bounds.top - b.bounds.top).map(({ item }) => item);
}
