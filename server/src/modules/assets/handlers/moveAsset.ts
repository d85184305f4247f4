import { z } from '@hono/zod-openapi';
import { sql } from 'drizzle-orm';

import { assetMoves } from '../../../database/schema/assets.js';
import { codeSchema } from '../../../http/schemas.js';
import type { RecordChange } from '../../sync/BatchHistory.js';
import { BusinessRuleError } from '../../sync/errors.js';
import { defineHandler, rowstampSchema, type BatchContext } from '../../sync/handler.js';
import { assetRecordType } from '../assetRecords.js';
import { assetLock, locationLock, type LocationRow } from './locks.js';

interface Move {
  localId: string;
  occurredAt: string;
  rootAssetnum: string;
  destination: LocationRow;
}

/** Returns `assetnum` and its descendants. */
async function listSubtree({ database, user }: BatchContext, assetnum: string): Promise<string[]> {
  const { rows } = await database.execute<{ assetnum: string }>(sql`
    with recursive subtree as (
      select ${assetnum}::text collate "C" as assetnum
      union
      select child.assetnum from subtree
      join assets child on child.site_id = ${user.siteId} and child.parent_assetnum = subtree.assetnum)
    select assetnum from subtree`);
  return rows.map((row) => row.assetnum);
}

async function relocateAsset(
  context: BatchContext,
  assetnum: string,
  { localId, occurredAt, rootAssetnum, destination }: Move,
): Promise<RecordChange[]> {
  const { id, location, parentAssetnum } = await context.rows.get(assetLock, assetnum);
  if (location === destination.location) return [];

  const origin = location ? await context.rows.get(locationLock, location) : null;
  await context.insertRow(assetMoves, {
    assetId: id,
    localId,
    fromLocation: location,
    fromDescription: origin?.description ?? null,
    toLocation: destination.location,
    toDescription: destination.description,
  });
  const newRowstamp = await context.rows.editFields(
    assetLock,
    assetnum,
    {
      location: destination.location,
      parentAssetnum: assetnum === rootAssetnum ? null : parentAssetnum,
      missingSince: null,
    },
    occurredAt,
  );
  return [{ recordType: assetRecordType, id, naturalKey: assetnum, rowstamp: newRowstamp }];
}

/** Descendants move with the asset, and the asset is detached from its own parent. */
export const moveAssetHandler = defineHandler({
  kind: 'asset.move',
  grant: 'assets.move',
  payloadSchema: z.object({
    assetnum: codeSchema,
    rowstamp: rowstampSchema,
    location: codeSchema,
    descendants: z
      .array(codeSchema)
      .optional()
      .describe('The assets that the device shows as moving along. The server reads its own tree'),
  }),
  getLocks: ({ assetnum, location, descendants = [] }) => [
    ...[assetnum, ...descendants].map((key) => ({ lock: assetLock, key })),
    { lock: locationLock, key: location },
  ],
  async apply(context, { localId, payload: { assetnum, rowstamp, location }, occurredAt }) {
    const asset = await context.rows.get(assetLock, assetnum);
    context.history.assertRowstamp(assetRecordType, { ...asset, naturalKey: assetnum }, rowstamp);
    if (asset.location === location) return [];
    const destination = await context.rows.get(locationLock, location);
    if (destination.status === 'DECOMMISSIONED') {
      throw new BusinessRuleError(
        'invalidStatus',
        `${destination.description} is decommissioned, so assets cannot move there.`,
      );
    }

    const move = { localId, occurredAt, rootAssetnum: assetnum, destination };
    const changes: RecordChange[] = [];
    for (const movedAssetnum of await listSubtree(context, assetnum)) {
      changes.push(...(await relocateAsset(context, movedAssetnum, move)));
    }
    return changes;
  },
});
