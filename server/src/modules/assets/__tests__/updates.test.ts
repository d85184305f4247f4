import { beforeEach, expect, it } from 'vitest';

import {
  buildAssetUpdate,
  buildLocationUpdate,
  getAsset,
  getLocation,
} from '../../../../test/assets.js';
import { createAsset, createLocation, createUser, testSite } from '../../../../test/factories.js';
import { postSyncBatch } from '../../../../test/sync.js';
import { database, type TestClient } from '../../../../test/testServer.js';
import { classifications } from '../../../database/schema/assets.js';

let auditor: TestClient;

beforeEach(async () => {
  auditor = await createUser('auditor');
  await database.insert(classifications).values({
    siteId: testSite.siteId,
    classification: 'PUMP',
    description: 'Pump',
    attributes: [
      { name: 'Flow', type: 'number', unit: 'gpm', domainValues: [] },
      { name: 'Seal', type: 'list', unit: null, domainValues: ['Split', 'Packing'] },
    ],
  });
  await createLocation({ location: 'PLANT' });
  await createLocation({ location: 'INTAKE', parentLocation: 'PLANT' });
  await createAsset({ assetnum: 'P-1', location: 'INTAKE' });
});

it('saves a classification with its attributes', async () => {
  const fields = { classification: 'PUMP', attributes: [{ name: 'Flow', value: '12.5' }] };

  await postSyncBatch(auditor, [buildAssetUpdate('P-1', fields)]);

  expect(await getAsset(auditor, 'P-1')).toMatchObject({ ...fields, changedByName: 'Robin Vale' });
});

it.each([
  ['Flow', 'fast', 'Flow must be a number.'],
  ['Seal', 'Tape', 'Seal must be one of: Split, Packing.'],
  ['Color', 'Blue', 'Color is not an attribute of this classification.'],
])('rejects the attribute %s = %s', async (name, value, expectedMessage) => {
  const update = buildAssetUpdate('P-1', { classification: 'PUMP', attributes: [{ name, value }] });

  const { firstError } = await postSyncBatch(auditor, [update]);

  expect(firstError.message).toBe(expectedMessage);
});

it.each([
  [{ classification: 'CRANE' }, 'notFound'],
  [{ lat: 41.5 }, 'invalidPosition'],
  [{ lat: 91, lon: 0 }, 'invalidPayload'],
  [{ description: ' ' }, 'invalidPayload'],
  [{ location: 'PLANT' }, 'invalidPayload'],
])('rejects the asset fields %j', async (fields, expectedCode) => {
  const { firstError } = await postSyncBatch(auditor, [buildAssetUpdate('P-1', fields)]);

  expect(firstError.code).toBe(expectedCode);
});

it.each([
  buildAssetUpdate('P-1', { barcode: '1' }),
  buildLocationUpdate('PLANT', { barcode: '1' }),
])('rejects $kind by a technician', async (update) => {
  const { firstError } = await postSyncBatch(await createUser('technician'), [update]);

  expect(firstError.code).toBe('forbidden');
});

it('moves a location under another parent', async () => {
  await createLocation({ location: 'YARD', description: 'Yard' });

  await postSyncBatch(auditor, [buildLocationUpdate('INTAKE', { parentLocation: 'YARD' })]);

  expect(await getLocation(auditor, 'INTAKE')).toMatchObject({ parentDescription: 'Yard' });
});

it.each(['PLANT', 'INTAKE'])('rejects the cycle of PLANT inside %s', async (parentLocation) => {
  const { firstError } = await postSyncBatch(auditor, [
    buildLocationUpdate('PLANT', { parentLocation }),
  ]);

  expect(firstError.code).toBe('invalidParent');
});

it('renews the version but not the rowstamp of the assets in a renamed location', async () => {
  const { recordVersion } = await getAsset(auditor, 'P-1');

  await postSyncBatch(auditor, [buildLocationUpdate('INTAKE', { description: 'River intake' })]);

  const asset = await getAsset(auditor, 'P-1');
  expect(asset).toMatchObject({ locationDescription: 'River intake', rowstamp: '1' });
  expect(asset.recordVersion).not.toBe(recordVersion);
});
