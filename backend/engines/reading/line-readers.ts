import type { Alphabet } from './alphabets';
import { LINE_HEIGHT, type Paddle, type Reading } from './paddle';
import type { Pixels } from './photo';
import { crop, padded, type Strip } from './strip';
import type { TesseractPool } from './tesseract';
import { weightOf, type Line } from './trust';

export interface Engines {
  paddle?: Paddle;
  tesseract: TesseractPool;
  installed: string[];
}

export type Context = Engines & { photo: Pixels; signal: AbortSignal };

const SAMPLE_SIZE = 6;
/** Accents and vowel signs stand clear of their letters, often outside the line that was found. */
const ROOM_FOR_MARKS = { detected: 0.12, guessed: 0.22 };

export const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

const withReadings = (strips: Strip[], readings: Reading[]): Line[] =>
  strips.map((strip, index) => ({ strip, ...readings[index]! }));

/** The strips that say most about a photo: large, and several letters long. */
export function sample(strips: Strip[]): Strip[] {
  const merit = ({ length, thickness }: Strip) =>
    Math.min(length / thickness, 8) * Math.sqrt(thickness);
  return [...strips].sort((a, b) => merit(b) - merit(a)).slice(0, SAMPLE_SIZE);
}

/** The middle of a long line tells as much as all of it, sooner. */
export const excerpt = (strip: Strip): Strip => ({
  ...strip,
  length: Math.min(strip.length, strip.thickness * 8),
});

export async function readWithPaddle(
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

export async function readWithTesseract(
  { tesseract, paddle, photo, signal }: Context,
  strips: Strip[],
  alphabets: Alphabet[],
  stretch = 1,
) {
  const room = ROOM_FOR_MARKS[paddle ? 'detected' : 'guessed'];
  const crops = strips.map((strip) => () => {
    const roomy = padded(strip, 0, strip.thickness * room);
    return crop(photo, roomy, Math.round(LINE_HEIGHT * (1 + 2 * room)), stretch);
  });
  const readings = await tesseract.read(
    crops,
    alphabets.map(({ data }) => data),
    signal,
  );
  return readings.map((own) => withReadings(strips, own));
}

/** Tries alphabets on a sample, and returns the one that reads most of it in its own letters. */
export async function bestAlphabet(context: Context, strips: Strip[], alphabets: Alphabet[]) {
  const trials = await readWithTesseract(context, strips, alphabets);
  // The Thai data is fairly sure of any script that it is shown, and surer only of its own.
  const weightIn = ({ data, letters }: Alphabet, line: Line) =>
    weightOf(line, letters) * (data === 'tha' && alphabets.length > 1 ? line.confidence ** 3 : 1);
  const scored = alphabets.map((alphabet, index) => ({
    alphabet,
    score: sum(trials[index]!.map((line) => weightIn(alphabet, line))),
  }));
  return scored.sort((a, b) => b.score - a.score)[0];
}
