/** Returns `rows` as aligned columns below `header`. */
export function formatTable(header: string[], rows: string[][]): string {
  const allRows = [header, ...rows];
  const widths = header.map((_name, index) =>
    allRows.reduce((width, row) => Math.max(width, row[index]?.length ?? 0), 0),
  );
  return allRows
    .map((row) => row.map((cell, index) => cell.padEnd(widths[index] ?? 0)).join('  '))
    .map((line) => line.trimEnd())
    .join('\n');
}
