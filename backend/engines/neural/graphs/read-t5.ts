import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { readConfig } from '@/backend/engines/neural/model-config';
import { range, type Attention, type Layer, type Matrix, type Network } from './network';

const configSchema = z.object({
  num_layers: z.int(),
  num_heads: z.int(),
  layer_norm_epsilon: z.number(),
  relative_attention_num_buckets: z.int(),
  relative_attention_max_distance: z.int().default(128),
  feed_forward_proj: z.literal('relu').optional(),
  pad_token_id: z.int(),
});

const tensorEntrySchema = z.object({
  dtype: z.literal('F32'),
  shape: z.array(z.int()),
  data_offsets: z.tuple([z.int(), z.int()]),
});

async function openSafetensors(file: string): Promise<(name: string) => Matrix> {
  const bytes = await readFile(file);
  const dataStart = 8 + Number(bytes.readBigUInt64LE(0));
  const header = JSON.parse(bytes.toString('utf8', 8, dataStart)) as Record<string, unknown>;
  return (name) => {
    const {
      shape,
      data_offsets: [start, end],
    } = tensorEntrySchema.parse(header[`${name}.weight`]);
    const [columns = 1, rows = 1] = shape.reverse();
    if (end - start !== 4 * rows * columns || dataStart + end > bytes.length) {
      throw new RangeError(`${name} is cut short.`);
    }
    const row = (index: number) => {
      const at = dataStart + start + 4 * index * columns;
      // Copied, because the format does not align its tensors.
      return new Float32Array(new Uint8Array(bytes.subarray(at, at + 4 * columns)).buffer);
    };
    return { rows, columns, row };
  };
}

/** Near distances have a bucket each; farther ones share buckets that widen logarithmically. */
function bucketOf(distance: number, buckets: number, farthest: number): number {
  const exact = buckets / 2;
  if (distance < exact) return distance;
  const share = Math.log2(distance / exact) / Math.log2(farthest / exact);
  return Math.min(buckets - 1, exact + Math.floor(share * exact));
}

export async function readT5(dir: string): Promise<Network> {
  const config = await readConfig(dir, configSchema);
  const tensor = await openSafetensors(path.join(dir, 'model.safetensors'));
  const norm = (name: string) => ({ scale: tensor(name).row(0) });
  const attention = (block: string, kind: string): Attention => ({
    query: tensor(`${block}.${kind}.q`),
    key: tensor(`${block}.${kind}.k`),
    value: tensor(`${block}.${kind}.v`),
    out: tensor(`${block}.${kind}.o`),
    norm: norm(`${block}.layer_norm`),
  });
  const layer = (block: string, last: number): Layer => ({
    self: attention(`${block}.0`, 'SelfAttention'),
    feedForward: {
      expand: tensor(`${block}.${last}.DenseReluDense.wi`),
      contract: tensor(`${block}.${last}.DenseReluDense.wo`),
      norm: norm(`${block}.${last}.layer_norm`),
    },
  });
  const stack = <L>(
    name: string,
    layerAt: (block: string) => L,
    bucket: (distance: number) => number,
  ) => {
    const { row } = tensor(`${name}.block.0.layer.0.SelfAttention.relative_attention_bias`);
    return {
      layers: range(config.num_layers).map((index) => layerAt(`${name}.block.${index}.layer`)),
      finalNorm: norm(`${name}.final_layer_norm`),
      distanceBias: (distance: number, head: number) => row(bucket(distance))[head]!,
    };
  };

  const { relative_attention_num_buckets: buckets, relative_attention_max_distance: farthest } =
    config;
  const embedding = tensor('shared');
  return {
    heads: config.num_heads,
    activation: 'relu',
    normEpsilon: config.layer_norm_epsilon,
    attentionScale: 1,
    embedding,
    embeddingScale: 1,
    outputScale: embedding.columns ** -0.5,
    targetTokens: range(embedding.rows),
    padToken: config.pad_token_id,
    encoder: stack(
      'encoder',
      (block) => layer(block, 1),
      // Half of the buckets are for keys ahead of the query.
      (distance) =>
        (distance < 0 ? buckets / 2 : 0) + bucketOf(Math.abs(distance), buckets / 2, farthest),
    ),
    decoder: stack(
      'decoder',
      (block) => ({ ...layer(block, 2), cross: attention(`${block}.1`, 'EncDecAttention') }),
      (distance) => bucketOf(distance, buckets, farthest),
    ),
  };
}
