import { sumBy } from 'es-toolkit/math/sumBy';

export const MAX_SAVED_REPORT_COUNT = 30;
export const MAX_SAVED_MEGABYTES = 100;

/** Returns those of `reports`, newest first, that fit the limits. The newest is always kept. */
export function selectRetainedReports<Row extends { byteCount: number }>(reports: Row[]): Row[] {
  return reports.slice(0, MAX_SAVED_REPORT_COUNT).filter((_report, index) => {
    const totalByteCount = sumBy(reports.slice(0, index + 1), ({ byteCount }) => byteCount);
    return index === 0 || totalByteCount <= MAX_SAVED_MEGABYTES * 1_000_000;
  });
}
