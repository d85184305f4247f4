import { beforeEach, expect, it } from 'vitest';

import {
  buildAssetUpdate,
  buildMove,
  getAsset,
  getLocation,
  listIds,
} from '../../../../test/assets.js';
import { createAsset, createLocation, createSite, createUser } from '../../../../test/factories.js';
import { postSyncBatch } from '../../../../test/sync.js';
import type { TestClient } from '../../../../test/testServer.js';

let auditor: TestClient;

beforeEach(async () => {
  auditor = await createUser('auditor');
  await createLocation({ location: 'INTAKE', description: 'Intake station' });
  await createLocation({ location: 'SHOP', description: 'Workshop' });
  await createAsset({ assetnum: 'PUMP', location: 'INTAKE' });
  await createAsset({ assetnum: 'MOTOR', location: 'INTAKE', parentAssetnum: 'PUMP' });
});

it('keeps the move as history', async () => {
  const move = buildMove('PUMP', 'SHOP');

  await postSyncBatch(auditor, [move]);

  expect(await getAsset(auditor, 'PUMP')).toMatchObject({
    location: 'SHOP',
    moves: [
      { localId: move.localId, fromDescription: 'Intake station', toDescription: 'Workshop' },
    ],
    history: [{ localId: move.localId, kind: 'asset.move', userName: 'Robin Vale' }],
  });
});

it('moves every descendant with its parent', async () => {
  await createAsset({ assetnum: 'FAN', location: 'INTAKE', parentAssetnum: 'MOTOR' });

  await postSyncBatch(auditor, [buildMove('PUMP', 'SHOP')]);

  expect(await listIds(auditor, '/assets?location=SHOP')).toEqual(['FAN', 'MOTOR', 'PUMP']);
  expect(await getAsset(auditor, 'MOTOR')).toMatchObject({ parentAssetnum: 'PUMP' });
});

it('detaches a child that moves alone', async () => {
  await postSyncBatch(auditor, [buildMove('MOTOR', 'SHOP')]);

  expect(await getAsset(auditor, 'MOTOR')).toMatchObject({ parentAssetnum: null });
  expect(await listIds(auditor, '/assets?location=INTAKE')).toEqual(['PUMP']);
});

it('changes nothing for a move to the current location', async () => {
  await postSyncBatch(auditor, [buildMove('MOTOR', 'INTAKE')]);

  expect(await getAsset(auditor, 'MOTOR')).toMatchObject({ parentAssetnum: 'PUMP', moves: [] });
});

it("accepts a device's edit of a child that its own move changed", async () => {
  const transactions = [buildMove('PUMP', 'SHOP'), buildAssetUpdate('MOTOR', { model: 'CE-40' })];

  expect(await postSyncBatch(auditor, transactions)).toMatchObject({ ok: true });
});

it('renews the version of the location that the asset left', async () => {
  const { recordVersion } = await getLocation(auditor, 'INTAKE');

  await postSyncBatch(auditor, [buildMove('MOTOR', 'SHOP')]);

  expect((await getLocation(auditor, 'INTAKE')).recordVersion).not.toBe(recordVersion);
});

it("rejects a move after another user's change, with the current asset", async () => {
  await postSyncBatch(await createUser('supervisor'), [
    buildAssetUpdate('PUMP', { model: 'HP-2' }),
  ]);

  const { firstError } = await postSyncBatch(auditor, [buildMove('PUMP', 'SHOP')]);

  expect(firstError).toMatchObject({
    code: 'conflict',
    currentRecord: { data: { id: 'PUMP', model: 'HP-2' } },
  });
});

it('rejects a decommissioned destination', async () => {
  await createLocation({ location: 'OLD', status: 'DECOMMISSIONED' });

  const { firstError } = await postSyncBatch(auditor, [buildMove('PUMP', 'OLD')]);

  expect(firstError.code).toBe('invalidStatus');
});

it('rejects a destination of another site', async () => {
  await createLocation({ location: 'YARD', siteId: (await createSite()).siteId });

  const { firstError } = await postSyncBatch(auditor, [buildMove('PUMP', 'YARD')]);

  expect(firstError.message).toBe('Location YARD was not found.');
});

it('rejects a move by a technician', async () => {
  const { firstError } = await postSyncBatch(await createUser('technician'), [
    buildMove('PUMP', 'SHOP'),
  ]);

  expect(firstError.code).toBe('forbidden');
});
