import { columnVariant, likelyAlphabets, type Alphabet } from './alphabets';
import { bestAlphabet, excerpt, readWithPaddle, sample, sum, type Context } from './line-readers';
import { LINE_HEIGHT } from './paddle';
import { across, cropColumn, facing, QUARTER_TURN, reversed, type Strip } from './strip';
import { isSure, lettersIn, weightOf, type Line } from './trust';

const FAINT_TRACE = 0.15;
/** As shares of the sample. */
const CLEAR_WORDS = 0.4;
const MOST = 0.62;
/** A strip this much taller than wide runs down the photo; a squarer one is a short word. */
export const COLUMN_RATIO = 1.4;
const UPRIGHT_IN_COLUMNS = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/gu;

const isLong = ({ length, thickness }: Strip) =>
  Math.max(length / thickness, thickness / length) >= COLUMN_RATIO;
const lengthwise = (strip: Strip) => (strip.thickness > strip.length ? across(strip) : strip);

/** PP-OCR remembers a whole line, which then need not be read again. */
const wholeIfShort = (strip: Strip) =>
  strip.length > 2 * excerpt(strip).length ? excerpt(strip) : strip;

interface Survey {
  /** The direction in which level text reads, as an angle in the photo. */
  heading: number;
  /** Absent when PP-OCR reads it all. */
  alphabet?: Alphabet;
}

/** Whether the lines are columns of upright characters, and not a level text on its side. */
async function areColumns({ paddle, photo }: Context, lines: Line[]): Promise<boolean> {
  const candidates = lines
    .filter(({ text }) => lettersIn(text, UPRIGHT_IN_COLUMNS) * 2 > text.length)
    .slice(0, 3);
  let agreeing = 0;
  for (const { strip, text } of candidates) {
    const count = Math.max(1, [...text].length);
    const restacked = await paddle!.readLine(cropColumn(photo, strip, count, LINE_HEIGHT));
    if ([...text].filter((letter) => restacked.text.includes(letter)).length * 2 > count)
      agreeing++;
  }
  return agreeing * 2 > candidates.length;
}

/** Finds which way up the text is, and its alphabet unless the language gives it. */
export async function survey(context: Context, found: Strip[], given?: Alphabet): Promise<Survey> {
  const long = found.filter(isLong).map(lengthwise);
  const runsDown = (strip: Strip) => Math.abs(Math.sin(strip.angle)) > Math.SQRT1_2;
  const levelExcess = sum(
    long.map((strip) => (runsDown(strip) ? -strip.length : strip.length * 1.5)),
  );
  const axis = levelExcess >= 0 ? 0 : QUARTER_TURN;
  const strips = sample(long.filter((strip) => runsDown(strip) === (axis !== 0))).map((strip) =>
    facing(strip, axis),
  );
  const ways = [
    { heading: axis, strips, favour: axis === 0 ? 1.4 : 1 },
    { heading: axis + Math.PI, strips: strips.map(reversed), favour: 1 },
  ];
  // Most of the sample read well, so no other way up or alphabet need be tried.
  // With the alphabet known less will do, since upside down hardly anything reads.
  const enough = strips.length * (given ? 0.35 : MOST);

  let best: Survey & { score: number } = {
    heading: 0,
    alphabet: given?.inPaddle && context.paddle ? undefined : given,
    score: 0,
  };
  if (context.paddle && (!given || given.inPaddle)) {
    for (const way of ways) {
      const lines: Line[] = [];
      let score = 0;
      for (const strip of way.strips) {
        lines.push(...(await readWithPaddle(context, [wholeIfShort(strip)])));
        score += weightOf(lines.at(-1)!) * way.favour;
        // The rest of the sample could not outweigh these, and the first plates wait for it.
        if (way.heading === 0 && score >= strips.length * MOST && lines.every(isSure)) break;
      }
      if (score <= best.score) continue;
      const columns = way.heading !== 0 && (await areColumns(context, lines));
      best = { heading: way.heading - (columns ? QUARTER_TURN : 0), score };
      if (way.heading === 0 && lines.every(isSure)) break;
    }
    if (given || best.score >= enough) return best;
  }

  const unknown = likelyAlphabets(context.installed).filter(
    ({ inPaddle }) => !(inPaddle && context.paddle),
  );
  const rounds = given
    ? [[given]]
    : context.paddle
      ? [unknown]
      : [unknown.slice(0, 1), unknown.slice(1)];
  const inColumns = (alphabets: Alphabet[]) =>
    axis === 0
      ? []
      : alphabets.flatMap((alphabet) => columnVariant(alphabet, context.installed) ?? []);
  for (const way of ways) {
    for (const alphabets of rounds) {
      // Trying every alphabet is slow. Upside down a real text shows a trace, and no more than that.
      const isTrace = best.score >= FAINT_TRACE && best.score < strips.length * CLEAR_WORDS;
      if (way !== ways[0] && alphabets.length > 1 && !isTrace) continue;
      const trial = await bestAlphabet(context, way.strips.map(excerpt), [
        ...alphabets,
        ...inColumns(alphabets),
      ]);
      const score = (trial?.score ?? 0) * way.favour;
      const heading = way.heading - (trial?.alphabet.columns ? QUARTER_TURN : 0);
      if (score > best.score) best = { heading, alphabet: trial?.alphabet, score };
      if (best.score >= enough * way.favour) return best;
    }
  }
  return best;
}
