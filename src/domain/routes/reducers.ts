import type { SyncRecord } from '../../api/types';
import type { RecordReference } from '../records/recordKeys';
import type { PayloadOf, ReducerContext, TransactionReducer } from '../transactions/types';
import { evaluateAnswers } from './answerRules';
import type { Inspection, InspectionStop, RouteStop, StopKey } from './types';

const EMPTY_RESULT = { recordedAt: null, skipReason: null, answers: [], lat: null, lon: null };

function getReferences({
  inspectionId,
  routeId,
}: PayloadOf<'inspection.start'>): [RecordReference, RecordReference] {
  return [
    { type: 'inspection', id: inspectionId },
    { type: 'route', id: routeId },
  ];
}

function buildPendingStop({ seq, assetnum, location, description }: RouteStop): InspectionStop {
  return { ...EMPTY_RESULT, seq, assetnum, location, description, status: 'pending', readings: [] };
}

/** Returns the inspection with `getChanges` applied to one of its stops. */
export function reduceInspectionStop(
  { getRecord }: ReducerContext,
  { inspectionId, seq }: StopKey,
  getChanges: (stop: InspectionStop) => Partial<InspectionStop>,
): SyncRecord[] {
  const inspection = getRecord('inspection', inspectionId);
  if (!inspection) return [];
  const stops = inspection.stops.map((stop) =>
    stop.seq === seq ? { ...stop, ...getChanges(stop) } : stop,
  );
  return [{ type: 'inspection', data: { ...inspection, stops } }];
}

const startReducer: TransactionReducer<'inspection.start'> = {
  getReferences,
  getCreatedId: ({ inspectionId }) => inspectionId,
  reduce({ inspectionId, routeId }, { createdAt, author, getRecord }) {
    const route = getRecord('route', routeId);
    if (!route) return [];
    const inspection: Inspection = {
      id: inspectionId,
      recordVersion: '',
      routeId,
      routeDescription: route.description,
      performedBy: author.user.username,
      performedByName: author.user.displayName,
      startedAt: createdAt,
      finishedAt: null,
      stops: route.stops.map(buildPendingStop),
    };
    return [{ type: 'inspection', data: inspection }];
  },
};

const completeStopReducer: TransactionReducer<'inspection.completeStop'> = {
  getReferences,
  reduce({ routeId, answers, lat = null, lon = null, ...stopKey }, context) {
    const routeStop = context
      .getRecord('route', routeId)
      ?.stops.find(({ seq }) => seq === stopKey.seq);
    return reduceInspectionStop(context, stopKey, () => ({
      status: 'done',
      recordedAt: context.createdAt,
      skipReason: null,
      answers: evaluateAnswers(routeStop?.questions ?? [], answers),
      lat,
      lon,
    }));
  },
};

const skipStopReducer: TransactionReducer<'inspection.skipStop'> = {
  getReferences: ({ inspectionId }) => [{ type: 'inspection', id: inspectionId }],
  reduce: ({ reason, ...stopKey }, context) =>
    reduceInspectionStop(context, stopKey, () => ({
      ...EMPTY_RESULT,
      status: 'skipped',
      recordedAt: context.createdAt,
      skipReason: reason,
    })),
};

const finishReducer: TransactionReducer<'inspection.finish'> = {
  getReferences,
  reduce({ inspectionId, routeId }, { createdAt, getRecord }) {
    const inspection = getRecord('inspection', inspectionId);
    const route = getRecord('route', routeId);
    const records: SyncRecord[] = [];
    if (inspection) {
      records.push({ type: 'inspection', data: { ...inspection, finishedAt: createdAt } });
    }
    if (route && (route.lastFinishedAt ?? '') < createdAt) {
      records.push({ type: 'route', data: { ...route, lastFinishedAt: createdAt } });
    }
    return records;
  },
};

export const routeReducers = {
  'inspection.start': startReducer,
  'inspection.completeStop': completeStopReducer,
  'inspection.skipStop': skipStopReducer,
  'inspection.finish': finishReducer,
};
