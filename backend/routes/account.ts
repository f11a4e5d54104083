import { Hono, type Context } from 'hono';
import * as z from 'zod';
import { sentOffset } from '@/backend/accounts/identify';
import type { CallerEnv } from '@/backend/accounts/types';
import { readJson } from '@/backend/middleware/input';
import type { Services } from '@/backend/services';
import { providerTokenSchema, signInSchema, signUpSchema, type Account } from '@/schemas/account';
import { usageReportSchema } from '@/schemas/usage';
import { accountPage } from './account-page';
import { purchaseRoutes } from './purchases';

export function accountRoutes(services: Services) {
  const { auth, identities, identify, findCaller, limits, meter } = services.accounts;

  async function prove(c: Context, { creating }: { creating: boolean }) {
    // Picking the shape first lets an error name the field, which a union's error would not.
    const body = await readJson(c, z.looseObject({}));
    if ('provider' in body) return auth.withProvider(await readJson(c, providerTokenSchema));
    if (creating) return auth.signUp(await readJson(c, signUpSchema));
    const credentials = await readJson(c, signInSchema);
    return limits.password(credentials.email, () => auth.signIn(credentials));
  }

  const enter = (how: { creating: boolean }) => async (c: Context) => {
    await limits.signIn(c);
    // A stale token is no reason to refuse: the reply to an earlier try may have been lost.
    const [previous, utcOffset] = [await findCaller(c), sentOffset(c)];
    return c.json(await identities.signIn(await prove(c, how), previous, utcOffset));
  };

  return new Hono<CallerEnv>()
    .post('/auth/anonymous', async (c) => {
      await limits.install(c);
      return c.json(await identities.install(sentOffset(c)));
    })
    .post('/auth/signup', enter({ creating: true }))
    .post('/auth/signin', enter({ creating: false }))
    .post('/auth/signout', identify, async (c) => {
      // Each leaves a row behind, and no sign-in came before to limit it.
      if (!c.var.caller.email) await limits.install(c);
      return c.json(await identities.signOut(c.var.caller));
    })
    .get('/auth/me', identify, (c) => {
      const { userId, email } = c.var.caller;
      return c.json<Account>({ userId, email, providers: auth.providers });
    })
    .delete('/account', identify, async (c) =>
      c.json(await identities.deleteAndReplace(c.var.caller)),
    )
    .post('/usage', identify, async (c) =>
      c.json(await meter.report(c.var.caller, await readJson(c, usageReportSchema))),
    )
    .route('/', accountPage(services))
    .route('/', purchaseRoutes(services));
}
