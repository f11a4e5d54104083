import { BuiltBatch } from '@/core/decoder/built-batch';
import { floatsOf, type Graphs, type Tensors } from '@/core/decoder/runtime';

/** A decoder's last state, and the token that it led to. */
export interface Sample {
  state: Float32Array;
  token: number;
}

const BATCH_ROWS = 32;
const MAX_STEPS = 16;

/**
 * Decodes the sources on graphs that have no sieve, until it has enough samples. A pair of tokens
 * counts once, so that a model that loops or repeats itself gives few samples instead of easy ones.
 */
export async function sampleStates(graphs: Graphs, sources: number[][], enough: number) {
  const { card, decoder } = graphs;
  const width = card.heads * card.headSize;
  let outputs: Tensors = {};
  const { inputNames, outputNames, release } = decoder;
  const run = async (feeds: Tensors) => (outputs = await decoder.run(feeds));
  const batch = new BuiltBatch({ ...graphs, decoder: { inputNames, outputNames, release, run } });

  const waiting = sources.map((source) => ({ source, written: [card.startToken] }));
  const samples = new Map<string, Sample>();
  while (samples.size < enough && waiting.length + batch.rows.length > 0) {
    await batch.add(waiting.splice(0, BATCH_ROWS - batch.rows.length));
    (await batch.step()).forEach((token, index) => {
      const { written } = batch.rows[index]!;
      written.push(token);
      const state = floatsOf(outputs, 'last_state').slice(index * width, (index + 1) * width);
      const pair = written.slice(-2).join();
      if (!samples.has(pair)) samples.set(pair, { state, token });
    });
    batch.retire(({ written }) => written.at(-1) === card.endToken || written.length > MAX_STEPS);
  }
  return [...samples.values()];
}
