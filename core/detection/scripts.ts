import { cleanText, wordsOnly } from '@/core/text';
import { LANGUAGES } from '@/schemas/languages';

/** More than this adds time and no certainty. */
const SAMPLE_CHARS = 1_000;
const HAN_SCRIPTS = ['Hans', 'Hant', 'Jpan'];
const KANA = /[\p{Script=Hiragana}\p{Script=Katakana}]/u;

interface Writing {
  letters: RegExp;
  languages: string[];
  /** How much one of its letters counts when a text mixes scripts. */
  weight: number;
}

const languagesIn = (scripts: string[]) =>
  LANGUAGES.filter(({ script }) => scripts.includes(script)).map(({ code }) => code);

const OTHER_SCRIPTS = [...new Set(LANGUAGES.map(({ script }) => script))].filter(
  (script) => ![...HAN_SCRIPTS, 'Kore'].includes(script),
);

// Latin brand names turn up in every script's text, so a Latin letter counts least.
const WRITINGS: Writing[] = [
  { letters: /[\u3041-\u30FF\p{Script=Han}]/gu, languages: languagesIn(HAN_SCRIPTS), weight: 4 },
  { letters: /\p{Script=Hangul}/gu, languages: ['ko'], weight: 4 },
  ...OTHER_SCRIPTS.map((script) => ({
    letters: new RegExp(`\\p{Script=${script}}`, 'gu'),
    languages: languagesIn([script]),
    weight: script === 'Latn' ? 1 : 1.5,
  })),
];

export interface Sample {
  /** The words of the text's main script, in lower case. */
  text: string;
  /** The languages written in that script; none if the text has no words. */
  candidates: string[];
}

export function sampleOf(input: string): Sample {
  const text = wordsOnly(cleanText(input.slice(0, 4 * SAMPLE_CHARS)))
    .slice(0, SAMPLE_CHARS)
    .replace(/İ/g, 'i')
    .replace(/’/g, "'")
    .toLowerCase();
  const shares = WRITINGS.map(({ letters, weight }) => weight * (text.match(letters)?.length ?? 0));
  const largest = Math.max(...shares);
  const main = WRITINGS[shares.indexOf(largest)];
  if (!main || largest === 0 || !/\p{L}/u.test(text)) return { text: '', candidates: [] };
  const words = text.split(/\s+/).filter((word) => word.search(main.letters) >= 0);
  const isJapanese = main.languages.includes('ja') && KANA.test(text);
  return { text: words.join(' '), candidates: isJapanese ? ['ja'] : main.languages };
}
