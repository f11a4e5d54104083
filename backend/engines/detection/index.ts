import { EngineProcess } from '@/backend/engines/engine-process';
import type { Job } from '@/backend/engines/job';
import { sampleOf } from '@/core/detection';
import { findLanguage } from '@/schemas/languages';
import type { Detection } from '@/schemas/translation';
import type { ClassifierName, Scores } from './classifiers';
import { combine, type Prior } from './combine';

export type { Prior };

export interface Detector {
  detect(texts: string[], prior: Prior, job: Job): Promise<Detection[]>;
  stop(): void;
}

/** From here on eld would not change the answer. */
const SURE = 0.97;

const classifier = (name: ClassifierName) =>
  new EngineProcess<string[], Scores[]>({
    worker: 'detection',
    args: [name],
    concurrency: 8,
    maxWaiting: 500,
  });

/** eld takes seconds to load, so it has a process of its own and clear text never waits for it. */
export function createDetector(): Detector {
  const [fastText, eld] = [classifier('fastText'), classifier('eld')];

  async function detect(texts: string[], given: Prior, job: Job) {
    if (eld.pid === undefined) eld.call([], job).catch(() => undefined);
    const prior = { ...given, hints: given.hints.flatMap((tag) => findLanguage(tag)?.code ?? []) };
    const samples = texts.map(sampleOf);
    const first = await fastText.call(
      samples.map(({ text }) => text),
      job,
    );
    const detections = samples.map((sample, at) =>
      combine(sample, { fastText: first[at] ?? {} }, prior),
    );

    const open = samples.flatMap((sample, at) =>
      sample.candidates.length > 1 && (detections[at]?.confidence ?? 0) < SURE
        ? { sample, at }
        : [],
    );
    if (open.length === 0) return detections;
    const second = await eld.call(
      open.map(({ sample }) => sample.text),
      job,
    );
    open.forEach(({ sample, at }, nth) => {
      detections[at] = combine(sample, { fastText: first[at] ?? {}, eld: second[nth] }, prior);
    });
    return detections;
  }

  return { detect, stop: () => [fastText, eld].forEach((child) => child.stop()) };
}
