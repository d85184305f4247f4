import { and, eq, sql, type SQL } from 'drizzle-orm';
import { alias, type PgColumn } from 'drizzle-orm/pg-core';

import { locations, type assets } from '../../database/schema/assets.js';
import { selectDisplayName } from '../auth/displayName.js';
import type { SessionUser } from '../auth/sessionUser.js';
import { selectRecordVersion } from '../records/recordType.js';

type Table = typeof assets | typeof locations;

type SummaryFields = Pick<Table, 'description' | 'barcode' | 'status' | 'lat' | 'lon'> & {
  rowstamp: SQL<string>;
};

interface DetailFields {
  /** The UUID by which child tables refer to the row. */
  rowId: Table['id'];
  recordVersion: SQL<string>;
  changedByName: SQL<string | null>;
  changedAt: Table['changedAt'];
}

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

export function selectDetailFields(table: Table, user: SessionUser): DetailFields {
  return {
    rowId: table.id,
    recordVersion: selectRecordVersion(table, user),
    changedByName: selectDisplayName(table.changedBy),
    changedAt: table.changedAt,
  };
}
