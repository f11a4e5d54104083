import type { NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import type { Config } from '@/backend/config';
import type { Log } from '@/backend/log';
import { packagePath } from '@/backend/paths';
import { openEmbedded } from './embedded';
import { openPostgres } from './postgres';

export type Database = PgDatabase<NodePgQueryResultHKT>;

export interface Store {
  db: Database;
  close: () => Promise<void>;
}

export function openStore(
  { DATABASE_URL, DATA_DIR }: Pick<Config, 'DATABASE_URL' | 'DATA_DIR'>,
  log: Log,
): Promise<Store> {
  const migrations = { migrationsFolder: packagePath('backend', 'store', 'migrations') };
  return DATABASE_URL
    ? openPostgres(DATABASE_URL, migrations, log)
    : openEmbedded(DATA_DIR, migrations, log);
}
