import { AUTO } from '@/schemas/languages';
import type { Point, Recognition } from '@/schemas/recognition';
import { alphabetOf, latinVariants, likelyAlphabets, type Alphabet } from './alphabets';
import { findInkLines } from './ink-lines';
import { LINE_HEIGHT, type Paddle, type Reading } from './paddle';
import { openPhoto, type Pixels } from './photo';
import {
  across,
  contains,
  cornersOf,
  crop,
  cropColumn,
  facing,
  QUARTER_TURN,
  reversed,
  type Strip,
} from './strip';
import type { TesseractPool } from './tesseract';
import { coverage, isBelievable, isSure, lettersIn, weightOf, type Line } from './trust';

export interface Engines {
  paddle?: Paddle;
  tesseract: TesseractPool;
  installed: string[];
}

type Context = Engines & { photo: Pixels; signal: AbortSignal };

const SAMPLE_SIZE = 6;
const FAINT_TRACE = 0.15;
/** A strip this much taller than wide runs down the photo; a squarer one is a short word. */
const COLUMN_RATIO = 1.4;
const UPRIGHT_IN_COLUMNS = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/gu;

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);
const isLong = ({ length, thickness }: Strip) =>
  Math.max(length / thickness, thickness / length) >= COLUMN_RATIO;
const lengthwise = (strip: Strip) => (strip.thickness > strip.length ? across(strip) : strip);
const withReadings = (strips: Strip[], readings: Reading[]): Line[] =>
  strips.map((strip, index) => ({ strip, ...readings[index]! }));

/** The strips that say most about a photo: large, and several letters long. */
function sample(strips: Strip[]): Strip[] {
  const merit = ({ length, thickness }: Strip) =>
    Math.min(length / thickness, 8) * Math.sqrt(thickness);
  return [...strips].sort((a, b) => merit(b) - merit(a)).slice(0, SAMPLE_SIZE);
}

/** The middle of a long line tells as much as all of it, sooner. */
const excerpt = (strip: Strip): Strip => ({
  ...strip,
  length: Math.min(strip.length, strip.thickness * 8),
});

async function readWithPaddle(
  { paddle, photo, signal }: Context,
  strips: Strip[],
): Promise<Line[]> {
  const lines: Line[] = [];
  for (const strip of strips) {
    // The model runs on this thread, so a closed connection is heard only between lines.
    await new Promise(setImmediate);
    signal.throwIfAborted();
    lines.push({ strip, ...(await paddle!.readLine(crop(photo, strip, LINE_HEIGHT))) });
  }
  return lines;
}

async function readWithTesseract(
  { tesseract, photo, signal }: Context,
  strips: Strip[],
  alphabets: Alphabet[],
) {
  const crops = strips.map((strip) => crop(photo, strip, LINE_HEIGHT));
  const readings = await tesseract.read(
    crops,
    alphabets.map(({ data }) => data),
    signal,
  );
  return readings.map((own) => withReadings(strips, own));
}

