/**
 * Returns `qty * unitCost` rounded half away from zero to two decimals, as PostgreSQL does, so that
 * lines add up to their total. Multiplying hundredths keeps the product exact.
 */
export function calculateValue(qty: number, unitCost: number | null): number | null {
  if (unitCost === null) return null;
  const product = Math.round(qty * 100) * Math.round(unitCost * 100);
  return (Math.sign(product) * Math.round(Math.abs(product) / 100)) / 100;
}
