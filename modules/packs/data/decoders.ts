import { loadDecoder, type Decoder, type ModelSource } from '@/core/decoder';
import type { ModelFiles, Runtime } from './types';

/** Two models serve any pair. */
const MAX_MODELS = 2;
const IDLE_MS = 120_000;

/** Quantised decoders fail on some ONNX Runtime releases at higher levels. */
export const SESSION_OPTIONS = {
  graphOptimizationLevel: 'basic',
  enableMemPattern: false,
} as const;

/** Loads each model for its first sentence, and gives the memory back when it lies idle. */
export function createDecoders(sourceOf: (model: ModelFiles) => ModelSource): Runtime['translate'] {
  /** Least recently used first. */
  const loaded = new Map<string, { decoder: Promise<Decoder>; users: number }>();
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  function releaseAllBut(count: number) {
    for (const [key, { decoder, users }] of loaded) {
      if (loaded.size <= count) return;
      if (users > 0) continue;
      loaded.delete(key);
      decoder.then(({ release }) => release()).catch(() => undefined);
    }
  }

  return async ({ model, sentence, pair }, signal) => {
    const key = model['decoder.onnx'].sha256;
    if (!loaded.has(key)) releaseAllBut(MAX_MODELS - 1);
    const entry = loaded.get(key) ?? { decoder: loadDecoder(sourceOf(model)), users: 0 };
    loaded.delete(key);
    loaded.set(key, entry);
    entry.users++;
    try {
      const decoder = await entry.decoder.catch((error: unknown) => {
        loaded.delete(key);
        throw error;
      });
      return await decoder.translate(sentence, pair, { signal });
    } finally {
      entry.users--;
      clearTimeout(idleTimer);
      idleTimer = setTimeout(() => releaseAllBut(0), IDLE_MS);
    }
  };
}
