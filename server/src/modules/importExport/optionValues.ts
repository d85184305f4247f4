import { identity } from 'es-toolkit';

import { InputError } from '../administration/errors.js';
import type { ImportContext } from './context.js';
import { parseFieldArguments, type NamedField } from './fieldOptions.js';
import type { Cell } from './files/table.js';
import type { Row } from './importType.js';
import { normalizeCode } from './values/text.js';
import { getCellText, InvalidValue, quoteCell } from './values/valueType.js';

/** Returns the values of `--default`. */
export async function parseDefaults(context: ImportContext, fields: NamedField[]): Promise<Row> {
  const usage = '--default field=value';
  const defaults: Row = {};
  for (const { field, text } of parseFieldArguments(fields, { usage }, context.options.default)) {
    const parseCell = await field.type.createParser(context, () => [text]);
    const value = text ? parseCell(text) : new InvalidValue('is empty.');
    if (value instanceof InvalidValue) {
      throw new InputError(`--default ${field.name}: ${quoteCell(text)} ${value.reason}`);
    }
    defaults[field.name] = value;
  }
  return defaults;
}

/** Returns a function that applies `--translate` to a cell of `field`. */
export function createTranslator(
  { options }: ImportContext,
  fields: NamedField[],
  field: NamedField,
): (cell: Cell) => Cell | null {
  const syntax = { usage: '--translate field:cell=value', separator: ':' };
  const translations = new Map(
    parseFieldArguments(fields, syntax, options.translate)
      .filter((argument) => argument.field === field)
      .map(({ text }) => text.split(/=(.*)/s))
      .map(([cellText, value]) => [normalizeCode(cellText), value?.trim()]),
  );
  if (translations.size === 0) return identity;
  return (cell) => {
    const translation = translations.get(normalizeCode(getCellText(cell)));
    return translation === undefined ? cell : translation || null;
  };
}
