import { beforeEach, describe, expect, it } from 'vitest';

import { createSite, createUser, createWorkOrder } from '../../../../test/factories.js';
import {
  buildIssue,
  buildReturn,
  buildTransfer,
  createBalance,
  getBalance,
  getMovements,
} from '../../../../test/inventory.js';
import { postSyncBatch } from '../../../../test/sync.js';
import { buildStatusTransaction, getWorkOrder } from '../../../../test/workOrders.js';

let clerk: Awaited<ReturnType<typeof createUser>>;
let balance: Awaited<ReturnType<typeof createBalance>>;
let workOrder: Awaited<ReturnType<typeof createWorkOrder>>;

beforeEach(async () => {
  clerk = await createUser('clerk');
  balance = await createBalance({ currentBal: 10 });
  workOrder = await createWorkOrder();
});

describe('an issue', () => {
  it('lowers the balance once when it is sent again after a lost response', async () => {
    const issue = buildIssue(balance, workOrder, 5);
    await postSyncBatch(clerk, [issue]);

    const response = await postSyncBatch(clerk, [issue]);

    expect(response.records).toContainEqual({
      type: 'balance',
      data: expect.objectContaining({ currentBal: 5 }),
    });
  });

  it('is listed among the materials of the work order', async () => {
    await postSyncBatch(clerk, [buildIssue(balance, workOrder, 5)]);

    const { materials } = await getWorkOrder(await createUser('technician'), workOrder);

    expect(materials).toMatchObject([
      { description: 'Ball bearing', qty: 5, returnedQty: 0, storeroomName: 'CENTRAL store' },
    ]);
  });

  it('does not send the work order to a clerk', async () => {
    const response = await postSyncBatch(clerk, [buildIssue(balance, workOrder, 5)]);

    expect(response.records).toMatchObject([
      { type: 'item' },
      { type: 'balance' },
      { type: 'movement' },
    ]);
  });

  it('is rejected above the bin balance', async () => {
    const response = await postSyncBatch(clerk, [
      buildIssue(balance, workOrder, 7),
      buildIssue(balance, workOrder, 5),
    ]);

    expect(response.firstError).toMatchObject({
      code: 'insufficientBalance',
      message: 'Only 3 left in bin A-1.',
    });
  });

  it('may exceed the balance at a site that allows negative balances', async () => {
    const { siteId } = await createSite({ allowsNegativeBalances: true });
    const siteClerk = await createUser('clerk', { siteId });
    const siteBalance = await createBalance({ siteId, currentBal: 3 });

    await postSyncBatch(siteClerk, [buildIssue(siteBalance, await createWorkOrder({ siteId }), 5)]);

    expect((await getBalance(siteClerk, siteBalance)).currentBal).toBe(-2);
  });

  it('leaves 0 and rejects ten of twenty concurrent issues of 1 from a bin of 10', async () => {
    const senders = await Promise.all(
      Array.from({ length: 20 }, async () => ({
        user: await createUser('clerk'),
        issue: buildIssue(balance, await createWorkOrder(), 1),
      })),
    );

    const responses = await Promise.all(
      senders.map(({ user, issue }) => postSyncBatch(user, [issue])),
    );

    expect(responses.flatMap(({ firstError }) => firstError?.message ?? [])).toEqual(
      Array(10).fill('None left in bin A-1.'),
    );
    expect((await getBalance(clerk, balance)).currentBal).toBe(0);
  });

  it('takes 0.1 and 0.2 from 0.3 exactly', async () => {
    const oil = await createBalance({ currentBal: 0.3 });

    await postSyncBatch(clerk, [buildIssue(oil, workOrder, 0.1), buildIssue(oil, workOrder, 0.2)]);

    expect((await getBalance(clerk, oil)).currentBal).toBe(0);
  });

  it.each([0, -1, 0.001, 1e-12, 1e12, 'five'])('is rejected with the quantity %s', async (qty) => {
    const response = await postSyncBatch(clerk, [buildIssue(balance, workOrder, qty)]);

    expect(response.firstError.code).toBe('invalidPayload');
  });

  it('is rejected for a work order that is not approved', async () => {
    const response = await postSyncBatch(clerk, [
      buildIssue(balance, await createWorkOrder({ status: 'WAPPR' }), 1),
    ]);

    expect(response.firstError.code).toBe('invalidStatus');
  });

  it('keeps the work order from being cancelled', async () => {
    const response = await postSyncBatch(await createUser('supervisor'), [
      buildIssue(balance, workOrder, 1),
      buildStatusTransaction(workOrder, 'CAN'),
    ]);

    expect(response.firstError.message).toContain('has labor or materials');
  });

  it('does not find the stock of another site', async () => {
    const otherBalance = await createBalance({ siteId: (await createSite()).siteId });

    const response = await postSyncBatch(clerk, [buildIssue(otherBalance, workOrder, 1)]);

    expect(response.firstError.code).toBe('notFound');
  });

  it('is forbidden to an auditor', async () => {
    const response = await postSyncBatch(await createUser('auditor'), [
      buildIssue(balance, workOrder, 1),
    ]);

    expect(response.firstError.code).toBe('forbidden');
  });
});

