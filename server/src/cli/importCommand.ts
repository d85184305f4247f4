import { resolve } from 'node:path';

import { Option, type Command } from 'commander';

import { formatNumber } from '../formatNumbers.js';
import { InputError } from '../modules/administration/errors.js';
import type { ImportContext } from '../modules/importExport/context.js';
import { importFile } from '../modules/importExport/importFile.js';
import {
  DATE_ORDERS,
  DECIMAL_SEPARATORS,
  type ImportOptions,
} from '../modules/importExport/importOptions.js';
import type { ImportType } from '../modules/importExport/importType.js';
import { runWithDatabase, type CliContext } from './context.js';
import { formatCounts, formatNotices, formatPasswords, formatProblems } from './formatReport.js';
import { createTypeArgument } from './importTypeArgument.js';

const PROGRESS_STEP_COUNT = 10;
const MIN_PROGRESS_STEP = 100;

type CommandOptions = Omit<ImportOptions, 'path'> & { allErrors?: boolean };

function appendValue(value: string, previousValues: string[] = []): string[] {
  return [...previousValues, value];
}

/** Prints about every tenth of a large import, and nothing for a small one. */
function createProgressPrinter({ printError }: CliContext): ImportContext['reportProgress'] {
  let printedCount = 0;
  return (processedCount, totalCount) => {
    const step = Math.max(MIN_PROGRESS_STEP, totalCount / PROGRESS_STEP_COUNT);
    if (processedCount - printedCount < step || processedCount === totalCount) return;
    printedCount = processedCount;
    printError(`Processed ${formatNumber(processedCount)} of ${formatNumber(totalCount)} records`);
  };
}

async function runImport(
  context: CliContext,
  type: ImportType,
  options: CommandOptions & ImportOptions,
): Promise<void> {
  const report = await runWithDatabase(context, (database) =>
    importFile(database, type, options, createProgressPrinter(context)),
  );
  context.printOutput(formatNotices(report).join('\n'));
  if (report.hasProblems) throw new InputError(formatProblems(report, options.allErrors));
  context.printOutput(
    options.dryRun
      ? `Dry run of ${type.name}: ${formatCounts(report)}. Nothing was saved.`
      : `Imported ${type.name}: ${formatCounts(report)}.`,
  );
  if (report.passwordsByUsername.size > 0) context.printOutput(formatPasswords(report));
}

export function addImportCommand(program: Command, context: CliContext): void {
  program
    .command('import')
    .description('create and update records from a CSV or XLSX file, all or none')
    .addArgument(createTypeArgument())
    .argument('<file>', 'a CSV file in UTF-8, or an .xlsx workbook')
    .option('--site <siteId>', 'the site of the records')
    .option('--sheet <name>', 'the name or number of the sheet in a workbook')
    .option('--map <field=column>', 'read a field from a column (repeatable)', appendValue)
    .option('--default <field=value>', 'fill a field that would be empty (repeatable)', appendValue)
    .option('--translate <field:cell=value>', 'read a cell as a value (repeatable)', appendValue)
    .option('--ignore <column>', 'do not read a column (repeatable)', appendValue)
    .addOption(new Option('--date-order <order>', 'how to read 01/02/2026').choices(DATE_ORDERS))
    .addOption(new Option('--decimal <separator>', 'how to read 1.234').choices(DECIMAL_SEPARATORS))
    .option('--dry-run', 'check the file and count the changes, but save nothing')
    .option('--all-errors', 'list every error, not only the first 20 of each column')
    .action((type: ImportType, file: string, options: CommandOptions) =>
      runImport(context, type, { ...options, path: resolve(context.workingDirectory, file) }),
    );
}
