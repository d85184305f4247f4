import { insertRows } from '../../../src/database/queries.js';
import { assets, classifications, locations } from '../../../src/database/schema/assets.js';
import { MAIN_SITE, OTHER_SITE, type DemoContext } from '../demoContext.js';
import { createDemoId, Random } from '../random.js';
import { DEMO_CLASSIFICATIONS } from './classifications.js';
import { DEMO_ASSETS, type DemoAsset } from './equipment.js';
import { DEMO_LOCATIONS } from './locations.js';

const NOT_READY_ASSETNUMS = ['DP-303', 'F-406', 'P-504'];

function buildAssetRow(asset: DemoAsset, random: Random): typeof assets.$inferInsert {
  const { assetnum, equipmentType, location } = asset;
  const { classification, manufacturer, modelPrefix, attributes } =
    DEMO_CLASSIFICATIONS[equipmentType];
  // The units of one type in one location are the same model.
  const modelRandom = new Random(`${equipmentType}/${location}`);
  return {
    ...asset,
    id: createDemoId(`asset/${assetnum}`),
    barcode: assetnum,
    status: NOT_READY_ASSETNUMS.includes(assetnum) ? 'NOT READY' : 'OPERATING',
    manufacturer,
    model: `${modelPrefix}-${modelRandom.getInteger(10, 90) * 10}`,
    serialNumber: `SN${random.getInteger(4_000_000, 8_999_999)}`,
    classification,
    attributes: attributes.map(({ definition, values }) => ({
      name: definition.name,
      value: modelRandom.pickItem(values),
    })),
  };
}

export async function seedAssets({ database, random }: DemoContext): Promise<void> {
  const classificationRows = [MAIN_SITE, OTHER_SITE].flatMap(({ siteId }) =>
    Object.values(DEMO_CLASSIFICATIONS).map((row) => ({
      ...row,
      siteId,
      attributes: row.attributes.map(({ definition }) => definition),
    })),
  );
  const locationRows = DEMO_LOCATIONS.map((row) => ({
    ...row,
    id: createDemoId(`location/${row.location}`),
    barcode: `LOC-${row.location}`,
  }));
  const assetRows = DEMO_ASSETS.map((asset) => buildAssetRow(asset, random));
  await insertRows(database, classifications, classificationRows);
  await insertRows(database, locations, locationRows);
  await insertRows(database, assets, assetRows);
}
