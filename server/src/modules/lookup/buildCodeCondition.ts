import { or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** Matches when any of `columns` holds `code`, as the SQL function `normalize_code` compares them. */
export function buildCodeCondition(columns: SQLWrapper[], code: string | SQL): SQL | undefined {
  return or(...columns.map((column) => sql`normalize_code(${column}) = normalize_code(${code})`));
}
