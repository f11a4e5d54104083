import { InferenceSession } from 'onnxruntime-node';
import { Blocks } from '@/backend/engines/neural/graphs/blocks';
import { FLOAT, INT64 } from '@/backend/engines/neural/graphs/graph-writer';
import { matrixOf, type Network } from '@/backend/engines/neural/graphs/network';
import { sift, standardize, type Sieve } from '@/backend/engines/neural/graphs/output-layer';
import { SESSION_OPTIONS } from '@/backend/engines/neural/node-runtime';
import type { Graphs } from '@/core/decoder/runtime';
import { fitSieve } from './fit';
import { tensorOf } from './products';
import { sampleStates, type Sample } from './samples';

const FITTED = 3000;
const HELD_OUT = 2000;
const MAX_MISSES = 1;
const PASSING = 48;
/** Of the state's directions. At 5 / 16, t5-small now and then misspells a word. */
const KEPT_SHARE = 7 / 16;
const CHECKED_AT_ONCE = 200;

/** How many of the samples' tokens the sieve holds back. */
export async function countMisses(network: Network, sieve: Sieve, samples: Sample[]) {
  const graph = new Blocks(network, network.decoder);
  const model = graph.finish({ places: [sift(graph, graph.input('states', FLOAT), sieve), INT64] });
  const session = await InferenceSession.create(model, SESSION_OPTIONS);
  let misses = 0;
  for (let first = 0; first < samples.length; first += CHECKED_AT_ONCE) {
    const some = samples.slice(first, first + CHECKED_AT_ONCE);
    const states = tensorOf(matrixOf(some.map(({ state }) => state)));
    const places = (await session.run({ states })).places!.data as BigInt64Array;
    some.forEach(({ token }, at) => {
      const passed = places.subarray(at * sieve.passing, (at + 1) * sieve.passing);
      if (!passed.some((place) => network.targetTokens[Number(place)] === token)) misses++;
    });
  }
  await session.release();
  return misses;
}

/** A sieve, if one can be shown to pass what the whole output layer chooses. */
export async function findSieve(
  network: Network,
  unsieved: Graphs,
  sources: number[][],
): Promise<Sieve | undefined> {
  const samples = await sampleStates(unsieved, sources, FITTED + HELD_OUT);
  if (samples.length < FITTED + HELD_OUT) return undefined;
  const states = samples.splice(0, FITTED).map(({ state }) => state);
  const sieve = await fitSieve(standardize(network).standard, states, {
    directions: Math.round(KEPT_SHARE * network.embedding.columns),
    passing: PASSING,
  });
  return (await countMisses(network, sieve, samples)) <= MAX_MISSES ? sieve : undefined;
}
