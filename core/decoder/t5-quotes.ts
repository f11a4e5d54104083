const LODGING =
  /\b(?:hotel|location|(?:bed|bath)?room|bed|shower|towel|kitchen|staff|reception(?:ist)?|wi-?fi)s?\b/i;
/** A sentence, unlike the name of a dish or a room. */
const STATEMENT = /[.!]$|n't\b|\b(?:is|are|was|were|no|not|too)\b/i;
const QUOTES = /["“”„«]| ?»| (?=\.\s*[”»"“]?$)/g;
const MIN_WORDS = 3;

/**
 * t5-small may answer a statement with a line of a hotel review: "The waiter was rude" becomes
 * "Very friendly staff". As a quotation, it translates it. Questions and dishes get worse in quotes.
 */
export const needsQuotes = (sentence: string, target: string): boolean =>
  (target === 'de' || (target === 'fr' && LODGING.test(sentence))) &&
  STATEMENT.test(sentence) &&
  sentence.split(' ').length >= MIN_WORDS &&
  !/\?$|["“”„«»]/.test(sentence);

export const quote = (sentence: string): string => `“${sentence}”`;

export const unquote = (output: string): string => output.replace(QUOTES, '').trim();
