import { z } from '@hono/zod-openapi';

import { BusinessRuleError } from '../../sync/errors.js';
import { defineHandler } from '../../sync/handler.js';
import { ensureDestinationBalance, getSourceBalance } from './bins.js';
import { LedgerEntry } from './LedgerEntry.js';
import { getBinLocks } from './locks.js';
import { destinationShape, movedItemShape, sourceShape } from './payloads.js';

export const transferHandler = defineHandler({
  kind: 'inventory.transfer',
  grant: 'inventory.transfer',
  payloadSchema: z.object({ ...movedItemShape, ...sourceShape, ...destinationShape }),
  getLocks: ({ itemnum, fromStoreroom, fromBin, toStoreroom, toBin }) => [
    ...getBinLocks(fromStoreroom, fromBin, itemnum),
    ...getBinLocks(toStoreroom, toBin, itemnum),
  ],
  async apply(context, { localId, payload, occurredAt }) {
    const source = await getSourceBalance(context, payload);
    const destination = await ensureDestinationBalance(context, payload);
    if (source.id === destination.id) {
      throw new BusinessRuleError('sameBin', 'Choose a different bin to transfer to.');
    }

    const entry = new LedgerEntry(context, localId, occurredAt);
    await entry.moveStock(source, { type: 'transfer', qty: -payload.qty });
    await entry.moveStock(destination, { type: 'transfer', qty: payload.qty });
    return entry.getChanges();
  },
});
