import { and, eq } from 'drizzle-orm';
import { compact, groupBy, pick } from 'es-toolkit';

import { isAnyOf } from '../../../database/queries.js';
import { assets, ATTRIBUTE_TYPES, classifications } from '../../../database/schema/assets.js';
import type { AttributeDefinition } from '../../../database/schema/assets.js';
import { loadSiteRows, updateRows } from '../bulkQueries.js';
import type { ImportContext, SiteContext } from '../context.js';
import type { Field, ImportType } from '../importType.js';
import { createEnumType } from '../values/choices.js';
import { measurementType } from '../values/numbers.js';
import { createTextType, findSpelling, normalizeCode } from '../values/text.js';
import { InvalidValue, type CellParser } from '../values/valueType.js';
import { assetField, classificationField, unitField, valueListField } from './commonFields.js';
import { getChangeStamp } from './commonRules.js';

type DefinitionRow = Omit<AttributeDefinition, 'domainValues'> & {
  classification: string;
  domainValues: string[] | null;
};
type SpecificationRow = Record<'assetnum' | 'name' | 'value', string>;

/** Replaces or appends the entry `name` in the `attributes` of a record, or removes it. */
interface AttributeEdit {
  ownerCode: string;
  name: string;
  entry?: { name: string };
}

const nameField: Field = {
  type: createTextType(100),
  isKey: true,
  labels: ['ASSETATTRID', 'Attribute', 'Attribute name'],
};

async function saveAttributes(
  { database, getSite }: SiteContext,
  table: typeof assets | typeof classifications,
  edits: AttributeEdit[],
): Promise<void> {
  const isAssetTable = 'assetnum' in table;
  const code = isAssetTable ? table.assetnum : table.classification;
  const editsByOwner = groupBy(edits, ({ ownerCode }) => ownerCode);
  const owners = await database
    .select({ id: table.id, code, attributes: table.attributes })
    .from(table)
    .where(and(eq(table.siteId, getSite().siteId), isAnyOf(code, Object.keys(editsByOwner))))
    .orderBy(table.id)
    .for('no key update');
  const rows = owners.map((owner) => {
    const entries = new Map<string, object | undefined>(
      owner.attributes.map((entry) => [entry.name, entry]),
    );
    for (const { name, entry } of editsByOwner[owner.code] ?? []) entries.set(name, entry);
    const attributes = compact([...entries.values()]);
    return { id: owner.id, attributes, ...(isAssetTable && getChangeStamp()) };
  });
  await updateRows(database, table, ['id'], rows);
}

export const classAttributesType: ImportType<DefinitionRow> = {
  name: 'classattributes',
  description: 'The attributes that a classification defines',
  fields: {
    classification: { ...classificationField, isKey: true },
    name: nameField,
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

function parseAttributeValue(
  text: string,
  { type, domainValues }: AttributeDefinition,
  parseNumber: CellParser,
): ReturnType<CellParser> {
  if (type !== 'list') return type === 'number' ? parseNumber(text) : text;
  return (
    findSpelling(domainValues, text) ??
    new InvalidValue(`is not one of: ${domainValues.join(', ')}.`)
  );
}

async function loadDefinitionsByAsset(
  context: ImportContext,
): Promise<Map<string, AttributeDefinition[] | undefined>> {
  const classificationRows = await loadSiteRows(context, classifications);
  const definitions = new Map(
    classificationRows.map((row) => [row.classification, row.attributes]),
  );
  const assetRows = await loadSiteRows(context, assets);
  return new Map(assetRows.map((row) => [row.assetnum, definitions.get(row.classification ?? '')]));
}

export const assetAttributesType: ImportType<SpecificationRow> = {
  name: 'assetattributes',
  description: 'The attribute values of classified assets',
  fields: {
    assetnum: { ...assetField, isKey: true },
    name: nameField,
    value: { type: createTextType(200), isRequired: true, labels: ['ALNVALUE', 'NUMVALUE'] },
  },
  loadRows: async (context) =>
    (await loadSiteRows(context, assets)).flatMap(({ assetnum, attributes }) =>
      attributes.map((attribute) => ({ assetnum, ...attribute })),
    ),
  // How a value is read depends on the definition of its attribute.
  async createRowAdjuster(context) {
    const definitionsByAsset = await loadDefinitionsByAsset(context);
    const parseNumber = await measurementType.createParser(context, []);
    return {
      adjustRow({ line, row, storedRow }) {
        if (row.value === storedRow?.value) return row;
        const definition = definitionsByAsset
          .get(row.assetnum)
          ?.find(({ name }) => normalizeCode(name) === normalizeCode(row.name));
        if (!definition) {
          const message = `"${row.name}" is not an attribute of the classification of ${row.assetnum}. Import classattributes and classify the asset first.`;
          context.report.addProblem(line, 'name', message);
          return row;
        }
        const value = parseAttributeValue(row.value, definition, parseNumber);
        if (value instanceof InvalidValue) {
          context.report.addProblem(line, 'value', `"${row.value}" ${value.reason}`);
          return row;
        }
        return { ...row, name: definition.name, value: String(value) };
      },
    };
  },
  saveChanges(context, changes) {
    const edits = changes.map(({ row: { assetnum, name, value } }) => ({
      ownerCode: assetnum,
      name,
      entry: { name, value },
    }));
    return saveAttributes(context, assets, edits);
  },
  deleteRows(context, rows) {
    const edits = rows.map(({ assetnum, name }) => ({ ownerCode: assetnum, name }));
    return saveAttributes(context, assets, edits);
  },
};
