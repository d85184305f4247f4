import { expect, it, onTestFinished, vi } from 'vitest';

import { createSite, createUser, createWorkOrder, testSite } from '../../../../test/factories.js';
import { getLinkedRows, getPayload, openCount } from '../../../../test/portlets.js';
import { getSiteDate } from '../../../siteDates.js';

it.each([
  ['technician.myWorkCounts', 'Due today', ['TODAY']],
  ['technician.myWorkCounts', 'Overdue', ['LATE']],
  ['technician.myWorkCounts', 'Need parts', ['PARTS']],
  ['supervisor.siteWorkCounts', 'To approve', ['NEW']],
  ['supervisor.siteWorkCounts', 'Overdue', ['LATE', 'UNASSIGNED']],
  ['supervisor.siteWorkCounts', 'To assign', ['UNASSIGNED']],
])('%s: "%s" counts and opens %j', async (portletId, label, wonums) => {
  const user = await createUser(['technician', 'supervisor']);
  const assignedTo = user.username;
  const yesterday = getSiteDate(testSite, -1);
  await createWorkOrder({ wonum: 'TODAY', assignedTo, dueDate: getSiteDate(testSite) });
  await createWorkOrder({ wonum: 'LATE', assignedTo, dueDate: yesterday });
  await createWorkOrder({ wonum: 'DONE', assignedTo, dueDate: yesterday, status: 'COMP' });
  await createWorkOrder({ wonum: 'PARTS', assignedTo, status: 'WMATL' });
  await createWorkOrder({ wonum: 'UNASSIGNED', dueDate: yesterday });
  await createWorkOrder({ wonum: 'NEW', status: 'WAPPR' });
  await createWorkOrder({ siteId: (await createSite()).siteId, dueDate: yesterday });

  expect(await openCount(user, portletId, label)).toMatchObject({
    count: wonums.length,
    rows: wonums.map((wonum) => ({ wonum })),
  });
});

it('takes "today" from the time zone of the site', async () => {
  const { siteId } = await createSite({ timeZone: 'Pacific/Auckland' });
  const technician = await createUser('technician', { siteId });
  await createWorkOrder({ siteId, assignedTo: technician.username, dueDate: '2024-03-05' });
  vi.setSystemTime('2024-03-04T20:00:00Z');
  onTestFinished(() => void vi.useRealTimers());

  expect((await openCount(technician, 'technician.myWorkCounts', 'Due today')).count).toBe(1);
});

it('lists approved assignments due within a week as up next, earliest first', async () => {
  const technician = await createUser('technician');
  const assignedTo = technician.username;
  await createWorkOrder({ wonum: 'A', assignedTo, dueDate: getSiteDate(testSite, 7) });
  await createWorkOrder({ wonum: 'B', assignedTo, dueDate: getSiteDate(testSite, -2) });
  await createWorkOrder({ wonum: 'C', assignedTo, dueDate: getSiteDate(testSite, 8) });

  expect(await getPayload(technician, 'technician.upNext')).toMatchObject({
    totalCount: 2,
    items: [{ wonum: 'B' }, { wonum: 'A' }],
  });
});

it('lists the work that waits for approval, most urgent first', async () => {
  await createWorkOrder({ wonum: 'A', status: 'WAPPR', priority: 4 });
  await createWorkOrder({ wonum: 'B', status: 'WAPPR', priority: 1 });
  await createWorkOrder({ wonum: 'C', status: 'APPR' });

  const { items } = await getPayload(await createUser('supervisor'), 'supervisor.awaitingApproval');

  expect(items).toMatchObject([{ wonum: 'B' }, { wonum: 'A' }]);
});

it('computes the share of planned work finished by its due date for each of 8 weeks', async () => {
  const createFinishedWorkOrder = (dueDay: number, finishedDay: number) =>
    createWorkOrder({
      workType: 'PM',
      status: 'COMP',
      dueDate: getSiteDate(testSite, dueDay),
      finishedAt: `${getSiteDate(testSite, finishedDay)}T23:59:00Z`,
    });
  const yesterday = getSiteDate(testSite, -1);
  await createFinishedWorkOrder(-8, -9);
  await createFinishedWorkOrder(-7, -7);
  await createFinishedWorkOrder(-3, -2);
  await createWorkOrder({ workType: 'INSP', dueDate: yesterday });
  await createWorkOrder({ workType: 'PM', dueDate: yesterday, status: 'CAN' });
  await createWorkOrder({ workType: 'CM', dueDate: yesterday });

  expect(
    await getPayload(await createUser('technician'), 'technician.plannedWorkOnTime'),
  ).toMatchObject({
    value: 33,
    target: 90,
    trend: [null, null, null, null, null, null, 100, 33].map((value) => ({ value })),
  });
});

