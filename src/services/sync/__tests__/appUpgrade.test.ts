import { FakeServer } from '../../../../dev/fakeServer/FakeServer';
import { buildLaborChange, buildWorkOrder } from '../../../../dev/fakeServer/fixtures/workOrders';
import { createOfflineDevice } from '../../../../dev/testing/signedInDevice';
import type { TestDevice } from '../../../../dev/testing/TestDevice';
import bundledMigrations from '../../../database/migrations/migrations';

const ADD_COLUMN_SQL = 'ALTER TABLE pending_transactions ADD attempt_count integer;';
const releasedMigrations = bundledMigrations.migrations;
const workOrder = buildWorkOrder();
let server: FakeServer;
let device: TestDevice;

beforeEach(async () => {
  server = new FakeServer();
  server.records.putRecords('workOrder', workOrder);
  device = await createOfflineDevice(server);
  await device.user.sync.saveChanges([buildLaborChange(workOrder, 2)]);
});

afterEach(() => {
  bundledMigrations.migrations = releasedMigrations;
});

function upgradeApp(migrationSql: string) {
  const migrations = { ...releasedMigrations, next: migrationSql };
  bundledMigrations.migrations = migrations;
  return device.restartApp();
}

it('syncs the work that was queued before an upgrade', async () => {
  await upgradeApp(ADD_COLUMN_SQL);

  await device.user.sync.syncQueue();

  expect(server.batches.appliedTransactions).toMatchObject([{ payload: { hours: 2 } }]);
});

it('keeps a pending upload across an upgrade', async () => {
  const owner = { ownerType: 'workorder', ownerId: workOrder.id, ownerLabel: 'WO-1042' } as const;
  await device.user.uploads.addSignature({ owner }, new Uint8Array(8), 'Sam Ruiz');

  await upgradeApp(ADD_COLUMN_SQL);

  expect(device.user.uploads.store.getState().uploads).toMatchObject([
    { uploadState: 'pending', byteCount: 8 },
  ]);
});

it('keeps the queue when a migration fails partway and runs again', async () => {
  await expect(upgradeApp(`${ADD_COLUMN_SQL} DROP TABLE missing_table;`)).rejects.toMatchObject({
    message: 'no such table: missing_table',
  });

  await upgradeApp(ADD_COLUMN_SQL);

  expect(device.user.queueStore.getState().transactions).toMatchObject([{ payload: { hours: 2 } }]);
});
