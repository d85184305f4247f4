import { millisecondsInDay } from 'date-fns/constants';
import { memoize } from 'es-toolkit';

const formatDay = memoize((dayIndex: number) =>
  new Date(dayIndex * millisecondsInDay).toISOString().slice(0, 10),
);
const formatTimeOfDay = memoize((timeMs: number) => new Date(timeMs).toISOString().slice(10));

/** Like `toISOString`, but several times faster on a file's recurring days and times of day. */
export function formatIsoTime(timeMs: number): string {
  const dayIndex = Math.floor(timeMs / millisecondsInDay);
  return formatDay(dayIndex) + formatTimeOfDay(timeMs - dayIndex * millisecondsInDay);
}
