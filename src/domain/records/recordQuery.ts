import type { SyncRecord } from '../../api/types';
import type { RecordOf, RecordType } from './recordKeys';
import { getSearchTerms, getSearchText } from './searchText';

type FieldValue = string | number | boolean;

export type Condition<Field extends string = string> =
  | { field: Field; operator: 'in'; values: readonly FieldValue[] }
  | { field: Field; operator: 'equals' | 'atLeast' | 'atMost' | 'nullOrBelow'; value: FieldValue }
  | { field: Field; operator: 'isNull' | 'isNotNull' };

export interface SortKey<Field extends string = string> {
  field: Field;
  isDescending?: boolean;
  /** Required for a field that can be `null`. Such rows sort last in either direction. */
  isNullable?: boolean;
}

/**
 * A list's filter and order, declared once. SQLite evaluates it for stored records, and the
 * functions here evaluate it for records with pending changes. Ties are ordered by `id`.
 */
export interface RecordQuery<Field extends string = string> {
  type: RecordType;
  conditions: Condition<Field>[];
  search?: string;
  orderBy: SortKey<Field>[];
}

/** A `RecordQuery` whose field names are checked against the record type. */
export interface RecordQueryOf<Type extends RecordType> extends RecordQuery<
  keyof RecordOf<Type> & string
> {
  type: Type;
}

export interface IdentifiedRow {
  id: string;
}

export function getFieldValue(row: object, field: string): FieldValue | null {
  return (row as Record<string, FieldValue | null>)[field] ?? null;
}

function matchesCondition(row: object, condition: Condition): boolean {
  const value = getFieldValue(row, condition.field);
  if (value === null) return ['isNull', 'nullOrBelow'].includes(condition.operator);
  switch (condition.operator) {
    case 'in':
      return condition.values.includes(value);
    case 'equals':
      return value === condition.value;
    case 'atLeast':
      return value >= condition.value;
    case 'atMost':
      return value <= condition.value;
    case 'nullOrBelow':
      return value < condition.value;
    case 'isNull':
      return false;
    case 'isNotNull':
      return true;
  }
}

export function matchesQuery(record: SyncRecord, query: RecordQuery): boolean {
  return (
    record.type === query.type &&
    query.conditions.every((condition) => matchesCondition(record.data, condition)) &&
    getSearchTerms(query.search).every((term) => getSearchText(record).includes(term))
  );
}

export function compareRows(left: IdentifiedRow, right: IdentifiedRow, orderBy: SortKey[]): number {
  for (const { field, isDescending } of [...orderBy, { field: 'id' }]) {
    const leftValue = getFieldValue(left, field);
    const rightValue = getFieldValue(right, field);
    if (leftValue === rightValue) continue;
    if (leftValue === null) return 1;
    if (rightValue === null) return -1;
    const ascendingOrder = leftValue < rightValue ? -1 : 1;
    return isDescending ? -ascendingOrder : ascendingOrder;
  }
  return 0;
}
