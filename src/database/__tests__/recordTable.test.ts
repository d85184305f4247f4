import { buildWorkOrder } from '../../../dev/fakeServer/fixtures/workOrders';
import { createSqliteAdapter } from '../../../dev/testing/createSqliteAdapter';
import type { WorkOrder } from '../../api/types';
import { buildWorkOrderQuery } from '../../domain/workOrders/listQuery';
import { Database } from '../Database';
import { selectRecordsByCode, selectRecordsByQuery } from '../recordTable';
import { upsertRecords } from '../recordWrites';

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

it.each([
  ['Ölwechsel', 'ölw'],
  ['ölwechsel', 'ÖLW'],
  ['Замена Насоса', 'наСОС замена'],
  ['İzmir', 'İZMIR'],
  ['Straße', 'STRAßE'],
  ['Seal 🔧', '🔧'],
])('finds "%s" by the search "%s"', async (description, search) => {
  await storeWorkOrder(buildWorkOrder({ description: 'Other' }));
  await storeWorkOrder(buildWorkOrder({ description }));

  expect(await searchWorkOrders(search)).toMatchObject([{ data: { description } }]);
});

it('does not match a field that is null', async () => {
  await storeWorkOrder(buildWorkOrder({ description: 'Seal', assetnum: null }));

  expect(await searchWorkOrders('null')).toEqual([]);
});

it.each([
  ['Насос-1', 'насОС-1'],
  ['wo-ä', ' WO-Ä '],
  ['012345678905', '0012345678905'],
  ['0012345678905', '012345678905'],
  ['A*[1]?', 'a*[1]?'],
])('finds the code "%s" by the scan "%s"', async (wonum, scannedCode) => {
  await storeWorkOrder(buildWorkOrder({ wonum }));

  const records = await database.runQuery((runner) => selectRecordsByCode(runner, scannedCode));

  expect(records).toMatchObject([{ data: { wonum } }]);
});

it.each(['*', 'WO-?', 'WO', ' '])('finds no record by the scan "%s"', async (scannedCode) => {
  await storeWorkOrder(buildWorkOrder({ wonum: 'WO-1' }));

  expect(await database.runQuery((runner) => selectRecordsByCode(runner, scannedCode))).toEqual([]);
});

it('finds a record by the code of its latest version', async () => {
  const workOrder = buildWorkOrder({ wonum: 'WO-1' });
  await storeWorkOrder(workOrder);

  await storeWorkOrder({ ...workOrder, wonum: 'WO-2', recordVersion: 'v1' });

  expect(await database.runQuery((runner) => selectRecordsByCode(runner, 'wo-2'))).toHaveLength(1);
});
