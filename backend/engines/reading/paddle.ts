import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import { parse } from 'yaml';
import * as z from 'zod';
import { findBlobs, outlineOf } from './blobs';
import { resized, type Pixels } from './photo';
import { padded, tightStrip, type Strip } from './strip';

export interface Reading {
  text: string;
  confidence: number;
}

export const LINE_HEIGHT = 48;

// The detector's time grows with its input. It finds lines from about 8 pixels high.
const DETECT_PIXELS = { least: 400_000, most: 1_000_000 };
const TEXT_PIXEL = 0.3;
const TEXT_BLOB = 0.5;
/** The detector marks a line's core; this grows it back to the letters. */
const UNCLIP = 1.6;
const MAX_LINES = 1_000;

const triple = z.tuple([z.number(), z.number(), z.number()]);
const normalizeSchema = z.object({ mean: triple, std: triple });
type Normalize = z.infer<typeof normalizeSchema>;
const detectorSchema = z.object({
  PreProcess: z.object({ transform_ops: z.array(z.record(z.string(), z.unknown())) }),
});
const recognizerSchema = z.object({
  PostProcess: z.object({ character_dict: z.array(z.string()) }),
});
const CENTRED: Normalize = { mean: [0.5, 0.5, 0.5], std: [0.5, 0.5, 0.5] };

/** Paddle's models take planes of blue, green and red. */
function toTensor({ data, width, height }: Pixels, { mean, std }: Normalize): Tensor {
  const size = width * height;
  const planes = new Float32Array(size * 3);
  for (const plane of [0, 1, 2] as const) {
    const values = new Float32Array(256).map(
      (_, level) => (level / 255 - mean[plane]) / std[plane],
    );
    for (let to = plane * size, from = 2 - plane; from < 3 * size; from += 3)
      planes[to++] = values[data[from]!]!;
  }
  return new Tensor('float32', planes, [1, 3, height, width]);
}

async function openModel(folder: string) {
  const session = await InferenceSession.create(path.join(folder, 'inference.onnx'), {
    intraOpNumThreads: Math.min(4, availableParallelism()),
    // Every photo and line has another shape, and idle threads must leave the cores to translation.
    enableMemPattern: false,
    extra: { session: { force_spinning_stop: '1' } },
  });
  return async (input: Tensor) => {
    const output = (await session.run({ [session.inputNames[0]!]: input }))[
      session.outputNames[0]!
    ]!;
    return { values: output.data as Float32Array, dims: output.dims };
  };
}

const readSettings = (folder: string) => readFile(path.join(folder, 'inference.yml'), 'utf8');

export type Paddle = Awaited<ReturnType<typeof openPaddle>>;

export async function openPaddle(folders: { detector: string; recognizer: string }) {
  const [detect, recognize] = await Promise.all([
    openModel(folders.detector),
    openModel(folders.recognizer),
  ]);
  const steps = detectorSchema.parse(parse(await readSettings(folders.detector))).PreProcess
    .transform_ops;
  const normalize = normalizeSchema.parse(
    steps.find((step) => step.NormalizeImage)?.NormalizeImage,
  );
  // The failsafe schema keeps characters such as "0" and "~" as text.
  const settings = recognizerSchema.parse(
    parse(await readSettings(folders.recognizer), { schema: 'failsafe' }),
  );
  const alphabet = ['', ...settings.PostProcess.character_dict, ' '];

  // The lines that were sampled to find a photo's way up come back when all of it is read.
  const readings = new Map<string, Reading>();

  async function findLines(photo: Pixels): Promise<Strip[]> {
    readings.clear();
    const area = photo.width * photo.height;
    const scale = Math.min(
      3,
      Math.sqrt(Math.min(DETECT_PIXELS.most, Math.max(DETECT_PIXELS.least, area)) / area),
    );
    const side = (pixels: number) => Math.max(32, Math.round((pixels * scale) / 32) * 32);
    const small = await resized(photo, side(photo.width), side(photo.height));
    const { values } = await detect(toTensor(small, normalize));
    const mask = new Uint8Array(values.length);
    for (let at = 0; at < mask.length; at++) mask[at] = values[at]! > TEXT_PIXEL ? 1 : 0;

    const blobs = findBlobs(mask, small.width).filter(({ runs, area: size }) => {
      let sum = 0;
      for (const [row, start, end] of runs)
        for (let x = start; x < end; x++) sum += values[row * small.width + x]!;
      return size >= 9 && sum / size >= TEXT_BLOB;
    });
    return blobs.slice(0, MAX_LINES).map((blob) => {
      const core = padded(
        tightStrip(outlineOf(blob, photo.width / small.width, photo.height / small.height)),
        0.5 / scale,
      );
      return padded(
        core,
        (UNCLIP * core.length * core.thickness) / (2 * (core.length + core.thickness)),
      );
    });
  }

  async function decodeLine(line: Pixels): Promise<Reading> {
    const { values, dims } = await recognize(toTensor(line, CENTRED));
    const [, steps = 0, classes = 0] = dims;
    if (classes !== alphabet.length) throw new Error('The alphabet does not fit the model');
    let [text, sum, count, previous] = ['', 0, 0, 0];
    for (let step = 0; step < steps; step++) {
      const start = step * classes;
      let best = 0;
      // Scores sum to 1, so one above a half is the best. Most steps are the blank, which is first.
      for (let index = 1; index < classes && values[start + best]! <= 0.5; index++) {
        if (values[start + index]! > values[start + best]!) best = index;
      }
      if (best !== 0 && best !== previous) {
        text += alphabet[best];
        sum += values[start + best]!;
        count++;
      }
      previous = best;
    }
    return { text: text.trim(), confidence: count ? sum / count : 0 };
  }

  async function readLine(line: Pixels): Promise<Reading> {
    const key = createHash('sha1').update(line.data).digest('base64');
    const reading = readings.get(key) ?? (await decodeLine(line));
    readings.set(key, reading);
    return reading;
  }

  return { findLines, readLine };
}
