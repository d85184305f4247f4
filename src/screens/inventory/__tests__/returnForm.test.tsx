import { screen } from '@testing-library/react-native';

import { FakeServer } from '../../../../dev/fakeServer/FakeServer';
import {
  buildClerkProfile,
  buildIssueChange,
  buildItem,
  putItems,
} from '../../../../dev/fakeServer/fixtures/inventory';
import { buildWorkOrder } from '../../../../dev/fakeServer/fixtures/workOrders';
import { fillField, pressButton, renderApp } from '../../../../dev/testing/renderApp';
import { createOfflineDevice } from '../../../../dev/testing/signedInDevice';

describe('a clerk who returns parts from an offline issue of 5', () => {
  beforeEach(async () => {
    const workOrder = buildWorkOrder();
    const server = new FakeServer();
    server.profiles = [buildClerkProfile()];
    putItems(server.records, buildItem());
    server.records.putRecords('workOrderSummary', workOrder);
    const device = await createOfflineDevice(server, ['storerooms']);
    await device.user.sync.saveChanges([buildIssueChange(workOrder.id, 5)]);
    await renderApp(device, { route: { name: 'ItemDetail', params: { itemnum: 'BRG-6205' } } });
    await pressButton('Return');
    await pressButton(/Issued to WO-1042/);
  });

  it('sees them in the balance', async () => {
    await fillField('Quantity', '2');

    await pressButton(/^Return \d/);

    expect(await screen.findByLabelText('On hand (each): 7')).toBeOnTheScreen();
  });

  it('cannot return 6', async () => {
    await fillField('Quantity', '6');

    await pressButton(/^Return \d/);

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Only 5 of this issue can still be returned.',
    );
  });
});
