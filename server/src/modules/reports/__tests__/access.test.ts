import { expect, it, vi } from 'vitest';

import {
  createLocation,
  createSite,
  createUser,
  createWorkOrder,
} from '../../../../test/factories.js';
import { createBalance } from '../../../../test/inventory.js';
import { getJson, type TestClient } from '../../../../test/testServer.js';
import { reportSchema } from '../schemas.js';

async function listReports(client: TestClient) {
  return reportSchema
    .strict()
    .array()
    .parse((await getJson(client, '/reports')).body.items);
}

async function getFirstParameter(client: TestClient, reportId: string) {
  return (await listReports(client)).find((report) => report.reportId === reportId)!.parameters[0]!;
}

it.each([
  ['technician', ['workOrder', 'backlog', 'labor', 'inspections']],
  ['clerk', ['balances', 'countVariance', 'binLabels']],
  ['auditor', ['auditSummary', 'assetLabels']],
])('lists the reports of the group %s', async (groupId, expected) => {
  const reports = await listReports(await createUser(groupId));

  expect(reports.map(({ reportId }) => reportId)).toEqual(expected);
});

it("offers only the site's storerooms", async () => {
  await createBalance({ storeroom: 'CENTRAL' });
  await createBalance({ storeroom: 'REMOTE', siteId: (await createSite()).siteId });

  const { options } = await getFirstParameter(await createUser('clerk'), 'balances');

  expect(options).toEqual([{ value: 'CENTRAL', label: 'CENTRAL store' }]);
});

it("ends the default period on the site's date", async () => {
  const { siteId } = await createSite({ timeZone: 'Pacific/Auckland' });
  const technician = await createUser('technician', { siteId });
  vi.spyOn(Date, 'now').mockReturnValue(Date.parse('2024-03-09T20:00:00Z'));

  const { defaultValue } = await getFirstParameter(technician, 'labor');

  expect(defaultValue).toBe('2024-03-04/2024-03-10');
});

it.each([
  ['a report without its grant', 'balances', 403],
  ['an unknown report', 'payroll', 404],
  ['a missing required parameter', 'labor', 400],
  ['a period with one date', 'labor?period=2024-03-01', 400],
  ['a period with an impossible date', 'labor?period=2024-02-30/2024-03-01', 400],
  ['a reversed period', 'labor?period=2024-03-02/2024-03-01', 400],
])('refuses %s', async (_description, path, expectedStatus) => {
  const { status } = await getJson(await createUser('technician'), `/reports/${path}`);

  expect(status).toBe(expectedStatus);
});

it("does not find another site's work order", async () => {
  const { id } = await createWorkOrder({ siteId: (await createSite()).siteId });

  const { status } = await getJson(await createUser('supervisor'), `/reports/workOrder?woId=${id}`);

  expect(status).toBe(404);
});

it("does not find another site's location", async () => {
  await createLocation({ location: 'YARD', siteId: (await createSite()).siteId });

  const { status } = await getJson(
    await createUser('auditor'),
    '/reports/assetLabels?location=YARD',
  );

  expect(status).toBe(404);
});
