import { range } from 'es-toolkit/math/range';

import { FakeServer } from '../../../../dev/fakeServer/FakeServer';
import {
  BEARING_SOURCE,
  buildBinStock,
  buildItem,
  putItems,
} from '../../../../dev/fakeServer/fixtures/inventory';
import { createOfflineDevice, createPreparedDevice } from '../../../../dev/testing/signedInDevice';
import { findBalances } from '../findBalances';

const UNCOUNTED_BINS = { storeroom: 'CENTRAL', uncountedSince: '2020-01-01T00:00:00.000Z' };
const bins = range(1, 61).map((rack) => `A-${rack}`);
let server: FakeServer;

beforeEach(() => {
  server = new FakeServer();
  putItems(server.records, buildItem({ balances: bins.map((bin) => buildBinStock({ bin })) }));
});

it('looks past a whole page of bins whose counts wait for Sync', async () => {
  const { user } = await createOfflineDevice(server, ['storerooms']);
  await user.sync.saveChanges(
    bins.slice(0, 55).map((fromBin) => ({
      kind: 'inventory.count',
      payload: { ...BEARING_SOURCE, fromBin, qty: 10 },
    })),
  );

  expect((await findBalances(user, [UNCOUNTED_BINS]))[0]?.bin).toBe('A-56');
});

it('reads the downloaded bins when the server does not answer', async () => {
  const { user } = await createPreparedDevice(server, ['storerooms']);
  server.injectFault({ fault: 'unreachable' });

  expect((await findBalances(user, [UNCOUNTED_BINS]))[0]?.bin).toBe('A-1');
});
