import type { SentenceEngine } from '@/backend/engines/translation/types';
import { Failure } from '@/backend/failure';
import type { Log } from '@/backend/log';
import type { Architecture, ModelFile } from '@/core/decoder/model';

export interface NeuralModel {
  dir: string;
  architecture: Architecture;
}

export interface NeuralEngine extends SentenceEngine {
  /** Resident memory that its load took; 0 while it is not loaded. */
  memoryBytes(): number;
  /** Loads it ahead of the first sentence. */
  load(): Promise<void>;
}

const COMMON = ['config.json', 'tokenizer.json'];
const STOCK = ['onnx/encoder_model_quantized.onnx', 'onnx/decoder_model_merged_quantized.onnx'];

export const neuralFiles = (architecture: Architecture): string[] =>
  ({
    t5: [...COMMON, 'model.safetensors'],
    marian: [...COMMON, 'target.spm', ...STOCK],
    m2m100: [...COMMON, ...STOCK],
  })[architecture];

const unbuilt = () => Promise.reject(new Failure('model_unavailable', 'No model is loaded.'));

export const createNeuralEngine = (_options: NeuralModel & { log: Log }): NeuralEngine => ({
  translate: unbuilt,
  load: unbuilt,
  memoryBytes: () => 0,
  stop: () => undefined,
});

/** The path of each file that `loadDecoder` needs, built on first need. */
export const runnableFiles = (_model: NeuralModel): Promise<Record<ModelFile, string>> => unbuilt();
