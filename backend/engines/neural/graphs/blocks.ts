import { NEVER } from '@/core/decoder/model';
import { FLOAT, GraphWriter, INT32 } from './graph-writer';
import {
  tabulate,
  valuesOf,
  type Attention,
  type Layer,
  type Linear,
  type Matrix,
  type Network,
  type Norm,
  type Stack,
} from './network';

/** Without VNNI, x86 sums two products of a byte and a weight in 16 bits, which this just fits. */
export const WEIGHT_LIMIT = 64;
/** For a table that is only looked up. */
export const FULL_BYTE = 127;

interface QuantizedRows {
  weights: string;
  scales: Float32Array;
}

/** The parts that the encoder and decoder share. Hidden states are `[token, channel]`. */
export class Blocks extends GraphWriter {
  readonly width: number;
  readonly headSize: number;

  constructor(
    readonly network: Network,
    private readonly stack: Stack<Layer>,
  ) {
    super();
    this.width = network.embedding.columns;
    this.headSize = this.width / network.heads;
  }

  table(matrix: Matrix): string {
    return this.constant(valuesOf(matrix), [matrix.rows, matrix.columns]);
  }

  quantized({ rows, columns, row }: Matrix, limit = WEIGHT_LIMIT): QuantizedRows {
    const weights = new Int8Array(rows * columns);
    const scales = new Float32Array(rows).map((_, index) => {
      const values = row(index);
      let largest = 0;
      for (let at = 0; at < columns; at++) largest = Math.max(largest, Math.abs(values[at]!));
      const scale = largest / limit || 1;
      for (let at = 0; at < columns; at++) {
        weights[index * columns + at] = Math.floor(values[at]! / scale + 0.5);
      }
      return scale;
    });
    return { weights: this.constant(weights, [rows, columns]), scales };
  }

  /** The runtime transposes the weights as it loads, so one copy can also serve as an embedding. */
  product(input: string, { weights, scales }: QuantizedRows, bias?: Float32Array): string {
    const operands = [input, this.op('Transpose', [weights]), this.constant(scales)];
    return this.op(
      'DynamicQuantizeMatMul',
      bias ? [...operands, '', this.constant(bias)] : operands,
    );
  }

  linear(input: string, layer: Linear): string {
    return this.product(input, this.quantized(layer), layer.bias);
  }

  lookUp(rows: string, { weights, scales }: QuantizedRows): string {
    return this.op('Mul', [
      this.op('Cast', [this.op('Gather', [weights, rows])], { to: FLOAT }),
      this.op('Gather', [this.constant(scales, [scales.length, 1]), rows]),
    ]);
  }

  /** Adds each token's position to its embedding. T5 has only distances. */
  place(embedded: string): string {
    const { embeddingScale, positions } = this.network;
    const places = this.input('positions', INT32);
    if (!positions) return embedded;
    const scaled = this.op('Mul', [embedded, this.constant(Float32Array.of(embeddingScale))]);
    return this.op('Add', [scaled, this.op('Gather', [this.table(positions), places])]);
  }

  /** Turns the `distances` input, `[row, query, key]`, into what each head adds to its scores. */
  scoreBias(nearest: number, count: number): string {
    const { heads } = this.network;
    const { distanceBias = () => 0 } = this.stack;
    // `HIDDEN`, being -1, picks the last row.
    const table = tabulate(count + 1, heads, (row, head) =>
      row === count ? NEVER : distanceBias(nearest + row, head),
    );
    const bias = this.op('Gather', [this.table(table), this.input('distances', INT32)]);
    return this.op('Transpose', [bias], { perm: [0, 3, 1, 2] });
  }

  /** With attention's scale in its weights: the runtime's fast product of one row takes none. */
  queryOf({ query }: Attention): Linear {
    const scaled = (value: number) => value * this.network.attentionScale;
    return { ...query, row: (at) => query.row(at).map(scaled), bias: query.bias?.map(scaled) };
  }

  scores(queries: string, keys: string): string {
    return this.op('FusedMatMul', [queries, keys], { transB: 1 });
  }

  weights(scores: string, bias: string): string {
    return this.op('Softmax', [this.op('Add', [scores, bias])]);
  }

  residual(hidden: string, norm: Norm, block: (input: string) => string): string {
    if (this.stack.finalNorm) return this.op('Add', [hidden, block(this.norm(hidden, norm))]);
    return this.norm(this.op('Add', [hidden, block(hidden)]), norm);
  }

  feedForward(hidden: string, { expand, contract, norm }: Layer['feedForward']): string {
    return this.residual(hidden, norm, (input) => {
      const expanded = [this.linear(input, expand)];
      const swish = this.network.activation === 'swish';
      return this.linear(
        swish ? this.op('QuickGelu', expanded, { alpha: 1 }) : this.op('Relu', expanded),
        contract,
      );
    });
  }

  lastHidden(hidden: string): string {
    return this.stack.finalNorm ? this.norm(hidden, this.stack.finalNorm) : hidden;
  }

  private norm(input: string, { scale, shift }: Norm): string {
    const attributes = { axis: -1, epsilon: this.network.normEpsilon };
    return shift
      ? this.op(
          'LayerNormalization',
          [input, this.constant(scale), this.constant(shift)],
          attributes,
        )
      : this.op('SimplifiedLayerNormalization', [input, this.constant(scale)], attributes);
  }
}
