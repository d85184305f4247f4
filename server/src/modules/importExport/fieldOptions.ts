import { InputError } from '../administration/errors.js';
import type { Field, ImportType } from './importType.js';
import { booleanType } from './values/choices.js';
import { siteType } from './values/references.js';
import { normalizeLabel } from './values/valueType.js';

export interface NamedField extends Field {
  name: string;
  /** The field's name and labels, normalized, best first. */
  spellings: string[];
}

/** Returns the fields of `type`, and those that control an import but are not stored. */
export function getInputFields(type: ImportType): NamedField[] {
  const fields: Record<string, Field> = {
    ...type.fields,
    ...(!type.isShared && { siteId: { type: siteType, labels: ['Site'] } }),
    ...(type.deleteRows && { delete: { type: booleanType, labels: ['Remove'] } }),
  };
  return Object.entries(fields).map(([name, field]) => ({
    ...field,
    name,
    spellings: [name, ...(field.labels ?? [])].map(normalizeLabel),
  }));
}

/** Splits each `field<separator>text` argument of an option, and finds its field by any label. */
export function parseFieldArguments(
  fields: NamedField[],
  { usage, separator = '=' }: { usage: string; separator?: string },
  optionArguments: string[] = [],
): { field: NamedField; text: string }[] {
  return optionArguments.map((argument) => {
    const [fieldName = '', ...textParts] = argument.split(separator);
    if (textParts.length === 0 || !argument.includes('=')) {
      throw new InputError(`Expected ${usage}, but got "${argument}".`);
    }
    const field = fields.find(({ spellings }) => spellings.includes(normalizeLabel(fieldName)));
    if (!field) {
      const names = fields.map(({ name }) => name).join(', ');
      throw new InputError(`Unknown field "${fieldName}" in ${usage}. The fields are ${names}.`);
    }
    return { field, text: textParts.join(separator).trim() };
  });
}
