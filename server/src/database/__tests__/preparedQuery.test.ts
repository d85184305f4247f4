import { eq, TransactionRollbackError } from 'drizzle-orm';
import { expect, it } from 'vitest';

import { testSite } from '../../../test/factories.js';
import { database } from '../../../test/testServer.js';
import { definePreparedQuery } from '../preparedQuery.js';
import { sites } from '../schema/security.js';

const renameSite = definePreparedQuery(['siteId', 'name'], (connection, { siteId, name }) =>
  connection.update(sites).set({ name }).where(eq(sites.siteId, siteId)),
);

it("runs in the caller's transaction after it was prepared outside it", async () => {
  const { siteId } = testSite;
  await renameSite(database, { siteId, name: 'Committed' });

  const rollback = database.transaction(async (transaction) => {
    await renameSite(transaction, { siteId, name: 'Rolled back' });
    transaction.rollback();
  });

  await expect(rollback).rejects.toThrow(TransactionRollbackError);
  const [site] = await database.select().from(sites).where(eq(sites.siteId, siteId));
  expect(site?.name).toBe('Committed');
});
