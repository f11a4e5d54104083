import { Admission } from '@/backend/engines/admission';
import { EngineProcess, LARGE_PAGES } from '@/backend/engines/engine-process';
import { busy, translationFailed } from '@/backend/engines/failures';
import { backgroundJob, type Job } from '@/backend/engines/job';
import type { Pair, SentenceEngine } from '@/backend/engines/translation/types';
import { Failure } from '@/backend/failure';
import type { Log } from '@/backend/log';
import type { RunnableFiles } from './model-cache';
import type { NeuralModel } from './model-config';
import type { NeuralPart, NeuralRequest, Sentence } from './protocol';
import { discardBuild, runnableFiles } from './runnable-files';

export { neuralFiles, type NeuralModel } from './model-config';
export { runnableFiles };

export interface NeuralEngine extends SentenceEngine {
  /** The memory that the model takes; 0 while it is not loaded. */
  memoryBytes(): number;
  /** Loads it ahead of the first sentence. */
  load(): Promise<void>;
}

interface Waiting extends Sentence {
  resolve(text: string): void;
  reject(error: unknown): void;
}

// One process runs every model, a step at a time, so that they never fight for cores.
const host = new EngineProcess<NeuralRequest, number, NeuralPart>({
  worker: 'neural',
  env: LARGE_PAGES,
  concurrency: Infinity,
  maxWaiting: Infinity,
});
const loadedIds = new Set<number>();
let nextId = 0;

/** Until it is measured: what a pair model translates in a second on two busy cores. */
const admission = new Admission(1_000);
const COST_PER_CHARACTER = { t5: 1, marian: 1, m2m100: 8 };

export function createNeuralEngine(options: NeuralModel & { log: Log }): NeuralEngine {
  const { log, ...model } = options;
  const gathering = new Map<AbortSignal, Waiting[]>();
  let loading: Promise<{ id: number; files: RunnableFiles }> | undefined;
  let id = nextId++;
  let memoryBytes = 0;

  async function open(mayRebuild = true): Promise<{ id: number; files: RunnableFiles }> {
    const opened = { id, files: await runnableFiles(model) };
    if (opened.id !== id) throw busy();
    loadedIds.add(id);
    try {
      memoryBytes = await host.call(
        { kind: 'translate', ...opened, sentences: [] },
        backgroundJob(),
      );
      return opened;
    } catch (error) {
      if (!mayRebuild || !isUnloadable(error)) throw error;
      log.info(`The model in ${model.dir} did not load. Preparing it again.`);
      unload();
      await discardBuild(model);
      return open(false);
    }
  }

  function load() {
    const attempt = (loading ??= open().catch((error: unknown) => {
      if (loading === attempt) stop();
      if (error instanceof Error && error.cause) log.fault(`Preparing ${model.dir}`, error.cause);
      throw error;
    }));
    return attempt;
  }

  function unload() {
    if (loadedIds.delete(id)) {
      if (loadedIds.size === 0) host.stop();
      else host.call({ kind: 'release', id }, backgroundJob()).catch(() => undefined);
    }
    id = nextId++;
    memoryBytes = 0;
  }

  function stop() {
    loading = undefined;
    unload();
  }

  async function send(waiting: Waiting[], job: Job) {
    const sentences = waiting.map(({ text, pair }) => ({ text, pair }));
    const opened = await load();
    if (opened.id !== id) throw busy();
    try {
      await host.call({ kind: 'translate', ...opened, sentences }, job, ({ index, text }) => {
        if (text !== undefined) return waiting[index]?.resolve(text);
        const failure = opened.id === id ? translationFailed() : busy();
        waiting[index]?.reject(job.signal.reason ?? failure);
      });
    } catch (error) {
      // A restarted process may find the files damaged. The next call then prepares them again.
      if (isUnloadable(error)) stop();
      throw error;
    }
  }

  /** The sentences that a request sends in one turn of the event loop travel as one call. */
  function gather(job: Job): Waiting[] {
    const waiting: Waiting[] = [];
    gathering.set(job.signal, waiting);
    setImmediate(() => {
      gathering.delete(job.signal);
      send(waiting, job).catch((error: unknown) => waiting.forEach(({ reject }) => reject(error)));
    });
    return waiting;
  }

  return {
    translate: (text: string, { source, target }: Pair, job: Job) =>
      admission.run(
        job,
        text.length * COST_PER_CHARACTER[model.architecture],
        () =>
          new Promise<string>((resolve, reject) => {
            const sentence = { text, pair: { source, target }, resolve, reject };
            (gathering.get(job.signal) ?? gather(job)).push(sentence);
          }),
      ),
    load: async () => void (await load()),
    memoryBytes: () => memoryBytes,
    stop,
  };
}

const isUnloadable = (error: unknown) =>
  error instanceof Failure && error.code === 'model_unavailable';
