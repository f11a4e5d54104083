import { staysInSource } from '@/core/text/plausibility';
import { BuiltBatch } from './built-batch';
import { DecoderError } from './errors';
import { modelCardSchema } from './model';
import { languageTokens, type LanguagePair } from './prompt';
import { releaseGraphs, type Graphs, type Session, type TensorClass } from './runtime';
import { Scheduler, type Urgency } from './scheduler';
import { StockBatch } from './stock-batch';
import { needsQuotes, quote, unquote } from './t5-quotes';
import { fillT5Gaps } from './t5-spelling';
import { isLegible, makeReadable } from './unknown-characters';
import { GAP, Vocabulary } from './vocabulary';

export { DecoderError } from './errors';
export { MODEL_FILES, MODEL_FORMAT, type Architecture, type ModelFile } from './model';

/** A model's files, and the ONNX Runtime of this platform. */
export interface ModelSource {
  Tensor: TensorClass;
  readText(file: 'model.json' | 'tokenizer.json'): Promise<string>;
  openSession(file: 'encoder.onnx' | 'decoder.onnx'): Promise<Session>;
}

export interface Decoder {
  /** Send all sentences at once, from any number of callers: they are batched underneath. */
  translate(sentence: string, pair: LanguagePair, urgency?: Urgency): Promise<string>;
  release(): Promise<void>;
}

/** The models learned from single sentences, and drop words from anything much longer. */
const MAX_SOURCE_TOKENS = 160;

/** No honest translation is this long. The longest stays within the models' positions. */
const outputCap = (sourceTokens: number) => 3 * sourceTokens + 16;

/**
 * Where a model is unsure, its likeliest first piece is one that many outputs share. t5-small goes on
 * from there with boilerplate: "À l'heure actuelle, l'industrie…" (it has no "À"), "2.2 …", "- - -".
 */
const FALSE_START = new RegExp(`^[${GAP}\\d-]`);
const OPENING_TOKENS = 3;

export async function loadDecoder(source: ModelSource): Promise<Decoder> {
  const vocabulary = new Vocabulary(await source.readText('tokenizer.json'));
  const graphs = await openGraphs(source);
  const { card } = graphs;
  const scheduler = new Scheduler(card, () =>
    card.graphs === 'built' ? new BuiltBatch(graphs) : new StockBatch(graphs),
  );

  async function translate(
    sentence: string,
    pair: LanguagePair,
    urgency: Urgency = {},
  ): Promise<string> {
    const { lead, opening } = languageTokens(card.architecture, vocabulary, pair);
    const quoted = card.architecture === 't5' && needsQuotes(sentence, pair.target);
    const read = (ids: number[]) =>
      quoted ? unquote(vocabulary.decode(ids)) : vocabulary.decode(ids);
    const text = makeReadable(quoted ? quote(sentence) : sentence, vocabulary);
    if (!text.legible) return sentence;
    if (text.ids.length > MAX_SOURCE_TOKENS) {
      const halves = halve(sentence).map((half) => translate(half, pair, urgency));
      return (await Promise.all(halves)).join(' ');
    }
    const prompt = {
      source: [...lead, ...text.ids, card.endToken],
      opening,
      usualLength: text.ids.length,
      cap: outputCap(text.ids.length),
      isDoubtful: (written: number[]) =>
        written.length <= OPENING_TOKENS &&
        FALSE_START.test(read(written)) &&
        /^\p{L}/u.test(sentence),
      isAnswer(written: number[]) {
        const output = read(written);
        return isLegible(output) && !staysInSource(sentence, output, pair);
      },
    };
    const output = read(await scheduler.generate(prompt, urgency));
    const translation = text.restore(
      card.architecture === 't5' ? fillT5Gaps(output, pair.target) : output,
    );
    if (!translation) throw new DecoderError('empty');
    return translation;
  }

  async function release() {
    await scheduler.close();
    await releaseGraphs(graphs);
  }
  return { translate, release };
}

async function openGraphs({ Tensor, readText, openSession }: ModelSource): Promise<Graphs> {
  const card = modelCardSchema.parse(JSON.parse(await readText('model.json')));
  const encoder = await openSession('encoder.onnx');
  try {
    return { card, Tensor, encoder, decoder: await openSession('decoder.onnx') };
  } catch (error) {
    await encoder.release();
    throw error;
  }
}

/** Cuts near the middle: after a clause if there is one, else after a word, else anywhere. */
function halve(text: string): string[] {
  const middle = text.length / 2;
  for (const boundary of [/[,;:.!?]\s|[，；：。、]/gu, /\s/gu, /[^]/gu]) {
    const [cut] = [...text.matchAll(boundary)]
      .map((match) => match.index + match[0].length)
      .filter((at) => Math.abs(at - middle) < middle / 2)
      .sort((a, b) => Math.abs(a - middle) - Math.abs(b - middle));
    if (cut) return [text.slice(0, cut).trim(), text.slice(cut).trim()];
  }
  throw new DecoderError('runaway');
}
