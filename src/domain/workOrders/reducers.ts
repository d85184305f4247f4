import type { WorkOrderStatus } from '../../api/types';
import type { TransactionReducer } from '../transactions/types';
import { createWorkOrderReducer } from './createReducer';
import { getAssetFields, getAssetReferences } from './inheritedFields';
import { laborReducers } from './laborReducers';
import { reduceWorkOrder } from './reduceWorkOrder';

const updateReducer: TransactionReducer<'workOrder.update'> = {
  getReferences: ({ woId, changedFields }) => [
    { type: 'workOrder', id: woId },
    ...getAssetReferences(changedFields),
  ],
  getOverwrittenFields: ({ changedFields }) => changedFields,
  reduce: ({ woId, changedFields }, context) =>
    reduceWorkOrder(context, { kind: 'workOrder.update', woId }, (workOrder) => ({
      ...changedFields,
      ...getAssetFields({ ...workOrder, ...changedFields }, workOrder, context.getRecord),
      changedByName: context.author.user.displayName,
      changedAt: context.createdAt,
    })),
};

const changeStatusReducer: TransactionReducer<'workOrder.changeStatus'> = {
  getReferences: ({ woId }) => [{ type: 'workOrder', id: woId }],
  getOverwrittenFields: ({ status }) => ({ status }),
  reduce({ woId, status, memo }, context) {
    const { createdAt, author } = context;
    const isFinished = status === 'COMP' || status === 'CLOSE';
    const event = { kind: 'workOrder.changeStatus', woId, status, memo } as const;
    return reduceWorkOrder(context, event, ({ startedAt, finishedAt }) => ({
      status,
      startedAt: startedAt ?? (status === 'INPRG' ? createdAt : null),
      finishedAt: isFinished ? (finishedAt ?? createdAt) : null,
      changedByName: author.user.displayName,
      changedAt: createdAt,
    }));
  },
};

const reportFailureReducer: TransactionReducer<'workOrder.reportFailure'> = {
  getReferences: ({ woId }) => [{ type: 'workOrder', id: woId }],
  reduce: ({ woId, ...failureReport }, context) =>
    reduceWorkOrder(context, { kind: 'workOrder.reportFailure', woId }, () => ({ failureReport })),
};

const createNoteReducer: TransactionReducer<'note.create'> = {
  getReferences: ({ woId }) => [{ type: 'workOrder', id: woId }],
  reduce: ({ woId, text }, context) =>
    reduceWorkOrder(context, { kind: 'note.create', woId, memo: text }),
};

type TaskKind = 'task.complete' | 'task.reopen';

function createTaskReducer(kind: TaskKind, status: WorkOrderStatus): TransactionReducer<TaskKind> {
  return {
    getReferences: ({ woId }) => [{ type: 'workOrder', id: woId }],
    reduce({ woId, taskId }, context) {
      const tasks = context.getRecord('workOrder', woId)?.tasks ?? [];
      const memo = tasks.find((task) => task.taskId === taskId)?.description;
      return reduceWorkOrder(context, { kind, woId, memo }, () => ({
        tasks: tasks.map((task) => (task.taskId === taskId ? { ...task, status } : task)),
      }));
    },
  };
}

export const workOrderReducers = {
  'workOrder.create': createWorkOrderReducer,
  'workOrder.update': updateReducer,
  'workOrder.changeStatus': changeStatusReducer,
  'workOrder.reportFailure': reportFailureReducer,
  'task.complete': createTaskReducer('task.complete', 'COMP'),
  'task.reopen': createTaskReducer('task.reopen', 'APPR'),
  'note.create': createNoteReducer,
  ...laborReducers,
};
