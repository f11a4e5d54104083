import path from 'node:path';
import * as z from 'zod';
import { createHyMtEngine } from '@/backend/engines/llama/hy-mt';
import type { EngineContext } from '@/backend/engines/models';
import { fingerprintOf, readNote, writeNote } from '@/backend/engines/models/files';
import { HY_MT, type TranslationModel } from '@/backend/engines/models/registry';
import { preparing } from '@/backend/engines/models/store';
import type { EngineCheck } from '@/backend/engines/models/types';
import { within } from '@/backend/engines/models/within';
import { createNeuralEngine } from '@/backend/engines/neural';
import { Failure } from '@/backend/failure';
import { ModelPool } from './model-pool';
import { findFault, pairsToCheck } from './self-check';

/** The part of the memory budget that the detector, the photo reader and Apertium take. */
const OTHER_ENGINES_MB = 900;
/** Inside the app's 8 s timeout. */
const CHECK_WAIT_MS = 4_000;
const MAX_INTERRUPTIONS = 5;

const passedSchema = z.object({ version: z.literal(1), fingerprint: z.string() });
const passedNote = (dir: string) => path.join(dir, '.passed.json');
const fingerprint = (model: TranslationModel, dir: string) =>
  fingerprintOf(model.files.map((name) => path.join(dir, name)));

export const isUnavailable = (error: unknown): boolean =>
  error instanceof Failure && error.code === 'model_unavailable';

/** Translation models between the store and the memory budget. None serves before it passes its check. */
export function createCheckedModels({ config, log, models }: EngineContext) {
  const pool = new ModelPool(config.MODEL_MEMORY_MB - OTHER_ENGINES_MB, ({ architecture }, dir) =>
    architecture === 'gguf'
      ? createHyMtEngine(path.join(dir, HY_MT.files[0]))
      : createNeuralEngine({ dir, architecture, log }),
  );
  const trusted = new Map<TranslationModel, Promise<string>>();
  const interruptions = new Map<TranslationModel, number>();
  let closed = false;

  async function reportDamage(model: TranslationModel, symptom?: string) {
    trusted.delete(model);
    pool.unload(model);
    await models.reportDamage(model, symptom);
  }

  async function runCheck(model: TranslationModel, dir: string): Promise<string | undefined> {
    if (closed) throw preparing(1);
    const [lease] = pool.lease([{ model, dir }]);
    try {
      const fault = await findFault(lease!.engine, pairsToCheck(model));
      if (fault) return fault;
    } catch (error) {
      // An engine that dies is only "busy", but one that dies on every try must give way.
      interruptions.set(model, (interruptions.get(model) ?? 0) + 1);
      if (interruptions.get(model) !== MAX_INTERRUPTIONS) throw error;
      interruptions.delete(model);
      return 'its engine kept stopping';
    } finally {
      lease?.release();
    }
    await writeNote(passedNote(dir), { version: 1, fingerprint: await fingerprint(model, dir) });
    return undefined;
  }

  async function checkOnce(model: TranslationModel, dir: string): Promise<string> {
    const passed = await readNote(passedNote(dir), passedSchema);
    if (passed?.fingerprint === (await fingerprint(model, dir))) return dir;
    const fault = await runCheck(model, dir);
    if (!fault) return dir;
    throw new Failure('model_unavailable', `it failed its check: ${fault}`);
  }

  function trust(model: TranslationModel, dir: string): Promise<string> {
    const verdict =
      trusted.get(model) ??
      checkOnce(model, dir).catch(async (error: unknown) => {
        trusted.delete(model);
        if (!isUnavailable(error)) throw error;
        const { message } = error as Failure;
        await reportDamage(model, message);
        // Files that are still there are what the hub sent, so another download would not help.
        if (models.onDisk(model)) models.reject(model, message);
        throw error;
      });
    trusted.set(model, verdict);
    return verdict;
  }

  return {
    pool,
    reportDamage,
    /** The model's folder, or `preparing` while it is downloaded and checked. */
    async open(model: TranslationModel): Promise<string> {
      if (!models.onDisk(model)) trusted.delete(model);
      const dir = await within(CHECK_WAIT_MS, trust(model, await models.open(model)));
      if (!dir) throw preparing(1);
      return dir;
    },
    fetch: async (model: TranslationModel) => trust(model, await models.fetch(model)),
    async check(model: TranslationModel, dir: string): Promise<EngineCheck> {
      const detail = await runCheck(model, dir).catch((error: Error) => error.message);
      pool.unload(model);
      return {
        engine: model.repo,
        ...(detail ? { state: 'failed', detail } : { state: 'passed' }),
      };
    },
    close() {
      closed = true;
      pool.close();
    },
  };
}
export type CheckedModels = ReturnType<typeof createCheckedModels>;
