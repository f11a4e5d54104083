import { SQUARE_GLYPH } from './scripts';

/** Advances of Inter SemiBold from the space to the tilde, in hundredths of the font size. */
const ASCII_WIDTHS = [
  25, 32, 52, 64, 65, 100, 66, 33, 37, 37, 54, 67, 32, 47, 32, 38, 66, 42, 62, 64, 67, 61, 64, 58,
  64, 64, 32, 33, 67, 67, 67, 54, 100, 73, 66, 74, 72, 61, 59, 75, 75, 28, 58, 70, 57, 92, 76, 77,
  65, 77, 65, 65, 66, 74, 73, 102, 72, 71, 65, 37, 38, 37, 48, 47, 35, 57, 62, 58, 62, 59, 39, 63,
  61, 26, 26, 57, 26, 90, 61, 61, 62, 62, 40, 55, 35, 61, 59, 84, 57, 59, 57, 45, 36, 45, 67,
];

/** Generous averages for the other characters, most of which the system's own fonts draw. */
const OTHER_WIDTHS: [RegExp, number][] = [
  [/[\p{Mn}\p{Cf}]/u, 0],
  [/\p{Mc}/u, 40],
  [SQUARE_GLYPH, 100],
  [/[…—、。「」\uFF01-\uFF60ЖШЩЮМФЫŒÆ]/u, 102],
  [/[жшщюмфыœæω]/u, 88],
  [/\p{Extended_Pictographic}/u, 130],
  [/\p{Script=Arabic}/u, 58],
  [/[\p{Script=Tamil}\p{Script=Malayalam}\p{Script=Myanmar}\p{Script=Sinhala}]/u, 105],
  [/[\p{Script=Thai}\p{Script=Hebrew}\p{Ll}]/u, 63],
  [/\p{P}/u, 45],
];

const known = new Map<string, number>();

function glyphWidth(glyph: string): number {
  let width = ASCII_WIDTHS[glyph.charCodeAt(0) - 32] ?? known.get(glyph);
  if (width === undefined) {
    width =
      ASCII_WIDTHS[glyph.normalize('NFD').charCodeAt(0) - 32] ??
      OTHER_WIDTHS.find(([pattern]) => pattern.test(glyph))?.[1] ??
      76;
    known.set(glyph, width);
  }
  return width;
}

/** The width of a text at font size 1. React Native cannot measure text before it is drawn. */
export function textWidth(text: string): number {
  let width = 0;
  for (const glyph of text) width += glyphWidth(glyph);
  return width / 100;
}

/** The same in fixed-width type. */
export const fixedWidth = (text: string) =>
  [...text].reduce(
    (width, glyph) => width + (SQUARE_GLYPH.test(glyph) ? 1 : glyphWidth(glyph) && 0.55),
    0,
  );
