import type { Point } from '@/schemas/recognition';

/** Touching pixels, as runs of `[row, first column, column after the last]`. */
export interface Blob {
  runs: [number, number, number][];
  area: number;
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Sets of indices that merge as they are found to belong together. */
export class Unions {
  private readonly parents: number[] = [];

  root(index: number): number {
    let root = index;
    while ((this.parents[root] ?? root) !== root) {
      root = this.parents[root] = this.parents[this.parents[root]!] ?? this.parents[root]!;
    }
    return root;
  }

  join(a: number, b: number): void {
    this.parents[this.root(b)] = this.root(a);
  }

  groups<Item>(items: Item[]): Item[][] {
    const groups = new Map<number, Item[]>();
    items.forEach((item, index) => {
      const root = this.root(index);
      const group = groups.get(root);
      if (group) group.push(item);
      else groups.set(root, [item]);
    });
    return [...groups.values()];
  }
}

export function findBlobs(mask: Uint8Array, width: number): Blob[] {
  const runs: Blob['runs'] = [];
  const unions = new Unions();
  for (let row = 0, above = 0; row * width < mask.length; row++) {
    const firstOfRow = runs.length;
    for (let column = 0; column < width; column++) {
      if (!mask[row * width + column]) continue;
      const start = column;
      while (column < width && mask[row * width + column]) column++;
      while (above < firstOfRow && runs[above]![2] < start) above++;
      for (let other = above; other < firstOfRow && runs[other]![1] <= column; other++) {
        unions.join(other, runs.length);
      }
      runs.push([row, start, column]);
    }
    above = firstOfRow;
  }
  return unions.groups(runs).map((own) => {
    const blob = {
      runs: own,
      area: 0,
      left: width,
      top: own[0]![0],
      right: 0,
      bottom: own.at(-1)![0] + 1,
    };
    for (const [, start, end] of own) {
      blob.area += end - start;
      blob.left = Math.min(blob.left, start);
      blob.right = Math.max(blob.right, end);
    }
    return blob;
  });
}

/** The ends of a blob's runs, which hold its hull. */
export const outlineOf = ({ runs }: Blob, scaleX: number, scaleY: number): Point[] =>
  runs.flatMap(([row, start, end]): Point[] => [
    [start * scaleX, (row + 0.5) * scaleY],
    [end * scaleX, (row + 0.5) * scaleY],
  ]);
