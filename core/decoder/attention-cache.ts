import type { Graphs, Tensors } from './runtime';

/** Room is made this many positions at a time: more is wasted on padding, less on moving. */
const POSITIONS_STEP = 8;

/**
 * Every layer's keys and values as `[row, head, position, channel]`. It is written in place, so a
 * step copies one position, not the whole past. Places that no row uses hold stale numbers, which
 * the graph's masks hide.
 */
export class AttentionCache {
  positions = 0;
  private rows = 0;
  // A buffer each, because onnxruntime-react-native ignores a view's offset.
  private planes: Float32Array[];

  constructor(
    private readonly name: 'self' | 'cross',
    private readonly graphs: Graphs,
  ) {
    this.planes = Array.from({ length: 2 * graphs.card.layers }, () => new Float32Array(0));
  }

  /** Keeps what the remaining rows hold. */
  resize(rows: number, leastPositions: number): void {
    const { heads, headSize } = this.graphs.card;
    const positions = Math.ceil(Math.max(1, leastPositions) / POSITIONS_STEP) * POSITIONS_STEP;
    const [before, after] = [this.positions * headSize, positions * headSize];
    const strips = Math.min(rows, this.rows) * heads;
    const size = rows * heads * after;
    this.planes = this.planes.map((old) => {
      const plane = size > old.length ? new Float32Array(2 * size) : old;
      if (plane !== old) plane.set(old.subarray(0, strips * before));
      for (let moved = 0; before !== after && moved < strips; moved++) {
        const strip = after > before ? strips - 1 - moved : moved;
        plane.copyWithin(strip * after, strip * before, strip * before + Math.min(before, after));
      }
      return plane;
    });
    this.rows = rows;
    this.positions = positions;
  }

  moveRow(from: number, to: number): void {
    const size = this.graphs.card.heads * this.positions * this.graphs.card.headSize;
    for (const plane of this.planes) plane.copyWithin(to * size, from * size, (from + 1) * size);
  }

  /** Takes one token of a graph's `[token, plane, head, channel]` output. */
  write(row: number, position: number, states: Float32Array, token: number): void {
    const { heads, headSize } = this.graphs.card;
    let from = token * this.planes.length * heads * headSize;
    for (const plane of this.planes) {
      for (let head = 0; head < heads; head++) {
        const to = ((row * heads + head) * this.positions + position) * headSize;
        plane.set(states.subarray(from, (from += headSize)), to);
      }
    }
  }

  feed(feeds: Tensors): void {
    const { card, Tensor } = this.graphs;
    const dims = [this.rows, card.heads, this.positions, card.headSize];
    const size = dims.reduce((product, dim) => product * dim);
    this.planes.forEach((plane, index) => {
      feeds[`${this.name}.${index}`] = new Tensor('float32', plane.subarray(0, size), dims);
    });
  }
}
