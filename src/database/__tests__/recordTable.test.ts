import { buildWorkOrder } from '../../../dev/fakeServer/fixtures/workOrders';
import { createSqliteAdapter } from '../../../dev/testing/createSqliteAdapter';
import type { WorkOrder } from '../../api/types';
import { buildWorkOrderQuery } from '../../domain/workOrders/listQuery';
import { Database } from '../Database';
import { selectRecordsByCode, selectRecordsByQuery, upsertRecords } from '../recordTable';

let database: Database;

beforeEach(async () => {
  database = await Database.open(createSqliteAdapter(), 'dana');
});

function storeWorkOrder(data: WorkOrder) {
  return database.runTransaction((runner) => upsertRecords(runner, [{ type: 'workOrder', data }]));
}

function searchWorkOrders(search: string) {
  const query = buildWorkOrderQuery({ search }, 'dana');
  return database.runQuery((runner) => selectRecordsByQuery(runner, query));
}

it('returns a record exactly as it was stored', async () => {
  const workOrder = buildWorkOrder({
    description: 'Ł "3\\4"\n🔧',
    lat: 41.688912345678,
    lon: -1e-7,
  });

  await storeWorkOrder(workOrder);

  expect(await searchWorkOrders('')).toEqual([{ type: 'workOrder', data: workOrder }]);
});

it.each(['*', '?', '[a]'])('searches for %s literally', async (term) => {
  await storeWorkOrder(buildWorkOrder({ description: 'Seal a' }));
  await storeWorkOrder(buildWorkOrder({ description: `Seal ${term}` }));

  expect(await searchWorkOrders(term)).toMatchObject([{ data: { description: `Seal ${term}` } }]);
});

it('finds a record by the code of its latest version', async () => {
  const workOrder = buildWorkOrder({ wonum: 'WO-1' });
  await storeWorkOrder(workOrder);

  await storeWorkOrder({ ...workOrder, wonum: 'WO-2', recordVersion: 'v1' });

  expect(await database.runQuery((runner) => selectRecordsByCode(runner, 'wo-2'))).toHaveLength(1);
});
