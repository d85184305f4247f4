import { buildWorkOrder } from '../../../../dev/fakeServer/fixtures/workOrders';
import type { Page, WorkOrder } from '../../../api/types';
import { buildWorkOrderQuery } from '../../workOrders/listQuery';
import { getRowCountChange, mergeRows } from '../mergeRows';
import { createRecordMap } from '../recordKeys';

const query = buildWorkOrderQuery({ status: ['APPR'] }, 'dana');
const high = buildWorkOrder({ wonum: 'HIGH', priority: 2 });
const low = buildWorkOrder({ wonum: 'LOW', priority: 4 });

function mapWorkOrders(...workOrders: WorkOrder[]) {
  return createRecordMap(workOrders.map((data) => ({ type: 'workOrder', data })));
}

function mergeWonums(changed: WorkOrder, cursors: Partial<Page<WorkOrder>> = {}) {
  const page = { items: [high, low], nextCursor: null, previousCursor: null, ...cursors };
  return mergeRows([page], query, mapWorkOrders(changed)).map(({ wonum }) => wonum);
}

it('removes a changed row that no longer matches', () => {
  expect(mergeWonums({ ...high, status: 'COMP' })).toEqual(['LOW']);
});

it('inserts a created row at its sort position', () => {
  expect(mergeWonums(buildWorkOrder({ wonum: 'NEW', priority: 3 }))).toEqual([
    'HIGH',
    'NEW',
    'LOW',
  ]);
});

it('omits a changed row that belongs to a later page', () => {
  expect(mergeWonums(buildWorkOrder({ priority: 5 }), { nextCursor: 'next' })).toEqual([
    'HIGH',
    'LOW',
  ]);
});

it('omits a changed row that belongs to a dropped page', () => {
  expect(mergeWonums(buildWorkOrder({ priority: 1 }), { previousCursor: 'previous' })).toEqual([
    'HIGH',
    'LOW',
  ]);
});

it('subtracts a row that a pending change removes from the count', () => {
  const pendingRecords = mapWorkOrders({ ...high, status: 'COMP' });

  expect(getRowCountChange(query, mapWorkOrders(high), pendingRecords)).toBe(-1);
});
