import { PRICE, PRICE_IN_SIGNS } from './numbers';

export interface Span {
  start: number;
  end: number;
}

const DOMAIN_ENDINGS =
  'com org net edu gov info biz app dev io ai eu tv ly gl co ar at au be br ca ch cl cn cz de dk ' +
  'es fi fr gr hk hu ie it jp kr mx nl nz pe pl pt ro ru se sg th tr tw ua uk us vn za';
// Chinese and Japanese run on after a link with no space.
const PATH = String.raw`[^\s<>"\u3000-\u9FFF\uFF00-\uFFEF]*[^\s<>"\u3000-\u9FFF\uFF00-\uFFEF.,;:!?)\]'”»]`;
const NAME = String.raw`\w\u00C0-\u024F`;

const LINK = new RegExp(
  [
    String.raw`\b(?:https?://|www\.)${PATH}`,
    String.raw`(?<![${NAME}.+-])[${NAME}.+-]+@[${NAME}-]+(?:\.[${NAME}-]+)+`,
    String.raw`(?<![${NAME}-]|[${NAME}-]\.)(?:[${NAME}-]+\.)+(?:${DOMAIN_ENDINGS.replace(/ /g, '|')})(?![${NAME}])(?:[/?#]${PATH})?`,
    String.raw`(?<![${NAME}])[@#][a-z_][${NAME}]+`,
  ].join('|'),
  'gi',
);

/** One emoji or several, with their skin tones, joiners, flags and keycaps. */
export const EMOJI = String.raw`(?:(?![©®™‼⁉])[\p{Extended_Pictographic}\p{Regional_Indicator}\p{Emoji_Modifier}][\uFE0F\u200D\u{E0020}-\u{E007F}]*|[#*\d]\uFE0F?\u20E3)+`;

const EMOJIS = new RegExp(EMOJI, 'gu');

const spansOf = (text: string, pattern: RegExp): Span[] =>
  Array.from(text.matchAll(pattern), ({ index, 0: found }) => ({
    start: index,
    end: index + found.length,
  }));

/** Web and mail addresses, handles and hashtags. */
export const linksIn = (text: string): Span[] => spansOf(text, LINK);

/** Links, and the numbers between them, each with its currency. */
export function literalsIn(text: string): Span[] {
  const withoutLinks = text.replace(LINK, (link) => '\0'.repeat(link.length));
  return [...linksIn(text), ...spansOf(withoutLinks, PRICE)].sort((a, b) => a.start - b.start);
}

const without = (text: string, prices: RegExp) =>
  text.replace(LINK, ' ').replace(EMOJIS, ' ').replace(prices, ' ');

/** What is left to tell a language by, once links, prices and emoji are gone. */
export const wordsOnly = (text: string): string => without(text, PRICE);

export const hasWords = (text: string): boolean => /\p{L}/u.test(without(text, PRICE_IN_SIGNS));
