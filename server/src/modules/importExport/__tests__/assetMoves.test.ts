import { beforeEach, expect, it } from 'vitest';

import { getAsset } from '../../../../test/assets.js';
import { exportRecords, importCsv } from '../../../../test/cli.js';
import { createAsset, createLocation, createUser } from '../../../../test/factories.js';

beforeEach(async () => {
  await createLocation({ location: 'INTAKE', description: 'Intake station' });
  await createLocation({ location: 'SHOP', description: 'Workshop' });
  await createAsset({ assetnum: 'A-PUMP', location: 'INTAKE' });
  await createAsset({ assetnum: 'B-MOTOR', location: 'INTAKE', parentAssetnum: 'A-PUMP' });
  await createAsset({ assetnum: 'C-FAN', location: 'INTAKE', parentAssetnum: 'B-MOTOR' });
});

it('moves the descendants of a moved asset', async () => {
  await importCsv('assets', ['Asset,Location', 'A-PUMP,SHOP']);

  expect(await exportRecords('assets')).toMatchObject([
    { assetnum: 'A-PUMP', location: 'SHOP' },
    { assetnum: 'B-MOTOR', location: 'SHOP', parentAssetnum: 'A-PUMP' },
    { assetnum: 'C-FAN', location: 'SHOP', parentAssetnum: 'B-MOTOR' },
  ]);
});

it.each(['A-PUMP', 'C-FAN'])('keeps the move in the history of %s', async (assetnum) => {
  await importCsv('assets', ['Asset,Location', 'A-PUMP,SHOP']);

  const { moves, history } = await getAsset(await createUser('auditor'), assetnum);

  expect(moves).toMatchObject([{ fromDescription: 'Intake station', toDescription: 'Workshop' }]);
  expect(history).toMatchObject([{ localId: moves[0].localId, userName: 'Data import' }]);
});

it('leaves a child where its own row says', async () => {
  await importCsv('assets', ['Asset,Location', 'A-PUMP,SHOP', 'B-MOTOR,INTAKE']);

  const locations = (await exportRecords('assets')).map(({ location }) => location);
  expect(locations).toEqual(['SHOP', 'INTAKE', 'INTAKE']);
});

it('detaches a child that moves alone', async () => {
  await importCsv('assets', ['Asset,Location', 'B-MOTOR,SHOP']);

  const parents = (await exportRecords('assets')).map(({ parentAssetnum }) => parentAssetnum);
  expect(parents).toEqual(['', '', 'B-MOTOR']);
});

it('keeps the parent that the row of a moved child names', async () => {
  await importCsv('assets', ['Asset,Location,Parent', 'B-MOTOR,SHOP,A-PUMP']);

  const [, motor] = await exportRecords('assets');
  expect(motor).toMatchObject({ location: 'SHOP', parentAssetnum: 'A-PUMP' });
});

it('refuses a move to a decommissioned location', async () => {
  await createLocation({ location: 'OLD', status: 'DECOMMISSIONED' });

  const { errors } = await importCsv('assets', ['Asset,Location', 'C-FAN,OLD']);

  expect(errors).toContain('Line 2, column "Location": OLD is decommissioned');
});
