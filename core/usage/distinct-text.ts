import { countChars } from '@/schemas/limits';

/** What an operation has translated so far, without the text. */
export interface SeenText {
  chars: number;
  marks: string[];
}

export type Fingerprint = (piece: string) => string;

export const NO_TEXT: SeenText = { chars: 0, marks: [] };

// Pieces end where a sentence does, so an edit changes only the pieces of its own sentence.
const PIECE = /[^]{1,12}[^.!?\n。！？]{0,28}/gu;
const MAX_MARKS = 2_500;

/** Adds what is new in `texts`. Typing on at the end costs only the characters that were added. */
export function addText(seen: SeenText, texts: string[], fingerprint: Fingerprint): SeenText {
  const earlier = new Set(seen.marks);
  const marks = new Set(earlier);
  const pieces = texts.flatMap((text) => text.match(PIECE) ?? []);
  let { chars } = seen;
  for (const piece of pieces) {
    const mark = fingerprint(piece);
    if (!earlier.has(mark)) chars += countChars(piece);
    marks.add(mark);
  }

  const last = pieces.at(-1);
  if (last && earlier.size && !earlier.has(fingerprint(last))) {
    const letters = [...last];
    for (let length = letters.length - 1; length > 0; length--) {
      const start = fingerprint(letters.slice(0, length).join(''));
      if (!earlier.has(start)) continue;
      marks.delete(start);
      chars -= length;
      break;
    }
  }
  return { chars, marks: [...marks].slice(-MAX_MARKS) };
}
