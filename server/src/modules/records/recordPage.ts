import type { z } from '@hono/zod-openapi';
import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { sortBy } from 'es-toolkit';

import { fetchPage, type Page, type pageQuerySchema, type SortOrder } from '../../http/paging.js';
import type { UserContext } from '../auth/sessionUser.js';
import type { RecordData, RecordType } from './recordType.js';

interface RecordPageSource<Data extends RecordData> {
  recordType: RecordType<Data>;
  table: PgTable;
  /** The column that holds the `id` of a record. */
  idColumn: PgColumn;
  where: SQL | undefined;
  sortOrder: SortOrder;
}

/** Like `fetchPage`, for a list whose items are whole records with their children. */
export async function fetchRecordPage<Data extends RecordData>(
  context: UserContext,
  { recordType, idColumn, ...source }: RecordPageSource<Data>,
  query: z.infer<typeof pageQuerySchema>,
): Promise<Page<Data>> {
  const fields = { id: sql<string>`${idColumn}` };
  const page = await fetchPage(context.database, { ...source, fields }, query);
  const ids = page.items.map(({ id }) => id);
  const records = await recordType.loadRecords(context, ids);
  return { ...page, items: sortBy(records, [({ id }) => ids.indexOf(id)]) };
}
