import { BuiltBatch } from '@/core/decoder/built-batch';
import type { ModelCard } from '@/core/decoder/model';
import { releaseGraphs, type Graphs, type Row } from '@/core/decoder/runtime';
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

async function decodeProbes(built: Graphs, vocabularySize: number): Promise<Row[]> {
  const { startToken, endToken } = built.card;
  const pieces = Math.min(COMMON_PIECES, vocabularySize - 1) - FIRST_PIECE;
  const batch = new BuiltBatch(built);
  await batch.add(
    range(PROBES).map((probe) => {
      const scattered = range(4 + probe).map((at) => ((probe + 1) * (at + 1) * 7919) % pieces);
      const source = [...scattered.map((piece) => FIRST_PIECE + piece), endToken];
      return { source, written: [startToken] };
    }),
  );
  for (let step = 0; step < STEPS; step++) {
    (await batch.step()).forEach((token, index) => batch.rows[index]!.written.push(token));
  }
  return batch.rows;
}

/** The share of the written tokens that the stock graphs, led along the same path, rank first. */
async function endorsedShare(stock: Graphs, probes: Row[]): Promise<number> {
  const batch = new StockBatch(stock);
  await batch.add(probes.map(({ source, written }) => ({ source, written: written.slice(0, 1) })));
  const verdicts: boolean[] = [];
  for (let step = 1; step <= STEPS; step++) {
    (await batch.logits()).forEach((logits, index) => {
      const { written } = batch.rows[index]!;
      const token = probes[index]!.written[step]!;
      const ended = written.includes(stock.card.endToken, 1);
      if (!ended) verdicts.push(logits.every((logit) => logit <= logits[token]! + NEAR_TIE));
      written.push(token);
    });
  }
  return verdicts.filter(Boolean).length / verdicts.length;
}

/** Whether a rebuilt export writes what the stock one would. They take turns in memory. */
export async function agrees(
  open: (kind: ModelCard['graphs']) => Promise<Graphs>,
  vocabularySize: number,
): Promise<boolean> {
  const built = await open('built');
  const probes = await decodeProbes(built, vocabularySize);
  await releaseGraphs(built);
  return (await endorsedShare(await open('stock'), probes)) >= LEAST_AGREEMENT;
}
