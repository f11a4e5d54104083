import { randomBytes } from 'node:crypto';
import { eq, inArray } from 'drizzle-orm';
import { passOnHoldings } from '@/backend/purchases/holdings';
import type { Database } from '@/backend/store';
import { sessions, users } from '@/backend/store/auth-tables';
import { formerIds, ledgers } from '@/backend/store/product-tables';
import { EMPTY_LEDGER, mergeLedgers } from '@/core/usage';
import type { Identity } from '@/schemas/account';
import type { Auth, Proof } from './auth';
import { hashToken } from './identify';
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

/** An anonymous identity leaves all that it has to its heir. An account only loses this session. */
async function leave(tx: Database, caller: Caller, heir: { id: string; anonymous: boolean }) {
  if (caller.email) return tx.delete(sessions).where(eq(sessions.id, caller.sessionId));
  await passOnHoldings(tx, caller.userId, heir);
  await tx.update(formerIds).set({ userId: heir.id }).where(eq(formerIds.userId, caller.userId));
  await tx.insert(formerIds).values({ id: caller.userId, userId: heir.id }).onConflictDoNothing();
  return deleteUser(tx, caller.userId);
}

/** Moves a phone from one identity to the next, each move in one transaction. */
export function createIdentities(db: Database, auth: Auth) {
  const adopt = (
    { token, userId }: Proof,
    previous?: Caller | null,
    end?: (tx: Database, previous: Caller) => Promise<unknown>,
  ) =>
    db.transaction(async (tx): Promise<Identity> => {
      const sessionToken = randomBytes(32).toString('base64url');
      const hash = hashToken(sessionToken);
      await tx
        .update(sessions)
        .set({ token: hash, expiresAt: NEVER })
        .where(eq(sessions.token, token));
      await tx.insert(ledgers).values({ userId, ledger: EMPTY_LEDGER }).onConflictDoNothing();
      if (previous) {
        await carryCount(tx, previous, userId);
        await end?.(tx, previous);
      }
      return { userId, sessionToken };
    });

  return {
    install: async () => adopt(await auth.anonymous()),
    signIn: (proof: Proof, previous: Caller | null) =>
      adopt(proof, previous, (tx, from) => leave(tx, from, { id: proof.userId, anonymous: false })),
    async signOut(caller: Caller) {
      const proof = await auth.anonymous();
      return adopt(proof, caller, (tx) => leave(tx, caller, { id: proof.userId, anonymous: true }));
    },
    deleteAndReplace: async (caller: Caller) =>
      adopt(await auth.anonymous(), caller, (tx) => deleteUser(tx, caller.userId)),
    delete: (userId: string) => deleteUser(db, userId),
  };
}
