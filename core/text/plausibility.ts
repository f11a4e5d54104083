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

interface Pair {
  source: string;
  target: string;
}

const wordsOf = (text: string) => new Set(text.toLowerCase().match(/[\p{L}\p{M}]+/gu));
const missingFrom = (a: Set<string>, b: Set<string>) => [...b].filter((word) => !a.has(word));

/** Between close relatives, such as Hindi and Marathi, everyday words prove nothing. */
const canTell = ({ source, target }: Pair) => [source, target].includes('en') && hasProfile(target);

/** Words that both languages have, such as "was" in English and German, show nothing. */
const showsTarget = (words: Set<string>, { source, target }: Pair) =>
  [...words].some((word) => {
    const inWord = cluesIn(word);
    return inWord(target).words > inWord(source).words;
  });

/**
 * A model now and then answers with another sentence of the source's language. Names and dishes
 * merely pass through, so only the words that the output adds can show this.
 */
function isRewording(text: string, output: string, { source, target }: Pair): boolean {
  if (!canTell({ source, target })) return false;
  const [before, after] = [wordsOf(text), wordsOf(output)];
  const added = missingFrom(before, after);
  if (missingFrom(after, before).length === 0 || added.length < 2) return false;
  const [inAdded, inWhole] = [cluesIn(added.join(' ')), cluesIn(output.toLowerCase())];
  return (
    inAdded(source).words > 0 &&
    inAdded(source).foreignLetters === 0 &&
    inWhole(source).words >= 2 &&
    !showsTarget(after, { source, target })
  );
}

/** Whether a model should try again: it reworded its text, or gave back most of a whole sentence. */
export function staysInSource(text: string, output: string, pair: Pair): boolean {
  const before = wordsOf(text);
  const kept = [...wordsOf(output)].filter((word) => before.has(word));
  const echoed =
    /[.?!]$/.test(text) &&
    cluesIn(kept.join(' '))(pair.source).words >= 2 &&
    cluesIn(output.toLowerCase())(pair.target).words === 0;
  return (echoed && canTell(pair)) || isRewording(text, output, pair);
}

export function requirePlausible(source: string, output: string, pair: Pair): void {
  if (!/[\p{L}\p{N}]/u.test(output)) throw new TranslationRejected('The translation was empty.');
  const tooLong = weightOf(output) > MAX_GROWTH * weightOf(source) + SHORT_TEXT_ALLOWANCE;
  if (tooLong || (loops(output) && !loops(source))) {
    throw new TranslationRejected('The translation ran on without end.');
  }
  if (isRewording(source, output, pair)) {
    throw new TranslationRejected('The answer was still in the language of the text.');
  }
}
