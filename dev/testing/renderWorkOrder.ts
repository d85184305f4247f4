import { screen } from '@testing-library/react-native';

import type { WorkOrder } from '../../src/api/types';
import type { PendingTransaction } from '../../src/domain/transactions/types';
import { FakeServer } from '../fakeServer/FakeServer';
import { buildWorkOrder } from '../fakeServer/fixtures/workOrders';
import { renderApp } from './renderApp';
import { createOfflineDevice } from './signedInDevice';
import type { TestDevice } from './TestDevice';

interface RenderedWorkOrder {
  server: FakeServer;
  device: TestDevice;
  workOrder: WorkOrder;
  getQueue: () => PendingTransaction[];
}

/** Opens a work order's screen, by default offline with only the work orders downloaded. */
export async function renderWorkOrder(
  overrides: Partial<WorkOrder> = {},
  createDevice: (server: FakeServer) => Promise<TestDevice> = createOfflineDevice,
): Promise<RenderedWorkOrder> {
  const server = new FakeServer();
  const workOrder = buildWorkOrder(overrides);
  server.records.putRecords('workOrder', workOrder);
  const device = await createDevice(server);
  await renderApp(device, { route: { name: 'WorkOrderDetail', params: { woId: workOrder.id } } });
  await screen.findByRole('tab', { name: 'Main' });
  return {
    server,
    device,
    workOrder,
    getQueue: () => device.user.queueStore.getState().transactions,
  };
}
