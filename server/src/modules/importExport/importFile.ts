import { sql, TransactionRollbackError } from 'drizzle-orm';

import type { Database } from '../../database/client.js';
import { applyRows } from './applyRows.js';
import { ChangePlanner } from './ChangePlanner.js';
import { ChangeWriter } from './ChangeWriter.js';
import { createSiteContext, type ImportContext } from './context.js';
import { getInputFields } from './fieldOptions.js';
import { createParentType, findHierarchy } from './hierarchy.js';
import type { ImportOptions } from './importOptions.js';
import { ImportReport } from './ImportReport.js';
import type { ImportType } from './importType.js';
import { runWithIndexCleanup } from './indexCleanup.js';
import { parseDefaults } from './optionValues.js';
import { assertKeyColumns, readSource } from './readSource.js';
import { createRowParser } from './rowParser.js';

/** `context.database` is the import's transaction, and `pool` lends a second connection. */
async function applyFile(pool: Database, context: ImportContext, type: ImportType): Promise<void> {
  const { database, options, report } = context;
  const fields = getInputFields(type);
  const source = await readSource(fields, options, report);

  // Two imports at once would each find a record missing and create it.
  await database.execute(sql`select pg_advisory_xact_lock(hashtext('keyway.import'))`);
  // Compiling costs more than it saves, and a batch must find its rows by index, not by a scan.
  await database.execute(sql`set local jit = off; set local random_page_cost = 1.1`);
  const storedRows = await type.loadRows(context);
  const hierarchy = findHierarchy(fields);
  if (hierarchy) hierarchy.parentField.type = createParentType(hierarchy, source, storedRows);

  const defaults = await parseDefaults(context, fields);
  assertKeyColumns(source, fields, defaults);
  const planner = new ChangePlanner(context, {
    type,
    storedRows,
    defaults,
    hierarchy,
    rules: (await type.createRowRules?.(context)) ?? {},
    parseRow: await createRowParser(context, fields, source),
  });
  const writer = new ChangeWriter(context, type, source.rows.length);
  await runWithIndexCleanup(pool, () => applyRows(planner, writer, source.rows));
}

/** Imports every row of the file or none. A dry run does the same work, then rolls it back. */
export async function importFile(
  pool: Database,
  type: ImportType,
  options: ImportOptions,
  reportProgress: ImportContext['reportProgress'],
): Promise<ImportReport> {
  const report = new ImportReport();
  if (type.isShared && options.site) report.addNotice('These records apply to every site.');
  try {
    await pool.transaction(async (transaction) => {
      const siteContext = await createSiteContext(transaction, options.site);
      await applyFile(pool, { ...siteContext, options, report, reportProgress }, type);
      if (report.hasProblems || options.dryRun) transaction.rollback();
    });
  } catch (error) {
    if (!(error instanceof TransactionRollbackError)) throw error;
  }
  return report;
}
