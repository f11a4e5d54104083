import { foldForSearch } from '@/lib/search';
import { AUTO, findLanguage, languageName, type LanguageInfo } from '@/schemas/languages';
import { t } from '../strings';

const COMMON = ['en', 'es', 'fr', 'de', 'it', 'pt', 'zh', 'ja', 'ko', 'ar', 'ru', 'hi'];
const FIRST_REGIONAL_INDICATOR = 0x1f1e6;

export function flagOf(code: string): string {
  const region = findLanguage(code)?.region;
  if (!region) return '🌐';
  const offsets = [...region].map((letter) => letter.charCodeAt(0) - 'A'.charCodeAt(0));
  return String.fromCodePoint(...offsets.map((offset) => FIRST_REGIONAL_INDICATOR + offset));
}

export const labelOf = (code: string): string => (code === AUTO ? t('auto') : languageName(code));

export const pairLabel = (source: string, target: string): string =>
  `${labelOf(source)} → ${labelOf(target)}`;

/** The user's own languages, then the common ones, then the rest by name. */
export function orderLanguages(languages: readonly LanguageInfo[], own: string[]): LanguageInfo[] {
  const first = [...own, ...COMMON];
  const rank = ({ code }: LanguageInfo) =>
    first.includes(code) ? first.indexOf(code) : first.length;
  return [...languages].sort((a, b) => rank(a) - rank(b) || (a.name < b.name ? -1 : 1));
}

/** An exact code comes first, then names that start with the query, then those that hold it. */
export function searchLanguages(languages: LanguageInfo[], query: string): LanguageInfo[] {
  const wanted = foldForSearch(query);
  const exact = findLanguage(wanted)?.code;
  const closeness = ({ code, name, nativeName, aliases }: LanguageInfo) => {
    const names = [name, nativeName, ...aliases].map(foldForSearch);
    if (code === exact) return 3;
    if (names.some((text) => text.startsWith(wanted))) return 2;
    return Number(names.some((text) => text.includes(wanted)));
  };
  return [3, 2, 1].flatMap((level) => languages.filter((entry) => closeness(entry) === level));
}
