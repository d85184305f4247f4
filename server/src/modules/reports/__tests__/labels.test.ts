import { range } from 'es-toolkit';
import { expect, it } from 'vitest';

import { createAsset, createSite, createUser } from '../../../../test/factories.js';
import { createBalance } from '../../../../test/inventory.js';
import { decodeBarcodes, getReport } from '../../../../test/reports.js';

async function scanSheets(reportId: string, query?: Record<string, string>) {
  const { pages } = await getReport(await createUser('supervisor'), reportId, query);
  return Promise.all(pages.map(decodeBarcodes));
}

it.each(['LETTER', 'A4'])('prints 14 decodable labels on each %s sheet', async (paperSize) => {
  const assetnums = range(15).map((index) => `P-${100 + index}`);
  for (const assetnum of assetnums) await createAsset({ assetnum });

  const sheets = await scanSheets('assetLabels', { paperSize });

  expect(sheets).toEqual([assetnums.slice(0, 14), ['P-114']]);
});

it('encodes the bar code of an asset that has one', async () => {
  await createAsset({ assetnum: 'P-1', barcode: '004217' });

  expect(await scanSheets('assetLabels')).toEqual([['004217']]);
});

it('encodes long codes, punctuation and other alphabets', async () => {
  const codes = ['ABCDEFGHIJKLMNOPQRSTUVWX', 'L'.repeat(100), 'a^065 (b)/c', 'НАСОС-1'];
  for (const assetnum of codes) await createAsset({ assetnum });

  expect(await scanSheets('assetLabels')).toEqual([codes]);
});

it('omits decommissioned assets and those of another site', async () => {
  await createAsset({ status: 'DECOMMISSIONED' });
  await createAsset({ siteId: (await createSite()).siteId });

  const { text } = await getReport(await createUser('auditor'), 'assetLabels');

  expect(text).toContain('Nothing to report');
});

it("prints one label for each of the site's bins", async () => {
  await createBalance({ bin: 'A-03-2' });
  await createBalance({ bin: 'A-03-2' });
  await createBalance({ bin: 'B-1' });
  await createBalance({ bin: 'C-1', siteId: (await createSite()).siteId });

  expect(await scanSheets('binLabels')).toEqual([['A-03-2', 'B-1']]);
});