describe('a return', () => {
  it('raises the balance', async () => {
    const issue = buildIssue(balance, workOrder, 5);

    await postSyncBatch(clerk, [issue, buildReturn(issue, 2)]);

    expect((await getBalance(clerk, balance)).currentBal).toBe(7);
  });

  it('gives its issue a new version with less to return', async () => {
    const issue = buildIssue(balance, workOrder, 5);
    await postSyncBatch(clerk, [issue]);
    const [before] = await getMovements(clerk, { returnable: 'true' });

    await postSyncBatch(clerk, [buildReturn(issue, 2)]);

    const [after] = await getMovements(clerk, { returnable: 'true' });
    expect(after?.returnableQty).toBe(3);
    expect(after?.recordVersion).not.toBe(before?.recordVersion);
  });

  it('cannot exceed what is left of its issue', async () => {
    const issue = buildIssue(balance, workOrder, 5);

    const response = await postSyncBatch(clerk, [
      issue,
      buildReturn(issue, 3),
      buildReturn(issue, 3),
    ]);

    expect(response.firstError.message).toBe('Only 2 of this issue can still be returned.');
  });

  it('is rejected without its issue', async () => {
    const response = await postSyncBatch(clerk, [
      buildReturn(buildIssue(balance, workOrder, 5), 1),
    ]);

    expect(response.firstError.code).toBe('notFound');
  });
});

describe('a transfer', () => {
  const newBin = { storeroom: 'CENTRAL', bin: 'B-7' };

  it('moves stock into a bin that it creates', async () => {
    await postSyncBatch(clerk, [buildTransfer(balance, newBin, 4)]);

    expect((await getBalance(clerk, balance)).currentBal).toBe(6);
    expect((await getBalance(clerk, { ...balance, ...newBin })).currentBal).toBe(4);
  });

  it('changes neither bin when the source has too little', async () => {
    const destination = await createBalance({
      itemnum: balance.itemnum,
      storeroom: 'SHOP',
      currentBal: 1,
    });

    await postSyncBatch(clerk, [buildTransfer(balance, destination, 11)]);

    expect((await getBalance(clerk, balance)).currentBal).toBe(10);
    expect((await getBalance(clerk, destination)).currentBal).toBe(1);
  });

  it.each([
    ['sameBin', { storeroom: 'CENTRAL', bin: 'A-1' }],
    ['notFound', { storeroom: 'UNKNOWN', bin: 'A-1' }],
    ['invalidPayload', { storeroom: 'CENTRAL', bin: 'A|1' }],
  ])('is rejected with %s for the destination %o', async (code, destination) => {
    const response = await postSyncBatch(clerk, [buildTransfer(balance, destination, 1)]);

    expect(response.firstError.code).toBe(code);
  });

  it('is forbidden to a technician', async () => {
    const response = await postSyncBatch(await createUser('technician'), [
      buildTransfer(balance, newBin, 1),
    ]);

    expect(response.firstError.code).toBe('forbidden');
  });
});
