import { insertRows } from '../../../src/database/queries.js';
import { assets, locations } from '../../../src/database/schema/assets.js';
import type { DemoContext } from '../demoContext.js';
import { createDemoId } from '../random.js';
import { DEMO_ASSETS } from './equipment.js';
import { DEMO_LOCATIONS } from './locations.js';

export async function seedAssets({ database }: DemoContext): Promise<void> {
  const locationRows = DEMO_LOCATIONS.map((row) => ({
    ...row,
    id: createDemoId(`location/${row.location}`),
    barcode: `LOC-${row.location}`,
  }));
  const assetRows = DEMO_ASSETS.map((row) => ({
    ...row,
    id: createDemoId(`asset/${row.assetnum}`),
    barcode: row.assetnum,
  }));
  await insertRows(database, locations, locationRows);
  await insertRows(database, assets, assetRows);
}
