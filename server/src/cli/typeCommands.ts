import type { Command } from 'commander';

import { getInputFields, type NamedField } from '../modules/importExport/fieldOptions.js';
import type { ImportType } from '../modules/importExport/importType.js';
import type { CliContext } from './context.js';
import { formatTable } from './formatTable.js';
import { createTypeArgument, IMPORT_TYPES } from './importTypeArgument.js';

function describeField({ name, type, labels = [], isKey, isRequired }: NamedField): string {
  const role = isKey ? ' (key)' : isRequired ? ' (required)' : '';
  const headers = labels.length > 0 ? `\n  Other headers: ${labels.join(', ')}` : '';
  return `${name}${role}: ${type.description}${headers}`;
}

export function addTypeCommands(program: Command, context: CliContext): void {
  program
    .command('types')
    .description('list the types, in the order in which to import them')
    .action(() => {
      const rows = IMPORT_TYPES.map(({ name, description, isShared }) => [
        name,
        isShared ? 'all sites' : 'one site',
        description,
      ]);
      context.printOutput(formatTable(['Type', 'Scope', 'Records'], rows));
    });

  program
    .command('fields')
    .description('list the fields of a type, with their values and recognized headers')
    .addArgument(createTypeArgument())
    .action((type: ImportType) => {
      context.printOutput(getInputFields(type).map(describeField).join('\n'));
    });
}
