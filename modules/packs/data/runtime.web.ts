import { wrap, type Remote } from 'comlink';
import type { PackWorker } from '../browser/pack-worker.web';
import type { Runtime } from './types';

let running: { worker: Remote<PackWorker>; crashed: Promise<never> } | undefined;
let nextId = 0;

function start() {
  const worker = new Worker('/pack-worker.js', { type: 'module' });
  const crashed = new Promise<never>((_, reject) => {
    worker.onerror = () => {
      worker.terminate();
      running = undefined;
      reject(new Error('The offline engine stopped.'));
    };
  });
  return { worker: wrap<PackWorker>(worker), crashed };
}

function call<Result>(work: (worker: Remote<PackWorker>) => Promise<Result>): Promise<Result> {
  const { worker, crashed } = (running ??= start());
  return Promise.race([work(worker), crashed]);
}

export const runtime: Runtime = {
  async prepare() {
    // Asks the browser not to clear the packs when the disk fills up.
    void navigator.storage.persist();
    await call((worker) => worker.prepare());
  },
  translate: (task, signal) =>
    call((worker) => {
      const id = nextId++;
      const cancel = () => void worker.cancel(id);
      signal.addEventListener('abort', cancel);
      return worker.translate(id, task).finally(() => signal.removeEventListener('abort', cancel));
    }),
};
