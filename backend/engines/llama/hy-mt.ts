import PQueue from 'p-queue';
import { busy, translationFailed } from '@/backend/engines/failures';
import type { Job } from '@/backend/engines/job';
import type { Pair } from '@/backend/engines/translation/types';
import { languageName } from '@/schemas/languages';
import { createLlamaEngine } from './index';

const CONTEXT_TOKENS = 2_048;
const SLOTS = 2;
/** With more taking turns, each would be silent for longer than the app waits. */
const MAX_REQUESTS = 6;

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
  const options = { file, contextSize: CONTEXT_TOKENS, slots: SLOTS, maxWaiting: Infinity };
  const { chat, load, stop } = createLlamaEngine(options);

  async function write(sentence: string, { target }: Pair, job: Job): Promise<string> {
    // Scripts such as Burmese take several tokens for what English writes in one letter.
    const maxTokens = Math.min(CONTEXT_TOKENS / 2, 32 + 3 * Buffer.byteLength(sentence));
    const messages = [{ role: 'user', text: hyMtPrompt(sentence, target) } as const];
    const { text, finished } = await chat({ messages, maxTokens, thread: target }, job);
    if (finished && text.trim()) return text.trim();
    throw translationFailed();
  }

  /** A request has only a few sentences in line at a time, so a long text holds up nobody. */
  const requests = new Map<Job, PQueue>();

  function admit(job: Job): PQueue {
    const ahead = [...requests.keys()].filter(({ pro }) => pro || !job.pro);
    if (ahead.length >= MAX_REQUESTS) throw busy();
    const queue = new PQueue({ concurrency: SLOTS }).on('idle', () => requests.delete(job));
    requests.set(job, queue);
    return queue;
  }

  const translate = async (sentence: string, pair: Pair, job: Job) =>
    (requests.get(job) ?? admit(job)).add(() => write(sentence, pair, job), {
      throwOnTimeout: true,
    });
  return { translate, load, stop };
}
