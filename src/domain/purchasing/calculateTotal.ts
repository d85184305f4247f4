import { sumBy } from 'es-toolkit/math/sumBy';

import type { RequisitionLine } from './types';

/** Sums the line costs, each rounded to a cent. Integer hundredths keep half a cent exact. */
export function calculateTotal(lines: Pick<RequisitionLine, 'qty' | 'unitCost'>[]): number {
  const convertToHundredths = (value: number | null): number => Math.round((value ?? 0) * 100);
  return (
    sumBy(lines, (line) =>
      Math.round((convertToHundredths(line.qty) * convertToHundredths(line.unitCost)) / 100),
    ) / 100
  );
}
