import type { Pair } from '@/backend/engines/translation/types';
import type { RunnableFiles } from './model-cache';

export interface Sentence {
  text: string;
  pair: Pair;
}

/** A call with no sentences only loads the model. Every reply is the memory that it takes. */
export type NeuralRequest =
  | { kind: 'translate'; id: number; files: RunnableFiles; sentences: Sentence[] }
  | { kind: 'release'; id: number };

/** One sentence's outcome, sent as soon as it ends. It has no text if it failed. */
export interface NeuralPart {
  index: number;
  text?: string;
}
