import { Hono } from 'hono';
import type { Caller, CallerEnv } from '@/backend/accounts/types';
import { Failure } from '@/backend/failure';
import { parseInput, readJson } from '@/backend/middleware/input';
import type { Services } from '@/backend/services';
import type { EntitlementReply } from '@/schemas/entitlement';
import {
  purchaseRequestSchema,
  sandboxEventSchema,
  sandboxPurchaseSchema,
  sandboxQuerySchema,
  storeNotificationSchema,
} from '@/schemas/purchases';

function sandboxRoutes({ accounts: { identify, sandbox } }: Services) {
  return new Hono<CallerEnv>()
    .get('/sandbox/store', identify, async (c) =>
      c.json(await sandbox.view(c.var.caller, parseInput(sandboxQuerySchema, c.req.query()))),
    )
    .post('/sandbox/purchase', identify, async (c) =>
      c.json(await sandbox.pay(c.var.caller, await readJson(c, sandboxPurchaseSchema))),
    )
    .post('/sandbox/events', identify, async (c) =>
      c.json(await sandbox.apply(c.var.caller, await readJson(c, sandboxEventSchema))),
    );
}

export function purchaseRoutes(services: Services) {
  const { identify, requireCaller, meter, sandbox, appStore } = services.accounts;

  // Not `invalid_receipt`: the phone and the store must keep what was paid for, and send it again.
  function requireAppStore() {
    if (appStore) return appStore;
    throw new Failure('busy', 'This server is not set up for App Store purchases yet.');
  }

  const replyFor = async (caller: Caller): Promise<EntitlementReply> => ({
    ...caller.entitlement,
    accountToken: caller.userId,
    usage: await meter.usage(caller),
    serverTime: caller.entitlement.checkedAt,
  });

  const routes = new Hono<CallerEnv>()
    .get('/entitlement', identify, async (c) =>
      c.json(await replyFor(c.var.caller), 200, { 'Cache-Control': 'no-store' }),
    )
    .post('/purchases', identify, async (c) => {
      const request = await readJson(c, purchaseRequestSchema);
      if (request.store === 'app_store') await requireAppStore().purchase(c.var.caller, request);
      else if (services.config.sandbox) await sandbox.purchase(c.var.caller, request);
      else throw new Failure('invalid_receipt', 'This server does not accept sandbox purchases.');
      return c.json(await replyFor(await requireCaller(c)));
    })
    .post('/purchases/app-store/notifications', async (c) => {
      const { signedPayload } = await readJson(c, storeNotificationSchema);
      await requireAppStore().notify(signedPayload);
      return c.json({});
    });
  return services.config.sandbox ? routes.route('/', sandboxRoutes(services)) : routes;
}
