import { and, eq } from 'drizzle-orm';

import type { Database } from '../../database/client.js';
import { assets, locations } from '../../database/schema/assets.js';
import { workOrders } from '../../database/schema/workOrders.js';
import { ApiError } from '../../http/errors.js';
import { idSchema } from '../../http/schemas.js';
import { assertGrant } from '../auth/grants.js';
import type { SessionUser } from '../auth/sessionUser.js';
import { describeStatus, isFinalAt } from '../workOrders/statusRules.js';
import type { OwnerType, Upload } from './schemas.js';

const ASSET_GRANTS = { read: 'assets.read', attach: 'assets.photograph' } as const;

/** For each owner type: its field in `attachments`, the column that it refers to, and its grants. */
export const OWNERS = {
  workorder: {
    field: 'woId',
    table: workOrders,
    keyColumn: workOrders.id,
    grants: { read: 'workorders.read', attach: 'workorders.update' },
  },
  asset: { field: 'assetnum', table: assets, keyColumn: assets.assetnum, grants: ASSET_GRANTS },
  location: {
    field: 'location',
    table: locations,
    keyColumn: locations.location,
    grants: ASSET_GRANTS,
  },
} as const;

export function assertOwnerGrant(
  user: SessionUser,
  ownerType: OwnerType,
  action: 'read' | 'attach',
): void {
  assertGrant(user, OWNERS[ownerType].grants[action]);
}

export async function assertOwnerExists(
  database: Database,
  siteId: string,
  { ownerType, ownerId }: Upload,
): Promise<void> {
  const { table, keyColumn } = OWNERS[ownerType];
  const isWellFormed = ownerType !== 'workorder' || idSchema.safeParse(ownerId).success;
  const condition = and(eq(table.siteId, siteId), eq(keyColumn, ownerId));
  if (!isWellFormed || (await database.$count(table, condition)) === 0) {
    throw new ApiError(404, 'notFound', 'The record that this file belongs to was not found.');
  }
}

/** A closed or cancelled work order accepts only a file that was made before that. */
export async function assertOwnerAcceptsFile(
  database: Database,
  { ownerType, ownerId }: Upload,
  createdAt: string,
): Promise<void> {
  if (ownerType !== 'workorder') return;
  const [workOrder] = await database.select().from(workOrders).where(eq(workOrders.id, ownerId));
  if (workOrder && isFinalAt(workOrder, createdAt)) {
    throw new ApiError(
      422,
      'invalidStatus',
      `${describeStatus(workOrder)}, so it does not accept new attachments.`,
    );
  }
}
