import { screen } from '@testing-library/react-native';

import { FakeServer } from '../../../../dev/fakeServer/FakeServer';
import { buildItem } from '../../../../dev/fakeServer/fixtures/inventory';
import {
  buildRequesterProfile,
  buildRequisition,
} from '../../../../dev/fakeServer/fixtures/purchasing';
import { buildWorkOrder } from '../../../../dev/fakeServer/fixtures/workOrders';
import { getQueuedLocalId } from '../../../../dev/testing/deviceState';
import { fillField, pressButton, pressControl, renderApp } from '../../../../dev/testing/renderApp';
import { scanWithHardware } from '../../../../dev/testing/scanning';
import { createOfflineDevice, createSignedInDevice } from '../../../../dev/testing/signedInDevice';
import type { TestDevice } from '../../../../dev/testing/TestDevice';
import type { RootParamList } from '../../../navigation/types';

const itemnum = 'BRG-6205';
const QUEUED_PAYLOAD = {
  prId: 'id',
  description: 'Spares',
  status: 'WAPPR' as const,
  temporaryPrnum: 'PR-NEW-1',
  lines: [{ itemnum, qty: 4, requiredDate: '2099-01-15' }],
};
let server: FakeServer;

beforeEach(() => {
  server = new FakeServer();
  server.profiles = [buildRequesterProfile('workorders.read')];
  server.records.putRecords(
    'item',
    buildItem({ itemnum, unitCost: 12.5, totalBal: 2, reorderPoint: 5 }),
  );
});

async function openForm(params: RootParamList['RequisitionForm'], device?: TestDevice) {
  await renderApp(device ?? (await createSignedInDevice(server)), {
    route: { name: 'RequisitionForm', params },
  });
}

async function openDraft(requiredDate = '2099-01-15') {
  const lines = buildRequisition().lines.map((line) => ({ ...line, requiredDate }));
  const draft = buildRequisition({ status: 'draft', lines });
  server.records.putRecords('requisition', draft);
  await renderApp(await createSignedInDevice(server), {
    route: { name: 'PurchasingDetail', params: { type: 'requisition', id: draft.id } },
  });
}

it('starts from an item with enough to lift it above its reorder point', async () => {
  await openForm({ itemnum });

  await pressButton('Submit');

  await screen.findByText('Requisition submitted');
  expect(server.batches.appliedTransactions).toMatchObject([
    {
      payload: { status: 'WAPPR', description: 'Ball bearing 6205', lines: [{ itemnum, qty: 4 }] },
    },
  ]);
});

it("starts from a work order with that work order's due date", async () => {
  const workOrder = buildWorkOrder({ dueDate: '2099-03-01' });
  server.records.putRecords('workOrder', workOrder);
  await openForm({ woId: workOrder.id });
  await screen.findByText(/^WO-1042/);

  await pressButton(/Add an item/);
  await pressButton(/Ball bearing 6205/);
  await pressButton('Save draft');

  await screen.findByText('Draft saved');
  expect(server.batches.appliedTransactions).toMatchObject([
    { payload: { status: 'draft', woId: workOrder.id, lines: [{ requiredDate: '2099-03-01' }] } },
  ]);
});

it('asks for an item after the last one is removed', async () => {
  await openForm({ itemnum });

  await pressButton('Remove Ball bearing 6205');
  await pressButton('Submit');

  expect(await screen.findByText('Add at least one item.')).toBeVisible();
});

it('adds the item of a hardware scan', async () => {
  await openForm({}, await createOfflineDevice(server, ['purchasing', 'storerooms']));

  await scanWithHardware(itemnum);

  expect(await screen.findByText('Ball bearing 6205')).toBeVisible();
});

it('does not add an item twice', async () => {
  await openForm({ itemnum });

  await pressButton(/Add another item/);
  await pressButton(/^Ball bearing 6205/);

  expect(await screen.findByText(/is already on this requisition/)).toBeVisible();
});

it.each(['0', '-1', 'many', '99999999'])('refuses the quantity "%s", and keeps it', async (qty) => {
  await openForm({ itemnum });

  await fillField('Quantity', qty);
  await pressButton('Submit');

  expect(await screen.findByRole('alert')).toBeVisible();
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue(qty);
});

