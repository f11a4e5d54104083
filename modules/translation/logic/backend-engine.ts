import { callAsUser } from '@/lib/api';
import { AUTO } from '@/schemas/languages';
import {
  blocksReplySchema,
  detectionSchema,
  translatedBlockSchema,
  translatePartSchema,
  translateReplySchema,
  type Detection,
  type TextBlock,
  type TranslatedBlock,
} from '@/schemas/translation';
import { ownLanguages } from '@/state/settings';
import type { Attempt, BlocksResult, PairChoice, TextResult } from './types';

const languagesOf = ({ source, target }: PairChoice, { detectedLang }: Detection) => ({
  sourceLang: source === AUTO ? (detectedLang ?? AUTO) : source,
  targetLang: target,
});

const commonFields = ({ source, target }: PairChoice, { operationId }: Attempt) => ({
  source,
  target,
  operationId,
  hints: ownLanguages(),
});

export async function textFromBackend(
  text: string,
  pair: PairChoice,
  attempt: Attempt,
): Promise<TextResult> {
  const call = {
    body: { ...commonFields(pair, attempt), text },
    reply: translateReplySchema,
    parts: { schema: translatePartSchema, onPart() {} },
    signal: attempt.signal,
  };
  const { text: translatedText, ...reply } = await callAsUser('/translate', call);
  return { ...reply, ...languagesOf(pair, reply), sourceText: text, translatedText };
}

export async function blocksFromBackend(
  blocks: TextBlock[],
  pair: PairChoice,
  attempt: Attempt,
  onBlock: (block: TranslatedBlock) => void,
): Promise<BlocksResult> {
  const call = {
    body: { ...commonFields(pair, attempt), blocks: blocks.map(({ id, text }) => ({ id, text })) },
    reply: blocksReplySchema,
    parts: { schema: translatedBlockSchema, onPart: onBlock },
    signal: attempt.signal,
  };
  const reply = await callAsUser('/translate/blocks', call);
  return { ...reply, ...languagesOf(pair, reply) };
}

/** Free, so it can run while the user types. Undefined when the backend cannot say. */
export const detectLanguage = (text: string, signal: AbortSignal): Promise<Detection | undefined> =>
  callAsUser('/detect', {
    body: { text, hints: ownLanguages() },
    reply: detectionSchema,
    signal,
  }).catch(() => undefined);
