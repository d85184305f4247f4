import { sql, type SQL } from 'drizzle-orm';

import type { SyncRecord } from '../api/types';
import { getRecordReference } from '../domain/records/recordKeys';
import { SEARCH_FIELDS } from '../domain/records/searchText';
import { CODE_FIELDS } from '../domain/scan/codeMatches';
import type { QueryRunner } from './Database';
import { records } from './schema';
import { markUnchecked } from './uncheckedRecordTable';

/** Returns `buildTerm` of the values of a record's fields in `fieldsByType`. */
function buildDerivedSql(
  fieldsByType: Record<string, readonly string[]>,
  buildTerm: (values: string[]) => string,
): SQL {
  const branches = Object.entries(fieldsByType).map(([type, fields]) => {
    const values = fields.map((field) => `data ->> '$.${field}'`);
    return `when '${type}' then ${buildTerm(values)}`;
  });
  return sql.raw(`case type ${branches.join(' ')} end`);
}

const SEARCH_TEXT = buildDerivedSql(SEARCH_FIELDS, (values) =>
  values.length > 0 ? `lower(concat_ws(' ', ${values.join(', ')}))` : `''`,
);
const FIRST_CODE = buildDerivedSql(CODE_FIELDS, ([value]) => `upper(trim(${value}))`);
const SECOND_CODE = buildDerivedSql(CODE_FIELDS, ([, value = 'null']) => `upper(trim(${value}))`);

/**
 * Keeps SQLite from flattening a subquery, and so from computing its columns again for each use.
 * Unlike `materialized`, it needs no temporary table.
 */
const EVALUATE_ONCE = sql`limit -1 offset 0`;

/**
 * Stores the `records` of each of `jsonBodies` with one statement. SQLite does all the parsing, which
 * would block the JavaScript thread for most of a download. A stored manifest must list the records.
 */
export async function upsertRecordBodies(runner: QueryRunner, jsonBodies: string[]): Promise<void> {
  const elementQueries = jsonBodies.map(
    (json) => sql`select jsonb(value) as element from json_each(${json}, '$.records')`,
  );
  await runner.run(sql`
    with elements as (${sql.join(elementQueries, sql` union all `)} ${EVALUATE_ONCE}), input as (
      select element ->> '$.type' as type, jsonb_extract(element, '$.data') as data
      from elements ${EVALUATE_ONCE})
    insert into ${records} (type, id, record_version, search_text, first_code, second_code, data)
    select type, data ->> '$.id', data ->> '$.recordVersion',
      coalesce(${SEARCH_TEXT}, ''), ${FIRST_CODE}, ${SECOND_CODE}, data
    from input where true
    on conflict do update set
      record_version = excluded.record_version,
      search_text = excluded.search_text,
      first_code = excluded.first_code,
      second_code = excluded.second_code,
      data = excluded.data
    where record_version <> excluded.record_version`);
}

/** Stores copies that no manifest need list, and returns how many were new or different. */
export async function upsertRecords(
  runner: QueryRunner,
  serverCopies: SyncRecord[],
): Promise<number> {
  await upsertRecordBodies(runner, [JSON.stringify({ records: serverCopies })]);
  const [changedCount] = await runner.get<[number]>(sql`select changes()`);
  if (changedCount > 0) await markUnchecked(runner, serverCopies.map(getRecordReference));
  return changedCount;
}
