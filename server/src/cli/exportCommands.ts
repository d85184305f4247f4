import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

import type { Command } from 'commander';

import { formatCount } from '../formatNumbers.js';
import { InputError } from '../modules/administration/errors.js';
import { exportRows } from '../modules/importExport/exportRows.js';
import { formatCsv } from '../modules/importExport/files/csv.js';
import type { OutputRow } from '../modules/importExport/files/table.js';
import { writeTableFile } from '../modules/importExport/files/tableFile.js';
import type { ImportType } from '../modules/importExport/importType.js';
import { runWithDatabase, type CliContext } from './context.js';
import { createTypeArgument } from './importTypeArgument.js';

interface Destination {
  file?: string;
  overwrite?: boolean;
}

async function writeRows(
  { printOutput, workingDirectory }: CliContext,
  type: ImportType,
  rows: OutputRow[],
  { file, overwrite }: Destination,
): Promise<void> {
  const table = [Object.keys(type.fields), ...rows];
  if (file === undefined) return printOutput(formatCsv(table));
  const path = resolve(workingDirectory, file);
  if (existsSync(path) && !overwrite) {
    throw new InputError(`${path} exists. Choose another name, or add --overwrite.`);
  }
  await writeTableFile(path, table);
  printOutput(`Wrote the header and ${formatCount(rows.length, 'row')} to ${path}.`);
}

export function addExportCommands(program: Command, context: CliContext): void {
  const addFileCommand = (name: string): Command =>
    program
      .command(name)
      .addArgument(createTypeArgument())
      .argument('[file]', 'a .csv or .xlsx file (default: CSV on standard output)')
      .option('--overwrite', 'replace the file if it exists');

  addFileCommand('export')
    .description('write the records of a type in the format that import reads')
    .option('--site <siteId>', 'the site of the records')
    .action(
      async (
        type: ImportType,
        file: string | undefined,
        options: Destination & { site?: string },
      ) => {
        const rows = await runWithDatabase(context, (database) =>
          exportRows(database, type, options.site),
        );
        await writeRows(context, type, rows, { ...options, file });
      },
    );

  addFileCommand('template')
    .description('write an empty file with the columns of a type')
    .action((type: ImportType, file: string | undefined, options: Destination) =>
      writeRows(context, type, [], { ...options, file }),
    );
}
