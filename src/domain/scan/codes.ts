/** Equal for codes that differ only in case or surrounding spaces, and for UPC-A and its EAN-13 form. */
export function normalizeCode(code: string): string {
  return code
    .trim()
    .toUpperCase()
    .replace(/^0(\d{12})$/, '$1');
}

/** Returns each spelling, apart from case, that `normalizeCode` can make equal to `code`. */
export function listCodeSpellings(code: string): string[] {
  const normalizedCode = normalizeCode(code);
  return /^\d{12}$/.test(normalizedCode) ? [normalizedCode, `0${normalizedCode}`] : [code.trim()];
}

/** Whether `scannedCode` is one of `codes`, such as a record's number and its bar code. */
export function matchesCode(scannedCode: string, ...codes: (string | null | undefined)[]): boolean {
  const normalizedCode = normalizeCode(scannedCode);
  return codes.some((code) => code && normalizeCode(code) === normalizedCode);
}
