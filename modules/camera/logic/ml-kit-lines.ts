import type {
  TextElement,
  TextLine,
  TextRecognitionResult,
} from '@react-native-ml-kit/text-recognition';
import type { Point, RecognizedLine } from '@/schemas/recognition';
import {
  boundsIn,
  boxAt,
  boxFromCorners,
  cornersOf,
  ownBounds,
  QUARTER_TURN,
  turnBetween,
  turned,
  type Box,
  type Corners,
} from './geometry';
import { splitAtPrices } from './prices';
import { joinText, SQUARE_GLYPH } from './scripts';

export interface Word {
  text: string;
  box: Box;
}

export interface DeviceLine extends Word {
  words: Word[];
  /** Whether ML Kit named a language; undefined where it offered no opinion. */
  identified: boolean | undefined;
}

/** Android leaves out whichever of the two outlines ML Kit did not give; iOS sends an empty list. */
function outlineOf({ cornerPoints, frame }: TextElement): Box | undefined {
  if (cornerPoints?.length === 4) {
    return boxFromCorners(cornerPoints.map(({ x, y }): Point => [x, y]) as Corners);
  }
  if (!frame) return undefined;
  const { left, top, width, height } = frame;
  return { x: left + width / 2, y: top + height / 2, width, height, angle: 0 };
}

/** The first corner may be the photo's top left, not the text's. The order of the words tells. */
function alongWords(box: Box, words: Word[]): Box {
  const [first, last] = [words[0]?.box, words.at(-1)?.box];
  if (!first || !last || first === last) return box;
  const direction = Math.atan2(last.y - first.y, last.x - first.x);
  const quarters = Math.round(turnBetween(box.angle, direction) / QUARTER_TURN);
  if (quarters === 1 || quarters === -1) return turned(box, quarters);
  return { ...box, angle: box.angle + quarters * QUARTER_TURN };
}

function toDeviceLine(line: TextLine): DeviceLine[] {
  const box = outlineOf(line);
  if (!box || !line.text.trim()) return [];
  const words = line.elements.flatMap((element) => {
    const outline = outlineOf(element);
    return outline ? [{ text: element.text, box: outline }] : [];
  });
  const languages = line.recognizedLanguages.map(({ languageCode }) => languageCode);
  return [
    {
      text: line.text,
      box: alongWords(box, words),
      words: words.length === line.elements.length ? words : [],
      identified:
        languages.length > 0 ? languages.some((code) => !/^(und|$)/.test(code)) : undefined,
    },
  ];
}

/** ML Kit's own blocks are ignored: they merge dishes and part them from their prices. */
export const deviceLines = (result: TextRecognitionResult): DeviceLine[] =>
  result.blocks.flatMap(({ lines }) => lines.flatMap(toDeviceLine));

/** The part of a line that holds only these words. */
export function partOf(line: DeviceLine, words: Word[]): DeviceLine {
  if (words.length === line.words.length) return line;
  const { left, right } = boundsIn(
    line.box,
    words.map(({ box }) => box),
  );
  const box = boxAt(line.box, { ...ownBounds(line.box), left, right });
  return { ...line, words, box, text: words.map(({ text }) => text).reduce(joinText) };
}

/** Splits a line into runs of words, before each word for which `startsRun` holds. */
export function splitLine(
  line: DeviceLine,
  startsRun: (word: Word, previous: Word, index: number) => boolean,
) {
  const runs: Word[][] = [];
  line.words.forEach((word, index) => {
    const previous = line.words[index - 1];
    if (!previous || startsRun(word, previous, index)) runs.push([]);
    runs.at(-1)?.push(word);
  });
  return runs.length > 1 ? runs.map((run) => partOf(line, run)) : [line];
}

/** ML Kit knows where each word is, so prices and columns are cut off exactly. */
function splitAtPricesAndGaps(line: DeviceLine): DeviceLine[] {
  const spans = splitAtPrices(line.words.map(({ text }) => text).join(' '), false);
  let offset = 0;
  return splitLine(line, (word, previous) => {
    offset += previous.text.length + 1;
    const gap = boundsIn(line.box, [word.box]).left - boundsIn(line.box, [previous.box]).right;
    const stretched = word.text.length === 1 && previous.text.length === 1;
    return (
      (gap > 1.5 * line.box.height && !stretched) || spans.some(({ start }) => start === offset)
    );
  });
}

export const runsDownwards = ({ text, box }: Word) =>
  SQUARE_GLYPH.test(text) && Math.abs(turnBetween(QUARTER_TURN, box.angle)) < QUARTER_TURN / 2;

/** `upright` says that the photo is, so that square glyphs running down it are vertical writing. */
export const toRecognizedLines = (lines: DeviceLine[], upright: boolean): RecognizedLine[] =>
  lines.flatMap(splitAtPricesAndGaps).map((line) => ({
    text: line.text,
    corners: cornersOf(upright && runsDownwards(line) ? turned(line.box, -1) : line.box),
  }));
