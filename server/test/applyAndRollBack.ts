import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';

import { getSessionUser } from '../src/modules/auth/sessionUser.js';
import type { SyncRequest } from '../src/modules/sync/schemas.js';
import { syncBatch } from '../src/modules/sync/service.js';
import { database, logger, type TestClient } from './testServer.js';

/** Returns the response to a batch, and then puts the database back as it was before the batch. */
export async function applyAndRollBack(
  client: TestClient,
  transactions: SyncRequest['transactions'],
  options: Partial<SyncRequest> = {},
) {
  const user = await getSessionUser(database, client.token);
  return database.transaction(async (transaction) => {
    await transaction.execute(sql`savepoint before_batch`);
    const response = await syncBatch(
      { database: transaction, user, logger },
      { batchId: randomUUID(), transactions, ...options },
    );
    await transaction.execute(sql`set constraints all immediate; rollback to before_batch`);
    return response;
  });
}
