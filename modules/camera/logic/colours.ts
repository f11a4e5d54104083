import type { Size } from './geometry';

export type Rgb = [number, number, number];

/** A small RGBA copy of the photo. */
export interface Pixels extends Size {
  data: Uint8Array | Uint8ClampedArray;
}

export interface Paint {
  /** From the start of the line to its end, since light rarely falls evenly. */
  grounds: [Rgb, Rgb, Rgb];
  ink: Rgb;
}

/** A little above WCAG's 4.5, for the shades between two grounds. */
const MIN_CONTRAST = 4.6;
const BLACK: Rgb = [0, 0, 0];
const WHITE: Rgb = [255, 255, 255];

export const eachChannel = (value: (channel: 0 | 1 | 2) => number): Rgb => [
  value(0),
  value(1),
  value(2),
];

const LINEAR = Array.from({ length: 256 }, (_, level) => {
  const share = level / 255;
  return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
});

const luminance = (colour: Rgb) =>
  0.2126 * (LINEAR[colour[0]] ?? 0) +
  0.7152 * (LINEAR[colour[1]] ?? 0) +
  0.0722 * (LINEAR[colour[2]] ?? 0);

export function contrast(a: Rgb, b: Rgb): number {
  const [first, second] = [luminance(a) + 0.05, luminance(b) + 0.05];
  return Math.max(first, second) / Math.min(first, second);
}

export const toCss = (colour: Rgb) => `rgb(${colour.join(', ')})`;

export const mix = (from: Rgb, to: Rgb, share: number) =>
  eachChannel((channel) => Math.round(from[channel] + share * (to[channel] - from[channel])));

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
