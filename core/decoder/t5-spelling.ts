import { GAP } from './vocabulary';

type Rule = [before: string, letter: string, after: string];

const WORD_START = '(?<!\\p{L})';
const WORD_END = '(?!\\p{L})';

/** T5's vocabulary lacks these letters, and their neighbours tell which one it meant. */
const RULES: Record<string, Rule[]> = {
  de: [
    [WORD_START, 'Ö', 'ff|l(?!te)|st|ko|de|rt|se'],
    [WORD_START, 'Ä', '\\p{Ll}'],
  ],
  fr: [
    ['^', 'À', ' (?:l|ce|qu|part|prop|côté|droite|gauche|mon|votre|bientôt|demain|\\d)'],
    [WORD_START, 'Ç', `a${WORD_END}`],
    [WORD_START, 'Ê', 't(?:re|es)'],
    ['^', 'Œ', 'u|il'],
    ['', 'œ', 'u|il'],
    ['(?<=[aou])', 'ë', `l|${WORD_END}`],
    ['(?<=[aou])', 'ï', '\\p{Ll}'],
  ],
  ro: [
    [WORD_START, 'Ţ', '[aă]r|in|es|ig|el'],
    [WORD_START, 'Ş', '\\p{Ll}'],
  ],
};

export const fillT5Gaps = (text: string, language: string): string =>
  text.includes(GAP)
    ? (RULES[language] ?? []).reduce(
        (filled, [before, letter, after]) =>
          filled.replace(new RegExp(`${before}${GAP}(?=${after})`, 'gu'), letter),
        text,
      )
    : text;
