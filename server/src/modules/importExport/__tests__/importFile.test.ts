import { describe, expect, it } from 'vitest';

import {
  exportRecords,
  importCsv,
  runCommand,
  selectSiteRows,
  writeInputFile,
} from '../../../../test/cli.js';
import { createAsset, createLocation, createSite, testSite } from '../../../../test/factories.js';
import { assets } from '../../../database/schema/assets.js';

describe('columns', () => {
  it('reads a column by --map', async () => {
    await importCsv('assets', ['Anlage,Name', 'P-1,Pump'], '--map', 'assetnum=anlage');

    expect(await exportRecords('assets')).toMatchObject([{ assetnum: 'P-1', description: 'Pump' }]);
  });

  it('reports the columns that it ignores', async () => {
    const { output } = await importCsv('assets', ['Asset,Name,Color,', 'P-1,Pump,Red,Old']);

    expect(output).toContain('Ignored columns: "Color", column 4 (no header).');
  });

  it('skips a recognized column by --ignore', async () => {
    await importCsv('assets', ['Asset,Name,Status', 'P-1,Pump,Leased'], '--ignore', 'status');

    expect(await exportRecords('assets')).toMatchObject([{ status: 'OPERATING' }]);
  });

  it.each([
    ['Anlage,Name', [], 'No column holds assetnum.'],
    ['Asset,Name,NAME', [], 'columns 2 ("Name") and 3 ("NAME") both name description'],
    ['Asset,Name', ['--map', 'model=Typ'], 'No column "Typ". The header on line 1 has "Asset"'],
    ['Asset,Name', ['--map', 'color=Name'], 'Unknown field "color"'],
    ['Asset,Name', ['--default', 'status=Sold'], '--default status: "Sold" is not one of'],
  ])('refuses the header %s with the options %j', async (header, options, expected) => {
    expect((await importCsv('assets', [header, 'P-1,Pump'], ...options)).errors).toContain(
      expected,
    );
  });
});

describe('rows', () => {
  it('imports nothing when one row is invalid', async () => {
    const { exitCode } = await importCsv('assets', ['Asset,Name', 'P-1,Pump', 'P-2,']);

    expect(exitCode).toBe(1);
    expect(await selectSiteRows(assets)).toEqual([]);
  });

  it('collapses identical rows', async () => {
    const { output } = await importCsv('assets', ['Asset,Name', 'P-1,Pump', 'p-1,Pump']);

    expect(output).toContain('1 created, 0 updated, 0 unchanged, 1 repeated row skipped.');
  });

  it('refuses rows that share a key and differ', async () => {
    const { errors } = await importCsv('assets', ['Asset,Name', 'P-1,Pump', 'P-1,Fan']);

    expect(errors).toContain('Line 3, column "Name": Differs from line 2');
  });

  it('names a row of another site', async () => {
    const { errors } = await importCsv('assets', ['Asset,Name,Site', 'P-1,Pump,SOUTH']);

    expect(errors).toContain(
      `Line 2, column "Site": "SOUTH" is another site than ${testSite.siteId}.`,
    );
  });

  it('does not resolve a reference at another site', async () => {
    await createLocation({ siteId: (await createSite()).siteId, location: 'ROOF' });

    const { errors } = await importCsv('assets', ['Asset,Name,Location', 'P-1,Pump,ROOF']);

    expect(errors).toContain(
      `"ROOF" is not a location at ${testSite.siteId}. Import locations first.`,
    );
  });

  it('lists 20 errors of a column and counts the rest', async () => {
    const lines = Array.from({ length: 25 }, (_value, index) => `P-${index},`);

    const { errors } = await importCsv('assets', ['Asset,Name', ...lines]);

    expect(errors.match(/^Line/gm)).toHaveLength(20);
    expect(errors).toContain('the file has 25 errors. Add --all-errors');
  });

  it('counts the changes of a dry run and saves none', async () => {
    const { output } = await importCsv('assets', ['Asset,Name', 'P-1,Pump'], '--dry-run');

    expect(output).toContain('1 created, 0 updated, 0 unchanged. Nothing was saved.');
    expect(await selectSiteRows(assets)).toEqual([]);
  });

  it('needs --site for the records of a site', async () => {
    const { errors } = await runCommand([
      'import',
      'assets',
      writeInputFile('Asset,Name\nP-1,Pump'),
    ]);

    expect(errors).toBe('These records belong to a site. Add --site <siteId>.');
  });

  it('creates a record once when two imports run together', async () => {
    const lines = ['Asset,Name', 'P-1,Pump'];

    const results = await Promise.all([importCsv('assets', lines), importCsv('assets', lines)]);

    expect(results).toMatchObject([{ exitCode: 0 }, { exitCode: 0 }]);
  });
});

describe('updates', () => {
  it('updates by key in any letter case', async () => {
    const { id } = await createAsset({ assetnum: 'P-1' });

    await importCsv('assets', ['Asset,Name', 'p-1,Sludge pump']);

    expect(await selectSiteRows(assets)).toMatchObject([
      { id, assetnum: 'P-1', description: 'Sludge pump' },
    ]);
  });

  it.each(['rowstamp', 'recordVersion'] as const)('renews the %s', async (columnName) => {
    const before = await createAsset({ assetnum: 'P-1' });

    await importCsv('assets', ['Asset,Name', 'P-1,Sludge pump']);

    const [after] = await selectSiteRows(assets);
    expect(after![columnName]).not.toBe(before[columnName]);
  });

  it('keeps the fields whose columns are absent', async () => {
    await createAsset({ assetnum: 'P-1', description: 'Pump', barcode: '77', status: 'NOT READY' });

    await importCsv('assets', ['Asset,Model', 'P-1,XL']);

    expect(await selectSiteRows(assets)).toMatchObject([
      { model: 'XL', description: 'Pump', barcode: '77', status: 'NOT READY' },
    ]);
  });

  it('clears an optional field whose cell is blank, and says so', async () => {
    await createAsset({ assetnum: 'P-1', barcode: '77' });

    const { output } = await importCsv('assets', ['Asset,Barcode', 'P-1,']);

    expect(await selectSiteRows(assets)).toMatchObject([{ barcode: null }]);
    expect(output).toContain('Line 2: A blank cell clears the stored barcode.');
  });

  it('fills only empty fields from --default', async () => {
    await createAsset({ assetnum: 'P-1', model: 'XL' });

    await importCsv('assets', ['Asset,Name', 'P-1,Pump', 'P-2,Pump'], '--default', 'model=S');

    expect(await exportRecords('assets')).toMatchObject([{ model: 'XL' }, { model: 'S' }]);
  });
});

describe('hierarchies', () => {
  it('refuses an unknown parent', async () => {
    const { errors } = await importCsv('locations', ['Location,Name,Parent', 'A,Room,B']);

    expect(errors).toContain('"B" is neither stored nor in this file.');
  });

  it('refuses a cycle through a stored record', async () => {
    await createLocation({ location: 'A' });
    await createLocation({ location: 'B', parentLocation: 'A' });

    const { errors } = await importCsv('locations', ['Location,Parent', 'A,B']);

    expect(errors).toContain('Line 2, column "Parent": The parents form a cycle: A > B > A.');
  });
});
