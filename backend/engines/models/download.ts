import { existsSync } from 'node:fs';
import { mkdir, open, rename, rm, statfs } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { tryLock } from 'fs-native-extensions';
import * as z from 'zod';
import { digestOf, readNote, sizeOf, writeNote } from './files';
import { hubFileSchema, HubRefusal, type Hub, type HubFile } from './hub';
import type { ModelSpec } from './types';

const MANIFEST = '.manifest.json';
const manifestSchema = z.object({ version: z.literal(1), files: z.array(hubFileSchema) });
const FRUITLESS_TRIES = 2;
const LOCK_POLL_MS = 200;
/** Left free, so that a download never starves the database of space. */
const SPARE_BYTES = 200e6;

export class DamagedDownload extends Error {}

export interface Download {
  hub: Hub;
  model: ModelSpec;
  dir: string;
  signal: AbortSignal;
  onProgress(arrivedBytes: number, totalBytes: number): void;
}

export const hasFiles = (model: ModelSpec, dir: string): boolean =>
  model.files.every((name) => existsSync(path.join(dir, name)));

async function isIntact(file: string, { size, digest }: HubFile): Promise<boolean> {
  if ((await sizeOf(file)) !== size) return false;
  const isSha256 = digest.length === 64;
  return digest === (await (isSha256 ? digestOf(file) : digestOf(file, 'sha1', `blob ${size}\0`)));
}

/** Files get their names only once whole and checked. Instances that share the folder take turns. */
export async function downloadModel(download: Download): Promise<void> {
  const { model, dir, signal } = download;
  await mkdir(dir, { recursive: true });
  const lock = await open(path.join(dir, '.lock'), 'a');
  try {
    while (!tryLock(lock.fd)) await sleep(LOCK_POLL_MS, undefined, { signal });
    if (!hasFiles(model, dir)) await downloadMissingFiles(download);
  } finally {
    await lock.close();
  }
}

async function downloadMissingFiles(download: Download): Promise<void> {
  const { hub, model, dir, onProgress } = download;
  const listed = await hub.list(model);
  const missing = listed.filter((file) => !existsSync(path.join(dir, file.path)));
  const total = missing.reduce((sum, { size }) => sum + size, 0);
  const started = await Promise.all(missing.map((file) => sizeOf(partOf(dir, file))));
  const { bavail, bsize } = await statfs(dir);
  if (started.reduce((rest, size) => rest - size, total) + SPARE_BYTES > bavail * bsize) {
    throw new Error(`the disk has no room for its ${Math.ceil(total / 1e6)} MB`);
  }

  // The manifest names only what was downloaded, so a file placed by hand is never deleted.
  const earlier = await downloadedFiles(dir);
  const kept = earlier.filter((file) => !missing.some(({ path }) => path === file.path));
  await writeNote(path.join(dir, MANIFEST), { version: 1, files: [...kept, ...missing] });

  let arrived = 0;
  for (const file of missing) {
    await downloadFile(download, file, (size) => onProgress(arrived + size, total));
    arrived += file.size;
  }
}

const partOf = (dir: string, file: HubFile) => path.join(dir, `${file.path}.part`);

async function downloadFile(
  { hub, model, dir, signal }: Download,
  file: HubFile,
  onSize: (size: number) => void,
): Promise<void> {
  const part = partOf(dir, file);
  await mkdir(path.dirname(part), { recursive: true });
  let furthest = await sizeOf(part);
  for (let fruitless = 0; ;) {
    try {
      await hub.resume(model.repo, file, part, onSize);
      if (await isIntact(part, file)) return await rename(part, path.join(dir, file.path));
      await rm(part, { force: true });
      throw new DamagedDownload(`${file.path} arrived damaged`);
    } catch (error) {
      const diskIsFull = (error as NodeJS.ErrnoException).code === 'ENOSPC';
      if (diskIsFull) await rm(part, { force: true });
      const reached = await sizeOf(part);
      fruitless = reached > furthest ? 0 : fruitless + 1;
      furthest = Math.max(furthest, reached);
      const hopeless = diskIsFull || signal.aborted || error instanceof HubRefusal;
      if (hopeless || fruitless === FRUITLESS_TRIES) throw error;
    }
  }
}

const downloadedFiles = async (dir: string) =>
  (await readNote(path.join(dir, MANIFEST), manifestSchema))?.files ?? [];

/** Deletes the downloaded files that have changed since, and names them. */
export async function removeDamagedFiles(dir: string): Promise<string[]> {
  const damaged: string[] = [];
  for (const file of await downloadedFiles(dir)) {
    if (await isIntact(path.join(dir, file.path), file)) continue;
    await rm(path.join(dir, file.path), { force: true });
    damaged.push(file.path);
  }
  return damaged;
}
