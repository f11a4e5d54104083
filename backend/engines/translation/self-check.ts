import { backgroundJob } from '@/backend/engines/job';
import { CHECK_SENTENCES } from '@/backend/engines/models/registry';
import { Failure } from '@/backend/failure';
import { detectLanguage } from '@/core/detection';
import type { Pair, SentenceEngine } from './types';

/** Low enough for other wordings of the same sentences, and above that of unrelated text. */
const MIN_LIKENESS = 0.3;
const COPY_LIKENESS = 0.8;
const SURE = 0.8;
const MAX_LENGTH_RATIO = 2.5;

const lettersOf = (text: string) => [...text.toLowerCase().replace(/[^\p{L}\p{M}]/gu, '')];
const letterPairs = (letters: string[]) =>
  new Set(letters.slice(1).map((letter, at) => letters[at] + letter));

function likeness(a: string, b: string): number {
  const [first, second] = [letterPairs(lettersOf(a)), letterPairs(lettersOf(b))];
  const shared = [...first].filter((pair) => second.has(pair)).length;
  return (2 * shared) / (first.size + second.size);
}

/** What is wrong with a translation of the check sentences, or undefined if nothing is. */
export function faultIn(outputs: string[], { source, target }: Pair): string | undefined {
  const expected = CHECK_SENTENCES[target] ?? [];
  const whole = expected.every((sentence, at) => {
    const ratio = lettersOf(outputs[at] ?? '').length / lettersOf(sentence).length;
    return ratio > 1 / MAX_LENGTH_RATIO && ratio < MAX_LENGTH_RATIO;
  });
  const output = outputs.join(' ');
  if (!whole) return `${source} to ${target} did not come out whole ("${output}")`;

  const likenessTo = (language: string) =>
    likeness(output, CHECK_SENTENCES[language]?.join(' ') ?? '');
  const leftInSource = outputs.some((sentence, at) => {
    const { detectedLang, confidence } = detectLanguage(sentence);
    const isSource = detectedLang === source && confidence >= SURE;
    return isSource && likeness(sentence, expected[at] ?? '') < COPY_LIKENESS;
  });
  if (likenessTo(target) < MIN_LIKENESS || likenessTo(source) > COPY_LIKENESS || leftInSource) {
    return `${source} to ${target} came out as "${output}"`;
  }
  return undefined;
}

/** A pair model is checked in each direction it has; a multilingual one, on Spanish both ways. */
export function pairsToCheck({ sources, targets }: { sources: string[]; targets: string[] }) {
  const few = (languages: string[]) => (sources.length > 1 ? ['en', 'es'] : languages);
  return few(sources)
    .flatMap((source) => few(targets).map((target) => ({ source, target })))
    .filter(({ source, target }) => source !== target);
}

export async function findFault(engine: SentenceEngine, pairs: Pair[]) {
  const job = backgroundJob();
  for (const pair of pairs) {
    const outputs = await Promise.all(
      (CHECK_SENTENCES[pair.source] ?? []).map((sentence) =>
        engine.translate(sentence, pair, job).catch((error: unknown) => {
          if (error instanceof Failure && error.code === 'translation_failed') return '';
          throw error;
        }),
      ),
    );
    const fault = faultIn(outputs, pair);
    if (fault) return fault;
  }
  return undefined;
}
