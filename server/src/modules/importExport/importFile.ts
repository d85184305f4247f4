import { sql, TransactionRollbackError } from 'drizzle-orm';

import type { Database } from '../../database/client.js';
import { createSiteContext, type ImportContext, type ImportOptions } from './context.js';
import { getInputFields } from './fieldOptions.js';
import { createParentType, findHierarchy, sortByDepth } from './hierarchy.js';
import { ImportReport } from './ImportReport.js';
import type { ImportType } from './importType.js';
import { assertKeyColumns, parseDefaults, parseRows } from './parseRows.js';
import { planChanges } from './planChanges.js';
import { readSource } from './readSource.js';

async function applyFile(context: ImportContext, type: ImportType): Promise<void> {
  const { database, options, report } = context;
  const fields = getInputFields(type);
  const source = await readSource(fields, options, report);

  // Two imports at once would each find a record missing and create it.
  await database.execute(sql`select pg_advisory_xact_lock(hashtext('keyway.import'))`);
  const storedRows = await type.loadRows(context);
  const hierarchy = findHierarchy(fields);
  if (hierarchy) hierarchy.parentField.type = createParentType(hierarchy, source, storedRows);

  const defaults = await parseDefaults(context, fields);
  assertKeyColumns(source, fields, defaults);
  const parsedRows = await parseRows(context, fields, source);
  const plan = await planChanges(context, { type, parsedRows, storedRows, defaults });
  const { omittedRows } = plan;
  const allChanges =
    type.expandChanges?.(context, plan.changes, { storedRows, omittedRows }) ?? plan.changes;
  const changes = hierarchy ? sortByDepth(report, hierarchy, allChanges, storedRows) : allChanges;
  for (const change of changes) {
    type.checkRow?.(change, (...problem) => report.addProblem(change.line, ...problem), context);
  }
  await type.checkChanges?.(context, changes);
  if (report.hasProblems) return;

  if (plan.deletedRows.length > 0) await type.deleteRows?.(context, plan.deletedRows);
  if (changes.length > 0) await type.saveChanges(context, changes);
}

/** Imports every row of the file or none. A dry run does the same work, then rolls it back. */
export async function importFile(
  database: Database,
  type: ImportType,
  options: ImportOptions,
  reportProgress: ImportContext['reportProgress'],
): Promise<ImportReport> {
  const report = new ImportReport();
  if (type.isShared && options.site) report.addNotice('These records apply to every site.');
  try {
    await database.transaction(async (transaction) => {
      const siteContext = await createSiteContext(transaction, options.site);
      await applyFile({ ...siteContext, options, report, reportProgress }, type);
      if (report.hasProblems || options.dryRun) transaction.rollback();
    });
  } catch (error) {
    if (!(error instanceof TransactionRollbackError)) throw error;
  }
  return report;
}
