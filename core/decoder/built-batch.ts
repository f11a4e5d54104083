import { AttentionCache } from './attention-cache';
import { likeliestOf } from './beam';
import { HIDDEN, MAX_POSITIONS, NEVER } from './model';
import {
  floatsOf,
  longest,
  type Batch,
  type Branching,
  type Choice,
  type Graphs,
  type Row,
  type Tensors,
} from './runtime';

/** Sentences are encoded end to end, unpadded. Past this, attention between them costs too much. */
const PACK_TOKENS = 96;

const positionOf = (row: Row) => row.written.length - 1;

/** Runs our own graphs. Each row has its own position, so rows join and leave at any step. */
export class BuiltBatch<R extends Row> implements Batch<R> {
  readonly rows: R[] = [];
  readonly joinable = true;
  readonly branching: Branching<R> | undefined;
  private readonly self: AttentionCache;
  private readonly cross: AttentionCache;
  private lastStep: Tensors = {};

  constructor(private readonly graphs: Graphs) {
    this.self = new AttentionCache('self', graphs);
    this.cross = new AttentionCache('cross', graphs);
    this.branching = graphs.decoder.outputNames.includes('choices')
      ? {
          choicesAt: (index) => this.choicesAt(index),
          fork: (parent, child) => this.fork(parent, child),
        }
      : undefined;
  }

  async add(rows: R[]): Promise<void> {
    let next = this.rows.length;
    this.rows.push(...rows);
    this.fitCaches();
    while (next < this.rows.length) {
      const first = next;
      for (let tokens = 0; next < this.rows.length; next++) {
        tokens += this.rows[next]!.source.length;
        if (tokens > PACK_TOKENS && next > first) break;
      }
      await this.encode(first, next);
    }
  }

  async step(): Promise<Int32Array> {
    this.fitCaches();
    const { rows, self, cross } = this;
    // The token being read comes after the cache's places, whatever its position.
    const keys = self.positions + 1;
    const distances = new Int32Array(rows.length * keys).fill(HIDDEN);
    const mask = new Float32Array(rows.length * cross.positions).fill(NEVER);
    rows.forEach((row, index) => {
      const position = positionOf(row);
      for (let key = 0; key < position; key++) distances[index * keys + key] = position - key;
      distances[(index + 1) * keys - 1] = 0;
      mask.fill(0, index * cross.positions, index * cross.positions + row.source.length);
    });
    const { Tensor, decoder } = this.graphs;
    const feeds: Tensors = {
      tokens: this.integers(rows.map((row) => row.written[positionOf(row)]!)),
      positions: this.integers(rows.map(positionOf)),
      distances: new Tensor('int32', distances, [rows.length, 1, keys]),
      source_mask: new Tensor('float32', mask, [rows.length, 1, 1, cross.positions]),
    };
    self.feed(feeds);
    cross.feed(feeds);
    const outputs = (this.lastStep = await decoder.run(feeds));
    const states = floatsOf(outputs, 'states');
    self.resize(rows.length, longest(rows, positionOf) + 1);
    rows.forEach((row, index) => self.write(index, positionOf(row), states, index));
    return outputs.next?.data as Int32Array;
  }

  retire(isDone: (row: R) => boolean): void {
    for (let index = this.rows.length - 1; index >= 0; index--) {
      if (!isDone(this.rows[index]!)) continue;
      const last = this.rows.pop()!;
      if (index === this.rows.length) continue;
      this.rows[index] = last;
      this.self.moveRow(this.rows.length, index);
      this.cross.moveRow(this.rows.length, index);
    }
  }

  private choicesAt(index: number): Choice[] {
    const { data, dims } = this.lastStep.choices!;
    const [start, end] = [index * dims[1]!, (index + 1) * dims[1]!];
    const logits = floatsOf(this.lastStep, 'choice_logits').subarray(start, end);
    return likeliestOf((data as Int32Array).subarray(start, end), logits);
  }

  private fork(parent: R, child: R): void {
    const count = this.rows.push(child);
    for (const cache of [this.self, this.cross]) {
      cache.resize(count, cache.positions);
      cache.moveRow(this.rows.indexOf(parent), count - 1);
    }
  }

  private async encode(first: number, end: number): Promise<void> {
    const pack = this.rows.slice(first, end);
    const tokens = pack.flatMap((row) => row.source);
    const count = tokens.length;
    const distances = new Int32Array(count * count).fill(HIDDEN);
    let start = 0;
    for (const { source } of pack) {
      for (let query = start; query < start + source.length; query++) {
        for (let key = start; key < start + source.length; key++) {
          distances[query * count + key] = MAX_POSITIONS + query - key;
        }
      }
      start += source.length;
    }
    const outputs = await this.graphs.encoder.run({
      tokens: this.integers(tokens),
      positions: this.integers(pack.flatMap((row) => row.source.map((_, position) => position))),
      distances: new this.graphs.Tensor('int32', distances, [1, count, count]),
    });
    const states = floatsOf(outputs, 'states');
    let token = 0;
    pack.forEach((row, index) =>
      row.source.forEach((_, position) =>
        this.cross.write(first + index, position, states, token++),
      ),
    );
  }

  private fitCaches(): void {
    const { rows } = this;
    this.self.resize(rows.length, longest(rows, positionOf));
    this.cross.resize(
      rows.length,
      longest(rows, (row) => row.source.length),
    );
  }

  private integers(values: number[]) {
    return new this.graphs.Tensor('int32', Int32Array.from(values), [values.length]);
  }
}
