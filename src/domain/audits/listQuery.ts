import { compact } from 'es-toolkit/array/compact';

import { buildComparison } from '../records/conditions';
import type { RecordQueryOf } from '../records/recordQuery';

/** The parameters of `GET /audits`. */
export interface AuditFilter {
  location?: string;
  search?: string;
}

export function buildAuditQuery({ location, search }: AuditFilter): RecordQueryOf<'audit'> {
  return {
    type: 'audit',
    conditions: compact([buildComparison('location', 'equals', location)]),
    search,
    orderBy: [
      { field: 'finishedAt', isDescending: true },
      { field: 'id', isDescending: true },
    ],
  };
}
