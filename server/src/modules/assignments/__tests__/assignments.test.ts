import { expect, it } from 'vitest';

import { createSite, createUser, createWorkOrder, testSite } from '../../../../test/factories.js';
import { getManifestIds } from '../../../../test/manifests.js';
import { buildTransaction, postSyncBatch } from '../../../../test/sync.js';
import { database, getJson } from '../../../../test/testServer.js';
import { getWorkOrder, getWorkOrderPage } from '../../../../test/workOrders.js';
import { absences, shifts } from '../../../database/schema/assignments.js';
import { getSiteDate } from '../../../siteDates.js';

function buildAssignment(
  workOrder: { id: string },
  assignedTo: string | null,
  scheduledDate?: string | null,
) {
  return buildTransaction('workOrder.assign', {
    woId: workOrder.id,
    rowstamp: '1',
    assignedTo,
    scheduledDate,
  });
}

it("puts the work order in the assignee's list", async () => {
  const technician = await createUser('technician');
  const workOrder = await createWorkOrder();

  await postSyncBatch(await createUser('supervisor'), [
    buildAssignment(workOrder, technician.username),
  ]);

  expect((await getWorkOrderPage(technician, { mine: 'true' })).wonums).toEqual([workOrder.wonum]);
});

it.each([
  ['2027-02-02', '2027-02-02'],
  [undefined, '2027-02-01'],
  [null, null],
])('with the scheduledDate %s, the work order has %s', async (scheduledDate, expectedDate) => {
  const supervisor = await createUser('supervisor');
  const workOrder = await createWorkOrder({
    assignedTo: supervisor.username,
    scheduledDate: '2027-02-01',
  });

  await postSyncBatch(supervisor, [buildAssignment(workOrder, null, scheduledDate)]);

  expect(await getWorkOrder(supervisor, workOrder)).toMatchObject({
    assignedTo: null,
    scheduledDate: expectedDate,
  });
});

it("reports another supervisor's assignment as a conflict", async () => {
  const first = await createUser('supervisor', { displayName: 'Sam Ruiz' });
  const second = await createUser('supervisor');
  const workOrder = await createWorkOrder();
  await postSyncBatch(first, [buildAssignment(workOrder, first.username)]);

  const response = await postSyncBatch(second, [buildAssignment(workOrder, second.username)]);

  expect(response.firstError).toMatchObject({
    code: 'conflict',
    currentRecord: { data: { assignedToName: 'Sam Ruiz' } },
  });
});

it.each(['COMP', 'CLOSE', 'CAN'] as const)('refuses to assign work in %s', async (status) => {
  const supervisor = await createUser('supervisor');
  const assignment = buildAssignment(await createWorkOrder({ status }), supervisor.username);

  expect((await postSyncBatch(supervisor, [assignment])).firstError.code).toBe('invalidStatus');
});

it.each([
  ['a disabled user', () => createUser('technician', { isDisabled: true })],
  [
    'a user of another site',
    async () => createUser('technician', { siteId: (await createSite()).siteId }),
  ],
])('refuses to assign to %s', async (_, createAssignee) => {
  const assignment = buildAssignment(await createWorkOrder(), (await createAssignee()).username);

  const response = await postSyncBatch(await createUser('supervisor'), [assignment]);

  expect(response.firstError.code).toBe('notFound');
});

it('refuses an assignment by a technician', async () => {
  const technician = await createUser('technician');
  const assignment = buildAssignment(await createWorkOrder(), technician.username);

  expect((await postSyncBatch(technician, [assignment])).firstError.code).toBe('forbidden');
});

it.each(['/crew', '/assignments?date=2027-02-01', '/offline/assignments'])(
  'answers 403 to a technician for %s',
  async (path) => {
    expect((await getJson(await createUser('technician'), path)).status).toBe(403);
  },
);

it("lists the site's active people who have a craft or a shift", async () => {
  const { siteId, username } = await createUser('technician', { displayName: 'Has shift' });
  await database.insert(shifts).values({ siteId, username, weekday: 7, hours: 6 });
  await createUser('technician', { displayName: 'Has craft', craft: 'Mechanic' });
  await createUser('technician', { craft: 'Mechanic', isDisabled: true });
  await createUser('technician', { craft: 'Mechanic', siteId: (await createSite()).siteId });

  const { body } = await getJson(await createUser('supervisor'), '/crew');

  expect(body.items).toMatchObject([
    { displayName: 'Has craft', shiftHours: [8, 8, 8, 8, 8, 0, 0] },
    { displayName: 'Has shift', shiftHours: [0, 0, 0, 0, 0, 0, 6] },
  ]);
});

it("returns a person's absences from today on", async () => {
  const { siteId, username } = await createUser('technician', { craft: 'Mechanic' });
  const dates = [getSiteDate(testSite, -1), getSiteDate(testSite)];
  await database.insert(absences).values(dates.map((date) => ({ siteId, username, date })));

  const { body } = await getJson(await createUser('supervisor'), `/crew/${username}`);

  expect(body.absences).toEqual([{ date: dates[1], hours: null, reason: null }]);
});

it('lists the assigned work of a day, finished or not, unless it is cancelled', async () => {
  const supervisor = await createUser('supervisor');
  const scheduled = { assignedTo: supervisor.username, scheduledDate: '2027-02-01' };
  await createWorkOrder({ ...scheduled, wonum: 'A' });
  await createWorkOrder({ ...scheduled, wonum: 'B', status: 'COMP' });
  await createWorkOrder({ ...scheduled, status: 'CAN' });
  await createWorkOrder({ ...scheduled, assignedTo: null });
  await createWorkOrder({ ...scheduled, scheduledDate: '2027-02-02' });

  const { body } = await getJson(supervisor, '/assignments?date=2027-02-01');

  expect(body.items).toMatchObject([{ wonum: 'A' }, { wonum: 'B' }]);
});

it("downloads the crew, the site's open work and today's finished work", async () => {
  const { username: assignedTo } = await createUser('technician', { craft: 'Mechanic' });
  const open = await createWorkOrder();
  const finished = await createWorkOrder({
    assignedTo,
    status: 'COMP',
    scheduledDate: getSiteDate(testSite),
  });
  await createWorkOrder({ assignedTo, status: 'COMP', scheduledDate: getSiteDate(testSite, -1) });

  expect(await getManifestIds(await createUser('supervisor'), 'assignments')).toEqual(
    new Set([assignedTo, open.id, finished.id]),
  );
});
