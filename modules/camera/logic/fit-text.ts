import type { Size } from './geometry';
import { UNSPACED_GLYPH } from './scripts';
import { textWidth } from './text-width';

/** The distance between baselines, in font sizes. */
export const LEADING = 1.16;
const ELLIPSIS = '…';

export interface SetText extends Size {
  lines: string[];
  fontSize: number;
  /** Some of the text is left out. */
  cut: boolean;
}

/** What stays on one line: a word with its space, or one glyph of a script without spaces. */
export interface Unit {
  text: string;
  width: number;
  /** Without the space after it. */
  inkWidth: number;
}

const NEVER_STARTS_LINE = /[\p{M}\p{Pe}\p{Pf}\p{Sc}、。，！？：ー!?:;%ะาำๆ]/u;
const NEVER_ENDS_LINE = /[\p{Ps}เ-ไເ-ໄ\u17D2\u1039]/u;

function mayBreak(before: string, previous: string, next: string): boolean {
  if (previous < '\x80' && next < '\x80' && !' -/'.includes(previous)) return false;
  if (next === ' ' || NEVER_STARTS_LINE.test(next) || NEVER_ENDS_LINE.test(previous)) return false;
  if (previous === ' ') return true;
  if (previous === '-' || previous === '/') return before.length > 3 && /\p{L}/u.test(next);
  return UNSPACED_GLYPH.test(previous) || UNSPACED_GLYPH.test(next);
}

export function toUnits(text: string): Unit[] {
  const parts: string[] = [];
  let [part, previous] = ['', ''];
  for (const glyph of text.replace(/\s+/g, ' ').trim()) {
    if (part !== '' && mayBreak(part, previous, glyph)) {
      parts.push(part);
      part = '';
    }
    part += glyph;
    previous = glyph;
  }
  return [...parts, part].map((unit) => ({
    text: unit,
    width: textWidth(unit),
    inkWidth: textWidth(unit.trimEnd()),
  }));
}

interface Line {
  text: string;
  width: number;
}

function wrap(units: Unit[], maxWidth: number): Line[] {
  const lines: Line[] = [];
  let used = 0;
  for (const unit of units) {
    const line = lines.at(-1);
    if (line && used + unit.inkWidth <= maxWidth) {
      line.text += unit.text;
      line.width = used + unit.inkWidth;
      used += unit.width;
    } else {
      lines.push({ text: unit.text, width: unit.inkWidth });
      used = unit.width;
    }
  }
  return lines;
}

const setLines = (lines: Line[], fontSize: number, cut: boolean): SetText => ({
  lines: lines.map(({ text }) => text.trimEnd()),
  fontSize,
  width: fontSize * Math.max(...lines.map(({ width }) => width)),
  height: fontSize * LEADING * lines.length,
  cut,
});

export interface Space extends Size {
  /** In lines: what is left empty if the text wraps. */
  wrapGap: number;
}

/** The text at the largest size in the range at which all of it fits, with no word broken. */
export function fitText(units: Unit[], space: Space, largest: number, least: number) {
  const longestWord = Math.max(...units.map(({ inkWidth }) => inkWidth));
  let fontSize = Math.min(largest, space.width / longestWord, space.height / LEADING);
  for (; fontSize >= least; fontSize *= 0.95) {
    const lines = wrap(units, space.width / fontSize);
    const depth = lines.length > 1 ? lines.length + space.wrapGap : 1;
    if (depth * LEADING * fontSize <= space.height + 1e-6) return setLines(lines, fontSize, false);
  }
  return undefined;
}

function endWithEllipsis({ text }: Line, maxWidth: number): Line {
  const glyphs = text.trimEnd().match(/\P{M}\p{M}*/gu) ?? [];
  while (glyphs.length > 0 && textWidth(glyphs.join('') + ELLIPSIS) > maxWidth) glyphs.pop();
  const kept = glyphs.join('').trimEnd();
  // Half a number would be a wrong number.
  const splitsNumber = /^[.,]?\p{Nd}/u.test(text.slice(kept.length));
  const shown = (splitsNumber ? kept.replace(/[\p{Nd}.,]+$/u, '') : kept) + ELLIPSIS;
  return { text: shown, width: textWidth(shown) };
}

/** As much of the text's start as fits, ending in an ellipsis. */
export function cutText(units: Unit[], space: Size, size: number): SetText {
  const fontSize = Math.min(size, space.height / LEADING, space.width / textWidth(ELLIPSIS));
  const maxWidth = space.width / fontSize;
  const all = wrap(units, maxWidth);
  const room = Math.max(1, Math.floor(space.height / (LEADING * fontSize) + 1e-6));
  const tooWide = all.findIndex(({ width }) => width > maxWidth);
  const shown = all.slice(0, tooWide < 0 ? room : Math.min(room, tooWide + 1));
  const last = shown.at(-1);
  if (!last || (tooWide < 0 && shown.length === all.length))
    return setLines(shown, fontSize, false);
  return setLines([...shown.slice(0, -1), endWithEllipsis(last, maxWidth)], fontSize, true);
}
