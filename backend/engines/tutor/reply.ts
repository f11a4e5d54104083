import type { Job } from '@/backend/engines/job';
import type { ChatMessage } from '@/backend/engines/llama';
import { splitSentences } from '@/core/text';
import { maxReplyWords, type TutorRequest } from '@/schemas/tutor';
import type { Chat } from './chat-server';

const TOKENS_A_WORD = 4;
const WHOLE_SENTENCE = /[\p{Sentence_Terminal}…;][\s"'”’»)」』]*$/u;
const segmenter = new Intl.Segmenter(undefined, { granularity: 'word' });

/** Chinese, Japanese and Thai have words without spaces; a dash between spaces counts too. */
export const countWords = (text: string): number =>
  Math.max(
    [...segmenter.segment(text)].filter(({ isWordLike }) => isWordLike).length,
    text.match(/\S+/g)?.length ?? 0,
  );

/** The whole sentences that fit. A first sentence that does not is cut, and marked so. */
export function fitReply(
  { text, finished }: { text: string; finished: boolean },
  lang: string,
  limit: number,
): string {
  if (finished && countWords(text) <= limit) return text.trim();
  const sentences = text.split(/(?<=\n)/).flatMap((line) => splitSentences(line, lang));
  const longest = (parts: string[], accept: (start: string) => boolean) =>
    parts
      .map((_, at) =>
        parts
          .slice(0, at + 1)
          .join('')
          .trim(),
      )
      .findLast((start) => accept(start) && countWords(start) <= limit);
  const whole = longest(sentences, (start) => WHOLE_SENTENCE.test(start));
  if (whole) return whole;
  const words = longest(
    [...segmenter.segment(text)].map(({ segment }) => segment),
    () => true,
  );
  return words ? `${words}…` : '';
}

/** Streams the reply, and stops the model as soon as it passes the level's limit. */
export async function writeReply(
  chat: Chat,
  { lang, level }: TutorRequest,
  prompt: { messages: ChatMessage[]; thread: string },
  job: Job,
  onMore: (text: string) => void,
): Promise<string> {
  const limit = maxReplyWords(level);
  const enough = new AbortController();
  const signal = AbortSignal.any([job.signal, enough.signal]);
  let text = '';
  const request = { ...prompt, maxTokens: limit * TOKENS_A_WORD, temperature: 0.7 };
  const reply = await chat(request, { ...job, signal }, (more) => {
    text += more;
    if (countWords(text) > limit) enough.abort();
    else onMore(more);
  }).catch((error: unknown) => {
    if (!enough.signal.aborted) throw error;
    return { text, finished: false };
  });
  return fitReply(reply, lang, limit);
}
