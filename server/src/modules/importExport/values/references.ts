import { eq, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import type { SiteContext } from '../context.js';
import { normalizeCode } from './text.js';
import { getCellText, InvalidValue, type ValueType } from './valueType.js';

/** A table whose records a file names by code. */
export interface Reference {
  /** Completes "is not …", as in "an asset". */
  noun: string;
  /** What to do about a record that does not exist. */
  advice: string;
  table: PgTable & { id?: PgColumn; siteId?: PgColumn };
  code: PgColumn;
  /** A name that may stand for the code if only one record has it. */
  name?: PgColumn;
}

export interface ReferencedRecord {
  id: string;
  code: string;
  name: string;
}

export function loadReferencedRecords(
  { database, getSite }: SiteContext,
  { table, code, name = code }: Reference,
): Promise<ReferencedRecord[]> {
  return database
    .select({
      id: sql<string>`${table.id ?? code}`,
      code: sql<string>`${code}`,
      name: sql<string>`${name}`,
    })
    .from(table)
    .where(table.siteId && eq(table.siteId, getSite().siteId));
}

/** Reads a cell as the code of a stored record, in the record's own spelling. */
export function createReferenceType(reference: Reference): ValueType {
  return {
    description: reference.noun,
    async createParser(context) {
      const records = await loadReferencedRecords(context, reference);
      const scope = reference.table.siteId ? ` at ${context.getSite().siteId}` : '';
      const unknownCode = new InvalidValue(`is not ${reference.noun}${scope}. ${reference.advice}`);
      const sharedName = new InvalidValue('is the name of several records. Use the code.');

      const codes = new Map<string, string | InvalidValue>();
      for (const { code, name } of reference.name ? records : []) {
        codes.set(normalizeCode(name), codes.has(normalizeCode(name)) ? sharedName : code);
      }
      for (const { code } of records) codes.set(normalizeCode(code), code);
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
