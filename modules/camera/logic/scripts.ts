/** Scripts of square glyphs, which may also be written from top to bottom. */
const SQUARE = String.raw`\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}ー`;
const UNSPACED = String.raw`\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}ー、。，\p{Script=Thai}\p{Script=Lao}\p{Script=Khmer}\p{Script=Myanmar}`;

export const SQUARE_GLYPH = new RegExp(`[${SQUARE}]`, 'u');
/** A character of a script that puts no spaces between its words. */
export const UNSPACED_GLYPH = new RegExp(`[${UNSPACED}]`, 'u');

export const countMatches = (text: string, pattern: RegExp) => text.match(pattern)?.length ?? 0;

export const countLetters = (text: string) => countMatches(text, /\p{L}/gu);

export const hasLetters = (text: string) => /\p{L}/u.test(text);

const RIGHT_TO_LEFT = /[\p{Script=Arabic}\p{Script=Hebrew}]/gu;

export function readsRightToLeft(text: string): boolean {
  const letters = countMatches(text, RIGHT_TO_LEFT);
  return letters > 0 && 2 * letters > countLetters(text);
}

export const isAllCapitals = (text: string) =>
  /\p{Lu}.*\p{Lu}/u.test(text) && !/\p{Ll}/u.test(text);

/** Joins two runs of one sentence, with a space only where the script has them. */
export const joinText = (before: string, after: string) =>
  UNSPACED_GLYPH.test(before.slice(-1)) && UNSPACED_GLYPH.test(after.slice(0, 1))
    ? before + after
    : `${before} ${after}`;
