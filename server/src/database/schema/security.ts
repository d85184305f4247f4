import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import type { Grant } from '../../modules/auth/grants.js';
import { code, decimal, instant } from '../columns.js';

export const sites = pgTable('sites', {
  siteId: code().primaryKey(),
  name: text().notNull(),
  timeZone: text().notNull(),
  currency: text().notNull(),
  allowsNegativeBalances: boolean().notNull().default(false),
  /** Renewed by triggers when data that any record may embed changes, such as a user's name. */
  sharedVersion: uuid().notNull().defaultRandom(),
});

export const createSiteReference = () =>
  code()
    .notNull()
    .references(() => sites.siteId);

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    siteId: createSiteReference(),
    /** Lowercase. Also the user's labor code. */
    username: code().notNull().unique(),
    displayName: text().notNull(),
    craft: text(),
    /** `null` for a person who can be assigned work but cannot sign in. */
    passwordHash: text(),
    /** Set while the password is one that an administrator knows, after a reset or an import. */
    mustChangePassword: boolean().notNull().default(false),
    isDisabled: boolean().notNull().default(false),
  },
  (table) => [
    unique('users_site_username').on(table.siteId, table.username),
    check('users_username_lowercase', sql`${table.username} = lower(${table.username})`),
  ],
);

export const createUserReference = () =>
  uuid()
    .notNull()
    .references(() => users.id);

export const securityGroups = pgTable('security_groups', {
  groupId: code().primaryKey(),
  name: text().notNull(),
  /** The largest total that members may approve; `null` for no limit. */
  approvalLimit: decimal(),
});

export const createGroupReference = () =>
  code()
    .notNull()
    .references(() => securityGroups.groupId, { onDelete: 'cascade' });

export const groupGrants = pgTable(
  'group_grants',
  { groupId: createGroupReference(), grant: code().$type<Grant>().notNull() },
  (table) => [primaryKey({ columns: [table.groupId, table.grant] })],
);

export const userGroups = pgTable(
  'user_groups',
  { userId: createUserReference(), groupId: createGroupReference() },
  (table) => [primaryKey({ columns: [table.userId, table.groupId] })],
);

export const sessions = pgTable(
  'sessions',
  { tokenHash: code().primaryKey(), userId: createUserReference(), expiresAt: instant().notNull() },
  (table) => [index('sessions_user').on(table.userId)],
);

/** The store of `LoginLimiter`. rate-limiter-flexible requires these columns, in this order. */
export const loginCounters = pgTable('login_counters', {
  key: code().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
