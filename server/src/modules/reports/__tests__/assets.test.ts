import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { createAsset, createLocation, createSite, createUser } from '../../../../test/factories.js';
import { getReport } from '../../../../test/reports.js';
import { createRoute, startInspection } from '../../../../test/routes.js';
import { buildTransaction, postSyncBatch } from '../../../../test/sync.js';

const period = '2021-01-01/2100-01-01';

async function createAudit() {
  const auditor = await createUser('auditor');
  const { location } = await createLocation();
  for (const assetnum of ['P-1', 'P-2', 'P-3']) await createAsset({ assetnum, location });
  const audit = buildTransaction('audit.finish', {
    auditId: randomUUID(),
    location,
    startedAt: '2024-03-04T08:00:00Z',
    found: ['P-1', 'P-2'],
    moved: [],
    missing: ['P-3'],
    unknownTags: ['TAG-9'],
  });
  await postSyncBatch(auditor, [audit]);
  return auditor;
}

async function createFailedInspection() {
  await createRoute([{ text: 'Guard' }, { text: 'Seal' }]);
  const { technician, postChange } = await startInspection();
  await postChange('inspection.completeStop', {
    answers: [
      { questionId: 1, value: 'pass' },
      { questionId: 2, value: 'fail', note: 'Dripping' },
    ],
  });
  return technician;
}

it('totals the outcomes of the audits', async () => {
  const { text } = await getReport(await createAudit(), 'auditSummary', { period });

  expect(text).toContain('2 Found 0 Moved here 1 Missing 1 Unknown tags');
});

it('names only the exceptions of an audit', async () => {
  const { text } = await getReport(await createAudit(), 'auditSummary', { period });

  expect(text.match(/(P|TAG)-\d/g)).toEqual(['P-3', 'TAG-9']);
});

it('lists only the failed answer among the findings', async () => {
  const { text } = await getReport(await createFailedInspection(), 'inspections', { period });

  const findings = text.slice(text.indexOf('Findings'), text.indexOf('Pump round'));
  expect(findings).toContain('Seal Dripping Fail Failed');
  expect(findings).not.toContain('Guard');
});

it.each([
  ['auditSummary', createAudit],
  ['inspections', createFailedInspection],
])('prints an empty %s report for another site', async (reportId, createRecords) => {
  await createRecords();
  const supervisor = await createUser('supervisor', { siteId: (await createSite()).siteId });

  expect((await getReport(supervisor, reportId, { period })).text).toContain('Nothing to report');
});
