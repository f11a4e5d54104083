/** Marks a line break in mid-sentence. Cleaned text never holds one. */
const WRAP = '\u2028';
/** Mail and PDFs wrap at about twice this; the items of a typed list are mostly shorter. */
const MIN_WRAPPED_LINE = 35;

/** Marks the breaks where a long line runs on in lower case, towards the end of a sentence. */
export function markWraps(text: string): string {
  let reachesEnd = false;
  return text.split('\n').reduceRight((rest, line, at, lines) => {
    const next = lines[at + 1] ?? '';
    reachesEnd ||= /\p{L}[.!?]/u.test(next);
    const runsOn = reachesEnd && /^\p{Ll}(?!\))/u.test(next) && line.length >= MIN_WRAPPED_LINE;
    if (runsOn && / \p{L}*\p{Ll}-$/u.test(line))
      return line.replace(/ (\p{L}+)-$/u, `${WRAP}$1`) + rest;
    if (runsOn && /[\p{L},] ?$/u.test(line)) return line.trimEnd() + WRAP + rest;
    reachesEnd = false;
    return `${line}\n${rest}`;
  });
}

/** Translates a wrapped sentence whole, and breaks the result at about the same places. */
export async function acrossWraps(sentence: string, translate: (text: string) => Promise<string>) {
  let output = await translate(sentence.replaceAll(WRAP, ' '));
  for (const { index } of sentence.matchAll(/\u2028/g)) {
    const aim = Math.floor((index / sentence.length) * output.length);
    // Not beside a digit, where a space may be part of a price.
    const spaces = Array.from(output.matchAll(/(?<!\d) (?!\d)/g), (space) => space.index);
    const [at = output.length] = spaces.sort((a, b) => Math.abs(a - aim) - Math.abs(b - aim));
    output = `${output.slice(0, at)}\n${output.slice(at + 1)}`;
  }
  return output;
}

export const restoreWraps = (text: string): string => text.replaceAll(WRAP, '\n');
