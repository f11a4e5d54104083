// Joiners stay: Persian, the Indic scripts and emoji are spelt with them.
const INVISIBLE = /(?![\n\t])\p{Cc}|[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/gu;
const LONE_SURROGATE = /[\uD800-\uDFFF]/gu;
/** Ligatures from PDFs, Arabic presentation forms, full-width letters and half-width kana. */
const VARIANT_FORMS = /[\uFB00-\uFB06\uFB50-\uFDEF\uFE70-\uFEFC０-９Ａ-Ｚａ-ｚ\uFF66-\uFF9F]+/g;

/** Makes text that looks the same be the same, however it was typed or pasted. */
export const cleanText = (text: string): string =>
  text
    .replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, '\n')
    .replace(LONE_SURROGATE, '')
    .replace(INVISIBLE, '')
    .replace(/\p{Zs}/gu, ' ')
    .replace(VARIANT_FORMS, (forms) => forms.normalize('NFKC'))
    .normalize('NFC');

const DENSE = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}]/gu;

/** Length in Latin letters: a Chinese, Japanese or Korean character says about as much as three. */
export const weightOf = (text: string): number =>
  text.length + 2 * (text.match(DENSE)?.length ?? 0);
