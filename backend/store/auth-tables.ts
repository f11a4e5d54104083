import { boolean, index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

// The tables and field names that better-auth expects.

export const instant = () => timestamp({ withTimezone: true });

const common = () => ({
  id: uuid().primaryKey(),
  createdAt: instant().notNull().defaultNow(),
  updatedAt: instant().notNull().defaultNow(),
});

export const users = pgTable('users', {
  ...common(),
  name: text().notNull(),
  email: text().notNull().unique(),
  emailVerified: boolean().notNull().default(false),
  image: text(),
  isAnonymous: boolean().notNull().default(false),
});

export const userReference = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const sessions = pgTable(
  'sessions',
  {
    ...common(),
    userId: userReference(),
    /** The hash of the bearer token, which is itself never stored. */
    token: text().notNull().unique(),
    expiresAt: instant().notNull(),
    ipAddress: text(),
    userAgent: text(),
  },
  (table) => [index().on(table.userId)],
);

export const accounts = pgTable(
  'accounts',
  {
    ...common(),
    userId: userReference(),
    accountId: text().notNull(),
    providerId: text().notNull(),
    password: text(),
    accessToken: text(),
    refreshToken: text(),
    idToken: text(),
    accessTokenExpiresAt: instant(),
    refreshTokenExpiresAt: instant(),
    scope: text(),
  },
  (table) => [index().on(table.userId), index().on(table.providerId, table.accountId)],
);

export const verifications = pgTable('verifications', {
  ...common(),
  identifier: text().notNull(),
  value: text().notNull(),
  expiresAt: instant().notNull(),
});
