import languageList from './language-list.json';

export interface LanguageInfo {
  /** BCP-47. */
  code: string;
  name: string;
  nativeName: string;
  /** ISO 15924. */
  script: string;
  /** Picks the flag and the speech locale; null where no country stands for the language. */
  region: string | null;
  aliases: string[];
}

export const AUTO = 'auto';

/** Every language the app can name. `GET /languages` says which of them a backend translates. */
export const LANGUAGES: readonly LanguageInfo[] = languageList;

const byCode = new Map(LANGUAGES.map((language) => [language.code.toLowerCase(), language]));
const OTHER_CODES = new Map([
  ['no', 'nb'],
  ['tl', 'fil'],
  ['iw', 'he'],
  ['in', 'id'],
]);
const RIGHT_TO_LEFT_SCRIPTS = new Set(['Arab', 'Hebr']);

/** Accepts tags as devices report them: `pt-BR`, `EN_us`, `zh-TW`, `iw`. */
export function findLanguage(tag: string): LanguageInfo | undefined {
  const [base = '', ...subtags] = tag.trim().toLowerCase().split(/[-_]/);
  const traditional =
    base === 'zh' &&
    !subtags.includes('hans') &&
    subtags.some((subtag) => ['hant', 'tw', 'hk', 'mo'].includes(subtag));
  return byCode.get(traditional ? 'zh-hant' : (OTHER_CODES.get(base) ?? base));
}

export const languageName = (code: string): string => findLanguage(code)?.name ?? code;

export const isRightToLeft = (code: string): boolean =>
  RIGHT_TO_LEFT_SCRIPTS.has(findLanguage(code)?.script ?? '');
