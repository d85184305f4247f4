import { expect, it } from 'vitest';

import { exportRecords, importCsv } from '../../../../test/cli.js';
import { createUser, createWorkOrder } from '../../../../test/factories.js';
import { buildIssue, createBalance } from '../../../../test/inventory.js';
import { lockWorkOrder, waitForBlockedQueries } from '../../../../test/locks.js';
import { buildTransaction, postSyncBatch } from '../../../../test/sync.js';
import { buildStatusTransaction } from '../../../../test/workOrders.js';

/** Lets `transaction`, which touches `workOrder`, commit between the import's read and its write. */
async function importDuringSync(
  workOrder: { id: string },
  transaction: ReturnType<typeof buildTransaction>,
  ...file: Parameters<typeof importCsv>
) {
  const unlockWorkOrder = await lockWorkOrder(workOrder);
  const pendingSync = postSyncBatch(await createUser('technician'), [transaction]);
  await waitForBlockedQueries(1);
  const pendingImport = importCsv(...file);
  await waitForBlockedQueries(2);
  await unlockWorkOrder();
  await pendingSync;
  return pendingImport;
}

it('does not overwrite a status that a user sets during the import', async () => {
  const workOrder = await createWorkOrder({ wonum: 'WO-1' });
  const completion = buildStatusTransaction(workOrder, 'COMP');
  const lines = ['wonum,status', 'WO-1,INPRG'];

  const { errors } = await importDuringSync(workOrder, completion, 'workorders', lines);

  expect(errors).toContain('a user changed one of these records meanwhile');
  expect(await exportRecords('workorders')).toMatchObject([{ status: 'COMP' }]);
});

it('does not adjust a balance that a user issues from during the import', async () => {
  const workOrder = await createWorkOrder();
  const balance = await createBalance({ currentBal: 10 });
  const issue = buildIssue(balance, workOrder, 4);
  const lines = ['itemnum,storeroom,bin,currentBal', `${balance.itemnum},CENTRAL,A-1,0`];

  const { errors } = await importDuringSync(workOrder, issue, 'balances', lines);

  expect(errors).toContain('a user changed one of these records meanwhile');
  expect(await exportRecords('balances')).toMatchObject([{ currentBal: '6' }]);
});

it('still refuses a note written after closing once an import has corrected the work order', async () => {
  const { id: woId } = await createWorkOrder({
    wonum: 'WO-1',
    status: 'CLOSE',
    changedAt: '2024-05-01T12:00:00Z',
  });
  await importCsv('workorders', ['wonum,description', 'WO-1,Replace shaft seal']);
  const note = buildTransaction('note.create', { woId, text: 'Still leaking' });

  const { firstError } = await postSyncBatch(await createUser('technician'), [
    { ...note, createdAt: '2024-06-01T12:00:00Z' },
  ]);

  expect(firstError.code).toBe('invalidStatus');
});
