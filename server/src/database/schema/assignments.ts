import { sql } from 'drizzle-orm';
import { check, date, pgTable, primaryKey, smallint, text } from 'drizzle-orm/pg-core';

import { code, decimal } from '../columns.js';
import { createSiteReference, users } from './security.js';

const createPersonColumns = () => ({
  siteId: createSiteReference(),
  username: code()
    .notNull()
    .references(() => users.username),
});

/** The hours that a person works on a day of the week. A day without a row is a day off. */
export const shifts = pgTable(
  'shifts',
  {
    ...createPersonColumns(),
    /** ISO 8601: 1 is Monday and 7 is Sunday. */
    weekday: smallint().notNull(),
    hours: decimal().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.siteId, table.username, table.weekday] }),
    check('shifts_weekday_range', sql`${table.weekday} between 1 and 7`),
    check('shifts_hours_range', sql`${table.hours} between 0 and 24`),
  ],
);

export const absences = pgTable(
  'absences',
  {
    ...createPersonColumns(),
    date: date().notNull(),
    /** `null` for the whole shift. */
    hours: decimal(),
    reason: text(),
  },
  (table) => [
    primaryKey({ columns: [table.siteId, table.username, table.date] }),
    check('absences_hours_range', sql`${table.hours} > 0 and ${table.hours} <= 24`),
  ],
);
