import type { Condition } from './recordQuery';

/** Returns no condition for a filter that is not set. */
export function buildIn<Field extends string>(
  field: Field,
  values: readonly (string | number)[] | undefined,
): Condition<Field> | undefined {
  return values?.length ? { field, operator: 'in', values } : undefined;
}

/** Returns no condition for a filter that is not set. */
export function buildComparison<Field extends string>(
  field: Field,
  operator: 'equals' | 'atLeast' | 'atMost' | 'nullOrBelow',
  value: string | number | boolean | undefined,
): Condition<Field> | undefined {
  return value === undefined ? undefined : { field, operator, value };
}
