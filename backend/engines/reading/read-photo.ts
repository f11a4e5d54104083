import type { Point, Recognition } from '@/schemas/recognition';
import { aligned } from './align';
import { alphabetOf, type Alphabet } from './alphabets';
import { findInkLines } from './ink-lines';
import { topToBottom } from './instalments';
import { mendJustifiedRows } from './justified-rows';
import type { Engines } from './line-readers';
import type { Paddle } from './paddle';
import { openPhoto, turnedClockwise, type Pixels } from './photo';
import { readLines } from './read-lines';
import { across, contains, cornersOf, QUARTER_TURN, reversed, type Strip } from './strip';
import { survey } from './survey';
import { isBelievable, weightOf, type Line } from './trust';

const rotationOf = (heading: number) =>
  ([0, 90, 180, 270] as const)[(4 - Math.round(heading / QUARTER_TURN)) % 4] ?? 0;

async function findLines({ paddle, tesseract }: Engines, photo: Pixels, given?: Alphabet) {
  if (paddle) return paddle.findLines(photo);
  // Finding ink leaves the other cores free.
  const [, found] = await Promise.all([
    given && tesseract.prepare(given.data),
    findInkLines(photo),
  ]);
  return found;
}

/** The detector runs neighbouring lines together when they lie on their side. */
async function findLinesUpright(paddle: Paddle, photo: Pixels, heading: number): Promise<Strip[]> {
  const upright = await turnedClockwise(photo, rotationOf(heading));
  const [cos, sin] = [Math.cos(heading), Math.sin(heading)];
  return (await paddle.findLines(upright)).map((strip) => {
    const [x, y] = [strip.x - upright.width / 2, strip.y - upright.height / 2];
    const centre = {
      x: photo.width / 2 + x * cos - y * sin,
      y: photo.height / 2 + x * sin + y * cos,
    };
    return { ...strip, ...centre, angle: strip.angle + heading };
  });
}

/** Where two readings lie on one another, keeps the one that says more. */
function withoutOverlaps(lines: Line[]): Line[] {
  const worth = ({ text, confidence }: Line) => text.length * confidence ** 2;
  const overlap = (a: Strip, b: Strip) => contains(a, b.x, b.y) || contains(b, a.x, a.y);
  const kept: Line[] = [];
  for (const line of [...lines].sort((a, b) => worth(b) - worth(a))) {
    if (!kept.some(({ strip }) => overlap(strip, line.strip))) kept.push(line);
  }
  return lines.filter((line) => kept.includes(line));
}

function believed(read: Line[], guessed: boolean): Line[] {
  const lines = read.filter((line) => isBelievable(line, guessed));
  // Textures give scraps, but never one clear word.
  if (!lines.some((line) => weightOf(line) >= (guessed ? 0.4 : 0.25))) return [];
  return guessed ? withoutOverlaps(lines) : lines;
}

/** `onPart` gets the top of a long photo, again and again, while the rest is being read. */
export async function readPhoto(
  file: Uint8Array,
  lang: string,
  engines: Engines,
  signal: AbortSignal,
  onPart?: (part: Recognition) => void,
): Promise<Recognition> {
  const { pixels: photo, size, tooSmall } = await openPhoto(file);
  const context = { ...engines, photo, signal };
  const given = alphabetOf(lang, engines.installed);
  const found = tooSmall ? [] : await findLines(engines, photo, given);
  if (found.length === 0) return { ...size, rotation: 0, lines: [] };

  const { heading, alphabet } = await survey(context, found, given);
  const scale = size.width / photo.width;
  const toOriginal = ([x, y]: Point): Point => [Math.round(x * scale), Math.round(y * scale)];

  function toRecognition(read: Line[]): Recognition {
    const lines = believed(read, !engines.paddle);
    return {
      ...size,
      rotation: lines.length ? rotationOf(heading) : 0,
      lines: lines.map(({ strip, text }) => {
        const isColumn = Math.abs(Math.cos(strip.angle - heading)) < Math.SQRT1_2;
        const [a, b, c, d] = cornersOf(isColumn ? reversed(across(strip)) : strip);
        return { text, corners: [toOriginal(a), toOriginal(b), toOriginal(c), toOriginal(d)] };
      }),
    };
  }

  const { paddle } = engines;
  const isSideways = paddle && rotationOf(heading) % 180 !== 0;
  const upright = isSideways ? await findLinesUpright(paddle, photo, heading) : found;
  const turned = aligned(upright, heading);
  const strips = topToBottom(paddle ? mendJustifiedRows(turned, heading) : turned);
  const showProgress = (lines: Line[]) => onPart?.(toRecognition(lines));
  return toRecognition(await readLines(context, strips, alphabet, lang, showProgress));
}
