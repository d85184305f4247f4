import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import {
  createAsset,
  createLocation,
  createUser,
  createWorkOrder,
} from '../../../../test/factories.js';
import { getManifestIds } from '../../../../test/manifests.js';
import { postSyncBatch } from '../../../../test/sync.js';
import { database, getJson, postJson, type TestClient } from '../../../../test/testServer.js';
import { buildLaborTransaction, getWorkOrder } from '../../../../test/workOrders.js';
import { assets, locations } from '../../../database/schema/assets.js';
import { userGroups, users } from '../../../database/schema/security.js';
import {
  safetyItems,
  workflowTransitions,
  workOrders,
  workOrderTasks,
} from '../../../database/schema/workOrders.js';

const MANIFEST_PATH = '/offline/workorders';

async function createAssignment() {
  const technician = await createUser('technician');
  const asset = await createAsset();
  const location = await createLocation();
  const workOrder = await createWorkOrder({
    assignedTo: technician.username,
    assetnum: asset.assetnum,
    location: location.location,
  });
  await database
    .insert(workOrderTasks)
    .values({ woId: workOrder.id, taskId: 10, description: 'Drain' });
  return { technician, asset, location, workOrder };
}

type Assignment = Awaited<ReturnType<typeof createAssignment>>;

function revalidateManifest(
  client: TestClient,
  previous: { headers: Headers },
  path = MANIFEST_PATH,
) {
  return getJson(client, path, { 'If-None-Match': previous.headers.get('ETag')! });
}

function updateWorkOrder({ id }: { id: string }, values: Partial<typeof workOrders.$inferInsert>) {
  return database.update(workOrders).set(values).where(eq(workOrders.id, id));
}

describe('GET /offline', () => {
  it('counts the records of each data set', async () => {
    const { technician } = await createAssignment();

    const response = await getJson(technician, '/offline');

    expect(response.body.items).toContainEqual({ dataset: 'workorders', recordCount: 3 });
  });

  it('counts as many reference records as their manifest lists', async () => {
    const technician = await createUser('technician');
    const { manifest } = (await getJson(technician, '/offline/reference')).body;

    const response = await getJson(technician, '/offline');

    expect(response.body.items).toContainEqual({
      dataset: 'reference',
      recordCount: manifest.length,
    });
  });

  it('omits a data set that the user may not download', async () => {
    const response = await getJson(await createUser([]), '/offline');

    expect(response.body.items).toMatchObject([{ dataset: 'reference' }]);
  });
});

