import { Argument, InvalidArgumentError } from 'commander';

import type { ImportType } from '../modules/importExport/importType.js';
import { createImportTypes } from '../modules/importExport/importTypes.js';
import { normalizeLabel } from '../modules/importExport/values/valueType.js';
import { portletSources } from '../modules/registry.js';

export const IMPORT_TYPES = createImportTypes(portletSources);

/** The `<type>` argument, which a command's action receives as an `ImportType`. */
export function createTypeArgument(): Argument {
  const names = IMPORT_TYPES.map(({ name }) => name).join(', ');
  return new Argument('<type>', names).argParser((text): ImportType => {
    const type = IMPORT_TYPES.find(({ name }) => name === normalizeLabel(text));
    if (!type) throw new InvalidArgumentError(`The types are ${names}.`);
    return type;
  });
}
