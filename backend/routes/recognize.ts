import { Hono } from 'hono';
import * as z from 'zod';
import type { CallerEnv } from '@/backend/accounts/types';
import { knownLanguageOrAuto, limitBody, parseInput } from '@/backend/middleware/input';
import type { Services } from '@/backend/services';
import { AUTO } from '@/schemas/languages';
import { MAX_IMAGE_BYTES } from '@/schemas/recognition';
import { languageTagSchema } from '@/schemas/translation';
import { operationIdSchema } from '@/schemas/usage';
import { jobOf } from './translate';

const querySchema = z.object({
  lang: languageTagSchema.default(AUTO),
  operationId: z.preprocess((id) => id || undefined, operationIdSchema.optional()),
});

export function recognizeRoutes({ accounts: { identify, meter }, reader }: Services) {
  return new Hono<CallerEnv>().post(
    '/recognize',
    identify,
    limitBody(MAX_IMAGE_BYTES),
    async (c) => {
      const query = parseInput(querySchema, c.req.query());
      const lang = knownLanguageOrAuto(query.lang);
      const read = async () =>
        reader.read(new Uint8Array(await c.req.arrayBuffer()), lang, jobOf(c));
      return c.json(await meter.admitPhoto(c.var.caller, query.operationId, read));
    },
  );
}
