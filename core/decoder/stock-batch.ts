import { NEVER } from './model';
import {
  floatsOf,
  longest,
  type Batch,
  type Graphs,
  type Row,
  type Session,
  type Tensor,
  type Tensors,
} from './runtime';

const PAST = 'past_key_values';

/** Runs optimum's export with a merged decoder. All its rows share one position. */
export class StockBatch<R extends Row> implements Batch<R> {
  rows: R[] = [];
  readonly joinable = false;
  /** Everything that the decoder reads, by input name, with a row for each of `rows`. */
  private carried: Tensors = {};
  private started = false;

  constructor(private readonly graphs: Graphs) {}

  async add(rows: R[]): Promise<void> {
    const { card, Tensor, encoder, decoder } = this.graphs;
    this.rows = rows;
    const width = longest(rows, (row) => row.source.length);
    const mask = this.integers(width, (row, at) => Number(at < row.source.length));
    const encoded = await run(encoder, {
      input_ids: this.integers(width, (row, at) => row.source[at] ?? card.padToken),
      attention_mask: mask,
    });
    this.started = false;
    this.carried = {
      encoder_attention_mask: mask,
      encoder_hidden_states: encoded.last_hidden_state!,
    };
    const noPast = [rows.length, card.heads, 0, card.headSize];
    for (const name of decoder.inputNames.filter((input) => input.startsWith(PAST))) {
      this.carried[name] = new Tensor('float32', new Float32Array(0), noPast);
    }
  }

  /** Each row's scores for its next token. */
  async logits(): Promise<Float32Array[]> {
    const { card, Tensor, decoder } = this.graphs;
    const outputs = await run(decoder, {
      ...this.carried,
      input_ids: this.integers(1, (row) => row.written[row.written.length - 1]!),
      use_cache_branch: new Tensor('bool', Uint8Array.of(Number(this.started)), [1]),
    });
    for (const [name, tensor] of Object.entries(outputs)) {
      // After the first step the graph gives placeholders for the encoder's keys and values.
      if (!name.startsWith('present') || (this.started && name.includes('.encoder.'))) continue;
      this.carried[name.replace('present', PAST)] = tensor;
    }
    this.started = true;
    const all = floatsOf(outputs, 'logits');
    const size = all.length / this.rows.length;
    return this.rows.map((_, index) => {
      all[index * size + card.padToken] = NEVER;
      return all.subarray(index * size, (index + 1) * size);
    });
  }

  async step(): Promise<number[]> {
    return (await this.logits()).map(indexOfLargest);
  }

  retire(isDone: (row: R) => boolean): void {
    const kept = this.rows.flatMap((row, index) => (isDone(row) ? [] : [index]));
    if (kept.length === this.rows.length) return;
    for (const [name, tensor] of Object.entries(this.carried)) {
      const data = tensor.data as Float32Array;
      const size = data.length / this.rows.length;
      kept.forEach((from, to) => {
        if (from !== to) data.copyWithin(to * size, from * size, (from + 1) * size);
      });
      const dims = [kept.length, ...tensor.dims.slice(1)];
      // The mask holds integers, but is cut the same way.
      const type = tensor.type as 'float32';
      this.carried[name] = new this.graphs.Tensor(type, data.subarray(0, kept.length * size), dims);
    }
    this.rows = kept.map((index) => this.rows[index]!);
  }

  private integers(width: number, valueAt: (row: R, at: number) => number): Tensor {
    const data = new BigInt64Array(this.rows.length * width).map((_, index) =>
      BigInt(valueAt(this.rows[Math.floor(index / width)]!, index % width)),
    );
    return new this.graphs.Tensor('int64', data, [this.rows.length, width]);
  }
}

/** Exports differ in which of the usual inputs they declare. */
const run = (session: Session, offered: Tensors) =>
  session.run(Object.fromEntries(session.inputNames.map((name) => [name, offered[name]!])));

function indexOfLargest(values: Float32Array): number {
  let best = 0;
  for (let index = 1, largest = values[0]!; index < values.length; index++) {
    if (values[index]! > largest) largest = values[(best = index)]!;
  }
  return best;
}
