import { boundsIn, boundsOfBox, clamp, ratio, sum, turnBetween } from './geometry';
import { indexByPlace, type Near } from './nearby';
import { chains, glyphSize, type Piece } from './pieces';
import { isAllCapitals, joinText, readsRightToLeft, SQUARE_GLYPH, UNSPACED_GLYPH } from './scripts';
import { textWidth } from './text-width';
import {
  endsInHyphen,
  endsMidPhrase,
  endsSentence,
  startsInLowerCase,
  startsListItem,
  startsWithLinkWord,
} from './wording';

export type Alignment = 'left' | 'center' | 'right';

/** Lines that read as one text. */
export interface Paragraph {
  lines: [Piece, ...Piece[]];
  text: string;
  align: Alignment;
  /** Prose, or the description under a dish. */
  isBodyText: boolean;
}

/** How a line sits under another; distances are in line heights. */
interface Step {
  above: Piece;
  below: Piece;
  gap: number;
  shift: Record<Alignment, number>;
}

function stepBetween(above: Piece, below: Piece): Step | undefined {
  if (above === below || Math.abs(turnBetween(above.box.angle, below.box.angle)) > 0.15) return;
  const { left, top, right, bottom } = boundsOfBox(above.box, below.box);
  const half = above.box.width / 2;
  const height = Math.min(above.box.height, below.box.height);
  const middle = (top + bottom) / 2;
  const shared = Math.min(right, half) - Math.max(left, -half);
  if (middle < 0.5 * height || shared < 0.4 * Math.min(above.box.width, below.box.width)) return;
  return {
    above,
    below,
    gap: (middle - (above.box.height + below.box.height) / 2) / height,
    shift: {
      left: Math.abs(left + half) / height,
      center: Math.abs(left + right) / 2 / height,
      right: Math.abs(right - half) / height,
    },
  };
}

/** The step from each line to the one right under it, where each is the other's nearest. */
function findSteps(lines: Piece[]): Step[] {
  const near = indexByPlace(lines, ({ box }) => box);
  const [tops, bottoms] = [new Set<Piece>(), new Set<Piece>()];
  const steps: Step[] = [];
  for (const above of lines) {
    for (const below of near(above.box, 0, 2.5 * above.box.height)) {
      const step = stepBetween(above, below);
      if (step) steps.push(step);
    }
  }
  return steps
    .sort((a, b) => a.gap - b.gap)
    .filter(({ above, below }) => {
      const free = !tops.has(above) && !bottoms.has(below);
      tops.add(above);
      bottoms.add(below);
      return free;
    });
}

const scriptOf = (text: string) =>
  [SQUARE_GLYPH, /\p{Lo}/u, /\p{Script=Cyrillic}/u].findIndex((script) => script.test(text));

/** Whether two lines are set like lines of one paragraph, whatever they say. */
function setAlike({ above, below, gap, shift }: Step): boolean {
  const heights = ratio(above.box.height, below.box.height);
  const glyphs = ratio(glyphSize(above), glyphSize(below));
  // Ascenders change a box's height and spacing its width, so one measure alone proves little.
  const sameType = heights < 1.7 && glyphs < 1.6 && (heights < 1.2 || glyphs < 1.15);
  return (
    gap < 1.1 &&
    (sameType || (endsInHyphen(above.text) && heights < 1.5)) &&
    Math.min(shift.left, shift.center, shift.right) < 2.5 &&
    scriptOf(above.text) === scriptOf(below.text)
  );
}

const firstWordWidth = (line: Piece) =>
  glyphSize(line) *
  (UNSPACED_GLYPH.test(line.text) ? 1 : textWidth(`${line.text.split(' ', 1).join('')} `));

/** What a run of lines set alike says about all of its line ends. */
function describeStack(stack: Piece[], priced: Set<Piece>, steps: Map<Piece, Step>) {
  const texts = stack.map(({ text }) => text);
  const unpriced = !stack.some((line) => priced.has(line));
  const centred = stack.slice(1).every((line) => (steps.get(line)?.shift.center ?? 0) < 0.6);
  const closed = texts.filter(endsSentence).length;
  return {
    width: Math.max(...stack.map(({ box }) => box.width)),
    lowerCaseList: texts.every(startsInLowerCase) && !texts.some(endsMidPhrase),
    prose: texts.some((text) => /[,，、。،]|[.!?] /.test(text)) || closed > 0,
    oneSentence:
      unpriced &&
      ((stack.length <= 5 && closed === 1 && endsSentence(texts.join(''))) ||
        (stack.length === 3 && closed === 0 && texts.map(startsInLowerCase).indexOf(true) === 1)),
    shortNotice:
      unpriced &&
      stack.length <= 3 &&
      texts.every(isAllCapitals) &&
      (centred || texts.slice(1).some(startsWithLinkWord)),
    pair: unpriced && stack.length === 2,
  };
}

