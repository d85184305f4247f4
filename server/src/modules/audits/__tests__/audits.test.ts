import { randomUUID } from 'node:crypto';

import { beforeEach, expect, it } from 'vitest';

import { buildMove, getAsset, getLocation, listIds } from '../../../../test/assets.js';
import { createAsset, createLocation, createSite, createUser } from '../../../../test/factories.js';
import { buildTransaction, postSyncBatch } from '../../../../test/sync.js';
import { database, getJson, type TestClient } from '../../../../test/testServer.js';
import { getSessionUser } from '../../auth/sessionUser.js';
import { auditCountsSource } from '../portlets.js';

const JANUARY = '2026-01-01T10:00:00.000Z';
const FEBRUARY = '2026-02-01T10:00:00.000Z';

let auditor: TestClient;

function buildAudit(values: object, createdAt = JANUARY) {
  const payload = {
    auditId: randomUUID(),
    location: 'INTAKE',
    startedAt: createdAt,
    found: [],
    moved: [],
    missing: [],
    ...values,
  };
  return { ...buildTransaction('audit.finish', payload), createdAt };
}

beforeEach(async () => {
  auditor = await createUser('auditor');
  await createLocation({ location: 'INTAKE' });
  await createLocation({ location: 'SHOP' });
  await createAsset({ assetnum: 'P-1', location: 'INTAKE' });
  await createAsset({ assetnum: 'P-2', location: 'INTAKE' });
  await createAsset({ assetnum: 'H-1', location: 'SHOP', description: 'Hoist' });
});

it('writes the summary of an audit', async () => {
  const auditId = randomUUID();
  const details = { unknownTags: ['X-9'], note: 'Door locked', lat: 41.5, lon: -91.5 };
  const audit = buildAudit({
    auditId,
    found: ['P-1'],
    moved: ['H-1'],
    missing: ['P-2'],
    ...details,
  });

  await postSyncBatch(auditor, [buildMove('H-1', 'INTAKE'), audit]);

  expect((await getJson(auditor, `/audits/${auditId}`)).body).toMatchObject({
    ...details,
    auditorName: 'Robin Vale',
    finishedAt: JANUARY,
    results: [
      { assetnum: 'H-1', description: 'Hoist', outcome: 'moved' },
      { assetnum: 'P-1', outcome: 'found' },
      { assetnum: 'P-2', outcome: 'missing' },
    ],
  });
});

it('makes the location due again after 180 days, without changing its rowstamp', async () => {
  await postSyncBatch(auditor, [buildAudit({})]);

  expect(await getLocation(auditor, 'INTAKE')).toMatchObject({
    lastAuditedAt: JANUARY,
    auditDueDate: '2026-06-30',
    rowstamp: '1',
  });
});

it('dates a missing asset by the first audit that missed it, without changing its rowstamp', async () => {
  await postSyncBatch(auditor, [
    buildAudit({ missing: ['P-2'] }),
    buildAudit({ missing: ['P-2'] }, FEBRUARY),
  ]);

  expect(await getAsset(auditor, 'P-2')).toMatchObject({ missingSince: JANUARY, rowstamp: '1' });
});

it.each([
  ['a later audit finds it', buildAudit({ found: ['P-2'] }, FEBRUARY)],
  ['it is moved', buildMove('P-2', 'SHOP')],
])('no longer lists an asset as missing once %s', async (_event, transaction) => {
  const response = await postSyncBatch(auditor, [
    buildAudit({ missing: ['P-1', 'P-2'] }),
    transaction,
  ]);

  expect(response.ok).toBe(true);
  expect(await listIds(auditor, '/assets?missing=true')).toEqual(['P-1']);
});

it('does not flag an asset that another user moved away before the audit synced', async () => {
  await postSyncBatch(await createUser('supervisor'), [buildMove('P-2', 'SHOP')]);

  await postSyncBatch(auditor, [buildAudit({ missing: ['P-1', 'P-2'] })]);

  expect(await listIds(auditor, '/assets?missing=true')).toEqual(['P-1']);
});

it('keeps an audit that syncs after a newer one as history only', async () => {
  await postSyncBatch(auditor, [
    buildAudit({ found: ['P-2'] }, FEBRUARY),
    buildAudit({ missing: ['P-2'] }),
  ]);

  const { body } = await getJson(auditor, '/audits?location=INTAKE');
  expect(body.items).toMatchObject([{ finishedAt: FEBRUARY }, { finishedAt: JANUARY }]);
  expect(await getAsset(auditor, 'P-2')).toMatchObject({ missingSince: null });
  expect(await getLocation(auditor, 'INTAKE')).toMatchObject({ lastAuditedAt: FEBRUARY });
});

it.each([
  [{ found: ['P-1'], missing: ['P-1'] }, 'invalidPayload'],
  [{ found: ['P-9'] }, 'notFound'],
  [{ location: 'YARD' }, 'notFound'],
])('rejects an audit with %j', async (values, expectedCode) => {
  const { firstError } = await postSyncBatch(auditor, [buildAudit(values)]);

  expect(firstError.code).toBe(expectedCode);
});

it('rejects an audit by a technician', async () => {
  const { firstError } = await postSyncBatch(await createUser('technician'), [buildAudit({})]);

  expect(firstError.code).toBe('forbidden');
});

it('answers 404 for an audit of another site', async () => {
  const auditId = randomUUID();
  await postSyncBatch(auditor, [buildAudit({ auditId })]);
  const outsider = await createUser('auditor', { siteId: (await createSite()).siteId });

  expect((await getJson(outsider, `/audits/${auditId}`)).status).toBe(404);
});

it('counts the locations that are due and the missing assets', async () => {
  await postSyncBatch(auditor, [buildAudit({ missing: ['P-1', 'P-2'] }, new Date().toISOString())]);
  const user = await getSessionUser(database, auditor.token);

  const { payload } = await auditCountsSource.compute({ database, user }, null);

  expect(payload).toMatchObject({
    counts: [
      { label: 'Audits due', count: 1 },
      { label: 'Missing', count: 2, link: { list: 'assets', filter: { missing: 'true' } } },
      { label: 'Not ready', count: 0 },
    ],
  });
});
