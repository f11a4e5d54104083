import { countChars } from '@/schemas/limits';

const IDLE_MS = 5 * 60_000;
/** Keyboards insert whole words and suggestions; nobody types this much in one change. */
const PASTE_MIN_CHARS = 40;

/** One input, as it has been edited so far. */
export interface Draft {
  longest: number;
  editedAt: number;
}

function insertedLength(before: string, after: string): number {
  const shorter = Math.min(before.length, after.length);
  let start = 0;
  while (start < shorter && before[start] === after[start]) start++;
  let end = 0;
  while (end < shorter - start && before.at(-1 - end) === after.at(-1 - end)) end++;
  return after.length - start - end;
}

/** Phones report no paste event, so a paste is known by its size. */
export const looksPasted = (before: string, after: string): boolean =>
  insertedLength(before, after) >= PASTE_MIN_CHARS;

/** Whether an edit ends the draft, so that the text counts as a new translation. */
export const endsDraft = (draft: Draft, text: string, now: number): boolean =>
  countChars(text.trim()) * 2 < draft.longest || now - draft.editedAt >= IDLE_MS;
