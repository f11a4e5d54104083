import type { ModelCard } from './model';

/** The part of ONNX Runtime's API that its Node, web and React Native packages share. */
export interface Tensor {
  readonly type: string;
  readonly data: unknown;
  readonly dims: readonly number[];
}
export type Tensors = Record<string, Tensor>;

export interface TensorClass {
  new (type: 'float32', data: Float32Array, dims: readonly number[]): Tensor;
  new (type: 'int32', data: Int32Array, dims: readonly number[]): Tensor;
  new (type: 'int64', data: BigInt64Array, dims: readonly number[]): Tensor;
  new (type: 'bool', data: Uint8Array, dims: readonly number[]): Tensor;
}

export interface Session {
  readonly inputNames: readonly string[];
  readonly outputNames: readonly string[];
  run(feeds: Tensors): Promise<Tensors>;
  release(): Promise<void>;
}

export interface Graphs {
  card: ModelCard;
  Tensor: TensorClass;
  encoder: Session;
  decoder: Session;
}

export const releaseGraphs = ({ encoder, decoder }: Graphs) =>
  Promise.all([encoder.release(), decoder.release()]);

/** A sentence being translated. */
export interface Row {
  source: number[];
  /** The start token, then every token written so far. */
  written: number[];
}

export interface Choice {
  token: number;
  score: number;
}

/** What a search needs of a batch. */
export interface Branching<R extends Row> {
  /** A row's likeliest tokens at the last step, by its place then, with their log-probabilities. */
  choicesAt(index: number): Choice[];
  /** Adds a row that has the past of another. */
  fork(parent: R, child: R): void;
}

/** The rows that take their steps together, with their attention caches. */
export interface Batch<R extends Row> {
  readonly rows: readonly R[];
  /** Whether rows can be added after the first step. */
  readonly joinable: boolean;
  /** Stock graphs, and packs built before they gave choices, only decode greedily. */
  readonly branching?: Branching<R> | undefined;
  add(rows: R[]): Promise<void>;
  /** The likeliest next token of each row. */
  step(): Promise<ArrayLike<number>>;
  retire(isDone: (row: R) => boolean): void;
}

export const floatsOf = (tensors: Tensors, name: string) => tensors[name]?.data as Float32Array;

export const longest = <T>(items: readonly T[], lengthOf: (item: T) => number): number =>
  items.reduce((most, item) => Math.max(most, lengthOf(item)), 0);