/** Tries alphabets on a sample, and returns the one that reads most of it in its own letters. */
async function bestAlphabet(context: Context, strips: Strip[], alphabets: Alphabet[]) {
  const trials = await readWithTesseract(context, strips, alphabets);
  const scored = alphabets.map((alphabet, index) => ({
    alphabet,
    score: sum(trials[index]!.map((line) => weightOf(line, alphabet.letters))),
  }));
  return scored.sort((a, b) => b.score - a.score)[0];
}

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
async function survey(context: Context, found: Strip[], given?: Alphabet): Promise<Survey> {
  const long = found.filter(isLong).map(lengthwise);
  const runsDown = (strip: Strip) => Math.abs(Math.sin(strip.angle)) > Math.SQRT1_2;
  const levelExcess = sum(
    long.map((strip) => (runsDown(strip) ? -strip.length : strip.length * 1.5)),
  );
  const axis = levelExcess >= 0 ? 0 : QUARTER_TURN;
  const strips = sample(long.filter((strip) => runsDown(strip) === (axis !== 0))).map((strip) =>
    excerpt(facing(strip, axis)),
  );
  const ways = [
    { heading: axis, strips, favour: axis === 0 ? 1.4 : 1 },
    { heading: axis + Math.PI, strips: strips.map(reversed), favour: 1 },
  ];
  // Most of the sample read well, so no other way up or alphabet need be tried.
  const enough = strips.length * 0.62;

  let best: Survey & { score: number } = {
    heading: 0,
    alphabet: given?.inPaddle && context.paddle ? undefined : given,
    score: 0,
  };
  if (context.paddle && (!given || given.inPaddle)) {
    for (const way of ways) {
      const lines = await readWithPaddle(context, way.strips);
      const score = sum(lines.map((line) => weightOf(line))) * way.favour;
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
  for (const way of ways) {
    for (const alphabets of rounds) {
      // Trying every alphabet is slow, and even upside down a real text shows a trace.
      if (way !== ways[0] && alphabets.length > 1 && best.score < FAINT_TRACE) continue;
      const trial = await bestAlphabet(context, way.strips, alphabets);
      const score = (trial?.score ?? 0) * way.favour;
      if (score > best.score) best = { heading: way.heading, alphabet: trial?.alphabet, score };
      if (best.score >= enough) return best;
    }
    if (way.heading === 0 && best.score >= enough / 2) break;
  }
  return best;
}

/** Turns a strip to read with the text round it, or down it if it is a column. */
function aligned(strip: Strip, heading: number): Strip {
  const level = facing(
    Math.abs(Math.cos(strip.angle - heading)) < Math.SQRT1_2 ? across(strip) : strip,
    heading,
  );
  return level.thickness > level.length * COLUMN_RATIO ? across(level) : level;
}

/** Of two readings of a line, the one in the photo's own script, unless it is poor or partial. */
function better(own: Line, other: Line | undefined, { letters }: Alphabet): Line {
  if (!other) return own;
  const native = lettersIn(own.text, letters);
  if (native === 0)
    return coverage(other) >= coverage(own) * 0.7 && other.confidence > own.confidence - 0.1
      ? other
      : own;
  const otherIsWhole = isSure(other) && lettersIn(other.text, /[\p{sc=Latin}\p{N}]/gu) > 0;
  return otherIsWhole && own.confidence < 0.75 ? other : own;
}

async function readWithBoth(
  context: Context,
  strips: Strip[],
  alphabet: Alphabet,
): Promise<Line[]> {
  const [own = []] = await readWithTesseract(context, strips, [alphabet]);
  // Prices and English words among another script are read better by a Latin reader.
  const doubtful = own.filter(
    (line) => line.confidence < 0.85 || lettersIn(line.text, alphabet.letters) === 0,
  );
  const again = doubtful.map(({ strip }) => strip);
  const [english] = latinVariants(context.installed);
  const isLatin = lettersIn('a', alphabet.letters) > 0;
  const [others = []] = context.paddle
    ? [await readWithPaddle(context, again)]
    : isLatin
      ? []
      : await readWithTesseract(context, again, [english!]);
  return own.map((line) => better(line, others[doubtful.indexOf(line)], alphabet));
}

async function readLines(
  context: Context,
  strips: Strip[],
  surveyed: Alphabet | undefined,
  lang: string,
): Promise<Line[]> {
  if (!context.paddle) {
    const variants = latinVariants(context.installed);
    const latin = lang === AUTO && (!surveyed || surveyed.data === 'eng');
    const alphabet = latin
      ? (await bestAlphabet(context, sample(strips), variants))?.alphabet
      : surveyed;
    return readWithBoth(context, strips, alphabet ?? variants[0]!);
  }
  if (surveyed) return readWithBoth(context, strips, surveyed);

  const lines = await readWithPaddle(context, strips);
  // A bilingual sign's other script shows up as long lines that PP-OCR could not read.
  const unread = lines
    .filter((line) => !isSure(line) && line.strip.length > line.strip.thickness * 2)
    .map(({ strip }) => strip);
  const share = sum(unread.map(({ length }) => length)) / sum(strips.map(({ length }) => length));
  if (lang !== AUTO || !(share > 0.15)) return lines;
  const others = likelyAlphabets(context.installed).filter(({ inPaddle }) => !inPaddle);
  const trial = await bestAlphabet(context, sample(unread).map(excerpt), others);
  return trial && trial.score >= 0.5 ? readWithBoth(context, strips, trial.alphabet) : lines;
}

/** Where two readings lie on one another, keeps the one that says more. */
function withoutOverlaps(lines: Line[]): Line[] {
  const worth = ({ text, confidence }: Line) => text.length * confidence ** 2;
  const overlap = (a: Strip, b: Strip) => contains(a, b.x, b.y) || contains(b, a.x, a.y);
  const kept: Line[] = [];
  for (const line of [...lines].sort((a, b) => worth(b) - worth(a))) {
    if (!kept.some(({ strip }) => overlap(strip, line.strip))) kept.push(line);
  }
  return lines.filter((line) => kept.includes(line));
}

export async function readPhoto(
  file: Uint8Array,
  lang: string,
  engines: Engines,
  signal: AbortSignal,
): Promise<Recognition> {
  const { pixels: photo, size, tooSmall } = await openPhoto(file);
  const context = { ...engines, photo, signal };
  const found = tooSmall ? [] : await (engines.paddle?.findLines(photo) ?? findInkLines(photo));
  if (found.length === 0) return { ...size, rotation: 0, lines: [] };

  const { heading, alphabet } = await survey(context, found, alphabetOf(lang, engines.installed));
  const read = await readLines(
    context,
    found.map((strip) => aligned(strip, heading)),
    alphabet,
    lang,
  );
  const believed = read.filter((line) => isBelievable(line, !engines.paddle));
  // Textures give scraps, but never one clear word.
  const hasText = believed.some((line) => weightOf(line) >= (engines.paddle ? 0.25 : 0.4));
  const lines = hasText ? (engines.paddle ? believed : withoutOverlaps(believed)) : [];

  const scale = size.width / photo.width;
  const toOriginal = ([x, y]: Point): Point => [Math.round(x * scale), Math.round(y * scale)];
  const turns = lines.length ? (4 - Math.round(heading / QUARTER_TURN)) % 4 : 0;
  return {
    ...size,
    rotation: ([0, 90, 180, 270] as const)[turns] ?? 0,
    lines: lines.map(({ strip, text }) => {
      const isColumn = Math.abs(Math.cos(strip.angle - heading)) < Math.SQRT1_2;
      const [a, b, c, d] = cornersOf(isColumn ? reversed(across(strip)) : strip);
      return { text, corners: [toOriginal(a), toOriginal(b), toOriginal(c), toOriginal(d)] };
    }),
  };
}
