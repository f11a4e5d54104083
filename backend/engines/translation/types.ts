import type { Job } from '@/backend/engines/job';
import type { ManagedEngines } from '@/backend/engines/models/types';
import type { ModelFile } from '@/core/decoder/model';
import type {
  BlocksRequest,
  Detection,
  TranslatedBlock,
  TranslatePart,
  TranslateRequest,
  TranslationOutcome,
} from '@/schemas/translation';

export interface Pair {
  source: string;
  target: string;
}

/** One model or program. Callers send all their sentences at once; the engine batches them. */
export interface SentenceEngine {
  translate(sentence: string, pair: Pair, job: Job): Promise<string>;
  /** Frees its memory. The next call loads it again. */
  stop(): void;
}

/** A model of one direction, small enough to go into an offline pack. */
export interface PairModel {
  basic: boolean;
  onDisk: boolean;
  /** The paths of its runnable files. Throws `preparing` while it is downloaded and checked. */
  files(): Promise<Record<ModelFile, string>>;
  /** Undefined for each text that failed. */
  translate(texts: string[]): Promise<(string | undefined)[]>;
}

export interface Translator extends ManagedEngines {
  /** The languages that an engine in reach translates from, and into. */
  coverage(): Promise<{ sources: Set<string>; targets: Set<string> }>;
  /** Loads what the backend last translated with, so that a restart is hardly felt. */
  warmUp(): Promise<void>;
  pairModel(pair: Pair): Promise<PairModel | undefined>;
  detect(text: string, hints: string[], job: Job): Promise<Detection>;
  translateText(
    request: TranslateRequest,
    job: Job,
    onPart: (part: TranslatePart) => void,
  ): Promise<TranslationOutcome & { text: string }>;
  translateBlocks(
    request: BlocksRequest,
    job: Job,
    onBlock: (block: TranslatedBlock) => void,
  ): Promise<TranslationOutcome & { blocks: TranslatedBlock[] }>;
}
