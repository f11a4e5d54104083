import type { PairChoice } from '@/modules/translation';
import { AUTO } from '@/schemas/languages';
import { firstTargetFor, noteLanguageUsed, useSettings } from '@/state/settings';

export function currentPair(): PairChoice {
  const { sourceLang, targetLang } = useSettings.getState();
  return { source: sourceLang, target: targetLang };
}

export function setPair({ source, target }: PairChoice): void {
  useSettings.setState({ sourceLang: source, targetLang: target });
  noteLanguageUsed(target);
}

/** The pair for a text that turned out to be in the target language. */
export function turnedPair({ source, target }: PairChoice): PairChoice {
  if (source !== AUTO && source !== target) return { source: target, target: source };
  const { recentLangs, nativeLang } = useSettings.getState();
  const other = [...recentLangs, nativeLang].find((code) => code !== target);
  return { source, target: other ?? firstTargetFor(target) };
}
