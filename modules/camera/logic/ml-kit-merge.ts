import { findLanguage } from '@/schemas/languages';
import type { Recognition } from '@/schemas/recognition';
import { areaOf, mainAngle, QUARTER_TURN, sharedArea, sum } from './geometry';
import { runsDownwards, splitLine, type DeviceLine, type Word } from './ml-kit-lines';
import { indexByPlace } from './nearby';
import { countLetters, countMatches, SQUARE_GLYPH } from './scripts';

/** ML Kit's recognisers, and the letters that each reads beside Latin. */
const OWN_LETTERS = {
  Chinese: /\p{Script=Han}/gu,
  Japanese: /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]/gu,
  Korean: /\p{Script=Hangul}/gu,
  Devanagari: /\p{Script=Devanagari}/gu,
};
export type DeviceScript = 'Latin' | keyof typeof OWN_LETTERS;
export type Readings = Partial<Record<DeviceScript, DeviceLine[]>>;

const OTHER_SCRIPTS = Object.keys(OWN_LETTERS) as (keyof typeof OWN_LETTERS)[];
const RECOGNISERS: Record<string, DeviceScript> = {
  Latn: 'Latin',
  Hans: 'Chinese',
  Hant: 'Chinese',
  Jpan: 'Japanese',
  Kore: 'Korean',
  Deva: 'Devanagari',
};

/** The recognisers to run for a source language; none if ML Kit cannot read its script. */
export function scriptsFor(source: string): DeviceScript[] {
  const language = findLanguage(source);
  if (!language) return ['Latin', ...OTHER_SCRIPTS];
  const script = RECOGNISERS[language.script];
  return script ? [script] : [];
}

const overlaps = (a: Word, b: Word) =>
  sharedArea(a.box, b.box) > 0.4 * Math.min(areaOf(a.box), areaOf(b.box));

const kanaIn = (text: string) => countMatches(text, /[\p{Script=Hiragana}\p{Script=Katakana}]/gu);

/** Lines in the recognisers' own scripts, best first. A photo's main script wins close calls. */
function ownScriptLines(readings: Readings): DeviceLine[] {
  const latin = indexByPlace(readings.Latin ?? [], ({ box }) => box);
  const scored = OTHER_SCRIPTS.map((script) => {
    const lines = (readings[script] ?? []).flatMap((line) => {
      const own = countMatches(line.text, OWN_LETTERS[script]);
      // One glyph where the Latin recogniser saw words is a dash or a letter, misread.
      const stray =
        own === 1 &&
        latin(line.box).some(
          (other) =>
            overlaps(line, other) &&
            countLetters(other.text) > 3 &&
            other.identified !== false &&
            !/\p{Script=Han}\p{Nd}|\p{Nd} ?\p{Script=Han}/u.test(line.text),
        );
      const score = (own + 0.5 * kanaIn(line.text)) * (line.identified === false ? 0.6 : 1);
      return own === 0 || stray ? [] : [{ line, score }];
    });
    return { lines, total: sum(lines.map(({ score }) => score)) };
  });
  const most = Math.max(...scored.map(({ total }) => total));
  return scored
    .flatMap(({ lines, total }) =>
      lines.map(({ line, score }) => ({ line, score: score * (1 + total / most) })),
    )
    .sort((a, b) => b.score - a.score)
    .map(({ line }) => line);
}

/** One reading of each place on the photo, from the recogniser that suits it. */
export function mergeReadings(readings: Readings): DeviceLine[] {
  const all = Object.values(readings);
  if (all.length === 1) return all.flat();
  const candidates = [...ownScriptLines(readings), ...(readings.Latin ?? [])];
  const near = indexByPlace(candidates, ({ box }) => box);
  const kept = new Map<DeviceLine, DeviceLine[]>();
  for (const line of candidates) {
    const rivals = near(line.box).flatMap((other) => kept.get(other) ?? []);
    const isTaken = (word: Word) => rivals.some((rival) => overlaps(word, rival));
    const parts = splitLine(line, (word, previous) => isTaken(word) !== isTaken(previous));
    kept.set(
      line,
      parts.filter((part) => !isTaken(part)),
    );
  }
  return [...kept.values()].flat();
}

/** What Cyrillic, Greek or Thai come out as: "6opw", "KOTJIeTa", "Nwln". */
const ODD_WORD =
  /\p{Ll}\p{Lu}.*\p{Lu}|\p{Lu}{2}\p{Ll}{2}|\p{Ll}\p{Lu}\p{Ll}?$|\p{L}\d\p{L}|^\d\p{Ll}{3}|^[b-df-hj-np-tv-xz]{4,}$/u;
const CYRILLIC_LOOK_ALIKES = /^[ABCEHKMOPTXYaceopxy]+$/;

const bare = (text: string) =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z]/g, '');

/**
 * ML Kit has no confidence, and answers a script it lacks with Latin look-alikes. They show in odd
 * spelling, in lines of no known language, and in recognisers that disagree on the same letters.
 */
export function looksMisread(lines: DeviceLine[], readings: Readings): boolean {
  const others = OTHER_SCRIPTS.flatMap((script) => {
    const reading = readings[script];
    return reading ? [bare(reading.map(({ text }) => text).join(''))] : [];
  });
  const words = lines.flatMap((line) =>
    line.text
      .split(/[^\p{L}\p{M}\p{Nd}]+/u)
      .filter((word) => countLetters(word) >= 2)
      .map((word) => {
        const disputed = others.length > 1 && !others.some((text) => text.includes(bare(word)));
        const odd = disputed || ODD_WORD.test(word);
        const doubt = !/^[\p{Script=Latin}\d]+$/u.test(word)
          ? 0
          : odd
            ? 1
            : line.identified === false
              ? 0.3
              : 0;
        return { word, doubt };
      }),
  );
  const letters = words.map(({ word }) => word).join('');
  return (
    (letters.length >= 6 && CYRILLIC_LOOK_ALIKES.test(letters)) ||
    sum(words.map(({ word, doubt }) => doubt * word.length)) > 0.4 * letters.length
  );
}

/** The clockwise turn that makes the lines upright; undefined if they lie on an unknown side. */
export function turnNeeded(lines: DeviceLine[]): Recognition['rotation'] | undefined {
  const level = lines.filter((line) => !runsDownwards(line) && line.text.length > 2);
  const letters = (some: DeviceLine[]) => sum(some.map(({ text }) => text.length));
  const onEnd = level.filter(
    ({ text, box }) => box.height > 1.5 * box.width && !SQUARE_GLYPH.test(text),
  );
  if (2 * letters(onEnd) > letters(level)) return undefined;
  const quarters = Math.round(-mainAngle(level.map(({ box }) => box)) / QUARTER_TURN);
  return ([0, 90, 180, 270] as const)[((quarters % 4) + 4) % 4];
}
