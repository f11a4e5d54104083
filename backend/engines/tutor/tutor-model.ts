import { existsSync } from 'node:fs';
import path from 'node:path';
import * as z from 'zod';
import { backgroundJob } from '@/backend/engines/job';
import { createLlamaEngine, type LlamaEngine } from '@/backend/engines/llama';
import type { EngineContext } from '@/backend/engines/models';
import { fingerprintOf, readNote, writeNote } from '@/backend/engines/models/files';
import { GEMMA } from '@/backend/engines/models/registry';
import type { EngineCheck } from '@/backend/engines/models/types';
import { Failure } from '@/backend/failure';
import { createChatServer, type Chat } from './chat-server';
import { mergeEdits, reviewOf } from './edits';
import { correctWithModel } from './model-corrections';

const LLAMA = { contextSize: 8_192, slots: 3, maxWaiting: 8 };
const passedSchema = z.object({ version: z.literal(1), fingerprint: z.string() });

export interface TutorModel {
  embedded: boolean;
  inReach(): Promise<boolean>;
  /** Throws `preparing` while the model downloads, and `model_unavailable` if it cannot be had. */
  open(): Promise<Chat>;
  fetch(): Promise<void>;
  check(): Promise<EngineCheck>;
  stop(): void;
}

/** A model is fit to tutor if it mends a plain mistake. Rejects if the model does not answer. */
async function canTutor(chat: Chat): Promise<boolean> {
  const turn = { role: 'user', text: 'Nosotros tiene dos perros.' } as const;
  const edits = await correctWithModel(
    chat,
    turn,
    { lang: 'es', nativeLang: 'en' },
    backgroundJob(),
  ).catch((error: unknown) => {
    if (error instanceof Failure) throw error;
    return [];
  });
  return /tenemos dos/i.test(reviewOf(turn.text, mergeEdits(turn.text, edits)).correctedText ?? '');
}

async function report(engine: string, chat: Chat): Promise<EngineCheck> {
  const detail = await canTutor(chat).then(
    (fit) => (fit ? undefined : 'it did not correct a plain mistake'),
    (error: Error) => error.message,
  );
  return { engine: `${engine} (tutor)`, state: detail ? 'failed' : 'passed', detail };
}

/** A model that the operator chose serves without a check. */
const named = (name: string, chat: Chat, isThere = () => true): TutorModel => ({
  embedded: false,
  inReach: () => Promise.resolve(isThere()),
  open: () => Promise.resolve(chat),
  fetch: () => Promise.resolve(),
  check: () => report(name, chat),
  stop: () => undefined,
});

function defaultModel({ models }: EngineContext): TutorModel {
  let engine: LlamaEngine | undefined;
  let vetting: Promise<void> | undefined;
  const engineIn = (dir: string) =>
    (engine ??= createLlamaEngine({ ...LLAMA, file: path.join(dir, GEMMA.files[0]) }));

  async function vet(dir: string) {
    const note = path.join(dir, '.tutor-check.json');
    const fingerprint = await fingerprintOf([path.join(dir, GEMMA.files[0])]);
    if ((await readNote(note, passedSchema))?.fingerprint === fingerprint) return;
    if (await canTutor(chatIn(dir))) return writeNote(note, { version: 1, fingerprint });
    engine?.stop();
    models.reject(GEMMA, 'it did not correct a plain mistake');
    throw new Failure('model_unavailable', "The tutor's model failed its check.");
  }

  const chatIn =
    (dir: string): Chat =>
    (request, job, onText) =>
      engineIn(dir)
        .chat(request, job, onText)
        .catch(async (error: unknown) => {
          if (error instanceof Failure && error.code === 'model_unavailable')
            await models.reportDamage(GEMMA);
          throw error;
        });

  return {
    embedded: true,
    inReach: () => models.inReach(GEMMA),
    async open() {
      const dir = await models.open(GEMMA);
      await (vetting ??= vet(dir).finally(() => (vetting = undefined)));
      return chatIn(dir);
    },
    fetch: async () => void (await models.fetch(GEMMA).catch(() => undefined)),
    async check() {
      const dir = models.onDisk(GEMMA);
      if (dir) return report(GEMMA.repo, chatIn(dir));
      const state = (await models.inReach(GEMMA)) ? 'not downloaded' : 'unavailable';
      return { engine: `${GEMMA.repo} (tutor)`, state };
    },
    stop: () => engine?.stop(),
  };
}

export function createTutorModel(context: EngineContext): TutorModel {
  const { TUTOR_SERVER_URL: url, TUTOR_MODEL_FILE: file } = context.config;
  if (url) return named(new URL(url).host, createChatServer(url, context.config));
  if (!file) return defaultModel(context);
  if (!existsSync(file)) context.log.info(`TUTOR_MODEL_FILE does not exist: ${file}`);
  const { chat, stop } = createLlamaEngine({ ...LLAMA, file });
  return { ...named(path.basename(file), chat, () => existsSync(file)), embedded: true, stop };
}
