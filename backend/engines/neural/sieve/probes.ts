import { createHash } from 'node:crypto';
import { range } from '@/backend/engines/neural/graphs/network';
import type { ModelCard } from '@/core/decoder/model';
import { leadsOf } from '@/core/decoder/prompt';
import { Vocabulary, type TokenizerFile } from '@/core/decoder/vocabulary';

const PROBES = 1000;
const PROBE_PIECES = 10;

/** Between 0 and 1, and the same on every build. */
function fractions(seed: number): number[] {
  const bytes = createHash('sha512').update(`${seed}`).digest();
  return range(PROBE_PIECES).map((at) => bytes.readUInt32BE(4 * at) / 2 ** 32);
}

/** Sources for any language: random pieces, each as common as its tokenizer found it in real text. */
export function randomSources(tokenizerJson: string, card: ModelCard): number[][] {
  const { vocab } = (JSON.parse(tokenizerJson) as TokenizerFile).model;
  let total = 0;
  // Control tokens have a score of 0.
  const upTo = vocab.map(([, score]) => (total += score < 0 ? Math.exp(score) : 0));
  const leads = leadsOf(card.architecture, new Vocabulary(tokenizerJson));
  return range(PROBES).map((probe) => [
    ...leads[probe % leads.length]!,
    ...fractions(probe).map((fraction) => upTo.findIndex((sum) => sum > fraction * total)),
    card.endToken,
  ]);
}
