import { randomBytes } from 'node:crypto';
import { eq, inArray } from 'drizzle-orm';
import { passOnHoldings } from '@/backend/purchases/holdings';
import type { Database } from '@/backend/store';
import { sessions, users } from '@/backend/store/auth-tables';
import { formerIds, ledgers } from '@/backend/store/product-tables';
import type { Person } from '@/core/entitlement';
import { EMPTY_LEDGER, mergeLedgers } from '@/core/usage';
import type { Identity } from '@/schemas/account';
import type { Auth, Proof } from './auth';
import { hashToken, noSession } from './identify';
import type { Caller } from './types';

// A phone may lie in a drawer for years. A session ends by signing out or deleting the account.
const NEVER = new Date('9999-01-01');

async function carryCount(tx: Database, from: Caller, toId: string) {
  const rows = await tx
    .select()
    .from(ledgers)
    .where(inArray(ledgers.userId, [from.userId, toId]))
    .orderBy(ledgers.userId)
    .for('update');
  const [source, target] = [from.userId, toId].map((id) => rows.find((row) => row.userId === id));
  if (!source || !target) return;
  const ledger = mergeLedgers(target.ledger, source.ledger);
  await tx
    .update(ledgers)
    .set({ ledger, revision: target.revision + 1, utcOffset: from.utcOffset })
    .where(eq(ledgers.userId, toId));
}

const deleteUser = (tx: Database, id: string) => tx.delete(users).where(eq(users.id, id));

/** False if another request ended it first. */
async function endSession(tx: Database, { sessionId }: Caller): Promise<boolean> {
  return (await tx.delete(sessions).where(eq(sessions.id, sessionId)).returning()).length > 0;
}

/** An anonymous identity leaves all that it has to its heir. An account keeps its own. */
async function bequeath(tx: Database, caller: Caller, heir: Person) {
  if (caller.email) return;
  await passOnHoldings(tx, caller.userId, heir);
  await tx.update(formerIds).set({ userId: heir.id }).where(eq(formerIds.userId, caller.userId));
  await tx.insert(formerIds).values({ id: caller.userId, userId: heir.id });
  await deleteUser(tx, caller.userId);
}

async function adopt(tx: Database, { token, userId }: Proof, utcOffset = 0): Promise<Identity> {
  const sessionToken = randomBytes(32).toString('base64url');
  await tx
    .update(sessions)
    .set({ token: hashToken(sessionToken), expiresAt: NEVER })
    .where(eq(sessions.token, token));
  await tx
    .insert(ledgers)
    .values({ userId, utcOffset, ledger: EMPTY_LEDGER })
    .onConflictDoNothing();
  return { userId, sessionToken };
}

/** Moves a phone from one identity to the next, each move in one transaction. */
export function createIdentities(db: Database, auth: Auth) {
  async function install(utcOffset: number | undefined) {
    const proof = await auth.anonymous();
    return db.transaction((tx) => adopt(tx, proof, utcOffset));
  }

  const signIn = (proof: Proof, previous: Caller | null, utcOffset: number | undefined) =>
    db.transaction(async (tx) => {
      const identity = await adopt(tx, proof, utcOffset);
      if (previous && (await endSession(tx, previous))) {
        await carryCount(tx, previous, proof.userId);
        await bequeath(tx, previous, { id: proof.userId, anonymous: false });
      }
      return identity;
    });

  /** One session yields one successor, however many requests ask for it at once. */
  async function replace(caller: Caller, end: (tx: Database, heir: Person) => Promise<unknown>) {
    const proof = await auth.anonymous();
    const identity = await db.transaction(async (tx) => {
      if (!(await endSession(tx, caller))) return null;
      const successor = await adopt(tx, proof);
      await carryCount(tx, caller, proof.userId);
      await end(tx, { id: proof.userId, anonymous: true });
      return successor;
    });
    if (identity) return identity;
    await deleteUser(db, proof.userId);
    throw noSession();
  }

  return {
    install,
    signIn,
    signOut: (caller: Caller) => replace(caller, (tx, heir) => bequeath(tx, caller, heir)),
    deleteAndReplace: (caller: Caller) => replace(caller, (tx) => deleteUser(tx, caller.userId)),
    delete: (userId: string) => deleteUser(db, userId),
  };
}
