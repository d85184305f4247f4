import { isEqual } from 'es-toolkit/predicate/isEqual';
import { snakeCase } from 'es-toolkit/string/snakeCase';

import { buildBalanceQuery, buildMovementQuery } from '../domain/inventory/listQueries';
import { buildDocumentQuery } from '../domain/purchasing/listQuery';
import type { RecordType } from '../domain/records/recordKeys';
import type { RecordQuery, SortKey } from '../domain/records/recordQuery';
import { buildWorkOrderQuery } from '../domain/workOrders/listQuery';

/** A partial index of the `records` table. `terms` and `where` are SQL. */
interface RecordIndex {
  name: string;
  terms: string[];
  where: string;
  canServe: (query: RecordQuery) => boolean;
}

/** SQLite uses an index on an expression only where a query has the same expression. */
export function getFieldTerm(field: string): string {
  return `data ->> '${field}'`;
}

/** One expression of an `order by` clause: the value of `field`, or whether that is null. */
export interface OrderTerm {
  sql: string;
  field: string;
  isNullTest?: boolean;
  isDescending: boolean;
}

export function getOrderTerms(orderBy: SortKey[]): OrderTerm[] {
  const terms = orderBy.flatMap(({ field, isDescending = false, isNullable }): OrderTerm[] => {
    const value = { sql: getFieldTerm(field), field, isDescending };
    const nullTest = { sql: `${value.sql} is null`, field, isNullTest: true, isDescending: false };
    return isNullable ? [nullTest, value] : [value];
  });
  return [...terms, { sql: 'id', field: 'id', isDescending: false }];
}

export function formatOrderTerm({ sql, isDescending }: OrderTerm): string {
  return isDescending ? `${sql} desc` : sql;
}

/** Finds the few records that have one value in `field`, such as the meters of an asset. */
function defineLookupIndex(type: RecordType, field: string): RecordIndex {
  return {
    name: snakeCase(`${type} lookup ${field}`),
    terms: [getFieldTerm(field)],
    where: `type = '${type}' and ${getFieldTerm(field)} is not null`,
    canServe: (query) =>
      query.type === type &&
      query.conditions.some((item) => item.field === field && item.operator === 'equals'),
  };
}

/** Holds a list in order. It filters by search text and `coveredFields` without reading a record. */
function defineSortIndex({ type, orderBy }: RecordQuery, coveredFields: string[]): RecordIndex {
  return {
    name: snakeCase(`${type} sort ${orderBy[0]?.field}`),
    terms: [
      ...getOrderTerms(orderBy).map(formatOrderTerm),
      ...coveredFields.map(getFieldTerm),
      'search_text',
    ],
    where: `type = '${type}'`,
    canServe: (query) => query.type === type && isEqual(query.orderBy, orderBy),
  };
}

const WORK_ORDER_FILTER_FIELDS = ['status', 'assignedTo', 'workType'];

/** The first one that can serve a query is used. */
const ROW_INDEXES: RecordIndex[] = [
  defineLookupIndex('workOrder', 'parentWoId'),
  defineLookupIndex('workOrder', 'assetnum'),
  defineLookupIndex('workOrder', 'scheduledDate'),
  defineLookupIndex('workOrder', 'location'),
  defineLookupIndex('asset', 'parentAssetnum'),
  defineLookupIndex('asset', 'location'),
  defineLookupIndex('location', 'parentLocation'),
  defineLookupIndex('meter', 'assetnum'),
  defineLookupIndex('balance', 'itemnum'),
  defineLookupIndex('balance', 'bin'),
  defineLookupIndex('movement', 'itemnum'),
  defineLookupIndex('inspection', 'routeId'),
  defineSortIndex(buildWorkOrderQuery({ sort: 'priority' }, ''), WORK_ORDER_FILTER_FIELDS),
  defineSortIndex(buildWorkOrderQuery({ sort: 'due' }, ''), WORK_ORDER_FILTER_FIELDS),
  defineSortIndex(buildWorkOrderQuery({ sort: 'newest' }, ''), [
    ...WORK_ORDER_FILTER_FIELDS,
    'priority',
    'dueDate',
  ]),
  defineSortIndex({ ...buildWorkOrderQuery({}, ''), type: 'workOrderSummary' }, ['status']),
  defineSortIndex(buildBalanceQuery({}), ['countStatus', 'countedAt']),
  defineSortIndex(buildMovementQuery({}), ['returnableQty']),
  defineSortIndex(buildDocumentQuery('requisition', {}, ''), ['status', 'requestedBy']),
  defineSortIndex(buildDocumentQuery('purchaseOrder', {}, ''), ['status']),
];

/** A fraction of the size of a sort index, with the rows of each status adjacent. */
const COUNT_INDEX: RecordIndex = {
  name: 'work_order_count',
  terms: [...WORK_ORDER_FILTER_FIELDS, 'priority', 'dueDate'].map(getFieldTerm),
  where: `type = 'workOrder'`,
  canServe: ({ type, search, conditions }) =>
    type === 'workOrder' &&
    !search &&
    conditions.every(({ field }) => COUNT_INDEX.terms.includes(getFieldTerm(field))),
};

export const RECORD_INDEXES: RecordIndex[] = [COUNT_INDEX, ...ROW_INDEXES];

/**
 * Names the index for `query`, if it has one. SQLite's planner has no statistics for the fields in
 * `data`, and would often sort every record of the type.
 */
export function findIndexName(query: RecordQuery, purpose: 'rows' | 'count'): string | undefined {
  const indexes = purpose === 'count' ? RECORD_INDEXES : ROW_INDEXES;
  return indexes.find(({ canServe }) => canServe(query))?.name;
}
