import { pick } from 'es-toolkit';

import {
  ATTRIBUTE_TYPES,
  classifications,
  type AttributeDefinition,
} from '../../../database/schema/assets.js';
import { loadSiteRows } from '../bulkQueries.js';
import type { ImportType } from '../importType.js';
import { createEnumType } from '../values/choices.js';
import { attributeNameField, saveAttributes } from './attributes.js';
import { classificationField, unitField, valueListField } from './commonFields.js';

type DefinitionRow = Omit<AttributeDefinition, 'domainValues'> & {
  classification: string;
  domainValues: string[] | null;
};

export const classAttributesType: ImportType<DefinitionRow> = {
  name: 'classattributes',
  description: 'The attributes that a classification defines',
  fields: {
    classification: { ...classificationField, isKey: true },
    name: attributeNameField,
    type: {
      type: createEnumType(ATTRIBUTE_TYPES, {
        text: ['ALN'],
        number: ['Numeric'],
        list: ['Table'],
      }),
      labels: ['DATATYPE'],
      defaultValue: ({ domainValues }) => (domainValues ? 'list' : 'text'),
    },
    unit: unitField,
    domainValues: valueListField,
  },
  loadRows: async (context) =>
    (await loadSiteRows(context, classifications)).flatMap(({ classification, attributes }) =>
      attributes.map(({ domainValues, ...definition }) => ({
        ...definition,
        classification,
        domainValues: domainValues.length > 0 ? domainValues : null,
      })),
    ),
  checkRow({ row }, addProblem) {
    if (row.type === 'list' && !row.domainValues?.length) {
      addProblem('domainValues', 'A list attribute needs its values, as in "Steel | Bronze".');
    }
  },
  saveChanges(context, changes) {
    const edits = changes.map(({ row }) => ({
      ownerCode: row.classification,
      name: row.name,
      entry: { ...pick(row, ['name', 'type', 'unit']), domainValues: row.domainValues ?? [] },
    }));
    return saveAttributes(context, classifications, edits);
  },
};