it('shows a requisition raised offline under a temporary number, with its total', async () => {
  await openForm({ itemnum }, await createOfflineDevice(server, ['purchasing']));

  await pressButton('Submit');

  expect(await screen.findByText('PR-NEW-1')).toBeVisible();
  expect(screen.getByText('4 each × $12.50', { exact: false })).toBeVisible();
});

it('edits a queued requisition in place', async () => {
  const device = await createOfflineDevice(server, ['purchasing']);
  await device.user.sync.saveChanges([{ kind: 'requisition.create', payload: QUEUED_PAYLOAD }]);
  await openForm({ localId: getQueuedLocalId(device, 0) }, device);

  await fillField('Quantity', '1,5');
  await pressButton('Submit');

  await screen.findByText(/waiting to sync/);
  expect(device.user.queueStore.getState().transactions).toMatchObject([
    { payload: { ...QUEUED_PAYLOAD, lines: [{ qty: 1.5 }] } },
  ]);
});

describe('Edit on a queued requisition for a work order', () => {
  const workOrder = buildWorkOrder({ wonum: 'WO-1' });
  const otherWorkOrder = buildWorkOrder({ wonum: 'WO-2' });
  let device: TestDevice;

  beforeEach(async () => {
    server.records.putRecords('workOrder', workOrder, otherWorkOrder);
    device = await createOfflineDevice(server, ['purchasing', 'workorders']);
    const payload = { ...QUEUED_PAYLOAD, woId: workOrder.id };
    await device.user.sync.saveChanges([{ kind: 'requisition.create', payload }]);
    await openForm({ localId: getQueuedLocalId(device, 0) }, device);
  });

  async function submitForm() {
    await pressButton('Submit');
    await screen.findByText(/waiting to sync/);
    return device.user.queueStore.getState().transactions;
  }

  it('changes the work order', async () => {
    await pressButton(/^Work order: WO-1/);
    await pressButton(/WO-2/);

    expect(await submitForm()).toMatchObject([{ payload: { woId: otherWorkOrder.id } }]);
  });

  it('removes the work order', async () => {
    await pressButton(/^Clear/);

    expect(await submitForm()).toMatchObject([{ payload: { woId: null } }]);
  });
});

it('shows the work order that an edit adds to a draft', async () => {
  server.records.putRecords('workOrder', buildWorkOrder({ wonum: 'WO-2' }));
  await openDraft();

  await pressButton('Edit');
  await pressButton('Work order: None');
  await pressButton(/WO-2/);
  await pressButton('Save draft');

  expect(await screen.findByText('WO-2')).toBeVisible();
});

it('shows the new total after a draft is edited', async () => {
  await openDraft();

  await pressButton('Edit');
  await fillField('Quantity', '10');
  await pressButton('Save draft');

  expect(await screen.findByText(/10 each × \$12\.50/)).toBeVisible();
});

it('asks for a new date when the date of an edited draft has passed', async () => {
  await openDraft('2020-01-15');

  await pressButton('Edit');
  await pressButton('Save draft');

  expect(await screen.findByText('Choose today or a later date.')).toBeVisible();
});

it('submits a draft with one tap', async () => {
  await openDraft();

  await pressButton('Submit');

  expect(await screen.findByText('Awaiting approval')).toBeVisible();
});

it('cancels a draft after a confirmation', async () => {
  await openDraft();

  await pressButton('Cancel this draft');
  await pressButton('Cancel draft');

  await screen.findByText('Draft cancelled');
  expect(server.batches.appliedTransactions).toMatchObject([{ payload: { status: 'CAN' } }]);
});

it("lists the requester's own requisitions in the chosen status", async () => {
  server.records.putRecords(
    'requisition',
    buildRequisition({ prnum: 'PR-1', status: 'APPR' }),
    buildRequisition({ prnum: 'PR-2', status: 'APPR', requestedBy: 'lee' }),
    buildRequisition({ prnum: 'PR-3' }),
  );
  await renderApp(await createSignedInDevice(server), { route: { name: 'Requisitions' } });

  await pressButton('Status: Any status');
  await pressControl('radio', 'Approved');

  expect(await screen.findByText(/^PR-\d$/)).toHaveTextContent('PR-1');
});
