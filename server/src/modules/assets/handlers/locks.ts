import { assets, locations } from '../../../database/schema/assets.js';
import type { RowLock } from '../../sync/LockedRows.js';

export type AssetRow = typeof assets.$inferSelect;
export type LocationRow = typeof locations.$inferSelect;

export const assetLock: RowLock<typeof assets> = {
  table: assets,
  key: assets.assetnum,
  describeMissingRow: (assetnum) => `Asset ${assetnum} was not found.`,
};

export const locationLock: RowLock<typeof locations> = {
  table: locations,
  key: locations.location,
  describeMissingRow: (location) => `Location ${location} was not found.`,
};
