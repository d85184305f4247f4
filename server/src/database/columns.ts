import { sql } from 'drizzle-orm';
import { customType, doublePrecision, integer, numeric, uuid } from 'drizzle-orm/pg-core';

/** An identifier such as `wonum`. It compares bytewise, as it does in SQLite on the device. */
export const code = customType<{ data: string }>({ dataType: () => 'text COLLATE "C"' });

export const INSTANT_SQL_TYPE = 'timestamp (3) with time zone';

/** A point in time with millisecond precision, read and written as an ISO 8601 string. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => INSTANT_SQL_TYPE,
  fromDriver: (value) => new Date(value).toISOString(),
});

/** Hours, a quantity or money, with two decimals. */
export const decimal = () => numeric({ precision: 14, scale: 2, mode: 'number' });

/** The columns of a table that devices download. Needs `CALL track_record_version`. */
export const createRecordColumns = () => ({
  id: uuid().primaryKey().defaultRandom(),
  recordVersion: uuid().notNull().defaultRandom(),
});

export const INITIAL_ROWSTAMP = 1;

/** The columns of a table whose rows users edit. Needs `CALL track_rowstamp`. */
export const createChangeColumns = () => ({
  /** Gets a random value when the row's own fields change. */
  rowstamp: integer().notNull().default(INITIAL_ROWSTAMP),
  /** The username behind the last of those changes; `null` for an import. */
  changedBy: code(),
  changedAt: instant()
    .notNull()
    .default(sql`now()`),
});

export const createCoordinateColumns = () => ({ lat: doublePrecision(), lon: doublePrecision() });
