import type { WorkOrder } from '../../src/api/types';
import { PRIORITIES, WORK_TYPES } from '../../src/domain/workOrders/fieldValues';
import { isFinalStatus, OPEN_STATUSES } from '../../src/domain/workOrders/statusRules';
import { getNextTemporaryWonum } from '../../src/domain/workOrders/temporaryWonum';
import { DATES, POSITION, TEXTS, type PayloadGenerators } from './context';

export function isEditable({ status }: WorkOrder): boolean {
  return !isFinalStatus(status);
}

export const workOrderGenerators: PayloadGenerators<'workOrder'> = {
  'workOrder.create': {
    grant: 'workorders.create',
    async generatePayload({ choose, chooseRecord, createUuid, services }) {
      const parent = choose([false, true]) ? await chooseRecord('workOrder') : undefined;
      const { assetnum, location } = parent ?? (await chooseRecord('asset'));
      return {
        woId: createUuid(),
        temporaryWonum: getNextTemporaryWonum(services.queueStore.getState().transactions),
        parentWoId: parent?.id,
        assetnum,
        location,
        description: choose(TEXTS),
        priority: choose(PRIORITIES),
        workType: choose(WORK_TYPES),
        dueDate: choose([null, ...DATES]),
        isSelfApproved: choose([true, false]),
      };
    },
  },
  'workOrder.update': {
    grant: 'workorders.update',
    async generatePayload({ choose, chooseRecord }) {
      const { id: woId, rowstamp } = await chooseRecord('workOrder', isEditable);
      const { assetnum, location } = await chooseRecord('asset');
      const changedFields = choose([
        { priority: choose(PRIORITIES) },
        { description: choose(TEXTS), longDescription: choose([null, ...TEXTS]) },
        { dueDate: choose(DATES), dueTime: '07:30', estimatedHours: 1.25 },
        { assetnum, location },
        POSITION,
      ]);
      return { woId, rowstamp, changedFields };
    },
  },
  'workOrder.changeStatus': {
    grant: 'workorders.update',
    async generatePayload({ choose, chooseRecord }) {
      const { id: woId, rowstamp, status, transitions } = await chooseRecord('workOrder');
      return {
        woId,
        rowstamp,
        status: choose(transitions[status]),
        memo: choose([null, ...TEXTS]),
      };
    },
  },
  'workOrder.reportFailure': {
    grant: 'workorders.update',
    async generatePayload({ choose, chooseRecord }) {
      const { id: woId } = await chooseRecord('workOrder', isEditable);
      const { failureCodes } = await chooseRecord('reference');
      const chooseCode = (codeType: string): string | null =>
        choose([null, ...failureCodes.filter(({ type }) => type === codeType)])?.code ?? null;
      return {
        woId,
        problemCode: chooseCode('problem'),
        causeCode: chooseCode('cause'),
        remedyCode: chooseCode('remedy'),
      };
    },
  },
  'workOrder.assign': {
    grant: 'assignments.assign',
    async generatePayload({ choose, chooseRecord }) {
      const { id: woId, rowstamp } = await chooseRecord('workOrder', ({ status }) =>
        OPEN_STATUSES.includes(status),
      );
      const { people } = await chooseRecord('reference');
      const assignedTo = choose([null, ...people])?.username ?? null;
      return { woId, rowstamp, assignedTo, scheduledDate: choose([undefined, null, ...DATES]) };
    },
  },
};
