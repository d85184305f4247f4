import type { SyncRecord } from '../../api/types';
import { WORK_ORDER_SEARCH_FIELDS } from '../workOrders/searchFields';
import type { RecordOf, RecordType } from './recordKeys';

/** The fields that the server searches for each record type. */
const SEARCH_FIELDS: { [Type in RecordType]: readonly (keyof RecordOf<Type>)[] } = {
  portlet: [],
  reference: [],
  ...WORK_ORDER_SEARCH_FIELDS,
};

export function getSearchText({ type, data }: SyncRecord): string {
  const values: Record<string, unknown> = data;
  return SEARCH_FIELDS[type]
    .map((field) => values[field])
    .join(' ')
    .toLowerCase();
}

/** A record matches a search when its search text contains every term. */
export function getSearchTerms(search = ''): string[] {
  return search.toLowerCase().split(/\s+/).filter(Boolean);
}
