import { detectLanguage } from '@/core/detection';
import { AUTO } from '@/schemas/languages';
import { MIN_DETECT_CONFIDENCE } from '@/schemas/limits';
import { alphabetOf, latinVariants, likelyAlphabets, type Alphabet } from './alphabets';
import { instalments } from './instalments';
import { partsBesideLeaders } from './leaders';
import {
  bestAlphabet,
  excerpt,
  readWithPaddle,
  readWithTesseract,
  sample,
  sum,
  type Context,
} from './line-readers';
import type { Strip } from './strip';
import { coverage, isSure, lettersIn, type Line } from './trust';

const WIDER = 1.3;

const writesZeroAsDot = (alphabet?: Alphabet) => !!alphabet && lettersIn('٠', alphabet.letters) > 0;

/** Of two readings of a line, the one in the photo's own script, unless it is poor or partial. */
function better(own: Line, other: Line | undefined, { letters }: Alphabet): Line {
  if (!other) return own;
  // No number mixes two scripts' digits, so those beside 0 to 9 are misread.
  const native = lettersIn(
    /\d/.test(own.text) ? own.text.replace(/\p{Nd}/gu, '') : own.text,
    letters,
  );
  if (native === 0)
    return coverage(other) >= coverage(own) * 0.7 && other.confidence > own.confidence - 0.1
      ? other
      : own;
  const otherIsWhole = isSure(other) && lettersIn(other.text, /[\p{sc=Latin}\p{N}]/gu) > 0;
  return otherIsWhole && own.confidence < other.confidence - 0.12 ? other : own;
}

/** Tesseract doubts many lines that it has right. Drawn wider, they read the same, or better. */
async function readTwiceIfUnsure(context: Context, strips: Strip[], alphabet: Alphabet) {
  const [first = []] = await readWithTesseract(context, strips, [alphabet]);
  // Without a detector, the poorest readings are of things that are not text.
  const least = context.paddle ? 0 : 0.25;
  const unsure = first.filter(
    ({ text, confidence }) =>
      confidence >= least && confidence < 0.75 && lettersIn(text, alphabet.letters) > 1,
  );
  const again = unsure.map(({ strip }) => strip);
  const [second = []] = await readWithTesseract(context, again, [alphabet], WIDER);
  return first.map((line) => {
    const other = second[unsure.indexOf(line)];
    if (other?.text === line.text) return { ...line, confidence: Math.max(0.7, other.confidence) };
    return other && other.confidence > line.confidence ? other : line;
  });
}

async function readWithBoth(
  context: Context,
  strips: Strip[],
  alphabet: Alphabet,
): Promise<Line[]> {
  const own = await readTwiceIfUnsure(context, strips, alphabet);
  // Prices and English words among another script are read better by a Latin reader.
  const doubtful = own.filter(
    (line) => line.confidence < 0.88 || lettersIn(line.text, alphabet.letters) === 0,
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

/** The words tell which language's accents to read with. If they do not, each kind is tried. */
async function accentedAlphabet(context: Context, strips: Strip[]): Promise<Alphabet> {
  const variants = latinVariants(context.installed);
  const [lines = []] = await readWithTesseract(context, strips, variants.slice(0, 1));
  const { detectedLang, confidence } = detectLanguage(lines.map(({ text }) => text).join(' '));
  const known = confidence >= MIN_DETECT_CONFIDENCE ? detectedLang : null;
  const told = known && alphabetOf(known, context.installed);
  return told || (await bestAlphabet(context, strips, variants))!.alphabet;
}

/** `onProgress` gets the lines so far, while more are to come. */
export async function readLines(
  context: Context,
  strips: Strip[],
  surveyed: Alphabet | undefined,
  lang: string,
  onProgress: (lines: Line[]) => void,
): Promise<Line[]> {
  async function readAll(alphabet: Alphabet | undefined) {
    const lines: Line[] = [];
    for (const instalment of instalments(strips)) {
      if (lines.length > 0) onProgress(lines);
      const some = writesZeroAsDot(alphabet)
        ? instalment
        : instalment.flatMap((strip) => partsBesideLeaders(context.photo, strip));
      const read = alphabet ? readWithBoth(context, some, alphabet) : readWithPaddle(context, some);
      lines.push(...(await read));
    }
    return lines;
  }

  if (!context.paddle) {
    const isLatin = !surveyed || (lang === AUTO && surveyed.data === 'eng');
    return readAll(isLatin ? await accentedAlphabet(context, sample(strips)) : surveyed);
  }
  const lines = await readAll(surveyed);
  if (surveyed) return lines;

  // A bilingual sign's other script shows up as long lines that PP-OCR could not read.
  const unread = lines
    .filter((line) => !isSure(line) && line.strip.length > line.strip.thickness * 1.3)
    .map(({ strip }) => strip);
  const share = sum(unread.map(({ length }) => length)) / sum(strips.map(({ length }) => length));
  if (lang !== AUTO || !(share > 0.15)) return lines;
  const others = likelyAlphabets(context.installed).filter(({ inPaddle }) => !inPaddle);
  const trial = await bestAlphabet(context, sample(unread).map(excerpt), others);
  return trial && trial.score >= 0.5 ? readWithBoth(context, strips, trial.alphabet) : lines;
}
