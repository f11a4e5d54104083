import type { Heard } from '@/modules/speech';
import type { TutorMessage } from '@/schemas/tutor';

const UNCLEAR_BELOW = 0.7;
const MAX_UNCLEAR_WORDS = 3;

export type Pronunciation = Pick<TutorMessage, 'pronunciationScore' | 'unclearWords'>;

/** The recogniser's confidence, longer stretches counting more. Null where it rated nothing. */
export function ratePronunciation(segments: Heard[]): Pronunciation {
  const rated = segments.flatMap(({ text, confidence, words }) =>
    confidence === null ? words : [{ word: text, confidence }],
  );
  const length = rated.reduce((sum, { word }) => sum + word.length, 0);
  const total = rated.reduce(
    (sum, { word, confidence }) => sum + word.length * Math.min(1, confidence),
    0,
  );
  const unclear = segments
    .flatMap(({ words }) => words)
    .filter(({ confidence }) => confidence < UNCLEAR_BELOW)
    .sort((a, b) => a.confidence - b.confidence)
    .map(({ word }) => word.replace(/^\p{P}+|\p{P}+$/gu, ''))
    .filter((word) => word !== '');
  return {
    pronunciationScore: length > 0 ? Math.round((100 * total) / length) : null,
    unclearWords: [...new Set(unclear)].slice(0, MAX_UNCLEAR_WORDS),
  };
}
