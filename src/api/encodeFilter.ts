type FilterValue = string | number | boolean | readonly (string | number)[] | undefined;

/** Returns `filter` as query parameters: lists take commas, and unset or false values are omitted. */
export function encodeFilter<Filter extends { [Key in keyof Filter]: FilterValue }>(
  filter: Filter,
): Record<string, string> {
  const entries = Object.entries<FilterValue>(filter)
    .filter(([, value]) => value !== undefined && value !== false)
    .map(([name, value]) => [name, String(value)] as const);
  return Object.fromEntries(entries.filter(([, text]) => text !== ''));
}
