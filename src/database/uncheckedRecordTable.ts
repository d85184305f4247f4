import { sql } from 'drizzle-orm';

import type { RecordReference } from '../domain/records/recordKeys';
import type { QueryRunner } from './Database';
import { buildReferencesSql } from './recordQuerySql';
import { manifestEntries, records, uncheckedRecords } from './schema';

/** Has the next refresh compare `references` with the manifests. */
export async function markUnchecked(
  runner: QueryRunner,
  references: RecordReference[],
): Promise<void> {
  await runner.run(
    sql`insert or ignore into ${uncheckedRecords} ${buildReferencesSql(references)}`,
  );
}

/** Deletes the records that are in no manifest, except `retainedReferences`. */
export async function deleteUnlistedRecords(
  runner: QueryRunner,
  retainedReferences: RecordReference[],
): Promise<void> {
  await runner.run(sql`
    delete from ${records} where rowid in (
      select ${records}.rowid
      from (select type, id from ${uncheckedRecords} except ${buildReferencesSql(retainedReferences)})
        cross join ${records} using (type, id)
        left join ${manifestEntries} using (type, id)
      where ${manifestEntries.dataset} is null)`);
}

/** Clears the mark of each record that is stored as every manifest lists it, or is in neither. */
export async function unmarkMatchingRecords(runner: QueryRunner): Promise<void> {
  await runner.run(sql`
    delete from ${uncheckedRecords} where rowid not in (
      select ${uncheckedRecords}.rowid from ${uncheckedRecords}
        left join ${records} using (type, id)
        left join ${manifestEntries} using (type, id)
      where ${records.recordVersion} is not ${manifestEntries.recordVersion})`);
}
