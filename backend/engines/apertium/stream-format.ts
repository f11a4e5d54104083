// Apertium's programs pass text on with these characters as syntax, and NUL between requests.
const SYNTAX = /[\\[\]^$/<>@{}]/g;
/** Some stages read these as marks even when escaped, so they travel in a blank, which none reads. */
const MARKS = /[*#~+|]+/g;

/** The closing ".[]" is a full stop of our own, which lets the rules see the sentence end. */
export const toStream = (text: string): string =>
  `${text
    .replace(/\p{Cc}/gu, ' ')
    .replace(/’/g, "'")
    .replace(SYNTAX, '\\$&')
    .replace(MARKS, '[$&]')}.[][\n]`;

export const fromStream = (stream: string): string =>
  stream
    .replace(/\.?\[\]\s*\[\n\]\s*$/, '')
    .replace(
      /\\([^])|\[((?:\\[^]|[^\]\\])*)\]|[*#@~]/g,
      (_, escaped?: string, blank?: string) => escaped ?? blank ?? '',
    )
    .replace(/\s+/g, ' ')
    .trim();
