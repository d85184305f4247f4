import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import Papa from 'papaparse';
import { afterAll, onTestFinished } from 'vitest';

import {
  createDatabase,
  dropDatabase,
  getDatabaseName,
  loadDevConfig,
  replaceDatabaseName,
} from '../dev/databases.js';
import { runCli } from '../src/cli/runCli.js';
import { loadSiteRows } from '../src/modules/importExport/bulkQueries.js';
import { testSite } from './factories.js';
import { database, mediaDirectory } from './testServer.js';

export const workingDirectory = mkdtempSync(join(tmpdir(), 'keyway-cli-'));
export const databaseUrl = database.$client.options.connectionString!;

afterAll(() => rmSync(workingDirectory, { recursive: true }));

/** Runs a command on the test database. A string is split at its spaces. */
export async function runCommand(
  command: string | string[],
  overrides: { password?: string; databaseUrl?: string } = {},
) {
  const outputLines: string[] = [];
  const errorLines: string[] = [];
  const exitCode = await runCli(typeof command === 'string' ? command.split(' ') : command, {
    loadConfig: () => ({
      ...loadDevConfig(),
      mediaDirectory,
      databaseUrl: overrides.databaseUrl ?? databaseUrl,
    }),
    workingDirectory,
    printOutput: (text) => outputLines.push(text),
    printError: (text) => errorLines.push(text),
    readPassword: () => Promise.resolve(overrides.password ?? 'correct horse'),
  });
  return { exitCode, output: outputLines.join('\n'), errors: errorLines.join('\n') };
}

/** Creates a database without a schema for the running test. Pass the result to `runCommand`. */
export async function createEmptyDatabase() {
  const emptyUrl = replaceDatabaseName(databaseUrl, `${getDatabaseName(databaseUrl)}_empty`);
  await createDatabase(emptyUrl);
  onTestFinished(() => dropDatabase(emptyUrl));
  return { databaseUrl: emptyUrl };
}

/** Returns the path of a new file, relative to `workingDirectory`. */
export function writeInputFile(content: string | Buffer, name = `${randomUUID()}.csv`) {
  writeFileSync(join(workingDirectory, name), content);
  return name;
}

/** Imports a file with the given lines or bytes into the test's site. */
export function importCsv(type: string, content: string[] | Buffer, ...options: string[]) {
  const file = writeInputFile(Array.isArray(content) ? content.join('\n') : content);
  return runCommand(['import', type, file, '--site', testSite.siteId, ...options]);
}

/** Returns the exported records of the test's site, with every cell as text. */
export async function exportRecords(type: string) {
  const { output } = await runCommand(`export ${type} --site ${testSite.siteId}`);
  return Papa.parse<Record<string, string>>(output, { header: true, delimiter: ',' }).data;
}

export function selectSiteRows<Table extends PgTable & { siteId: PgColumn }>(table: Table) {
  return loadSiteRows({ database, getSite: () => testSite }, table);
}
