import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import { selectRows } from './bulkQueries.js';
import type { SiteScope } from './context.js';

/** A table whose records a file names by code. */
export interface Reference {
  /** Completes "is not …", as in "an asset". */
  noun: string;
  /** What to do about a record that does not exist. */
  advice: string;
  table: PgTable & { id?: PgColumn; siteId?: PgColumn };
  code: PgColumn;
  /** A name that may stand for the code if only one record has it. */
  name?: PgColumn;
}

interface ReferencedRecord {
  id: string;
  code: string;
  name: string;
}

export type RecordsByCode = Map<unknown, ReferencedRecord>;

export async function selectReferencedRecords(
  scope: SiteScope,
  { table, code, name = code }: Reference,
): Promise<RecordsByCode> {
  const selection = { id: table.id ?? code, code, name };
  const records = await selectRows<ReferencedRecord>(scope, table, selection);
  return new Map(records.map((record) => [record.code, record]));
}
