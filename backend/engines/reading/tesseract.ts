import { availableParallelism } from 'node:os';
import Tesseract from 'tesseract.js';
import type { TesseractData } from './alphabets';
import { cleanLine } from './clean-line';
import type { Reading } from './paddle';
import type { Pixels } from './photo';

const UNSPACED = String.raw`[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}ー、。]`;
const STRAY_SPACE = new RegExp(`(?<=${UNSPACED}) +(?=${UNSPACED})`, 'gu');
// The Greek data has the micro sign too, and gives it for μ, or both.
const MICRO_FOR_MU = /μµ|µμ|µ(?=\p{sc=Greek})/gu;
// Korean and Japanese fonts draw the backslash as their currency's sign, and the data learnt that.
const BACKSLASH_FOR_SIGN = /\\(?= ?\d)/g;
const CURRENCY_SIGNS: Record<string, string> = { kor: '₩', jpn: '¥' };
// Borders and leader dots, read as punctuation.
const STRAY_MARKS = /^[\s|_~=—‘'`:;.,\\/[\]]+|[\s|_~=—‘`\\/[\]]+$|[\u200e\u200f]/g;

export type TesseractPool = ReturnType<typeof openTesseract>;

interface Seat {
  worker?: Tesseract.Worker;
  data?: string;
}

/** A slot for each core. Its workers start on first need, and switch between alphabets. */
export function openTesseract({ folder, gzip }: TesseractData) {
  const options = { langPath: folder, gzip, cacheMethod: 'none', errorHandler() {} };
  // English takes turns with every other script, and a switch costs as much as ten lines.
  const slots = Array.from({ length: Math.min(3, availableParallelism()) }, () => ({
    english: {} as Seat,
    other: {} as Seat,
  }));

  async function workerFor(slot: (typeof slots)[number], data: string) {
    const seat = data === 'eng' ? slot.english : slot.other;
    if (seat.worker && seat.data === data) return seat.worker;
    await seat.worker?.reinitialize(data);
    seat.worker ??= await Tesseract.createWorker(data, Tesseract.OEM.LSTM_ONLY, options);
    await seat.worker.setParameters({
      tessedit_pageseg_mode: Tesseract.PSM.SINGLE_LINE,
      tessedit_do_invert: '0',
      // Korean otherwise gets a space after each syllable; with it, Arabic loses some of its own.
      preserve_interword_spaces: data === 'kor' ? '1' : '0',
      user_defined_dpi: '300',
      debug_file: '/dev/null',
    });
    seat.data = data;
    return seat.worker;
  }

  /** Reads every line in each alphabet: `result[alphabet][line]`. One call at a time. */
  async function read(
    lines: (() => Pixels)[],
    alphabets: string[],
    signal: AbortSignal,
  ): Promise<Reading[][]> {
    // Each is cut out and cleaned when its turn comes, while the other workers read.
    const files: Buffer[] = [];
    const results = alphabets.map(() => [] as Reading[]);
    // A switch of alphabet costs more than a line, so several alphabets are shared out whole.
    const indices = [...lines.keys()];
    const shares = alphabets.length > 1 ? [indices] : indices.map((index) => [index]);
    const tasks = alphabets.flatMap((data, which) =>
      shares.map((share) => ({ data, which, share })),
    );
    const outcomes = await Promise.allSettled(
      slots.map(async (slot) => {
        for (let task = tasks.shift(); task; task = tasks.shift()) {
          const worker = await workerFor(slot, task.data);
          for (const index of task.share) {
            signal.throwIfAborted();
            const file = (files[index] ??= cleanLine(lines[index]!()));
            const recognize = async (settings = {}) =>
              (await worker.recognize(file, settings)).data;
            const first = await recognize();
            // Tesseract's own layout step now and then finds nothing in a clear line.
            const again = alphabets.length === 1 && first.text.trim() === '';
            const { text, confidence } = again
              ? await recognize({ tessedit_pageseg_mode: Tesseract.PSM.RAW_LINE })
              : first;
            const clean = text
              .replace(/\s+/g, ' ')
              .replace(STRAY_SPACE, '')
              .replace(BACKSLASH_FOR_SIGN, CURRENCY_SIGNS[task.data] ?? '$&')
              .replace(STRAY_MARKS, '')
              .replace(MICRO_FOR_MU, 'μ');
            results[task.which]![index] = {
              text: clean.normalize('NFC'),
              confidence: confidence / 100,
            };
          }
        }
      }),
    );
    for (const outcome of outcomes) if (outcome.status === 'rejected') throw outcome.reason;
    return results;
  }

  /** Loads an alphabet ahead of the next `read`, which must wait for this. */
  const prepare = (data: string) => Promise.all(slots.map((slot) => workerFor(slot, data)));

  return { read, prepare };
}
