import { screen } from '@testing-library/react-native';

import { FakeServer } from '../../../../dev/fakeServer/FakeServer';
import {
  buildPurchaseOrder,
  buildRequesterProfile,
} from '../../../../dev/fakeServer/fixtures/purchasing';
import { fillField, pressButton, renderApp } from '../../../../dev/testing/renderApp';
import { createOfflineDevice, createSignedInDevice } from '../../../../dev/testing/signedInDevice';
import type { TestDevice } from '../../../../dev/testing/TestDevice';

const order = buildPurchaseOrder({ total: 50 });

function createServer(approvalLimit: number | null) {
  const server = new FakeServer();
  server.profiles = [buildRequesterProfile('purchaseorders.approve')];
  server.records.putRecords('purchaseOrder', order);
  server.records.putRecords('approvalLimit', {
    id: 'purchaseorders',
    recordVersion: 'v0',
    amount: approvalLimit,
  });
  return server;
}

function openOrder(device: TestDevice) {
  return renderApp(device, {
    route: { name: 'PurchasingDetail', params: { type: 'purchaseOrder', id: order.id } },
  });
}

it('approves an order whose total equals the limit, offline', async () => {
  await openOrder(await createOfflineDevice(createServer(50), ['purchasing']));

  await pressButton('Approve');
  await pressButton('Approve $50.00');

  expect(await screen.findByText('PO-2001 approved · waiting to sync')).toBeVisible();
});

it('explains why an order above the limit has no Approve', async () => {
  await openOrder(await createOfflineDevice(createServer(49.99), ['purchasing']));

  expect(await screen.findByText(/up to \$49\.99/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});

it('is view-only for a user who may not approve', async () => {
  const server = createServer(null);
  server.profiles = [buildRequesterProfile()];

  await openOrder(await createSignedInDevice(server));

  await screen.findByText('Lakeland Bearing');
  expect(screen.queryByRole('button', { name: /Approve|Reject/ })).toBeNull();
});

it('needs a reason to reject', async () => {
  await openOrder(await createSignedInDevice(createServer(null)));

  await pressButton('Reject');
  await fillField('Reason', '  ');
  await pressButton('Reject PO-2001');

  expect(await screen.findByText('Give a reason.')).toBeVisible();
});

it('shows who rejected the order, and why', async () => {
  await openOrder(await createSignedInDevice(createServer(null)));

  await pressButton('Reject');
  await fillField('Reason', 'The quote has expired');
  await pressButton('Reject PO-2001');

  expect(await screen.findByText('Rejected by Dana Okafor')).toBeVisible();
  expect(screen.getByText('The quote has expired')).toBeVisible();
});

describe('a queued approval', () => {
  let server: FakeServer;

  beforeEach(async () => {
    server = createServer(null);
    const device = await createOfflineDevice(server, ['purchasing']);
    const payload = { poId: order.id, rowstamp: order.rowstamp, status: 'APPR' } as const;
    await device.user.sync.saveChanges([{ kind: 'purchaseOrder.changeStatus', payload }]);
    await renderApp(device, { route: { name: 'Tabs', params: { screen: 'Sync' } } });
  });

  async function syncAfterOtherUserChanges(values: Partial<typeof order>) {
    server.records.putRecords('purchaseOrder', { ...order, ...values, rowstamp: '2' });
    await pressButton('Sync 1 change');
    await screen.findByText('Changed by another user');
  }

  it('offers no Edit, since it has no input', async () => {
    await pressButton(/PO-2001/);

    await screen.findByRole('button', { name: 'Discard' });
    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  });

  it('can be re-applied to an order that still awaits approval', async () => {
    await syncAfterOtherUserChanges({ description: 'Bearings' });

    expect(screen.getByRole('button', { name: 'Re-apply my change' })).toBeOnTheScreen();
  });

  it('offers no Re-apply once someone else has decided', async () => {
    await syncAfterOtherUserChanges({ status: 'CAN', rejectionReason: 'Duplicate' });

    expect(screen.queryByRole('button', { name: 'Re-apply my change' })).toBeNull();
  });

  it("shows someone else's rejection as Rejected", async () => {
    await syncAfterOtherUserChanges({ status: 'CAN', rejectionReason: 'Duplicate' });

    expect(screen.getByText('Rejected')).toBeOnTheScreen();
  });
});
