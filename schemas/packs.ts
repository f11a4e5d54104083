import * as z from 'zod';

export const PACK_FORMAT = 1;
/** Packs meet in English: two of them translate between their languages through it. */
export const PACK_PIVOT = 'en';
/** A pack's files are downloaded and checked in pieces of this size. */
export const PIECE_BYTES = 2 * 1024 * 1024;
export const PHRASES_FILE = 'phrases.json';

export const PACK_DIRECTIONS = ['fromEnglish', 'toEnglish'] as const;
export type PackDirection = (typeof PACK_DIRECTIONS)[number];

export const packFileName = (direction: PackDirection, file: string) => `${direction}/${file}`;

const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/);

export const packListingSchema = z.object({
  lang: z.string(),
  /** Empty for English, whose pack needs no model. */
  directions: z.array(z.enum(PACK_DIRECTIONS)),
  basic: z.boolean(),
  /** In bytes. An estimate while `version` is null. */
  size: z.int().nonnegative(),
  /** Null until the backend has built the pack, which it does when the pack is first asked for. */
  version: z.string().nullable(),
  sha256: sha256Schema.nullable(),
});
export type PackListing = z.infer<typeof packListingSchema>;

export const packFileSchema = z.object({
  name: z.string(),
  /** Where it starts in the pack. */
  offset: z.int().nonnegative(),
  size: z.int().nonnegative(),
  sha256: sha256Schema,
  pieces: z.array(sha256Schema),
});
export type PackFile = z.infer<typeof packFileSchema>;

export const packManifestSchema = packListingSchema.extend({
  format: z.int(),
  /** Of the models inside; an app refuses a pack that its decoder cannot run. */
  modelFormat: z.int(),
  version: z.string(),
  sha256: sha256Schema,
  files: z.array(packFileSchema),
});
export type PackManifest = z.infer<typeof packManifestSchema>;

/** `phrases.json`: everyday English phrases, each with its translation. */
export const phraseTableSchema = z.record(z.string(), z.string());

/** The record of a pack on this device. */
export interface OfflinePack {
  lang: string;
  sizeMb: number;
  state: 'none' | 'downloading' | 'ready' | 'failed';
  progress: number;
  version: string;
}
