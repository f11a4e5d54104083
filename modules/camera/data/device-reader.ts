import TextRecognition, { type TextRecognitionScript } from '@react-native-ml-kit/text-recognition';
import { Platform } from 'react-native';
import { turnUpright } from '../logic/blocks';
import type { DeviceReader, DeviceReading } from '../logic/device-reading';
import { deviceLines, toRecognizedLines } from '../logic/ml-kit-lines';
import {
  looksMisread,
  mergeReadings,
  scriptsFor,
  turnNeeded,
  type DeviceScript,
  type Readings,
} from '../logic/ml-kit-merge';
import { addTurns, WHOLE, type Photo } from '../logic/photo';
import { countLetters } from '../logic/scripts';
import { discard, makeCopy } from './photo-files';

async function recognize({ uri }: Photo, scripts: DeviceScript[]): Promise<Readings> {
  const results = await Promise.allSettled(
    scripts.map((script) => TextRecognition.recognize(uri, script as TextRecognitionScript)),
  );
  const readings: Readings = {};
  results.forEach((result, index) => {
    const script = scripts[index];
    if (script && result.status === 'fulfilled') readings[script] = deviceLines(result.value);
  });
  // On iOS the wrapper rejects a photo with no text, just as it does a failure.
  const [first] = results;
  if (Platform.OS !== 'ios' && first?.status === 'rejected' && Object.keys(readings).length === 0) {
    throw first.reason;
  }
  return readings;
}

/** `letters` counts only what can be trusted. */
async function readOnce(photo: Photo, scripts: DeviceScript[]) {
  const readings = await recognize(photo, scripts);
  const lines = mergeReadings(readings);
  const rotation = turnNeeded(lines);
  const doubtful = looksMisread(lines, readings);
  const reading: DeviceReading = {
    width: photo.width,
    height: photo.height,
    rotation: rotation ?? 0,
    lines: toRecognizedLines(lines, !rotation),
    doubtful,
  };
  const trusted = !doubtful && rotation !== undefined;
  return { reading, letters: trusted ? countLetters(lines.map(({ text }) => text).join('')) : 0 };
}

/** Several tries at a photo without text would sooner or later find a letter or two. */
const MIN_LETTERS_AFTER_TURN = 4;

async function read(photo: Photo, source: string, signal: AbortSignal): Promise<DeviceReading> {
  const scripts = scriptsFor(source);
  const asTaken = await readOnce(photo, scripts);
  if (asTaken.letters > 0) return asTaken.reading;

  for (const turn of [90, 270, 180] as const) {
    if (signal.aborted) break;
    const copy = await makeCopy(photo.uri, { crop: WHOLE, turn });
    const { reading, letters } = await readOnce(copy, scripts).finally(() => discard(copy.uri));
    if (letters < MIN_LETTERS_AFTER_TURN) continue;
    const turnedBack = turnUpright({ ...reading, rotation: addTurns(0, -turn) });
    return { ...turnedBack, rotation: addTurns(turn, reading.rotation), doubtful: false };
  }
  return asTaken.reading;
}

export const deviceReader: DeviceReader | undefined = {
  reads: (source) => scriptsFor(source).length > 0,
  read,
};
