import { range } from 'es-toolkit';
import { expect, it, onTestFinished } from 'vitest';

import { getAccount } from '../e2e/support/accounts';
import type { WorkOrder } from '../src/api/types';
import { getLocalIds } from '../src/domain/transactions/localIds';
import type { Change } from '../src/domain/transactions/types';
import { buildWorkOrderQuery } from '../src/domain/workOrders/listQuery';
import { countApplications } from './checks/tableChecks';
import { prepareDevice, startTestServer } from './support/testServer';

function buildJobChanges({ id: woId, rowstamp }: WorkOrder, jobIndex: number): Change[] {
  return [
    {
      kind: 'workOrder.update',
      payload: { woId, rowstamp, changedFields: { description: `Job ${jobIndex}` } },
    },
    { kind: 'labor.create', payload: { woId, hours: 0.5, startAt: '2026-01-05T08:00:00.000Z' } },
    {
      kind: 'inventory.issue',
      payload: {
        woId,
        itemnum: 'BRG-6205',
        qty: 0.01,
        fromStoreroom: 'CENTRAL',
        fromBin: 'A-03-2',
      },
    },
    { kind: 'note.create', payload: { woId, text: 'Checked for leaks' } },
  ];
}

it('applies 2,000 queued changes as one batch within its timeout', async ({ annotate }) => {
  const server = await startTestServer();
  onTestFinished(server.stop);
  const account = getAccount('technician');
  const device = await prepareDevice(server, account, ['workorders']);
  onTestFinished(() => device.stopApp());
  const { connection, queueStore, records, sync } = device.user;
  connection.dispatchEvent('workOfflineStarted');
  const workOrders = await records.findLocalRecords(
    buildWorkOrderQuery({ status: ['APPR'] }, account.username),
  );
  for (const jobIndex of range(500)) {
    await sync.saveChanges(buildJobChanges(workOrders[jobIndex % workOrders.length]!, jobIndex));
  }
  const localIds = getLocalIds(queueStore.getState().transactions);

  const startTime = performance.now();
  const result = await sync.syncQueue();
  await annotate(`Sync took ${Math.round(performance.now() - startTime)} ms`);

  expect(result).toEqual({ outcome: 'applied' });
  // An attempt that times out logs a warning, even if the batch is then found to be applied.
  expect(device.user.log.store.getState().entries.filter(({ level }) => level !== 'info')).toEqual(
    [],
  );
  expect((await server.database.query('SELECT FROM sync_batches')).rowCount).toBe(1);
  expect(Object.values(await countApplications(server.database, localIds))).toEqual(
    Array(2_000).fill(1),
  );
});
