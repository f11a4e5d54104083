import { setMaxListeners } from 'node:events';
import type { Job } from '@/backend/engines/job';
import { translationFailed } from '@/backend/engines/failures';
import { Failure } from '@/backend/failure';
import { translateText, TranslationRejected } from '@/core/text';
import type { Detection } from '@/schemas/translation';
import type { Router, OpenRoute } from './router';
import type { Route } from './routes';
import type { Pair } from './types';

export const NOTHING_DETECTED: Detection = { detectedLang: null, confidence: 0 };

export const languageUnclear = () =>
  new Failure('language_unclear', 'The language is unclear. Choose one.');

export const isSentenceFailure = (error: unknown): boolean =>
  error instanceof Failure && error.code === 'translation_failed';

/** What one request works with. */
export interface RequestTools {
  detect(texts: string[]): Promise<Detection[]>;
  /** Throws if the pair cannot be served now. The route is kept until the request ends. */
  open(pair: Pair): Promise<Route>;
  translate(text: string, pair: Pair, onSentence?: () => void): Promise<string>;
}

/** When `work` ends, by failure too, its sentences that are still in a queue are dropped. */
export async function withRequestTools<Result>(
  {
    open,
    detect,
  }: Pick<Router, 'open'> & { detect(texts: string[], job: Job): Promise<Detection[]> },
  caller: Job,
  work: (tools: RequestTools) => Promise<Result>,
): Promise<Result> {
  const ended = new AbortController();
  const job = { pro: caller.pro, signal: AbortSignal.any([caller.signal, ended.signal]) };
  setMaxListeners(0, job.signal);
  const routes = new Map<string, Promise<OpenRoute>>();

  function routeFor(pair: Pair) {
    const key = `${pair.source}>${pair.target}`;
    const route = routes.get(key) ?? open(pair);
    routes.set(key, route);
    return route;
  }

  async function translate(text: string, pair: Pair, onSentence?: () => void) {
    const route = await routeFor(pair);
    return translateText(text, pair, async (sentence) => {
      const translation = await route.translate(sentence, job);
      onSentence?.();
      return translation;
    }).catch((error: unknown) => {
      throw error instanceof TranslationRejected ? translationFailed() : error;
    });
  }

  try {
    return await work({
      detect: (texts) => detect(texts, job),
      open: async (pair) => (await routeFor(pair)).route,
      translate,
    });
  } finally {
    ended.abort();
    for (const route of routes.values())
      route.then(({ release }) => release()).catch(() => undefined);
  }
}

/** Tells the app which language it was that cannot be translated. */
export const namingDetected =
  ({ detectedLang }: Detection) =>
  (error: unknown): never => {
    if (!(error instanceof Failure) || error.code !== 'unsupported_language' || !detectedLang)
      throw error;
    throw new Failure(error.code, error.message, { detectedLang });
  };
