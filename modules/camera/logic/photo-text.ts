import { countChars, MAX_PHOTO_BLOCKS, MAX_PHOTO_CHARS } from '@/schemas/limits';
import type { TranslatedBlock } from '@/schemas/translation';
import { rowText, type Block, type Row } from './blocks';
import { median, type Size } from './geometry';

export type Translations = Readonly<Record<string, TranslatedBlock | undefined>>;

/** The blocks to translate, largest print first, and those past a photo's limits, in reading order. */
export function chooseBlocks(rows: Row[]): { sent: Block[]; leftOut: Block[] } {
  const wording = rows.map(({ block }) => block).filter(({ kind }) => kind === 'words');
  let characters = 0;
  const firstOver = wording.findIndex(
    ({ text }, index) =>
      (characters += countChars(text)) > MAX_PHOTO_CHARS || index >= MAX_PHOTO_BLOCKS,
  );
  const end = firstOver < 0 ? wording.length : firstOver;
  // Print of about one size keeps its reading order.
  const prominence = ({ lineHeight }: Block) => Math.round(2 * Math.log2(lineHeight));
  return {
    sent: wording.slice(0, end).sort((a, b) => prominence(b) - prominence(a)),
    leftOut: wording.slice(end),
  };
}

/** In pixels, and as a share of a long photo's side. Below them readers drop commas and swap digits. */
const TINY_LINE = { pixels: 13, share: 1 / 200 };

export const hasTinyPrint = (rows: Row[], { width, height }: Size) =>
  median(rows.map(({ block }) => block.lineHeight)) <
  Math.max(TINY_LINE.pixels, TINY_LINE.share * Math.max(width, height));

/** Stray dots and arrows would only clutter a list. */
export const listedRows = <Item extends Row>(rows: Item[]) =>
  rows.filter(({ block }) => /[\p{L}\p{N}]/u.test(block.text));

/** The whole photo as text, a row a line. A block with no translation stays as it was read. */
export function photoTexts<Item extends Row>(
  rows: Item[],
  translationOf: (row: Item) => string | undefined,
) {
  const listed = listedRows(rows);
  return {
    sourceText: listed.map((row) => rowText(row)).join('\n'),
    translatedText: listed.map((row) => rowText(row, translationOf(row))).join('\n'),
  };
}

/** Corrections are kept by the text that was read, so they outlast a new reading of the photo. */
export const withCorrections = (rows: Row[], corrections: Map<string, string>): Row[] =>
  rows.map((row) => {
    const text = corrections.get(row.block.text);
    return text === undefined ? row : { ...row, block: { ...row.block, text } };
  });
