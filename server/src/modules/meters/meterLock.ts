import { meters } from '../../database/schema/meters.js';
import type { RowLock } from '../sync/LockedRows.js';
import type { Meter } from './schemas.js';

export const meterLock: RowLock<typeof meters> = {
  table: meters,
  key: meters.meterKey,
  describeMissingRow: () => 'This meter was not found.',
};

export function getMeterKey({
  assetnum,
  meterName,
}: Pick<Meter, 'assetnum' | 'meterName'>): string {
  return `${assetnum}:${meterName}`;
}
