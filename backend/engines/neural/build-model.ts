import { existsSync } from 'node:fs';
import { mkdtemp, readdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { ModelCard } from '@/core/decoder/model';
import { buildDecoder } from './graphs/decoder';
import { buildEncoder } from './graphs/encoder';
import { readT5, t5ConfigSchema } from './graphs/read-t5';
import { CACHE_PREFIX, cacheFolder } from './model-cache';
import { readCard, readConfig, type NeuralModel } from './model-config';

const ERASE = { recursive: true, force: true };

/** Fills the model's cache folder, which appears whole or not at all. */
export async function buildModel(model: NeuralModel): Promise<void> {
  const folder = await cacheFolder(model);
  const draft = await mkdtemp(`${folder}-draft-`);
  try {
    const write = (file: string, data: string | Uint8Array) =>
      writeFile(path.join(draft, file), data, { flush: true });
    const card: ModelCard = { ...(await readCard(model)), graphs: 'stock' };
    if (model.architecture === 't5') {
      const network = await readT5(model.dir, await readConfig(model.dir, t5ConfigSchema));
      await write('encoder.onnx', buildEncoder(network));
      await write('decoder.onnx', buildDecoder(network));
      card.graphs = 'built';
    }
    await write('model.json', JSON.stringify(card));
    await rename(draft, folder);
  } catch (error) {
    // Another backend that shares the folder may have finished first.
    if (!existsSync(folder)) throw error;
  } finally {
    await rm(draft, ERASE);
  }
  for (const name of await readdir(model.dir)) {
    const stale = name.startsWith(CACHE_PREFIX) && name !== path.basename(folder);
    if (stale) await rm(path.join(model.dir, name), ERASE);
  }
}
