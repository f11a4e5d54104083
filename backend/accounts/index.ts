import { randomBytes } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Config } from '@/backend/config';
import type { Log } from '@/backend/log';
import { createSandbox } from '@/backend/purchases/sandbox';
import { openStore, type Database } from '@/backend/store';
import { secrets } from '@/backend/store/product-tables';
import { createAuth } from './auth';
import { createIdentifier } from './identify';
import { createIdentities } from './identities';
import { createLedgers } from './ledgers';
import { createMeter } from './meter';
import { createRateLimits } from './rate-limits';

/** The first instance to start makes the secret, and all others read it. */
async function sharedSecret(db: Database): Promise<string> {
  const fresh = { name: 'auth', value: randomBytes(32).toString('base64url') };
  await db.insert(secrets).values(fresh).onConflictDoNothing();
  const [stored = fresh] = await db.select().from(secrets).where(eq(secrets.name, fresh.name));
  return stored.value;
}

export type Accounts = Awaited<ReturnType<typeof openAccounts>>;

export async function openAccounts({ config, log }: { config: Config; log: Log }) {
  const clock = () => Date.now();
  const store = await openStore(config, log);
  const { db } = store;
  const secret = config.AUTH_SECRET ?? (await sharedSecret(db));
  const auth = createAuth(db, config, secret);
  return {
    ...store,
    ...createIdentifier(db, config.sandbox, clock),
    auth,
    identities: createIdentities(db, auth),
    limits: createRateLimits(db, config, secret),
    meter: createMeter(createLedgers(db), clock, log),
    sandbox: createSandbox(db, clock),
  };
}
