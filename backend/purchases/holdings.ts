import { eq, inArray } from 'drizzle-orm';
import type { Caller } from '@/backend/accounts/types';
import { Failure } from '@/backend/failure';
import type { Database } from '@/backend/store';
import { users } from '@/backend/store/auth-tables';
import { holders, subscriptions } from '@/backend/store/product-tables';
import { inherit, type Holders, type Person } from '@/core/entitlement';
import type { StoreRecord } from './store-record';

export interface Holding<Record> {
  record: Record;
  holders: Holders;
}

export const personOf = ({ userId, email }: Caller): Person => ({ id: userId, anonymous: !email });

export const ownedByOther = () =>
  new Failure('owned_by_other', 'This subscription belongs to another account.');

async function readHolders(tx: Database, id: string): Promise<Holders> {
  const rows = await tx
    .select({ id: users.id, anonymous: users.isAnonymous, isOwner: holders.isOwner })
    .from(holders)
    .innerJoin(users, eq(users.id, holders.userId))
    .where(eq(holders.subscriptionId, id))
    .orderBy(holders.position);
  const owner = rows.find((row) => row.isOwner);
  return {
    owner: owner ? { id: owner.id, anonymous: owner.anonymous } : null,
    guests: rows.filter((row) => row !== owner).map((row) => row.id),
  };
}

async function writeHolders(tx: Database, subscriptionId: string, { owner, guests }: Holders) {
  const rows = [...(owner ? [owner.id] : []), ...guests].map((userId, position) => ({
    subscriptionId,
    userId,
    position,
    isOwner: userId === owner?.id,
  }));
  await tx.delete(holders).where(eq(holders.subscriptionId, subscriptionId));
  if (rows.length) await tx.insert(holders).values(rows);
}

/**
 * Changes one subscription and its holders in a transaction, with its row locked. A new one starts
 * as `initial`. If `change` throws, nothing is kept.
 */
export const changeHolding = <Record extends StoreRecord, Result extends Holding<Record>>(
  db: Database,
  { id, initial }: { id: string; initial: Record },
  change: (current: Holding<Record>, tx: Database) => Result | Promise<Result>,
): Promise<Result> =>
  db.transaction(async (tx) => {
    const [row] = await tx
      .insert(subscriptions)
      .values({ id, record: initial })
      .onConflictDoUpdate({ target: subscriptions.id, set: { id } })
      .returning();
    // An id starts with its store's name, so its record is of that store's kind.
    const current = { record: row?.record as Record, holders: await readHolders(tx, id) };
    const result = await change(current, tx);
    await tx.update(subscriptions).set({ record: result.record }).where(eq(subscriptions.id, id));
    if (result.holders !== current.holders) await writeHolders(tx, id, result.holders);
    return result;
  });

export const heldBy = (db: Database, userId: string) =>
  db.select({ id: holders.subscriptionId }).from(holders).where(eq(holders.userId, userId));

export async function passOnHoldings(tx: Database, fromId: string, heir: Person): Promise<void> {
  const held = await tx
    .select({ id: subscriptions.id })
    .from(subscriptions)
    .where(inArray(subscriptions.id, heldBy(tx, fromId)))
    .orderBy(subscriptions.id)
    .for('update');
  for (const { id } of held) {
    await writeHolders(tx, id, inherit(await readHolders(tx, id), fromId, heir));
  }
}
