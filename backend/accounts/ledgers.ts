import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '@/backend/store';
import { ledgers } from '@/backend/store/product-tables';
import { EMPTY_LEDGER, type Ledger } from '@/core/usage';

export type Ledgers = ReturnType<typeof createLedgers>;

/** Each user's ledger, changed atomically whatever the number of instances. */
export function createLedgers(db: Database) {
  const isUser = eq(ledgers.userId, sql.placeholder('userId'));
  const select = db.select().from(ledgers).where(isUser).prepare('read_ledger');
  const replace = db
    .update(ledgers)
    .set({
      ledger: sql`${sql.placeholder('json')}::text::jsonb`,
      revision: sql`${ledgers.revision} + 1`,
    })
    .where(and(isUser, eq(ledgers.revision, sql.placeholder('revision'))))
    .returning({ revision: ledgers.revision })
    .prepare('replace_ledger');

  async function tryUntilWritten(userId: string, change: (ledger: Ledger) => Ledger) {
    for (;;) {
      const [row] = await select.execute({ userId });
      const ledger = change(row?.ledger ?? EMPTY_LEDGER);
      // No row: the user signed in or was deleted while this request ran.
      if (!row || ledger === row.ledger) return ledger;
      const json = JSON.stringify(ledger);
      if ((await replace.execute({ userId, json, revision: row.revision })).length) return ledger;
    }
  }

  // One user's changes take turns within an instance, so only instances compete.
  const turns = new Map<string, Promise<unknown>>();
  function change(userId: string, apply: (ledger: Ledger) => Ledger): Promise<Ledger> {
    const run = () => tryUntilWritten(userId, apply);
    const turn = (turns.get(userId) ?? Promise.resolve()).then(run, run);
    turns.set(userId, turn);
    return turn.finally(() => turns.get(userId) === turn && turns.delete(userId));
  }

  const read = async (userId: string) =>
    (await select.execute({ userId }))[0]?.ledger ?? EMPTY_LEDGER;

  return { read, change };
}
