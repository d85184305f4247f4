import { sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit';

import type { ImportContext } from './context.js';
import type { Change, ImportType, Row } from './importType.js';

export const BATCH_SIZE = 1000;

/** Saves the changes of one import and reports the progress, until the report has a problem. */
export class ChangeWriter {
  private createdCount = 0;
  private isTableAnalyzed = false;

  constructor(
    private readonly context: ImportContext,
    private readonly type: ImportType,
    private readonly fileRowCount: number,
  ) {}

  /** `remainingCount` is the number of rows that are unread or unsaved after `batch`. */
  async saveBatch(batch: Change[], remainingCount: number): Promise<void> {
    if (batch.length === 0 || this.context.report.hasProblems) return;
    await this.type.saveChanges(this.context, batch);
    this.createdCount += batch.filter(({ storedRow }) => !storedRow).length;
    if (this.createdCount >= BATCH_SIZE) await this.analyzeTableOnce();
    this.context.reportProgress(this.fileRowCount - remainingCount, this.fileRowCount);
  }

  async saveRemainder(changes: Change[], deletedRows: Row[]): Promise<void> {
    if (this.context.report.hasProblems) return;
    for (const rows of chunk(deletedRows, BATCH_SIZE))
      await this.type.deleteRows?.(this.context, rows);
    let remainingCount = changes.length;
    for (const batch of chunk(changes, BATCH_SIZE)) {
      remainingCount -= batch.length;
      await this.saveBatch(batch, remainingCount);
    }
    if (this.createdCount > 0) await this.analyzeTableOnce();
  }

  /**
   * Without statistics for the site, each foreign key check and trigger scans all of its rows.
   * Autovacuum analyzes the table again after a large import.
   */
  private async analyzeTableOnce(): Promise<void> {
    if (this.isTableAnalyzed || !this.type.table) return;
    this.isTableAnalyzed = true;
    await this.context.database.execute(sql`analyze ${this.type.table}`);
  }
}
