import { weightOf } from './clean';
import { literalsIn } from './literals';

/** Pair models were trained on single sentences, and drop the end of much longer input. */
const MAX_WEIGHT = 400;

const ABBREVIATIONS = new Set(
  (
    'mr mrs ms dr prof st mt jr sr sra srta dra ud uds vs approx aprox dept inc ltd co corp gen ' +
    'gov sen rep rev lt col sgt capt ave av avda blvd rd tel mme mlle sig dott hr fr nr bzw ca ' +
    'evtl ggf inkl incl usw vgl str etc pág jan feb aug sept oct nov dec ул им стр см руб тел'
  ).split(' '),
);
/** Languages that write "3rd" as "3.". */
const DOTTED_ORDINALS = new Set('bs cs da de et fi hr hu is lv nb nn pl sk sl sr tr'.split(' '));

const CLOSERS = String.raw`["'”’»)\]」』）]*`;
const SENTENCE_END = new RegExp(
  `(?:[。！？｡।॥؟۔։።፧။។៕།]+${CLOSERS} *|(?<![.!?…])[.!?…]+(?: »)?${CLOSERS} +|[!?]+(?=[\u3040-\u9FFF]))`,
  'g',
);

function endsSentence(before: string, mark: string, after: string, lang: string): boolean {
  if (/^[とって]/.test(after) && /[」』]/.test(mark)) return false;
  if (!/^[.!?…]/.test(mark)) return true;
  // Someone who starts without a capital goes on without them.
  const goesOn = /^\p{Ll}/u.test(after) && !/^\P{L}*\p{Ll}/u.test(before);
  if (!/^\. +$/.test(mark)) return !goesOn || /^[!?]+ +$/.test(mark);
  const word = /[\p{L}\p{M}\d]*$/u.exec(before.slice(-12))?.[0] ?? '';
  if (goesOn || /^[\p{Lu}\p{Ll}]$/u.test(word) || ABBREVIATIONS.has(word.toLowerCase()))
    return false;
  if (/^\p{L}{2,3}$/u.test(word) && /^\d/.test(after)) return false;
  return !(/^\d\d?$/.test(word) && DOTTED_ORDINALS.has(lang));
}

/** Cuts at the best place in the second half of what fits, and never inside a link or a price. */
function cutLongRun(run: string): string[] {
  if (weightOf(run) <= MAX_WEIGHT) return [run];
  const literals = literalsIn(run);
  const around = (at: number) => literals.find(({ start, end }) => start < at && at < end);
  const pieces: string[] = [];
  let start = 0;
  while (start < run.length) {
    const ahead = run.slice(start, start + MAX_WEIGHT);
    const room = Math.floor((ahead.length * MAX_WEIGHT) / weightOf(ahead));
    let end = run.length;
    if (start + room < run.length) {
      const fitting = run.slice(start, start + room + 2);
      const places = [/[;:,] |[；：，、،]/g, / /g, /[^](?![\p{M}\u200D])/gu].map((pattern) =>
        Array.from(fitting.matchAll(pattern), ({ index, 0: found }) => index + found.length)
          .filter((at) => at > room / 2 && at <= room)
          .pop(),
      );
      end = start + (places.find((at) => at !== undefined) ?? room);
      end = around(end)?.end ?? end;
    }
    pieces.push(run.slice(start, end));
    start = end;
  }
  return pieces;
}

/** The sentences of one line, each with the spaces after it, so that they join to the line. */
export function splitSentences(line: string, lang: string): string[] {
  const sentences: string[] = [];
  let start = 0;
  for (const { index, 0: mark } of line.matchAll(SENTENCE_END)) {
    const end = index + mark.length;
    if (!endsSentence(line.slice(start, index), mark, line.slice(end, end + 2), lang)) continue;
    sentences.push(line.slice(start, end));
    start = end;
  }
  if (start < line.length) sentences.push(line.slice(start));
  return sentences.flatMap(cutLongRun);
}
