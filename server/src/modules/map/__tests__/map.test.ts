import { expect, it } from 'vitest';

import {
  createAsset,
  createSite,
  createUser,
  createWorkOrder,
} from '../../../../test/factories.js';
import { getJson } from '../../../../test/testServer.js';

const VIEWPORT = 'layers=workOrder,asset,location&south=41&north=42&west=-92&east=-91';
const POSITION = { lat: 41.51, lon: -91.51 };

async function listCells(groupId: string) {
  return (await getJson(await createUser(groupId), `/map/cells?${VIEWPORT}`)).body.items;
}

it('names the record of a cell that has only one', async () => {
  await createAsset({ assetnum: 'P-1', description: 'Pump', ...POSITION });

  expect(await listCells('auditor')).toMatchObject([
    { count: 1, record: { layer: 'asset', id: 'P-1', description: 'Pump', ...POSITION } },
  ]);
});

it('groups neighboring records into one cell with their bounds', async () => {
  await createAsset(POSITION);
  await createAsset({ lat: 41.52, lon: -91.52 });

  expect(await listCells('auditor')).toEqual([
    {
      layer: 'asset',
      count: 2,
      record: null,
      bounds: { south: 41.51, north: 41.52, west: -91.52, east: -91.51 },
    },
  ]);
});

it('omits records outside the viewport, without a position or of another site', async () => {
  await createAsset({ lat: 42.5, lon: -91.5 });
  await createAsset();
  await createAsset({ ...POSITION, siteId: (await createSite()).siteId });

  expect(await listCells('auditor')).toEqual([]);
});

it('shows open work orders only', async () => {
  await createWorkOrder({ wonum: 'WO-1', status: 'INPRG', ...POSITION });
  await createWorkOrder({ wonum: 'WO-2', status: 'COMP', ...POSITION });

  expect(await listCells('technician')).toMatchObject([{ record: { code: 'WO-1' } }]);
});

it('omits a layer that the user may not read', async () => {
  await createWorkOrder(POSITION);

  expect(await listCells('auditor')).toEqual([]);
});

it('lists the nearest records first', async () => {
  await createAsset({ assetnum: 'FAR', lat: 41.9, lon: -91.5 });
  await createAsset({ assetnum: 'NEAR', ...POSITION });

  const { body } = await getJson(
    await createUser('auditor'),
    `/map/nearest?${VIEWPORT}&lat=41.5&lon=-91.5`,
  );

  expect(body.items).toMatchObject([{ id: 'NEAR' }, { id: 'FAR' }]);
});

it('refuses the map to a clerk', async () => {
  expect((await getJson(await createUser('clerk'), `/map/cells?${VIEWPORT}`)).status).toBe(403);
});
