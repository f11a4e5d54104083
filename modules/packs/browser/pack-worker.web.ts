import { expose } from 'comlink';
import { env, InferenceSession, Tensor } from 'onnxruntime-web/wasm';
import { createDecoders, SESSION_OPTIONS } from '../data/decoders';
import { readWhole, storage } from '../data/storage.web';
import type { SentenceTask } from '../data/types';

const WASM_URL = `/assets/onnxruntime-${env.versions.web}.wasm`;
env.wasm.numThreads = 1;

/** The runtime is large, so it is fetched with the first pack and not with the app. */
async function cachedRuntime(): Promise<Response> {
  const cache = await caches.open('pack-runtime');
  const kept = await cache.match(WASM_URL);
  if (kept) return kept;
  const response = await fetch(WASM_URL);
  if (response.headers.get('Content-Type') !== 'application/wasm')
    throw new Error('No runtime came.');
  const older = await cache.keys();
  await cache.put(WASM_URL, response.clone());
  await Promise.all(older.map((request) => cache.delete(request)));
  return response;
}

const translate = createDecoders((model) => ({
  Tensor,
  readText: (name) => storage.readText(model[name]),
  async openSession(name) {
    env.wasm.wasmBinary ??= await (await cachedRuntime()).arrayBuffer();
    const session = await InferenceSession.create(
      await (await readWhole(model[name])).arrayBuffer(),
      SESSION_OPTIONS,
    );
    return {
      inputNames: session.inputNames,
      outputNames: session.outputNames,
      release: () => session.release(),
      run: async (feeds) => {
        await letMessagesIn();
        return session.run(feeds as InferenceSession.FeedsType);
      },
    };
  },
}));

/** A run never leaves this thread, so without a pause no later sentence or cancellation would arrive. */
const letMessagesIn = () =>
  new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => resolve(port1.close());
    port2.postMessage(null);
  });

const running = new Map<number, AbortController>();

const packWorker = {
  prepare: async () => void (await cachedRuntime()),
  translate(id: number, task: SentenceTask): Promise<string> {
    const controller = new AbortController();
    running.set(id, controller);
    return translate(task, controller.signal).finally(() => running.delete(id));
  },
  cancel: (id: number) => running.get(id)?.abort(),
};
export type PackWorker = typeof packWorker;

expose(packWorker);
