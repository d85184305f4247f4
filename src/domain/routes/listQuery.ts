import { compact } from 'es-toolkit/array/compact';

import { buildComparison } from '../records/conditions';
import type { RecordQueryOf } from '../records/recordQuery';

/** The parameters of `GET /inspections`. */
export interface InspectionFilter {
  routeId?: string;
  performedBy?: string;
  unfinished?: boolean;
}

export function buildRouteQuery(search: string | undefined): RecordQueryOf<'route'> {
  return { type: 'route', conditions: [], search, orderBy: [{ field: 'routeId' }] };
}

export function buildInspectionQuery(filter: InspectionFilter): RecordQueryOf<'inspection'> {
  return {
    type: 'inspection',
    conditions: compact([
      buildComparison('routeId', 'equals', filter.routeId),
      buildComparison('performedBy', 'equals', filter.performedBy),
      filter.unfinished && ({ field: 'finishedAt', operator: 'isNull' } as const),
    ]),
    orderBy: [
      { field: 'startedAt', isDescending: true },
      { field: 'id', isDescending: true },
    ],
  };
}
