import {
  assets,
  classifications,
  type AttributeDefinition,
} from '../../../database/schema/assets.js';
import { loadSiteRows } from '../bulkQueries.js';
import type { ImportContext } from '../context.js';
import type { ImportType } from '../importType.js';
import { measurementType } from '../values/numbers.js';
import { createTextType, findSpelling, normalizeCode } from '../values/text.js';
import { InvalidValue, type CellParser } from '../values/valueType.js';
import { attributeNameField, saveAttributes } from './attributes.js';
import { assetField } from './commonFields.js';

type SpecificationRow = Record<'assetnum' | 'name' | 'value', string>;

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
  const classificationRows = await loadSiteRows(context, classifications, [
    'classification',
    'attributes',
  ]);
  const definitions = new Map(
    classificationRows.map((row) => [row.classification, row.attributes]),
  );
  const assetRows = await loadSiteRows(context, assets, ['assetnum', 'classification']);
  return new Map(assetRows.map((row) => [row.assetnum, definitions.get(row.classification ?? '')]));
}

export const assetAttributesType: ImportType<SpecificationRow> = {
  name: 'assetattributes',
  description: 'The attribute values of classified assets',
  fields: {
    assetnum: { ...assetField, isKey: true },
    name: attributeNameField,
    value: { type: createTextType(200), isRequired: true, labels: ['ALNVALUE', 'NUMVALUE'] },
  },
  loadRows: async (context) =>
    (await loadSiteRows(context, assets, ['assetnum', 'attributes'])).flatMap(
      ({ assetnum, attributes }) => attributes.map((attribute) => ({ assetnum, ...attribute })),
    ),
  // How a value is read depends on the definition of its attribute.
  async createRowRules(context) {
    const definitionsByAsset = await loadDefinitionsByAsset(context);
    const parseNumber = await measurementType.createParser(context, () => []);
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
