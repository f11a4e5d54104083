import { Hono } from 'hono';
import { createMiddleware } from 'hono/factory';
import type { CallerEnv } from '@/backend/accounts/types';
import { Failure } from '@/backend/failure';
import { knownLanguage, limitChars, readJson } from '@/backend/middleware/input';
import type { Services } from '@/backend/services';
import { cleanText } from '@/core/text';
import {
  MAX_TURN_CHARS,
  prepareTutorSchema,
  tutorRequestSchema,
  type TutorPart,
  type TutorRequest,
} from '@/schemas/tutor';
import { replyInParts } from './reply-in-parts';
import { jobOf } from './translate';

/** Loading a model or a language is slow, and the app has no tutor to fall back on. */
const PATIENCE_MS = 5 * 60_000;
const TURNS_AT_ONCE = 4;
const MAX_CONVERSATION_CHARS = 50_000;

const proOnly = createMiddleware<CallerEnv>((c, next) => {
  if (!c.var.caller.isPro) throw new Failure('pro_required', 'The tutor is part of Pro.');
  return next();
});

function cleaned(request: TutorRequest): TutorRequest {
  const texts = request.messages.map(({ text }) => text);
  limitChars(texts.slice(-1), MAX_TURN_CHARS);
  limitChars(texts, MAX_CONVERSATION_CHARS);
  return {
    ...request,
    lang: knownLanguage(request.lang),
    nativeLang: knownLanguage(request.nativeLang),
    messages: request.messages.map((turn) => ({ ...turn, text: cleanText(turn.text) })),
  };
}

export function tutorRoutes({ accounts: { identify }, tutor, log }: Services) {
  const inFlight = new Set<{ userId: string }>();

  return new Hono<CallerEnv>()
    .post('/tutor/prepare', identify, proOnly, async (c) => {
      tutor.prepare(knownLanguage((await readJson(c, prepareTutorSchema)).lang));
      return c.json({}, 202);
    })
    .post('/tutor', identify, proOnly, async (c) => {
      const request = cleaned(await readJson(c, tutorRequestSchema));
      const turn = { userId: c.var.caller.userId };
      if ([...inFlight].filter(({ userId }) => userId === turn.userId).length >= TURNS_AT_ONCE) {
        throw new Failure('rate_limited', 'Wait for the tutor to answer.', {
          retryAfterSeconds: 2,
        });
      }
      const answer = (emit: (part: TutorPart) => void) =>
        tutor.respond(request, turn.userId, jobOf(c), emit).finally(() => inFlight.delete(turn));
      inFlight.add(turn);
      return replyInParts(c, log, answer, PATIENCE_MS);
    });
}
