import type { Detection } from '@/schemas/translation';

/** Turns each candidate's log-odds into the best one and its probability. */
export function likeliest(candidates: string[], logOdds: (code: string) => number): Detection {
  const scores = candidates.map(logOdds);
  const best = Math.max(...scores);
  const detectedLang = candidates[scores.indexOf(best)];
  if (!detectedLang) return { detectedLang: null, confidence: 0 };
  const total = scores.reduce((sum, score) => sum + Math.exp(score - best), 0);
  // Rounding down keeps a tie between two languages from passing for a choice.
  return { detectedLang, confidence: total === 1 ? 1 : Math.ceil(100 / total - 1) / 100 };
}
