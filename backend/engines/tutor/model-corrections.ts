import * as z from 'zod';
import type { Job } from '@/backend/engines/job';
import type { ChatRequest } from '@/backend/engines/llama';
import type { Turn, TutorRequest } from '@/schemas/tutor';
import type { Chat } from './chat-server';
import type { Edit } from './edits';
import { correctionPrompt } from './prompts';

const answerSchema = z.object({
  corrected: z.string(),
  corrections: z
    .array(z.object({ original: z.string(), fix: z.string(), note: z.string() }))
    .max(6),
});
const jsonSchema = z.toJSONSchema(answerSchema) as ChatRequest['jsonSchema'];

const INSIDE_A_WORD = /^[\p{Script=Latin}\p{Script=Cyrillic}\p{Script=Greek}]{2}$/u;

function placesOf(words: string, text: string): number[] {
  const splitsWord = (at: number) => at > 0 && INSIDE_A_WORD.test(text.slice(at - 1, at + 1));
  const places: number[] = [];
  for (let at = text.indexOf(words); at >= 0; at = text.indexOf(words, at + 1)) {
    if (!splitsWord(at) && !splitsWord(at + words.length)) places.push(at);
  }
  return places;
}

/** Keeps only corrections of words that the learner wrote, and that the model's own sentence bears out. */
export function editsOf(
  text: string,
  { corrected, corrections }: z.infer<typeof answerSchema>,
): Edit[] {
  if (corrected.trim() === text.trim()) return [];
  return corrections.flatMap(({ original, fix, note }) => {
    if (!original.trim() || !corrected.includes(fix)) return [];
    const places = placesOf(original, text);
    const inContext = (at: number) =>
      text.slice(Math.max(0, at - 4), at) + fix + text.slice(at + original.length).slice(0, 4);
    const start =
      places.length === 1 ? places[0] : places.find((at) => corrected.includes(inContext(at)));
    return start === undefined ? [] : { start, end: start + original.length, fix, note };
  });
}

export async function correctWithModel(
  chat: Chat,
  turn: Turn,
  { lang, nativeLang }: Pick<TutorRequest, 'lang' | 'nativeLang'>,
  job: Job,
): Promise<Edit[]> {
  const messages = correctionPrompt(turn, lang, nativeLang);
  const maxTokens = 400 + turn.text.length;
  const { text } = await chat({ messages, maxTokens, jsonSchema, thread: 'corrections' }, job);
  return editsOf(turn.text, answerSchema.parse(JSON.parse(text)));
}
