import { sql, type SQL } from 'drizzle-orm';

import type { Database } from '../../database/client.js';
import { aggregateJsonList, type JsonList } from '../../database/jsonRows.js';
import { isAnyOf } from '../../database/queries.js';
import { formatRecordVersion } from '../records/recordType.js';

/** The manifest entries of one scope, in one bucket. */
interface BucketSummary {
  bucket: number;
  recordCount: number;
  /** 48 bits that change whenever a record enters the bucket, leaves it or changes. */
  checksum: number;
}

export type ScopeManifest = {
  /** Of every bucket that has a record, whichever buckets are listed. */
  bucketSummaries: BucketSummary[];
  entryList: JsonList;
};

interface ManifestSource {
  type: string;
  /** A query for `id`, `version_hash`, `bucket` and `sort_key`. */
  rows: SQL;
  hasUuidKey: boolean;
}

/** `to_json` of a whole row would take twice as long. */
function buildEntrySql({ type, hasUuidKey }: ManifestSource): SQL {
  const quotedId = hasUuidKey ? sql`'"', id, '"'` : sql`to_json(id)`;
  return sql`concat(${`{"type":"${type}","id":`}::text, ${quotedId},
    ',"recordVersion":"', ${formatRecordVersion(sql`version_hash`)}, '","bucket":', bucket, '}')`;
}

/**
 * Lists the entries of `buckets`, or all entries by `sort_key`. It is one statement, so that they
 * agree with the checksums.
 */
export async function selectManifest(
  database: Database,
  source: ManifestSource,
  buckets: number[] | undefined,
): Promise<ScopeManifest> {
  const entry = buildEntrySql(source);
  const sortedEntryList = sql`(
    select ${aggregateJsonList(entry)} from (select * from entries order by sort_key) as sorted)`;
  // With `offset 0` each hash is computed once, and PostgreSQL groups the rows without sorting them.
  const { rows } = await database.execute<ScopeManifest>(sql`
    with entries as (${source.rows} offset 0), summaries as (
      select bucket, count(*) as record_count, bit_xor(version_hash) >> 16 as checksum,
        string_agg(${entry}, ',') filter (where ${isAnyOf(sql`bucket`, buckets ?? [])}) as entry_list
      from entries group by bucket
    )
    select
      coalesce(json_agg(
        json_build_object('bucket', bucket, 'recordCount', record_count, 'checksum', checksum)
      ), '[]') as "bucketSummaries",
      ${buckets ? aggregateJsonList(sql`entry_list`) : sortedEntryList} as "entryList"
    from summaries`);
  return rows[0] as ScopeManifest;
}
