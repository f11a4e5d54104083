import { BuiltBatch } from '@/core/decoder/built-batch';
import type { Graphs, Row } from '@/core/decoder/runtime';
import { StockBatch } from '@/core/decoder/stock-batch';
import { range } from './graphs/network';

const PROBES = 16;
const STEPS = 12;
/** The vocabulary is sorted by frequency, so these are pieces that the model knows well. */
const COMMON_PIECES = 1000;
const FIRST_PIECE = 4;
/** Rounding to 8 bits swaps tokens whose log-probabilities are about this close. */
const NEAR_TIE = 0.5;
const LEAST_AGREEMENT = 0.95;

/** Whether the tokens that the built graphs write are the ones that the stock graphs rank first. */
export async function agrees(
  built: Graphs,
  stock: Graphs,
  vocabularySize: number,
): Promise<boolean> {
  const { startToken, endToken } = stock.card;
  const pieces = Math.min(COMMON_PIECES, vocabularySize - 1) - FIRST_PIECE;
  // Both batches hold the same rows, so the stock graphs follow the built graphs' choices.
  const rows = range(PROBES).map((probe): Row => {
    const source = range(4 + probe).map(
      (at) => FIRST_PIECE + (((probe + 1) * (at + 1) * 7919) % pieces),
    );
    return { source: [...source, endToken], written: [startToken] };
  });
  const [ours, theirs] = [new BuiltBatch(built), new StockBatch(stock)];
  await ours.add(rows);
  await theirs.add(rows);

  const verdicts: boolean[] = [];
  for (let step = 0; step < STEPS; step++) {
    const chosen = await ours.step();
    (await theirs.logits()).forEach((logits, index) => {
      const { written } = rows[index]!;
      const bar = logits[chosen[index]!]! + NEAR_TIE;
      if (!written.includes(endToken)) verdicts.push(logits.every((logit) => logit <= bar));
      written.push(chosen[index]!);
    });
  }
  return verdicts.filter(Boolean).length >= LEAST_AGREEMENT * verdicts.length;
}
