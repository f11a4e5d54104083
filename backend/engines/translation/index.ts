import path from 'node:path';
import * as z from 'zod';
import { createApertium } from '@/backend/engines/apertium';
import { createDetector } from '@/backend/engines/detection';
import { backgroundJob, type Job } from '@/backend/engines/job';
import type { EngineContext } from '@/backend/engines/models';
import { readNote, writeNote } from '@/backend/engines/models/files';
import { CHECK_SENTENCES } from '@/backend/engines/models/registry';
import { createCheckedModels } from './checked-models';
import { findPairModel } from './pair-model';
import { withRequestTools, type RequestTools } from './request-tools';
import { createRouter, type Router } from './router';
import { coverageOf } from './routes';
import { translateBlocks } from './translate-blocks';
import { detectTyped, translateTyped } from './translate-typed';
import type { Pair, Translator } from './types';
import { createUpkeep } from './upkeep';

const lastPairSchema = z.object({ version: z.literal(1), source: z.string(), target: z.string() });
const NOTE_EVERY_MS = 60_000;

export function createTranslator(context: EngineContext): Translator {
  const { config, models } = context;
  const checked = createCheckedModels(context);
  const apertium = createApertium();
  const detector = createDetector();
  const router = createRouter({ models, checked, apertium });
  const lastPairNote = path.join(config.DATA_DIR, 'last-pair.json');
  let notedAt = 0;
  let warming: Promise<unknown> | undefined;

  const coverage = async () => coverageOf(await router.providersInReach());

  const detectWith = (hints: string[]) => async (texts: string[], job: Job) =>
    detector.detect(texts, { hints, translatable: [...(await coverage()).sources] }, job);

  const open: Router['open'] = async (pair) => {
    const route = await router.open(pair);
    if (Date.now() - notedAt > NOTE_EVERY_MS) {
      notedAt = Date.now();
      await writeNote(lastPairNote, { version: 1, ...pair });
    }
    return route;
  };

  const serve = <Result>(
    hints: string[] = [],
    job: Job,
    work: (tools: RequestTools) => Promise<Result>,
  ) => withRequestTools({ open, detect: detectWith(hints) }, job, work);

  function rehearse({ source, target }: Pair) {
    const [text] = CHECK_SENTENCES[source] ?? ['Hotel'];
    return serve([], backgroundJob(), (tools) =>
      translateTyped(tools, { text, source, target }, () => undefined),
    );
  }

  return {
    ...createUpkeep({ ...context, router, checked, apertium }),
    coverage,
    pairModel: (pair) => findPairModel({ models, checked, router }, pair),
    async warmUp() {
      warming = readNote(lastPairNote, lastPairSchema)
        .then((pair) => pair && rehearse(pair))
        .catch(() => undefined);
      await warming;
    },
    detect: (text, hints, job) => serve(hints, job, (tools) => detectTyped(tools, text)),
    translateText: (request, job, onPart) =>
      serve(request.hints, job, (tools) => translateTyped(tools, request, onPart)),
    translateBlocks: (request, job, onBlock) =>
      serve(request.hints, job, (tools) => translateBlocks(tools, request, onBlock)),
    async close() {
      await warming;
      checked.close();
      apertium.stop();
      detector.stop();
    },
  };
}
