import { screen } from '@testing-library/react-native';

import { FakeServer } from '../../../dev/fakeServer/FakeServer';
import { buildAuditorProfile, buildLocation } from '../../../dev/fakeServer/fixtures/assets';
import { buildItem } from '../../../dev/fakeServer/fixtures/inventory';
import { buildMeter } from '../../../dev/fakeServer/fixtures/meters';
import {
  buildPurchaseOrder,
  buildRequesterProfile,
} from '../../../dev/fakeServer/fixtures/purchasing';
import { createInspectorServer } from '../../../dev/fakeServer/fixtures/routes';
import { fillField, renderApp } from '../../../dev/testing/renderApp';
import { createSignedInDevice } from '../../../dev/testing/signedInDevice';
import type { TestDevice } from '../../../dev/testing/TestDevice';

async function switchToOffline(device: TestDevice) {
  await device.user.offlineData.prepareDatasets(['reference']);
  device.user.connection.dispatchEvent('workOfflineStarted');
  await screen.findByText('Offline');
}

describe('a switch to Offline, under a form that has only read the server', () => {
  it('keeps a typed meter reading', async () => {
    const server = createInspectorServer();
    const device = await createSignedInDevice(server);
    const meter = buildMeter();
    server.records.putRecords('meter', meter);
    const params = { assetnum: meter.assetnum, meterName: meter.meterName };
    await renderApp(device, { route: { name: 'MeterReadingForm', params } });
    await fillField('Run hours', '510');

    await switchToOffline(device);

    expect(await screen.findByLabelText('Run hours')).toHaveDisplayValue('510');
  });

  it('keeps the reason for a rejection', async () => {
    const server = new FakeServer();
    server.profiles = [buildRequesterProfile('purchaseorders.approve')];
    const device = await createSignedInDevice(server);
    const order = buildPurchaseOrder();
    server.records.putRecords('purchaseOrder', order);
    const params = { type: 'purchaseOrder', id: order.id } as const;
    await renderApp(device, { route: { name: 'RejectionForm', params } });
    await fillField('Reason', 'The quote has expired');

    await switchToOffline(device);

    expect(await screen.findByLabelText('Reason')).toHaveDisplayValue('The quote has expired');
  });

  it('keeps the lines of a requisition', async () => {
    const server = new FakeServer();
    server.profiles = [buildRequesterProfile()];
    const device = await createSignedInDevice(server);
    server.records.putRecords('item', buildItem());
    await renderApp(device, {
      route: { name: 'RequisitionForm', params: { itemnum: 'BRG-6205' } },
    });
    await fillField('Quantity', '42');

    await switchToOffline(device);

    expect(await screen.findByLabelText('Quantity')).toHaveDisplayValue('42');
  });

  it('keeps the note of an audit', async () => {
    const server = new FakeServer();
    server.profiles = [buildAuditorProfile()];
    const device = await createSignedInDevice(server);
    server.records.putRecords('location', buildLocation());
    await renderApp(device, { route: { name: 'FinishAudit', params: { location: 'INTAKE' } } });
    await fillField('Note', 'The gate was locked');

    await switchToOffline(device);

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('The gate was locked');
  });
});
