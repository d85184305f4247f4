import { expect, it } from 'vitest';

import { createAsset, createLocation, createUser, testSite } from '../../../../test/factories.js';
import { getPayload, openCount } from '../../../../test/portlets.js';
import { getSiteDate } from '../../../siteDates.js';

/** Returns an auditor whose site has locations and assets in each state. */
async function createAuditedSite() {
  for (const [location, dueDay] of Object.entries({ TODAY: 0, LATE: -9, TOMORROW: 1 })) {
    await createLocation({ location, auditDueDate: getSiteDate(testSite, dueDay) });
    await createAsset({ location });
  }
  await createLocation({ location: 'EMPTY' });
  await createAsset({ assetnum: 'MISSING', missingSince: '2024-01-01T00:00:00Z' });
  await createAsset({ assetnum: 'NOT-READY', status: 'NOT READY' });
  return createUser('auditor');
}

it.each([
  ['Audits due', ['LATE', 'TODAY']],
  ['Missing', ['MISSING']],
  ['Not ready', ['NOT-READY']],
])('"%s" counts and opens %j', async (label, ids) => {
  const auditor = await createAuditedSite();

  expect(await openCount(auditor, 'auditor.auditCounts', label)).toMatchObject({
    count: ids.length,
    rows: ids.map((id) => ({ id })),
  });
});

it.each([
  ['auditor.locationsDue', ['LATE', 'TODAY']],
  ['auditor.missingAssets', ['MISSING']],
])('%s lists %j', async (portletId, ids) => {
  const { items } = await getPayload(await createAuditedSite(), portletId);

  expect(items).toMatchObject(ids.map((id) => ({ id })));
});
