import type { Review } from '@/schemas/tutor';

/** A stretch of the learner's text, what should stand there, and why. */
export interface Edit {
  start: number;
  end: number;
  fix: string;
  note: string;
}

const overlap = (a: Edit, b: Edit) => a.start < b.end && b.start < a.end;

/** Two engines may mend one disagreement from opposite sides, and both fixes would undo each other. */
const touch = (a: Edit, b: Edit) => a.start <= b.end + 1 && b.start <= a.end + 1;

/** Joins lists of edits, the most trusted first. */
export function mergeEdits(text: string, ...lists: Edit[][]): Edit[] {
  const merged: Edit[] = [];
  for (const list of lists) {
    const trusted = [...merged];
    for (const edit of list) {
      const original = text.slice(edit.start, edit.end);
      const clashes =
        merged.some((one) => overlap(one, edit)) || trusted.some((one) => touch(one, edit));
      if (original.trim() !== '' && original !== edit.fix && !clashes) merged.push(edit);
    }
  }
  return merged.sort((a, b) => a.start - b.start);
}

export function reviewOf(text: string, edits: Edit[]): Review {
  if (edits.length === 0) return { corrections: [] };
  return {
    corrections: edits.map(({ start, end, fix, note }) => ({
      original: text.slice(start, end),
      fix,
      note,
    })),
    correctedText: edits
      .reduceRight(
        (fixed, { start, end, fix }) => fixed.slice(0, start) + fix + fixed.slice(end),
        text,
      )
      .replace(/ {2,}/g, ' ')
      .trim(),
  };
}
