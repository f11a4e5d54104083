/** One row for each output, as PyTorch keeps a linear layer. Read on demand, to save memory. */
export interface Matrix {
  rows: number;
  columns: number;
  row(index: number): Float32Array;
}

export interface Linear extends Matrix {
  bias?: Float32Array;
}

/** With no `shift`, the root-mean-square norm that T5 uses. */
export interface Norm {
  scale: Float32Array;
  shift?: Float32Array;
}

export interface Attention {
  query: Linear;
  key: Linear;
  value: Linear;
  out: Linear;
  norm: Norm;
}

export interface Layer {
  self: Attention;
  feedForward: { expand: Linear; contract: Linear; norm: Norm };
}

export interface Stack<L> {
  layers: L[];
  /** Given when each norm comes before its block, as in T5 and M2M100; Marian's come after. */
  finalNorm?: Norm;
  /** Added to a head's score for a key this far behind the query. */
  distanceBias?: (distance: number, head: number) => number;
}

/** An encoder-decoder transformer's weights, whichever file they came from. */
export interface Network {
  heads: number;
  activation: 'relu' | 'swish';
  normEpsilon: number;
  attentionScale: number;
  /** Shared by the encoder, the decoder and the output layer. Its bias is the output layer's. */
  embedding: Linear;
  embeddingScale: number;
  /** What the last hidden state is multiplied by before the output layer. */
  outputScale: number;
  positions?: Matrix;
  /** The tokens that the decoder may read and write. */
  targetTokens: number[];
  padToken: number;
  encoder: Stack<Layer>;
  decoder: Stack<Layer & { cross: Attention }>;
}

function joined(parts: Float32Array[]): Float32Array {
  const whole = new Float32Array(parts.reduce((size, part) => size + part.length, 0));
  parts.reduce((at, part) => (whole.set(part, at), at + part.length), 0);
  return whole;
}

/** Several layers of one size that read the same input, as one. */
export function stacked(parts: Linear[]): Linear {
  const { rows, columns, bias } = parts[0]!;
  return {
    rows: rows * parts.length,
    columns,
    row: (index) => parts[Math.floor(index / rows)]!.row(index % rows),
    bias: bias && joined(parts.map((part) => part.bias!)),
  };
}

export const tabulate = (
  rows: number,
  columns: number,
  valueAt: (row: number, column: number) => number,
): Matrix => ({
  rows,
  columns,
  row: (row) => new Float32Array(columns).map((_, column) => valueAt(row, column)),
});

export const matrixOf = (rows: Float32Array[]): Matrix => ({
  rows: rows.length,
  columns: rows[0]!.length,
  row: (index) => rows[index]!,
});

export const valuesOf = ({ rows, row }: Matrix): Float32Array => joined(range(rows).map(row));

export const range = (length: number): number[] => Array.from({ length }, (_, index) => index);