/** Whether the lower line carries on the upper one's sentence, rather than starting a new item. */
function continues(
  step: Step,
  stepBefore: Step | undefined,
  stack: ReturnType<typeof describeStack>,
  priced: Set<Piece>,
): boolean {
  const { above, below } = step;
  if (startsListItem(below.text) || (priced.has(above) && priced.has(below))) return false;
  if (endsInHyphen(above.text) || endsMidPhrase(above.text)) return true;
  if (priced.has(above) || /[:：]$/.test(above.text)) return false;
  if (/\p{Nd}{5}|@/u.test(below.text) && !startsInLowerCase(below.text)) return false;
  if (stepBefore && step.gap > Math.max(0, stepBefore.gap) + 0.5) return false;

  const length = textWidth(above.text);
  const full = above.box.width + firstWordWidth(below) > 0.92 * stack.width;
  const lowerCase = startsInLowerCase(below.text);
  if (priced.has(below)) {
    const describesDishAbove =
      stepBefore && priced.has(stepBefore.above) && stepBefore.gap < step.gap;
    return lowerCase && !startsInLowerCase(above.text) && !describesDishAbove;
  }
  if (endsSentence(above.text)) return full && length > 18;
  if (lowerCase) return !stack.lowerCaseList || (full && length > 12);
  if (stack.oneSentence || stack.shortNotice) return true;
  const caseless = !/\p{Ll}/u.test(above.text + below.text);
  return full && (stack.prose ? length > 10 : stack.pair && length > (caseless ? 11 : 18));
}

/** One plate could not cover both lines and leave a number beside the shorter one in sight. */
function enclosesAny({ above, below }: Step, near: Near<Piece>): boolean {
  const { left, top, right, bottom } = boundsIn(above.box, [above.box, below.box]);
  return [...near(above.box, right - left), ...near(below.box, right - left)].some(({ box }) => {
    const other = boundsOfBox(above.box, box);
    const [x, y] = [(other.left + other.right) / 2, (other.top + other.bottom) / 2];
    return x > left && x < right && y > top && y < bottom;
  });
}

function joinLines(before: string, after: string): string {
  if (!endsInHyphen(before)) return joinText(before, after);
  const splitWord = startsInLowerCase(after) || isAllCapitals(before + after);
  return (splitWord ? before.slice(0, -1) : before) + after;
}

/** The edge that a paragraph shares with the lines in and around it. A step may vote twice. */
function alignmentOf(steps: Step[], start: Alignment, hasPrice: boolean): Alignment {
  const votes = (edge: Alignment) =>
    steps.reduce((total, { shift }) => total + clamp(1.5 - shift[edge] / 0.4, 0, 1), 0);
  if (hasPrice) return votes('center') > votes(start) + 0.5 ? 'center' : start;
  const edges: Alignment[] = [start, 'center', start === 'left' ? 'right' : 'left'];
  const best = edges.reduce((a, b) => (votes(b) > votes(a) ? b : a));
  return votes(best) > 0 ? best : 'center';
}

/** In font sizes: about eight words. */
const PROSE_WIDTH = 24;
const LEAST_DISHES = 3;

/** On such a page a short line is more of the same, and not a sign or a dish. */
function isMostlyProse(paragraphs: Paragraph[]): boolean {
  const lengthOf = (some: Paragraph[]) => sum(some.map(({ text }) => text.length));
  const prose = paragraphs.filter(({ isBodyText }) => isBodyText);
  return prose.length > 2 && lengthOf(prose) > 0.75 * lengthOf(paragraphs);
}

/** Joins wrapped sentences, and keeps the items of a list or menu apart. */
export function toParagraphs(lines: Piece[], priced: Set<Piece>, loose: Piece[]): Paragraph[] {
  const looseNear = indexByPlace(loose, ({ box }) => box);
  const steps = findSteps(lines);
  const stepTo = new Map(steps.map((step) => [step.below, step]));
  const stepFrom = new Map(steps.map((step) => [step.above, step]));
  const alike = new Map(steps.filter(setAlike).map(({ above, below }) => [above, below]));

  const wraps = new Map<Piece, Piece>();
  for (const stack of chains(lines, alike)) {
    const description = describeStack(stack, priced, stepTo);
    for (const line of stack.slice(1)) {
      const step = stepTo.get(line);
      if (
        step &&
        !enclosesAny(step, looseNear) &&
        continues(step, stepTo.get(step.above), description, priced)
      ) {
        wraps.set(step.above, line);
      }
    }
  }

  const paragraphs = chains(lines, wraps).map((run): Paragraph => {
    const text = run.map((line) => line.text).reduce(joinLines);
    const before = stepTo.get(run[0]);
    const hasPrice = run.some((line) => priced.has(line));
    const earlier = before && stepTo.get(before.above);
    // Where priced lines follow one another, a line without a price is another item.
    const describesDish =
      !!before &&
      before.gap < 0.8 &&
      priced.has(before.above) &&
      !(earlier && priced.has(earlier.above));
    const own = run.slice(1).map((line) => stepTo.get(line));
    const around = [before, ...own, ...own, stepFrom.get(run.at(-1) ?? run[0])];
    const start = readsRightToLeft(text) ? 'right' : 'left';
    // A list item's later lines are indented, so only their far ends line up.
    const align =
      startsListItem(text) && run.length > 1
        ? start
        : alignmentOf(
            around.filter((step) => step !== undefined),
            start,
            hasPrice,
          );
    return {
      lines: run,
      text,
      align,
      isBodyText: !hasPrice && (describesDish || textWidth(text) > PROSE_WIDTH),
    };
  });
  return priced.size < LEAST_DISHES && isMostlyProse(paragraphs)
    ? paragraphs.map((paragraph) => ({ ...paragraph, isBodyText: true }))
    : paragraphs;
}
