import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import {
  createAsset,
  createLocation,
  createSite,
  createUser,
  createWorkOrder,
} from '../../../../test/factories.js';
import { database, getJson } from '../../../../test/testServer.js';
import { getWorkOrderPage } from '../../../../test/workOrders.js';
import { assets } from '../../../database/schema/assets.js';

async function listWonums(query: Record<string, string> = {}) {
  return (await getWorkOrderPage(await createUser('technician'), query)).wonums;
}

describe('access', () => {
  it('omits the work orders of another site', async () => {
    await createWorkOrder({ wonum: 'OURS' });
    await createWorkOrder({ wonum: 'THEIRS', siteId: (await createSite()).siteId });

    expect(await listWonums()).toEqual(['OURS']);
  });

  it('lets a clerk look up a work order', async () => {
    await createWorkOrder({ wonum: 'A' });

    expect((await getWorkOrderPage(await createUser('clerk'))).wonums).toEqual(['A']);
  });

  it('refuses an auditor', async () => {
    const response = await getJson(await createUser('auditor'), '/workorders');

    expect(response).toMatchObject({ status: 403, body: { code: 'forbidden' } });
  });
});

describe('filters', () => {
  it.each<[Record<string, string>, string[]]>([
    [{ status: 'APPR,COMP' }, ['A', 'C']],
    [{ priority: '2,3' }, ['B', 'C']],
    [{ workType: 'PM,EM' }, ['A', 'B']],
    [{ assetnum: 'P-1' }, ['A']],
    [{ location: 'INTAKE' }, ['B']],
    [{ dueFrom: '2024-05-02' }, ['B']],
    [{ dueTo: '2024-05-01' }, ['A']],
    [{ status: 'APPR,INPRG', priority: '2,3' }, ['B']],
  ])('%o selects %j', async (query, expectedWonums) => {
    const { assetnum } = await createAsset({ assetnum: 'P-1' });
    const { location } = await createLocation({ location: 'INTAKE' });
    await createWorkOrder({
      wonum: 'A',
      priority: 1,
      workType: 'PM',
      dueDate: '2024-05-01',
      assetnum,
    });
    await createWorkOrder({
      wonum: 'B',
      priority: 2,
      workType: 'EM',
      dueDate: '2024-05-02',
      status: 'INPRG',
      location,
    });
    await createWorkOrder({ wonum: 'C', priority: 3, status: 'COMP' });

    expect(await listWonums(query)).toEqual(expectedWonums);
  });

  it('mine selects the assignments of the signed-in user', async () => {
    const technician = await createUser('technician');
    await createWorkOrder({ wonum: 'A', assignedTo: technician.username });
    await createWorkOrder({ assignedTo: (await createUser('technician')).username });

    expect((await getWorkOrderPage(technician, { mine: 'true' })).wonums).toEqual(['A']);
  });

  it('assignedTo selects the assignments of another user', async () => {
    const { username } = await createUser('technician');
    await createWorkOrder({ wonum: 'A', assignedTo: username });
    await createWorkOrder();

    expect(await listWonums({ assignedTo: username })).toEqual(['A']);
  });

  it('unassigned selects the work without an assignee', async () => {
    await createWorkOrder({ wonum: 'A' });
    await createWorkOrder({ assignedTo: (await createUser('technician')).username });

    expect(await listWonums({ unassigned: 'true' })).toEqual(['A']);
  });

  it('parentWoId selects the follow-ups', async () => {
    const parent = await createWorkOrder();
    await createWorkOrder({ wonum: 'A', parentWoId: parent.id });

    expect(await listWonums({ parentWoId: parent.id })).toEqual(['A']);
  });

  it.each([
    'status=DONE',
    'priority=6',
    'dueTo=2024-02-30',
    'dueTo=0000-01-01',
    'search=%00',
    'limit=201',
    'offset=-1',
  ])('refuses %s', async (query) => {
    const response = await getJson(await createUser('technician'), `/workorders?${query}`);

    expect(response).toMatchObject({ status: 400, body: { code: 'invalidRequest' } });
  });
});

describe('search', () => {
  it.each([
    ['wo-7', ['WO-7']],
    ['ÖLWECHSEL', ['WO-7']],
    ['p-102', ['WO-7']],
    ['łódź', ['WO-7']],
    ['  pump   hall-3 ', ['WO-7']],
    ['pump blower', []],
    ['%', ['WO-7']],
    ['_', []],
    ['\\', []],
    [' ', ['WO-7', 'WO-8']],
  ])('for "%s" finds %j', async (search, expectedWonums) => {
    const { assetnum } = await createAsset({ assetnum: 'P-102', description: 'Raw water pump' });
    const { location } = await createLocation({ location: 'HALL-3', description: 'ŁÓDŹ intake' });
    await createWorkOrder({
      wonum: 'WO-7',
      description: 'Ölwechsel at 50% load',
      assetnum,
      location,
    });
    await createWorkOrder({ wonum: 'WO-8', description: 'Inspect blower' });

    expect(await listWonums({ search })).toEqual(expectedWonums);
  });

  it('finds a work order by the new description of its asset', async () => {
    const { id, assetnum } = await createAsset();
    await createWorkOrder({ wonum: 'A', assetnum });

    await database.update(assets).set({ description: 'Chiller' }).where(eq(assets.id, id));

    expect(await listWonums({ search: 'chiller' })).toEqual(['A']);
  });
});

describe('sorting', () => {
  it.each([
    ['priority', ['B', 'A', 'C']],
    ['due', ['C', 'B', 'A']],
    ['newest', ['A', 'C', 'B']],
  ])('by %s gives %j', async (sort, expectedWonums) => {
    const reportedAt = '2024-01-01T00:00:00Z';
    await createWorkOrder({ wonum: 'A', priority: 1, dueDate: null });
    await createWorkOrder({ wonum: 'B', priority: 1, dueDate: '2024-05-02', reportedAt });
    await createWorkOrder({ wonum: 'C', priority: 2, dueDate: '2024-05-01', reportedAt });

    expect(await listWonums({ sort })).toEqual(expectedWonums);
  });

  it('compares work order numbers bytewise', async () => {
    for (const wonum of ['a', 'WO-9', 'WO-10', 'WO1']) await createWorkOrder({ wonum });

    expect(await listWonums()).toEqual(['WO-10', 'WO-9', 'WO1', 'a']);
  });
});
