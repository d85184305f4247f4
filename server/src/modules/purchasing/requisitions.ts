import { and, eq, inArray, isNotNull, or, sql, type SQL } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import { selectChildRows } from '../../database/jsonRows.js';
import { buildSearchCondition } from '../../database/queries.js';
import { requisitionLines, requisitions } from '../../database/schema/purchasing.js';
import { workOrders } from '../../database/schema/workOrders.js';
import { fetchPage, type Page } from '../../http/paging.js';
import { selectDisplayName } from '../auth/displayName.js';
import type { SessionUser, UserContext } from '../auth/sessionUser.js';
import { selectHistory } from '../records/history.js';
import { defineRecordLoader } from '../records/recordLoader.js';
import type { TableRecordType } from '../records/recordType.js';
import { selectVersionFields } from '../records/versionFields.js';
import {
  requisitionSchema,
  type Requisition,
  type RequisitionQuery,
  type RequisitionSummary,
} from './schemas.js';

const summaryFields = {
  ...pick(requisitions, [
    'id',
    'prnum',
    'description',
    'status',
    'total',
    'rejectionReason',
    'woId',
    'requestedBy',
    'requestedAt',
  ]),
  wonum: sql<string | null>`(
    select ${workOrders.wonum} from ${workOrders} where ${eq(workOrders.id, requisitions.woId)})`,
  requestedByName: selectDisplayName(requisitions.requestedBy),
};

/** A cancelled draft also has the status `CAN`, but only a rejection has a reason. */
const isSubmitted = or(
  inArray(requisitions.status, ['WAPPR', 'APPR']),
  isNotNull(requisitions.rejectionReason),
);

/** A requisition that was never submitted is visible to its requester only. */
function buildVisibilityCondition({ username }: { username: string | SQL }): SQL | undefined {
  return or(eq(requisitions.requestedBy, username), isSubmitted);
}

export function buildRequisitionCondition(
  user: SessionUser,
  { status, mine, search }: RequisitionQuery = {},
): SQL | undefined {
  return and(
    eq(requisitions.siteId, user.siteId),
    mine ? eq(requisitions.requestedBy, user.username) : buildVisibilityCondition(user),
    status && eq(requisitions.status, status),
    buildSearchCondition(requisitions.searchText, search),
  );
}

export function listRequisitions(
  { database, user }: UserContext,
  query: RequisitionQuery,
): Promise<Page<RequisitionSummary>> {
  return fetchPage(
    database,
    {
      table: requisitions,
      fields: summaryFields,
      where: buildRequisitionCondition(user, query),
      sortOrder: { keys: [requisitions.requestedAt, requisitions.id], direction: 'desc' },
    },
    query,
  );
}

const lines = selectChildRows({
  fields: {
    itemnum: requisitionLines.itemnum,
    description: requisitionLines.description,
    issueUnit: requisitionLines.issueUnit,
    qty: requisitionLines.qty,
    unitCost: requisitionLines.unitCost,
    requiredDate: requisitionLines.requiredDate,
  },
  from: requisitionLines,
  where: eq(requisitionLines.prId, requisitions.id),
  orderBy: [requisitionLines.lineNum],
});

export const requisitionRecordType: TableRecordType<Requisition> = {
  name: 'requisition',
  schema: requisitionSchema,
  grant: 'requisitions.read',
  ...defineRecordLoader({
    table: requisitions,
    fields: {
      ...summaryFields,
      ...selectVersionFields(requisitions),
      lines,
      history: selectHistory<Requisition['status']>('requisition', requisitions.id),
    },
    buildCondition: buildVisibilityCondition,
  }),
};
