import { expect, it, onTestFinished, vi } from 'vitest';

import { createSite, createUser, createWorkOrder, testSite } from '../../../../test/factories.js';
import { getJson, type TestClient } from '../../../../test/testServer.js';
import { getWorkOrderPage } from '../../../../test/workOrders.js';
import { getSiteDate } from '../../../siteDates.js';
import type { Portlet, PortletCount } from '../schemas.js';

async function getPayload(client: TestClient, portletId: string) {
  return (await getJson(client, `/portlets/${portletId}`)).body.payload;
}

/** Returns the count named `label`, with the work orders that its link opens. */
async function openCount(client: TestClient, portletId: string, label: string) {
  const { counts } = await getPayload(client, portletId);
  const { count, link } = counts.find((candidate: PortletCount) => candidate.label === label);
  return { count, wonums: (await getWorkOrderPage(client, link.filter)).wonums };
}

it('shows the start center of the group in order', async () => {
  const response = await getJson(await createUser('technician'), '/portlets');

  expect(response.body.items).toMatchObject([
    { position: 0, type: 'counts', title: 'My work' },
    { position: 1, type: 'kpi', title: 'Planned work on time' },
    { position: 2, type: 'resultset', title: 'Up next' },
  ]);
});

it('shows a portlet once to a member of two groups that have it', async () => {
  const response = await getJson(await createUser(['technician', 'supervisor']), '/portlets');

  expect(response.body.items.filter(({ id }: Portlet) => id === 'plannedWorkOnTime')).toHaveLength(
    1,
  );
});

it.each([
  ['myWorkCounts', 'Due today', ['TODAY']],
  ['myWorkCounts', 'Overdue', ['LATE']],
  ['myWorkCounts', 'Need parts', ['PARTS']],
  ['siteWorkCounts', 'To approve', ['NEW']],
  ['siteWorkCounts', 'Overdue', ['LATE', 'UNASSIGNED']],
  ['siteWorkCounts', 'Unassigned', ['UNASSIGNED']],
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

  expect(await openCount(user, portletId, label)).toEqual({ count: wonums.length, wonums });
});

it('takes "today" from the time zone of the site', async () => {
  const { siteId } = await createSite({ timeZone: 'Pacific/Auckland' });
  const technician = await createUser('technician', { siteId });
  await createWorkOrder({ siteId, assignedTo: technician.username, dueDate: '2024-03-05' });
  vi.setSystemTime('2024-03-04T20:00:00Z');
  onTestFinished(() => void vi.useRealTimers());

  expect((await openCount(technician, 'myWorkCounts', 'Due today')).count).toBe(1);
});

it('lists approved assignments due within a week as up next, earliest first', async () => {
  const technician = await createUser('technician');
  const assignedTo = technician.username;
  await createWorkOrder({ wonum: 'A', assignedTo, dueDate: getSiteDate(testSite, 7) });
  await createWorkOrder({ wonum: 'B', assignedTo, dueDate: getSiteDate(testSite, -2) });
  await createWorkOrder({ wonum: 'C', assignedTo, dueDate: getSiteDate(testSite, 8) });

  expect(await getPayload(technician, 'upNext')).toMatchObject({
    totalCount: 2,
    items: [{ wonum: 'B' }, { wonum: 'A' }],
  });
});

it('lists the work that waits for approval, most urgent first', async () => {
  await createWorkOrder({ wonum: 'A', status: 'WAPPR', priority: 4 });
  await createWorkOrder({ wonum: 'B', status: 'WAPPR', priority: 1 });
  await createWorkOrder({ wonum: 'C', status: 'APPR' });

  const { items } = await getPayload(await createUser('supervisor'), 'awaitingApproval');

  expect(items).toMatchObject([{ wonum: 'B' }, { wonum: 'A' }]);
});

it('computes the share of planned work finished by its due date for each of 8 weeks', async () => {
  const createFinishedJob = (dueDay: number, finishedDay: number) =>
    createWorkOrder({
      workType: 'PM',
      status: 'COMP',
      dueDate: getSiteDate(testSite, dueDay),
      finishedAt: `${getSiteDate(testSite, finishedDay)}T23:59:00Z`,
    });
  const yesterday = getSiteDate(testSite, -1);
  await createFinishedJob(-8, -9);
  await createFinishedJob(-7, -7);
  await createFinishedJob(-3, -2);
  await createWorkOrder({ workType: 'INSP', dueDate: yesterday });
  await createWorkOrder({ workType: 'PM', dueDate: yesterday, status: 'CAN' });
  await createWorkOrder({ workType: 'CM', dueDate: yesterday });

  expect(await getPayload(await createUser('technician'), 'plannedWorkOnTime')).toMatchObject({
    value: 33,
    target: 90,
    trend: [null, null, null, null, null, null, 100, 33].map((value) => ({ value })),
  });
});
