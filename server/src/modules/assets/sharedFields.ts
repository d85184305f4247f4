import { and, eq, sql, type SQL } from 'drizzle-orm';
import { alias, type PgColumn } from 'drizzle-orm/pg-core';

import { locations, type assets } from '../../database/schema/assets.js';

type Table = typeof assets | typeof locations;

type SummaryFields = Pick<Table, 'description' | 'barcode' | 'status' | 'lat' | 'lon'> & {
  rowstamp: SQL<string>;
};

const container = alias(locations, 'container');

export function selectLocationDescription(
  table: Table,
  locationColumn: PgColumn,
): SQL<string | null> {
  return sql`(
    select ${container.description} from ${locations} ${container}
    where ${and(eq(container.siteId, table.siteId), eq(container.location, locationColumn))})`;
}

export function selectSummaryFields(table: Table): SummaryFields {
  const { description, barcode, status, lat, lon } = table;
  return { description, barcode, status, lat, lon, rowstamp: sql`${table.rowstamp}::text` };
}
