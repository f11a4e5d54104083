import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { ModelCard } from '@/core/decoder/model';
import { releaseGraphs, type Graphs } from '@/core/decoder/runtime';
import { agrees } from './agreement';
import { buildDecoder } from './graphs/decoder';
import { buildEncoder } from './graphs/encoder';
import type { Network } from './graphs/network';
import { readExport } from './graphs/read-export';
import { readT5 } from './graphs/read-t5';
import { CACHE_PREFIX, cacheFolder, filesOf } from './model-cache';
import { readCard, type NeuralModel } from './model-config';
import { onNodeRuntime } from './node-runtime';
import { findSieve } from './sieve';
import { randomSources } from './sieve/probes';

type Kind = ModelCard['graphs'];

const ERASE = { recursive: true, force: true };

const write = (folder: string, file: string, data: string | Uint8Array) =>
  writeFile(path.join(folder, file), data, { flush: true });

async function openGraphs(model: NeuralModel, draft: string, graphs: Kind): Promise<Graphs> {
  const { Tensor, openSession } = onNodeRuntime(filesOf(graphs, draft, model.dir));
  const [encoder, decoder] = [await openSession('encoder.onnx'), await openSession('decoder.onnx')];
  return { card: { ...(await readCard(model)), graphs }, Tensor, encoder, decoder };
}

async function writeGraphs(model: NeuralModel, draft: string, network: Network): Promise<void> {
  await write(draft, 'encoder.onnx', buildEncoder(network));
  await write(draft, 'decoder.onnx', buildDecoder(network));
  // A few thousand samples could not vouch for each of a hundred languages.
  if (model.architecture === 'm2m100') return;
  const unsieved = await openGraphs(model, draft, 'built');
  const tokenizer = await readFile(path.join(model.dir, 'tokenizer.json'), 'utf8');
  const sources = randomSources(tokenizer, unsieved.card);
  // A model that no sieve can be fitted to still serves, a little slower.
  const sieve = await findSieve(network, unsieved, sources).catch(() => undefined);
  await releaseGraphs(unsieved);
  if (sieve) await write(draft, 'decoder.onnx', buildDecoder(network, sieve));
}

async function rebuildExport(model: NeuralModel, draft: string): Promise<Kind> {
  const open = (graphs: Kind) => openGraphs(model, draft, graphs);
  // An export laid out in a way that the reader does not know still runs as it is.
  const network = await readExport(model).catch(() => undefined);
  if (!network) return 'stock';
  await writeGraphs(model, draft, network);
  if (await agrees(open, network.embedding.rows).catch(() => false)) return 'built';
  for (const file of await readdir(draft)) await rm(path.join(draft, file));
  return 'stock';
}

async function prepareGraphs(model: NeuralModel, draft: string): Promise<Kind> {
  if (model.architecture !== 't5') return rebuildExport(model, draft);
  await writeGraphs(model, draft, await readT5(model.dir));
  return 'built';
}

/** Fills the model's cache folder, which appears whole or not at all. */
export async function buildModel(model: NeuralModel): Promise<void> {
  const folder = await cacheFolder(model);
  const draft = `${folder}-draft-${randomUUID()}`;
  await mkdir(draft);
  try {
    const card: ModelCard = {
      ...(await readCard(model)),
      graphs: await prepareGraphs(model, draft),
    };
    await write(draft, 'model.json', JSON.stringify(card));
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
