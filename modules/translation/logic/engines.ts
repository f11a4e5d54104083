import { ApiError } from '@/lib/api';
import type { TextBlock, TranslatedBlock } from '@/schemas/translation';
import { blocksFromBackend, textFromBackend } from './backend-engine';
import { blocksFromPack, textFromPack } from './pack-engine';
import type { Attempt, BlocksResult, PairChoice, TextResult } from './types';

const orOffline =
  <Result>(fromPack: (silence: ApiError) => Promise<Result>) =>
  (error: unknown) => {
    if (error instanceof ApiError && error.unanswered) return fromPack(error);
    throw error;
  };

/** The backend, or the packs when it gives no answer. Counts and saves nothing. */
export const textFromEngine = (
  text: string,
  pair: PairChoice,
  attempt: Attempt,
): Promise<TextResult> =>
  textFromBackend(text, pair, attempt).catch(
    orOffline((silence) => textFromPack(text, pair, attempt, silence)),
  );

export const blocksFromEngine = (
  blocks: TextBlock[],
  pair: PairChoice,
  attempt: Attempt,
  onBlock: (block: TranslatedBlock) => void,
): Promise<BlocksResult> =>
  blocksFromBackend(blocks, pair, attempt, onBlock).catch(
    orOffline((silence) => blocksFromPack(blocks, pair, attempt, silence, onBlock)),
  );
