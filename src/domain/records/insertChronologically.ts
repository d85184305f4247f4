/** Inserts `entry` where the server lists it: by `timeField`, after entries of the same time. */
export function insertChronologically<Field extends string, Entry extends Record<Field, string>>(
  entries: Entry[],
  entry: Entry,
  timeField: Field,
): Entry[] {
  return [
    ...entries.filter((other) => other[timeField] <= entry[timeField]),
    entry,
    ...entries.filter((other) => other[timeField] > entry[timeField]),
  ];
}
