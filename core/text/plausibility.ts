import { cluesIn, hasProfile } from '@/core/detection/clues';
import { weightOf } from './clean';

/** The engine answered, but not with a translation. */
export class TranslationRejected extends Error {
  override name = 'TranslationRejected';
}

const MAX_GROWTH = 4;
const SHORT_TEXT_ALLOWANCE = 40;
const LOOP = /(\p{L}\P{Nd}{1,60}?)\1{3,}/u;

const loops = (text: string) =>
  LOOP.test(`${text.toLowerCase().replace(/[^\p{L}\p{M}\p{Nd}]+/gu, ' ')} `);

const wordsOf = (text: string) => new Set(text.toLowerCase().match(/\p{L}+/gu));
const missingFrom = (a: Set<string>, b: Set<string>) =>
  [...b].filter((word) => !a.has(word)).length;

/** t5-small now and then answers English with another English sentence. Names merely pass through. */
function isOtherEnglish(source: string, output: string, target: string): boolean {
  const [before, after] = [wordsOf(source), wordsOf(output)];
  if (missingFrom(after, before) === 0 || missingFrom(before, after) < 2) return false;
  const cluesFor = cluesIn(output.toLowerCase());
  return (
    cluesFor('en').words >= 2 &&
    cluesFor(target).words === 0 &&
    !/[^\p{sc=Latin}\P{L}]/u.test(output)
  );
}

export function requirePlausible(
  source: string,
  output: string,
  pair: { source: string; target: string },
): void {
  if (!/[\p{L}\p{N}]/u.test(output)) throw new TranslationRejected('The translation was empty.');
  const tooLong = weightOf(output) > MAX_GROWTH * weightOf(source) + SHORT_TEXT_ALLOWANCE;
  if (tooLong || (loops(output) && !loops(source))) {
    throw new TranslationRejected('The translation ran on without end.');
  }
  if (
    pair.source === 'en' &&
    hasProfile(pair.target) &&
    isOtherEnglish(source, output, pair.target)
  ) {
    throw new TranslationRejected('The answer was still in English.');
  }
}
