import { eq, getTableColumns, getTableName, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { isUndefined, mapValues, omitBy } from 'es-toolkit';

import { hashText } from '../hash.js';
import type { Database } from './client.js';

type Row = Record<string, unknown>;

interface Statement<Result> {
  execute(parameters: Row): Promise<Result>;
}

/**
 * Writes single rows through one prepared statement per table and column set. Building and planning
 * a query costs more than running it, which dominates a batch of thousands of transactions.
 */
export class RowWriter {
  private readonly statements = new Map<string, Statement<unknown>>();

  constructor(private readonly database: Database) {}

  async insertRow<Table extends PgTable>(
    table: Table,
    values: Table['$inferInsert'],
  ): Promise<void> {
    await this.executeStatement('insert', table, values, (placeholders) =>
      this.database.insert<PgTable>(table).values(placeholders),
    );
  }

  /** Updates the row with `values.id`, and returns its `rowstamp` if the table has that column. */
  async updateRow(
    table: PgTable & { id: PgColumn; rowstamp?: PgColumn },
    values: Row & { id: unknown },
  ): Promise<number | null> {
    const [updated] = await this.executeStatement(
      'update',
      table,
      values,
      ({ id, ...placeholders }) =>
        this.database
          .update(table)
          .set(placeholders)
          .where(eq(table.id, id))
          .returning({ rowstamp: sql<number | null>`${table.rowstamp ?? sql`null`}` }),
    );
    return updated?.rowstamp ?? null;
  }

  private executeStatement<Result>(
    operation: string,
    table: PgTable,
    values: Row,
    buildQuery: (placeholders: Record<string, SQL>) => { prepare(name: string): Statement<Result> },
  ): Promise<Result> {
    const columns = getTableColumns(table);
    const parameters: Row = mapValues(omitBy(values, isUndefined), (value, key) =>
      value === null ? null : columns[key]?.mapToDriverValue(value),
    );
    const signature = [operation, getTableName(table), ...Object.keys(parameters)].join();
    const statement =
      (this.statements.get(signature) as Statement<Result> | undefined) ??
      buildQuery(mapValues(parameters, (_value, key) => sql`${sql.placeholder(key)}`)).prepare(
        hashText(signature),
      );
    this.statements.set(signature, statement);
    return statement.execute(parameters);
  }
}
