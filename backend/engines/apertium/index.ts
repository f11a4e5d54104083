import PQueue from 'p-queue';
import { Admission } from '@/backend/engines/admission';
import { busy } from '@/backend/engines/failures';
import type { Job } from '@/backend/engines/job';
import type { Pair, SentenceEngine } from '@/backend/engines/translation/types';
import { Failure } from '@/backend/failure';
import { chainsOf, installedModes, type Mode } from './modes';
import { startPipeline, type Pipeline } from './pipeline';
import { inStatementOrder } from './questions';
import { polishSpanish } from './senses';

/** Enough to keep every stage of a pipeline busy, and few enough for Pro to overtake. */
const IN_FLIGHT = 16;
const USUAL_CHARACTERS_PER_SECOND = 20_000;
/** Pro overtakes the free sentences that came less than this before it, so none waits for ever. */
const PRO_LEAD_MS = 2_000;

export interface Apertium extends SentenceEngine {
  /** The installed pairs, and those through one other language. */
  pairs(): Promise<Pair[]>;
  /** The process group of each running pipeline. */
  pids(): number[];
}

export function createApertium({ modeFolders }: { modeFolders?: string[] } = {}): Apertium {
  const chains = chainsOf(installedModes(modeFolders));
  const running = new Map<Mode, Pipeline>();
  const queue = new PQueue({ concurrency: IN_FLIGHT });
  const admission = new Admission(USUAL_CHARACTERS_PER_SECOND);
  let stops = 0;

  function pipelineFor(mode: Mode) {
    const pipeline = running.get(mode) ?? startPipeline(mode, () => running.delete(mode));
    running.set(mode, pipeline);
    return pipeline;
  }

  async function translate(sentence: string, { source, target }: Pair, job: Job) {
    const chain = chains.find((one) => one.source === source && one.target === target);
    if (!chain) throw new Failure('unsupported_language', 'This pair is not installed.');
    const stopsBefore = stops;
    async function step(mode: Mode, text: string) {
      job.signal.throwIfAborted();
      if (stops !== stopsBefore) throw busy();
      return pipelineFor(mode).translate(text);
    }
    async function work() {
      let text = source === 'en' ? inStatementOrder(sentence) : sentence;
      // A pipeline that was killed while idle is found out only by the next sentence.
      for (const mode of chain?.modes ?? [])
        text = await step(mode, text).catch(() => step(mode, text));
      return target === 'es' ? polishSpanish(text) : text;
    }
    const priority = (job.pro ? PRO_LEAD_MS : 0) - performance.now();
    return admission.run(job, sentence.length, () =>
      queue.add(work, { priority, throwOnTimeout: true }),
    );
  }

  return {
    translate,
    pairs: () => Promise.resolve(chains.map(({ source, target }) => ({ source, target }))),
    pids: () => [...running.values()].flatMap(({ pid }) => pid ?? []),
    stop() {
      stops++;
      for (const pipeline of running.values()) pipeline.stop();
    },
  };
}
