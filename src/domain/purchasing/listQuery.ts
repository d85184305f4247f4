import { compact } from 'es-toolkit/array/compact';

import { buildComparison } from '../records/conditions';
import type { RecordQueryOf } from '../records/recordQuery';
import type { DocumentStatus, DocumentType } from './types';

/** The parameters of `GET /requisitions` and, without `mine`, of `GET /purchaseorders`. */
export interface DocumentFilter {
  status?: DocumentStatus;
  mine?: boolean;
  search?: string;
}

/** Selects on the device the rows that the server returns to `username`, newest first. */
export function buildDocumentQuery(
  type: DocumentType,
  { status, mine, search }: DocumentFilter,
  username: string,
): RecordQueryOf<'requisition'> | RecordQueryOf<'purchaseOrder'> {
  const statusCondition = buildComparison('status', 'equals', status);
  if (type === 'purchaseOrder') {
    return {
      type,
      search,
      conditions: compact([statusCondition]),
      orderBy: [
        { field: 'orderDate', isDescending: true },
        { field: 'ponum', isDescending: true },
      ],
    };
  }
  return {
    type,
    search,
    conditions: compact([
      statusCondition,
      mine && buildComparison('requestedBy', 'equals', username),
    ]),
    orderBy: [
      { field: 'requestedAt', isDescending: true },
      { field: 'id', isDescending: true },
    ],
  };
}

/** Reads a filter from query parameters, such as the `filter` of a portlet's link. */
export function parseDocumentFilter({
  mine,
  ...textParameters
}: Record<string, string>): DocumentFilter {
  return { ...textParameters, mine: mine === 'true' };
}
