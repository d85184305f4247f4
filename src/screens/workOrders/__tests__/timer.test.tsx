import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FakeServer } from '../../../../dev/fakeServer/FakeServer';
import { buildWorkOrder } from '../../../../dev/fakeServer/fixtures/workOrders';
import { pressButton, pressControl, renderApp } from '../../../../dev/testing/renderApp';
import { renderWorkOrder } from '../../../../dev/testing/renderWorkOrder';
import { createOfflineDevice } from '../../../../dev/testing/signedInDevice';
import type { TestDevice } from '../../../../dev/testing/TestDevice';
import type { WorkOrder } from '../../../api/types';
import {
  LABOR_TIMERS_KEY,
  startTimer,
  type LaborTimers,
} from '../../../domain/workOrders/laborTimers';

const NINETY_MINUTES_MS = 90 * 60_000;

function getTimers(device: TestDevice) {
  return Object.values(device.user.storedValues.getValue<LaborTimers>(LABOR_TIMERS_KEY) ?? {});
}

it('shows the running timer on the Start Center after a restart', async () => {
  const { device } = await renderWorkOrder();
  await pressButton('Start work');
  await screen.findByRole('button', { name: 'Pause timer' });
  screen.unmount();
  device.clockOffsetMs = NINETY_MINUTES_MS;

  await device.restartApp();
  await renderApp(device);

  expect(await screen.findByText(/^1:30:\d\d$/)).toBeOnTheScreen();
});

it('turns the timer into a labor entry', async () => {
  const { device, getQueue } = await renderWorkOrder({ status: 'INPRG' });
  await pressButton('Start timer');
  device.clockOffsetMs = NINETY_MINUTES_MS;

  await pressControl('tab', 'Labor');
  await pressButton('Log this time');
  await pressButton('Save labor');

  await screen.findByRole('button', { name: 'Start timer' });
  expect(getQueue()).toMatchObject([{ kind: 'labor.create', payload: { hours: 1.5 } }]);
});

describe('a queued Start work', () => {
  async function openQueuedStart() {
    const rendered = await renderWorkOrder();
    await pressButton('Start work');
    await screen.findByRole('button', { name: 'Pause timer' });
    rendered.device.clockOffsetMs = NINETY_MINUTES_MS;
    await pressButton('Back');
    await pressControl('tab', /^Sync/);
    await pressButton(/Set status to In progress/);
    return rendered;
  }

  async function discardOpenChange() {
    await pressButton('Discard');
    await pressButton('Discard change');
    await screen.findByText('Change discarded');
  }

  it('pauses its timer, with the elapsed time, when it is discarded', async () => {
    await openQueuedStart();

    await discardOpenChange();

    await pressControl('tab', 'Home');
    expect(await screen.findByRole('button', { name: /Timer paused/ })).toHaveTextContent(/1:30:/);
  });

  it('leaves its timer running when it is discarded after a colleague started the job', async () => {
    const { server, device, workOrder } = await openQueuedStart();
    server.records.putRecords('workOrder', { ...workOrder, status: 'INPRG' });
    device.user.connection.dispatchEvent('workOfflineEnded');
    await device.user.offlineData.prepareDatasets(['workorders']);

    await discardOpenChange();

    expect(getTimers(device)).toMatchObject([{ resumedAt: expect.any(String) }]);
  });

  it('pauses its timer when it is edited to another status', async () => {
    const { device } = await openQueuedStart();
    await pressButton('Edit');
    fireEvent(await screen.findByLabelText(/^New status/), 'change', 'WMATL');

    await pressButton('Save status');

    await waitFor(() => expect(getTimers(device)).toMatchObject([{ resumedAt: null }]));
  });
});

describe('a timer whose work order was closed', () => {
  const closedWorkOrder = buildWorkOrder({ wonum: 'WO-1', status: 'CLOSE' });
  const openWorkOrder = buildWorkOrder({ wonum: 'WO-2' });

  async function renderHome(...downloadedWorkOrders: WorkOrder[]) {
    const server = new FakeServer();
    server.records.putRecords('workOrder', ...downloadedWorkOrders);
    const device = await createOfflineDevice(server);
    const timers = startTimer({}, closedWorkOrder.id, device.adapters.getCurrentTime());
    await device.user.storedValues.setValue(LABOR_TIMERS_KEY, timers);
    device.clockOffsetMs = NINETY_MINUTES_MS;
    await renderApp(device);
    return device;
  }

  async function logOnOpenWorkOrder() {
    await pressButton('Log on another job');
    await pressButton(/WO-2/);
    await pressButton('Save labor');
    await screen.findByText(/^1.5 h logged/);
  }

  it('is logged on another work order', async () => {
    const device = await renderHome(closedWorkOrder, openWorkOrder);
    await pressButton(/Working now/);

    await logOnOpenWorkOrder();

    expect(device.user.queueStore.getState().transactions).toMatchObject([
      { kind: 'labor.create', payload: { woId: openWorkOrder.id, hours: 1.5 } },
    ]);
  });

  it('is logged from Home once the work order has left the device', async () => {
    const device = await renderHome(openWorkOrder);

    await logOnOpenWorkOrder();

    expect(getTimers(device)).toEqual([]);
  });
});
