import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { FakeServer } from '../../../../dev/fakeServer/FakeServer';
import {
  buildLaborChange,
  buildStatusChange,
  buildWorkOrder,
} from '../../../../dev/fakeServer/fixtures/workOrders';
import { getQueuedLocalId } from '../../../../dev/testing/deviceState';
import { fillField, pressButton, renderApp } from '../../../../dev/testing/renderApp';
import { createOfflineDevice } from '../../../../dev/testing/signedInDevice';
import type { TestDevice } from '../../../../dev/testing/TestDevice';
import type { Change } from '../../../domain/transactions/types';

const workOrder = buildWorkOrder({ wonum: 'WO-1042' });
const otherWorkOrder = buildWorkOrder({ wonum: 'WO-1038', description: 'Blower running hot' });
let server: FakeServer;
let device: TestDevice;

beforeEach(async () => {
  server = new FakeServer();
  server.records.putRecords('workOrder', workOrder, otherWorkOrder);
  device = await createOfflineDevice(server);
});

async function renderQueue(...changes: Change[]) {
  await device.user.sync.saveChanges(changes);
  await renderApp(device, { route: { name: 'Tabs', params: { screen: 'Sync' } } });
}

function editAsOtherUser(values: Partial<typeof workOrder>) {
  server.records.putRecords('workOrder', {
    ...workOrder,
    rowstamp: '2',
    changedByName: 'Sam Ruiz',
    ...values,
  });
}

function rejectChangeAt(index: number) {
  const rejectedId = getQueuedLocalId(device, index);
  server.batches.findRuleViolation = ({ localId }) =>
    localId === rejectedId && { code: 'invalid', message: 'Too many hours.' };
}

function getQueuedPayloads() {
  return device.user.queueStore.getState().transactions.map(({ payload }) => payload);
}

it('opens the record of a change', async () => {
  await renderQueue(buildLaborChange(workOrder, 2));

  await pressButton(/Log 2 h of labor/);
  await pressButton('Open WO-1042');

  expect(await screen.findByText('Replace mechanical seal')).toBeOnTheScreen();
});

it('queues a rejected change again after Edit', async () => {
  await renderQueue(buildLaborChange(workOrder, 20));
  rejectChangeAt(0);
  await pressButton('Sync 1 change');

  await pressButton('Edit');
  await fillField('Hours', '2');
  await pressButton('Save labor');

  expect(await screen.findByText('Log 2 h of labor')).toBeOnTheScreen();
  expect(screen.getByText('Queued')).toBeOnTheScreen();
});

it('moves labor and its correction to a scanned work order', async () => {
  await device.user.sync.saveChanges([buildLaborChange(workOrder, 2)]);
  const payload = {
    woId: workOrder.id,
    laborLocalId: getQueuedLocalId(device, 0),
    hours: 3,
    startAt: '2027-01-05T09:00:00.000Z',
  };
  await renderQueue({ kind: 'labor.update', payload });

  await pressButton(/Log 2 h of labor/);
  await pressButton('Move to another work order');
  fireEvent(await screen.findByTestId('hardware-scanner-input'), 'scan', 'WO-1038');

  await screen.findByText('Moved to WO-1038');
  expect(getQueuedPayloads()).toMatchObject([
    { woId: otherWorkOrder.id },
    { woId: otherWorkOrder.id },
  ]);
});

describe('discarding a new work order', () => {
  beforeEach(async () => {
    const woId = randomUUID();
    const owner = { ownerType: 'workorder', ownerId: woId, ownerLabel: 'NEW-1' } as const;
    await renderQueue(
      { kind: 'workOrder.create', payload: { woId, description: 'Fix the guard', priority: 3 } },
      { kind: 'note.create', payload: { woId, text: 'Two bolts missing' } },
      buildLaborChange(workOrder, 2),
    );
    await device.user.uploads.addSignature({ owner }, new Uint8Array(8), 'Sam Ruiz');
    await pressButton(/Fix the guard/);
    await pressButton('Discard');
  });

  it('first lists the changes that depend on it', async () => {
    expect(await screen.findByText('Also discards 1 change')).toBeOnTheScreen();
    expect(getQueuedPayloads()).toHaveLength(3);
  });

  it('first counts and lists its attachments', async () => {
    expect(await screen.findByText(/^It and 1 attachment/)).toBeOnTheScreen();
    expect(screen.getByText(/Sam Ruiz/)).toBeOnTheScreen();
  });

  it('keeps the unrelated changes', async () => {
    await pressButton('Discard 2 changes');

    await screen.findByText('2 changes discarded');
    expect(getQueuedPayloads()).toMatchObject([{ hours: 2 }]);
  });
});

describe('a conflict', () => {
  it('shows both versions of every field that the queue overwrites', async () => {
    const changedFields = { description: 'Replace both seals' };
    await renderQueue(buildStatusChange(workOrder, 'INPRG'), {
      kind: 'workOrder.update',
      payload: { woId: workOrder.id, rowstamp: '1', changedFields },
    });
    editAsOtherUser({ status: 'WMATL', description: 'Replace the pump' });

    await pressButton('Sync 2 changes');

    expect(await screen.findByText(/^Sam Ruiz, /)).toBeOnTheScreen();
    for (const text of [
      'In progress',
      'Waiting on parts',
      'Replace both seals',
      'Replace the pump',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('drops a change that already holds on Re-apply', async () => {
    await renderQueue(buildStatusChange(workOrder, 'INPRG'));
    editAsOtherUser({ status: 'INPRG' });
    await pressButton('Sync 1 change');

    await pressButton('Re-apply my change');

    expect(await screen.findByText('The record already has this change')).toBeOnTheScreen();
    expect(getQueuedPayloads()).toEqual([]);
  });
});

it('offers neither Edit nor Discard for an unknown outcome', async () => {
  await renderQueue(buildLaborChange(workOrder, 2));
  server.injectFault({ fault: 'dropResponse', request: 'POST /sync' });
  server.injectFault({ fault: 'unreachable', request: 'POST /sync/resolve' });
  await pressButton('Sync 1 change');
  await screen.findByText('Locked for now');

  await pressButton(/Log 2 h of labor/);

  await screen.findByText('Open WO-1042');
  expect(screen.queryByRole('button', { name: /^(Edit|Discard)$/ })).toBeNull();
});

it('says that both changes of a rejected pair are safe', async () => {
  await renderQueue(buildLaborChange(workOrder, 2), buildLaborChange(workOrder, 20));
  rejectChangeAt(1);

  await pressButton('Sync 2 changes');

  expect(await screen.findByText(/^Nothing was applied\. Both are safe/)).toBeOnTheScreen();
});

it('shows the rejected change first on a short window', async () => {
  await renderQueue(buildLaborChange(workOrder, 2), buildLaborChange(workOrder, 20));
  act(() => Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 1 } }));
  rejectChangeAt(1);

  await pressButton('Sync 2 changes');

  expect(await screen.findByText('Change 2 of 2')).toBeOnTheScreen();
});

describe('with 4,000 changes', () => {
  beforeEach(() =>
    renderQueue(...Array.from({ length: 4_000 }, () => buildLaborChange(buildWorkOrder(), 1))),
  );

  it('warns that the limit is near', async () => {
    expect(await screen.findByText('Sync soon')).toBeOnTheScreen();
  });

  it('shows the rejected one first', async () => {
    rejectChangeAt(3_199);

    await pressButton('Sync 4,000 changes');

    expect(await screen.findByText('Change 3,200 of 4,000')).toBeOnTheScreen();
  });
});
