import { createHash } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import {
  MODEL_FORMAT,
  modelCardSchema,
  type ModelCard,
  type ModelFile,
} from '@/core/decoder/model';
import { neuralFiles, STOCK_GRAPHS, type NeuralModel } from './model-config';

export type RunnableFiles = Record<ModelFile, string>;

export const CACHE_PREFIX = 'built-';
/** Changes when the graphs improve in a way that every decoder of this format can run. */
const REVISION = 4;

/** Named after the format and the downloaded files, so that a change to either builds anew. */
export async function cacheFolder({ dir, architecture }: NeuralModel): Promise<string> {
  const files = await Promise.all(
    neuralFiles(architecture).map((file) => stat(path.join(dir, file))),
  );
  const stamp = createHash('sha256').update(
    files.map(({ size, mtimeMs }) => `${size}@${mtimeMs}`).join(),
  );
  return path.join(
    dir,
    `${CACHE_PREFIX}${MODEL_FORMAT}.${REVISION}-${stamp.digest('hex').slice(0, 12)}`,
  );
}

export function filesOf(graphs: ModelCard['graphs'], folder: string, dir: string): RunnableFiles {
  const graph = (file: keyof typeof STOCK_GRAPHS) =>
    graphs === 'built' ? path.join(folder, file) : path.join(dir, STOCK_GRAPHS[file]);
  return {
    'model.json': path.join(folder, 'model.json'),
    'tokenizer.json': path.join(dir, 'tokenizer.json'),
    'encoder.onnx': graph('encoder.onnx'),
    'decoder.onnx': graph('decoder.onnx'),
  };
}

/** Rejects unless `folder` holds a finished build. */
export async function filesIn(folder: string, dir: string): Promise<RunnableFiles> {
  const card = await readFile(path.join(folder, 'model.json'), 'utf8');
  return filesOf(modelCardSchema.parse(JSON.parse(card)).graphs, folder, dir);
}
