import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, it } from 'vitest';

import {
  exportRecords,
  importCsv,
  runCommand,
  workingDirectory,
  writeInputFile,
} from '../../../../test/cli.js';
import { createAsset, createSite, createWorkOrder, testSite } from '../../../../test/factories.js';

const FORMULAS = ['=1+1', '+1', '-2+3', '@SUM(A1)', '=A1\n+B1', '\t=1', ' =1'];

async function reimportExport(type: string, extension = 'csv') {
  const target = `${type} ${testSite.siteId}.${extension} --site ${testSite.siteId}`;
  await runCommand(`export ${target}`);
  return runCommand(`import ${target}`);
}

describe('export', () => {
  it.each(FORMULAS)('escapes %j, which a spreadsheet would run', async (description) => {
    await createAsset({ description });

    expect(await exportRecords('assets')).toMatchObject([
      { description: `'${description.trim()}` },
    ]);
  });

  it.each(['csv', 'xlsx'])(
    'writes any text to %s so that it imports unchanged',
    async (extension) => {
      for (const longDescription of [...FORMULAS, "'=quoted", '="7"', 'a;b,"c"\r\nd ', 'N/A', '']) {
        await createWorkOrder({ longDescription });
      }

      expect((await reimportExport('workorders', extension)).output).toContain(
        '0 updated, 12 unchanged',
      );
    },
  );

  it('writes a number with three decimals unambiguously', async () => {
    await createAsset({ assetnum: 'P-1' });
    await importCsv(
      'meters',
      ['Asset,Meter,Name,Type,Max', 'P-1,GAP,Gap,gauge,1.125'],
      '--decimal',
      'point',
    );

    expect((await reimportExport('meters')).output).toContain('1 unchanged');
  });

  it('leaves out the records of other sites', async () => {
    await createAsset({ siteId: (await createSite()).siteId });

    expect(await exportRecords('assets')).toEqual([]);
  });
});

describe('template', () => {
  it('writes the header with a byte order mark', async () => {
    await runCommand('template storerooms storerooms.csv');

    expect(readFileSync(join(workingDirectory, 'storerooms.csv'), 'utf8')).toBe(
      '\uFEFFstoreroom,description\r\n',
    );
  });

  it('does not replace a file without --overwrite', async () => {
    const file = writeInputFile('filled in');

    const { errors } = await runCommand(`template assets ${file}`);

    expect(errors).toContain('add --overwrite');
    expect(readFileSync(join(workingDirectory, file), 'utf8')).toBe('filled in');
  });
});
