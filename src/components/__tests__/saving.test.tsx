import { screen, waitFor } from '@testing-library/react-native';

import { FakeServer } from '../../../dev/fakeServer/FakeServer';
import {
  buildPurchaseOrder,
  buildRequesterProfile,
} from '../../../dev/fakeServer/fixtures/purchasing';
import { fillField, pressButton, renderApp } from '../../../dev/testing/renderApp';
import { createSignedInDevice } from '../../../dev/testing/signedInDevice';

const order = buildPurchaseOrder();
let server: FakeServer;

beforeEach(async () => {
  server = new FakeServer();
  server.profiles = [buildRequesterProfile('purchaseorders.approve')];
  server.records.putRecords('purchaseOrder', order);
  await renderApp(await createSignedInDevice(server), {
    route: { name: 'PurchasingDetail', params: { type: 'purchaseOrder', id: order.id } },
  });
  server.injectFault({ fault: 'holdResponse', request: 'POST /sync' });
});

function waitForRequest() {
  return waitFor(() => expect(server.countRequests('POST /sync')).toBe(1));
}

it('does not mark a record as not synced during an online save', async () => {
  await pressButton('Approve');
  await pressButton('Approve $50.00');

  await waitForRequest();

  expect(screen.queryByText('Not synced')).toBeNull();
});

it('stops asking whether to discard a form once its save completes', async () => {
  await pressButton('Reject');
  await fillField('Reason', 'Duplicate');
  await pressButton('Reject PO-2001');
  await waitForRequest();
  await pressButton('Back');
  await screen.findByText('Discard your changes?');

  server.releaseResponses();

  await waitFor(() => expect(screen.queryAllByText('Discard your changes?')).toHaveLength(0));
});
