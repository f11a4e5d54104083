import { Unions } from './blobs';
import { cornersOf, mainAngle, stripAt, type Strip } from './strip';

/** A strip's extent on the levelled page. */
interface Area {
  left: number;
  right: number;
  top: number;
  bottom: number;
  /** Absent from a cell that was cut from a column. */
  strip?: Strip;
}

const widthOf = ({ left, right }: Area) => right - left;
const heightOf = ({ top, bottom }: Area) => bottom - top;
const middleOf = ({ top, bottom }: Area) => (top + bottom) / 2;
const gapAlong = (a: Area, b: Area) => Math.max(a.left, b.left) - Math.min(a.right, b.right);
const gapDown = (a: Area, b: Area) => Math.max(a.top, b.top) - Math.min(a.bottom, b.bottom);
const isLine = (area: Area) => widthOf(area) > 1.7 * heightOf(area);

/** The lines beside a column, if they fill its height at the size of its characters. */
function rowsBeside(column: Area, lines: Area[]): Area[] {
  const rows: Area[] = [];
  const beside = lines
    .filter((line) => middleOf(line) > column.top && middleOf(line) < column.bottom)
    .filter((line) => heightOf(line) > 0.4 * widthOf(column))
    .sort((a, b) => gapAlong(a, column) - gapAlong(b, column));
  for (const line of beside)
    if (rows.every((row) => -gapDown(row, line) < 0.5 * heightOf(line))) rows.push(line);
  const filled = rows.reduce((total, row) => total + heightOf(row), 0);
  return rows.length > 1 && filled > 0.75 * heightOf(column) ? rows : [];
}

/** A vertical heading stands alone. A false column has more characters beside it, or ends lines. */
function isAmongSpacedText(column: Area, size: number, areas: Area[]): boolean {
  return areas.some((other) => {
    if (other === column) return false;
    if (!isLine(other))
      return -gapDown(other, column) > 0.5 * size && gapAlong(other, column) < 2.5 * size;
    const sharesEnd = Math.abs(other.right - column.right) < 0.4 * size;
    return sharesEnd && Math.abs(gapDown(other, column)) < 0.5 * size;
  });
}

function belongTogether(a: Area, b: Area): boolean {
  const size = Math.min(heightOf(a), heightOf(b));
  const sameRow = Math.abs(middleOf(a) - middleOf(b)) < 0.35 * size;
  if (!sameRow || Math.max(heightOf(a), heightOf(b)) > 1.6 * size) return false;
  const areCells = (!a.strip && !isLine(b)) || (!b.strip && !isLine(a));
  if (areCells) return gapAlong(a, b) < 2.5 * size;
  return (!isLine(a) || !isLine(b)) && gapAlong(a, b) < -0.15 * size;
}

/**
 * Chinese, Japanese and Korean menus spread short names to one width. The detector finds them in
 * pieces, or as columns down several names. This puts the pieces back in their rows.
 */
export function mendJustifiedRows(strips: Strip[], heading: number): Strip[] {
  const level = strips.filter(({ angle }) => Math.cos(angle - heading) > Math.SQRT1_2);
  if (level.length * 2 < strips.length) return strips;
  const angle = mainAngle(level);
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const areas = strips.map((strip): Area => {
    const { x, y, length, thickness } = stripAt(cornersOf(strip), angle);
    const [left, top] = [x * cos + y * sin - length / 2, y * cos - x * sin - thickness / 2];
    return { left, right: left + length, top, bottom: top + thickness, strip };
  });

  const lines = areas.filter(isLine);
  const pieces = areas.flatMap((area): Area[] => {
    const rows = heightOf(area) > 1.3 * widthOf(area) ? rowsBeside(area, lines) : [];
    if (!rows[0] || !isAmongSpacedText(area, heightOf(rows[0]), areas)) return [area];
    return rows.map(({ top, bottom }) => ({ left: area.left, right: area.right, top, bottom }));
  });

  const unions = new Unions();
  pieces.forEach((piece, index) => {
    if (isLine(piece)) return;
    pieces.forEach((other, at) => belongTogether(piece, other) && unions.join(index, at));
  });
  return unions.groups(pieces).map((group) => {
    const widest = group.reduce((a, b) => (widthOf(b) > widthOf(a) ? b : a));
    if (group.length === 1 && widest.strip) return widest.strip;
    const left = Math.min(...group.map((piece) => piece.left));
    const right = Math.max(...group.map((piece) => piece.right));
    const [along, down] = [(left + right) / 2, middleOf(widest)];
    const [x, y] = [along * cos - down * sin, along * sin + down * cos];
    return { x, y, length: right - left, thickness: heightOf(widest), angle };
  });
}
