import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import type { StoreRecord } from '@/backend/purchases/store-record';
import type { Ledger } from '@/core/usage';
import { instant, userReference } from './auth-tables';

export const ledgers = pgTable('ledgers', {
  userId: userReference().primaryKey(),
  ledger: jsonb().$type<Ledger>().notNull(),
  /** A write names the revision that it read, and is refused if there is a newer one. */
  revision: integer().notNull().default(0),
  utcOffset: smallint().notNull().default(0),
});

export const subscriptions = pgTable('subscriptions', {
  id: text().primaryKey(),
  record: jsonb().$type<StoreRecord>().notNull(),
});

export const holders = pgTable(
  'holders',
  {
    userId: userReference(),
    subscriptionId: text()
      .notNull()
      .references(() => subscriptions.id, { onDelete: 'cascade' }),
    isOwner: boolean().notNull(),
    position: smallint().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.subscriptionId] }),
    index().on(table.subscriptionId),
  ],
);

/** Anonymous ids that became another user. A store may still name them in its notifications. */
export const formerIds = pgTable(
  'former_ids',
  { id: uuid().primaryKey(), userId: userReference() },
  (table) => [index().on(table.userId)],
);

export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull(),
  expire: instant(),
});

export const secrets = pgTable('secrets', {
  name: text().primaryKey(),
  value: text().notNull(),
});
