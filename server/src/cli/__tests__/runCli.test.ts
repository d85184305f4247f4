import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

import { describe, expect, it } from 'vitest';

import {
  createEmptyDatabase,
  databaseUrl,
  runCommand,
  selectSiteRows,
  workingDirectory,
  writeInputFile,
} from '../../../test/cli.js';
import { createUser, createWorkOrder, testSite } from '../../../test/factories.js';
import { getJson, postJson } from '../../../test/testServer.js';
import { attachments } from '../../database/schema/attachments.js';

const SERVER_DIRECTORY = join(import.meta.dirname, '../../..');

function runNpmScript(command: string, input = '') {
  return spawnSync(
    'npm',
    ['run', 'cli', '--prefix', SERVER_DIRECTORY, '--', ...command.split(' ')],
    {
      cwd: workingDirectory,
      env: { ...process.env, DATABASE_URL: databaseUrl },
      encoding: 'utf8',
      input,
    },
  );
}

describe('npm run cli', () => {
  it('resolves a file against the directory of the caller', () => {
    const file = writeInputFile('Asset,Name\nP-1,Pump');

    expect(runNpmScript(`import assets ${file} --site ${testSite.siteId}`).stdout).toContain(
      '1 created',
    );
  });

  it('reads a password from standard input, without its line end', async () => {
    runNpmScript(
      `users create ada --site ${testSite.siteId} --name Ada --groups clerk`,
      'a piped secret\n',
    );

    const response = await postJson(null, '/auth/login', {
      username: 'ada',
      password: 'a piped secret',
    });

    expect(response.status).toBe(200);
  });
});

describe('migrate', () => {
  it('is the advice on a database without a schema', async () => {
    const { errors } = await runCommand('sites list', await createEmptyDatabase());

    expect(errors).toContain('Run the command "migrate" first.');
  });

  it('creates a schema without any account', async () => {
    const emptyDatabase = await createEmptyDatabase();

    await runCommand('migrate', emptyDatabase);

    expect((await runCommand('users list', emptyDatabase)).output).toMatch(/^Username.*State$/);
  });
});

describe('attach', () => {
  function attachManual(wonum: string) {
    const file = writeInputFile('%PDF-1.4\n%%EOF\n', 'manual.pdf');
    return runCommand(`attach workorder ${wonum} ${file} --site ${testSite.siteId}`);
  }

  it('shows the document on the record', async () => {
    const { id, wonum } = await createWorkOrder();

    await attachManual(wonum);

    const { body } = await getJson(await createUser('technician'), `/workorders/${id}`);
    expect(body.attachments).toMatchObject([{ fileName: 'manual.pdf', category: 'document' }]);
  });

  it('attaches the same content once', async () => {
    const { wonum } = await createWorkOrder();

    await attachManual(wonum);
    await attachManual(wonum);

    expect(await selectSiteRows(attachments)).toHaveLength(1);
  });

  it('refuses an unknown record', async () => {
    expect((await attachManual('W9')).errors).toBe(
      `"W9" is not a work order at ${testSite.siteId}.`,
    );
  });
});

it('names a file that does not exist', async () => {
  const { errors } = await runCommand(`import assets missing.csv --site ${testSite.siteId}`);

  expect(errors).toBe(`No such file or directory: ${join(workingDirectory, 'missing.csv')}`);
});

it('lists the values and headers of each field', async () => {
  expect((await runCommand('fields work-orders')).output).toContain(
    'wonum (key): code\n  Other headers: Work order, WO',
  );
});
