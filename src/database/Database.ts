import { Mutex } from 'async-mutex';
import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { noop } from 'es-toolkit/function/noop';

import type { SqliteAdapter, SqliteConnection } from '../platform/coreAdapters';
import bundledMigrations from './migrations/migrations';

export type QueryRunner = SqliteRemoteDatabase;

type Operation<Result> = (runner: QueryRunner) => Promise<Result>;

// With `synchronous = FULL`, a committed change also survives a loss of power. The page cache
// (16 MB) and the checkpoint interval (128 MB) hold the index pages that a download keeps changing.
// `page_size` affects only a new file.
const CONNECTION_SETTINGS = `
  PRAGMA page_size = 8192;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA cache_size = -16000;
  PRAGMA wal_autocheckpoint = 16000;
  PRAGMA journal_size_limit = 4000000;`;

/** One user's SQLite file. It has one connection, so a mutex keeps transactions from overlapping. */
export class Database {
  private readonly mutex = new Mutex();
  private readonly runner: QueryRunner;

  private constructor(private readonly connection: SqliteConnection) {
    this.runner = drizzle(async (sql, parameters, method) => {
      const rows = await connection.executeStatement(sql, parameters);
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    });
  }

  static async open(sqlite: SqliteAdapter, userId: string): Promise<Database> {
    const connection = await sqlite.openDatabase(`keyway-${userId}.db`);
    await connection.executeScript(CONNECTION_SETTINGS);
    const database = new Database(connection);
    await database.applyMigrations();
    return database;
  }

  runQuery<Result>(query: Operation<Result>): Promise<Result> {
    return this.runExclusive(() => query(this.runner));
  }

  runTransaction<Result>(write: Operation<Result>): Promise<Result> {
    return this.runExclusive(() => this.commitWrite(write));
  }

  /**
   * Like `runTransaction`, for data that the server can send again. The commit does not wait for
   * the disk, so a loss of power can undo it, until a later durable commit.
   */
  runCacheTransaction<Result>(write: Operation<Result>): Promise<Result> {
    return this.runExclusive(async () => {
      await this.connection.executeScript('PRAGMA synchronous = NORMAL');
      try {
        return await this.commitWrite(write);
      } finally {
        await this.connection.executeScript('PRAGMA synchronous = FULL');
      }
    });
  }

  close(): Promise<void> {
    return this.mutex.runExclusive(() => this.connection.close());
  }

  /** Throws SQLite's own error. Drizzle's lists the parameters, which can be megabytes of records. */
  private runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(task).catch((error: unknown) => {
      throw error instanceof DrizzleQueryError ? error.cause : error;
    });
  }

  private async commitWrite<Result>(write: Operation<Result>): Promise<Result> {
    await this.connection.executeScript('BEGIN IMMEDIATE');
    try {
      const result = await write(this.runner);
      await this.connection.executeScript('COMMIT');
      return result;
    } catch (error) {
      // On a full disk SQLite has already rolled back, and this error would hide that cause.
      await this.connection.executeScript('ROLLBACK').catch(noop);
      throw error;
    }
  }

  /** `user_version` counts the applied migrations, and commits together with each one. */
  private async applyMigrations(): Promise<void> {
    const rows = await this.connection.executeStatement('PRAGMA user_version', []);
    const appliedCount = Number(rows[0]?.[0]);
    const scripts: string[] = Object.values(bundledMigrations.migrations);
    for (const [index, script] of scripts.entries()) {
      if (index < appliedCount) continue;
      await this.runTransaction(async () => {
        await this.connection.executeScript(script);
        await this.connection.executeScript(`PRAGMA user_version = ${index + 1}`);
      });
    }
  }
}
