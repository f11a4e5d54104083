import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { MODEL_FORMAT, type Architecture, type ModelCard } from '@/core/decoder/model';

export interface NeuralModel {
  /** The folder that holds the files named by `neuralFiles`. */
  dir: string;
  architecture: Architecture;
}

export const STOCK_GRAPHS = {
  'encoder.onnx': 'onnx/encoder_model_quantized.onnx',
  'decoder.onnx': 'onnx/decoder_model_merged_quantized.onnx',
};

const WEIGHT_FILES = {
  t5: ['model.safetensors'],
  marian: ['target.spm', ...Object.values(STOCK_GRAPHS)],
  m2m100: Object.values(STOCK_GRAPHS),
};

/** The files to download from the model's repository. */
export const neuralFiles = (architecture: Architecture): string[] => [
  'config.json',
  'tokenizer.json',
  ...WEIGHT_FILES[architecture],
];

export async function readConfig<Config>(dir: string, schema: z.ZodType<Config>): Promise<Config> {
  return schema.parse(JSON.parse(await readFile(path.join(dir, 'config.json'), 'utf8')));
}

const configSchema = z
  .object({
    d_model: z.int(),
    decoder_start_token_id: z.int(),
    eos_token_id: z.int(),
    pad_token_id: z.int(),
  })
  .and(
    z.union([
      z.object({ decoder_layers: z.int(), decoder_attention_heads: z.int() }),
      z.object({ num_layers: z.int(), num_heads: z.int() }),
    ]),
  );

export async function readCard({
  dir,
  architecture,
}: NeuralModel): Promise<Omit<ModelCard, 'graphs'>> {
  const config = await readConfig(dir, configSchema);
  const [layers, heads] =
    'num_layers' in config
      ? [config.num_layers, config.num_heads]
      : [config.decoder_layers, config.decoder_attention_heads];
  return {
    format: MODEL_FORMAT,
    architecture,
    layers,
    heads,
    headSize: config.d_model / heads,
    startToken: config.decoder_start_token_id,
    endToken: config.eos_token_id,
    padToken: config.pad_token_id,
  };
}
