import { beforeAll, describe, expect, it } from 'vitest';

import { MAIN_SITE } from '../../../../dev/demo/demoContext.js';
import { seedDemoData } from '../../../../dev/demo/seedDemoData.js';
import { createEmptyDatabase, runCommand, writeInputFile } from '../../../../test/cli.js';
import { database, mediaDirectory } from '../../../../test/testServer.js';
import { IMPORT_TYPES } from '../../../cli/importTypeArgument.js';

const TYPE_NAMES = IMPORT_TYPES.map(({ name }) => name);
const SITE_OPTION = `--site ${MAIN_SITE.siteId}`;

/** Returns a checksum of each table that covers every column, rowstamps and versions included. */
async function getTableChecksums() {
  const { rows: tables } = await database.$client.query(
    `select tablename from pg_tables where schemaname = 'public'`,
  );
  const queries = tables.map(
    ({ tablename }) => `select '${tablename}' as name, sum(hashtext(t::text)) from ${tablename} t`,
  );
  return (await database.$client.query(`${queries.join(' union all ')} order by name`)).rows;
}

beforeAll(() => seedDemoData(database, mediaDirectory));

describe.each(['csv', 'xlsx'])('the demo data as %s', (extension) => {
  it.each(TYPE_NAMES)('is unchanged by importing the export of %s', async (type) => {
    const expectedChecksums = await getTableChecksums();

    await runCommand(`export ${type} ${type}.${extension} ${SITE_OPTION}`);
    const { output, errors } = await runCommand(
      `import ${type} ${type}.${extension} ${SITE_OPTION}`,
    );

    expect(errors).toBe('');
    expect(output).toMatch(/0 created, 0 updated, [1-9][\d,]* unchanged\.$/);
    expect(await getTableChecksums()).toEqual(expectedChecksums);
  });
});

it(
  'rebuilds the demo site in an empty database from its exports',
  { timeout: 120_000 },
  async () => {
    const copy = await createEmptyDatabase();
    await runCommand('migrate', copy);
    await runCommand(
      `sites create ${MAIN_SITE.siteId} --name Copy --time-zone ${MAIN_SITE.timeZone} --currency USD`,
      copy,
    );

    for (const type of TYPE_NAMES) {
      const original = await runCommand(`export ${type} ${SITE_OPTION}`);
      const { exitCode, errors } = await runCommand(
        `import ${type} ${writeInputFile(original.output)} ${SITE_OPTION}`,
        copy,
      );

      expect(exitCode, errors).toBe(0);
      expect(await runCommand(`export ${type} ${SITE_OPTION}`, copy)).toEqual(original);
    }
  },
);
