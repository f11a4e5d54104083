import { randomBytes } from 'node:crypto';
import { eq, lt } from 'drizzle-orm';
import type { Config } from '@/backend/config';
import type { Log } from '@/backend/log';
import { createSandbox } from '@/backend/purchases/sandbox';
import { openStore, type Database } from '@/backend/store';
import { rateLimits, secrets } from '@/backend/store/product-tables';
import { createAuth } from './auth';
import { createIdentifier } from './identify';
import { createIdentities } from './identities';
import { createLedgers } from './ledgers';
import { createMeter } from './meter';
import { createRateLimits } from './rate-limits';

const SWEEP_MS = 600_000;

/** The first instance to start makes the secret, and all others read it. */
async function sharedSecret(db: Database): Promise<string> {
  const fresh = { name: 'auth', value: randomBytes(32).toString('base64url') };
  await db.insert(secrets).values(fresh).onConflictDoNothing();
  const [stored = fresh] = await db.select().from(secrets).where(eq(secrets.name, fresh.name));
  return stored.value;
}

async function createAccounts(db: Database, config: Config, log: Log) {
  const secret = config.AUTH_SECRET ?? (await sharedSecret(db));
  const auth = createAuth(db, config, secret);
  const root = config.APP_STORE_ROOT_CERTIFICATE;
  return {
    ...createIdentifier(db, config.sandbox),
    auth,
    identities: createIdentities(db, auth),
    limits: createRateLimits(db, config, secret),
    meter: createMeter(createLedgers(db), log),
    sandbox: createSandbox(db),
    appStore: root
      ? (await import('@/backend/purchases/app-store')).createAppStore(db, config, root)
      : null,
  };
}

export type Accounts = Awaited<ReturnType<typeof openAccounts>>;

export async function openAccounts({ config, log }: { config: Config; log: Log }) {
  const { db, close: closeStore } = await openStore(config, log);
  const sweep = setInterval(() => {
    db.delete(rateLimits)
      .where(lt(rateLimits.expire, new Date()))
      .catch((error: unknown) => log.fault('Clearing rate limits', error));
  }, SWEEP_MS);
  function close() {
    clearInterval(sweep);
    return closeStore();
  }

  try {
    return { ...(await createAccounts(db, config, log)), db, close };
  } catch (error) {
    await close();
    throw error;
  }
}
