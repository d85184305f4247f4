// An import saves 1,000 rows at a time, while it reads the next ones.
import { range } from 'es-toolkit';
import { expect, it } from 'vitest';

import { exportRecords, importCsv } from '../../../../test/cli.js';
import { createAsset, createLocation } from '../../../../test/factories.js';

function buildBatchOfLines(buildLine: (index: number) => string) {
  return range(1000).map(buildLine);
}

it('imports nothing when a row after the first batch is invalid', async () => {
  const lines = buildBatchOfLines((index) => `S-${index},Store`);

  await importCsv('storerooms', ['Storeroom,Name', ...lines, 'LAST,']);

  expect(await exportRecords('storerooms')).toEqual([]);
});

it('refuses rows of two batches that share a key and differ', async () => {
  const lines = buildBatchOfLines((index) => `S-${index},Store`);

  const { errors } = await importCsv('storerooms', ['Storeroom,Name', ...lines, 'S-0,Yard']);

  expect(errors).toContain('Line 1002, column "Name": Differs from line 2');
});

it('prints the progress after a batch', async () => {
  const lines = buildBatchOfLines((index) => `S-${index},Store`);

  const { errors } = await importCsv('storerooms', ['Storeroom,Name', ...lines, 'LAST,Yard']);

  expect(errors).toBe('Processed 1,000 of 1,001 records');
});

it('accepts a parent that comes a whole batch after its children', async () => {
  const lines = buildBatchOfLines((index) => `L-${index},Room,plant`);

  const { output } = await importCsv('locations', [
    'Location,Name,Parent',
    ...lines,
    'PLANT,Plant,',
  ]);

  expect(output).toContain('1,001 created');
});

it('links a work order to a parent that an earlier batch created', async () => {
  const lines = buildBatchOfLines((index) => `W-${index},Overhaul,`);

  await importCsv('workorders', ['WO,Title,Parent', ...lines, 'A-1,Align,W-7']);

  const [child] = await exportRecords('workorders');
  expect(child).toMatchObject({ wonum: 'A-1', parentWonum: 'W-7' });
});

it('leaves a child where its row says, a whole batch after its moved parent', async () => {
  await createLocation({ location: 'INTAKE' });
  await createLocation({ location: 'SHOP' });
  await createAsset({ assetnum: 'PUMP', location: 'INTAKE' });
  await createAsset({ assetnum: 'MOTOR', location: 'INTAKE', parentAssetnum: 'PUMP' });
  const lines = buildBatchOfLines((index) => `V-${index},Valve,`);

  await importCsv('assets', [
    'Asset,Name,Location',
    'PUMP,Pump,SHOP',
    ...lines,
    'MOTOR,Motor,INTAKE',
  ]);

  const [motor] = await exportRecords('assets');
  expect(motor).toMatchObject({ assetnum: 'MOTOR', location: 'INTAKE' });
});

it('changes a different field in each row of a batch', async () => {
  await createAsset({ assetnum: 'P-1', model: 'S', barcode: '11' });
  await createAsset({ assetnum: 'P-2', model: 'M', barcode: '22' });

  await importCsv('assets', ['Asset,Model,Barcode', 'P-1,XL,11', 'P-2,M,']);

  expect(await exportRecords('assets')).toMatchObject([
    { model: 'XL', barcode: '11' },
    { model: 'M', barcode: '' },
  ]);
});
