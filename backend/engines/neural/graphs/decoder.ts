import { MAX_POSITIONS, NEVER } from '@/core/decoder/model';
import { Blocks } from './blocks';
import { FLOAT, INT32 } from './graph-writer';
import { range, stacked, type Matrix, type Network } from './network';

const SAMPLED_TOKENS = 2000;
/** A search chooses among the best token of each group, which costs no more than one `ArgMax`. */
const GROUPS = 128;

/** Deals the tokens out like cards, so that the frequent ones, which come first, rarely compete. */
function inGroups({ targetTokens, padToken }: Network): number[] {
  const places = range(Math.ceil(targetTokens.length / GROUPS));
  return range(GROUPS).flatMap((group) =>
    places.map((place) => targetTokens[place * GROUPS + group] ?? padToken),
  );
}

/**
 * Some channels of an embedding are nearly constant and meet huge activations, which leave the
 * other channels few of the 256 levels. Taking out each channel's mean shifts all logits alike, and
 * its spread can be moved to the activation. This is worth a point of chrF to T5.
 */
function standardize({ columns, row }: Matrix, tokens: number[]) {
  const every = Math.ceil(tokens.length / SAMPLED_TOKENS);
  const sample = tokens.filter((_, index) => index % every === 0).map(row);
  const average = (valueOf: (value: number, channel: number) => number) =>
    new Float32Array(columns).map(
      (_, channel) =>
        sample.reduce((sum, values) => sum + valueOf(values[channel]!, channel), 0) / sample.length,
    );
  const means = average((value) => value);
  const spreads = average((value, channel) => (value - means[channel]!) ** 2).map(
    (variance) => Math.sqrt(variance) || 1,
  );
  const standard: Matrix = {
    rows: tokens.length,
    columns,
    row: (index) =>
      row(tokens[index]!).map((value, channel) => (value - means[channel]!) / spreads[channel]!),
  };
  return { standard, means, spreads };
}

/**
 * One greedy step for each row. The caches are only read: the graph gives the new token's keys and
 * values as `states`, and attends to them beside the cache instead of copying it to append them.
 */
export function buildDecoder(network: Network): Uint8Array {
  const { heads, embedding, padToken } = network;
  const targetTokens = inGroups(network);
  const graph = new Blocks(network, network.decoder);
  const { width, headSize } = graph;
  const bias = graph.scoreBias(0, MAX_POSITIONS);
  const sourceMask = graph.input('source_mask', FLOAT);
  const cachedAndNew = graph.op('Sub', [
    graph.op('Mul', [graph.op('Shape', [bias], { start: -1 }), graph.integers(1, 0)]),
    graph.integers(1, -1),
  ]);

  const { standard, means, spreads } = standardize(embedding, targetTokens);
  const shortlist = graph.quantized(standard);
  const spread = (value: string, scale = 1) =>
    graph.op('Mul', [value, graph.constant(spreads.map((each) => each * scale))]);
  const rowOfToken = new Int32Array(embedding.rows);
  targetTokens.forEach((token, row) => (rowOfToken[token] = row));
  const rows = graph.op('Gather', [graph.constant(rowOfToken), graph.input('tokens', INT32)]);
  let hidden = graph.place(
    graph.op('Add', [spread(graph.lookUp(rows, shortlist)), graph.constant(means)]),
  );

  const states: string[] = [];
  network.decoder.layers.forEach(({ self, cross, feedForward }, layer) => {
    const cache = (name: string, plane: number) =>
      graph.input(`${name}.${2 * layer + plane}`, FLOAT);
    hidden = graph.residual(hidden, self.norm, (input) => {
      const projected = graph.linear(input, stacked([self.query, self.key, self.value]));
      const [query, key, value] = graph.split(
        graph.reshape(projected, -1, 3 * heads, 1, headSize),
        1,
        3,
      );
      states.push(key!, value!);
      const scores = [cache('self', 0), key!].map((keys) => graph.scores(query!, keys));
      const weights = graph.weights(graph.op('Concat', scores, { axis: 3 }), bias);
      const [onCached, onNew] = graph.split(weights, 3, 2, cachedAndNew);
      const context = graph.op('Add', [
        graph.op('MatMul', [onCached!, cache('self', 1)]),
        graph.op('Mul', [onNew!, value!]),
      ]);
      return graph.linear(graph.reshape(context, -1, width), self.out);
    });
    hidden = graph.residual(hidden, cross.norm, (input) => {
      const query = graph.reshape(graph.linear(input, cross.query), -1, heads, 1, headSize);
      const weights = graph.weights(graph.scores(query, cache('cross', 0)), sourceMask);
      const context = graph.op('MatMul', [weights, cache('cross', 1)]);
      return graph.linear(graph.reshape(context, -1, width), cross.out);
    });
    hidden = graph.feedForward(hidden, feedForward);
  });

  const outputBias = Float32Array.from(targetTokens, (token) =>
    token === padToken ? NEVER : (embedding.bias?.[token] ?? 0),
  );
  const logits = graph.product(
    spread(graph.lastHidden(hidden), network.outputScale),
    shortlist,
    outputBias,
  );
  const groupSize = targetTokens.length / GROUPS;
  const places = graph.op('ArgMax', [graph.reshape(logits, -1, GROUPS, groupSize)], {
    axis: 2,
    keepdims: 0,
  });
  const columns = graph.op('Add', [
    places,
    graph.integers(...range(GROUPS).map((group) => group * groupSize)),
  ]);
  const choices = graph.op('Gather', [graph.constant(Int32Array.from(targetTokens)), columns]);
  const choiceLogits = graph.op('GatherElements', [logits, columns], { axis: 1 });
  const best = graph.op('ArgMax', [choiceLogits], { axis: 1 });
  return graph.finish({
    next: [graph.op('GatherElements', [choices, best], { axis: 1 }), INT32],
    states: [graph.op('Concat', states, { axis: 1 }), FLOAT],
    choices: [choices, INT32],
    choice_logits: [choiceLogits, FLOAT],
  });
}
