import { Hono } from 'hono';
import * as z from 'zod';
import type { CallerEnv } from '@/backend/accounts/types';
import { knownLanguageOrAuto, limitBody, parseInput } from '@/backend/middleware/input';
import type { Services } from '@/backend/services';
import { AUTO } from '@/schemas/languages';
import { MAX_IMAGE_BYTES, type Recognition } from '@/schemas/recognition';
import { languageTagSchema } from '@/schemas/translation';
import { operationIdSchema } from '@/schemas/usage';
import { replyInParts } from './reply-in-parts';
import { jobOf } from './translate';

const querySchema = z.object({
  lang: languageTagSchema.default(AUTO),
  operationId: z.preprocess((id) => id || undefined, operationIdSchema.optional()),
});

export function recognizeRoutes({ accounts: { identify, meter }, reader, log }: Services) {
  return new Hono<CallerEnv>().post(
    '/recognize',
    identify,
    limitBody(MAX_IMAGE_BYTES),
    async (c) => {
      const query = parseInput(querySchema, c.req.query());
      const lang = knownLanguageOrAuto(query.lang);
      return replyInParts<Recognition>(c, log, (emit) =>
        meter.admitPhoto(c.var.caller, query.operationId, async () => {
          const job = jobOf(c);
          let sent: Recognition | undefined;
          const image = new Uint8Array(await c.req.arrayBuffer());
          return reader
            .read(image, lang, job, (part) => emit((sent = part)))
            .catch((error) => {
              // Hanging up after a part is no failure, so it does not give the reading back.
              if (sent && job.signal.aborted) return sent;
              throw error;
            });
        }),
      );
    },
  );
}
