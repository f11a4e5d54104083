import { blocksOf, groupLines, rowText } from '../../logic/blocks';
import { areaOf, sharedArea } from '../../logic/geometry';
import { setPlate } from '../../logic/plates';
import { planSlots } from '../../logic/slots';
import { textWidth } from '../../logic/text-width';

export const rectangle = (left, top, width, height) => [
  [left, top],
  [left + width, top],
  [left + width, top + height],
  [left, top + height],
];

/** A printed line. `x` is its left edge, or its centre or right edge with an `anchor` of 0.5 or 1. */
export function line(text, x, top, { size = 30, anchor = 0 } = {}) {
  const width = textWidth(text) * size;
  return { text, corners: rectangle(x - anchor * width, top, width, 1.2 * size) };
}

export const stack = (texts, x, top, options = {}) =>
  texts.map((text, index) => line(text, x, top + index * (options.pitch ?? 42), options));

export const strip = (text, left, top, width = 40, height = 300) => ({
  text,
  corners: rectangle(left, top, width, height),
});

export const DISHES = [
  ['Sopa de ajo', 'Garlic soup'],
  ['Gambas al ajillo', 'Prawns with garlic'],
  ['Pulpo a la gallega', 'Galician octopus'],
  ['Tortilla de patatas', 'Potato omelette'],
  ['Pollo asado', 'Roast chicken'],
  ['Ensalada mixta', 'Mixed salad'],
  ['Arroz con leche', 'Rice pudding'],
  ['Calamares fritos', 'Fried squid rings'],
  ['Queso manchego', 'Manchego cheese'],
  ['Cordero al horno', 'Oven-roasted lamb'],
  ['Pan con tomate', 'Bread with tomato'],
  ['Tarta de almendras', 'Almond cake'],
];

export const priceOf = (index) => `${4 + index},50`;

/** All the dishes with their prices, on a page around (1000, 1000). */
export function menu(columns, pitch = 56) {
  const perColumn = DISHES.length / columns;
  return DISHES.flatMap(([dish], index) => {
    const left = 1000 - 290 * columns + 580 * Math.floor(index / perColumn);
    const top = 700 + pitch * (index % perColumn);
    return [line(dish, left, top), line(priceOf(index), left + 500, top, { anchor: 1 })];
  });
}

/** As a camera sees the page: leaning away by `lean` each way, then tilted, around (1000, 1000). */
export function photographed(lines, { degrees = 0, lean = [0, 0] }) {
  const [cos, sin] = [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)];
  const project = ([pageX, pageY]) => {
    const depth = 1 + (lean[0] * (pageX - 1000) + lean[1] * (pageY - 1000)) / 1000;
    const [x, y] = [(pageX - 1000) / depth, (pageY - 1000) / depth];
    return [1000 + x * cos - y * sin, 1000 + x * sin + y * cos];
  };
  return lines.map(({ text, corners }) => ({ text, corners: corners.map(project) }));
}

export const textsOf = (lines, colourAt) => groupLines(lines, colourAt).map((row) => rowText(row));

export const PHOTO = { width: 2000, height: 2000 };

/** The plates for these lines on white paper, and the blocks that got none. */
export function overlay(lines, translate, colourAt = () => 0xffffff) {
  const blocks = blocksOf(groupLines(lines, colourAt));
  const plates = planSlots(blocks, PHOTO, colourAt).map((slot) => ({
    ...setPlate(slot, translate(slot.block.text), PHOTO),
    source: slot.block.text,
  }));
  return { plates, figures: blocks.filter(({ kind }) => kind !== 'words') };
}

export function intersectionOverUnion(a, b) {
  const shared = sharedArea(a, b);
  return shared / (areaOf(a) + areaOf(b) - shared);
}

/** The pairs in which a plate lies on another plate, or on a price. */
export const collisions = ({ plates, figures }) =>
  plates.flatMap((plate, index) =>
    [...plates.slice(index + 1), ...figures]
      .filter((other) => sharedArea(plate.box, other.box) > 0.01)
      .map((other) => [plate.source, other.source ?? other.text]),
  );
