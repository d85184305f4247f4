/** Returns `prefix` with the number that follows the highest of `usedNumbers`: "NEW-3". */
export function getNextTemporaryNumber(prefix: string, usedNumbers: string[]): string {
  const suffixes = usedNumbers.map((usedNumber) => Number(usedNumber.slice(prefix.length)));
  return `${prefix}${Math.max(0, ...suffixes) + 1}`;
}
