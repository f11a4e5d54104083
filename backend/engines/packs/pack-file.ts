import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import * as z from 'zod';
import { MODEL_FORMAT } from '@/core/decoder/model';
import {
  PACK_FORMAT,
  packManifestSchema,
  PIECE_BYTES,
  type PackFile,
  type PackListing,
} from '@/schemas/packs';

const partSchema = z.union([z.object({ path: z.string() }), z.object({ text: z.string() })]);
export type Part = z.infer<typeof partSchema>;

/** A pack is never written out: it is served from the models' own files, one after another. */
export const packSchema = z.object({
  manifest: packManifestSchema,
  header: z.string(),
  /** One for each of the manifest's files. */
  parts: z.array(partSchema),
});
export type Pack = z.infer<typeof packSchema>;

/** From `start` up to, but without, `end`. */
const bytesOf = (part: Part, start: number, end: number): AsyncIterable<Buffer> | Buffer[] =>
  'text' in part
    ? [Buffer.from(part.text).subarray(start, end)]
    : createReadStream(part.path, { start, end: end - 1, highWaterMark: PIECE_BYTES });

export async function* readPack({ manifest, header, parts }: Pack, start: number, end: number) {
  const spans = [{ offset: 0, size: Buffer.byteLength(header) }, ...manifest.files];
  for (const [at, { offset, size }] of spans.entries()) {
    const [from, to] = [Math.max(0, start - offset), Math.min(size, end - offset)];
    if (from < to) yield* bytesOf(parts[at - 1] ?? { text: header }, from, to);
  }
}

/** The first line is JSON that names each file and its size. The files follow in that order. */
export async function assemblePack(
  about: Pick<PackListing, 'lang' | 'directions' | 'basic'>,
  contents: { name: string; part: Part }[],
): Promise<Pack> {
  const sized = await Promise.all(
    contents.map(async ({ name, part }) => {
      const size = 'text' in part ? Buffer.byteLength(part.text) : (await stat(part.path)).size;
      return { name, size, part };
    }),
  );
  const formats = { format: PACK_FORMAT, modelFormat: MODEL_FORMAT } as const;
  const table = sized.map(({ name, size }) => ({ name, size }));
  const header = `${JSON.stringify({ ...formats, ...about, files: table })}\n`;

  const whole = createHash('sha256').update(header);
  const files: PackFile[] = [];
  let offset = Buffer.byteLength(header);
  for (const { name, size, part } of sized) {
    const own = createHash('sha256');
    const pieces: string[] = [];
    for (let start = 0; start < size; start += PIECE_BYTES) {
      const piece = createHash('sha256');
      for await (const bytes of bytesOf(part, start, Math.min(size, start + PIECE_BYTES))) {
        for (const hash of [whole, own, piece]) hash.update(bytes);
      }
      pieces.push(piece.digest('hex'));
    }
    files.push({ name, offset, size, sha256: own.digest('hex'), pieces });
    offset += size;
  }

  const sha256 = whole.digest('hex');
  const version = `${PACK_FORMAT}.${MODEL_FORMAT}.${sha256.slice(0, 12)}`;
  const manifest = { ...formats, ...about, size: offset, version, sha256, files };
  return { manifest, header, parts: sized.map(({ part }) => part) };
}
