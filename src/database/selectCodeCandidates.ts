import { or, sql } from 'drizzle-orm';

import type { SyncRecord } from '../api/types';
import { CODE_FIELDS } from '../domain/scan/codeMatches';
import { normalizeCode } from '../domain/scan/codes';
import type { QueryRunner } from './Database';
import { records } from './schema';

/** Returns a superset of the stored records that have `code`. */
export async function selectCodeCandidates(
  runner: QueryRunner,
  code: string,
): Promise<SyncRecord[]> {
  // LIKE ignores the case of ASCII letters only, so every other character becomes a wildcard.
  const pattern = normalizeCode(code)
    .replace(/^[0 ]+/, '')
    .replace(/[^A-Z0-9]/gu, '_');
  const conditions = Object.entries(CODE_FIELDS).flatMap(([type, fields]) =>
    fields.map(
      (field) =>
        sql`(${records.type} = ${type} and ltrim(rtrim(${records.data} ->> ${field}), '0 ') like ${pattern})`,
    ),
  );
  const rows = await runner
    .select({ type: records.type, data: records.data })
    .from(records)
    .where(or(...conditions));
  return rows as SyncRecord[];
}
