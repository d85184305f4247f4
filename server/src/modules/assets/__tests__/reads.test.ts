import { expect, it } from 'vitest';

import { getAsset, getLocation, listIds } from '../../../../test/assets.js';
import {
  createAsset,
  createLocation,
  createSite,
  createUser,
  createWorkOrder,
} from '../../../../test/factories.js';
import { getJson, postJson } from '../../../../test/testServer.js';

it('pages assets in the order of their numbers', async () => {
  const auditor = await createUser('auditor');
  for (const assetnum of ['P-2', 'B-1', 'P-1']) await createAsset({ assetnum });

  const { body } = await getJson(auditor, '/assets?limit=2');

  expect(body).toMatchObject({ totalCount: 3, items: [{ id: 'B-1' }, { id: 'P-1' }] });
  expect(await listIds(auditor, `/assets?cursor=${body.nextCursor}`)).toEqual(['P-2']);
});

it.each([
  ['search=ölpumpe', ['P-1']],
  ['search=sn77', ['M-1']],
  ['location=INTAKE', ['P-1']],
  ['parentAssetnum=P-1', ['M-1']],
  ['status=NOT READY', ['M-1']],
  ['missing=true', ['P-1']],
])('filters assets by %s', async (query, expectedIds) => {
  await createLocation({ location: 'INTAKE' });
  await createAsset({
    assetnum: 'P-1',
    description: 'Ölpumpe',
    location: 'INTAKE',
    missingSince: '2026-01-01T00:00:00Z',
  });
  await createAsset({
    assetnum: 'M-1',
    parentAssetnum: 'P-1',
    serialNumber: 'SN7701',
    status: 'NOT READY',
  });

  expect(await listIds(await createUser('auditor'), `/assets?${query}`)).toEqual(expectedIds);
});

it.each([
  ['root=true', ['PLANT']],
  ['parentLocation=PLANT', ['INTAKE']],
  ['hasAssets=true', ['INTAKE']],
  ['search=north', ['PLANT']],
  ['auditDueBy=2026-06-30', ['PLANT']],
  ['sort=auditDue', ['PLANT', 'INTAKE']],
])('lists locations for %s', async (query, expectedIds) => {
  await createLocation({ location: 'PLANT', description: 'North plant' });
  await createLocation({ location: 'INTAKE', parentLocation: 'PLANT', auditDueDate: '2026-07-01' });
  await createAsset({ location: 'INTAKE' });

  expect(await listIds(await createUser('auditor'), `/locations?${query}`)).toEqual(expectedIds);
});

it('counts the assets and sublocations of a location', async () => {
  await createLocation({ location: 'PLANT' });
  await createLocation({ parentLocation: 'PLANT' });
  await createAsset({ location: 'PLANT' });
  await createAsset({ location: 'PLANT' });

  const location = await getLocation(await createUser('technician'), 'PLANT');

  expect(location).toMatchObject({ childCount: 1, assetCount: 2 });
});

it('returns an asset whose number has a slash', async () => {
  await createAsset({ assetnum: 'P/1 A' });

  expect(await getAsset(await createUser('auditor'), 'P/1 A')).toMatchObject({ id: 'P/1 A' });
});

it.each(['/assets/P-1', '/locations/INTAKE'])(
  'answers 404 for %s of another site',
  async (path) => {
    const { siteId } = await createSite();
    await createAsset({ siteId, assetnum: 'P-1' });
    await createLocation({ siteId, location: 'INTAKE' });

    expect((await getJson(await createUser('auditor'), path)).status).toBe(404);
  },
);

it.each(['/assets', '/locations', '/classifications'])('refuses %s to a clerk', async (path) => {
  expect((await getJson(await createUser('clerk'), path)).status).toBe(403);
});

it('downloads an asset by its natural key, with the version of the manifest', async () => {
  const auditor = await createUser('auditor');
  await createAsset({ assetnum: 'P-1' });
  const [{ type, id, recordVersion }] = (await getJson(auditor, '/offline/assets')).body.manifest;

  const { body } = await postJson(auditor, '/offline/assets/records', { records: [{ type, id }] });

  expect(body.records).toMatchObject([{ type: 'asset', data: { id: 'P-1', recordVersion } }]);
});

it("includes only the assets of the user's work in the work order data set", async () => {
  const technician = await createUser('technician');
  await createAsset({ assetnum: 'P-1' });
  await createAsset({ assetnum: 'P-2' });
  await createWorkOrder({ assetnum: 'P-1', assignedTo: technician.username });

  const { manifest } = (await getJson(technician, '/offline/workorders')).body;

  expect(manifest.filter(({ type }: { type: string }) => type === 'asset')).toMatchObject([
    { id: 'P-1' },
  ]);
});
