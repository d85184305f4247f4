import { eq, sql } from 'drizzle-orm';
import { expect, it } from 'vitest';

import { createWorkOrder, testSite } from '../../../test/factories.js';
import { database } from '../../../test/testServer.js';
import { selectChildRows } from '../jsonRows.js';
import type { Database } from '../client.js';
import { sites } from '../schema/security.js';
import { workOrders } from '../schema/workOrders.js';

async function loadSiteWorkOrders(
  query: Pick<Parameters<typeof selectChildRows>[0], 'fields' | 'limit'>,
  connection: Database = database,
) {
  const rows = selectChildRows({
    ...query,
    from: workOrders,
    where: eq(workOrders.siteId, sites.siteId),
    orderBy: [workOrders.wonum],
  });
  const [site] = await connection
    .select({ rows })
    .from(sites)
    .where(eq(sites.siteId, testSite.siteId));
  return site!.rows;
}

it('returns an empty array for a row without children', async () => {
  expect(await loadSiteWorkOrders({ fields: { wonum: workOrders.wonum } })).toEqual([]);
});

it('returns the first `limit` rows of the order', async () => {
  for (const wonum of ['WO-3', 'WO-1', 'WO-2']) await createWorkOrder({ wonum });

  const rows = await loadSiteWorkOrders({ fields: { wonum: workOrders.wonum }, limit: 2 });

  expect(rows).toEqual([{ wonum: 'WO-1' }, { wonum: 'WO-2' }]);
});

it('returns a decimal as a number', async () => {
  await createWorkOrder({ estimatedHours: 1.5 });

  const rows = await loadSiteWorkOrders({ fields: { hours: workOrders.estimatedHours } });

  expect(rows).toEqual([{ hours: 1.5 }]);
});

it("returns an instant in UTC, whatever the connection's time zone", async () => {
  await createWorkOrder({ reportedAt: '2024-05-01T02:30:00Z' });

  const rows = await database.transaction(async (transaction) => {
    await transaction.execute(sql`set local time zone 'America/Chicago'`);
    return loadSiteWorkOrders({ fields: { reportedAt: workOrders.reportedAt } }, transaction);
  });

  expect(rows).toEqual([{ reportedAt: '2024-05-01T02:30:00.000Z' }]);
});
