import { MIN_DETECT_CONFIDENCE } from '@/schemas/limits';
import type { Detection } from '@/schemas/translation';
import { cluesIn, hasProfile } from './clues';
import { likeliest } from './likeliest';
import { sampleOf } from './scripts';

const LOG_ODDS = { word: 2, share: 2, ending: 1, foreignLetter: -2.5, hint: 1, noProfile: -4 };
const SURE = 0.9;

/**
 * The phone's detector: script, everyday words and spelling. It chooses `among` the languages
 * given, unless the text is surely in another, which the app can then name.
 */
export function detectLanguage(
  input: string,
  { hints = [], among }: { hints?: string[]; among?: string[] } = {},
): Detection {
  const { text, candidates } = sampleOf(input);
  const cluesFor = cluesIn(text);
  function logOdds(code: string) {
    const { words, share, endings, foreignLetters } = cluesFor(code);
    const prior = hints.includes(code) ? LOG_ODDS.hint : 0;
    if (!hasProfile(code)) return prior + LOG_ODDS.noProfile;
    return (
      prior +
      LOG_ODDS.word * words +
      LOG_ODDS.share * share +
      LOG_ODDS.ending * endings +
      LOG_ODDS.foreignLetter * foreignLetters
    );
  }

  const overall = likeliest(candidates, logOdds);
  if (!among || overall.confidence >= SURE) return overall;
  const ready = candidates.filter((code) => among.includes(code));
  if (ready.length > 0) return likeliest(ready, logOdds);
  return overall.confidence >= MIN_DETECT_CONFIDENCE ? overall : likeliest([], logOdds);
}