describe('the manifest', () => {
  it('lists the assignments of the user that are not closed or cancelled', async () => {
    const { technician, workOrder } = await createAssignment();
    await createWorkOrder({ assignedTo: technician.username, status: 'CLOSE' });
    await createWorkOrder({ assignedTo: technician.username, status: 'CAN' });
    await createWorkOrder();
    const { id, recordVersion } = await getWorkOrder(technician, workOrder);

    const response = await getJson(technician, MANIFEST_PATH);

    expect(response.body).toMatchObject({
      recordCount: 3,
      manifest: [
        { type: 'workOrder', id, recordVersion },
        { type: 'asset', id: workOrder.assetnum, recordVersion: expect.any(String) },
        { type: 'location', id: workOrder.location, recordVersion: expect.any(String) },
      ],
    });
  });

  it('lists work orders oldest first', async () => {
    const technician = await createUser('technician');
    const assignedTo = technician.username;
    const newer = await createWorkOrder({ assignedTo, reportedAt: '2026-02-01T00:00:00Z' });
    const older = await createWorkOrder({ assignedTo, reportedAt: '2026-01-01T00:00:00Z' });

    const response = await getJson(technician, MANIFEST_PATH);

    expect(response.body.manifest).toMatchObject([{ id: older.id }, { id: newer.id }]);
  });

  it('lists a natural key that JSON must escape', async () => {
    const { location } = await createLocation({ location: 'Süd "3\\4"' });

    const ids = await getManifestIds(await createUser('technician'), 'workorders');

    expect(ids).toContain(location);
  });

  it('is refused without the grant', async () => {
    expect((await getJson(await createUser('clerk'), MANIFEST_PATH)).status).toBe(403);
  });

  it.each([MANIFEST_PATH, '/offline/reference'])(
    'at %s answers 304 after an update that changes nothing',
    async (path) => {
      const { technician, workOrder } = await createAssignment();
      const previous = await getJson(technician, path);

      await updateWorkOrder(workOrder, { description: workOrder.description });

      expect((await revalidateManifest(technician, previous, path)).status).toBe(304);
    },
  );

  it('is sent again when one assignment replaces another', async () => {
    const { technician, workOrder } = await createAssignment();
    const previous = await getJson(technician, MANIFEST_PATH);

    await updateWorkOrder(workOrder, { assignedTo: null });
    const { id } = await createWorkOrder({ assignedTo: technician.username });

    expect((await revalidateManifest(technician, previous)).body.manifest).toMatchObject([
      { id },
      { type: 'location' },
    ]);
  });

  it('of the reference data is sent again when a person joins the site', async () => {
    const technician = await createUser('technician');
    const previous = await getJson(technician, '/offline/reference');

    await createUser('clerk');

    expect((await revalidateManifest(technician, previous, '/offline/reference')).status).toBe(200);
  });

  it.each<[string, (assignment: Assignment) => Promise<unknown>]>([
    ['an own field changes', ({ workOrder }) => updateWorkOrder(workOrder, { priority: 1 })],
    [
      'labor is logged',
      ({ technician, workOrder }) => postSyncBatch(technician, [buildLaborTransaction(workOrder)]),
    ],
    [
      'a task changes',
      ({ workOrder }) =>
        database
          .update(workOrderTasks)
          .set({ status: 'COMP' })
          .where(eq(workOrderTasks.woId, workOrder.id)),
    ],
    [
      'a task is deleted',
      ({ workOrder }) =>
        database.delete(workOrderTasks).where(eq(workOrderTasks.woId, workOrder.id)),
    ],
    [
      'a hazard is added',
      ({ workOrder }) =>
        database
          .insert(safetyItems)
          .values({ woId: workOrder.id, position: 1, type: 'hazard', text: 'Noise' }),
    ],
    [
      'the asset is renamed',
      ({ asset }) =>
        database.update(assets).set({ description: 'Chiller' }).where(eq(assets.id, asset.id)),
    ],
    [
      'the location is renamed',
      ({ location }) =>
        database
          .update(locations)
          .set({ description: 'Roof' })
          .where(eq(locations.id, location.id)),
    ],
    [
      'the assignee is renamed',
      ({ technician }) =>
        database
          .update(users)
          .set({ displayName: 'Robin Hill' })
          .where(eq(users.id, technician.id)),
    ],
    [
      'the user gains grants',
      ({ technician }) =>
        database.insert(userGroups).values({ userId: technician.id, groupId: 'supervisor' }),
    ],
    [
      'the workflow changes',
      () =>
        database
          .insert(workflowTransitions)
          .values({ fromStatus: 'COMP', toStatus: 'WMATL', grant: 'workorders.update' }),
    ],
  ])('has a new recordVersion after %s', async (_name, applyChange) => {
    const assignment = await createAssignment();
    const previous = await getJson(assignment.technician, MANIFEST_PATH);

    await applyChange(assignment);

    const current = await revalidateManifest(assignment.technician, previous);
    expect(current.body.manifest[0].recordVersion).not.toBe(
      previous.body.manifest[0].recordVersion,
    );
  });
});

describe('POST /offline/{dataset}/records', () => {
  it('returns a record as its detail route does', async () => {
    const { technician, workOrder } = await createAssignment();

    const response = await postJson(technician, `${MANIFEST_PATH}/records`, {
      records: [{ type: 'workOrder', id: workOrder.id }],
    });

    expect(response.body.records).toEqual([
      { type: 'workOrder', data: await getWorkOrder(technician, workOrder) },
    ]);
  });

  it.each([
    ['reference', 'reference', '/reference'],
    ['portlet', 'technician.upNext', '/portlets/technician.upNext'],
  ])('returns a computed %s record as its detail route does', async (type, id, detailPath) => {
    const technician = await createUser('technician');

    const response = await postJson(technician, '/offline/reference/records', {
      records: [{ type, id }],
    });

    expect(response.body.records).toEqual([
      { type, data: (await getJson(technician, detailPath)).body },
    ]);
  });

  it('returns every listed record in its listed version', async () => {
    const { technician } = await createAssignment();
    const { manifest } = (await getJson(technician, MANIFEST_PATH)).body;

    const response = await postJson(technician, `${MANIFEST_PATH}/records`, { records: manifest });

    expect(response.body.records).toHaveLength(3);
    expect(response.body.records).toMatchObject(
      manifest.map(({ type, id, recordVersion }: Record<string, string>) => ({
        type,
        data: { id, recordVersion },
      })),
    );
  });

  it('omits records that are out of scope or do not exist', async () => {
    const unassigned = await createWorkOrder();
    const records = [unassigned.id, randomUUID(), 'not a UUID'].map((id) => ({
      type: 'workOrder',
      id,
    }));

    const response = await postJson(await createUser('technician'), `${MANIFEST_PATH}/records`, {
      records,
    });

    expect(response.body).toEqual({ records: [] });
  });

  it('refuses more than 1,000 records', async () => {
    const records = range(1001).map(() => ({ type: 'workOrder', id: randomUUID() }));

    const response = await postJson(await createUser('technician'), `${MANIFEST_PATH}/records`, {
      records,
    });

    expect(response.status).toBe(400);
  });
});
