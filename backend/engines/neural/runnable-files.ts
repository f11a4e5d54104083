import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { EngineProcess } from '@/backend/engines/engine-process';
import { backgroundJob } from '@/backend/engines/job';
import { Failure } from '@/backend/failure';
import { cacheFolder, filesIn, type RunnableFiles } from './model-cache';
import type { NeuralModel } from './model-config';

// Its own process, so that a build stalls no translation and gives all its memory back.
const builder = new EngineProcess<NeuralModel, void>({
  worker: 'neural-builder',
  concurrency: 1,
  maxWaiting: Infinity,
});
const pending = new Map<string, Promise<RunnableFiles>>();

async function findOrBuild({ dir, architecture }: NeuralModel): Promise<RunnableFiles> {
  const folder = await cacheFolder({ dir, architecture });
  if (existsSync(folder)) {
    const files = await filesIn(folder, dir).catch(() => discardBuild({ dir, architecture }));
    if (files) return files;
  }
  await builder.call({ dir, architecture }, backgroundJob());
  return filesIn(folder, dir);
}

/** The path of each file that `loadDecoder` needs, built on first need. */
export function runnableFiles(model: NeuralModel): Promise<RunnableFiles> {
  const files =
    pending.get(model.dir) ??
    findOrBuild(model)
      .catch((cause: unknown) => {
        if (cause instanceof Failure) throw cause;
        throw Object.assign(
          new Failure('model_unavailable', 'The translation model could not be prepared.'),
          { cause },
        );
      })
      .finally(() => {
        pending.delete(model.dir);
        if (pending.size === 0) builder.stop();
      });
  pending.set(model.dir, files);
  return files;
}

export const discardBuild = async (model: NeuralModel): Promise<void> =>
  rm(await cacheFolder(model), { recursive: true, force: true });
