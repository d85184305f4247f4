import type { routeReducers } from '../../domain/routes/reducers';
import type { StopKey } from '../../domain/routes/types';
import type { ChangeDescribers, DescriptionContext } from '../sync/descriptionTypes';

function describeRoute(inspectionId: string, { t, getRecord }: DescriptionContext): string {
  return getRecord('inspection', inspectionId)?.routeDescription ?? t('routes.route');
}

function describeStop(
  { inspectionId, seq }: StopKey,
  { t, getRecord }: DescriptionContext,
): string {
  const stop = getRecord('inspection', inspectionId)?.stops.find((other) => other.seq === seq);
  return stop?.description ?? t('routes.changes.unknownStop');
}

export const routeDescribers: ChangeDescribers<keyof typeof routeReducers> = {
  'inspection.start': ({ inspectionId }, context) => ({
    title: context.t('routes.start'),
    subject: describeRoute(inspectionId, context),
  }),
  'inspection.completeStop': (payload, context) => ({
    title: context.t('routes.changes.completeStop', { stop: describeStop(payload, context) }),
    subject: describeRoute(payload.inspectionId, context),
  }),
  'inspection.skipStop': (payload, context) => ({
    title: context.t('routes.changes.skipStop', { stop: describeStop(payload, context) }),
    subject: describeRoute(payload.inspectionId, context),
  }),
  'inspection.finish': ({ inspectionId }, context) => ({
    title: context.t('routes.finish'),
    subject: describeRoute(inspectionId, context),
  }),
};
