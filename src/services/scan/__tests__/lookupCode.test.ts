import { FakeServer } from '../../../../dev/fakeServer/FakeServer';
import { buildItem, putItems } from '../../../../dev/fakeServer/fixtures/inventory';
import { createOfflineDevice, createPreparedDevice } from '../../../../dev/testing/signedInDevice';
import { queueWorkOrderWithPhoto } from '../../../../dev/testing/uploads';
import { lookupCode } from '../lookupCode';

let server: FakeServer;

beforeEach(() => {
  server = new FakeServer();
});

it.each([
  ['0036000291452', '036000291452'],
  ['036000291452', '0036000291452'],
  ['ÜBERLAUF_1', ' überlauf_1 '],
])('finds the scan %j offline by the bar code %j', async (code, barcode) => {
  putItems(server.records, buildItem({ barcode }));
  const device = await createOfflineDevice(server, ['storerooms']);

  const { matches } = await lookupCode(device.user, code, ['item']);

  expect(matches).toMatchObject([{ type: 'item', id: 'BRG-6205' }]);
});

it('does not treat a code as a pattern offline', async () => {
  putItems(server.records, buildItem());
  const device = await createOfflineDevice(server, ['storerooms']);

  expect((await lookupCode(device.user, 'BRG_6205', ['item'])).matches).toEqual([]);
});

it('returns a bin once, however many items it holds', async () => {
  putItems(server.records, buildItem(), buildItem({ itemnum: 'BLT-52' }));
  const device = await createOfflineDevice(server, ['storerooms']);

  const { matches } = await lookupCode(device.user, 'a-03-2', ['item', 'bin']);

  expect(matches).toEqual([
    { type: 'bin', storeroom: 'CENTRAL', code: 'A-03-2', description: 'Central store' },
  ]);
});

it('answers from the downloaded data when the server does not', async () => {
  putItems(server.records, buildItem());
  const device = await createPreparedDevice(server, ['storerooms']);
  server.injectFault({ fault: 'unreachable' });

  const result = await lookupCode(device.user, 'BRG-6205', ['item']);

  expect(result).toMatchObject({ isLocal: true, matches: [{ id: 'BRG-6205' }] });
});

it('finds a work order that has not synced by its temporary number', async () => {
  const device = await createOfflineDevice(server);
  await queueWorkOrderWithPhoto(device);

  const { matches } = await lookupCode(device.user, 'new-1', ['workOrder']);

  expect(matches).toMatchObject([{ description: 'Leaking valve' }]);
});
