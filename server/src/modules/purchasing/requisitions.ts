import { and, eq, inArray, isNotNull, or, sql, type SQL } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import { buildSearchCondition, isAnyOf } from '../../database/queries.js';
import { requisitionLines, requisitions } from '../../database/schema/purchasing.js';
import { workOrders } from '../../database/schema/workOrders.js';
import { fetchPage, type Page } from '../../http/paging.js';
import { selectDisplayName } from '../auth/displayName.js';
import type { SessionUser, UserContext } from '../auth/sessionUser.js';
import { loadHistory } from '../records/history.js';
import { groupByParent, type RecordType } from '../records/recordType.js';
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
export function buildRequisitionCondition(
  user: SessionUser,
  { status, mine, search }: RequisitionQuery = {},
): SQL | undefined {
  const isOwn = eq(requisitions.requestedBy, user.username);
  return and(
    eq(requisitions.siteId, user.siteId),
    mine ? isOwn : or(isOwn, isSubmitted),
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

async function loadRequisitions(
  { database, user }: UserContext,
  ids: string[],
): Promise<Requisition[]> {
  const rows = await database
    .select({
      ...summaryFields,
      ...selectVersionFields(requisitions, user),
    })
    .from(requisitions)
    .where(and(buildRequisitionCondition(user), isAnyOf(requisitions.id, ids)));
  const lines = groupByParent(
    await database
      .select({
        parentId: requisitionLines.prId,
        itemnum: requisitionLines.itemnum,
        description: requisitionLines.description,
        issueUnit: requisitionLines.issueUnit,
        qty: requisitionLines.qty,
        unitCost: requisitionLines.unitCost,
        requiredDate: requisitionLines.requiredDate,
      })
      .from(requisitionLines)
      .where(isAnyOf(requisitionLines.prId, ids))
      .orderBy(requisitionLines.lineNum),
  );
  const history = await loadHistory<Requisition['status']>(
    database,
    requisitionRecordType.name,
    ids,
  );
  return rows.map((row) => ({
    ...row,
    lines: lines.get(row.id) ?? [],
    history: history.get(row.id) ?? [],
  }));
}

export const requisitionRecordType: RecordType<Requisition> = {
  name: 'requisition',
  schema: requisitionSchema,
  grant: 'requisitions.read',
  loadRecords: loadRequisitions,
};
