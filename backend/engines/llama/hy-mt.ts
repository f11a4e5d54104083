import type { Job } from '@/backend/engines/job';
import type { Pair } from '@/backend/engines/translation/types';
import { Failure } from '@/backend/failure';
import { languageName } from '@/schemas/languages';
import { createLlamaEngine } from './index';

const CONTEXT_TOKENS = 2_048;
const SLOTS = 2;

/** The model's own names, where ours would ask for another script or mean nothing to it. */
const PROMPT_NAMES: Record<string, string> = {
  bn: 'Bengali',
  kk: 'Cyrillic Kazakh',
  mn: 'Cyrillic Mongolian',
  nb: 'Norwegian',
  zh: 'Chinese',
  'zh-Hant': 'Traditional Chinese',
};

/** The instruction that the model was trained on. It takes no system prompt and no source. */
export const hyMtPrompt = (sentence: string, target: string): string =>
  `Translate the following text into ${PROMPT_NAMES[target] ?? languageName(target)}. ` +
  'Note that you should only output the translated result without any additional explanation:' +
  `\n\n${sentence}`;

export function createHyMtEngine(file: string) {
  // The caller bounds the requests; each of them may queue all its sentences.
  const options = { file, contextSize: CONTEXT_TOKENS, slots: SLOTS, maxWaiting: Infinity };
  const { chat, load, stop } = createLlamaEngine(options);

  async function translate(sentence: string, { target }: Pair, job: Job): Promise<string> {
    // Scripts such as Burmese take several tokens for what English writes in one letter.
    const maxTokens = Math.min(CONTEXT_TOKENS / 2, 32 + 3 * Buffer.byteLength(sentence));
    const messages = [{ role: 'user', text: hyMtPrompt(sentence, target) } as const];
    const { text, finished } = await chat({ messages, maxTokens, thread: target }, job);
    if (finished && text.trim()) return text.trim();
    throw new Failure('translation_failed', 'This text could not be translated. Try rewording it.');
  }
  return { translate, load, stop };
}
