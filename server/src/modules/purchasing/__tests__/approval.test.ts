import { describe, expect, it } from 'vitest';

import { createSite, createUser } from '../../../../test/factories.js';
import { createGroup } from '../../../../test/groups.js';
import {
  addOrderLine,
  createPurchaseOrder,
  createRequisition,
} from '../../../../test/purchasing.js';
import { buildTransaction, postSyncBatch } from '../../../../test/sync.js';

type DocumentValues = { total?: number; status?: 'APPR'; siteId?: string };

async function buildRequisitionDecision(values: DocumentValues, decision: object = {}) {
  const { id: prId } = await createRequisition(await createUser('clerk'), values);
  return buildTransaction('requisition.changeStatus', {
    prId,
    rowstamp: '1',
    status: 'APPR',
    ...decision,
  });
}

async function buildOrderDecision(values: DocumentValues, decision: object = {}) {
  const { id: poId } = await createPurchaseOrder(values);
  return buildTransaction('purchaseOrder.changeStatus', {
    poId,
    rowstamp: '1',
    status: 'APPR',
    ...decision,
  });
}

describe.each([
  ['requisitions', buildRequisitionDecision],
  ['purchaseorders', buildOrderDecision],
] as const)('%s', (app, buildDecision) => {
  const createApproverGroup = (limit: number | null) =>
    createGroup([`${app}.read`, `${app}.approve`], limit);

  it('records who approved', async () => {
    const { records } = await postSyncBatch(await createUser('supervisor'), [
      await buildDecision({}),
    ]);

    expect(records[0].data).toMatchObject({
      status: 'APPR',
      rejectionReason: null,
      history: [{ status: 'APPR', userName: 'Robin Vale' }],
    });
  });

  it('keeps the reason of a rejection', async () => {
    const rejection = await buildDecision({}, { status: 'CAN', reason: 'Too many' });

    const { records } = await postSyncBatch(await createUser('supervisor'), [rejection]);

    expect(records[0].data).toMatchObject({ status: 'CAN', rejectionReason: 'Too many' });
  });

  it.each([undefined, '  '])('refuses a rejection with the reason %j', async (reason) => {
    const rejection = await buildDecision({}, { status: 'CAN', reason });

    const response = await postSyncBatch(await createUser('supervisor'), [rejection]);

    expect(response.firstError.code).toBe('reasonRequired');
  });

  it.each(['APPR', 'CAN'])('refuses %s from a user who may not approve', async (status) => {
    const decision = await buildDecision({}, { status, reason: 'Too many' });

    const response = await postSyncBatch(await createUser('clerk'), [decision]);

    expect(response.firstError.code).toBe('forbidden');
  });

  it('refuses to decide twice', async () => {
    const response = await postSyncBatch(await createUser('supervisor'), [
      await buildDecision({ status: 'APPR' }),
    ]);

    expect(response.firstError.code).toBe('invalidTransition');
  });

  it("does not find another site's document", async () => {
    const approval = await buildDecision({ siteId: (await createSite()).siteId });

    const response = await postSyncBatch(await createUser('supervisor'), [approval]);

    expect(response.firstError.code).toBe('notFound');
  });

  it.each([
    [[500], 500, undefined],
    [[500], 500.01, 'approvalLimitExceeded'],
    [[500, 2000], 2000, undefined],
    [[500, null], 1e6, undefined],
  ])(
    'with the limits %j, a total of %d gives the error %s',
    async (limits, total, expectedCode) => {
      const approver = await createUser(await Promise.all(limits.map(createApproverGroup)));

      const response = await postSyncBatch(approver, [await buildDecision({ total })]);

      expect([response.ok, response.firstError?.code]).toEqual([!expectedCode, expectedCode]);
    },
  );

  it('ignores the missing limit of a group that may not approve', async () => {
    const approver = await createUser([await createApproverGroup(500), 'clerk']);

    const response = await postSyncBatch(approver, [await buildDecision({ total: 501 })]);

    expect(response.firstError.message).toMatch(/is above your approval limit of \$500\.00\.$/);
  });
});

it('reports a conflict when the lines of an order changed after the approver read it', async () => {
  const approval = await buildOrderDecision({});
  await addOrderLine({ id: String(approval.payload.poId) }, { lineNum: 1, qty: 9, unitCost: 900 });

  const response = await postSyncBatch(await createUser('supervisor'), [approval]);

  expect(response.firstError).toMatchObject({
    code: 'conflict',
    currentRecord: { data: { total: 8100 } },
  });
});

it.each([
  ['WAPPR', true],
  ['CAN', true],
  ['APPR', false],
])('moving an own draft to %s succeeds: %s', async (status, isAccepted) => {
  const supervisor = await createUser('supervisor');
  const { id: prId } = await createRequisition(supervisor, { status: 'draft' });

  const response = await postSyncBatch(supervisor, [
    buildTransaction('requisition.changeStatus', { prId, rowstamp: '1', status }),
  ]);

  expect(response.ok).toBe(isAccepted);
});
