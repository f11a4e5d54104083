/** Row-major, as PyTorch keeps a linear layer: one row for each output. */
export interface Matrix {
  rows: number;
  columns: number;
  values: Float32Array;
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
  /** Given when each norm comes before its block, as in T5; Marian's come after. */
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

/** Several layers that read the same input, as one. */
export const stacked = (parts: Linear[]): Linear => ({
  rows: parts.reduce((rows, part) => rows + part.rows, 0),
  columns: parts[0]!.columns,
  values: joined(parts.map((part) => part.values)),
  bias: parts[0]!.bias && joined(parts.map((part) => part.bias!)),
});

export const rowOf = ({ values, columns }: Matrix, row: number): Float32Array =>
  values.subarray(row * columns, (row + 1) * columns);

export const pickRows = (matrix: Matrix, rows: number[]): Matrix => ({
  rows: rows.length,
  columns: matrix.columns,
  values: joined(rows.map((row) => rowOf(matrix, row))),
});

export function tabulate(
  rows: number,
  columns: number,
  valueAt: (row: number, column: number) => number,
): Matrix {
  const values = new Float32Array(rows * columns);
  for (let row = 0, at = 0; row < rows; row++) {
    for (let column = 0; column < columns; column++) values[at++] = valueAt(row, column);
  }
  return { rows, columns, values };
}

export const range = (length: number): number[] => Array.from({ length }, (_, index) => index);
