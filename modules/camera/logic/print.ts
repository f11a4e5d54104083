import type { Point } from '@/schemas/recognition';
import { eachChannel, mix, readable, type Paint, type Pixels, type Rgb } from './colours';
import { clamp, fromFrame, type Box, type Size } from './geometry';

/** A colour as 0xRRGGBB. A photo is sampled tens of thousands of times, and numbers cost nothing. */
export type Sample = number;

/** The photo's colour at a point, in the photo's own pixels. */
export type ColourAt = (x: number, y: number) => Sample;

export function colourReader({ data, width, height }: Pixels, photo: Size): ColourAt {
  const scale = width / photo.width;
  return (x, y) => {
    const at =
      4 * (clamp((y * scale) | 0, 0, height - 1) * width + clamp((x * scale) | 0, 0, width - 1));
    return ((data[at] ?? 0) << 16) | ((data[at + 1] ?? 0) << 8) | (data[at + 2] ?? 0);
  };
}

export const toRgb = (sample: Sample): Rgb => [sample >> 16, (sample >> 8) & 255, sample & 255];

export const difference = (a: Sample, b: Sample) =>
  Math.abs((a >> 16) - (b >> 16)) +
  Math.abs(((a >> 8) & 255) - ((b >> 8) & 255)) +
  Math.abs((a & 255) - (b & 255));

/** Adds `count` colours, evenly spaced between two points, to `samples`. */
export function sampleBetween(
  from: Point,
  to: Point,
  count: number,
  colourAt: ColourAt,
  samples: Sample[] = [],
) {
  for (let step = 0.5; step < count; step++) {
    const share = step / count;
    samples.push(
      colourAt(from[0] + share * (to[0] - from[0]), from[1] + share * (to[1] - from[1])),
    );
  }
  return samples;
}

/** Colours along one of the thirds of the lines, at the given shares of their height. */
function sampleThird(lines: Box[], third: number, heights: number[], colourAt: ColourAt): Sample[] {
  const count = Math.ceil(8 / Math.sqrt(lines.length));
  const samples: Sample[] = [];
  for (const line of lines) {
    heights.forEach((height, row) => {
      // Staggered, so that the rows do not all fall between the same strokes.
      const start = (third + ((row + 0.5) / heights.length - 0.5) / count) / 3 - 1 / 2;
      const at = (along: number) => fromFrame(line, along * line.width, height * line.height);
      sampleBetween(at(start), at(start + 1 / 3), count, colourAt, samples);
    });
  }
  return samples;
}

const RANKED = new Uint32Array(1 << 16);

/** The mean of the samples between two ranks, from 0 for the most like `other` to 1 for the least. */
function meanOfRanks(samples: Sample[], other: Sample, from: number, to: number): Sample {
  const ranked = RANKED.subarray(0, samples.length);
  for (let index = 0; index < ranked.length; index++) {
    ranked[index] = (difference(samples[index] ?? 0, other) << 16) | index;
  }
  ranked.sort();
  const [first, end] = [Math.floor(from * ranked.length), Math.ceil(to * ranked.length)];
  let [red, green, blue] = [0, 0, 0];
  for (let rank = first; rank < end; rank++) {
    const sample = samples[(ranked[rank] ?? 0) & 0xffff] ?? 0;
    red += sample >> 16;
    green += (sample >> 8) & 255;
    blue += sample & 255;
  }
  const count = end - first;
  return ((red / count) << 16) | ((green / count) << 8) | (blue / count);
}

export interface Print {
  paint: Paint;
  /** The ground as photographed, before any change for contrast. */
  surface: Sample;
}

const EDGES = [-0.58, -0.47, 0.47, 0.58];
const INSIDE = [-0.2, -0.07, 0.07, 0.2];
const BLACK = 0;
/** As a sum over the three channels: anything further from the ground is not light and shade. */
export const OTHER_COLOUR = 70;

/** The ink is what differs most from the usual colour, and the ground what differs most from the ink. */
export function examinePrint(lines: Box[], colourAt: ColourAt): Print {
  const inThirds = (heights: number[]) =>
    [
      sampleThird(lines, 0, heights, colourAt),
      sampleThird(lines, 1, heights, colourAt),
      sampleThird(lines, 2, heights, colourAt),
    ] as const;
  const [start, middle, end] = inThirds(EDGES);
  const inside = ([] as Sample[]).concat(...inThirds(INSIDE));
  const all = inside.concat(start, middle, end);
  const blurredInk = meanOfRanks(inside, meanOfRanks(all, BLACK, 0.45, 0.55), 0.9, 0.98);

  // Thin strokes and rules blur into their ground: the true ground and ink lie further apart.
  const groundOf = (samples: Sample[]) => meanOfRanks(samples, blurredInk, 0.64, 0.76);
  const surface = groundOf(all);
  const local = (samples: Sample[]) => {
    const ground = groundOf(samples);
    return toRgb(difference(ground, surface) < OTHER_COLOUR ? ground : surface);
  };
  const sharpInk = mix(toRgb(surface), toRgb(blurredInk), 1.3);
  const ink = eachChannel((channel) => clamp(sharpInk[channel], 0, 255));
  return {
    paint: readable({ grounds: [local(start), local(middle), local(end)], ink }),
    surface,
  };
}
