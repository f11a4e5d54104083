import { eachChannel, mix, readable, type Paint, type Pixels, type Rgb } from './colours';
import { clamp, sum, type Box, type Size } from './geometry';

/** A colour as 0xRRGGBB. A photo is sampled tens of thousands of times, and numbers cost nothing. */
export type Sample = number;

/** The photo's colour at a point, in the photo's own pixels. */
export type ColourAt = (x: number, y: number) => Sample;

export interface Swatch {
  photo: Size;
  colourAt: ColourAt;
  /** The size of the swatch's pixel, in the photo's. */
  grain: number;
}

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

/** The photo as seen from a box: its centre is at 0, 0 and its writing runs along x. */
export function seenFrom({ x, y, angle }: Box, colourAt: ColourAt): ColourAt {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  return (along, down) => colourAt(x + along * cos - down * sin, y + along * sin + down * cos);
}

/** Colours along the lines at the given shares of their height, from their starts to their ends. */
function sampleLines(lines: Box[], heights: number[], colourAt: ColourAt): Sample[] {
  const stops = 3 * Math.ceil(6 / Math.sqrt(lines.length));
  const views = lines.map((line) => ({ line, at: seenFrom(line, colourAt) }));
  const samples: Sample[] = [];
  for (let stop = 0; stop < stops; stop++) {
    for (const { line, at } of views) {
      for (let row = 0; row < heights.length; row++) {
        // Staggered, so that the rows do not all fall between the same strokes.
        const along = (stop + (row + 0.5) / heights.length) / stops - 0.5;
        samples.push(at(along * line.width, (heights[row] ?? 0) * line.height));
      }
    }
  }
  return samples;
}

/** Differences run to 765, and are counted in steps of 8. */
const TALLY = new Int32Array(96);

/** The mean of the samples between two ranks, from 0 for the most like `other` to 1 for the least. */
function meanOfRanks(samples: Sample[], other: Sample, from: number, to: number): Sample {
  TALLY.fill(0);
  for (const sample of samples) {
    const step = difference(sample, other) >> 3;
    TALLY[step] = (TALLY[step] ?? 0) + 1;
  }
  let first = 0;
  let last = 0;
  for (let ranked = TALLY[0] ?? 0; ranked < to * samples.length; ranked += TALLY[++last] ?? 0) {
    if (ranked <= from * samples.length) first = last + 1;
  }
  let red = 0;
  let green = 0;
  let blue = 0;
  let count = 0;
  for (const sample of samples) {
    const step = difference(sample, other) >> 3;
    if (step < first || step > last) continue;
    red += sample >> 16;
    green += (sample >> 8) & 255;
    blue += sample & 255;
    count++;
  }
  return ((red / count) << 16) | ((green / count) << 8) | (blue / count);
}

export interface Print {
  paint: Paint;
  /** The ground as photographed, before any change for contrast. */
  surface: Sample;
  /** How far the ink is from that, as photographed. */
  strength: number;
}

const EDGES = [-0.56, -0.44, 0.44, 0.56];
const INSIDE = [-0.2, -0.07, 0.07, 0.2];
const THIRDS = [0, 1, 2];
const BLACK = 0;
/** What paper and a camera's sensor vary by. */
const NOISE = 30;
/** As a sum over the three channels: anything further from the ground is not light and shade. */
export const OTHER_COLOUR = 70;

/** Dense strokes and rules blur into their ground, which is then clear in only a few places. */
function groundOf(samples: Sample[], ink: Sample): Sample {
  const usual = meanOfRanks(samples, ink, 0.62, 0.74);
  const clearest = meanOfRanks(samples, ink, 0.84, 0.92);
  const blurred = difference(meanOfRanks(samples, ink, 0.45, 0.55), usual) > NOISE;
  return blurred && difference(usual, clearest) < 2 * OTHER_COLOUR ? clearest : usual;
}

const thirdOf = (samples: Sample[], third: number) =>
  samples.slice((third * samples.length) / 3, ((third + 1) * samples.length) / 3);

/** From tight boxes to padded ones, where the margin above and below the glyphs may lie. */
const MARGINS = [0.56, 0.5, 0.44, 0.38, 0.32];
const UNBROKEN = 0.85;

/** A ground runs unbroken above and below its glyphs, in a band wider than a table's rule. */
function surrounds(lines: Box[], ground: Sample, other: Sample, colourAt: ColourAt): boolean {
  const unbroken = MARGINS.map((height) => {
    const samples = sampleLines(lines, [-height, height], colourAt);
    const alike = samples.filter((at) => difference(at, ground) < difference(at, other));
    return alike.length >= UNBROKEN * samples.length;
  });
  return unbroken.some((here, index) => here && unbroken[index + 1]);
}

/** Dense print is half ink, so it follows its page's `lean`, unless it has a ground of its own. */
function usualColour(lines: Box[], samples: Sample[], lean: number, colourAt: ColourAt): Sample {
  const own = meanOfRanks(samples, BLACK, 0.45, 0.55);
  const leaning = meanOfRanks(samples, BLACK, 0.45 + 0.15 * lean, 0.55 + 0.15 * lean);
  const differs = difference(own, leaning) > OTHER_COLOUR;
  return differs && surrounds(lines, own, leaning, colourAt) ? own : leaning;
}

/**
 * The ink is what differs most from the usual colour, and the ground what differs most from the ink.
 * `lean` says whether this photo's grounds are mostly light (1) or dark (-1).
 */
export function examinePrint(lines: Box[], { colourAt, grain }: Swatch, lean = 0): Print {
  const edges = sampleLines(lines, EDGES, colourAt);
  const inside = sampleLines(lines, INSIDE, colourAt);
  const usual = usualColour(lines, inside.concat(edges), lean, colourAt);
  const blurredInk = meanOfRanks(inside, usual, 0.9, 0.98);

  const grounds = THIRDS.map((third) =>
    groundOf(thirdOf(inside, third).concat(thirdOf(edges, third)), blurredInk),
  );
  const surface = meanOfRanks(grounds, blurredInk, 0.5, 0.5);
  const [start, middle, end] = grounds.map((ground) =>
    difference(ground, surface) < OTHER_COLOUR ? ground : surface,
  );
  // Thin strokes blur too: the true ink lies further from the ground.
  const sharpInk = mix(
    toRgb(surface),
    toRgb(blurredInk),
    clamp((16 * grain) / (lines[0]?.height ?? 1), 1.3, 2.2),
  );
  const ink = eachChannel((channel) => clamp(sharpInk[channel], 0, 255));
  return {
    paint: readable({
      grounds: [toRgb(start ?? surface), toRgb(middle ?? surface), toRgb(end ?? surface)],
      ink,
    }),
    surface,
    strength: difference(surface, blurredInk),
  };
}

/** 1 if most of these lines are dark print on a light ground, and -1 if most are the reverse. */
export function leanOf(lines: Box[], swatch: Swatch): number {
  const every = Math.ceil(lines.length / 15);
  const paints = lines
    .filter((_, index) => index % every === 0)
    .map((line) => examinePrint([line], swatch).paint);
  return Math.sign(sum(paints.map(({ grounds, ink }) => Math.sign(sum(grounds[1]) - sum(ink)))));
}
