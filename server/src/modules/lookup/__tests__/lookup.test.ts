import { expect, it } from 'vitest';

import {
  createAsset,
  createLocation,
  createSite,
  createUser,
  createWorkOrder,
} from '../../../../test/factories.js';
import { createBalance, createItem } from '../../../../test/inventory.js';
import { getJson } from '../../../../test/testServer.js';

async function lookupCode(groupId: string, query: Record<string, string>) {
  return getJson(await createUser(groupId), `/lookup?${new URLSearchParams(query).toString()}`);
}

async function findMatchTypes(groupId: string, query: Record<string, string>) {
  const { body } = await lookupCode(groupId, query);
  return body.matches.map(({ type }: { type: string }) => type);
}

async function createOneOfEachType(code: string, site: { siteId?: string } = {}) {
  await createWorkOrder({ ...site, wonum: code });
  await createAsset({ ...site, assetnum: code });
  await createLocation({ ...site, barcode: code });
  await createItem({ ...site, itemnum: code });
  await createBalance({ ...site, bin: code });
}

it.each([
  [' tag-7 ', 'TAG-7'],
  ['ÜBERLAUF', 'überlauf'],
  ['0036000291452', '036000291452'],
  ['036000291452', '0036000291452'],
])('matches the scan %j to the bar code %j', async (code, barcode) => {
  await createItem({ itemnum: 'BRG-1', barcode });

  const { body } = await lookupCode('clerk', { code });

  expect(body.matches).toEqual([
    { type: 'item', id: 'BRG-1', code: 'BRG-1', description: 'Ball bearing' },
  ]);
});

it.each(['P-10', 'P-1%', 'P_102'])('does not treat %j as a pattern', async (code) => {
  await createAsset({ assetnum: 'P-102' });

  expect(await findMatchTypes('technician', { code })).toEqual([]);
});

it('returns a bin once for each storeroom that has it', async () => {
  await createBalance({ storeroom: 'CENTRAL', bin: 'A-1' });
  await createBalance({ storeroom: 'CENTRAL', bin: 'A-1' });
  await createBalance({ storeroom: 'VAN', bin: 'A-1' });

  const { body } = await lookupCode('clerk', { code: 'a-1' });

  expect(body.matches).toEqual([
    { type: 'bin', storeroom: 'CENTRAL', code: 'A-1', description: 'CENTRAL store' },
    { type: 'bin', storeroom: 'VAN', code: 'A-1', description: 'VAN store' },
  ]);
});

it.each([
  ['supervisor', ['workOrder', 'asset', 'location', 'item', 'bin']],
  ['clerk', ['workOrder', 'item', 'bin']],
  ['auditor', ['asset', 'location']],
])('limits a %s to %j', async (groupId, expectedTypes) => {
  await createOneOfEachType('100');

  expect(await findMatchTypes(groupId, { code: '100' })).toEqual(expectedTypes);
});

it('searches only the requested types', async () => {
  await createOneOfEachType('100');

  expect(await findMatchTypes('supervisor', { code: '100', types: 'asset,bin' })).toEqual([
    'asset',
    'bin',
  ]);
});

it('finds nothing of another site', async () => {
  await createOneOfEachType('100', { siteId: (await createSite()).siteId });

  expect(await findMatchTypes('supervisor', { code: '100' })).toEqual([]);
});

it('refuses a blank code', async () => {
  expect((await lookupCode('clerk', { code: ' ' })).status).toBe(400);
});
