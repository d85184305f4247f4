import { screen } from '@testing-library/react-native';

import { FakeServer } from '../../../../dev/fakeServer/FakeServer';
import { buildItem, putItems } from '../../../../dev/fakeServer/fixtures/inventory';
import { buildProfile } from '../../../../dev/fakeServer/fixtures/profile';
import { buildWorkOrder } from '../../../../dev/fakeServer/fixtures/workOrders';
import { pressButton, renderApp } from '../../../../dev/testing/renderApp';
import { scanWithHardware } from '../../../../dev/testing/scanning';
import { createOfflineDevice } from '../../../../dev/testing/signedInDevice';
import type { WorkOrderStatus } from '../../../api/types';

const plannedMaterials = [
  { itemnum: 'BRG-6205', description: 'Ball bearing 6205', issueUnit: 'each', qty: 2 },
];

async function openMaterialsTab(status: WorkOrderStatus) {
  const server = new FakeServer();
  const workOrder = buildWorkOrder({ status, plannedMaterials });
  server.profiles = [
    buildProfile({
      grants: [
        'workorders.read',
        'inventory.read',
        'inventory.issue',
        'inventory.return',
        'requisitions.create',
      ],
    }),
  ];
  server.records.putRecords('workOrder', workOrder);
  putItems(server.records, buildItem());
  await renderApp(await createOfflineDevice(server, ['workorders', 'storerooms']), {
    route: { name: 'WorkOrderDetail', params: { woId: workOrder.id, tab: 'materials' } },
  });
}

it('issues the planned quantity offline in two taps', async () => {
  await openMaterialsTab('INPRG');

  await pressButton('Issue Ball bearing 6205');
  await pressButton('Issue 2 each');

  expect(await screen.findByText('2 of 2 each')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Return Ball bearing 6205' })).toBeOnTheScreen();
});

it('starts the issue of the item that a hardware scanner reads', async () => {
  await openMaterialsTab('INPRG');

  await scanWithHardware('BRG-6205');
  await pressButton('Issue 1 each');

  expect(await screen.findByText('1 of 2 each · 9 in stock')).toBeOnTheScreen();
});

it('offers no issue before the work order is approved', async () => {
  await openMaterialsTab('WAPPR');

  await screen.findByText('0 of 2 each · 10 in stock');

  expect(screen.queryByRole('button', { name: /^Issue/ })).toBeNull();
});

it('starts a requisition for the work order', async () => {
  await openMaterialsTab('WMATL');

  await pressButton('Request parts');

  await screen.findByText('New requisition');
  expect(await screen.findByText(/WO-1042/)).toBeOnTheScreen();
});
