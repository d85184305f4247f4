import { and, between, eq, gte, inArray, isNull, lte, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { buildSearchCondition } from '../../database/queries.js';
import { buildDueDateKey, workOrders } from '../../database/schema/workOrders.js';
import { fetchPage, type Page, type SortOrder } from '../../http/paging.js';
import { selectDisplayName } from '../auth/displayName.js';
import type { SessionUser, UserContext } from '../auth/sessionUser.js';
import {
  buildRareSearchCondition,
  buildUnindexedSearchCondition,
  classifySearch,
} from './classifySearch.js';
import type { WorkOrderQuery, WorkOrderSort, WorkOrderSummary } from './schemas.js';

const dueDateKey = buildDueDateKey(workOrders.dueDate);

const SORT_ORDERS: Record<WorkOrderSort, SortOrder> = {
  priority: { keys: [workOrders.priority, dueDateKey, workOrders.wonum], direction: 'asc' },
  due: { keys: [dueDateKey, workOrders.priority, workOrders.wonum], direction: 'asc' },
  newest: { keys: [workOrders.reportedAt, workOrders.wonum], direction: 'desc' },
};

const parent = alias(workOrders, 'parent');

export const summaryFields = {
  id: workOrders.id,
  wonum: workOrders.wonum,
  description: workOrders.description,
  status: workOrders.status,
  priority: workOrders.priority,
  workType: workOrders.workType,
  assetnum: workOrders.assetnum,
  assetDescription: workOrders.assetDescription,
  location: workOrders.location,
  locationDescription: workOrders.locationDescription,
  parentWoId: workOrders.parentWoId,
  assignedTo: workOrders.assignedTo,
  reportedAt: workOrders.reportedAt,
  dueDate: workOrders.dueDate,
  dueTime: workOrders.dueTime,
  scheduledDate: workOrders.scheduledDate,
  estimatedHours: workOrders.estimatedHours,
  finishedAt: workOrders.finishedAt,
  lat: workOrders.lat,
  lon: workOrders.lon,
  parentWonum: sql<string | null>`(
    select ${parent.wonum} from ${workOrders} ${parent}
    where ${eq(parent.id, workOrders.parentWoId)})`,
  assignedToName: selectDisplayName(workOrders.assignedTo),
  rowstamp: sql<string>`${workOrders.rowstamp}::text`,
};

export function buildWorkOrderCondition(user: SessionUser, query: WorkOrderQuery): SQL | undefined {
  const { dueFrom, dueTo } = query;
  return and(
    eq(workOrders.siteId, user.siteId),
    query.status && inArray(workOrders.status, query.status),
    query.priority && inArray(workOrders.priority, query.priority),
    query.workType && inArray(workOrders.workType, query.workType),
    query.mine ? eq(workOrders.assignedTo, user.username) : undefined,
    query.assignedTo ? eq(workOrders.assignedTo, query.assignedTo) : undefined,
    query.unassigned ? isNull(workOrders.assignedTo) : undefined,
    query.assetnum ? eq(workOrders.assetnum, query.assetnum) : undefined,
    query.location ? eq(workOrders.location, query.location) : undefined,
    query.parentWoId ? eq(workOrders.parentWoId, query.parentWoId) : undefined,
    dueFrom || dueTo
      ? between(dueDateKey, dueFrom ?? '0001-01-01', dueTo ?? '9999-12-31')
      : undefined,
    query.finishedFrom ? gte(workOrders.finishedAt, query.finishedFrom) : undefined,
    query.finishedTo ? lte(workOrders.finishedAt, query.finishedTo) : undefined,
    buildSearchCondition(workOrders.searchText, query.search),
  );
}

export async function listWorkOrders(
  { database, user }: UserContext,
  query: WorkOrderQuery,
): Promise<Page<WorkOrderSummary>> {
  const { search = '', exactCount, ...filter } = query;
  const scope = buildWorkOrderCondition(user, filter);
  const searchClass = await classifySearch(database, scope, search);
  const condition = buildWorkOrderCondition(user, query);
  const source = {
    table: workOrders,
    fields: summaryFields,
    where: searchClass === 'rare' ? buildRareSearchCondition(condition) : condition,
    sortOrder: SORT_ORDERS[query.sort ?? 'priority'],
    countWhere:
      searchClass === 'smallScope' ? buildUnindexedSearchCondition(scope, search) : undefined,
    isCounted: exactCount === true || searchClass !== 'broad',
  };
  return fetchPage(database, source, query);
}
