import type { ApiError } from '@/lib/api';
import { offlineEngine } from '@/modules/packs';
import { AUTO } from '@/schemas/languages';
import type { TextBlock, TranslatedBlock } from '@/schemas/translation';
import { ownLanguages } from '@/state/settings';
import { ProblemError } from './problem';
import type { Attempt, BlocksResult, PairChoice, TextResult, Translated } from './types';

/** `silence` is why the backend gave no answer; a timeout stays a timeout if no pack can help. */
async function planOffline(text: string, pair: PairChoice, silence: ApiError): Promise<Translated> {
  const plan = await offlineEngine.plan({ ...pair, text, hints: ownLanguages() });
  if (plan.kind !== 'ready') throw silence.code === 'timeout' ? silence : new ProblemError(plan);
  return {
    sourceLang: plan.source,
    targetLang: pair.target,
    detectedLang: pair.source === AUTO ? plan.source : null,
    confidence: plan.confidence,
    engine: 'offline',
    unchanged: plan.source === pair.target,
  };
}

const runPack = (text: string, { sourceLang, targetLang }: Translated, { signal }: Attempt) =>
  offlineEngine.translate(text, { source: sourceLang, target: targetLang }, signal);

export async function textFromPack(
  text: string,
  pair: PairChoice,
  attempt: Attempt,
  silence: ApiError,
): Promise<TextResult> {
  const plan = await planOffline(text, pair, silence);
  const result = plan.unchanged ? { text, basic: false } : await runPack(text, plan, attempt);
  return { ...plan, basic: result.basic, sourceText: text, translatedText: result.text };
}

export async function blocksFromPack(
  blocks: TextBlock[],
  pair: PairChoice,
  attempt: Attempt,
  silence: ApiError,
  onBlock: (block: TranslatedBlock) => void,
): Promise<BlocksResult> {
  const plan = await planOffline(blocks.map(({ text }) => text).join('\n'), pair, silence);
  if (plan.unchanged) {
    return { ...plan, blocks: blocks.map(({ id, text }) => ({ id, text, unchanged: true })) };
  }
  const result: BlocksResult = { ...plan, blocks: [] };
  await Promise.allSettled(
    blocks.map(async ({ id, text: sourceText }) => {
      const { text, basic } = await runPack(sourceText, plan, attempt);
      result.basic ||= basic;
      result.blocks.push({ id, text });
      onBlock({ id, text });
    }),
  );
  if (result.blocks.length === 0) throw new ProblemError({ kind: 'failed' });
  return result;
}
