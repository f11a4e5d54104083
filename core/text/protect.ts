import { hasWords, linksIn, literalsIn, type Span } from './literals';
import { keepsNumbers } from './numbers';

type Translate = (text: string) => Promise<string>;

/** Every engine copies a short plain number, where it would translate or drop a symbol. */
function freeMarkers(text: string, count: number): string[] {
  const markers: string[] = [];
  for (let marker = 317; markers.length < count; marker += 7) {
    if (!text.includes(String(marker))) markers.push(String(marker));
  }
  return markers;
}

const gapsAround = (text: string, spans: Span[]): string[] =>
  [0, ...spans.map(({ end }) => end)].map((from, at) => text.slice(from, spans[at]?.start));

async function withMarkers(text: string, spans: Span[], translate: Translate) {
  const markers = freeMarkers(text, spans.length);
  const gaps = gapsAround(text, spans);
  const marked = gaps.map((gap, at) => gap + (markers[at] ?? '')).join('');
  const output = await translate(marked);
  const numbers: string[] = output.match(/\d+/g) ?? [];
  const eachOnce = markers.every((marker) => numbers.filter((n) => n === marker).length === 1);
  if (!eachOnce || !keepsNumbers(marked, output)) return undefined;
  return output.replace(/\d+/g, (number) => {
    const span = spans[markers.indexOf(number)];
    return span ? text.slice(span.start, span.end) : number;
  });
}

/** The engine never sees the literals, at some cost to the grammar around them. */
async function betweenLiterals(text: string, spans: Span[], translate: Translate) {
  const gaps = await Promise.all(
    gapsAround(text, spans).map(async (gap) => {
      if (!hasWords(gap)) return gap;
      const output = (await translate(gap.trim())).replace(/\p{Sc}/gu, (sign) =>
        gap.includes(sign) ? sign : '',
      );
      return ` ${output} `;
    }),
  );
  const literal = (span?: Span) => (span ? text.slice(span.start, span.end) : '');
  return gaps
    .map((gap, at) => gap + literal(spans[at]))
    .join('')
    .trim();
}

/** Translates a sentence in the most natural way that keeps its links, numbers and currencies. */
export async function keepingLiterals(text: string, translate: Translate): Promise<string> {
  const links = linksIn(text);
  const natural = await withMarkers(text, links, translate);
  if (natural !== undefined) return natural;

  const literals = literalsIn(text);
  const marked =
    literals.length > links.length ? await withMarkers(text, literals, translate) : undefined;
  // An engine may give a bare number a currency's name, which would contradict the real one.
  if (marked !== undefined && keepsNumbers(text, marked)) return marked;
  return betweenLiterals(text, literals, translate);
}
