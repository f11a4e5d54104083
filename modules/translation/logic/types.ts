import type { HistoryItem } from '@/schemas/records';
import type { TranslatedBlock } from '@/schemas/translation';
import type { Usage } from '@/schemas/usage';

export interface PairChoice {
  /** A language, or `auto`. */
  source: string;
  target: string;
}

export interface Translated {
  /** Never `auto`, unless the text had no words or the reply broke off. */
  sourceLang: string;
  targetLang: string;
  detectedLang: string | null;
  confidence: number;
  engine: HistoryItem['engine'];
  basic?: boolean;
  /** Already in the target language, or without words: nothing was counted or saved. */
  unchanged?: boolean;
  /** Absent when a pack translated. */
  usage?: Usage;
}

export type TextResult = Translated & { sourceText: string; translatedText: string };
export type BlocksResult = Translated & { blocks: TranslatedBlock[] };

export interface Attempt {
  operationId: string;
  signal: AbortSignal;
  /** The backend is downloading a model; the call goes again by itself. */
  onPreparing?: (progress: number) => void;
}
