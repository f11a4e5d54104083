import { NEVER } from '@/core/decoder/model';
import { FULL_BYTE, type Blocks } from './blocks';
import { FLOAT, INT32, type Outputs } from './graph-writer';
import { valuesOf, type Linear, type Network } from './network';

const SAMPLED_TOKENS = 2000;
/** The likeliest tokens that a step gives, for a search to choose from. */
const CHOICES = 32;

/** A cheap estimate of every logit, good enough to name the few tokens that could win. */
export interface Sieve {
  /** From the last state to a few of its directions. */
  narrow: Required<Linear>;
  /** From those to a rough logit for each target token. Its weights are whole numbers already. */
  estimate: Linear;
  /** How many tokens pass, to get their exact logits. */
  passing: number;
}

/** The places, among the target tokens, of those that pass. */
export function sift(graph: Blocks, state: string, { narrow, estimate, passing }: Sieve): string {
  const operands = [state, graph.table(narrow), graph.constant(narrow.bias)];
  const narrowed = graph.op('Gemm', operands, { transB: 1 });
  // One scale for all, since the runtime would go through a scale for each token at every step.
  const weights = graph.constant(new Int8Array(valuesOf(estimate)), [estimate.rows, narrow.rows]);
  const logits = graph.product(narrowed, { weights, scales: Float32Array.of(1) }, estimate.bias);
  return graph.largest(logits, passing).places;
}

/**
 * Some channels of an embedding are nearly constant and meet huge activations, which leave the
 * other channels few of the 256 levels. Taking out each channel's mean shifts all logits alike, and
 * its spread can be moved to the activation. This is worth a point of chrF to T5.
 */
export function standardize({ embedding, targetTokens: tokens, padToken }: Network) {
  const { columns, row } = embedding;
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
  const standard: Required<Linear> = {
    rows: tokens.length,
    columns,
    row: (index) =>
      row(tokens[index]!).map((value, channel) => (value - means[channel]!) / spreads[channel]!),
    bias: Float32Array.from(tokens, (token) =>
      token === padToken ? NEVER : (embedding.bias?.[token] ?? 0),
    ),
  };
  return { standard, means, spreads };
}

/** The decoder's two ends, which share one stored matrix. */
export function outputLayer(graph: Blocks, sieve?: Sieve) {
  const { embedding, targetTokens, outputScale } = graph.network;
  const { standard, means, spreads } = standardize(graph.network);
  const table = graph.quantized(standard, sieve && FULL_BYTE);
  const spread = (value: string, scale = 1) =>
    graph.op('Mul', [value, graph.constant(spreads.map((each) => each * scale))]);

  function logitsAt(state: string, places: string) {
    const gathered = (values: string) => graph.op('Gather', [values, places]);
    const weights = graph.op('Cast', [gathered(table.weights)], { to: FLOAT });
    const products = graph.scores(graph.reshape(state, -1, 1, graph.width), weights);
    const scaled = graph.op('Mul', [
      graph.reshape(products, 0, -1),
      gathered(graph.constant(table.scales)),
    ]);
    return { places, values: graph.op('Add', [scaled, gathered(graph.constant(standard.bias))]) };
  }

  return {
    embed(tokens: string): string {
      const rowOfToken = new Int32Array(embedding.rows);
      targetTokens.forEach((token, row) => (rowOfToken[token] = row));
      const rows = graph.op('Gather', [graph.constant(rowOfToken), tokens]);
      return graph.op('Add', [spread(graph.lookUp(rows, table)), graph.constant(means)]);
    },
    /** What the standardised matrix is multiplied by. */
    stateOf: (hidden: string) => spread(hidden, outputScale),
    choose(state: string): Outputs {
      const { values, places } = sieve
        ? logitsAt(state, sift(graph, state, sieve))
        : graph.largest(graph.product(state, table, standard.bias), CHOICES);
      const choices = graph.op('Gather', [graph.constant(Int32Array.from(targetTokens)), places]);
      const best = graph.op('ArgMax', [values], { axis: 1 });
      return {
        next: [graph.op('GatherElements', [choices, best], { axis: 1 }), INT32],
        choices: [choices, INT32],
        choice_logits: [values, FLOAT],
      };
    },
  };
}
