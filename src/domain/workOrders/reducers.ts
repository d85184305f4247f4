import { insertChronologically } from '../records/insertChronologically';
import type { TransactionReducer } from '../transactions/types';
import { reduceWorkOrder, removeCancelTransitions } from './reduceWorkOrder';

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

const createLaborReducer: TransactionReducer<'labor.create'> = {
  getReferences: ({ woId }) => [
    { type: 'workOrder', id: woId },
    { type: 'reference', id: 'reference' },
  ],
  reduce({ woId, hours, startAt, ...payload }, context) {
    const { localId, author, getRecord } = context;
    const laborCode = payload.laborCode ?? author.user.username;
    const people = [author.user, ...(getRecord('reference', 'reference')?.people ?? [])];
    const laborName =
      people.find(({ username }) => username === laborCode)?.displayName ?? laborCode;
    const entry = { localId, laborCode, laborName, hours, startAt };
    return reduceWorkOrder(context, { kind: 'labor.create', woId }, (workOrder) => ({
      labor: insertChronologically(workOrder.labor, entry, 'startAt'),
      transitions: removeCancelTransitions(workOrder),
    }));
  },
};

export const workOrderReducers = {
  'workOrder.changeStatus': changeStatusReducer,
  'labor.create': createLaborReducer,
};
