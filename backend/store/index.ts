import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';
import type { Config } from '@/backend/config';
import type { Log } from '@/backend/log';
import { packagePath } from '@/backend/paths';

export type Database = PgDatabase<PgQueryResultHKT>;

export interface Store {
  db: Database;
  close(): Promise<void>;
}

export async function openStore(
  { DATABASE_URL, DATA_DIR }: Pick<Config, 'DATABASE_URL' | 'DATA_DIR'>,
  log: Log,
): Promise<Store> {
  const migrations = { migrationsFolder: packagePath('backend', 'store', 'migrations') };
  return DATABASE_URL
    ? (await import('./postgres')).openPostgres(DATABASE_URL, migrations, log)
    : (await import('./embedded')).openEmbedded(DATA_DIR, migrations, log);
}
