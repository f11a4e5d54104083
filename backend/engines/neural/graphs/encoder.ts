import { MAX_POSITIONS } from '@/core/decoder/model';
import { Blocks, FULL_BYTE } from './blocks';
import { FLOAT, INT32 } from './graph-writer';
import { stacked, type Network } from './network';

/** Reads sentences laid end to end, and gives every decoder layer's keys and values for them. */
export function buildEncoder(network: Network): Uint8Array {
  const graph = new Blocks(network, network.encoder);
  const swapTokensAndHeads = (value: string) =>
    graph.op('Transpose', [value], { perm: [0, 2, 1, 3] });
  const bias = graph.scoreBias(-MAX_POSITIONS, 2 * MAX_POSITIONS);

  let hidden = graph.place(
    graph.lookUp(graph.input('tokens', INT32), graph.quantized(network.embedding, FULL_BYTE)),
  );
  for (const { self, feedForward } of network.encoder.layers) {
    hidden = graph.residual(hidden, self.norm, (input) => {
      const projected = graph.linear(input, stacked([graph.queryOf(self), self.key, self.value]));
      const byHead = graph.reshape(projected, 1, -1, 3 * network.heads, graph.headSize);
      const [queries, keys, values] = graph.split(swapTokensAndHeads(byHead), 1, 3);
      const weights = graph.weights(graph.scores(queries!, keys!), bias);
      const context = swapTokensAndHeads(graph.op('MatMul', [weights, values!]));
      return graph.linear(graph.reshape(context, -1, graph.width), self.out);
    });
    hidden = graph.feedForward(hidden, feedForward);
  }
  const projections = network.decoder.layers.flatMap(({ cross }) => [cross.key, cross.value]);
  return graph.finish({
    states: [graph.linear(graph.lastHidden(hidden), stacked(projections)), FLOAT],
  });
}
