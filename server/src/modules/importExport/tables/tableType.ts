import { deleteRowsByKey } from '../bulkQueries.js';
import type { ImportType, Row } from '../importType.js';
import { loadTableRows } from './loadTableRows.js';
import { saveTableChanges } from './saveTableChanges.js';
import { getPrimaryKeyNames, type TableMapping } from './tableMapping.js';

type TableTypeDefinition<TypeRow> = TableMapping &
  Omit<ImportType<TypeRow>, 'loadRows' | 'saveChanges' | 'deleteRows'> & { canDelete?: boolean };

/** Defines a type whose records are the rows of one table. */
export function defineTableType<TypeRow extends Row = Row>(
  definition: TableTypeDefinition<TypeRow>,
): ImportType<TypeRow> {
  return {
    ...definition,
    loadRows: (context) => loadTableRows(context, definition) as Promise<TypeRow[]>,
    saveChanges: (context, changes) => saveTableChanges(context, definition, changes),
    deleteRows: definition.canDelete
      ? ({ database }, rows) =>
          deleteRowsByKey(database, definition.table, getPrimaryKeyNames(definition), rows)
      : undefined,
  };
}
