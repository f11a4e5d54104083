import { hasLetters } from './scripts';
import { endsInLinkWord } from './wording';

const CODES = 'EUR|USD|GBP|CHF|JPY|CNY|RMB|KRW|THB|VND|IDR|INR|PLN|CZK|HUF|SEK|NOK|DKK|RUB|AED|MXN';
const SIGN_BEFORE = String.raw`(?:(?:R|US|NT|HK|S|A)?\p{Sc}|${CODES}|RM|Rp\.?|Rs\.?|S/\.?|Fr\.|kr\.?|W(?= ?\d+,\d{3}))`;
const SIGN_AFTER = String.raw`(?:\p{Sc}|${CODES}|[Ee]uros?|kr\.?|zł|Kč|Ft|lei|TL|[kKđ]|đồng|руб\.?|р\.|грн|лв\.?|[円元원圓块]|บาท|ريال|درهم|جنيه|रु\.?|[.,/]-{1,2})`;
const NUMBER = String.raw`\p{Nd}+(?:[.,'’٫٬]\p{Nd}+| \p{Nd}{3}(?= ?\p{Sc}))*`;
const AMOUNT = String.raw`-?(?:${SIGN_BEFORE} ?)?${NUMBER}(?: ?${SIGN_AFTER})?`;
const KANJI_AMOUNT = '[〇一二三四五六七八九十百千万]{2,}[円元]';
/** Receipts put a tax letter after the amount. */
const PRICE = String.raw`(?:${AMOUNT}(?: ?[/–-] ?${AMOUNT})*(?: [A-E]$)?|${KANJI_AMOUNT})`;

const LEADERS = /^[\s.·…_•|:–—]+|[\s.·…_•|–—-]+$/gu;
const WHOLE_PRICE = new RegExp(`^${PRICE}(?: ${PRICE})*$`, 'u');
const ANY_PRICE = new RegExp(
  String.raw`(?<![\p{Nd}\p{Lu}\p{Ll}#№(/+-]|\p{Nd}[:.,])${PRICE}(?=$|[\s|])`,
  'gu',
);

const withoutLeaders = (text: string) => text.replace(LEADERS, '');

/** A reader takes in some of the dots that lead from a dish to its price. ".99" keeps its own. */
export const barePrice = (text: string) =>
  text.replace(/^(?!\.\d\d$)[\s.·…_•|:]+|(?<=[\p{Nd}\p{Sc}])[\s.·…_•|]+$/gu, '');

/** One dot right after a word may shorten it, so it stays. */
export const bareDish = (text: string) => text.replace(/(?<![\s.·…_])(?:[\s.·…_]{2,}|[·…_])$/u, '');

export const isPrice = (text: string) =>
  !/\p{Nd}{8}|^0\d/u.test(text) &&
  (WHOLE_PRICE.test(barePrice(text)) || WHOLE_PRICE.test(withoutLeaders(text)));

/** Without a currency or decimals, a number may as well be a room, a year or a platform. */
const isBareNumber = (text: string) => /^[\p{Nd} /–-]+$/u.test(text);

/** A stretch of a line's text. `text` leaves out the dots that lead from a dish to its price. */
export interface Span {
  text: string;
  start: number;
  end: number;
}

/** Readers skip leader dots, and can then run a dish into its price: "Cordero110,00". */
export const partFromPrice = (text: string) =>
  text.replace(/(?<=\p{L}{3})(?<=\p{Ll})(?=\d+[.,]\d\d(?: ?\p{Sc})?$)/u, ' ');

export const endsInNumber = (text: string) => /\p{Nd}\P{L}{0,3}$/u.test(text);

/**
 * Cuts a line into wording and prices, so that the prices can stay as they were printed. An amount
 * inside a sentence is left in it.
 */
export function splitAtPrices(text: string, inPriceList: boolean): Span[] {
  const whole = [{ text, start: 0, end: text.length }];
  if (!/\p{Nd}|[円元]/u.test(text) || !hasLetters(text) || isPrice(text)) return whole;

  const spans: Span[] = [];
  const add = (start: number, end: number) => {
    const part = text.slice(start, end);
    if (!withoutLeaders(part)) return;
    spans.push({
      text: isPrice(part) ? part : withoutLeaders(part),
      start: end - part.trimStart().length,
      end: start + part.trimEnd().length,
    });
  };

  let done = 0;
  for (const { 0: price, index } of text.matchAll(ANY_PRICE)) {
    const before = text.slice(done, index);
    const after = withoutLeaders(text.slice(index + price.length));
    const endsItem = !hasLetters(after) || isPrice(after);
    const startsAnother = /^[\p{Lu}\p{Lo}]./u.test(after) && (index === 0 || endsInNumber(after));
    const plain = isBareNumber(price)
      ? endsItem && (/[.·…_]{2} ?$/.test(before) || isLikelyPrice(price, before, inPriceList))
      : endsItem || startsAnother;
    const inBrackets = /[(（][^)）]*$/.test(before);
    if (!plain || inBrackets || !isPrice(price) || endsInLinkWord(before.trim())) continue;
    add(done, index);
    done = index + price.length;
    add(index, done);
  }
  if (done === 0) return whole;
  add(done, text.length);
  return spans;
}

const isLikelyPrice = (number: string, before: string, inPriceList: boolean) =>
  inPriceList ? !/,\s*$/.test(before) : number.length > 1 && before.trim().split(' ').length <= 3;
