// Joiners stay: Persian, the Indic scripts and emoji are spelt with them.
const INVISIBLE = /(?![\n\t])\p{Cc}|[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/gu;
const LONE_SURROGATE = /[\uD800-\uDFFF]/gu;
/** Ligatures from PDFs, Arabic presentation forms, full-width and fancy letters, half-width kana. */
const VARIANT_FORMS =
  /[\uFB00-\uFB06\uFB50-\uFDEF\uFE70-\uFEFC０-９Ａ-Ｚａ-ｚ\uFF66-\uFF9F\u{1D400}-\u{1D7FF}]+/gu;
const FULL_WIDTH = /[！-～]/g;
/** Chinese and Japanese keep their own punctuation, except inside a number. */
const FULL_WIDTH_IN_NUMBER = /(?<=\d)(?:[．：](?=\d)|，(?=\d{3}(?!\d)))/g;
const DENSE = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}]/gu;
/** Accent keys, opening quotes and primes, where a typist meant the apostrophe. */
const FALSE_APOSTROPHE = /(?<=[\p{Lu}\p{Ll}])[´`‘ʼ′＇](?=[\p{Lu}\p{Ll}])/gu;
/** Models read "½" as digits of their own choosing. */
const FRACTION = /[¼-¾⅐-⅞]/g;

function spellFraction(fraction: string, at: number, text: string): string {
  const gap = /[\d¼-¾⅐-⅞]/.test(text[at - 1] ?? '') ? ' ' : '';
  return gap + fraction.normalize('NFKD').replace('⁄', '/');
}

const plainForm = (forms: string) => forms.normalize('NFKC');

/** Makes text that looks the same be the same, however it was typed or pasted. */
export function cleanText(text: string): string {
  const letters = text
    .replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, '\n')
    .replace(LONE_SURROGATE, '')
    .replace(INVISIBLE, '')
    .replace(/\p{Zs}/gu, ' ')
    .replace(/[\u2010\u2011]/g, '-')
    .replace(VARIANT_FORMS, plainForm);
  return letters
    .replace(letters.search(DENSE) < 0 ? FULL_WIDTH : FULL_WIDTH_IN_NUMBER, plainForm)
    .normalize('NFC')
    .replace(FALSE_APOSTROPHE, "'")
    .replace(FRACTION, spellFraction);
}

/** Length in Latin letters: a Chinese, Japanese or Korean character says about as much as three. */
export const weightOf = (text: string): number =>
  text.length + 2 * (text.match(DENSE)?.length ?? 0);
