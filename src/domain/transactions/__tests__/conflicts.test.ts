import {
  buildLaborChange,
  buildStatusChange,
  buildWorkOrder,
} from '../../../../dev/fakeServer/fixtures/workOrders';
import type { SyncRecord } from '../../../api/types';
import { getFieldConflicts, rebaseChanges } from '../conflicts';

const workOrder = buildWorkOrder({ rowstamp: '1' });
const currentRecord: SyncRecord = {
  type: 'workOrder',
  data: { ...workOrder, status: 'WMATL', rowstamp: '2' },
};

it('pairs the last queued value of a field with the value on the server', () => {
  const changes = [buildStatusChange(workOrder, 'INPRG'), buildStatusChange(workOrder, 'COMP')];

  expect(getFieldConflicts(changes, currentRecord)).toEqual([
    { kind: 'workOrder.changeStatus', field: 'status', localValue: 'COMP', serverValue: 'WMATL' },
  ]);
});

it('gives a rebased change the current rowstamp', () => {
  expect(rebaseChanges([buildStatusChange(workOrder, 'INPRG')], currentRecord)).toMatchObject([
    { payload: { status: 'INPRG', rowstamp: '2' } },
  ]);
});

it('drops a change whose value already holds', () => {
  expect(rebaseChanges([buildStatusChange(workOrder, 'WMATL')], currentRecord)).toEqual([]);
});

it("keeps a change back to the server's value when an earlier one moves away from it", () => {
  const changes = [buildStatusChange(workOrder, 'INPRG'), buildStatusChange(workOrder, 'WMATL')];

  expect(rebaseChanges(changes, currentRecord)).toHaveLength(2);
});

it('leaves labor and changes to other records as they are', () => {
  const changes = [buildLaborChange(workOrder, 2), buildStatusChange(buildWorkOrder(), 'WMATL')];

  expect(rebaseChanges(changes, currentRecord)).toEqual(changes);
});
