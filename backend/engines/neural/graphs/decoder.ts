import { MAX_POSITIONS } from '@/core/decoder/model';
import { Blocks } from './blocks';
import { FLOAT, INT32 } from './graph-writer';
import { stacked, type Network } from './network';
import { outputLayer, type Sieve } from './output-layer';

/**
 * One greedy step for each row. The caches are only read: the graph gives the new token's keys and
 * values as `states`, and attends to them beside the cache instead of copying it to append them.
 * Without a sieve it also gives `last_state`, to fit one to.
 */
export function buildDecoder(network: Network, sieve?: Sieve): Uint8Array {
  const { heads } = network;
  const graph = new Blocks(network, network.decoder);
  const { width, headSize } = graph;
  const bias = graph.scoreBias(0, MAX_POSITIONS);
  const sourceMask = graph.input('source_mask', FLOAT);
  const cachedAndNew = graph.op('Sub', [
    graph.op('Mul', [graph.op('Shape', [bias], { start: -1 }), graph.integers(1, 0)]),
    graph.integers(1, -1),
  ]);

  const ends = outputLayer(graph, sieve);
  let hidden = graph.place(ends.embed(graph.input('tokens', INT32)));

  const states: string[] = [];
  network.decoder.layers.forEach(({ self, cross, feedForward }, layer) => {
    const cache = (name: string, plane: number) =>
      graph.input(`${name}.${2 * layer + plane}`, FLOAT);
    hidden = graph.residual(hidden, self.norm, (input) => {
      const projected = graph.linear(input, stacked([graph.queryOf(self), self.key, self.value]));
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
      const query = graph.reshape(
        graph.linear(input, graph.queryOf(cross)),
        -1,
        heads,
        1,
        headSize,
      );
      const weights = graph.weights(graph.scores(query, cache('cross', 0)), sourceMask);
      const context = graph.op('MatMul', [weights, cache('cross', 1)]);
      return graph.linear(graph.reshape(context, -1, width), cross.out);
    });
    hidden = graph.feedForward(hidden, feedForward);
  });

  const state = ends.stateOf(graph.lastHidden(hidden));
  return graph.finish({
    ...ends.choose(state),
    states: [graph.op('Concat', states, { axis: 1 }), FLOAT],
    ...(!sieve && { last_state: [state, FLOAT] }),
  });
}
