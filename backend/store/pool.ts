import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Log } from '@/backend/log';

const NAMING = { casing: 'snake_case' } as const;

/** A database on a pool that outlives the loss of any of its connections. */
export function openPool(options: pg.PoolConfig, log: Log) {
  const pool = new pg.Pool(options);
  // Without listeners, a connection that the server drops would end this process.
  pool.on('error', (error) => log.fault('Database connection', error));
  pool.on('connect', (client) => client.on('error', () => undefined));

  const db: NodePgDatabase = drizzle(pool, NAMING);
  // Drizzle's own keeps a connection on which BEGIN failed for ever, and returns one to the pool
  // even if its ROLLBACK timed out, so that later writes would join a transaction that never ends.
  db.transaction = async (work) => {
    const client = await pool.connect().catch((cause: Error) => {
      throw new DrizzleQueryError('connect', [], cause);
    });
    let broken = false;
    try {
      return await drizzle(client, NAMING).transaction(work);
    } catch (error) {
      broken = error instanceof DrizzleQueryError && !(error.cause instanceof pg.DatabaseError);
      throw error;
    } finally {
      client.release(broken);
    }
  };
  return { db, close: () => pool.end() };
}
