import type { SyncRecord } from '../../api/types';
import { WORK_ORDER_SEARCH_FIELDS } from '../workOrders/searchFields';
import type { RecordOf, RecordType } from './recordKeys';
import { ASSET_SEARCH_FIELDS } from '../assets/searchFields';
import { INVENTORY_SEARCH_FIELDS } from '../inventory/searchFields';
import { METER_SEARCH_FIELDS } from '../meters/searchFields';
import { ROUTE_SEARCH_FIELDS } from '../routes/searchFields';
import { PURCHASING_SEARCH_FIELDS } from '../purchasing/searchFields';
import { ASSIGNMENT_SEARCH_FIELDS } from '../assignments/searchFields';

/** The fields that the server searches for each record type. */
export const SEARCH_FIELDS: { [Type in RecordType]: readonly (keyof RecordOf<Type>)[] } = {
  portlet: [],
  reference: [],
  ...ASSET_SEARCH_FIELDS,
  ...INVENTORY_SEARCH_FIELDS,
  ...METER_SEARCH_FIELDS,
  ...ROUTE_SEARCH_FIELDS,
  ...PURCHASING_SEARCH_FIELDS,
  ...ASSIGNMENT_SEARCH_FIELDS,
  ...WORK_ORDER_SEARCH_FIELDS,
};

export function getSearchText({ type, data }: SyncRecord): string {
  const values: Record<string, unknown> = data;
  return SEARCH_FIELDS[type]
    .map((field) => values[field])
    .join(' ')
    .toLowerCase();
}

/** A record matches a search when its search text contains every term, in any case. */
export function splitSearchTerms(search = ''): string[] {
  return search.split(/\s+/).filter(Boolean);
}

/** Returns the terms in lowercase, as `getSearchText` is. */
export function getSearchTerms(search = ''): string[] {
  return splitSearchTerms(search.toLowerCase());
}
