import { createHash, randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, readFile, rename, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import type * as z from 'zod';

export async function digestOf(file: string, algorithm = 'sha256', prefix = ''): Promise<string> {
  const hash = createHash(algorithm).update(prefix);
  await pipeline(createReadStream(file, { highWaterMark: 1 << 20 }), hash);
  return (hash.read() as Buffer).toString('hex');
}

/** 0 for a file that is not there. */
export const sizeOf = (file: string): Promise<number> =>
  stat(file).then(
    ({ size }) => size,
    () => 0,
  );

/** Changes whenever one of the files does. */
export async function fingerprintOf(files: string[]): Promise<string> {
  const stats = await Promise.all(files.map((file) => stat(file)));
  return stats.map(({ size, mtimeMs }) => `${size}@${Math.floor(mtimeMs)}`).join();
}

/** Notes only save work, so one that is missing, damaged or of another version reads as none. */
export const readNote = <Shape extends z.ZodType>(file: string, schema: Shape) =>
  readFile(file, 'utf8')
    .then((text) => schema.parse(JSON.parse(text)))
    .catch(() => undefined);

/** On a full or read-only disk the note is not kept. */
export async function writeNote(file: string, note: object): Promise<void> {
  const draft = `${file}.${randomUUID()}`;
  await mkdir(path.dirname(file), { recursive: true })
    .then(() => writeFile(draft, JSON.stringify(note)))
    .then(() => rename(draft, file))
    .catch(() => undefined);
}
