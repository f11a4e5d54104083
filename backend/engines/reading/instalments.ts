import { sum } from './line-readers';
import { mainAngle, type Strip } from './strip';

/** In line heights of print: a heading and a few rows of a menu. */
const FIRST_INSTALMENT = 50;

const workOf = ({ length, thickness }: Strip) => length / thickness;

/** Down the page, however it is tilted or turned. */
export function topToBottom(strips: Strip[]): Strip[] {
  const angle = mainAngle(strips);
  const depth = ({ x, y }: Strip) => y * Math.cos(angle) - x * Math.sin(angle);
  return [...strips].sort((a, b) => depth(a) - depth(b));
}

/** Each doubles what has been read, so showing them all costs at most twice the whole photo. */
export function instalments(strips: Strip[]): Strip[][] {
  const total = sum(strips.map(workOf));
  const groups: Strip[][] = [[]];
  let [done, due] = [0, FIRST_INSTALMENT];
  for (const strip of strips) {
    if (done >= due && total - done >= FIRST_INSTALMENT) {
      groups.push([]);
      due = 2 * done;
    }
    groups.at(-1)!.push(strip);
    done += workOf(strip);
  }
  return groups;
}
