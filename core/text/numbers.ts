import { CURRENCIES } from './currencies';

// Chinese, Japanese, Korean and Thai attach the next word with no space.
const LETTER = String.raw`[\p{Script=Latin}\p{Script=Cyrillic}]`;
const alone = (pattern: string) => `(?<!${LETTER})(?:${pattern})(?!${LETTER})`;
const anyOf = (key: 'signs' | 'names') => CURRENCIES.map((currency) => currency[key]).join('|');

const SIGN = alone(String.raw`${anyOf('signs')}|\p{Sc}`);
const UNIT = `(?:${alone(anyOf('names'))}|${SIGN})`;
const NUMBER = String.raw`\p{Nd}+(?:[.,:'’٫٬]\p{Nd}+| \p{Nd}{3}(?!\p{Nd}))*[万萬億亿만]?`;

/** A number, with its currency if it has one. */
export const PRICE = new RegExp(`(?:${SIGN} ?)?${NUMBER}(?: ?${UNIT})?`, 'giu');

/** "14,00 EUR" reads the same everywhere, unlike "500円" and "10 dollars". */
export const PRICE_IN_SIGNS = new RegExp(`(?:${SIGN} ?)?${NUMBER}(?: ?${SIGN})?`, 'giu');

const RECOGNISERS = CURRENCIES.map(
  ({ signs, names }) => new RegExp(alone(`${signs}|${names}`), 'iu'),
);
const MULTIPLIERS: Record<string, number> = { 万: 1e4, 萬: 1e4, 만: 1e4, 億: 1e8, 亿: 1e8 };

/** Unicode lays out each script's digits in order, from a code point that ends in 0 or 6. */
function asciiDigit(digit: string): string {
  const code = digit.codePointAt(0) ?? 0;
  const isIndic = code >= 0x966 && code <= 0xdef;
  return String((code & 0xf) - (isIndic ? 6 : 0));
}

/** Each number by its value, so that "1.100,50" and "1,100.50" agree and "12,50" is not "1250". */
function valuesIn(text: string): string[] {
  const plain = text
    .replace(/\p{Nd}/gu, asciiDigit)
    .replace(/(\d)[.,'’٬\s](?=\d{3}(?!\d))/g, '$1')
    .replace(/(\d)[,٫](?=\d)/g, '$1.');
  return Array.from(plain.matchAll(/(\d+(?:\.\d+)?)([万萬億亿만]?)/g), ([, digits = '', unit]) =>
    unit ? String(Math.round(Number(digits) * (MULTIPLIERS[unit] ?? 1))) : digits,
  );
}

function keepsValues(source: string, output: string): boolean {
  const found = valuesIn(output);
  // East Asian months are numbers, and other languages name them.
  return valuesIn(source.replace(/(?<!\d)\d\d? ?[月월]/g, ' ')).every((value) => {
    const at = found.indexOf(value);
    return at >= 0 && found.splice(at, 1);
  });
}

/** Each number in the text, with the currencies that it may be in. */
const amountsIn = (text: string) =>
  (text.match(PRICE) ?? []).map((price) => ({
    value: valuesIn(price).join(),
    readings: RECOGNISERS.filter((currency) => currency.test(price)),
  }));
const pricesIn = (text: string) => amountsIn(text).filter(({ readings }) => readings.length > 0);

/** In a sentence with two currencies, no amount may pass from one to the other. */
function keepsPairing(source: string, output: string): boolean {
  const given = amountsIn(source);
  const unmatched = new Set(given);
  return pricesIn(output).every(({ value, readings }) => {
    const alike = [...unmatched].filter((amount) => amount.value === value);
    const match =
      alike.find((amount) => amount.readings.some((one) => readings.includes(one))) ??
      alike.find((amount) => amount.readings.length === 0);
    return match ? unmatched.delete(match) : alike.length === 0;
  });
}

function keepsCurrencies(source: string, output: string): boolean {
  const signsIn = (text: string) => text.match(/\p{Sc}/gu) ?? [];
  const isNamedIn = (text: string) => (sign: string) =>
    text.includes(sign) || RECOGNISERS.some((one) => one.test(sign) && one.test(text));
  if (!signsIn(source).every(isNamedIn(output))) return false;
  if (!signsIn(output).every(isNamedIn(source))) return false;
  // A name that is not listed here cannot be judged, so only a known currency can be contradicted.
  if (pricesIn(source).length === 0) return true;
  return (
    keepsPairing(source, output) &&
    pricesIn(output).every(({ readings }) => readings.some((one) => one.test(source)))
  );
}

export const keepsNumbers = (source: string, output: string): boolean =>
  keepsValues(source, output) && keepsCurrencies(source, output);
