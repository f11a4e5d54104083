import { clamp, fromFrame, median, sum, type Box, type Size } from './geometry';

export type Rgb = [number, number, number];

/** A small RGBA copy of the photo. */
export interface Pixels extends Size {
  data: Uint8Array | Uint8ClampedArray;
}

/** The photo's colour at a point, in the photo's own pixels. */
export type ColourAt = (x: number, y: number) => Rgb;

export interface Paint {
  /** From the start of the line to its end, since light rarely falls evenly. */
  grounds: [Rgb, Rgb, Rgb];
  ink: Rgb;
}

/** A little above WCAG's 4.5, for the shades between two grounds. */
const MIN_CONTRAST = 4.7;
const BLACK: Rgb = [0, 0, 0];
const WHITE: Rgb = [255, 255, 255];

export function colourReader({ data, width, height }: Pixels, photo: Size): ColourAt {
  const scale = width / photo.width;
  return (x, y) => {
    const column = clamp(Math.floor(x * scale), 0, width - 1);
    const row = clamp(Math.floor(y * scale), 0, height - 1);
    const at = 4 * (row * width + column);
    return [data[at] ?? 0, data[at + 1] ?? 0, data[at + 2] ?? 0];
  };
}

const eachChannel = (value: (channel: 0 | 1 | 2) => number): Rgb => [value(0), value(1), value(2)];

function luminance(colour: Rgb): number {
  const [red, green, blue] = eachChannel((channel) => {
    const share = colour[channel] / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function contrast(a: Rgb, b: Rgb): number {
  const [first, second] = [luminance(a) + 0.05, luminance(b) + 0.05];
  return Math.max(first, second) / Math.min(first, second);
}

export const difference = (a: Rgb, b: Rgb) =>
  Math.abs(a[0] - b[0]) + Math.abs(a[1] - b[1]) + Math.abs(a[2] - b[2]);

export const toCss = (colour: Rgb) => `rgb(${colour.join(', ')})`;

const mix = (from: Rgb, to: Rgb, share: number) =>
  eachChannel((channel) => Math.round(from[channel] + share * (to[channel] - from[channel])));

const typical = (colours: Rgb[]) =>
  eachChannel((channel) => median(colours.map((c) => c[channel])));

/** The colour on the way from `from` to `to` that first passes the test. */
function shiftUntil(from: Rgb, to: Rgb, passes: (colour: Rgb) => boolean): Rgb {
  for (let share = 0; share < 1; share += 0.05) {
    const colour = mix(from, to, share);
    if (passes(colour)) return colour;
  }
  return to;
}

/** Keeps light on dark or dark on light as printed, and changes the ground only if it must. */
export function readable({ grounds, ink }: Paint): Paint {
  const lightInk = luminance(ink) > luminance(grounds[1]);
  const [inkLimit, groundLimit] = lightInk ? [WHITE, BLACK] : [BLACK, WHITE];
  const standsOut = (text: Rgb, ground: Rgb) =>
    contrast(text, ground) >= MIN_CONTRAST && luminance(text) > luminance(ground) === lightInk;
  const text = shiftUntil(ink, inkLimit, (colour) => grounds.every((g) => standsOut(colour, g)));
  const fit = (ground: Rgb) => shiftUntil(ground, groundLimit, (colour) => standsOut(text, colour));
  return { grounds: [fit(grounds[0]), fit(grounds[1]), fit(grounds[2])], ink: text };
}

/** Colours along the lines, at the given shares of their height, in three stretches. */
function sample(lines: Box[], heights: number[], colourAt: ColourAt): [Rgb[], Rgb[], Rgb[]] {
  const steps = Math.ceil(14 / Math.sqrt(lines.length));
  const stretch = (from: number) =>
    lines.flatMap((line) =>
      heights.flatMap((height, row) =>
        Array.from({ length: steps }, (_, step) => {
          const along = from + (step + row / heights.length) / steps / 3;
          return colourAt(...fromFrame(line, along * line.width, height * line.height));
        }),
      ),
    );
  return [stretch(-1 / 2), stretch(-1 / 6), stretch(1 / 6)];
}

/** The `share` of the colours that differ most from another. */
const furthestFrom = (other: Rgb, colours: Rgb[], share: number) =>
  colours
    .map((colour) => ({ colour, distance: difference(colour, other) }))
    .sort((a, b) => b.distance - a.distance)
    .slice(0, Math.ceil(share * colours.length))
    .map(({ colour }) => colour);

export interface Print {
  paint: Paint;
  /** The ground as photographed, before any change for contrast. */
  surface: Rgb;
  /** How much ink the lines carry, which tells bold from light. */
  inkiness: number;
}

/** The ground is what runs along the lines' edges, and the ink what differs most from it inside. */
export function examinePrint(lines: Box[], colourAt: ColourAt): Print {
  const edges = sample(lines, [-0.58, -0.47, 0.47, 0.58], colourAt);
  const inside = sample(lines, [-0.2, -0.07, 0.07, 0.2], colourAt).flat();
  const blurredInk = typical(furthestFrom(typical(edges.flat()), inside, 1 / 8));

  // Thin strokes and rules blur into their ground: the true ground and ink lie further apart.
  const surface = typical(furthestFrom(blurredInk, edges.flat(), 0.5));
  const local = (colours: Rgb[]) => {
    const colour = typical(furthestFrom(blurredInk, colours, 0.5));
    return difference(colour, surface) < 70 ? colour : surface;
  };
  const ink = eachChannel((channel) => clamp(mix(surface, blurredInk, 1.3)[channel], 0, 255));
  return {
    paint: readable({ grounds: [local(edges[0]), local(edges[1]), local(edges[2])], ink }),
    surface,
    inkiness: sum(inside.map((colour) => difference(colour, surface))) / inside.length,
  };
}
