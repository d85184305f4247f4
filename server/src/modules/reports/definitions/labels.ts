import { and, count, eq, ne, sql } from 'drizzle-orm';

import { assets } from '../../../database/schema/assets.js';
import { inventoryBalances as balances } from '../../../database/schema/inventory.js';
import { assetRecordType } from '../../assets/assetRecords.js';
import { selectBinLabel, selectItemLabel } from '../../inventory/labelFields.js';
import { buildBinCondition, buildLocationTreeCondition } from '../conditions.js';
import { joinDetails } from '../format.js';
import { binParameters, labelSheetParameter, locationParameter } from '../parameters.js';
import type { ReportDefinition } from '../reportDefinition.js';
import { assertRowLimit } from '../rows.js';

export const assetLabelsReport: ReportDefinition = {
  reportId: 'assetLabels',
  name: 'Asset labels',
  description: 'Bar code label sheets for assets',
  app: 'assets',
  grant: 'reports.assetLabels',
  parameters: [
    locationParameter,
    {
      name: 'assetnum',
      type: 'asset',
      label: 'Asset',
      placeholder: 'All assets',
      recordType: assetRecordType,
    },
    labelSheetParameter,
  ],
  loadContent: async ({ database, user }, { location, assetnum }) => {
    const labels = database
      .select({
        code: sql<string>`coalesce(${assets.barcode}, ${assets.assetnum})`,
        title: assets.assetnum,
        detail: assets.description,
      })
      .from(assets)
      .where(
        and(
          eq(assets.siteId, user.siteId),
          assetnum ? eq(assets.assetnum, assetnum) : ne(assets.status, 'DECOMMISSIONED'),
          buildLocationTreeCondition(user, assets.location, location),
        ),
      );
    await assertRowLimit(database, labels, 'Choose a smaller location.');
    return { labels: await labels.orderBy(assets.location, assets.assetnum) };
  },
};

export const binLabelsReport: ReportDefinition = {
  reportId: 'binLabels',
  name: 'Bin labels',
  description: 'Bar code label sheets for bins',
  app: 'inventory',
  grant: 'reports.binLabels',
  parameters: [...binParameters, labelSheetParameter],
  loadContent: async ({ database, user }, query) => {
    const binKeys = [balances.siteId, balances.storeroom, balances.shelfKey, balances.bin];
    const bins = database
      .select({
        ...selectBinLabel(balances),
        itemCount: count(),
        itemName: sql<string>`min(${selectItemLabel(balances).description})`,
      })
      .from(balances)
      .where(buildBinCondition(user, query))
      .groupBy(...binKeys);
    await assertRowLimit(database, bins, 'Choose a storeroom or fewer bins.');
    const rows = await bins.orderBy(...binKeys);
    return {
      labels: rows.map(({ bin, storeroomName, itemCount, itemName }) => ({
        code: bin,
        title: bin,
        detail: joinDetails(storeroomName, itemCount === 1 && itemName),
      })),
    };
  },
};
