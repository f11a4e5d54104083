import { across, facing, type Strip } from './strip';
import { COLUMN_RATIO } from './survey';

/** A strip shorter than this many times its height is too square to show its own tilt. */
const SHOWS_TILT = 2.5;
/** A column of two characters is taller than this many of the lines around it. */
const ONE_CHARACTER = 1.4;

const isTall = ({ length, thickness }: Strip) => thickness > length * COLUMN_RATIO;
const showsTilt = ({ length, thickness }: Strip) => length >= thickness * SHOWS_TILT;

function nearestTo({ x, y }: Strip, others: Strip[]): Strip | undefined {
  const distance = (other: Strip) => (other.x - x) ** 2 + (other.y - y) ** 2;
  return others.reduce(
    (best, other) => (distance(other) < distance(best!) ? other : best),
    others[0],
  );
}

/** Turns each strip to read with the text round it, or down it if it is a column. */
export function aligned(strips: Strip[], heading: number): Strip[] {
  const level = strips.map((strip) =>
    facing(
      Math.abs(Math.cos(strip.angle - heading)) < Math.SQRT1_2 ? across(strip) : strip,
      heading,
    ),
  );
  const lines = level.filter(showsTilt);
  return level.map((strip) => {
    if (showsTilt(strip)) return strip;
    const line = nearestTo(strip, lines);
    // A price of one digit is as narrow as a column.
    if (line && strip.thickness <= line.thickness * ONE_CHARACTER)
      return { ...strip, angle: line.angle };
    return isTall(strip) ? across(strip) : strip;
  });
}
