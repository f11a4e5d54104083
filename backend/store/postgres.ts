import type { MigrationConfig } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Log } from '@/backend/log';
import { openPool } from './pool';

const MIGRATION_LOCK = 7_412_001;
// Under the app's 8 s, so that a database that hangs is reported as `busy`.
const TIMEOUT_MS = 5_000;

/** Instances that start together take turns. The lock ends with the connection. */
async function migrateAlone(connectionString: string, migrations: MigrationConfig) {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: TIMEOUT_MS });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(`Cannot reach the database at DATABASE_URL: ${error.message || error.code}`);
  });
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle(client), migrations);
  } finally {
    await client.end();
  }
}

export async function openPostgres(
  connectionString: string,
  migrations: MigrationConfig,
  log: Log,
) {
  await migrateAlone(connectionString, migrations);
  const timeouts = {
    connectionTimeoutMillis: TIMEOUT_MS,
    query_timeout: TIMEOUT_MS,
    idle_in_transaction_session_timeout: 2 * TIMEOUT_MS,
  };
  return openPool({ connectionString, ...timeouts }, log);
}
