import { statSync } from 'node:fs';
import type { Job } from '@/backend/engines/job';
import type { RunnableFiles } from '@/backend/engines/neural/model-cache';
import { onNodeRuntime } from '@/backend/engines/neural/node-runtime';
import type { NeuralPart, NeuralRequest } from '@/backend/engines/neural/protocol';
import { serveCalls } from '@/backend/engines/worker-host';
import { Failure } from '@/backend/failure';
import { DecoderError, loadDecoder, type Decoder } from '@/core/decoder';

interface LoadedModel {
  decoder: Decoder;
  memoryBytes: number;
}

/** The runtime repacks the weights as it loads; a full batch's caches come on top. */
const CACHE_BYTES = 60e6;

const models = new Map<number, Promise<LoadedModel>>();

async function load(files: RunnableFiles): Promise<LoadedModel> {
  try {
    const decoder = await loadDecoder(onNodeRuntime(files));
    const fileBytes = Object.values(files).reduce((sum, file) => sum + statSync(file).size, 0);
    return { decoder, memoryBytes: 1.5 * fileBytes + CACHE_BYTES };
  } catch {
    throw new Failure('model_unavailable', 'The translation model could not be loaded.');
  }
}

serveCalls(async (request: NeuralRequest, job: Job, emit: (part: NeuralPart) => void) => {
  if (request.kind === 'release') {
    const model = models.get(request.id);
    models.delete(request.id);
    await (await model)?.decoder.release();
    return 0;
  }
  const loading = models.get(request.id) ?? load(request.files);
  models.set(request.id, loading);
  const { decoder, memoryBytes } = await loading;
  await Promise.all(
    request.sentences.map(async ({ text, pair }, index) => {
      try {
        emit({ index, text: await decoder.translate(text, pair, job) });
      } catch (error) {
        if (!(error instanceof DecoderError)) throw error;
        emit({ index });
      }
    }),
  );
  return memoryBytes;
});
