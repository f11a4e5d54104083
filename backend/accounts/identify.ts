import { createHash } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import type { Context, MiddlewareHandler } from 'hono';
import { Failure } from '@/backend/failure';
import { entitlementFrom } from '@/backend/purchases/store-record';
import type { Database } from '@/backend/store';
import { sessions, users } from '@/backend/store/auth-tables';
import { holders, ledgers, subscriptions } from '@/backend/store/product-tables';
import { utcOffsetSchema } from '@/schemas/usage';
import type { Caller, CallerEnv } from './types';

export const hashToken = (token: string): string =>
  createHash('sha256').update(token).digest('base64url');

export const noSession = () =>
  new Failure('unauthorized', 'This session is not valid. Sign in again.');

export function sentOffset(c: Context): number | undefined {
  const header = c.req.header('X-Utc-Offset');
  if (!header) return undefined;
  const offset = utcOffsetSchema.safeParse(header);
  if (offset.success) return offset.data || 0;
  throw new Failure('bad_request', 'X-Utc-Offset must be whole minutes, from -720 to 840.');
}

export function createIdentifier(db: Database, sandbox: boolean) {
  // One indexed query and no cache, so a sign-out or refund holds at once on every instance.
  const findSession = db
    .select({
      sessionId: sessions.id,
      userId: users.id,
      email: users.email,
      anonymous: users.isAnonymous,
      utcOffset: ledgers.utcOffset,
      record: subscriptions.record,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .innerJoin(ledgers, eq(ledgers.userId, sessions.userId))
    .leftJoin(holders, eq(holders.userId, sessions.userId))
    .leftJoin(subscriptions, eq(subscriptions.id, holders.subscriptionId))
    .where(eq(sessions.token, sql.placeholder('hash')))
    .prepare('find_session');

  async function findCaller(c: Context): Promise<Caller | null> {
    const token = /^Bearer +(\S+)$/i.exec(c.req.header('Authorization') ?? '')?.[1];
    const rows = token ? await findSession.execute({ hash: hashToken(token) }) : [];
    const [row] = rows;
    if (!row) return null;

    const { sessionId, userId } = row;
    const utcOffset = sentOffset(c) ?? row.utcOffset;
    if (utcOffset !== row.utcOffset) {
      await db.update(ledgers).set({ utcOffset }).where(eq(ledgers.userId, userId));
    }
    const records = rows.flatMap(({ record }) =>
      record && (sandbox || record.store !== 'sandbox') ? record : [],
    );
    const entitlement = entitlementFrom(records, Date.now());
    const email = row.anonymous ? null : row.email;
    return { sessionId, userId, email, utcOffset, entitlement, isPro: entitlement.isPro };
  }

  async function requireCaller(c: Context): Promise<Caller> {
    const caller = await findCaller(c);
    if (!caller) throw noSession();
    return caller;
  }

  const identify: MiddlewareHandler<CallerEnv> = async (c, next) => {
    c.set('caller', await requireCaller(c));
    await next();
  };

  return { findCaller, requireCaller, identify };
}
