import type { Reading } from './paddle';
import type { Strip } from './strip';

export type Line = Reading & { strip: Strip };

const WORD_CHARACTER = /[\p{L}\p{N}]/gu;
const FULL_WIDTH = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}]/gu;

export const lettersIn = (text: string, letters: RegExp): number =>
  text.match(letters)?.length ?? 0;

/** Counts a full-width character as two letters. */
const sizeOf = (text: string, letters = WORD_CHARACTER) =>
  lettersIn(text, letters) + lettersIn(text.match(letters)?.join('') ?? '', FULL_WIDTH);

/** How much of its strip a text fills. A reader skips the letters that it does not know. */
export const coverage = ({ text, strip }: Line): number =>
  Math.min(1, ((sizeOf(text) + 1) * 0.6 * strip.thickness) / strip.length);

export const isSure = (line: Line): boolean => line.confidence >= 0.9 && coverage(line) >= 0.7;

/** From 0 to 1: how strongly a reading shows that the strip is words in these letters. */
export function weightOf(line: Line, letters = WORD_CHARACTER): number {
  const own = sizeOf(line.text, letters);
  // Vietnamese is told by a few marked letters among plain ones.
  const share = Math.min(1, (own * 2) / Math.max(1, sizeOf(line.text)));
  return line.confidence ** 3 * coverage(line) * share * Math.min(1, sizeOf(line.text) / 5);
}

/** `guessed` lines were found without a model, so many of them are not text at all. */
export function isBelievable({ text, confidence }: Line, guessed: boolean): boolean {
  const size = sizeOf(text);
  // Fences, wires and rules read as rows of dashes.
  if (lettersIn(text, /[ー一二ニ]/g) * 4 > size && size > 4) return false;
  if (size === 0 || size * 2 < text.replace(/[\s.·…\p{M}]/gu, '').length) return false;
  if (size <= 2) return confidence >= (/\d/.test(text) ? 0.7 : 0.88) && !(guessed && size === 1);
  return confidence >= (guessed ? (size <= 4 ? 0.65 : 0.45) : 0.5);
}
