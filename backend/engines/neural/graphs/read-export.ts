import { readFile } from 'node:fs/promises';
import path from 'node:path';
import protobuf from 'protobufjs';
import { z } from 'zod';
import { readConfig, STOCK_GRAPHS, type NeuralModel } from '@/backend/engines/neural/model-config';
import { MAX_POSITIONS } from '@/core/decoder/model';
import { range, tabulate, type Attention, type Layer, type Network } from './network';
import { openStockWeights, type StockWeights } from './stock-weights';

const configSchema = z.object({
  d_model: z.int(),
  encoder_layers: z.int(),
  decoder_layers: z.int(),
  decoder_attention_heads: z.int(),
  activation_function: z.enum(['swish', 'relu']),
  scale_embedding: z.boolean(),
  pad_token_id: z.int(),
});

const sentencePieceModel = protobuf
  .parse('message Model { repeated Piece pieces = 1; } message Piece { optional string text = 1; }')
  .root.lookupType('Model');

/**
 * About half of the vocabulary belongs to the source language alone, and is never written. Single
 * characters stay, because rare ones reach the training text without being in `target.spm`.
 */
async function readTargetTokens(dir: string, padToken: number): Promise<number[]> {
  const spm = sentencePieceModel.decode(await readFile(path.join(dir, 'target.spm')));
  const { pieces } = sentencePieceModel.toObject(spm) as { pieces: { text: string }[] };
  const written = new Set(['</s>', '<unk>', ...pieces.map(({ text }) => text)]);
  const tokenizer = await readFile(path.join(dir, 'tokenizer.json'), 'utf8');
  const { vocab } = (JSON.parse(tokenizer) as { model: { vocab: [string, number][] } }).model;
  return vocab.flatMap(([piece], token) =>
    written.has(piece) || [...piece].length === 1 || token === padToken ? [token] : [],
  );
}

const normOf = (weights: StockWeights, name: string) => ({
  scale: weights.vector(`${name}.weight`),
  shift: weights.vector(`${name}.bias`),
});

function layerAt(weights: StockWeights, index: number) {
  const named = (name: string) => `layers.${index}.${name}`;
  const linear = (name: string) => ({
    ...weights.product(named(name)),
    bias: weights.vector(named(`${name}.bias`)),
  });
  const norm = (name: string) => normOf(weights, named(`${name}_layer_norm`));
  const attention = (name: string): Attention => ({
    query: linear(`${name}.q_proj`),
    key: linear(`${name}.k_proj`),
    value: linear(`${name}.v_proj`),
    out: linear(`${name}.out_proj`),
    norm: norm(name),
  });
  const layer: Layer = {
    self: attention('self_attn'),
    feedForward: { expand: linear('fc1'), contract: linear('fc2'), norm: norm('final') },
  };
  return { layer, attention };
}

/** Sines in the first half of the channels and cosines in the second. */
function sinusoids(width: number, firstPosition: number, frequencySteps: number) {
  const half = width / 2;
  return tabulate(MAX_POSITIONS, width, (position, channel) =>
    (channel < half ? Math.sin : Math.cos)(
      (firstPosition + position) / 10_000 ** ((channel % half) / frequencySteps),
    ),
  );
}

/** The network inside a Marian or M2M100 export. */
export async function readExport({ dir, architecture }: NeuralModel): Promise<Network> {
  const config = await readConfig(dir, configSchema);
  const encoder = await openStockWeights(path.join(dir, STOCK_GRAPHS['encoder.onnx']));
  const decoder = await openStockWeights(path.join(dir, STOCK_GRAPHS['decoder.onnx']));
  const { d_model: width, decoder_attention_heads: heads, pad_token_id: padToken } = config;
  const network = {
    heads,
    activation: config.activation_function,
    normEpsilon: 1e-5,
    attentionScale: (width / heads) ** -0.5,
    embedding: encoder.embedding(),
    embeddingScale: config.scale_embedding ? Math.sqrt(width) : 1,
    outputScale: 1,
    padToken,
    encoder: { layers: range(config.encoder_layers).map((index) => layerAt(encoder, index).layer) },
    decoder: {
      layers: range(config.decoder_layers).map((index) => {
        const { layer, attention } = layerAt(decoder, index);
        return { ...layer, cross: attention('encoder_attn') };
      }),
    },
  };
  if (architecture === 'marian') {
    return {
      ...network,
      embedding: { ...network.embedding, bias: decoder.vector('final_logits_bias') },
      positions: sinusoids(width, 0, width / 2),
      targetTokens: await readTargetTokens(dir, padToken),
    };
  }
  return {
    ...network,
    positions: sinusoids(width, padToken + 1, width / 2 - 1),
    targetTokens: range(network.embedding.rows),
    encoder: { ...network.encoder, finalNorm: normOf(encoder, 'layer_norm') },
    decoder: { ...network.decoder, finalNorm: normOf(decoder, 'layer_norm') },
  };
}
