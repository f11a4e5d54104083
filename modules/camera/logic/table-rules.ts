import { boundsOfBox, type Box } from './geometry';
import { difference, OTHER_COLOUR, seenFrom, type ColourAt } from './print';

/** In line heights. A stroke ends with its line, and a rule goes on above or below it. */
const HEIGHTS = [-0.3, -0.15, 0, 0.15, 0.3, 0.38, 0.46, 0.54, 0.62, 0.7];
const HALF_WIDTH = 0.1;
/** How far a reader's padding may reach over the rule. */
const PADDING = 0.2;
/** Perspective makes a table's columns lean. */
const SLOPES = [0, 0.06, -0.06, 0.12, -0.12];

/** Whether a line and the next one beside it are in two cells of a table. */
export function hasRuleBetween(line: Box, next: Box, colourAt: ColourAt): boolean {
  const at = seenFrom(line, colourAt);
  const { width, height } = line;
  const isThinLine = (x: number, y: number) =>
    [-HALF_WIDTH, HALF_WIDTH].every(
      (aside) => difference(at(x, y), at(x + aside * height, y)) > OTHER_COLOUR,
    );
  function runs(from: number, slope: number, way: number) {
    const points = HEIGHTS.map((y) => [from + slope * y * height, way * y * height] as const);
    // Where another rule crosses it, it is not thin, but still ink.
    const crossings = points.filter(([x, y]) => !isThinLine(x, y));
    return (
      crossings.length <= 2 &&
      crossings.every(
        ([x, y]) =>
          difference(at(x, y), at(from, 0)) <
          difference(at(x, y), at(from + HALF_WIDTH * height, 0)),
      )
    );
  }

  const end = boundsOfBox(line, next).left + PADDING * height;
  for (let x = width / 2 - PADDING * height; x <= end; x += height / 32)
    if (isThinLine(x, 0) && SLOPES.some((slope) => runs(x, slope, 1) || runs(x, slope, -1)))
      return true;
  return false;
}
