import type { Reference } from '../reference.js';
import { normalizeCode } from './text.js';
import { getCellText, InvalidValue, type ValueType } from './valueType.js';

/** Reads a cell as the code of a stored record, in the record's own spelling. */
export function createReferenceType(reference: Reference): ValueType {
  return {
    description: reference.noun,
    async createParser(context) {
      const records = await context.loadReferencedRecords(reference);
      const scope = reference.table.siteId ? ` at ${context.getSite().siteId}` : '';
      const unknownCode = new InvalidValue(`is not ${reference.noun}${scope}. ${reference.advice}`);
      const sharedName = new InvalidValue('is the name of several records. Use the code.');

      const codes = new Map<string, string | InvalidValue>();
      for (const { code, name } of reference.name ? records.values() : []) {
        codes.set(normalizeCode(name), codes.has(normalizeCode(name)) ? sharedName : code);
      }
      for (const { code } of records.values()) codes.set(normalizeCode(code), code);
      return (cell) => codes.get(normalizeCode(getCellText(cell))) ?? unknownCode;
    },
  };
}

/** Accepts only the site of the import, so that no other site's rows land in it. */
export const siteType: ValueType = {
  description: 'the site of --site',
  createParser: ({ getSite }) => {
    const { siteId, name } = getSite();
    const spellings = [siteId, name].map(normalizeCode);
    const otherSite = new InvalidValue(
      `is another site than ${siteId}. Move the row to that site's file, or --ignore the column.`,
    );
    return (cell) => (spellings.includes(normalizeCode(getCellText(cell))) ? undefined : otherSite);
  },
};
