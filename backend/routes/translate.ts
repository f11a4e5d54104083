import { Hono, type Context } from 'hono';
import type { CallerEnv } from '@/backend/accounts/types';
import type { Job } from '@/backend/engines/job';
import {
  knownLanguage,
  knownLanguageOrAuto,
  limitChars,
  readJson,
} from '@/backend/middleware/input';
import type { Services } from '@/backend/services';
import { findLanguage } from '@/schemas/languages';
import { MAX_PHOTO_CHARS, MAX_TEXT_CHARS, SILENCE_TIMEOUT_MS } from '@/schemas/limits';
import {
  blocksRequestSchema,
  detectRequestSchema,
  translateRequestSchema,
  type TranslatedBlock,
  type TranslatePart,
} from '@/schemas/translation';
import { replyInParts, wantsParts } from './reply-in-parts';

export const jobOf = (c: Context<CallerEnv>): Job => ({
  signal: c.req.raw.signal,
  pro: c.var.caller.isPro,
});

const knownHints = (hints: string[] = []) => hints.flatMap((tag) => findLanguage(tag)?.code ?? []);

const withKnownLanguages = <Body extends { source: string; target: string; hints?: string[] }>(
  body: Body,
): Body => ({
  ...body,
  source: knownLanguageOrAuto(body.source),
  target: knownLanguage(body.target),
  hints: knownHints(body.hints),
});

/** Blocks show as they arrive, so whoever hangs up after one has had a result, unless it timed out. */
function watchDelivery(c: Context, emit: (block: TranslatedBlock) => void) {
  const { signal } = c.req.raw;
  let translated = false;
  let sentAt = 0;
  return {
    send(block: TranslatedBlock) {
      if (signal.aborted || !wantsParts(c)) return;
      translated ||= !block.unchanged;
      sentAt = Date.now();
      emit(block);
    },
    leftWithResult: () => signal.aborted && translated && Date.now() - sentAt < SILENCE_TIMEOUT_MS,
  };
}

export function translateRoutes({ accounts: { identify, meter }, translator, log }: Services) {
  return new Hono<CallerEnv>()
    .post('/detect', identify, async (c) => {
      const { text, hints } = await readJson(c, detectRequestSchema);
      limitChars([text], MAX_TEXT_CHARS);
      return c.json(await translator.detect(text, knownHints(hints), jobOf(c)));
    })
    .post('/translate', identify, async (c) => {
      const request = withKnownLanguages(await readJson(c, translateRequestSchema));
      const texts = [request.text];
      limitChars(texts, MAX_TEXT_CHARS);
      const job = jobOf(c);
      const operation = { operationId: request.operationId, texts, signal: job.signal };
      return replyInParts<TranslatePart>(c, log, (emit) =>
        meter.spend(c.var.caller, operation, () => translator.translateText(request, job, emit)),
      );
    })
    .post('/translate/blocks', identify, async (c) => {
      const request = withKnownLanguages(await readJson(c, blocksRequestSchema));
      const texts = request.blocks.map(({ text }) => text);
      limitChars(texts, MAX_PHOTO_CHARS);
      const job = jobOf(c);
      return replyInParts<TranslatedBlock>(c, log, (emit) => {
        const { send, leftWithResult } = watchDelivery(c, emit);
        const { operationId } = request;
        const operation = { operationId, texts, signal: job.signal, leftWithResult };
        return meter.spend(c.var.caller, operation, () =>
          translator.translateBlocks(request, job, send),
        );
      });
    });
}
