import { existsSync, readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { findLanguage } from '@/schemas/languages';

/** For each script, Tesseract's usual data and the letters that prove it. */
export const SCRIPTS: Record<string, { data: string; letters: RegExp }> = {
  Latn: { data: 'eng', letters: /\p{sc=Latin}/gu },
  Hans: { data: 'chi_sim', letters: /\p{sc=Han}/gu },
  Hant: { data: 'chi_tra', letters: /\p{sc=Han}/gu },
  Jpan: { data: 'jpn', letters: /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/gu },
  Kore: { data: 'kor', letters: /\p{sc=Hangul}/gu },
  Deva: { data: 'hin', letters: /\p{sc=Devanagari}/gu },
  Cyrl: { data: 'rus', letters: /\p{sc=Cyrillic}/gu },
  Grek: { data: 'ell', letters: /\p{sc=Greek}/gu },
  Thai: { data: 'tha', letters: /\p{sc=Thai}/gu },
  Arab: { data: 'ara', letters: /\p{sc=Arabic}/gu },
  Hebr: { data: 'heb', letters: /\p{sc=Hebrew}/gu },
};

/** Languages with letters that their script's usual data lacks. */
const OWN_DATA: Record<string, string> = {
  es: 'spa',
  fr: 'fra',
  de: 'deu',
  it: 'ita',
  pt: 'por',
  ro: 'ron',
  pl: 'pol',
  cs: 'ces',
  tr: 'tur',
  vi: 'vie',
  uk: 'ukr',
  sr: 'srp',
  fa: 'fas',
};

/** Between them these have the accents of most Latin menus. */
const ACCENTED_LATIN = ['spa', 'fra', 'deu', 'por'];
const PADDLE_SCRIPTS = ['Latn', 'Hans', 'Hant', 'Jpan'];

const COLUMN_DATA = ['jpn_vert', 'chi_sim_vert', 'chi_tra_vert'];

export const ALL_DATA = [
  ...COLUMN_DATA,
  ...Object.values(SCRIPTS).map(({ data }) => data),
  ...Object.values(OWN_DATA),
];

export interface Alphabet {
  /** The name of Tesseract's data file. */
  data: string;
  letters: RegExp;
  /** PP-OCRv6 has all of its letters. */
  inPaddle: boolean;
  /** Reads upright characters down a column. */
  columns?: true;
}

export interface TesseractData {
  folder: string;
  gzip: boolean;
  names: string[];
}

/** The system's language data or, without it, the English that ships with the package. */
export function findTesseractData(folder: string): TesseractData {
  const files = existsSync(folder) ? readdirSync(folder) : [];
  const names = ALL_DATA.filter((name) => files.includes(`${name}.traineddata`));
  if (names.includes('eng')) return { folder, gzip: false, names };
  const shipped = createRequire(import.meta.url).resolve('@tesseract.js-data/eng');
  return { folder: path.join(path.dirname(shipped), '4.0.0_best_int'), gzip: true, names: ['eng'] };
}

export function alphabetOf(lang: string, installed: string[]): Alphabet | undefined {
  const script = findLanguage(lang)?.script ?? '';
  const usual = SCRIPTS[script];
  if (!usual) return undefined;
  const own = OWN_DATA[lang];
  const inPaddle = PADDLE_SCRIPTS.includes(script) && !(lang === 'vi' && installed.includes('vie'));
  const data = own && installed.includes(own) ? own : usual.data;
  return { data, letters: usual.letters, inPaddle };
}

/** What a photo in an unknown language may be written in, Latin first. */
export function likelyAlphabets(installed: string[]): Alphabet[] {
  const scripts = Object.entries(SCRIPTS).map(([script, usual]) => ({
    ...usual,
    inPaddle: PADDLE_SCRIPTS.includes(script),
  }));
  const vietnamese = { data: 'vie', letters: /[ơưđ\u1ea0-\u1ef9]/giu, inPaddle: false };
  return [...scripts, vietnamese].filter(({ data }) => installed.includes(data));
}

export const latinVariants = (installed: string[]): Alphabet[] =>
  ['eng', ...ACCENTED_LATIN]
    .filter((data) => installed.includes(data))
    .map((data) => ({ data, letters: /\p{sc=Latin}/gu, inPaddle: true }));

export function columnVariant(alphabet: Alphabet, installed: string[]): Alphabet | undefined {
  const data = `${alphabet.data}_vert`;
  return installed.includes(data) ? { ...alphabet, data, columns: true } : undefined;
}
