import { compact } from 'es-toolkit/array/compact';

import { buildComparison, buildIn } from '../records/conditions';
import type { RecordQueryOf } from '../records/recordQuery';
import type { CountStatus, StockStatus } from './types';

const MIN_QUANTITY = 0.01;

/** The parameters of `GET /items`. */
export interface ItemFilter {
  stockStatus?: StockStatus;
  search?: string;
}

/** The parameters of `GET /balances`. */
export interface BalanceFilter {
  itemnum?: string;
  storeroom?: string;
  bin?: string;
  shelfFrom?: string;
  countStatus?: CountStatus[];
  countedSince?: string;
  uncountedSince?: string;
  search?: string;
}

/** The parameters of `GET /movements`. */
export interface MovementFilter {
  itemnum?: string;
  returnable?: boolean;
}

export const STOREROOM_QUERY: RecordQueryOf<'storeroom'> = {
  type: 'storeroom',
  conditions: [],
  orderBy: [],
};

export function buildItemQuery({ stockStatus, search }: ItemFilter): RecordQueryOf<'item'> {
  return {
    type: 'item',
    conditions: compact([buildComparison('stockStatus', 'equals', stockStatus)]),
    search: search || undefined,
    orderBy: [],
  };
}

export function buildBalanceQuery(filter: BalanceFilter): RecordQueryOf<'balance'> {
  return {
    type: 'balance',
    conditions: compact([
      buildComparison('itemnum', 'equals', filter.itemnum),
      buildComparison('storeroom', 'equals', filter.storeroom),
      buildComparison('bin', 'equals', filter.bin),
      buildComparison('shelfKey', 'atLeast', filter.shelfFrom),
      buildIn('countStatus', filter.countStatus),
      buildComparison('countedAt', 'atLeast', filter.countedSince),
      buildComparison('countedAt', 'nullOrBelow', filter.uncountedSince),
    ]),
    search: filter.search || undefined,
    orderBy: [{ field: 'storeroom' }, { field: 'shelfKey' }],
  };
}

export function buildMovementQuery(filter: MovementFilter): RecordQueryOf<'movement'> {
  return {
    type: 'movement',
    conditions: compact([
      buildComparison('itemnum', 'equals', filter.itemnum),
      filter.returnable && buildComparison('returnableQty', 'atLeast', MIN_QUANTITY),
    ]),
    orderBy: [
      { field: 'occurredAt', isDescending: true },
      { field: 'id', isDescending: true },
    ],
  };
}

/** Reads a filter from query parameters, such as the `filter` of a portlet's link. */
export function parseBalanceFilter({
  countStatus,
  ...textParameters
}: Record<string, string>): BalanceFilter {
  return {
    ...textParameters,
    countStatus: countStatus?.split(',') as BalanceFilter['countStatus'],
  };
}
