import { subHours } from 'date-fns';

import type { PayloadOf } from '../../src/domain/transactions/types';
import { canReportActuals } from '../../src/domain/workOrders/statusRules';
import { TEXTS, type GeneratorContext, type PayloadGenerators } from './context';
import { isEditable } from './workOrders';

async function chooseTask(
  { choose, chooseRecord }: GeneratorContext,
  { isDone }: { isDone: boolean },
): Promise<PayloadOf<'task.complete'>> {
  const { id: woId, tasks } = await chooseRecord(
    'workOrder',
    (workOrder) => isEditable(workOrder) && workOrder.tasks.length > 0,
  );
  const { taskId } = choose(tasks.filter(({ status }) => (status === 'COMP') === isDone));
  return { woId, taskId };
}

async function chooseOwnLabor({
  choose,
  chooseRecord,
  username,
}: GeneratorContext): Promise<PayloadOf<'labor.delete'>> {
  const { id: woId, labor } = await chooseRecord(
    'workOrder',
    (workOrder) => canReportActuals(workOrder.status) && workOrder.labor.length > 0,
  );
  const { localId } = choose(labor.filter(({ laborCode }) => laborCode === username));
  return { woId, laborLocalId: localId };
}

function chooseLaborPeriod({ choose, now }: GeneratorContext): { hours: number; startAt: string } {
  const hours = choose([0.25, 1.1, 8]);
  return { hours, startAt: subHours(now, hours).toISOString() };
}

export const workReportGenerators: PayloadGenerators<'task' | 'note' | 'labor'> = {
  'task.complete': {
    grant: 'workorders.update',
    generatePayload: (context) => chooseTask(context, { isDone: false }),
  },
  'task.reopen': {
    grant: 'workorders.update',
    generatePayload: (context) => chooseTask(context, { isDone: true }),
  },
  'note.create': {
    grant: 'workorders.update',
    async generatePayload({ choose, chooseRecord }) {
      const { id: woId } = await chooseRecord('workOrder', isEditable);
      return { woId, text: choose(TEXTS) };
    },
  },
  'labor.create': {
    grant: 'workorders.update',
    async generatePayload(context) {
      const { id } = await context.chooseRecord('workOrder', ({ status }) =>
        canReportActuals(status),
      );
      return { woId: id, ...chooseLaborPeriod(context) };
    },
  },
  'labor.update': {
    grant: 'workorders.update',
    async generatePayload(context) {
      return { ...(await chooseOwnLabor(context)), ...chooseLaborPeriod(context) };
    },
  },
  'labor.delete': { grant: 'workorders.update', generatePayload: chooseOwnLabor },
};