it('splits the open work by priority', async () => {
  await createWorkOrder({ priority: 1, status: 'INPRG' });
  await createWorkOrder({ priority: 4, status: 'WAPPR' });
  await createWorkOrder({ priority: 4, status: 'WMATL' });
  await createWorkOrder({ priority: 2, status: 'COMP' });

  const { counts } = await getPayload(
    await createUser('supervisor'),
    'supervisor.backlogByPriority',
  );

  expect(counts).toMatchObject([1, 0, 0, 2, 0].map((count) => ({ count })));
});

it('lists the approved work without an assignee, most urgent first', async () => {
  const supervisor = await createUser('supervisor');
  await createWorkOrder({ wonum: 'A', priority: 4 });
  await createWorkOrder({ wonum: 'B', priority: 2 });
  await createWorkOrder({ wonum: 'C', assignedTo: supervisor.username });
  await createWorkOrder({ wonum: 'D', status: 'WAPPR' });

  const { items } = await getPayload(supervisor, 'supervisor.unassignedWork');

  expect(items).toMatchObject([{ wonum: 'B' }, { wonum: 'A' }]);
});

it('averages the hours from start to completion of the repairs of each of 8 weeks', async () => {
  const createRepair = (day: number, finishTime: string, values = {}) =>
    createWorkOrder({
      status: 'COMP',
      startedAt: `${getSiteDate(testSite, day)}T08:00:00Z`,
      finishedAt: `${getSiteDate(testSite, day)}T${finishTime}:00Z`,
      ...values,
    });
  await createRepair(-57, '20:00');
  await createRepair(-56, '14:00');
  await createRepair(-7, '09:00', { workType: 'EM', status: 'CLOSE' });
  await createRepair(-1, '10:00');
  await createRepair(-1, '12:30');
  await createRepair(-1, '20:00', { workType: 'PM' });
  await createRepair(-1, '20:00', { startedAt: null });

  expect(
    await getPayload(await createUser('supervisor'), 'supervisor.meanTimeToRepair'),
  ).toMatchObject({
    value: 2.5,
    target: 4,
    trend: [6, null, null, null, null, null, null, 2.5].map((value) => ({ value })),
  });
});

it('links the share of planned work to the planned work due in the last week', async () => {
  const technician = await createUser('technician');
  for (const day of [-8, -7, -1, 0]) {
    const dueDate = getSiteDate(testSite, day);
    await createWorkOrder({ wonum: `PM${day}`, workType: 'PM', dueDate });
    await createWorkOrder({ wonum: `CM${day}`, workType: 'CM', dueDate });
  }

  const { link } = await getPayload(technician, 'technician.plannedWorkOnTime');

  expect(await getLinkedRows(technician, link)).toMatchObject([
    { wonum: 'PM-7' },
    { wonum: 'PM-1' },
  ]);
});

it("links the mean time to repair to the repairs finished in the site's last week", async () => {
  const { siteId } = await createSite({ timeZone: 'Pacific/Auckland' });
  const supervisor = await createUser('supervisor', { siteId });
  const createRepair = (wonum: string, siteTime: string) =>
    createWorkOrder({ siteId, wonum, status: 'COMP', finishedAt: `${siteTime}+13:00` });
  await createRepair('BEFORE', '2024-03-03T23:59:59');
  await createRepair('FIRST', '2024-03-04T00:00:00');
  await createRepair('LAST', '2024-03-10T23:59:59');
  await createRepair('TODAY', '2024-03-11T00:00:00');
  vi.setSystemTime('2024-03-11T09:00:00+13:00');
  onTestFinished(() => void vi.useRealTimers());

  const { link } = await getPayload(supervisor, 'supervisor.meanTimeToRepair');

  expect(await getLinkedRows(supervisor, link)).toMatchObject([
    { wonum: 'FIRST' },
    { wonum: 'LAST' },
  ]);
});
