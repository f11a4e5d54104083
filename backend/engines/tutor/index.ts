import { backgroundJob, type Job } from '@/backend/engines/job';
import type { EngineContext } from '@/backend/engines/models';
import type { EngineCheck, ManagedEngines } from '@/backend/engines/models/types';
import type { Translator } from '@/backend/engines/translation/types';
import { Failure } from '@/backend/failure';
import { languageName, LANGUAGES } from '@/schemas/languages';
import type { Turn, TutorPart, TutorReply, TutorRequest } from '@/schemas/tutor';
import type { Chat } from './chat-server';
import { mergeEdits, reviewOf } from './edits';
import { createLanguageTool } from './language-tool';
import { correctWithModel } from './model-corrections';
import { createNotes } from './notes';
import { conversationPrompt } from './prompts';
import { writeReply } from './reply';
import { createThreads } from './threads';
import { createTutorModel } from './tutor-model';

/** A learner's mistakes often look like their own language, so the detector must be this sure. */
const OWN_LANGUAGE_CONFIDENCE = 0.95;

type Emit = (part: TutorPart) => void;

export interface Tutor extends ManagedEngines {
  abilities(): Promise<{ converses: boolean; languages: string[] }>;
  /** Starts loading a language's rules, while the learner writes a first message. */
  prepare(lang: string): void;
  respond(request: TutorRequest, userId: string, job: Job, emit: Emit): Promise<TutorReply>;
}

export function createTutor(context: EngineContext & { translator: Translator }): Tutor {
  const { config, log, translator } = context;
  const languageTool = createLanguageTool(config.LANGUAGETOOL_URL);
  const model = createTutorModel(context);
  const noteOn = createNotes(translator);
  const threads = createThreads();
  const preparing = new Set<string>();
  const hasRules = (lang: string) => languageTool.languages().includes(lang);

  /** Either engine works without the other, so one that fails is only logged. */
  const giveWay = (engine: string, job: Job) => (error: unknown) => {
    if (error instanceof Failure) log.info(`${engine}: ${error.message}`);
    else if (!job.signal.aborted) log.fault(engine, error);
    return undefined;
  };

  /** Learners also ask for help in their own language, which has nothing to correct. */
  async function isInOwnLanguage({ text }: Turn, { lang, nativeLang }: TutorRequest, job: Job) {
    if (lang === nativeLang) return false;
    const found = await translator.detect(text, [lang], job).catch(() => undefined);
    return found?.detectedLang === nativeLang && found.confidence >= OWN_LANGUAGE_CONFIDENCE;
  }

  async function applyRules(turn: Turn, { lang, nativeLang }: TutorRequest, job: Job, emit: Emit) {
    const found = await languageTool.check(turn, lang, job.signal);
    const findings = await Promise.all(
      found.map(async (one) =>
        lang === nativeLang ? one : { ...one, note: await noteOn(one.kind, nativeLang) },
      ),
    );
    emit({ review: reviewOf(turn.text, mergeEdits(turn.text, findings)) });
    return findings;
  }

  async function converse(chat: Chat, request: TutorRequest, thread: string, job: Job, emit: Emit) {
    const promptOf = (turns: Turn[]) => ({ messages: conversationPrompt(request, turns), thread });
    const turns = await threads.recall(thread, request.messages);
    const reply = await writeReply(chat, request, promptOf(turns), job, (more) => emit({ more }));
    if (!reply) throw new Failure('translation_failed', 'The tutor gave no answer. Try again.');
    if (model.embedded) {
      threads.remember(thread, [...turns, { role: 'tutor', text: reply }], (kept) =>
        chat({ ...promptOf(kept), maxTokens: 1 }, backgroundJob()),
      );
    }
    return reply;
  }

  async function respond(
    request: TutorRequest,
    userId: string,
    job: Job,
    emit: Emit,
  ): Promise<TutorReply> {
    const { lang, messages } = request;
    const turn = messages.at(-1);
    const withoutModel = (error: unknown) => {
      if (error instanceof Failure && error.code === 'model_unavailable' && hasRules(lang)) {
        return giveWay("The tutor's model", job)(error);
      }
      throw error;
    };
    const chat = (await model.inReach()) ? await model.open().catch(withoutModel) : undefined;
    if (!chat && !hasRules(lang)) {
      throw new Failure('unsupported_language', `This server cannot tutor ${languageName(lang)}.`);
    }

    const asksForHelp = turn && (await isInOwnLanguage(turn, request, job));
    const byRules =
      turn && !asksForHelp && hasRules(lang)
        ? applyRules(turn, request, job, emit).catch(giveWay('LanguageTool', job))
        : undefined;
    const reply =
      (chat && (await converse(chat, request, userId, job, emit).catch(withoutModel))) ?? '';
    if (!turn) return { reply, corrections: [] };
    if (asksForHelp) return { reply, corrections: [], unchecked: true };

    // After the reply, which the learner is waiting to read.
    const byModel =
      chat && reply
        ? await correctWithModel(chat, turn, request, job).catch(
            giveWay("The model's corrections", job),
          )
        : undefined;
    const findings = await byRules;
    if (!findings && !byModel) {
      if (reply) return { reply, corrections: [], unchecked: true };
      throw new Failure('model_unavailable', 'The grammar checker is not answering. Try again.');
    }
    // Rules are surer of grammar; the model knows better which word a misspelling meant.
    const ofSpelling = findings?.filter(({ kind }) => kind === 'spelling') ?? [];
    const ofGrammar = findings?.filter(({ kind }) => kind !== 'spelling') ?? [];
    const edits = byModel?.length ? [ofGrammar, byModel, ofSpelling] : [findings ?? []];
    return { reply, ...reviewOf(turn.text, mergeEdits(turn.text, ...edits)) };
  }

  const checkSample = (lang: string) =>
    languageTool.check({ role: 'user', text: 'She have two dogs.' }, lang, backgroundJob().signal);

  async function checkRules(): Promise<EngineCheck> {
    const engine = 'LanguageTool (tutor)';
    if (!hasRules('en'))
      return { engine, state: 'unavailable', detail: 'run npm run setup, or set LANGUAGETOOL_URL' };
    const findings = await checkSample('en').catch(() => []);
    return { engine, state: findings.some(({ fix }) => fix === 'has') ? 'passed' : 'failed' };
  }

  return {
    respond,
    async abilities() {
      const converses = await model.inReach();
      return {
        converses,
        languages: converses ? LANGUAGES.map(({ code }) => code) : languageTool.languages(),
      };
    },
    prepare(lang) {
      if (!hasRules(lang) || preparing.has(lang)) return;
      preparing.add(lang);
      void checkSample(lang)
        .catch(() => undefined)
        .then(() => preparing.delete(lang));
    },
    fetchModels: () => model.fetch(),
    check: () => Promise.all([model.check(), checkRules()]),
    close() {
      model.stop();
      languageTool.stop();
      return Promise.resolve();
    },
  };
}
